import { randomUUID } from 'node:crypto';

import {
  formatValue,
  latestTodayOnEarth,
  MAX_LIFTS_PER_ACCOUNT,
  type ImportQuery,
  type ImportResult,
} from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { inBatches } from '../infrastructure/database/batches';
import { Database, type Orm, type Transaction } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { setDetails, type LiftDetails } from '../lifts/bulk-changes';
import { LifterChanges } from '../lifts/lifter-changes';
import { addLifts } from '../lifts/lifts.repository';
import { lifts } from '../lifts/lifts.tables';
import { findMissingDetails } from './fill-in';
import { importedSets } from './import.tables';
import { matchSets, type MatchedSets } from './match-sets';
import { badFile } from './read/problems';
import { readHistory, type FileSet, type History } from './read/read-history';

const SET_FIELDS = ['performedAt', 'weightKg', 'reps', 'variant', 'rpe', 'warmUp'] as const;

/** What an import would write. */
interface Plan extends MatchedSets<FileSet> {
  details: LiftDetails[];
}

@Injectable()
export class ImportService {
  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly clock: Clock,
  ) {}

  async import(userId: string, file: Buffer, query: ImportQuery): Promise<ImportResult> {
    const today = latestTodayOnEarth(this.clock.now());
    const history = await readHistory(file, { ...query, today });
    if (query.dryRun)
      return toResult(history, await plan(this.database.orm, userId, history, query));

    // What is new is decided under the lifter's lock, so that two racing imports add a set once.
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      const planned = await plan(tx, userId, history, query);
      await setDetails(tx, planned.details, this.clock.now());
      await saveSets(tx, userId, planned.newSets, this.clock.now());
      return toResult(history, planned);
    });
  }
}

async function plan(orm: Orm, userId: string, history: History, query: ImportQuery): Promise<Plan> {
  const columns = pick(getTableColumns(lifts), [...SET_FIELDS, 'note', 'createdAt', 'updatedAt']);
  const logged = await orm
    .select({ ...columns, liftId: lifts.id })
    .from(lifts)
    .where(eq(lifts.userId, userId));
  const everImported = await orm.select().from(importedSets).where(eq(importedSets.userId, userId));
  // One's own export is a backup, so it brings back what was deleted.
  const loggedIds = new Set(logged.map(({ liftId }) => liftId));
  const imported = everImported.filter((set) => !history.isOwnExport || loggedIds.has(set.liftId));

  const matched = matchSets(history.sets, { imported, logged });
  const total = logged.length + matched.newSets.length;
  if (total > MAX_LIFTS_PER_ACCOUNT) {
    throw badFile(
      `A log holds ${formatValue(MAX_LIFTS_PER_ACCOUNT)} sets at most, and this file would bring yours to ${formatValue(total)}.`,
    );
  }
  const details = query.fillIn ? findMissingDetails(matched.pairs, { imported, logged }) : [];
  return { ...matched, details };
}

async function saveSets(
  tx: Transaction,
  userId: string,
  sets: FileSet[],
  now: Date,
): Promise<void> {
  const newLifts = sets.map((set, index) => ({
    ...set,
    id: randomUUID(),
    // A millisecond apart, which keeps each day's sets, and so its records, in the file's order.
    createdAt: new Date(now.getTime() - sets.length + index).toISOString(),
  }));
  await addLifts(tx, userId, newLifts, now);
  const importId = randomUUID();
  for (const batch of inBatches(newLifts)) {
    await tx
      .insert(importedSets)
      .values(batch.map((lift) => ({ ...lift, userId, importId, liftId: lift.id })));
  }
}

function toResult({ exercises, unreadColumns, skipped }: History, planned: Plan): ImportResult {
  const { newSets, alreadyLogged, deleted, details } = planned;
  const leftOut = exercises.filter(({ mayBeDeadlift, variant }) => mayBeDeadlift && !variant);
  return {
    sets: newSets.map((set) => pick(set, SET_FIELDS)),
    skipped: { alreadyLogged, deleted, ...skipped },
    exercises,
    otherDeadlifts: leftOut.map(({ name }) => name),
    unreadColumns,
    shortenedNotes: newSets.filter((set) => set.isNoteShortened).length,
    filledIn: details.length,
  };
}
