import type { Day, PastImport } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, sql } from 'drizzle-orm';

import { Database } from '../infrastructure/database/database';
import { deleteUnfilmedLifts } from '../lifts/bulk-changes';
import { LifterChanges } from '../lifts/lifter-changes';
import { lifts } from '../lifts/lifts.tables';
import { importedSets } from './import.tables';

/** Enough to find a mistake, however often a lifter imports. */
const LISTED_IMPORTS = 20;

@Injectable()
export class PastImportsService {
  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
  ) {}

  /** Those that still have a set in the log, newest first. */
  async list(userId: string): Promise<PastImport[]> {
    const importedAt = sql`max(${lifts.createdAt})`.mapWith(lifts.createdAt);
    const rows = await this.database.orm
      .select({
        id: sql<string>`${importedSets.importId}`,
        importedAt,
        setCount: count(),
        filmedCount: count(lifts.videoKey),
        firstDay: sql<Day>`min(${lifts.performedAt})`,
        lastDay: sql<Day>`max(${lifts.performedAt})`,
      })
      .from(importedSets)
      .innerJoin(lifts, eq(lifts.id, importedSets.liftId))
      .where(eq(importedSets.userId, userId))
      .groupBy(importedSets.importId)
      .orderBy(desc(importedAt))
      .limit(LISTED_IMPORTS);
    return rows.map((row) => ({ ...row, importedAt: row.importedAt.toISOString() }));
  }

  /** The import is forgotten too, so its file can be imported afresh. */
  undo(userId: string, importId: string): Promise<void> {
    const isOfImport = and(eq(importedSets.userId, userId), eq(importedSets.importId, importId));
    return this.changes.apply({ userId, kind: 'lift-deleted' }, async (tx) => {
      // Not a join: PostgreSQL has no statistics on a fresh import, and would compare every pair.
      const forgotten = await tx.delete(importedSets).where(isOfImport).returning();
      const liftIds = forgotten.map(({ liftId }) => liftId);
      await deleteUnfilmedLifts(tx, userId, liftIds);
    });
  }
}
