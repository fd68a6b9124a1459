import {
  isHeavier,
  newestFirst,
  recordGroupOf,
  VARIANT_NAMES,
  variantSchema,
  type RankedLift,
  type RecordFlags,
  type RecordGroup,
  type StandingRecords,
} from '@chalkline/shared';
import { range, uniq } from 'es-toolkit';

type MarkedLift = RankedLift & RecordFlags;

const RECORD_GROUPS = uniq(variantSchema.options.map(recordGroupOf));
const MOST_RECORD_REPS = 10;

/** Working up adds more than this from set to set. An attempt on a record adds less. */
const RAMP_STEP = 1.05;

export interface RepRecord<T> {
  reps: number;
  lift: T | null;
}

/** The groups that have a working set, the deadlift first. */
export function recordGroupsIn(lifts: readonly RankedLift[]): RecordGroup[] {
  const trained = new Set(lifts.map((lift) => (lift.warmUp ? null : recordGroupOf(lift.variant))));
  return RECORD_GROUPS.filter((group) => trained.has(group));
}

export function liftsOfGroup<T extends RankedLift>(lifts: readonly T[], group: RecordGroup): T[] {
  return lifts.filter((lift) => recordGroupOf(lift.variant) === group);
}

/** Each record beat the one before it, so a group's latest flagged lift is the one that stands. */
export function standingRecords<T extends MarkedLift>(
  lifts: readonly T[],
  group: RecordGroup = 'deadlift',
): StandingRecords<T> {
  const records = lifts
    .filter((lift) => (lift.isPrWeight || lift.isPrE1rm) && recordGroupOf(lift.variant) === group)
    .sort(newestFirst);
  return {
    weight: records.find((lift) => lift.isPrWeight) ?? null,
    estimate: records.find((lift) => lift.isPrE1rm) ?? null,
  };
}

/** The ids of the lifts that hold a record today, in any group. */
export function recordHolderIds(lifts: readonly MarkedLift[]): Set<string> {
  const flagged = lifts.filter((lift) => lift.isPrWeight || lift.isPrE1rm);
  const holders = RECORD_GROUPS.flatMap((group) => {
    const { weight, estimate } = standingRecords(flagged, group);
    return [weight, estimate];
  });
  return new Set(holders.flatMap((lift) => lift?.id ?? []));
}

/**
 * For 1 to 10 reps, the heaviest working set of at least that many, since a set of five holds a
 * triple. `lifts` run newest first, and a tie goes to the set that was lifted first.
 */
export function repRecords<T extends RankedLift>(lifts: readonly T[]): RepRecord<T>[] {
  const records = range(1, MOST_RECORD_REPS + 1).map((reps): RepRecord<T> => ({
    reps,
    lift: null,
  }));
  for (const lift of lifts.filter(({ warmUp }) => !warmUp).reverse()) {
    for (const record of records) {
      if (record.reps > lift.reps) break;
      if (!record.lift || isHeavier(lift.weightKg, record.lift.weightKg)) record.lift = lift;
    }
  }
  return records;
}

/**
 * Which all-time best a set just saved has earned a banner for. On a group's first day every step
 * of a ramp beats the one before, so only the first set and a true attempt on it are celebrated.
 */
export function recordToCelebrate(
  lifts: readonly MarkedLift[],
  lift: MarkedLift,
): 'first' | 'weight' | 'estimate' | null {
  const group = recordGroupOf(lift.variant);
  const { weight, estimate } = standingRecords(lifts, group);
  if (lift.id !== weight?.id) return lift.id === estimate?.id ? 'estimate' : null;

  const beaten = liftsOfGroup(lifts, group).filter(
    (each) => each.isPrWeight && each.id !== lift.id,
  );
  if (beaten.length === 0) return 'first';
  const isFirstRamp = beaten.every(
    (each) => each.performedAt === lift.performedAt && lift.weightKg > each.weightKg * RAMP_STEP,
  );
  return isFirstRamp ? null : 'weight';
}

export function recordGroupName(group: RecordGroup): string {
  return group === 'deadlift' ? 'Deadlift' : VARIANT_NAMES[group];
}
