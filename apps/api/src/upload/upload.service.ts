import { probeVideo, UnreadableVideoError, type VideoInfo } from '@chalkline/analysis/video';
import { isVideoTooLong, VIDEO_TOO_LONG_MESSAGE, type UploadedVideo } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';

import { AnalysisJobs } from '../analysis/analysis.jobs';
import { analyses } from '../analysis/analysis.tables';
import { Database } from '../db/database';
import { invalidFields, unavailable } from '../http/refusals';
import { LifterChanges } from '../lifters/lifter-changes';
import { nextUpdatedAt } from '../lifts/computed-fields';
import { lifts } from '../lifts/lifts.tables';
import { readLift } from '../lifts/read-lifts';
import { UPLOADS_PER_LIFTER } from '../limits/limits';
import { RateLimiter } from '../limits/rate-limiter';
import { MediaStore } from '../media/media-store';
import { WorkSweeper } from '../media/work-sweeper';
import { Clock } from '../parts';

/** Each check is an ffprobe process, and a burst of uploads must not start dozens. */
const CHECKS_AT_ONCE = 2;

@Injectable()
export class UploadService {
  private readonly inTurn = pLimit(CHECKS_AT_ONCE);

  constructor(
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly limiter: RateLimiter,
    private readonly media: MediaStore,
    private readonly sweeper: WorkSweeper,
    private readonly analysisJobs: AnalysisJobs,
    private readonly clock: Clock,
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
      return await this.attach(userId, liftId, videoKey, video);
    } finally {
      await this.sweeper.removeUnlessNeeded(videoKey);
    }
  }

  private attach(
    userId: string,
    liftId: string,
    videoKey: string,
    video: VideoInfo,
  ): Promise<UploadedVideo> {
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      const { videoKey: heldKey, status } = await readLift(tx, userId, liftId);
      // Only a failed video can be replaced, so a repeated upload changes nothing.
      if (heldKey && status !== 'failed') return { videoKey: heldKey };

      await tx.delete(analyses).where(eq(analyses.liftId, liftId));
      await tx
        .update(lifts)
        .set({
          videoKey,
          playback: 'pending',
          status: 'analysing',
          weightRaised: false,
          updatedAt: nextUpdatedAt(this.clock.now()),
        })
        .where(eq(lifts.id, liftId));
      await this.analysisJobs.enqueue(tx, liftId, videoKey, video);
      if (heldKey) await this.media.removeVideo(heldKey);
      return { videoKey };
    });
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
