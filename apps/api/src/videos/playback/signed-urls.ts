import { timingSafeEqual } from 'node:crypto';

import type { PlaybackUrl } from '@chalkline/shared';
import { ForbiddenException, Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { z } from 'zod';

import { Clock, SETTINGS } from '../../infrastructure/dependencies';
import { keyedHash } from '../../infrastructure/keyed-hash';
import type { Settings } from '../../infrastructure/settings';

export const URL_LIFE_MINUTES = 10;

const signedQuerySchema = z.object({ expires: z.string(), signature: z.hash('sha256') });

/** A video player sends no token, so a short-lived signed URL stands in for one. */
@Injectable()
export class SignedUrls {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  sign(path: string): PlaybackUrl {
    const expiresAt = addMinutes(this.clock.now(), URL_LIFE_MINUTES);
    const expires = String(expiresAt.getTime());
    const query = new URLSearchParams({ expires, signature: this.signatureOf(path, expires) });
    return {
      url: `${this.settings.PUBLIC_URL}${path}?${query.toString()}`,
      expiresAt: expiresAt.toISOString(),
    };
  }

  /** Throws a 403 unless we signed this path, and it has not expired. */
  verify(path: string, query: unknown): void {
    const { data } = signedQuerySchema.safeParse(query);
    const isOurs =
      data &&
      timingSafeEqual(
        Buffer.from(data.signature),
        Buffer.from(this.signatureOf(path, data.expires)),
      );
    if (!isOurs || Number(data.expires) < this.clock.now().getTime()) {
      throw new ForbiddenException('That link has expired, or is not one of ours.');
    }
  }

  private signatureOf(path: string, expires: string): string {
    return keyedHash(this.settings.AUTH_SECRET, 'playback', `${path}:${expires}`);
  }
}
