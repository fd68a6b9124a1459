import {
  estimatedMaxKg,
  isVerified,
  markRecords,
  volumeKg,
  type Day,
  type Lift,
} from '@chalkline/shared';
import { and, eq, gte, inArray, or, sql, type SQL } from 'drizzle-orm';

import { analyses } from '../analysis/analysis.tables';
import type { Transaction } from '../db/database';
import { lifts } from './lifts.tables';

export function figuresOf({
  weightKg,
  reps,
}: Pick<Lift, 'weightKg' | 'reps'>): Pick<Lift, 'est1rmKg' | 'volumeKg'> {
  return { est1rmKg: estimatedMaxKg(weightKg, reps), volumeKg: volumeKg(weightKg, reps) };
}

/** Phones tell a lift's versions apart by `updatedAt`, so it advances even if clocks disagree. */
export function nextUpdatedAt(now: Date): SQL {
  return sql`greatest(${now.toISOString()}, ${lifts.updatedAt} + interval '1 millisecond')`;
}

/**
 * Puts the record flags right after a change on or after `since`. Of the lifts before that day
 * only the records matter, so saving today's set costs the same however long the log is.
 */
export async function refreshRecords(tx: Transaction, userId: string, since: Day): Promise<void> {
  const { id, performedAt, createdAt, weightKg, est1rmKg, isPrWeight, isPrE1rm } = lifts;
  const rows = await tx
    .select({ id, performedAt, createdAt, weightKg, est1rmKg, stored: { isPrWeight, isPrE1rm } })
    .from(lifts)
    .where(and(eq(lifts.userId, userId), or(isPrWeight, isPrE1rm, gte(performedAt, since))));

  const changed = markRecords(
    rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
  ).filter(
    (lift) => lift.isPrWeight !== lift.stored.isPrWeight || lift.isPrE1rm !== lift.stored.isPrE1rm,
  );
  if (changed.length === 0) return;
  await tx
    .update(lifts)
    .set({
      isPrWeight: inArray(id, idsOf(changed.filter((lift) => lift.isPrWeight))),
      isPrE1rm: inArray(id, idsOf(changed.filter((lift) => lift.isPrE1rm))),
    })
    .where(inArray(id, idsOf(changed)));
}

/** Applies the Verified rule to a lift as it now stands, if it has an analysis. */
export async function refreshVerified(tx: Transaction, liftId: string): Promise<void> {
  const [facts] = await tx
    .select({
      loggedReps: lifts.reps,
      weightRaised: lifts.weightRaised,
      detectedReps: analyses.detectedReps,
      overall: analyses.overall,
    })
    .from(lifts)
    .innerJoin(analyses, eq(analyses.liftId, lifts.id))
    .where(eq(lifts.id, liftId));
  if (!facts) return;
  const { overall } = facts;
  const verified = overall !== null && isVerified({ ...facts, overall });
  await tx.update(lifts).set({ verified }).where(eq(lifts.id, liftId));
}

function idsOf(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
}
