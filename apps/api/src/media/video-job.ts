import { z } from 'zod';

import type { Orm } from '../db/database';
import type { Job } from '../jobs/job-worker';
import type { LiftRow } from '../lifts/lifts.tables';
import { findLiftByVideo } from '../lifts/read-lifts';

/** A job names the video and not its lift, so that it lapses if the video is replaced. */
const videoJobSchema = z.object({ videoKey: z.string() });

export type FilmedLift = LiftRow & { videoKey: string };

export async function findLiftOfJob(orm: Orm, job: Job): Promise<FilmedLift | undefined> {
  const { videoKey } = videoJobSchema.parse(job.data);
  const lift = await findLiftByVideo(orm, videoKey);
  return lift && { ...lift, videoKey };
}
