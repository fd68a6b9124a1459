import { randomUUID } from 'node:crypto';

import {
  formatValue,
  latestTodayOnEarth,
  MAX_LIFTS_PER_ACCOUNT,
  type ImportQuery,
  type ImportResult,
} from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { inBatches } from '../infrastructure/database/batches';
import { Database, type Orm, type Transaction } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { LifterChanges } from '../lifts/lifter-changes';
import { addLifts } from '../lifts/lifts.repository';
import { lifts } from '../lifts/lifts.tables';
import { importedSets } from './import.tables';
import { matchSets, type KnownSets, type MatchedSets } from './match-sets';
import { badFile } from './read/problems';
import { readHistory, type FileSet } from './read/read-history';

@Injectable()
export class ImportService {
  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly clock: Clock,
  ) {}

  async import(userId: string, file: Buffer, { unit, dryRun }: ImportQuery): Promise<ImportResult> {
    const history = await readHistory(file, { unit, today: latestTodayOnEarth(this.clock.now()) });
    const { newSets, ...known } = dryRun
      ? await findNewSets(this.database.orm, userId, history.sets)
      : await this.addNewSets(userId, history.sets);
    return {
      sets: newSets.map(({ performedAt, weightKg, reps }) => ({ performedAt, weightKg, reps })),
      skipped: { ...known, ...history.skipped },
      otherDeadlifts: history.otherDeadlifts,
      shortenedNotes: newSets.filter((set) => set.isNoteShortened).length,
    };
  }

  /** What is new is decided under the lifter's lock, so that two racing imports add a set once. */
  private addNewSets(userId: string, sets: FileSet[]): Promise<MatchedSets<FileSet>> {
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      const matched = await findNewSets(tx, userId, sets);
      await saveSets(tx, userId, matched.newSets, this.clock.now());
      return matched;
    });
  }
}

async function findNewSets(
  orm: Orm,
  userId: string,
  sets: FileSet[],
): Promise<MatchedSets<FileSet>> {
  const known = await readKnownSets(orm, userId);
  const matched = matchSets(sets, known);
  const total = known.logged.length + matched.newSets.length;
  if (total > MAX_LIFTS_PER_ACCOUNT) {
    throw badFile(
      `A log holds ${formatValue(MAX_LIFTS_PER_ACCOUNT)} sets at most, and this file would bring yours to ${formatValue(total)}.`,
    );
  }
  return matched;
}

async function readKnownSets(orm: Orm, userId: string): Promise<KnownSets> {
  const { id: liftId, performedAt, weightKg, reps } = lifts;
  return {
    imported: await orm.select().from(importedSets).where(eq(importedSets.userId, userId)),
    logged: await orm
      .select({ liftId, performedAt, weightKg, reps })
      .from(lifts)
      .where(eq(lifts.userId, userId)),
  };
}

async function saveSets(
  tx: Transaction,
  userId: string,
  sets: FileSet[],
  now: Date,
): Promise<void> {
  const newLifts = sets.map(({ performedAt, weightKg, reps, note }, index) => ({
    id: randomUUID(),
    performedAt,
    weightKg,
    reps,
    note,
    // A millisecond apart, which keeps each day's sets, and so its records, in the file's order.
    createdAt: new Date(now.getTime() - sets.length + index).toISOString(),
  }));
  await addLifts(tx, userId, newLifts, now);
  for (const batch of inBatches(newLifts)) {
    await tx
      .insert(importedSets)
      .values(batch.map((lift) => ({ ...lift, userId, liftId: lift.id })));
  }
}
