import { timingSafeEqual } from 'node:crypto';

import type { PlaybackUrl } from '@chalkline/shared';
import {
  ConflictException,
  ForbiddenException,
  Inject,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { z } from 'zod';

import { Database } from '../../infrastructure/database/database';
import { Clock, SETTINGS } from '../../infrastructure/dependencies';
import { keyedHash } from '../../infrastructure/keyed-hash';
import { MediaStore } from '../../infrastructure/media/media-store';
import type { Settings } from '../../infrastructure/settings';
import { findLift } from '../../lifts/lifts.repository';

const URL_LIFE_MINUTES = 10;

const signedQuerySchema = z.object({ expires: z.string(), signature: z.hash('sha256') });

/** A video player sends no token, so a short-lived signed URL stands in for one. */
@Injectable()
export class PlaybackService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly media: MediaStore,
    private readonly clock: Clock,
  ) {}

  /** The key of a lifter's own video, once its playback copy exists. */
  async playableKey(userId: string, liftId: string): Promise<string> {
    const lift = await findLift(this.database.orm, liftId);
    if (lift?.userId !== userId || !lift.videoKey || lift.playback === 'failed')
      throw new NotFoundException('That lift has no video to play.');
    if (lift.playback !== 'ready')
      throw new ConflictException('The video is still being prepared.');
    return lift.videoKey;
  }

  async signUrl(userId: string, liftId: string): Promise<PlaybackUrl> {
    const videoKey = await this.playableKey(userId, liftId);
    const expiresAt = addMinutes(this.clock.now(), URL_LIFE_MINUTES);
    const expires = String(expiresAt.getTime());
    const query = new URLSearchParams({ expires, signature: this.sign(videoKey, expires) });
    return {
      url: `${this.settings.PUBLIC_URL}/videos/${videoKey}.mp4?${query.toString()}`,
      expiresAt: expiresAt.toISOString(),
    };
  }

  /** The file behind a URL that we signed and that has not expired. */
  fileFor(videoKey: string, query: unknown): string {
    const { data } = signedQuerySchema.safeParse(query);
    const isOurs =
      data &&
      timingSafeEqual(Buffer.from(data.signature), Buffer.from(this.sign(videoKey, data.expires)));
    if (!isOurs || Number(data.expires) < this.clock.now().getTime()) {
      throw new ForbiddenException('That link has expired, or is not one of ours.');
    }
    return this.media.playbackPath(videoKey);
  }

  private sign(videoKey: string, expires: string): string {
    return keyedHash(this.settings.AUTH_SECRET, 'playback', `${videoKey}:${expires}`);
  }
}
