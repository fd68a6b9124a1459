import {
  CODE_DIGITS,
  CODE_MINUTES,
  signedInSchema,
  type AppleSignIn,
  type EmailVerify,
  type SignedIn,
} from '@chalkline/shared';
import { Inject, Injectable } from '@nestjs/common';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { hoursToSeconds, minutesToSeconds } from 'date-fns';

import { Database } from '../infrastructure/database/database';
import { SETTINGS } from '../infrastructure/dependencies';
import { invalidFields, unavailable } from '../infrastructure/http/refusals';
import { keyedHash } from '../infrastructure/keyed-hash';
import type { Settings } from '../infrastructure/settings';
import { AppleTokens } from './apple-tokens';
import * as schema from './auth.tables';

const SESSION_DAYS = 90;
/** A session's end moves at most this often, so that reading the log is not a write each time. */
const RENEWAL_HOURS = 1;
const GUESSES_PER_CODE = 5;

const CODE_PROBLEMS: Record<string, string> = {
  INVALID_OTP: 'That code is not right. Check it, or ask for a new one.',
  OTP_EXPIRED: 'That code has expired. Ask for a new one.',
  TOO_MANY_ATTEMPTS: 'That code has had too many tries. Ask for a new one.',
};

/** All that we use of better-auth. None of its own routes is mounted. */
@Injectable()
export class Sessions {
  private readonly api;

  constructor(@Inject(SETTINGS) settings: Settings, database: Database, appleTokens: AppleTokens) {
    const secret = settings.AUTH_SECRET;
    const codes = emailOTP({
      otpLength: CODE_DIGITS,
      expiresIn: minutesToSeconds(CODE_MINUTES),
      allowedAttempts: GUESSES_PER_CODE,
      storeOTP: { hash: (code) => Promise.resolve(keyedHash(secret, 'sign-in code', code)) },
      // It would report success for a mail that failed, so AuthService does the sending.
      sendVerificationOTP: () => Promise.reject(new Error('better-auth sends no mail here.')),
    });
    this.api = betterAuth({
      secret,
      baseURL: settings.PUBLIC_URL,
      database: drizzleAdapter(database.orm, { provider: 'pg', schema, usePlural: true }),
      session: {
        expiresIn: hoursToSeconds(SESSION_DAYS * 24),
        updateAge: hoursToSeconds(RENEWAL_HOURS),
      },
      socialProviders: {
        apple: {
          clientId: settings.APPLE_BUNDLE_ID ?? '',
          verifyIdToken: (token, nonce = '') => appleTokens.verify(token, nonce).then(() => true),
        },
      },
      // Tokens are stored unsigned, so a copy of the database signs nobody in.
      plugins: [codes, bearer({ requireSignature: true })],
      // Its log quotes failed queries, tokens and all.
      logger: { disabled: true },
      telemetry: { enabled: false },
    }).api;
  }

  /** Replaces any code that this address already has. */
  createCode(email: string): Promise<string> {
    return this.api.createVerificationOTP({ body: { email, type: 'sign-in' } }).catch(refuse);
  }

  async startWithCode({ email, code }: EmailVerify): Promise<SignedIn> {
    const { headers } = await this.api
      .signInEmailOTP({ body: { email, otp: code }, returnHeaders: true })
      .catch(refuse);
    return this.signedIn(headers);
  }

  async startWithApple({ identityToken, nonce }: AppleSignIn): Promise<SignedIn> {
    const { headers } = await this.api
      .signInSocial({
        body: { provider: 'apple', idToken: { token: identityToken, nonce } },
        returnHeaders: true,
      })
      .catch(refuse);
    return this.signedIn(headers);
  }

  /** Whose session an Authorization header names, if it names a live one. */
  async findUserId(authorization: string): Promise<string | undefined> {
    const session = await this.api
      .getSession({ headers: new Headers({ authorization }) })
      .catch(refuse);
    return session?.user.id;
  }

  async end(authorization: string): Promise<void> {
    const headers = new Headers({ authorization });
    const current = await this.api.getSession({ headers }).catch(refuse);
    if (!current) return;
    // `signOut` would report success even where the session could not be deleted.
    await this.api.revokeSession({ headers, body: { token: current.session.token } }).catch(refuse);
  }

  /** The signed token comes back only as a header. */
  private async signedIn(headers: Headers): Promise<SignedIn> {
    const token = headers.get('set-auth-token');
    return signedInSchema.parse({ token, userId: await this.findUserId(`Bearer ${token ?? ''}`) });
  }
}

/** Input is checked before it gets here, so all but a wrong code is a failure of the database. */
function refuse(error: unknown): never {
  const problem = isAPIError(error) ? CODE_PROBLEMS[error.body?.code ?? ''] : undefined;
  throw problem ? invalidFields({ code: problem }) : unavailable(error);
}
