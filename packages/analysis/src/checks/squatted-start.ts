import type { MeasuredPull } from '../measure/measure-set';
import { readingsOf, typical, type Reading } from '../measure/reading';
import { BODY_CM } from '../measure/scale';
import { nearestTo } from '../series';
import type { Check } from './check';

/** The plate hides the knees at the floor, so depth is read from the hips alone. */
function hipDropCm({ completed, startSeconds, rising, top }: MeasuredPull): Reading | null {
  const liftOff = typical(readingsOf(nearestTo(rising, startSeconds, 2), 'hipHeightCm'));
  const standing = typical(readingsOf(top, 'hipHeightCm'));
  const ankles = typical(readingsOf(top, 'ankleHeightCm'));
  if (!completed || !liftOff || !standing || !ankles) return null;
  const shareOfLeg = (standing.value - liftOff.value) / (standing.value - ankles.value);
  return { value: shareOfLeg * BODY_CM.leg, seconds: startSeconds };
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
  marked: 52,
  cost: 26,
  subScores: ['movementPattern'],
  words: {
    measure: 'below standing',
    strength: 'You started from a hinge, not a squat.',
    fault: (figure) => `you started in a squat, with your hips ${figure} below standing height`,
    cue: 'Start with your hips higher and your shins more upright.',
    drill: 'Romanian deadlifts, to learn the hinge.',
    inSight: 'your hips and feet',
  },
};
