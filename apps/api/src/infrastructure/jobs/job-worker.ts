import { setTimeout as sleep } from 'node:timers/promises';

import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';

export interface Job {
  data: unknown;
  /** From 1. A failure, a timeout and a killed server each use one. */
  attempt: number;
  /** Aborts when the attempt runs out of time, or the server is closing. */
  signal: AbortSignal;
}

export interface JobHandler {
  queue: string;
  /** How many of its jobs one server runs at once. */
  concurrency: number;
  /** How long an idle worker waits before it looks again. */
  pollMs: number;
  /** The job is tried again if this rejects, and may run twice in any case. */
  run(job: Job): Promise<void>;
}

/**
 * Runs one queue's jobs, one at a time, until it is stopped. pg-boss's own `work` cannot abort a
 * job, and does not await recording its outcome, so a dropped connection would end the process.
 */
export class JobWorker {
  private readonly stopping = new AbortController();
  private currentAttempt: AbortController | undefined;
  private readonly stopped: Promise<void>;

  constructor(
    private readonly boss: PgBoss,
    private readonly handler: JobHandler,
    private readonly logger: Logger,
  ) {
    this.stopped = this.work();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    this.currentAttempt?.abort();
    await this.stopped;
  }

  private async work(): Promise<void> {
    const { queue, pollMs } = this.handler;
    const { signal } = this.stopping;
    while (!signal.aborted) {
      try {
        const [job] = await this.boss.fetch<object>(queue, { includeMetadata: true });
        if (job) await this.settle(job);
        // Stopping ends the sleep early by rejecting it.
        else await sleep(pollMs, undefined, { signal }).catch(() => undefined);
      } catch (err) {
        this.logger.error({ err, queue }, 'A job was left to expire and run again');
      }
    }
  }

  private async settle(job: PgBoss.JobWithMetadata): Promise<void> {
    try {
      await this.attempt(job);
    } catch (err) {
      if (this.stopping.signal.aborted) return this.putBack(job);
      this.logger.warn({ err, queue: job.name }, 'A job did not finish');
      return this.boss.fail(job.name, job.id);
    }
    // Deleted rather than archived, so that no trace of a lifter outlives their account.
    await this.boss.deleteJob(job.name, job.id);
  }

  /** A shutdown is not the job's fault, so it goes back as new, at the front of the queue. */
  private async putBack(job: PgBoss.JobWithMetadata): Promise<void> {
    const { id, name, data, retryLimit, retryDelay, retryBackoff } = job;
    // PostgreSQL gives this with decimals, and pg-boss takes only whole seconds.
    const expireInSeconds = Math.round(job.expireInSeconds);
    const options = { retryLimit, retryDelay, retryBackoff, expireInSeconds, priority: 1 };
    await this.boss.send(name, data, options);
    await this.boss.deleteJob(name, id);
  }

  private async attempt({
    data,
    retryCount,
    expireInSeconds,
  }: PgBoss.JobWithMetadata): Promise<void> {
    this.stopping.signal.throwIfAborted();
    const attempt = new AbortController();
    this.currentAttempt = attempt;
    const deadline = setTimeout(() => attempt.abort(), expireInSeconds * 1000);
    try {
      await this.handler.run({ data, attempt: retryCount + 1, signal: attempt.signal });
    } finally {
      clearTimeout(deadline);
    }
  }
}
