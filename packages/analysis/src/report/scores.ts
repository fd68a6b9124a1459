import { scoreNameSchema, type ScoreName } from '@chalkline/shared';
import { ESSENTIAL_CHECKS } from '../checks';
import type { Check } from '../checks/check';
import type { Loss } from './judge';

/** The most that a score can be where the back or hips could not be judged. */
const PARTLY_SEEN_CAP = 70;

/** A sub-score covers only a few checks, so each of them weighs more there. */
const SUB_SCORE_WEIGHT = 1.5;

function countsTowards(check: Check, name: ScoreName): boolean {
  return name === 'overall' || check.subScores.includes(name);
}

/** The scores that lack the back or the hips, or that have no seen check behind them at all. */
export function partlySeenScores(seen: readonly Check[]): ScoreName[] {
  const missing = ESSENTIAL_CHECKS.filter((check) => !seen.includes(check));
  return scoreNameSchema.options.filter(
    (name) =>
      missing.some((check) => countsTowards(check, name)) ||
      !seen.some((check) => countsTowards(check, name)),
  );
}

/** Each loss takes its share of what the others left, so that a fourth fault still shows. */
export function scoreAfter(losses: readonly Loss[], weight = 1): number {
  return Math.round(
    losses.reduce((left, { penalty }) => left * (1 - (weight * penalty) / 100), 100),
  );
}

export function scoreOf(
  name: ScoreName,
  losses: readonly Loss[],
  partlySeen: readonly ScoreName[],
): number {
  const own = losses.filter(({ check }) => countsTowards(check, name));
  const score = scoreAfter(own, name === 'overall' ? 1 : SUB_SCORE_WEIGHT);
  return partlySeen.includes(name) ? Math.min(score, PARTLY_SEEN_CAP) : score;
}
