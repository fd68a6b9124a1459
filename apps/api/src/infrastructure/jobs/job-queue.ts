import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
  type OnModuleDestroy,
} from '@nestjs/common';
import { minutesInYear } from 'date-fns/constants';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import { connectionOptions, type Orm, type Transaction } from '../database/database';
import { withStartUpLock } from '../database/start-up-lock';
import { LOGGER, SETTINGS } from '../dependencies';
import { unavailable } from '../http/refusals';
import { Metrics } from '../metrics';
import type { Settings } from '../settings';
import { deleteJobs, findTurn } from './job-table';
import { JobWorker, type JobHandler } from './job-worker';

/** pg-boss only takes and settles jobs on these, which is a millisecond's work each time. */
const POOL_SIZE = 2;
/** A handler decides when to give up, since giving up has to be recorded too, and that can fail. */
const RETRY_LIMIT = 1_000_000;
/** pg-boss would drop a job that has waited a fortnight, as those in an old backup have. */
const RETENTION_MINUTES = 10 * minutesInYear;
/** pg-boss itself looks at the schedules only twice a minute. */
const SCHEDULE_POLL_MS = 5000;

export interface JobTiming {
  /** Whose job it is. Owners take turns, however many jobs each has queued. */
  owner?: string;
  startAfterSeconds?: number;
  retryDelaySeconds: number;
  /** Doubles the delay after each failure. */
  retryBackoff?: boolean;
  /** After this long an attempt is aborted or, if its worker has died, handed to another. */
  expireInSeconds: number;
}

/** Jobs in PostgreSQL. Features register their handlers in `onModuleInit`. */
@Injectable()
export class JobQueue implements OnApplicationBootstrap, OnModuleDestroy, OnApplicationShutdown {
  private readonly boss: PgBoss;
  private readonly handlers: (JobHandler & { cron?: string })[] = [];
  private workers: JobWorker[] = [];

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly metrics: Metrics,
  ) {
    this.boss = new PgBoss({
      ...connectionOptions(settings),
      max: POOL_SIZE,
      // How soon an expired job is noticed.
      maintenanceIntervalSeconds: 5,
    });
    this.boss.on('error', (err) => logger.warn({ err }, 'The job queue met an error'));
  }

  handle(handler: JobHandler): void {
    this.handlers.push(handler);
  }

  /** Runs `run` at each time that `cron` names, on one server however many there are. */
  schedule(queue: string, cron: string, run: JobHandler['run']): void {
    this.handlers.push({ queue, cron, run, concurrency: 1, pollMs: SCHEDULE_POLL_MS });
  }

  get queues(): string[] {
    return this.handlers.map(({ queue }) => queue);
  }

  /** The job exists only if `tx` commits. */
  async enqueue(tx: Transaction, queue: string, data: object, timing: JobTiming): Promise<void> {
    const turn = timing.owner ? await findTurn(tx, queue, timing.owner) : undefined;
    const options: PgBoss.SendOptions = {
      db: { executeSql: (text, values) => tx.$client.query(text, values) },
      singletonKey: timing.owner,
      priority: turn?.priority ?? 0,
      startAfter: timing.startAfterSeconds,
      retryLimit: RETRY_LIMIT,
      retryDelay: timing.retryDelaySeconds,
      retryBackoff: timing.retryBackoff ?? false,
      expireInSeconds: timing.expireInSeconds,
    };
    await this.boss.send(queue, data, options).catch((error: unknown) => {
      throw unavailable(error);
    });
    tx.afterCommit(() => {
      for (const worker of this.workers) if (worker.handler.queue === queue) worker.wake();
    });
  }

  /** Drops every job whose data has one of these values in `field`. A running one is aborted. */
  cancel(orm: Orm, field: string, values: string[]): Promise<void> {
    return deleteJobs(orm, field, values);
  }

  startWorking(): void {
    this.workers = this.handlers.flatMap((handler) =>
      Array.from(
        { length: handler.concurrency },
        () => new JobWorker(this.boss, handler, this.logger, this.metrics),
      ),
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    await withStartUpLock(this.settings.DATABASE_URL, async () => {
      await this.boss.start();
      for (const { queue, cron } of this.handlers) {
        // A short queue holds one waiting job at most, so missed times do not pile up.
        await this.boss.createQueue(queue, {
          name: queue,
          policy: cron ? 'short' : 'standard',
          retentionMinutes: RETENTION_MINUTES,
        });
        if (cron) await this.boss.schedule(queue, cron);
      }
    });
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all(this.workers.map((worker) => worker.stop()));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.boss.stop();
  }
}
