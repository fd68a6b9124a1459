import type { Lift } from './lift';
import { isHeavier } from './units';

type DatedLift = Pick<Lift, 'id' | 'performedAt' | 'createdAt'>;
export type RankedLift = DatedLift & Pick<Lift, 'weightKg' | 'est1rmKg'>;
export type RecordFlags = Pick<Lift, 'isPrWeight' | 'isPrE1rm'>;

/** The lifts that hold each record today. */
export interface StandingRecords<T> {
  weight: T | null;
  estimate: T | null;
}

/** By day, then by when the set was saved. The id settles the rest alike on phone and server. */
export function oldestFirst(a: DatedLift, b: DatedLift): number {
  return (
    compareText(a.performedAt, b.performedAt) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

export function newestFirst(a: DatedLift, b: DatedLift): number {
  return oldestFirst(b, a);
}

/** The lifts, oldest first, each flagged where it beat everything before it. */
export function markRecords<T extends RankedLift>(lifts: readonly T[]): (T & RecordFlags)[] {
  const flagsOf = createRecordJudge();
  return [...lifts].sort(oldestFirst).map((lift) => ({ ...lift, ...flagsOf(lift) }));
}

/** Gives the flags of each lift in turn. It must be shown them oldest first. */
export function createRecordJudge(): (lift: RankedLift) => RecordFlags {
  let bestWeightKg = -Infinity;
  let bestEstimateKg = -Infinity;
  return (lift) => {
    const isPrWeight = isHeavier(lift.weightKg, bestWeightKg);
    const isPrE1rm = isHeavier(lift.est1rmKg, bestEstimateKg);
    if (isPrWeight) bestWeightKg = lift.weightKg;
    if (isPrE1rm) bestEstimateKg = lift.est1rmKg;
    return { isPrWeight, isPrE1rm };
  };
}

/** Each record beat the one before it, so the latest flagged lift is the one that stands. */
export function standingRecords<T extends DatedLift & RecordFlags>(
  lifts: readonly T[],
): StandingRecords<T> {
  const records = lifts.filter((lift) => lift.isPrWeight || lift.isPrE1rm).sort(newestFirst);
  return {
    weight: records.find((lift) => lift.isPrWeight) ?? null,
    estimate: records.find((lift) => lift.isPrE1rm) ?? null,
  };
}

function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
