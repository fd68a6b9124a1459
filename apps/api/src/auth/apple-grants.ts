import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import { z } from 'zod';

import { Database, type Transaction } from '../infrastructure/database/database';
import { LOGGER, SETTINGS } from '../infrastructure/dependencies';
import { JobQueue, type JobTiming } from '../infrastructure/jobs/job-queue';
import type { Job } from '../infrastructure/jobs/job-worker';
import type { Settings } from '../infrastructure/settings';
import { AppleApi } from './apple-api';
import { appleGrants, users } from './auth.tables';

const EXCHANGE_QUEUE = 'apple-exchange';
const REVOKE_QUEUE = 'apple-revoke';
const exchangeJobSchema = z.object({ userId: z.string(), encryptedCode: z.string() });
const revokeJobSchema = z.object({ encryptedToken: z.string() });

/** The first tries fall within the five minutes that a code lasts, and the last is days later. */
const TIMING: JobTiming = { retryDelaySeconds: 10, retryBackoff: true, expireInSeconds: 15 };
const MAX_ATTEMPTS = 15;

/**
 * Keeps the token by which an Apple sign-in is revoked when its account is deleted. Apple is called
 * only from jobs, so neither signing in nor deleting waits for it.
 */
@Injectable()
export class AppleGrants implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly apple: AppleApi,
  ) {}

  onModuleInit(): void {
    this.handle(EXCHANGE_QUEUE, (job) => this.exchange(job));
    this.handle(REVOKE_QUEUE, async ({ data, signal }) => {
      const token = await this.decrypt(revokeJobSchema.parse(data).encryptedToken);
      await this.apple.revoke(token, signal);
    });
  }

  /** A server with no Apple key could not revoke a grant, so it keeps none. */
  async keep(userId: string, authorizationCode: string): Promise<void> {
    if (!this.settings.APPLE_PRIVATE_KEY) return;
    const job = { userId, encryptedCode: await this.encrypt(authorizationCode) };
    await this.database.transaction((tx) => this.jobs.enqueue(tx, EXCHANGE_QUEUE, job, TIMING));
  }

  /** `tx` is the transaction that deletes the account. */
  async revoke(tx: Transaction, userId: string): Promise<void> {
    const [grant] = await tx.delete(appleGrants).where(eq(appleGrants.userId, userId)).returning();
    if (grant) await this.enqueueRevoke(tx, grant.encryptedToken);
  }

  private async exchange({ data, signal }: Job): Promise<void> {
    const { userId, encryptedCode } = exchangeJobSchema.parse(data);
    const token = await this.apple.exchange(await this.decrypt(encryptedCode), signal);
    if (token === null) {
      this.logger.warn('Apple gave no token for a sign-in');
      return;
    }
    const encryptedToken = await this.encrypt(token);

    await this.database.transaction(async (tx) => {
      // The account may have been deleted while Apple was answering.
      const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('share');
      if (!user) return this.enqueueRevoke(tx, encryptedToken);
      await tx
        .insert(appleGrants)
        .values({ userId, encryptedToken })
        .onConflictDoUpdate({ target: appleGrants.userId, set: { encryptedToken } });
    });
  }

  private enqueueRevoke(tx: Transaction, encryptedToken: string): Promise<void> {
    return this.jobs.enqueue(tx, REVOKE_QUEUE, { encryptedToken }, TIMING);
  }

  private handle(queue: string, attempt: (job: Job) => Promise<void>): void {
    const run = async (job: Job): Promise<void> => {
      if (job.attempt <= MAX_ATTEMPTS) await attempt(job);
      else this.logger.error({ queue }, 'A call to Apple was given up');
    };
    this.jobs.handle({ queue, concurrency: 1, pollMs: 1000, run });
  }

  private encrypt(data: string): Promise<string> {
    return symmetricEncrypt({ key: this.settings.AUTH_SECRET, data });
  }

  private decrypt(data: string): Promise<string> {
    return symmetricDecrypt({ key: this.settings.AUTH_SECRET, data });
  }
}
