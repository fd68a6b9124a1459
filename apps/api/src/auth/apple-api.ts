import { Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { APPLE_URL, Clock, SETTINGS } from '../infrastructure/dependencies';
import type { Settings } from '../infrastructure/settings';
import { APPLE } from './apple-tokens';

const CLIENT_SECRET_MINUTES = 5;

const tokenReplySchema = z.object({ refresh_token: z.string() });
const errorReplySchema = z.object({ error: z.string() });

/** The two calls of Apple's REST API that revoking a sign-in needs. */
@Injectable()
export class AppleApi {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(APPLE_URL) private readonly appleUrl: string,
    private readonly clock: Clock,
  ) {}

  /** Gives a refresh token, or null where the code has expired or been used. */
  async exchange(code: string, signal: AbortSignal): Promise<string | null> {
    const reply = await this.post(
      '/auth/token',
      { code, grant_type: 'authorization_code' },
      signal,
    );
    return reply && tokenReplySchema.parse(await reply.json()).refresh_token;
  }

  async revoke(token: string, signal: AbortSignal): Promise<void> {
    await this.post('/auth/revoke', { token, token_type_hint: 'refresh_token' }, signal);
  }

  /** Null where Apple says that the grant is not valid. Any other failure is worth another try. */
  private async post(
    path: string,
    fields: Record<string, string>,
    signal: AbortSignal,
  ): Promise<Response | null> {
    const body = new URLSearchParams({ ...fields, ...(await this.clientFields()) });
    const reply = await fetch(new URL(path, this.appleUrl), { method: 'POST', body, signal });
    if (reply.ok) return reply;
    if (reply.status !== 400) throw new Error(`Apple answered ${path} with ${reply.status}.`);
    const { error } = errorReplySchema.parse(await reply.json());
    if (error === 'invalid_grant') return null;
    throw new Error(`Apple refused ${path}: ${error}. Check the APPLE_ settings.`);
  }

  /** Apple's client secret is a short-lived token, signed with the developer's key. */
  private async clientFields(): Promise<Record<'client_id' | 'client_secret', string>> {
    const { APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = this.settings;
    if (!APPLE_BUNDLE_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) {
      throw new Error('Apple cannot be called without all four APPLE_ settings.');
    }
    const now = this.clock.now();
    const secret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: APPLE_BUNDLE_ID, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, CLIENT_SECRET_MINUTES))
      .sign(APPLE_PRIVATE_KEY);
    return { client_id: APPLE_BUNDLE_ID, client_secret: secret };
  }
}
