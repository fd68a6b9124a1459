import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';

import { Database } from '../../infrastructure/database/database';
import { SETTINGS } from '../../infrastructure/dependencies';
import { JobQueue } from '../../infrastructure/jobs/job-queue';
import type { Job } from '../../infrastructure/jobs/job-worker';
import { MediaStore } from '../../infrastructure/media/media-store';
import type { Settings } from '../../infrastructure/settings';
import { COPY_QUEUE, findLiftOfJob } from '../lifecycle/video-queues';
import { VideoStates } from '../lifecycle/video-states';
import { writePlaybackCopy } from './playback-copy';

/** These stretch over about a day, which gives someone time to free a full disk. */
const MAX_ATTEMPTS = 15;

const copyJobSchema = z.object({ turnDegrees: z.number().optional() });

/** Makes the copy of each video that is kept. */
@Injectable()
export class PlaybackJobs implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
    private readonly states: VideoStates,
  ) {}

  onModuleInit(): void {
    this.jobs.handle({
      queue: COPY_QUEUE,
      concurrency: this.settings.ANALYSERS,
      pollMs: 500,
      run: (job) => this.run(job),
    });
  }

  private async run(job: Job): Promise<void> {
    const lift = await findLiftOfJob(this.database.orm, job);
    if (lift?.playback !== 'pending') return;
    if (job.attempt > MAX_ATTEMPTS) return this.states.giveUpCopy(lift);

    const copyName = this.media.newWorkName();
    try {
      await writePlaybackCopy(this.media.workPath(lift.videoKey), this.media.workPath(copyName), {
        ...copyJobSchema.parse(job.data),
        signal: job.signal,
      });
      await this.states.storeCopy(lift, copyName);
    } catch (error) {
      // Deleting a lift takes its original away, and leaves nothing to try again.
      if (await findLiftOfJob(this.database.orm, job)) throw error;
    } finally {
      await this.media.removeWork(copyName);
    }
  }
}
