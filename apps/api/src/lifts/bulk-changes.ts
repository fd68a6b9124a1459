import { and, eq, isNull, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Transaction } from '../infrastructure/database/database';
import { nextUpdatedAt } from './lifts.repository';
import { deletedLifts, lifts, type LiftRow } from './lifts.tables';
import { refreshRecords } from './refresh-records';

// The writes that an import makes to thousands of lifts at once, each in one statement.

/** Its `variant` stays within the lift's record group, so no record or rank changes. */
export type LiftDetails = Pick<LiftRow, 'id' | 'variant' | 'rpe' | 'note'>;

export async function setDetails(
  tx: Transaction,
  details: LiftDetails[],
  now: Date,
): Promise<void> {
  if (details.length === 0) return;
  await tx
    .update(lifts)
    .set({
      variant: sql`details.variant`,
      rpe: sql`details.rpe`,
      note: sql`details.note`,
      updatedAt: nextUpdatedAt(now),
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(details)}) as details(id uuid, variant text, rpe float8, note text)`,
    )
    .where(eq(lifts.id, sql`details.id`));
}

/** Deletes these lifts, but for those that have a video. */
export async function deleteUnfilmedLifts(
  tx: Transaction,
  userId: string,
  ids: string[],
): Promise<void> {
  const isListed = sql`${lifts.id} = any(${sql.param(ids)})`;
  const deleted = await tx
    .delete(lifts)
    .where(and(eq(lifts.userId, userId), isListed, isNull(lifts.videoKey)))
    .returning({ id: lifts.id, performedAt: lifts.performedAt });
  const [earliest] = sortBy(deleted, ['performedAt']);
  if (!earliest) return;
  // No phone made these ids, so none can come again. One is noted, to move the log's version on.
  await tx.insert(deletedLifts).values({ userId, id: earliest.id });
  await refreshRecords(tx, userId, earliest.performedAt);
}
