import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { Database, type Orm, type Transaction } from '../infrastructure/database/database';
import { Clock } from '../infrastructure/dependencies';
import { JobQueue, type JobTiming } from '../infrastructure/jobs/job-queue';
import { LifterChanges, lockLifter, type LifterChange } from '../lifts/lifter-changes';
import { hasMoreLiftsThan } from '../lifts/lifts.repository';
import { staleLifters } from './leaderboard.tables';
import { writeEntries } from './write-entries';

const REFRESH_QUEUE = 'leaderboard-refresh';
const REFRESH_TIMING: JobTiming = {
  startAfterSeconds: 0.5,
  retryDelaySeconds: 30,
  expireInSeconds: 60,
};
const refreshJobSchema = z.object({ userId: z.string(), changedAt: z.coerce.date().optional() });

/** A log of this many sets is ranked in about the time that a delete takes anyway. */
const SHORT_LOG_SETS = 1000;

const EVERY_FIVE_MINUTES = '*/5 * * * *';

/** Keeps the stored entries in step with each lifter's log and profile. */
@Injectable()
export class EntryRefresher implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.changes.subscribe((tx, change) => this.markStale(tx, change));
    this.jobs.handle({
      queue: REFRESH_QUEUE,
      concurrency: 1,
      pollMs: 500,
      run: ({ data }) => this.refreshOnceQuiet(refreshJobSchema.parse(data)),
    });
    this.jobs.schedule('leaderboard-cycle', EVERY_FIVE_MINUTES, ({ signal }) =>
      this.runCycle(signal),
    );
  }

  /** Refreshes whoever is still stale, so its cost follows the changes and not the lifters. */
  async runCycle(signal: AbortSignal): Promise<void> {
    const stale = await this.database.orm
      .select()
      .from(staleLifters)
      .orderBy(staleLifters.changedAt);
    for (const { userId } of stale) {
      if (signal.aborted) return;
      await this.refresh(userId);
    }
  }

  /** Costs one look-up for a lifter who is not stale. */
  async refresh(userId: string): Promise<void> {
    if (!(await isStale(this.database.orm, userId))) return;
    await this.database.transaction(async (tx) => {
      await lockLifter(tx, userId);
      await refreshIfStale(tx, userId);
    });
  }

  /** A refresh holds up its lifter's writes, so it waits for a run of them to end. */
  private async refreshOnceQuiet({
    userId,
    changedAt,
  }: z.infer<typeof refreshJobSchema>): Promise<void> {
    const [mark] = await this.database.orm
      .select()
      .from(staleLifters)
      .where(eq(staleLifters.userId, userId));
    if (!mark) return;
    if (isEqual(mark.changedAt, changedAt)) return this.refresh(userId);
    await this.database.transaction((tx) =>
      this.jobs.enqueue(tx, REFRESH_QUEUE, mark, REFRESH_TIMING),
    );
  }

  private async markStale(tx: Transaction, change: LifterChange): Promise<void> {
    const { userId } = change;
    const changedAt = this.clock.now();
    const hasJob = await isStale(tx, userId);
    await tx
      .insert(staleLifters)
      .values({ userId, changedAt })
      .onConflictDoUpdate({ target: staleLifters.userId, set: { changedAt } });

    if (await showsAtOnce(tx, change)) await refreshIfStale(tx, userId);
    else if (!hasJob)
      await this.jobs.enqueue(tx, REFRESH_QUEUE, { userId, changedAt }, REFRESH_TIMING);
  }
}

/** A refresh reads the whole log, so few changes wait for one. The rest share a job. */
async function showsAtOnce(orm: Orm, { userId, kind }: LifterChange): Promise<boolean> {
  if (kind === 'lift-deleted') return !(await hasMoreLiftsThan(orm, userId, SHORT_LOG_SETS));
  return kind === 'opt-in' || kind === 'sanction';
}

async function isStale(orm: Orm, userId: string): Promise<boolean> {
  return (await orm.$count(staleLifters, eq(staleLifters.userId, userId))) > 0;
}

async function refreshIfStale(tx: Transaction, userId: string): Promise<void> {
  const [mark] = await tx.delete(staleLifters).where(eq(staleLifters.userId, userId)).returning();
  if (mark) await writeEntries(tx, userId);
}
