import { createHash } from 'node:crypto';

import {
  Inject,
  Injectable,
  ServiceUnavailableException,
  type HttpException,
} from '@nestjs/common';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';

import { APPLE_KEYS, Clock, SETTINGS } from '../infrastructure/dependencies';
import { invalidFields, unavailable } from '../infrastructure/http/refusals';
import type { Settings } from '../infrastructure/settings';

export const APPLE = 'https://appleid.apple.com';

/** The phone sends a token the moment that it has one. */
export const MAX_TOKEN_AGE_HOURS = 1;
/** Apple's clock may be a little ahead of ours. */
const CLOCK_TOLERANCE_SECONDS = 30;

/** Fetched when the first token arrives, and then cached. */
export function publishedAppleKeys(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL('/auth/keys', APPLE));
}

export function appleTokenRefused(): HttpException {
  return invalidFields({ identityToken: 'Apple could not confirm this sign-in. Try again.' });
}

@Injectable()
export class AppleTokens {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(APPLE_KEYS) private readonly keys: JWTVerifyGetKey,
    private readonly clock: Clock,
  ) {}

  /** Rejects unless Apple made this token for this app, this nonce and a verified address. */
  async verify(token: string, nonce: string): Promise<void> {
    const claims = await this.readClaims(token);
    if (claims.nonce !== createHash('sha256').update(nonce).digest('hex'))
      throw appleTokenRefused();
    // Apple writes this claim as a boolean or as text.
    if (!claims.email || String(claims.email_verified) !== 'true') {
      throw invalidFields({
        identityToken: 'Apple gave us no verified e-mail address. Sign in by e-mail instead.',
      });
    }
  }

  private async readClaims(token: string): Promise<JWTPayload> {
    const audience = this.settings.APPLE_BUNDLE_ID;
    if (!audience) {
      throw new ServiceUnavailableException(
        'This server has no Apple sign-in. Use e-mail instead.',
      );
    }
    try {
      const { payload } = await jwtVerify(token, this.findKey, {
        algorithms: ['RS256'],
        issuer: APPLE,
        audience,
        requiredClaims: ['sub', 'exp'],
        maxTokenAge: `${MAX_TOKEN_AGE_HOURS}h`,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
        currentDate: this.clock.now(),
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? appleTokenRefused() : error;
    }
  }

  /** An unknown key is the token's fault. Any other failure here is Apple's, or ours. */
  private readonly findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await this.keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      throw unavailable(error, 'Apple cannot be reached. Try again shortly.');
    }
  };
}
