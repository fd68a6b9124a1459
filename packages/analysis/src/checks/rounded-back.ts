import { clamp } from 'es-toolkit';
import type { MeasuredPull } from '../body/measure-set';
import type { Phase } from '../observation';
import type { Check } from './check';
import { BELOW_KNEES, posturesIn, TRUNK, typical, type Reading } from './reading';

/** A back that gains this much curve after lift-off gave way under the load. */
const GAVE_WAY_CM = 2;

/** Craning the neck does not excuse a rounded back, and looking down is no fault by itself. */
const HEAD_DROP_DEGREES = { least: -20, most: 15 };

function bulgeIn(pull: MeasuredPull, phases: Phase[]): Reading | null {
  return typical(posturesIn(pull, phases, TRUNK), ({ back }) => back?.bulgeCm);
}

function describe(pull: MeasuredPull, isMarked: boolean): string {
  const [atStart, later] = BELOW_KNEES.map((phase) => bulgeIn(pull, [phase]));
  const rounded = isMarked ? 'clearly rounded' : 'rounded';
  if (!atStart || !later) return `your back was ${rounded} as you pulled`;
  return later.value - atStart.value >= GAVE_WAY_CM
    ? `your back gave way as the bar left the floor, and was ${rounded} by the knees`
    : `your back was ${rounded} from the start of the pull`;
}

export const roundedBack: Check = {
  id: 'rounded-back',
  name: 'Back rounding',
  title: 'Rounded back',
  part: 'back',
  // A hood or an angle can hide the curve, so it is never the only witness.
  signals: [
    {
      id: 'bulge',
      read: (pull) => bulgeIn(pull, BELOW_KNEES),
      unit: ' cm',
      error: 1,
      words: 'of curve',
    },
    {
      id: 'hump',
      read: (pull) => typical(posturesIn(pull, BELOW_KNEES, TRUNK), ({ back }) => back?.humpCm),
      unit: ' cm',
      error: 2,
    },
    {
      id: 'headDrop',
      read: (pull) =>
        typical(posturesIn(pull, BELOW_KNEES, [...TRUNK, 'ear']), ({ headDrop }) =>
          clamp(headDrop, HEAD_DROP_DEGREES.least, HEAD_DROP_DEGREES.most),
        ),
      unit: '°',
      error: 12,
    },
  ],
  showsFromFront: false,
  // An angle already hides part of the curve.
  doubtFromFront: 0,
  cost: 26,
  subScores: ['form', 'injuryRisk'],
  describe,
  strength: 'Your back stayed flat through the pull.',
  safetyNote: 'Your back was rounded under load. If you cannot hold it flat, go lighter.',
};
