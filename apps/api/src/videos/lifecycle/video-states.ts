import { randomUUID } from 'node:crypto';

import type { AnalysisResult } from '@chalkline/analysis';
import type { VideoInfo } from '@chalkline/analysis/video';
import { failedReport, type Lift } from '@chalkline/shared';
import { Inject, Injectable, NotFoundException } from '@nestjs/common';

import { Database, type Transaction } from '../../infrastructure/database/database';
import { Clock, SETTINGS } from '../../infrastructure/dependencies';
import { JobQueue } from '../../infrastructure/jobs/job-queue';
import { findTurn } from '../../infrastructure/jobs/job-table';
import { MediaStore } from '../../infrastructure/media/media-store';
import { VideoRemover } from '../../infrastructure/media/video-remover';
import { Metrics } from '../../infrastructure/metrics';
import type { Settings } from '../../infrastructure/settings';
import { addAnalysis, deleteAnalysis, replaceAnalysis } from '../../lifts/analyses.repository';
import { LifterChanges, lockLifter } from '../../lifts/lifter-changes';
import {
  findLiftByVideo,
  findLiftWithKeptVideo,
  readLift,
  setPlayback,
  updateLift,
  type FilmedLift,
} from '../../lifts/lifts.repository';
import { LiftsService } from '../../lifts/lifts.service';
import { timeLimitSeconds } from './time-limit';
import { ANALYSIS_QUEUE, COPY_QUEUE, jobDataOf } from './video-queues';
import { WorkSweeper } from './work-sweeper';

/** A minute of 4K HDR takes several minutes on a small, busy machine. */
const COPY_TIMING = { retryDelaySeconds: 5, retryBackoff: true, expireInSeconds: 15 * 60 };

export const SERVICE_BUSY: AnalysisResult = { report: failedReport('service busy'), track: null };

const NO_VIDEO = {
  status: 'logged',
  videoKey: null,
  videoWeightKg: null,
  footageId: null,
  videoUsed: null,
  playback: null,
  rescoring: false,
  verified: false,
  weightRaised: false,
} as const;

interface LiftVideo {
  id: string;
  userId: string;
  videoKey: string;
}

/**
 * Every change in a video's state, which is its lift's `status` and `playback`. Each takes the
 * lifter's lock and looks again, since the lift may be gone or another attempt may have finished.
 *
 *   attach       status: logged or failed → analysing     queues the analysis
 *   storeResult  status: analysing → analysed or failed   queues the playback copy
 *   storeCopy    playback: pending → ready                deletes the original, after any rescore
 *   giveUpCopy   playback: pending → failed               deletes the original, ending any rescore
 *   rescore      rescoring: false → true                  queues the analysis
 *   storeResult  rescoring: true → false                  replaces the result, unless it failed
 *   remove       status: any → logged                     deletes the video and its result
 */
