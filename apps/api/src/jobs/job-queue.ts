import { setTimeout as sleep } from 'node:timers/promises';

import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
  type OnModuleDestroy,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Transaction } from '../db/database';
import { unavailable } from '../http/refusals';
import { LOGGER, SETTINGS } from '../parts';
import type { Settings } from '../settings';

/** pg-boss only takes and settles jobs on these, which is a millisecond's work each time. */
const POOL_SIZE = 2;
/** A handler decides when to give up, since giving up has to be recorded too, and that can fail. */
const RETRY_LIMIT = 1_000_000;
/** pg-boss itself looks at the schedules only twice a minute. */
const SCHEDULE_POLL_MS = 5000;

export interface Job {
  data: unknown;
  /** From 1. A crash, a timeout and a shutdown each use one. */
  attempt: number;
  /** Aborts when the server is closing. */
  signal: AbortSignal;
}

export interface JobHandler {
  queue: string;
  /** How many of its jobs one server runs at once. */
  concurrency: number;
  /** How long an idle worker waits before it looks again. */
  pollMs: number;
  /** The job is tried again if this rejects. */
  run(job: Job): Promise<void>;
}

export interface JobTiming {
  retryDelaySeconds: number;
  /** After this long, the worker that took the job is presumed dead. */
  expireInSeconds: number;
}

/** Jobs in PostgreSQL. Features register their handlers in `onModuleInit`. */
@Injectable()
export class JobQueue implements OnApplicationBootstrap, OnModuleDestroy, OnApplicationShutdown {
  private readonly boss: PgBoss;
  private readonly handlers: (JobHandler & { cron?: string })[] = [];
  private readonly workers: Promise<void>[] = [];
  private readonly closing = new AbortController();

  constructor(
    @Inject(SETTINGS) settings: Settings,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      connectionString: settings.DATABASE_URL,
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

  /** The job exists only if `tx` commits. */
  async enqueue(tx: Transaction, queue: string, data: object, timing: JobTiming): Promise<void> {
    const options: PgBoss.SendOptions = {
      db: { executeSql: (text, values) => tx.$client.query(text, values) },
      retryLimit: RETRY_LIMIT,
      retryDelay: timing.retryDelaySeconds,
      expireInSeconds: timing.expireInSeconds,
    };
    await this.boss.send(queue, data, options).catch((error: unknown) => {
      throw unavailable(error);
    });
  }

  startWorking(): void {
    for (const handler of this.handlers) {
      this.workers.push(...Array.from({ length: handler.concurrency }, () => this.work(handler)));
    }
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.boss.start();
    for (const { queue, cron } of this.handlers) {
      // A short queue holds one waiting job at most, so missed times do not pile up.
      await this.boss.createQueue(queue, { name: queue, policy: cron ? 'short' : 'standard' });
      if (cron) await this.boss.schedule(queue, cron);
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.closing.abort();
    await Promise.all(this.workers);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.boss.stop();
  }

  /** pg-boss's own `work` does not await a job's outcome, so a dropped connection would crash us. */
  private async work(handler: JobHandler): Promise<void> {
    // A signal of its own, since Node warns of a leak once ten workers listen to the same one.
    const signal = AbortSignal.any([this.closing.signal]);
    while (!signal.aborted) {
      try {
        const [job] = await this.boss.fetch(handler.queue, { includeMetadata: true });
        if (job) await this.attempt(handler, job, signal);
        else await sleep(handler.pollMs, undefined, { signal });
      } catch (err) {
        if (this.closing.signal.aborted) return;
        this.logger.error({ err, queue: handler.queue }, 'A job was left to expire and run again');
      }
    }
  }

  private async attempt(
    handler: JobHandler,
    job: PgBoss.JobWithMetadata<unknown>,
    signal: AbortSignal,
  ): Promise<void> {
    const attempt = job.retryCount + 1;
    try {
      await handler.run({ data: job.data, attempt, signal });
      // Deleted rather than archived, so that no trace of a lifter outlives their account.
      await this.boss.deleteJob(job.name, job.id);
    } catch (err) {
      this.logger.warn({ err, queue: job.name, attempt }, 'A job did not finish');
      await this.boss.fail(job.name, job.id);
    }
  }
}
