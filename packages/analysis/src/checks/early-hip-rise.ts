import type { MeasuredPull } from '../measure/measure-set';
import type { Posture } from '../measure/posture';
import { highest, worstOf, type Reading } from '../measure/reading';
import type { Check } from './check';

/** How much further the hips have risen than the shoulders. Hips that sink are no fault. */
function leadSince(start: Posture, now: Posture): Reading[] {
  if (start.hipHeightCm === null || start.shoulderHeightCm === null) return [];
  if (now.hipHeightCm === null || now.shoulderHeightCm === null) return [];
  const hips = now.hipHeightCm - start.hipHeightCm;
  const shoulders = Math.max(0, now.shoulderHeightCm - start.shoulderHeightCm);
  return [{ value: hips - shoulders, seconds: now.seconds }];
}

/** Some lifters are set well before lift-off and some dip into it, so both starts are tried. */
function hipLeadCm({ rising }: MeasuredPull): Reading | null {
  const leads = rising
    .slice(0, 2)
    .map((start, index) =>
      highest(rising.slice(index + 1).flatMap((now) => leadSince(start, now))),
    );
  return worstOf(...leads);
}

export const earlyHipRise: Check = {
  id: 'early-hip-rise',
  name: 'Hip rise',
  title: 'Hips rising early',
  part: 'trunk',
  views: ['side', 'angled'],
  measure: hipLeadCm,
  unit: ' cm',
  // In a sound pull the hips lead by a few centimetres as the load comes on. By 8 the trunk has
  // tipped about 10°.
  limit: 8,
  error: 3,
  marked: 20,
  cost: 30,
  subScores: ['movementPattern', 'injuryRisk'],
  words: {
    measure: 'ahead of the shoulders',
    strength: 'Your hips and shoulders rose together.',
    fault: (figure) => `your hips rose ${figure} before your shoulders followed`,
    cue: 'Push the floor away, and lift your chest with your hips.',
    drill: 'pause for two seconds just off the floor.',
    safetyNote: 'Your legs straightened early, which left more of the lift to your back.',
    inSight: 'your hips and shoulders',
  },
};
