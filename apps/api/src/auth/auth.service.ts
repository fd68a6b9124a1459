import type { AppleSignIn, EmailVerify, SignedIn } from '@chalkline/shared';
import { Inject, Injectable } from '@nestjs/common';

import { MAILER, type Mailer } from '../infrastructure/dependencies';
import { unavailable } from '../infrastructure/http/refusals';
import {
  CODES_PER_ADDRESS,
  CODES_PER_NETWORK,
  GUESSES_PER_ADDRESS,
  GUESSES_PER_NETWORK,
} from '../infrastructure/rate-limits/limits';
import { RateLimiter } from '../infrastructure/rate-limits/rate-limiter';
import { AppleGrants } from './apple-grants';
import { appleTokenRefused, AppleTokens, MAX_TOKEN_AGE_HOURS } from './apple-tokens';
import { Sessions } from './sessions';

/** A nonce is remembered for longer than its token is accepted. */
const APPLE_NONCES = { name: 'apple-nonce', hours: 2 * MAX_TOKEN_AGE_HOURS };

@Injectable()
export class AuthService {
  constructor(
    private readonly sessions: Sessions,
    private readonly appleTokens: AppleTokens,
    private readonly appleGrants: AppleGrants,
    private readonly limiter: RateLimiter,
    @Inject(MAILER) private readonly mailer: Mailer,
  ) {}

  async sendCode(email: string, network: string): Promise<void> {
    await this.limiter.spend(CODES_PER_NETWORK, network);
    await this.limiter.spend(CODES_PER_ADDRESS, email);
    const code = await this.sessions.createCode(email);
    try {
      await this.mailer.sendSignInCode(email, code);
    } catch (error) {
      throw unavailable(error, 'The e-mail could not be sent. Try again shortly.');
    }
  }

  async signInWithCode(attempt: EmailVerify, network: string): Promise<SignedIn> {
    await this.limiter.spend(GUESSES_PER_NETWORK, network);
    await this.limiter.spend(GUESSES_PER_ADDRESS, attempt.email);
    return this.sessions.startWithCode(attempt);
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
