import { z } from 'zod';

import type { Orm } from '../../infrastructure/database/database';
import type { Job } from '../../infrastructure/jobs/job-worker';
import { findLiftByVideo, type FilmedLift } from '../../lifts/lifts.repository';

export const ANALYSIS_QUEUE = 'analysis';
export const COPY_QUEUE = 'playback-copy';

/** A job names the video and not its lift, so it does nothing once the video is replaced. */
const videoJobSchema = z.object({ videoKey: z.string() });

export function findLiftOfJob(orm: Orm, job: Job): Promise<FilmedLift | undefined> {
  return findLiftByVideo(orm, videoJobSchema.parse(job.data).videoKey);
}
