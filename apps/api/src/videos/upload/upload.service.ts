import { probeVideo, UnreadableVideoError, type VideoInfo } from '@chalkline/analysis/video';
import {
  isVideoTooLong,
  MAX_VIDEO_BYTES,
  VIDEO_TOO_LONG_MESSAGE,
  type UploadedVideo,
} from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { Database } from '../../infrastructure/database/database';
import { invalidFields, unavailable } from '../../infrastructure/http/refusals';
import { MediaStore } from '../../infrastructure/media/media-store';
import { UPLOADS_AT_ONCE } from '../../infrastructure/rate-limits/concurrencies';
import { ConcurrencyLimiter } from '../../infrastructure/rate-limits/concurrency-limiter';
import { readLift } from '../../lifts/lifts.repository';
import { VideoStates } from '../lifecycle/video-states';
import { WorkSweeper } from '../lifecycle/work-sweeper';
import { UploadQuota } from './upload-quota';

/** Each check is an ffprobe process, and a burst of uploads must not start dozens. */
const CHECKS_AT_ONCE = 2;

@Injectable()
export class UploadService {
  private readonly inTurn = pLimit(CHECKS_AT_ONCE);
  /** A lifter's videos are checked one by one, so that a hundred of them hold up nobody else's. */
  private readonly perLifter = new ConcurrencyLimiter({
    ...UPLOADS_AT_ONCE,
    running: 1,
    waiting: Infinity,
  });

  constructor(
    private readonly database: Database,
    private readonly quota: UploadQuota,
    private readonly media: MediaStore,
    private readonly sweeper: WorkSweeper,
    private readonly states: VideoStates,
  ) {}

  /** `saveTo` writes at most `declaredBytes` to a path. It is called only once the lifter may upload. */
  async upload(
    userId: string,
    liftId: string,
    saveTo: (path: string) => Promise<void>,
    declaredBytes = MAX_VIDEO_BYTES,
  ): Promise<UploadedVideo> {
    const reservation = await this.quota.reserve(
      await readLift(this.database.orm, userId, liftId),
      declaredBytes,
    );

    const videoKey = this.media.newWorkName();
    const path = this.media.workPath(videoKey);
    try {
      await saveTo(path).finally(() => this.quota.settle(reservation, path));
      return await this.perLifter.run(userId, async () => {
        const video = await this.inTurn(checkVideo, path);
        return { videoKey: await this.states.attach({ id: liftId, userId, videoKey }, video) };
      });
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
