import type { AnalysisResult } from '@chalkline/analysis';
import { failedReport } from '@chalkline/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { retry } from 'es-toolkit';
import { z } from 'zod';

import { Database } from '../../infrastructure/database/database';
import { ANALYSER, SETTINGS, type Analyser } from '../../infrastructure/dependencies';
import { isUnavailable } from '../../infrastructure/http/refusals';
import { JobQueue } from '../../infrastructure/jobs/job-queue';
import type { Job } from '../../infrastructure/jobs/job-worker';
import { MediaStore } from '../../infrastructure/media/media-store';
import type { Settings } from '../../infrastructure/settings';
import type { FilmedLift } from '../../lifts/lifts.repository';
import { ANALYSIS_QUEUE, findLiftOfJob } from '../lifecycle/video-queues';
import { SERVICE_BUSY, VideoStates } from '../lifecycle/video-states';
import { turnPlaybackCopy } from '../playback/playback-copy';

const MAX_ATTEMPTS = 3;
/** Short, because a lifter is watching "Analysing…". */
const POLL_MS = 150;
/** A result waits out a restart of the database, which is quicker than analysing again. */
const STORE_RETRIES = { retries: 60, delay: 500 };

const VIDEO_DAMAGED: AnalysisResult = { report: failedReport('video damaged'), track: null };
/** An error from an analyser process arrives as a plain object. */
const unreadableVideoSchema = z.object({ name: z.literal('UnreadableVideoError') });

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

    const result = job.attempt > MAX_ATTEMPTS ? SERVICE_BUSY : await this.analyse(lift, job.signal);
    await retry(() => this.states.storeResult(lift, result), {
      ...STORE_RETRIES,
      shouldRetry: isUnavailable,
      signal: job.signal,
    });
  }

  private async analyse(lift: FilmedLift, signal: AbortSignal): Promise<AnalysisResult> {
    // The original is deleted once its playback copy exists.
    const { videoKey, playback, variant } = lift;
    const path =
      playback === 'ready' ? this.media.playbackPath(videoKey) : this.media.workPath(videoKey);
    try {
      const result = await this.analyser.analyse(path, { variant, signal });
      // A copy can have been kept on its side, and the new track is for the upright picture.
      const turnDegrees = result.uprightTurnDegrees;
      if (playback === 'ready' && turnDegrees) await turnPlaybackCopy(path, turnDegrees);
      return result;
    } catch (error) {
      if (unreadableVideoSchema.safeParse(error).success) return VIDEO_DAMAGED;
      throw error;
    }
  }
}
