import { z } from 'zod';

import type { Orm } from '../../infrastructure/database/database';
import type { Job } from '../../infrastructure/jobs/job-worker';
import { findLiftByVideo, type FilmedLift } from '../../lifts/lifts.repository';

export const ANALYSIS_QUEUE = 'analysis';
export const COPY_QUEUE = 'playback-copy';
export const CLIP_QUEUE = 'clip';

/** A job finds its lift by the video, so it does nothing once the video is replaced. */
const videoJobSchema = z.object({ videoKey: z.string() });

/** The lift's id is there for the log. */
export function jobDataOf({ id, videoKey }: Pick<FilmedLift, 'id' | 'videoKey'>): object {
  return { videoKey, liftId: id };
}

export function findLiftOfJob(orm: Orm, job: Job): Promise<FilmedLift | undefined> {
  return findLiftByVideo(orm, videoJobSchema.parse(job.data).videoKey);
}
