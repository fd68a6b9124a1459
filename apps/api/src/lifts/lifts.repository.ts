import { hash } from 'node:crypto';

import {
  liftTotals,
  formatValue,
  liftSchema,
  MAX_LIFTS_PER_ACCOUNT,
  type Lift,
  type NewLift,
} from '@chalkline/shared';
import { NotFoundException, type HttpException } from '@nestjs/common';
import { and, desc, eq, getTableColumns, isNotNull, sql, sum, type SQL } from 'drizzle-orm';

import { inBatches } from '../infrastructure/database/batches';
import type { Orm, Transaction } from '../infrastructure/database/database';
import { invalidFields } from '../infrastructure/http/refusals';
import { analyses } from './analyses.tables';
import { deletedLifts, lifts, type LiftRow } from './lifts.tables';
import { refreshRecords } from './refresh-records';
import { findLiftsWithFreedVideo, refreshVerified } from './refresh-verified';
import { tieTimesOfNewLift } from './tie-times';

// Only this folder writes the lifts table. Each `tx` holds the lifter's lock: see `LifterChanges`.

export type FilmedLift = LiftRow & { videoKey: string };

/** An attempt with no rep completed, for a query that joins `analyses`. */
export const isMissed = sql<boolean>`${lifts.status} = 'analysed' and ${analyses.detectedReps} = 0`;

export function noSuchLift(): HttpException {
  return new NotFoundException('That lift is not in your log.');
}

export function isOwnLift(userId: string, id: string): SQL | undefined {
  return and(eq(lifts.userId, userId), eq(lifts.id, id));
}

/** Newest first. */
export function readLog(orm: Orm, userId: string): Promise<Lift[]> {
  return selectLifts(orm, eq(lifts.userId, userId));
}

/**
 * Text that changes whenever `readLog` would give something else, at a small part of its cost.
 * Every change adds, removes or stamps a lift, and a release may add a field.
 */
export async function readLogVersion(orm: Orm, userId: string): Promise<string> {
  const stamp = sql`extract(epoch from ${lifts.updatedAt})`;
  const totals = await orm
    .select({ total: sum(sql`uuid_hash_extended(${lifts.id}, (${stamp} * 1000)::bigint)`) })
    .from(lifts)
    .where(eq(lifts.userId, userId));
  // Without these, a lift that came and went would bring the version before it back.
  const deletions = await orm.$count(deletedLifts, eq(deletedLifts.userId, userId));
  const fields = Object.keys(liftSchema.shape);
  return hash('sha256', JSON.stringify([totals, deletions, fields]), 'base64url');
}

/** Another lifter's lift is a 404, like one that never existed. */
export async function readLift(orm: Orm, userId: string, id: string): Promise<Lift> {
  const [lift] = await selectLifts(orm, isOwnLift(userId, id));
  if (!lift) throw noSuchLift();
  return lift;
}

/** Nothing is found once the lift has been deleted, or has taken another video. */
export async function findLiftByVideo(orm: Orm, videoKey: string): Promise<FilmedLift | undefined> {
  const [lift] = await orm.select().from(lifts).where(eq(lifts.videoKey, videoKey));
  return lift && { ...lift, videoKey };
}

/** A video that was damaged, or could not be copied, is not kept, though its lift still names it. */
export async function findLiftWithKeptVideo(
  orm: Orm,
  userId: string,
  id: string,
): Promise<FilmedLift | undefined> {
  const [lift] = await orm.select().from(lifts).where(isOwnLift(userId, id));
  if (!lift?.videoKey || lift.playback === 'failed') return undefined;
  return { ...lift, videoKey: lift.videoKey };
}

/** Whichever lifter it belongs to. */
export async function findLift(orm: Orm, id: string): Promise<LiftRow | undefined> {
  const [lift] = await orm.select().from(lifts).where(eq(lifts.id, id));
  return lift;
}

export async function readVideoKeys(orm: Orm, userId: string): Promise<string[]> {
  const { videoKey } = lifts;
  const rows = await orm.selectDistinct({ videoKey }).from(lifts).where(eq(lifts.userId, userId));
  return rows.flatMap((row) => row.videoKey ?? []);
}

export async function hasMoreLiftsThan(orm: Orm, userId: string, count: number): Promise<boolean> {
  const beyond = await orm
    .select({ id: lifts.id })
    .from(lifts)
    .where(eq(lifts.userId, userId))
    .offset(count)
    .limit(1);
  return beyond.length > 0;
}

