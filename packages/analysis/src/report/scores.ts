import type { CheckId, ScoreName } from '@chalkline/shared';
import { sum } from 'es-toolkit';
import type { Check } from '../checks/check';
import type { Loss } from './judge';

/** A rep or a set, as far as it was judged. */
export interface Scoresheet {
  seen: Loss[];
  unseen: Check[];
}

/** The back and the lockout. */
const ESSENTIAL_CHECKS: CheckId[] = ['rounded-back', 'soft-lockout'];

/** With none of these seen, neither the trunk nor the lockout was judged. */
const ENOUGH_FOR_A_SCORE: CheckId[] = [...ESSENTIAL_CHECKS, 'early-hip-rise'];

/** What unseen checks cost, so that a clean lift in full view always wins. */
const ALLOWANCE = { essentialsTogether: 10, eachOther: 1 };

/** A sub-score covers only a few checks, so each of them weighs more there. */
const SUB_SCORE_WEIGHT = 1.5;

export const isEssential = ({ id }: Check): boolean => ESSENTIAL_CHECKS.includes(id);

export function isScorable({ seen }: Scoresheet): boolean {
  return seen.some(({ check }) => ENOUGH_FOR_A_SCORE.includes(check.id));
}

/** The whole points that each check took. Each loss takes its share of what the others left. */
export function pointsLostBy({ seen, unseen }: Scoresheet): Map<Check, number> {
  const eachEssential = ALLOWANCE.essentialsTogether / unseen.filter(isEssential).length;
  const points = new Map(
    unseen.map((check) => [check, isEssential(check) ? eachEssential : ALLOWANCE.eachOther]),
  );
  for (const { check, penalty } of seen) {
    points.set(check, Math.round((scoreAfter(points) * penalty) / 100));
  }
  return points;
}

function scoreAfter(points: Map<Check, number>): number {
  return 100 - sum([...points.values()]);
}

/** Null with no check behind it. */
export function scoreOf(sheet: Scoresheet): number | null {
  return sheet.seen.length > 0 ? scoreAfter(pointsLostBy(sheet)) : null;
}

/** The part of a scoresheet that one score covers. */
export function sheetFor(name: ScoreName, sheet: Scoresheet): Scoresheet {
  if (name === 'overall') return sheet;
  return {
    seen: sheet.seen
      .filter(({ check }) => check.subScores.includes(name))
      .map(({ check, penalty }) => ({ check, penalty: SUB_SCORE_WEIGHT * penalty })),
    unseen: sheet.unseen.filter((check) => check.subScores.includes(name)),
  };
}

/** For what gets no score: nothing is seen, and no points go. */
export const BLANK_SHEET: Scoresheet = { seen: [], unseen: [] };
