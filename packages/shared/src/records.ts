import type { Lift } from './lift';
import { hasHigherEstimate } from './strength';
import { isHeavier } from './units';
import { recordGroupOf, type RecordGroup } from './variants';

type DatedLift = Pick<Lift, 'id' | 'performedAt' | 'createdAt'>;
export type RankedLift = DatedLift & Pick<Lift, 'weightKg' | 'reps' | 'variant' | 'warmUp'>;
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

/** The lifts, oldest first, each flagged where it beat every earlier working set of its group. */
export function markRecords<T extends RankedLift>(lifts: readonly T[]): (T & RecordFlags)[] {
  const flagsOf = createRecordJudge();
  return [...lifts].sort(oldestFirst).map((lift) => ({ ...lift, ...flagsOf(lift) }));
}

/** Gives the flags of each lift in turn. It must be shown them oldest first. */
export function createRecordJudge(): (lift: RankedLift) => RecordFlags {
  const bestByGroup: Partial<Record<RecordGroup, StandingRecords<RankedLift>>> = {};
  return (lift) => {
    if (lift.warmUp) return { isPrWeight: false, isPrE1rm: false };
    const best = (bestByGroup[recordGroupOf(lift.variant)] ??= { weight: null, estimate: null });
    const isPrWeight = !best.weight || isHeavier(lift.weightKg, best.weight.weightKg);
    const isPrE1rm = !best.estimate || hasHigherEstimate(lift, best.estimate);
    if (isPrWeight) best.weight = lift;
    if (isPrE1rm) best.estimate = lift;
    return { isPrWeight, isPrE1rm };
  };
}

function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
