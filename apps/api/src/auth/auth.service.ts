import type { AppleSignIn, EmailVerify, SignedIn } from '@chalkline/shared';
import { Inject, Injectable } from '@nestjs/common';

import { MAILER, type Mailer } from '../infrastructure/dependencies';
import { invalidFields, unavailable } from '../infrastructure/http/refusals';
import { RateLimiter } from '../infrastructure/rate-limits/rate-limiter';
import { AppleGrants } from './apple-grants';
import { appleTokenRefused, AppleTokens, MAX_TOKEN_AGE_HOURS } from './apple-tokens';
import { usesOfSentCode, usesOfWrongGuess } from './code-limits';
import { NO_LIVE_CODE, Sessions } from './sessions';
import { randomCode, SignInCodes } from './sign-in-codes';

/** A nonce is remembered for longer than its token is accepted. */
const APPLE_NONCES = { name: 'apple-nonce', hours: 2 * MAX_TOKEN_AGE_HOURS };

@Injectable()
export class AuthService {
  constructor(
    private readonly sessions: Sessions,
    private readonly codes: SignInCodes,
    private readonly appleTokens: AppleTokens,
    private readonly appleGrants: AppleGrants,
    private readonly limiter: RateLimiter,
    @Inject(MAILER) private readonly mailer: Mailer,
  ) {}

  /** Only a mail that was sent is counted, and replaces the code before it. */
  async sendCode(email: string, network: string): Promise<void> {
    const uses = usesOfSentCode(email, network);
    await this.limiter.spendAll(uses);
    const code = randomCode();
    try {
      await this.mailer.sendSignInCode(email, code);
    } catch (error) {
      await this.limiter.refund(uses);
      throw unavailable(error, 'The e-mail could not be sent. Try again shortly.');
    }
    await this.codes.store(email, code);
  }

  /** Only a wrong guess at a live code is counted. */
  async signInWithCode(attempt: EmailVerify, network: string): Promise<SignedIn> {
    if (!(await this.codes.isWaiting(attempt.email))) throw invalidFields({ code: NO_LIVE_CODE });
    const uses = usesOfWrongGuess(attempt.email, network);
    await this.limiter.spendAll(uses);
    const signedIn = await this.sessions.startWithCode(attempt);
    await this.limiter.refund(uses);
    return signedIn;
  }

  async signInWithApple(attempt: AppleSignIn): Promise<SignedIn> {
    // better-auth verifies it too, but keeps the reason for a refusal to itself.
    await this.appleTokens.verify(attempt.identityToken, attempt.nonce);
    if (!(await this.limiter.isFirstUse(APPLE_NONCES, attempt.nonce))) throw appleTokenRefused();
    const signedIn = await this.sessions.startWithApple(attempt);
    const { authorizationCode } = attempt;
    if (authorizationCode) await this.appleGrants.keep(signedIn.userId, authorizationCode);
    return signedIn;
  }
}
