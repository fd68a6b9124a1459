import { and, eq, inArray, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { inBatches } from '../infrastructure/database/batches';
import type { Transaction } from '../infrastructure/database/database';
import { analyses } from '../lifts/analyses.tables';
import { lifts } from '../lifts/lifts.tables';
import { profiles } from '../profile/profile.tables';
import { leaderboardEntries as entries, type EntryRow } from './leaderboard.tables';
import { sortKeyOf, standingsOf, type Standing } from './standings';

/** Brings a lifter's entries in line with their log, and writes only those that differ. */
export async function writeEntries(
  tx: Transaction,
  userId: string,
  changedAt: Date,
): Promise<void> {
  const standings = await readStandings(tx, userId);
  const stored = await tx.select().from(entries).where(eq(entries.userId, userId));

  const storedByBoard = new Map(stored.map((entry) => [boardOf(entry), entry]));
  const changed = standings.flatMap((standing) => {
    const before = storedByBoard.get(boardOf(standing));
    const sortKey = sortKeyOf(standing.value);
    const hasSameValue = before?.sortKey === sortKey;
    if (hasSameValue && before.verified === standing.verified) return [];
    // Ties go to the earlier entry, so its time moves only when its value does.
    return { ...standing, userId, sortKey, updatedAt: hasSameValue ? before.updatedAt : changedAt };
  });

  await saveEntries(tx, changed);
  await leaveBoards(tx, userId, difference(stored.map(boardOf), standings.map(boardOf)));
}

function boardOf({ category, periodKey }: Standing): string {
  return `${category} ${periodKey}`;
}

async function readStandings(tx: Transaction, userId: string): Promise<Standing[]> {
  const [profile] = await tx.select().from(profiles).where(eq(profiles.userId, userId));
  if (!profile?.leaderboardOptIn) return [];

  const { performedAt, weightKg, est1rmKg, volumeKg, verified } = lifts;
  const log = await tx
    .select({ performedAt, weightKg, est1rmKg, volumeKg, verified, formScore: analyses.overall })
    .from(lifts)
    .leftJoin(analyses, eq(analyses.liftId, lifts.id))
    .where(eq(lifts.userId, userId));
  return standingsOf(log, profile.bodyweightKg);
}

async function saveEntries(tx: Transaction, rows: EntryRow[]): Promise<void> {
  for (const batch of inBatches(rows)) {
    await tx
      .insert(entries)
      .values(batch)
      .onConflictDoUpdate({
        target: [entries.userId, entries.category, entries.periodKey],
        set: {
          value: sql`excluded.value`,
          sortKey: sql`excluded.sort_key`,
          verified: sql`excluded.verified`,
          updatedAt: sql`excluded.updated_at`,
        },
      });
  }
}

async function leaveBoards(tx: Transaction, userId: string, boards: string[]): Promise<void> {
  if (boards.length === 0) return;
  const board = sql`${entries.category} || ' ' || ${entries.periodKey}`;
  await tx.delete(entries).where(and(eq(entries.userId, userId), inArray(board, boards)));
}
