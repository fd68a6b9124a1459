import { clamp, PARTLY_SEEN_CAP, scoreNameSchema, sum, type ScoreName } from '@chalkline/shared';
import { ESSENTIAL_CHECKS } from '../checks';
import type { Check } from '../checks/check';
import type { Loss } from './judge';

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

export function scoreOf(
  name: ScoreName,
  losses: readonly Loss[],
  partlySeen: readonly ScoreName[],
): number {
  const own = losses.filter(({ check }) => countsTowards(check, name));
  const weight = name === 'overall' ? 1 : SUB_SCORE_WEIGHT;
  const lost = weight * sum(own.map(({ pointsLost }) => pointsLost));
  return clamp(Math.round(100 - lost), 0, partlySeen.includes(name) ? PARTLY_SEEN_CAP : 100);
}
