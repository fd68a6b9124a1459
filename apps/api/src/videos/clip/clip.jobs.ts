import { writeDrawnClip, writePlainClip, type Cut } from '@chalkline/analysis/clip';
import { probeVideo } from '@chalkline/analysis/video';
import type { RepFeedback } from '@chalkline/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, lt } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { z } from 'zod';

import { Database, type Orm } from '../../infrastructure/database/database';
import { Clock, SETTINGS } from '../../infrastructure/dependencies';
import { JobQueue } from '../../infrastructure/jobs/job-queue';
import type { Job } from '../../infrastructure/jobs/job-worker';
import { MediaStore } from '../../infrastructure/media/media-store';
import type { Settings } from '../../infrastructure/settings';
import { lockLifter } from '../../lifts/lifter-changes';
import type { FilmedLift } from '../../lifts/lifts.repository';
import { AnalysisService } from '../analysis/analysis.service';
import { CLIP_QUEUE, findLiftOfJob } from '../lifecycle/video-queues';
import { clips, type ClipRow } from './clips.tables';

/** Few, because the lifter is waiting and can ask again. */
const MAX_ATTEMPTS = 2;

/** Shows the set-up before the first rep, and the bar at rest after the last. */
const MARGIN_SECONDS = 1;

const clipJobSchema = z.object({ clipId: z.string() });

/** Cuts a clip from the playback copy. It has a queue of its own, so no analysis waits for one. */
@Injectable()
export class ClipJobs implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
    private readonly analysis: AnalysisService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle({
      queue: CLIP_QUEUE,
      concurrency: this.settings.ANALYSERS,
      pollMs: 500,
      run: (job) => this.run(job),
    });
  }

  private async run(job: Job): Promise<void> {
    const { orm } = this.database;
    const { clipId } = clipJobSchema.parse(job.data);
    const lift = await findLiftOfJob(orm, job);
    const [clip] = await orm.select().from(clips).where(eq(clips.id, clipId));
    if (!lift || clip?.status !== 'making') return;
    if (job.attempt > MAX_ATTEMPTS) {
      await this.setStatus(orm, clip, 'failed');
      return;
    }

    const draftName = this.media.newWorkName();
    try {
      await this.write(this.media.workPath(draftName), lift, clip, job.signal);
      await this.keep(draftName, lift, clip);
    } finally {
      await this.media.removeWork(draftName);
    }
  }

  private async write(
    target: string,
    lift: FilmedLift,
    clip: ClipRow,
    signal: AbortSignal,
  ): Promise<void> {
    const { reps } = await this.analysis.get(lift.userId, lift.id);
    const cut = await cutToSet(this.media.playbackPath(lift.videoKey), reps);
    if (!clip.overlay) return writePlainClip(target, cut, signal);

    const track = await this.analysis.getTrack(lift.userId, lift.id);
    // A percentage that fails to save is replaced by the next one.
    const onProgress = (share: number): void => void this.setPercent(clip, share).catch(noop);
    return writeDrawnClip(target, cut, { track, reps, title: clip.title }, { signal, onProgress });
  }

  /** Under the lifter's lock, so that a clip never lands after its video was deleted. */
  private keep(draftName: string, lift: FilmedLift, clip: ClipRow): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockLifter(tx, lift.userId);
      if (!(await this.setStatus(tx, clip, 'ready'))) return;
      await this.media.renameWork(draftName, this.media.clipName(lift.videoKey, clip.overlay));
    });
  }

  /** False where the clip is no longer wanted. */
  private async setStatus(orm: Orm, { id }: ClipRow, status: ClipRow['status']): Promise<boolean> {
    const { rowCount } = await orm
      .update(clips)
      .set({ status, updatedAt: this.clock.now() })
      .where(eq(clips.id, id));
    return rowCount === 1;
  }

  private async setPercent({ id }: ClipRow, share: number): Promise<void> {
    const percent = Math.floor(100 * share);
    const isBehind = and(eq(clips.id, id), lt(clips.percent, percent));
    await this.database.orm.update(clips).set({ percent }).where(isBehind);
  }
}

/** The whole video, where no set was found in it. */
async function cutToSet(source: string, reps: RepFeedback[]): Promise<Cut> {
  const video = await probeVideo(source);
  const endSeconds = video.startSeconds + video.durationSeconds;
  return {
    source,
    // A track has the copy's own times, and the first release's copies may start after zero.
    video: { ...video, startSeconds: 0 },
    fromSeconds: Math.max(video.startSeconds, (reps[0]?.startSeconds ?? 0) - MARGIN_SECONDS),
    toSeconds: Math.min(endSeconds, (reps.at(-1)?.endSeconds ?? endSeconds) + MARGIN_SECONDS),
  };
}
