import { markRecords, type Day, type RankedLift, type RecordFlags } from '@chalkline/shared';
import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';

import type { Transaction } from '../infrastructure/database/database';
import { lifts } from './lifts.tables';

type Contender = RankedLift & { stored: RecordFlags };

/** Puts a lifter's record flags right after a change on or after `since`. */
export async function refreshRecords(tx: Transaction, userId: string, since: Day): Promise<void> {
  const changed = markRecords(await readContenders(tx, userId, since)).filter(
    ({ isPrWeight, isPrE1rm, stored }) =>
      isPrWeight !== stored.isPrWeight || isPrE1rm !== stored.isPrE1rm,
  );
  if (changed.length === 0) return;
  await tx
    .update(lifts)
    .set({
      isPrWeight: inArray(lifts.id, idsOf(changed.filter((lift) => lift.isPrWeight))),
      isPrE1rm: inArray(lifts.id, idsOf(changed.filter((lift) => lift.isPrE1rm))),
    })
    .where(inArray(lifts.id, idsOf(changed)));
}

/**
 * The few lifts that the rule needs to see, however long the log: those that are flagged, and those
 * from `since` on that no earlier lift of their kind outweighs.
 */
async function readContenders(tx: Transaction, userId: string, since: Day): Promise<Contender[]> {
  const { id, performedAt, createdAt, weightKg, reps, variant, warmUp } = lifts;
  const { est1rmKg, isPrWeight, isPrE1rm } = lifts;
  const soFar = sql`over (partition by ${variant}, ${warmUp} order by ${performedAt}, ${createdAt}, ${id})`;
  const isBestSoFar = sql`${weightKg} = max(${weightKg}) ${soFar} or ${est1rmKg} = max(${est1rmKg}) ${soFar}`;
  const columns = { id, performedAt, createdAt, weightKg, reps, variant, warmUp };
  const ranked = tx
    .select({ ...columns, isPrWeight, isPrE1rm, isBestSoFar: isBestSoFar.as('is_best_so_far') })
    .from(lifts)
    .where(and(eq(lifts.userId, userId), or(isPrWeight, isPrE1rm, gte(performedAt, since))))
    .as('ranked');

  const rows = await tx
    .select()
    .from(ranked)
    .where(or(ranked.isPrWeight, ranked.isPrE1rm, ranked.isBestSoFar));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString(), stored: row }));
}

function idsOf(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
}
