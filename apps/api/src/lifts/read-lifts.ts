import { hash } from 'node:crypto';

import { liftSchema, type Lift } from '@chalkline/shared';
import { NotFoundException, type HttpException } from '@nestjs/common';
import { and, desc, eq, getTableColumns, sql, sum, type SQL } from 'drizzle-orm';

import { analyses } from '../analysis/analysis.tables';
import type { Orm } from '../db/database';
import { deletedLifts, lifts, type LiftRow } from './lifts.tables';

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
export async function findLiftByVideo(orm: Orm, videoKey: string): Promise<LiftRow | undefined> {
  const [lift] = await orm.select().from(lifts).where(eq(lifts.videoKey, videoKey));
  return lift;
}

async function selectLifts(orm: Orm, where: SQL | undefined): Promise<Lift[]> {
  const { playback, ...shownColumns } = getTableColumns(lifts);
  const rows = await orm
    .select({
      ...shownColumns,
      analysisId: analyses.id,
      formScore: analyses.overall,
      partlySeen: analyses.partlySeen,
      errorReason: analyses.errorReason,
    })
    .from(lifts)
    .leftJoin(analyses, eq(analyses.liftId, lifts.id))
    .where(where)
    .orderBy(desc(lifts.performedAt), desc(lifts.createdAt), desc(lifts.id));
  return rows.map((row) => ({
    ...row,
    partlySeen: row.partlySeen ?? false,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}
