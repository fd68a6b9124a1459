import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database, type Transaction } from '../db/database';
import { JobQueue, type JobTiming } from '../jobs/job-queue';
import type { Job } from '../jobs/job-worker';
import { lockLifter } from '../lifters/lifter-changes';
import { lifts } from '../lifts/lifts.tables';
import { MediaStore } from '../media/media-store';
import { findLiftOfJob, type FilmedLift } from '../media/video-job';
import { SETTINGS } from '../parts';
import type { Settings } from '../settings';
import { writePlaybackCopy } from './playback-copy';

const QUEUE = 'playback-copy';

/** A minute of 4K HDR takes several minutes on a small, busy machine. */
const TIMING: JobTiming = { retryDelaySeconds: 5, retryBackoff: true, expireInSeconds: 15 * 60 };
/** These stretch over about a day, which gives someone time to free a full disk. */
const MAX_ATTEMPTS = 15;

/** Makes the copy of each video that is kept, and then deletes the original. */
@Injectable()
export class PlaybackJobs implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
  ) {}

  onModuleInit(): void {
    this.jobs.handle({
      queue: QUEUE,
      concurrency: this.settings.ANALYSERS,
      pollMs: 500,
      run: (job) => this.run(job),
    });
  }

  enqueue(tx: Transaction, videoKey: string): Promise<void> {
    return this.jobs.enqueue(tx, QUEUE, { videoKey }, TIMING);
  }

  private async run(job: Job): Promise<void> {
    const lift = await findLiftOfJob(this.database.orm, job);
    if (lift?.playback !== 'pending') return;
    if (job.attempt > MAX_ATTEMPTS) {
      await this.database.orm
        .update(lifts)
        .set({ playback: 'failed' })
        .where(eq(lifts.videoKey, lift.videoKey));
      return;
    }

    const copyName = this.media.newWorkName();
    try {
      await writePlaybackCopy(
        this.media.workPath(lift.videoKey),
        this.media.workPath(copyName),
        job.signal,
      );
      await this.keep(lift, copyName);
      await this.media.removeWork(lift.videoKey);
    } catch (error) {
      // Deleting a lift takes its original away, and leaves nothing to try again.
      if (await findLiftOfJob(this.database.orm, job)) throw error;
    } finally {
      await this.media.removeWork(copyName);
    }
  }

  /** Under the lifter's lock, so that a copy never lands after its lift was deleted. */
  private keep({ userId, videoKey }: FilmedLift, copyName: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockLifter(tx, userId);
      const { rowCount } = await tx
        .update(lifts)
        .set({ playback: 'ready' })
        .where(eq(lifts.videoKey, videoKey));
      if (rowCount) await this.media.keepForPlayback(copyName, videoKey);
    });
  }
}
