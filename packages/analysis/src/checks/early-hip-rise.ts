import type { MeasuredPull } from '../measure/measure-set';
import type { Posture } from '../measure/posture';
import { typical, worstOf, type Reading } from '../measure/reading';
import type { Check } from './check';

/** How far the hips have gained on the shoulders. Shoulders still coming down are not a gain. */
function gainBetween(start: Posture, now: Posture): Reading | null {
  if (start.hipsOverShouldersCm === null || start.shoulderHeightCm === null) return null;
  if (now.hipsOverShouldersCm === null || now.shoulderHeightCm === null) return null;
  const gain = now.hipsOverShouldersCm - start.hipsOverShouldersCm;
  const shoulderDrop = Math.max(0, start.shoulderHeightCm - now.shoulderHeightCm);
  return { value: gain - shoulderDrop, seconds: now.seconds };
}

/** The hips often go before the bar does, so any moment of the set-up may be the true start. */
function greatestGain(postures: Posture[], liftOffSeconds: number): Reading | null {
  const liftOff = postures.findIndex(({ seconds }) => seconds >= liftOffSeconds);
  const gains = postures
    .slice(0, liftOff + 1)
    .flatMap((start, index) => postures.slice(index + 1).map((now) => gainBetween(start, now)));
  return worstOf(...gains);
}

/** The two looks use different models, which seldom misplace the hip in the same frame. */
function hipLeadCm({ rising, timeline, startSeconds }: MeasuredPull): Reading | null {
  return typical([rising, timeline].flatMap((look) => greatestGain(look, startSeconds) ?? []));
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
  marked: 19,
  cost: 30,
  subScores: ['movementPattern', 'injuryRisk'],
  words: {
    measure: 'ahead of the shoulders',
    expected: 'both to rise together',
    strength: 'Your chest came up without your hips shooting ahead.',
    fault: (figure) => `your hips rose ${figure} before your shoulders followed`,
    cue: 'Push the floor away, and lift your chest with your hips.',
    drill: 'pause for two seconds just off the floor.',
    safetyNote: 'Your legs straightened early, which left more of the lift to your back.',
  },
};