export function countVideos(orm: Orm, userId: string): Promise<number> {
  return orm.$count(lifts, and(eq(lifts.userId, userId), isNotNull(lifts.videoKey)));
}

/** Adds any number of lifts, and recomputes the records once. */
export async function addLifts(
  tx: Transaction,
  userId: string,
  newLifts: readonly NewLift[],
  now: Date,
): Promise<void> {
  const [earliestDay] = newLifts.map((lift) => lift.performedAt).sort();
  if (!earliestDay) return;

  const count = await tx.$count(lifts, eq(lifts.userId, userId));
  if (count + newLifts.length > MAX_LIFTS_PER_ACCOUNT) {
    throw invalidFields({
      id: `A log holds ${formatValue(MAX_LIFTS_PER_ACCOUNT)} sets at most. Delete some to make room.`,
    });
  }

  const rows = newLifts.map((lift) => ({
    ...lift,
    ...liftTotals(lift),
    userId,
    createdAt: lift.createdAt ? new Date(lift.createdAt) : now,
    updatedAt: now,
    ...tieTimesOfNewLift(now),
  }));
  for (const batch of inBatches(rows)) await tx.insert(lifts).values(batch);
  await refreshRecords(tx, userId, earliestDay);
}

/** Changes a lift, and applies the Verified rule to the result. */
export async function updateLift(
  tx: Transaction,
  id: string,
  changes: Partial<LiftRow>,
  now: Date,
): Promise<void> {
  const userId = await writeLift(tx, id, changes, now);
  if (userId) await passOnFreedVideos(tx, userId, now);
}

/** A video verifies one set at a time, so when that set loses the mark, another may take it. */
async function passOnFreedVideos(tx: Transaction, userId: string, now: Date): Promise<void> {
  for (const id of await findLiftsWithFreedVideo(tx, userId)) await writeLift(tx, id, {}, now);
}

/** Gives the lift's owner. */
async function writeLift(
  tx: Transaction,
  id: string,
  changes: Partial<LiftRow>,
  now: Date,
): Promise<string | undefined> {
  const [lift] = await tx
    .update(lifts)
    .set({ ...changes, updatedAt: nextUpdatedAt(now) })
    .where(eq(lifts.id, id))
    .returning({ userId: lifts.userId });
  await refreshVerified(tx, id);
  return lift?.userId;
}

/** Phones tell a lift's versions apart by `updatedAt`, so it advances even if clocks disagree. */
export function nextUpdatedAt(now: Date): SQL {
  return sql`greatest(${now.toISOString()}, ${lifts.updatedAt} + interval '1 millisecond')`;
}

/** Phones never see this column, so `updatedAt` stays as it is. */
export async function setPlayback(
  tx: Transaction,
  id: string,
  playback: LiftRow['playback'],
): Promise<void> {
  await tx.update(lifts).set({ playback }).where(eq(lifts.id, id));
}

export async function deleteLift(
  tx: Transaction,
  userId: string,
  id: string,
  now: Date,
): Promise<void> {
  await tx.insert(deletedLifts).values({ userId, id }).onConflictDoNothing();
  const [lift] = await tx.delete(lifts).where(isOwnLift(userId, id)).returning();
  if (lift?.isPrWeight || lift?.isPrE1rm) await refreshRecords(tx, userId, lift.performedAt);
  if (lift?.verified) await passOnFreedVideos(tx, userId, now);
}

export async function wasDeleted(orm: Orm, userId: string, id: string): Promise<boolean> {
  const isThisLift = and(eq(deletedLifts.userId, userId), eq(deletedLifts.id, id));
  return (await orm.$count(deletedLifts, isThisLift)) > 0;
}

async function selectLifts(orm: Orm, where: SQL | undefined): Promise<Lift[]> {
  const { playback, footageId, countsSince, weightSince, repsSince, ...shownColumns } =
    getTableColumns(lifts);
  const rows = await orm
    .select({
      ...shownColumns,
      analysisId: analyses.id,
      formScore: analyses.overall,
      partlySeen: analyses.partlySeen,
      missed: isMissed,
      fastestRepMps: analyses.fastestRepMps,
      errorReason: analyses.errorReason,
    })
    .from(lifts)
    .leftJoin(analyses, eq(analyses.liftId, lifts.id))
    .where(where)
    .orderBy(desc(lifts.performedAt), desc(lifts.createdAt), desc(lifts.id));
  return rows.map((row) => ({
    ...row,
    // The first release stored a score for a missed attempt.
    formScore: row.missed ? null : row.formScore,
    partlySeen: row.partlySeen ?? false,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}
