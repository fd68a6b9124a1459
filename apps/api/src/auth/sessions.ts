import {
  signedInSchema,
  type AppleSignIn,
  type EmailVerify,
  type SignedIn,
} from '@chalkline/shared';
import { Inject, Injectable } from '@nestjs/common';
import { isAPIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { hoursToSeconds } from 'date-fns';

import { Database } from '../infrastructure/database/database';
import { SETTINGS } from '../infrastructure/dependencies';
import { invalidFields, unavailable } from '../infrastructure/http/refusals';
import type { Settings } from '../infrastructure/settings';
import { AppleTokens } from './apple-tokens';
import { baseOptions, codeOptions } from './better-auth-options';

const SESSION_DAYS = 90;
/** A session's end moves at most this often, so that reading the log is not a write each time. */
const RENEWAL_HOURS = 1;

export const NO_LIVE_CODE = 'That code has expired, or has been used. Ask for a new one.';

const CODE_PROBLEMS: Record<string, string> = {
  INVALID_OTP: 'That code is not right. Check it, or ask for a new one.',
  OTP_EXPIRED: NO_LIVE_CODE,
  TOO_MANY_ATTEMPTS: 'That code has had too many tries. Ask for a new one.',
};

/** All that we use of better-auth. None of its own routes is mounted. */
@Injectable()
export class Sessions {
  private readonly api;

  constructor(@Inject(SETTINGS) settings: Settings, database: Database, appleTokens: AppleTokens) {
    this.api = betterAuth({
      ...baseOptions(settings, database.orm),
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
      plugins: [emailOTP(codeOptions(settings)), bearer({ requireSignature: true })],
    }).api;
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