@Injectable()
export class VideoStates {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly changes: LifterChanges,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
    private readonly remover: VideoRemover,
    private readonly sweeper: WorkSweeper,
    private readonly metrics: Metrics,
    private readonly clock: Clock,
    lifts: LiftsService,
  ) {
    // A lift is judged by the checks of its variant.
    lifts.onVariantChange((tx, lift) => this.rescoreIfIdle(tx, lift));
  }

  /** Gives the lift's video key. Only a failed video is replaced, so a repeat changes nothing. */
  attach({ id, userId, videoKey }: LiftVideo, video: VideoInfo): Promise<string> {
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      const before = await readLift(tx, userId, id);
      if (before.videoKey && before.status !== 'failed') return before.videoKey;

      await deleteAnalysis(tx, id);
      const state = { ...NO_VIDEO, status: 'analysing', playback: 'pending' } as const;
      await updateLift(
        tx,
        id,
        { ...state, videoKey, videoWeightKg: before.weightKg, footageId: randomUUID() },
        this.clock.now(),
      );
      if (before.videoKey) await this.remover.remove(tx, [before.videoKey]);
      await this.queueUnlessFull(tx, { id, userId, videoKey }, video);
      return videoKey;
    });
  }

  /** `judged` is the lift as it was when its analysis began. */
  async storeResult(judged: FilmedLift, result: AnalysisResult): Promise<void> {
    await this.changes.apply({ userId: judged.userId, kind: 'lifts' }, async (tx) => {
      const lift = await findLiftByVideo(tx, judged.videoKey);
      if (!lift) return;
      if (lift.status === 'analysing') await this.finishAnalysis(tx, lift, result);
      else if (lift.rescoring) await this.finishRescore(tx, lift, result);
      if (lift.variant !== judged.variant) await this.rescoreIfIdle(tx, lift);
    });
    await this.sweeper.removeUnlessNeeded(judged.videoKey);
  }

  /** A video whose analysis is under way needs no other, so a repeat changes nothing. */
  rescore(userId: string, id: string): Promise<void> {
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      const lift = await findLiftWithKeptVideo(tx, userId, id);
      if (!lift) throw new NotFoundException('That lift has no video to score.');
      await this.rescoreIfIdle(tx, lift);
    });
  }

  /** A key that is no longer the lift's changes nothing, so a late repeat spares the next video. */
  remove({ id, userId, videoKey }: LiftVideo): Promise<void> {
    return this.changes.apply({ userId, kind: 'lifts' }, async (tx) => {
      if ((await readLift(tx, userId, id)).videoKey !== videoKey) return;
      await deleteAnalysis(tx, id);
      await updateLift(tx, id, NO_VIDEO, this.clock.now());
      await this.remover.remove(tx, [videoKey]);
    });
  }

  async storeCopy({ id, userId, videoKey }: LiftVideo, copyName: string): Promise<void> {
    await this.database.transaction(async (tx) => {
      await lockLifter(tx, userId);
      if (!(await findLiftByVideo(tx, videoKey))) return;
      await setPlayback(tx, id, 'ready');
      await this.media.keepForPlayback(copyName, videoKey);
    });
    await this.sweeper.removeUnlessNeeded(videoKey);
  }

  giveUpCopy(lift: LiftVideo): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockLifter(tx, lift.userId);
      if (await findLiftByVideo(tx, lift.videoKey)) await this.discardOriginal(tx, lift);
    });
  }

  /** Only the videos ahead of this one count, so busy lifters cannot fill the queue for the rest. */
  private async queueUnlessFull(tx: Transaction, lift: LiftVideo, video: VideoInfo): Promise<void> {
    const { ANALYSIS_QUEUE_DEPTH, ANALYSIS_TIMEOUT_SECONDS } = this.settings;
    const { jobsAhead } = await findTurn(tx, ANALYSIS_QUEUE, lift.userId);
    if (jobsAhead >= ANALYSIS_QUEUE_DEPTH) return this.finishAnalysis(tx, lift, SERVICE_BUSY);
    await this.queueAnalysis(tx, lift, timeLimitSeconds(video, ANALYSIS_TIMEOUT_SECONDS));
  }

  private async rescoreIfIdle(
    tx: Transaction,
    { id, userId }: Pick<Lift, 'id' | 'userId'>,
  ): Promise<void> {
    const lift = await findLiftWithKeptVideo(tx, userId, id);
    if (!lift || lift.status === 'analysing' || lift.rescoring) return;

    await updateLift(tx, lift.id, { rescoring: true }, this.clock.now());
    await this.queueAnalysis(tx, lift, this.settings.ANALYSIS_TIMEOUT_SECONDS);
  }

  private queueAnalysis(tx: Transaction, lift: LiftVideo, expireInSeconds: number): Promise<void> {
    const timing = { owner: lift.userId, retryDelaySeconds: 1, expireInSeconds };
    return this.jobs.enqueue(tx, ANALYSIS_QUEUE, jobDataOf(lift), timing);
  }

  private async finishRescore(
    tx: Transaction,
    { id }: LiftVideo,
    result: AnalysisResult,
  ): Promise<void> {
    const now = this.clock.now();
    if (result.report.errorReason !== null) return updateLift(tx, id, { rescoring: false }, now);
    await replaceAnalysis(tx, id, result, now);
    await updateLift(tx, id, { rescoring: false, status: 'analysed' }, now);
  }

  /** The playback copy is queued only now, so that it never delays the result. */
  private async finishAnalysis(
    tx: Transaction,
    lift: LiftVideo,
    result: AnalysisResult,
  ): Promise<void> {
    const { errorReason } = result.report;
    const status = errorReason === null ? 'analysed' : 'failed';
    await addAnalysis(tx, lift.id, result, this.clock.now());
    await updateLift(tx, lift.id, { status }, this.clock.now());
    tx.afterCommit(() => this.metrics.analyses.inc({ outcome: errorReason ?? status }));

    if (errorReason === 'video damaged') return this.discardOriginal(tx, lift);
    const copy = { ...jobDataOf(lift), turnDegrees: result.uprightTurnDegrees };
    await this.jobs.enqueue(tx, COPY_QUEUE, copy, { ...COPY_TIMING, owner: lift.userId });
  }

  /** An original says where it was filmed, so it is not kept once no copy will come of it. */
  private async discardOriginal(tx: Transaction, { id, videoKey }: LiftVideo): Promise<void> {
    await updateLift(tx, id, { playback: 'failed', rescoring: false }, this.clock.now());
    await this.remover.remove(tx, [videoKey]);
  }
}
