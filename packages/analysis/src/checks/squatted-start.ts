import { mean } from '@chalkline/shared';
import type { MeasuredPull } from '../measure/measure-set';
import { readingsOf, typical, type Reading } from '../measure/reading';
import { BODY_CM, FULL_PULL_CM } from '../measure/scale';
import { nearestTo } from '../series';
import type { Check } from './check';

/**
 * The plate hides the knees at the floor, so depth is read in two other ways and averaged: from the
 * hips' own height, and from the trunk, which must stand up as the hips sink with the arms straight.
 */
function hipDropCm({ startSeconds, rising, standing }: MeasuredPull): Reading | null {
  const liftOff = nearestTo(rising, startSeconds, 2);
  const hips = typical(readingsOf(liftOff, 'hipHeightCm'));
  const slope = typical(readingsOf(liftOff, 'hipsOverShouldersCm'));
  if (!hips || !slope || !standing) return null;

  const shareOfHeight = (hips.value - standing.ankleHeightCm) / standing.ankleToShoulderCm;
  const byHips = shareOfHeight * BODY_CM.ankleToShoulder;
  const byTrunk = BODY_CM.ankleToShoulder - FULL_PULL_CM + slope.value;
  return { value: BODY_CM.leg - mean([byHips, byTrunk]), seconds: startSeconds };
}

export const squattedStart: Check = {
  id: 'squatted-start',
  name: 'Start depth',
  title: 'Squatted start',
  part: 'legs',
  views: ['side', 'angled'],
  measure: hipDropCm,
  unit: ' cm',
  // Sumo and trap-bar pulls rightly start up to about 33 cm down. At 43 the thighs are level.
  limit: 40,
  error: 5,
  marked: 46,
  cost: 26,
  subScores: ['movementPattern'],
  words: {
    measure: 'below standing',
    expected: 'hips above the knees',
    strength: 'You started from a hinge, not a squat.',
    fault: (figure) => `you started in a squat, with your hips ${figure} below standing height`,
    cue: 'Start with your hips higher and your shins more upright.',
    drill: 'Romanian deadlifts, to learn the hinge.',
  },
};
