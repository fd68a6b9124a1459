import { minBy } from 'es-toolkit';
import type { MeasuredPull } from '../body/measure-set';
import { MIN_FRAMES } from '../body/posture';
import { OFF_THE_FLOOR, type Check } from './check';
import { atLiftOff, posturesIn, TRUNK_AND_LEGS, type Reading } from './reading';

/** How far above the ankles the wrists are, holding a bar whose full-size plates are on the floor. */
const WRISTS_AT_FLOOR_CM = 22;

function startHeightCm(pull: MeasuredPull): Reading | null {
  const setUp = posturesIn(pull, ['set-up'], TRUNK_AND_LEGS);
  const liftOff = atLiftOff(pull);
  const bottom = minBy([...setUp, ...liftOff], ({ wrist }) => wrist.up);
  if (!bottom || liftOff.length < MIN_FRAMES) return null;
  return { value: bottom.wrist.up - WRISTS_AT_FLOOR_CM, seconds: bottom.seconds };
}

export const partialRange: Check = {
  id: 'partial-range',
  name: 'Start above the floor',
  title: 'Short range',
  part: 'bar',
  signals: [
    {
      id: 'startHeight',
      read: startHeightCm,
      unit: ' cm',
      error: 8,
      words: 'above the floor',
    },
  ],
  showsFromFront: true,
  // A height shows as well from any side.
  doubtFromFront: 0,
  notFor: OFF_THE_FLOOR,
  // Its high handles are about 10 cm above a bar's.
  leeway: { 'trap-bar': 0.4 },
  cost: 22,
  subScores: ['rangeOfMotion'],
  describe: (_, isMarked) => `the pull began ${isMarked ? 'far' : 'well'} above the floor`,
  strength: 'You pulled through the full range.',
};
