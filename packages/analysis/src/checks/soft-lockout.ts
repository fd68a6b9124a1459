import type { MeasuredPull } from '../measure/measure-set';
import { lowest, readingsOf, worstOf, type Reading } from '../measure/reading';
import type { Check } from './check';

/** A video that ends sooner than this after the bar is up may have cut off the finish. */
const FINISH_SECONDS = 0.4;

/** The bend left in the hips or the knees, each at its straightest. */
function bendLeft({ top, lockoutSeconds, endSeconds }: MeasuredPull): Reading | null {
  if (endSeconds - lockoutSeconds < FINISH_SECONDS) return null;
  const hips = lowest(readingsOf(top, 'hipBend'));
  const knees = lowest(readingsOf(top, 'kneeBend'));
  return hips && knees && worstOf(hips, knees);
}

export const softLockout: Check = {
  id: 'soft-lockout',
  name: 'Bend at lockout',
  title: 'Soft lockout',
  part: 'legs',
  views: ['side', 'angled'],
  measure: bendLeft,
  unit: '°',
  // Joints are placed on the surface of the body, so a full lockout reads up to about 20°.
  limit: 26,
  error: 6,
  marked: 45,
  cost: 30,
  subScores: ['rangeOfMotion'],
  words: {
    measure: 'short of straight',
    expected: 'hips and knees locked',
    strength: 'You locked out your hips and knees.',
    fault: (figure) => `your hips or knees stopped ${figure} short of straight`,
    cue: 'Drive your hips through, lock your knees and stand tall.',
    drill: 'block pulls from just below the knee.',
  },
};
