import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { hoursToSeconds } from 'date-fns';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';

import { Database } from '../database/database';
import { SETTINGS } from '../dependencies';
import { TooManyRequestsException, unavailable } from '../http/refusals';
import { JobQueue } from '../jobs/job-queue';
import { keyedHash } from '../keyed-hash';
import type { Settings } from '../settings';
import type { Limit } from './limits';
import { rateLimits } from './rate-limits.tables';

type Counter = Pick<Limit, 'name' | 'hours'>;

/** Counts in PostgreSQL, so that a limit holds across every server. */
@Injectable()
export class RateLimiter implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('forget-rate-limits', '0 * * * *', async () => {
      await this.database.orm.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    });
  }

  /** Counts one use by `subject`, and refuses it with a 429 if it is one too many. */
  async spend(limit: Limit, subject: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.count(limit, subject);
    if (consumedPoints > limit.uses)
      throw new TooManyRequestsException(limit.problem, msBeforeNext);
  }

  async isFirstUse(counter: Counter, subject: string): Promise<boolean> {
    return (await this.count(counter, subject)).isFirstInDuration;
  }

  private async count({ name, hours }: Counter, subject: string): Promise<RateLimiterRes> {
    const store = new RateLimiterPostgres({
      storeClient: this.database.pool,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: 1,
      duration: hoursToSeconds(hours),
    });
    // Hashed, so that the table holds nobody's e-mail or IP address.
    const key = keyedHash(this.settings.AUTH_SECRET, 'rate limit', subject);
    return store.penalty(key).catch((error: unknown) => {
      throw unavailable(error);
    });
  }
}
