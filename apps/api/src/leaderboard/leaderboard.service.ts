import {
  BOARD_LENGTH,
  periodKeyOf,
  type Board,
  type BoardQuery,
  type BoardRow,
} from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { Database, type Orm } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { profiles } from '../profile/profile.tables';
import { leaderboardEntries as entries, type EntryRow } from './leaderboard.tables';

type NamedEntry = EntryRow & { displayName: string };

@Injectable()
export class LeaderboardService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  read(userId: string, { category, period, today }: BoardQuery): Promise<Board> {
    const periodKey = periodKeyOf(period, today ?? this.clock.now().toISOString().slice(0, 10));
    const onBoard = and(eq(entries.category, category), eq(entries.periodKey, periodKey));

    return this.database.transaction(async (tx) => {
      // The app finds the lifter's row by its rank, so both must come from one moment.
      await tx.execute(sql`set transaction isolation level repeatable read`);
      const top = await selectBest(tx, onBoard);
      const [own] = await selectBest(tx, and(onBoard, eq(entries.userId, userId)));
      return {
        periodKey,
        rows: top.map((entry, ahead) => toRow(entry, ahead)),
        me: own ? toRow(own, await tx.$count(entries, and(onBoard, isAheadOf(own)))) : null,
      };
    });
  }
}

function selectBest(orm: Orm, where: SQL | undefined): Promise<NamedEntry[]> {
  return orm
    .select({ ...getTableColumns(entries), displayName: profiles.displayName })
    .from(entries)
    .innerJoin(profiles, eq(profiles.userId, entries.userId))
    .where(where)
    .orderBy(entries.sortKey, entries.updatedAt, entries.userId)
    .limit(BOARD_LENGTH);
}

function isAheadOf({ sortKey, updatedAt, userId }: EntryRow): SQL {
  return sql`(${entries.sortKey}, ${entries.updatedAt}, ${entries.userId})
    < (${sortKey}, ${updatedAt}, ${userId})`;
}

/** All that other lifters may see of an entry. */
function toRow({ displayName, value, verified }: NamedEntry, liftersAhead: number): BoardRow {
  return { rank: liftersAhead + 1, displayName, value, verified };
}
