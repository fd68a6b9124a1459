import { setImmediate as letOthersRun } from 'node:timers/promises';

import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { difference, isEqual, pick } from 'es-toolkit';

import { inBatches } from '../infrastructure/database/batches';
import type { Transaction } from '../infrastructure/database/database';
import { analyses } from '../lifts/analyses.tables';
import { isMissed } from '../lifts/lifts.repository';
import { lifts } from '../lifts/lifts.tables';
import { profiles } from '../profile/profile.tables';
import { leaderboardEntries as entries, sanctions, type EntryRow } from './leaderboard.tables';
import type { BoardLift } from './results';
import { standingsOf, type Standing } from './standings';

/** Brings a lifter's entries in line with their log, and writes only those that differ. */
export async function writeEntries(tx: Transaction, userId: string): Promise<void> {
  const wanted = (await readStandings(tx, userId)).map((standing) => ({ ...standing, userId }));
  const stored = await tx.select().from(entries).where(eq(entries.userId, userId));

  const storedByBoard = new Map(stored.map((entry) => [boardOf(entry), entry]));
  const changed = wanted.filter((entry) => !isEqual(entry, storedByBoard.get(boardOf(entry))));

  await saveEntries(tx, changed);
  await leaveBoards(tx, userId, difference(stored.map(boardOf), wanted.map(boardOf)));
}

function boardOf({ category, periodKey, verifiedOnly }: Standing): string {
  return [category, periodKey, verifiedOnly].join(' ');
}

async function readStandings(tx: Transaction, userId: string): Promise<Standing[]> {
  const [profile] = await tx.select().from(profiles).where(eq(profiles.userId, userId));
  const imposed = await tx.select().from(sanctions).where(eq(sanctions.userId, userId));
  const isRemoved = imposed.some(({ kind }) => kind === 'lifter-removed');
  if (!profile?.leaderboardOptIn || isRemoved) return [];

  const removedLiftIds = new Set(imposed.map(({ liftId }) => liftId));
  const log = (await readBoardLifts(tx, userId)).filter(({ id }) => !removedLiftIds.has(id));
  const standings: Standing[] = [];
  for (const standing of standingsOf(log, profile.bodyweightKg)) {
    standings.push(standing);
    // The longest log takes half a second, which other lifters' requests must not wait for.
    await letOthersRun();
  }
  return standings;
}

function readBoardLifts(tx: Transaction, userId: string): Promise<BoardLift[]> {
  const columns = getTableColumns(lifts);
  return tx
    .select({
      ...pick(columns, ['id', 'performedAt', 'weightKg', 'reps', 'variant', 'warmUp']),
      ...pick(columns, ['est1rmKg', 'volumeKg', 'verified']),
      ...pick(columns, ['countsSince', 'weightSince', 'repsSince']),
      missed: isMissed,
      formScore: analyses.overall,
      scoredAt: analyses.createdAt,
    })
    .from(lifts)
    .leftJoin(analyses, eq(analyses.liftId, lifts.id))
    .where(eq(lifts.userId, userId))
    .orderBy(lifts.createdAt, lifts.id);
}

async function saveEntries(tx: Transaction, rows: EntryRow[]): Promise<void> {
  for (const batch of inBatches(rows)) {
    await tx
      .insert(entries)
      .values(batch)
      .onConflictDoUpdate({
        target: [entries.userId, entries.category, entries.periodKey, entries.verifiedOnly],
        set: {
          value: sql`excluded.value`,
          sortKey: sql`excluded.sort_key`,
          verified: sql`excluded.verified`,
          lift: sql`excluded.lift`,
          updatedAt: sql`excluded.updated_at`,
        },
      });
  }
}

async function leaveBoards(tx: Transaction, userId: string, boards: string[]): Promise<void> {
  if (boards.length === 0) return;
  const board = sql`concat_ws(' ', ${entries.category}, ${entries.periodKey}, ${entries.verifiedOnly}::text)`;
  await tx.delete(entries).where(and(eq(entries.userId, userId), inArray(board, boards)));
}
