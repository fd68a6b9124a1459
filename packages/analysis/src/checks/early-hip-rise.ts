import { maxBy } from 'es-toolkit';
import type { MeasuredPull } from '../body/measure-set';
import type { Posture } from '../body/posture';
import type { Check } from './check';
import { BELOW_KNEES, posturesIn, TRUNK, TRUNK_AND_LEGS, typical, type Reading } from './reading';

/** Shoulders that are still coming down are part of setting up, and no gain for the hips. */
function gainBetween(start: Posture, now: Posture): number {
  return now.hip.up - start.hip.up - Math.abs(now.shoulder.up - start.shoulder.up);
}

/** The hips often go before the bar does, so any earlier frame may be the true start. */
function hipLeadCm(pull: MeasuredPull): Reading | null {
  const postures = posturesIn(pull, ['set-up', ...BELOW_KNEES], TRUNK);
  const gains = posturesIn(pull, BELOW_KNEES, TRUNK).flatMap((now) =>
    postures
      .filter(({ seconds }) => seconds < now.seconds)
      .map((start) => ({ value: Math.max(0, gainBetween(start, now)), seconds: now.seconds })),
  );
  return maxBy(gains, ({ value }) => value) ?? null;
}

const midPull = (pull: MeasuredPull): Posture[] => posturesIn(pull, ['mid-pull'], TRUNK_AND_LEGS);

export const earlyHipRise: Check = {
  id: 'early-hip-rise',
  name: 'Hip rise',
  title: 'Hips rising early',
  part: 'trunk',
  // Many good lifters sink and rise before they pull. It is a fault if it leaves the legs spent.
  signals: [
    { id: 'hipLead', read: hipLeadCm, unit: ' cm', error: 3, words: 'gained by the hips' },
    {
      id: 'kneeAngle',
      read: (pull) => typical(midPull(pull), ({ kneeBend }) => 180 - kneeBend),
      unit: '°',
      error: 6,
      words: 'at the knees by mid-pull',
    },
    {
      id: 'shouldersAheadOfBar',
      read: (pull) =>
        typical(
          posturesIn(pull, BELOW_KNEES, TRUNK),
          (at) => at.shoulder.forward - at.wrist.forward,
        ),
      unit: ' cm',
      error: 3,
    },
  ],
  showsFromFront: true,
  notFor: ['romanian'],
  cost: 24,
  subScores: ['movementPattern', 'injuryRisk'],
  describe: (_, isMarked) => `your hips ${isMarked ? 'shot up' : 'rose'} before your chest did`,
  strength: 'Your hips and chest rose together.',
  safetyNote: 'Your legs straightened early, which left more of the lift to your back.',
};
