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
import { EntryRefresher } from './entry-refresher';
import { HiddenLiftersService } from './hidden-lifters.service';
import { leaderboardEntries as entries, type EntryRow } from './leaderboard.tables';

type NamedEntry = EntryRow & Pick<BoardRow, 'lifterId' | 'displayName'>;

@Injectable()
export class LeaderboardService {
  constructor(
    private readonly database: Database,
    private readonly refresher: EntryRefresher,
    private readonly hiddenLifters: HiddenLiftersService,
    private readonly clock: Clock,
  ) {}

  async read(userId: string, { period, today, ...board }: BoardQuery): Promise<Board> {
    const periodKey = periodKeyOf(period, today ?? this.clock.now().toISOString().slice(0, 10));
    const onBoard = isOnBoard({ ...board, periodKey });
    const hidden = new Set((await this.hiddenLifters.list(userId)).map((row) => row.lifterId));
    // A lifter who has just saved a set sees its result without waiting for the job.
    await this.refresher.refresh(userId);

    return this.database.transaction(async (tx) => {
      // The app finds the lifter's row by its rank, so both must come from one moment.
      await tx.execute(sql`set transaction isolation level repeatable read`);
      const top = (await selectBest(tx, onBoard)).map((entry, ahead) => toRow(entry, ahead));
      const [own] = await selectBest(tx, and(onBoard, eq(entries.userId, userId)));
      return {
        periodKey,
        rows: top.filter((row) => !hidden.has(row.lifterId)),
        me: own ? toRow(own, await tx.$count(entries, and(onBoard, isAheadOf(own)))) : null,
      };
    });
  }
}

export function isOnBoard(
  board: Pick<EntryRow, 'category' | 'periodKey' | 'verifiedOnly'>,
): SQL | undefined {
  return and(
    eq(entries.category, board.category),
    eq(entries.periodKey, board.periodKey),
    eq(entries.verifiedOnly, board.verifiedOnly),
  );
}

function selectBest(orm: Orm, where: SQL | undefined): Promise<NamedEntry[]> {
  const { lifterId, displayName } = profiles;
  return orm
    .select({ ...getTableColumns(entries), lifterId, displayName })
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
function toRow(entry: NamedEntry, liftersAhead: number): BoardRow {
  const { lifterId, displayName, value, verified, lift } = entry;
  const set = lift && { weightKg: lift.weightKg, reps: lift.reps };
  return { rank: liftersAhead + 1, lifterId, displayName, value, verified, set };
}
