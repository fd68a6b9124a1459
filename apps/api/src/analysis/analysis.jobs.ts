import type { AnalysisResult } from '@chalkline/analysis';
import type { VideoInfo } from '@chalkline/analysis/video';
import { failedReport } from '@chalkline/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database, type Transaction } from '../db/database';
import { JobQueue } from '../jobs/job-queue';
import type { Job } from '../jobs/job-worker';
import { LifterChanges } from '../lifters/lifter-changes';
import { lifts } from '../lifts/lifts.tables';
import { MediaStore } from '../media/media-store';
import { findLiftOfJob } from '../media/video-job';
import { ANALYSER, Clock, SETTINGS, type Analyser } from '../parts';
import { PlaybackJobs } from '../playback/playback.jobs';
import type { Settings } from '../settings';
import { storeAnalysis } from './store-analysis';
import { timeLimitSeconds } from './time-limit';

const QUEUE = 'analysis';
const MAX_ATTEMPTS = 3;
/** A lifter is watching "Analysing…", and this wait comes before the work. */
const POLL_MS = 150;

const SERVICE_BUSY: AnalysisResult = { report: failedReport('service busy'), track: null };

/** Takes each uploaded video from "analysing" to a result, whatever goes wrong on the way. */
@Injectable()
export class AnalysisJobs implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
    private readonly playbackJobs: PlaybackJobs,
    @Inject(ANALYSER) private readonly analyser: Analyser,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle({
      queue: QUEUE,
      concurrency: this.settings.ANALYSERS,
      pollMs: POLL_MS,
      run: (job) => this.run(job),
    });
  }

  /** For a lift that `tx` has just marked "analysing". If the queue is full, it fails at once. */
  async enqueue(
    tx: Transaction,
    liftId: string,
    videoKey: string,
    video: VideoInfo,
  ): Promise<void> {
    const depth = await tx.$count(lifts, eq(lifts.status, 'analysing'));
    if (depth > this.settings.ANALYSIS_QUEUE_DEPTH) {
      await this.finish(tx, liftId, videoKey, SERVICE_BUSY);
      return;
    }
    const expireInSeconds = timeLimitSeconds(video, this.settings.ANALYSIS_TIMEOUT_SECONDS);
    await this.jobs.enqueue(tx, QUEUE, { videoKey }, { retryDelaySeconds: 1, expireInSeconds });
  }

  private async run(job: Job): Promise<void> {
    const lift = await findLiftOfJob(this.database.orm, job);
    if (lift?.status !== 'analysing') return;

    const result =
      job.attempt > MAX_ATTEMPTS
        ? SERVICE_BUSY
        : await this.analyser.analyse(this.media.workPath(lift.videoKey), { signal: job.signal });

    await this.changes.apply({ userId: lift.userId, kind: 'lifts' }, async (tx) => {
      // Meanwhile the lift may have been deleted, or another attempt may have finished.
      const current = await findLiftOfJob(tx, job);
      if (current?.status === 'analysing') await this.finish(tx, lift.id, lift.videoKey, result);
    });
  }

  /** The playback copy is begun only now, so that it never delays the result. */
  private async finish(
    tx: Transaction,
    liftId: string,
    videoKey: string,
    result: AnalysisResult,
  ): Promise<void> {
    await storeAnalysis(tx, liftId, result, this.clock.now());
    await this.playbackJobs.enqueue(tx, videoKey);
  }
}
