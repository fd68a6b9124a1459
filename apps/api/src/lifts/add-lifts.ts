import { figuresOf, formatFigure, MAX_LIFTS_PER_ACCOUNT, type NewLift } from '@chalkline/shared';
import { eq } from 'drizzle-orm';

import { inBatches } from '../db/batches';
import type { Transaction } from '../db/database';
import { invalidFields } from '../http/refusals';
import { lifts } from './lifts.tables';
import { refreshRecords } from './refresh-records';

/** Adds any number of lifts, and recomputes the records once. `tx` comes from `LifterChanges`. */
export async function addLifts(
  tx: Transaction,
  userId: string,
  newLifts: readonly NewLift[],
  now: Date,
): Promise<void> {
  const [earliestDay] = newLifts.map((lift) => lift.performedAt).sort();
  if (!earliestDay) return;

  const held = await tx.$count(lifts, eq(lifts.userId, userId));
  if (held + newLifts.length > MAX_LIFTS_PER_ACCOUNT) {
    throw invalidFields({
      id: `A log holds ${formatFigure(MAX_LIFTS_PER_ACCOUNT)} sets at most. Delete some to make room.`,
    });
  }

  const rows = newLifts.map((lift) => ({
    ...lift,
    ...figuresOf(lift),
    userId,
    createdAt: lift.createdAt ? new Date(lift.createdAt) : now,
    updatedAt: now,
  }));
  for (const batch of inBatches(rows)) await tx.insert(lifts).values(batch);
  await refreshRecords(tx, userId, earliestDay);
}
