import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';

import { Database } from '../../infrastructure/database/database';
import { ANALYSER, SETTINGS, type Analyser } from '../../infrastructure/dependencies';
import { JobQueue } from '../../infrastructure/jobs/job-queue';
import type { Job } from '../../infrastructure/jobs/job-worker';
import { MediaStore } from '../../infrastructure/media/media-store';
import type { Settings } from '../../infrastructure/settings';
import { ANALYSIS_QUEUE, findLiftOfJob } from '../lifecycle/video-queues';
import { SERVICE_BUSY, VideoStates } from '../lifecycle/video-states';

const MAX_ATTEMPTS = 3;
/** Short, because a lifter is watching "Analysing…". */
const POLL_MS = 150;

/** Takes each uploaded video from "analysing" to a result, whatever goes wrong on the way. */
@Injectable()
export class AnalysisJobs implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
    private readonly states: VideoStates,
    @Inject(ANALYSER) private readonly analyser: Analyser,
  ) {}

  onModuleInit(): void {
    this.jobs.handle({
      queue: ANALYSIS_QUEUE,
      concurrency: this.settings.ANALYSERS,
      pollMs: POLL_MS,
      run: (job) => this.run(job),
    });
  }

  private async run(job: Job): Promise<void> {
    const lift = await findLiftOfJob(this.database.orm, job);
    if (!lift || (lift.status !== 'analysing' && !lift.rescoring)) return;

    // The original is deleted once its playback copy exists.
    const { videoKey, playback } = lift;
    const path =
      playback === 'ready' ? this.media.playbackPath(videoKey) : this.media.workPath(videoKey);
    const result =
      job.attempt > MAX_ATTEMPTS
        ? SERVICE_BUSY
        : await this.analyser.analyse(path, {
            variant: lift.variant,
            signal: job.signal,
          });
    await this.states.storeResult(lift, result);
  }
}
