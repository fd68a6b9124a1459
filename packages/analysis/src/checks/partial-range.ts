import type { MeasuredPull } from '../measure/measure-set';
import { readingsOf, typical, type Reading } from '../measure/reading';
import { BODY_CM } from '../measure/scale';
import type { Check } from './check';

/** From the floor, the shoulders rise by about this share of their height above the ankles. */
const FULL_RISE = 0.35;

function shortfallCm({
  completed,
  startSeconds,
  shoulderRiseCm,
  top,
}: MeasuredPull): Reading | null {
  const shoulders = typical(readingsOf(top, 'shoulderHeightCm'));
  const ankles = typical(readingsOf(top, 'ankleHeightCm'));
  if (!completed || shoulderRiseCm === null || !shoulders || !ankles) return null;
  const rise = shoulderRiseCm / (shoulders.value - ankles.value);
  return { value: (FULL_RISE - rise) * (BODY_CM.leg + BODY_CM.torso), seconds: startSeconds };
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
  marked: 26,
  cost: 28,
  subScores: ['rangeOfMotion'],
  words: {
    measure: 'short',
    strength: 'You worked through a full range.',
    fault: (figure) => `the pull was about ${figure} shorter than one from the floor`,
    cue: 'Take the plates to the floor, unless you mean to pull Romanian or from blocks.',
    drill: 'dead-stop reps, letting the bar settle each time.',
    inSight: 'your shoulders and feet',
  },
};
