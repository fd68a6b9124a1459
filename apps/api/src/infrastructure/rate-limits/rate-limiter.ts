import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { hoursToSeconds } from 'date-fns';
import { eq, getTableName, lt, sql } from 'drizzle-orm';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';

import { Database, type Transaction } from '../database/database';
import { SETTINGS } from '../dependencies';
import { TooManyRequestsException, unavailable } from '../http/refusals';
import { JobQueue } from '../jobs/job-queue';
import { keyedHash } from '../keyed-hash';
import type { Settings } from '../settings';
import type { Limit } from './limits';
import { rateLimits } from './rate-limits.tables';

type Counter = Pick<Limit, 'name' | 'hours'>;

export interface Use {
  limit: Limit;
  /** Whom it is counted against. */
  subject: string;
  amount?: number;
}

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

  /** Counts one use by `subject`, or refuses it with a 429 if it is one too many. */
  spend(limit: Limit, subject: string): Promise<void> {
    return this.spendAll([{ limit, subject }]);
  }

  /** If any of these is over its limit, the answer is a 429 and none of them is counted. */
  spendAll(uses: Use[]): Promise<void> {
    return this.database.transaction(async (tx) => {
      for (const { limit, subject, amount = 1 } of uses) {
        const { consumedPoints, msBeforeNext } = await this.count(tx, limit, subject, amount);
        if (consumedPoints > limit.uses)
          throw new TooManyRequestsException(limit.problem, msBeforeNext);
      }
    });
  }

  /** Uses are counted first and given back, since racing requests would all pass a mere check. */
  async refund(uses: Use[]): Promise<void> {
    for (const { limit, subject, amount = 1 } of uses) {
      await this.database.orm
        .update(rateLimits)
        .set({ points: sql`greatest(0, ${rateLimits.points} - ${amount})` })
        .where(eq(rateLimits.key, this.keyOf(limit, subject)));
    }
  }

  async isFirstUse(counter: Counter, subject: string): Promise<boolean> {
    const counted = await this.database.transaction((tx) => this.count(tx, counter, subject, 1));
    return counted.isFirstInDuration;
  }

  private count(
    tx: Transaction,
    counter: Counter,
    subject: string,
    amount: number,
  ): Promise<RateLimiterRes> {
    const store = new RateLimiterPostgres({
      storeClient: tx.$client,
      storeType: 'client',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: '',
      points: 1,
      duration: hoursToSeconds(counter.hours),
    });
    return store.penalty(this.keyOf(counter, subject), amount).catch((error: unknown) => {
      throw unavailable(error);
    });
  }

  /** Hashed, so that the table holds nobody's e-mail or IP address. */
  private keyOf({ name }: Counter, subject: string): string {
    return `${name}:${keyedHash(this.settings.AUTH_SECRET, 'rate limit', subject)}`;
  }
}
