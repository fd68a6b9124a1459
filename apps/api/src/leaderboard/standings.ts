import {
  boardCategorySchema,
  boardPeriodSchema,
  fromKg,
  isHeavier,
  MAX_UNVERIFIED_BODYWEIGHTS,
  MAX_UNVERIFIED_KG,
  periodKeyOf,
  sum,
  type BoardCategory,
  type Lift,
} from '@chalkline/shared';
import { groupBy } from 'es-toolkit';

export type BoardLift = Pick<
  Lift,
  'performedAt' | 'weightKg' | 'est1rmKg' | 'volumeKg' | 'formScore' | 'verified'
>;

interface Result {
  value: number;
  verified: boolean;
}

/** One lifter's result on one board. */
export interface Standing extends Result {
  category: BoardCategory;
  periodKey: string;
}

const RESULT_IN: Record<BoardCategory, (lifts: BoardLift[]) => Result | null> = {
  heaviest: (lifts) => best(lifts, (lift) => lift.weightKg),
  e1rm: (lifts) => best(lifts, (lift) => lift.est1rmKg),
  form: bestForm,
  volume: (lifts) => total(lifts, sum(lifts.map((lift) => lift.volumeKg))),
  consistency: (lifts) => total(lifts, new Set(lifts.map((lift) => lift.performedAt)).size),
};

/** A lifter's result in every category, for all time and each week and month that they trained in. */
export function standingsOf(log: BoardLift[], bodyweightKg: number | null): Standing[] {
  const counted = log.filter((lift) => lift.verified || isPlausible(lift, bodyweightKg));
  // By day first, since working out a week is slow enough to matter in a long log.
  const days = Object.entries(groupBy(counted, (lift) => lift.performedAt));
  const periods = boardPeriodSchema.options.flatMap((period) =>
    Object.entries(groupBy(days, ([day]) => periodKeyOf(period, day))),
  );

  return periods.flatMap(([periodKey, itsDays]) => {
    const lifts = itsDays.flatMap(([, sets]) => sets);
    return boardCategorySchema.options.flatMap((category) => {
      const result = RESULT_IN[category](lifts);
      return result ? { category, periodKey, ...result } : [];
    });
  });
}

/**
 * A fiftieth of a pound is just under 0.01 kg. Hundredths of a kilogram would not do: 135 lb and
 * 405 lb fall on the edge between two, and land on either side with another app's conversion.
 */
const STEPS_PER_LB = 50;

/** Equal for values that tie, and lower for a better one, so that one ascending index ranks a board. */
export function sortKeyOf(value: number): number {
  return -Math.round(fromKg(value, 'lb') * STEPS_PER_LB);
}

function isPlausible(lift: BoardLift, bodyweightKg: number | null): boolean {
  if (isHeavier(lift.weightKg, MAX_UNVERIFIED_KG)) return false;
  if (bodyweightKg === null) return true;
  return !isHeavier(lift.est1rmKg, bodyweightKg * MAX_UNVERIFIED_BODYWEIGHTS);
}

/** Where several lifts share the best value, one verified lift earns the mark. */
function best(lifts: BoardLift[], valueOf: (lift: BoardLift) => number): Result {
  const value = Math.max(...lifts.map(valueOf));
  const isBest = (lift: BoardLift): boolean => sortKeyOf(valueOf(lift)) === sortKeyOf(value);
  return { value, verified: lifts.some((lift) => lift.verified && isBest(lift)) };
}

function bestForm(lifts: BoardLift[]): Result | null {
  const scored = lifts.filter((lift) => lift.formScore !== null);
  return scored.length === 0 ? null : best(scored, (lift) => lift.formScore ?? 0);
}

function total(lifts: BoardLift[], value: number): Result {
  return { value, verified: lifts.every((lift) => lift.verified) };
}
