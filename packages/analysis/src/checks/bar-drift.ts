import { clamp } from 'es-toolkit';
import type { MeasuredPull } from '../body/measure-set';
import type { Posture } from '../body/posture';
import { lerp } from '../geometry';
import type { Phase } from '../observation';
import type { Check } from './check';
import { BELOW_KNEES, highest, posturesIn, TRUNK_AND_LEGS, typical } from './reading';

const WAY_UP: Phase[] = [...BELOW_KNEES, 'finish'];

/** From the line of the leg's joints to the wrists, with the bar touching the leg. */
const TOUCHING_CM = 9;

/** A gap that grows by this much after lift-off is a swing, and not the set-up. */
const SWING_CM = 5;

function withHands(pull: MeasuredPull, phases: Phase[]): Posture[] {
  return posturesIn(pull, phases, [...TRUNK_AND_LEGS, 'elbow']);
}

/** From the bar to the legs, at the bar's own height. */
function gapCm({ wrist, ankle, knee, hip }: Posture): number {
  const [low, high] = wrist.up < knee.up ? [ankle, knee] : [knee, hip];
  const share = clamp((wrist.up - low.up) / (high.up - low.up), 0, 1);
  return wrist.forward - lerp(low.forward, high.forward, share) - TOUCHING_CM;
}

function describe(pull: MeasuredPull, isMarked: boolean): string {
  const atStart = typical(withHands(pull, ['lift-off']), gapCm);
  const widest = highest(withHands(pull, WAY_UP), gapCm);
  const away = isMarked ? 'well away from your legs' : 'away from your legs';
  if (!atStart || !widest) return `the bar was ${away}`;
  return `the bar ${widest.value - atStart.value >= SWING_CM ? 'swung' : 'started'} ${away}`;
}

export const barDrift: Check = {
  id: 'bar-drift',
  name: 'Gap to the bar',
  title: 'Bar away from the legs',
  part: 'bar',
  signals: [
    {
      id: 'gap',
      read: (pull) => typical(withHands(pull, WAY_UP), gapCm),
      unit: ' cm',
      error: 3,
      words: 'from the legs',
    },
    {
      id: 'aheadOfAnkles',
      read: (pull) => typical(withHands(pull, BELOW_KNEES), ({ wrist }) => wrist.forward),
      unit: ' cm',
      error: 2,
    },
    {
      id: 'armSwing',
      read: (pull) => typical(withHands(pull, BELOW_KNEES), ({ armSwing }) => armSwing),
      unit: '°',
      error: 3,
    },
  ],
  showsFromFront: false,
  notFor: ['trap-bar'],
  cost: 22,
  subScores: ['movementPattern', 'injuryRisk'],
  describe,
  strength: 'You kept the bar close to your legs.',
  safetyNote: 'The bar was away from your legs, which gives the load more leverage on your back.',
};
