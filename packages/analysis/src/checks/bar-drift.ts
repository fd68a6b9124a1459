import type { MeasuredPull } from '../measure/measure-set';
import { highest, type Reading } from '../measure/reading';
import { during } from '../series';
import type { Check } from './check';

/** A sound pull brings the bar back towards the lifter by about this much. */
const NORMAL_SWEEP_CM = 4;

/**
 * The bar is at the legs where the pull starts or where it ends, whichever is further back. So this
 * catches a bar that swings out, and also one that was set up too far away.
 */
function driftCm({ bar, startSeconds, lockoutSeconds }: MeasuredPull): Reading | null {
  const path = during(bar, startSeconds, lockoutSeconds);
  const [first, last] = [path.at(0), bar.at(-1)];
  if (!first || !last) return null;
  const lineCm = Math.min(first.forwardCm, last.forwardCm + NORMAL_SWEEP_CM);
  return highest(path.map(({ seconds, forwardCm }) => ({ seconds, value: forwardCm - lineCm })));
}

export const barDrift: Check = {
  id: 'bar-drift',
  name: 'Bar drift',
  title: 'Bar away from the legs',
  part: 'bar',
  views: ['side'],
  measure: driftCm,
  unit: ' cm',
  // A phone tilted by 3° makes a straight path look 3 cm off.
  limit: 8,
  error: 3,
  marked: 16,
  cost: 28,
  subScores: ['movementPattern', 'injuryRisk'],
  words: {
    measure: 'out in front',
    expected: 'a straight path',
    strength: 'The bar travelled in a tight line.',
    fault: (figure) => `the bar got ${figure} out in front of its line`,
    cue: 'Start with the bar over mid-foot, and keep it close with your lats.',
    drill: 'pause at the knee with the bar touching your legs.',
    safetyNote: 'The bar was away from your legs, which gives the load more leverage on your back.',
  },
};
