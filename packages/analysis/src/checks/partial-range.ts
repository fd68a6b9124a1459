import type { MeasuredPull } from '../measure/measure-set';
import type { Reading } from '../measure/reading';
import { BODY_CM, FULL_PULL_CM } from '../measure/scale';
import type { Check } from './check';

function shortfallCm({ startSeconds, shoulderRiseCm, standing }: MeasuredPull): Reading | null {
  if (shoulderRiseCm === null || !standing) return null;
  const riseCm = (shoulderRiseCm / standing.ankleToShoulderCm) * BODY_CM.ankleToShoulder;
  return { value: FULL_PULL_CM - riseCm, seconds: startSeconds };
}

export const partialRange: Check = {
  id: 'partial-range',
  name: 'Missing range',
  title: 'Short range',
  part: 'bar',
  views: ['side', 'angled'],
  measure: shortfallCm,
  unit: ' cm',
  // A wide sumo stance and long arms rightly take up to about 12 cm off the pull.
  limit: 17,
  error: 5,
  marked: 24,
  cost: 28,
  subScores: ['rangeOfMotion'],
  words: {
    measure: 'short',
    expected: 'a start from the floor',
    strength: 'You pulled from a good depth.',
    fault: (figure) => `the pull was about ${figure} shorter than one from the floor`,
    cue: 'Take the plates to the floor, unless you mean to pull Romanian or from blocks.',
    drill: 'dead-stop reps, letting the bar settle each time.',
  },
};
