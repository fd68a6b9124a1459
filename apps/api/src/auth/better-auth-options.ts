import { CODE_DIGITS, CODE_MINUTES } from '@chalkline/shared';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import type { BetterAuthOptions } from 'better-auth/minimal';
import type { EmailOTPOptions } from 'better-auth/plugins/email-otp';
import { minutesToSeconds } from 'date-fns';

import type { Orm } from '../infrastructure/database/database';
import { keyedHash } from '../infrastructure/keyed-hash';
import type { Settings } from '../infrastructure/settings';
import * as schema from './auth.tables';

const GUESSES_PER_CODE = 5;

export function baseOptions(settings: Settings, orm: Orm): Omit<BetterAuthOptions, 'plugins'> {
  return {
    secret: settings.AUTH_SECRET,
    baseURL: settings.PUBLIC_URL,
    database: drizzleAdapter(orm, { provider: 'pg', schema, usePlural: true }),
    // Its log quotes failed queries, tokens and all.
    logger: { disabled: true },
    telemetry: { enabled: false },
  };
}

export function codeOptions({ AUTH_SECRET }: Settings): EmailOTPOptions {
  return {
    otpLength: CODE_DIGITS,
    expiresIn: minutesToSeconds(CODE_MINUTES),
    allowedAttempts: GUESSES_PER_CODE,
    storeOTP: { hash: (code) => Promise.resolve(keyedHash(AUTH_SECRET, 'sign-in code', code)) },
    // It would report success for a mail that failed, so AuthService does the sending.
    sendVerificationOTP: () => Promise.reject(new Error('better-auth sends no mail here.')),
  };
}
