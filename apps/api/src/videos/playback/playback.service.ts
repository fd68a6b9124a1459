import type { PlaybackUrl } from '@chalkline/shared';
import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';

import { Database } from '../../infrastructure/database/database';
import { MediaStore } from '../../infrastructure/media/media-store';
import { findLiftWithKeptVideo } from '../../lifts/lifts.repository';
import { SignedUrls } from './signed-urls';

@Injectable()
export class PlaybackService {
  constructor(
    private readonly database: Database,
    private readonly media: MediaStore,
    private readonly urls: SignedUrls,
  ) {}

  /** The key of a lifter's own video, once its playback copy exists. */
  async playableKey(userId: string, liftId: string): Promise<string> {
    const lift = await findLiftWithKeptVideo(this.database.orm, userId, liftId);
    if (!lift) throw new NotFoundException('That lift has no video to play.');
    if (lift.playback !== 'ready')
      throw new ConflictException('The video is still being prepared.');
    return lift.videoKey;
  }

  async signUrl(userId: string, liftId: string): Promise<PlaybackUrl> {
    return this.urls.sign(`/videos/${await this.playableKey(userId, liftId)}.mp4`);
  }

  /** The file behind a URL that we signed and that has not expired. */
  fileFor(videoKey: string, query: unknown): string {
    this.urls.verify(`/videos/${videoKey}.mp4`, query);
    return this.media.playbackPath(videoKey);
  }
}
