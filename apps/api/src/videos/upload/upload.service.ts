import { probeVideo, UnreadableVideoError, type VideoInfo } from '@chalkline/analysis/video';
import { isVideoTooLong, VIDEO_TOO_LONG_MESSAGE, type UploadedVideo } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { Database } from '../../infrastructure/database/database';
import { invalidFields, unavailable } from '../../infrastructure/http/refusals';
import { MediaStore } from '../../infrastructure/media/media-store';
import { UPLOADS_PER_LIFTER } from '../../infrastructure/rate-limits/limits';
import { RateLimiter } from '../../infrastructure/rate-limits/rate-limiter';
import { readLift } from '../../lifts/lifts.repository';
import { VideoStates } from '../lifecycle/video-states';
import { WorkSweeper } from '../lifecycle/work-sweeper';

/** Each check is an ffprobe process, and a burst of uploads must not start dozens. */
const CHECKS_AT_ONCE = 2;

@Injectable()
export class UploadService {
  private readonly inTurn = pLimit(CHECKS_AT_ONCE);

  constructor(
    private readonly database: Database,
    private readonly limiter: RateLimiter,
    private readonly media: MediaStore,
    private readonly sweeper: WorkSweeper,
    private readonly states: VideoStates,
  ) {}

  /** `saveTo` writes the upload to a path. It is called only once the lifter may upload. */
  async upload(
    userId: string,
    liftId: string,
    saveTo: (path: string) => Promise<void>,
  ): Promise<UploadedVideo> {
    await readLift(this.database.orm, userId, liftId);
    await this.limiter.spend(UPLOADS_PER_LIFTER, userId);

    const videoKey = this.media.newWorkName();
    try {
      await saveTo(this.media.workPath(videoKey));
      const video = await this.inTurn(checkVideo, this.media.workPath(videoKey));
      return { videoKey: await this.states.attach({ id: liftId, userId, videoKey }, video) };
    } finally {
      await this.sweeper.removeUnlessNeeded(videoKey);
    }
  }

  async remove(userId: string, liftId: string, videoKey: unknown): Promise<void> {
    await readLift(this.database.orm, userId, liftId);
    if (typeof videoKey !== 'string') {
      throw invalidFields({ videoKey: 'Give the key of the video to remove.' });
    }
    await this.states.remove({ id: liftId, userId, videoKey });
  }
}

async function checkVideo(path: string): Promise<VideoInfo> {
  const video = await probeVideo(path).catch((error: unknown) => {
    throw error instanceof UnreadableVideoError
      ? invalidFields({ video: error.message })
      : unavailable(error);
  });
  if (isVideoTooLong(video.durationSeconds)) throw invalidFields({ video: VIDEO_TOO_LONG_MESSAGE });
  return video;
}
