import { setTimeout as sleep } from 'node:timers/promises';

import { noop, retry } from 'es-toolkit';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Metrics } from '../metrics';

/** How soon a running job notices that it has been cancelled. */
const CANCEL_POLL_MS = 1000;
/** The pause between tries at recording an outcome while the database is away. */
const RECORD_RETRY_MS = 500;

export interface Job {
  data: unknown;
  /** From 1. A failure, a timeout and a killed server each use one. */
  attempt: number;
  /** Aborts when the attempt runs out of time, the job is cancelled, or the server is closing. */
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

/** A job whose data names a lift is logged with it. */
type StoredJob = PgBoss.JobWithMetadata<{ liftId?: string } | null>;
type Outcome = 'done' | 'failed' | 'timed out' | 'cancelled' | 'put back';

/**
 * Runs one queue's jobs, one at a time, until it is stopped. pg-boss's own `work` cannot abort a
 * job, and does not await recording its outcome, so a dropped connection would end the process.
 */
export class JobWorker {
  private isStopping = false;
  private idle = new AbortController();
  /** Aborted with the attempt's outcome as its reason. */
  private running = new AbortController();
  private readonly stopped: Promise<void>;

  constructor(
    private readonly boss: PgBoss,
    readonly handler: JobHandler,
    private readonly logger: Logger,
    private readonly metrics: Metrics,
  ) {
    this.stopped = this.work();
  }

  /** Looks for a job now, and not at the next poll. */
  wake(): void {
    this.idle.abort();
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    this.running.abort('put back');
    this.wake();
    await this.stopped;
  }

  private async work(): Promise<void> {
    const { queue, pollMs } = this.handler;
    while (!this.isStopping) {
      this.idle = new AbortController();
      this.running = new AbortController();
      try {
        const [job] = await this.boss.fetch<StoredJob['data']>(queue, { includeMetadata: true });
        if (job) await this.settle(job);
        else await sleep(pollMs, undefined, { signal: this.idle.signal }).catch(noop);
      } catch (err) {
        this.logger.error({ err, queue }, 'A job was left to expire and run again');
      }
    }
  }

  private async settle(job: StoredJob): Promise<void> {
    const { name: queue, data, retryCount } = job;
    const stopTimer = this.metrics.jobs.startTimer({ queue });
    const { outcome, err } = await this.attempt(job, this.running);
    const ms = Math.round(1000 * stopTimer({ outcome }));

    const level = isFailure(outcome) ? 'warn' : 'info';
    const line = { queue, liftId: data?.liftId, attempt: retryCount + 1, outcome, ms, err };
    this.logger[level](line, 'A job ended');

    // Until its outcome is recorded, no worker would touch the job before its time limit.
    await retry(() => this.record(job, outcome), {
      delay: RECORD_RETRY_MS,
      shouldRetry: () => !this.isStopping,
    });
  }

  private async attempt(
    { id, name, data, retryCount, expireInSeconds }: StoredJob,
    running: AbortController,
  ): Promise<{ outcome: Outcome; err?: unknown }> {
    const { signal } = running;
    const abortIfGone = async (): Promise<void> => {
      if (!(await this.boss.getJobById(name, id))) running.abort('cancelled');
    };
    const watch = setInterval(() => void abortIfGone().catch(noop), CANCEL_POLL_MS);
    const deadline = setTimeout(() => running.abort('timed out'), expireInSeconds * 1000);
    try {
      signal.throwIfAborted();
      await this.handler.run({ data, attempt: retryCount + 1, signal });
      return { outcome: 'done' };
    } catch (err) {
      return signal.aborted ? { outcome: signal.reason as Outcome } : { outcome: 'failed', err };
    } finally {
      clearInterval(watch);
      clearTimeout(deadline);
    }
  }

  private async record(job: StoredJob, outcome: Outcome): Promise<void> {
    if (isFailure(outcome)) return this.boss.fail(job.name, job.id);
    if (outcome === 'put back') await this.sendAgain(job);
    // Deleted rather than archived, so that no trace of a lifter outlives their account.
    await this.boss.deleteJob(job.name, job.id);
  }

  /** A shutdown is not the job's fault, so it goes back as new, at the front of the queue. */
  private async sendAgain(job: StoredJob): Promise<void> {
    await this.boss.send(job.name, job.data ?? {}, {
      retryLimit: job.retryLimit,
      retryDelay: job.retryDelay,
      retryBackoff: job.retryBackoff,
      // PostgreSQL gives this with decimals, and pg-boss takes only whole seconds.
      expireInSeconds: Math.round(job.expireInSeconds),
      singletonKey: job.singletonKey ?? undefined,
      priority: job.priority + 1,
    });
  }
}

function isFailure(outcome: Outcome): boolean {
  return outcome === 'failed' || outcome === 'timed out';
}
