import { randomInt } from 'node:crypto';

import { CODE_DIGITS } from '@chalkline/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { betterAuth } from 'better-auth/minimal';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';

import { Database, type Orm } from '../infrastructure/database/database';
import { SETTINGS } from '../infrastructure/dependencies';
import { JobQueue } from '../infrastructure/jobs/job-queue';
import type { Settings } from '../infrastructure/settings';
import { verifications } from './auth.tables';
import { baseOptions, codeOptions } from './better-auth-options';

const EVERY_MINUTE = '* * * * *';

export function randomCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

export async function forgetCode(orm: Orm, email: string): Promise<void> {
  await orm.delete(verifications).where(isCodeFor(email));
}

/** The codes that are waiting to be used. better-auth expires them by the real time. */
@Injectable()
export class SignInCodes implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('forget-expired-codes', EVERY_MINUTE, async () => {
      await this.database.orm.delete(verifications).where(lte(verifications.expiresAt, new Date()));
    });
  }

  /**
   * Replaces the address's code. better-auth fails when two replacements race, so it is run inside
   * a transaction that holds a lock on the address.
   */
  store(email: string, code: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
      const codes = emailOTP({ ...codeOptions(this.settings), generateOTP: () => code });
      const { api } = betterAuth({ ...baseOptions(this.settings, tx), plugins: [codes] });
      await api.createVerificationOTP({ body: { email, type: 'sign-in' } });
    });
  }

  async isWaiting(email: string): Promise<boolean> {
    const isLive = and(isCodeFor(email), gt(verifications.expiresAt, new Date()));
    return (await this.database.orm.$count(verifications, isLive)) > 0;
  }
}

/** better-auth files a code under its address, with no link to the user. */
function isCodeFor(email: string): SQL {
  return eq(verifications.identifier, `sign-in-otp-${email}`);
}
