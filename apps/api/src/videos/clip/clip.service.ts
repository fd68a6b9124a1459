import { randomUUID } from 'node:crypto';

import { formatSet, type ClipProgress, type PlaybackUrl } from '@chalkline/shared';
import { Injectable, NotFoundException } from '@nestjs/common';
import { differenceInMinutes } from 'date-fns';
import { and, eq, type SQL } from 'drizzle-orm';

import { Database, type Orm } from '../../infrastructure/database/database';
import { Clock } from '../../infrastructure/dependencies';
import { unavailable } from '../../infrastructure/http/refusals';
import { JobQueue } from '../../infrastructure/jobs/job-queue';
import { MediaStore } from '../../infrastructure/media/media-store';
import { CLIPS_PER_LIFTER } from '../../infrastructure/rate-limits/limits';
import { RateLimiter } from '../../infrastructure/rate-limits/rate-limiter';
import { lockLifter } from '../../lifts/lifter-changes';
import { readLift } from '../../lifts/lifts.repository';
import { profiles } from '../../profile/profile.tables';
import { CLIP_QUEUE, jobDataOf } from '../lifecycle/video-queues';
import { ABANDONED_AFTER_MINUTES } from '../lifecycle/work-sweeper';
import { PlaybackService } from '../playback/playback.service';
import { SignedUrls, URL_LIFE_MINUTES } from '../playback/signed-urls';
import { clips, type ClipRow } from './clips.tables';

const TIMING = { retryDelaySeconds: 1, expireInSeconds: 5 * 60 };

/** The sweeper takes a clip's file, so a clip is given out only while a URL would end before that. */
const REUSED_FOR_MINUTES = ABANDONED_AFTER_MINUTES - URL_LIFE_MINUTES;

interface Order {
  userId: string;
  liftId: string;
  overlay: boolean;
}

type Wanted = Pick<ClipRow, 'analysisId' | 'overlay' | 'title'>;

@Injectable()
export class ClipService {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly limiter: RateLimiter,
    private readonly media: MediaStore,
    private readonly playback: PlaybackService,
    private readonly urls: SignedUrls,
    private readonly clock: Clock,
  ) {}

  /** The first request starts the work, and each repeat says how far it has come. */
  async request(order: Order): Promise<ClipProgress | PlaybackUrl> {
    const { orm } = this.database;
    const videoKey = await this.playback.playableKey(order.userId, order.liftId);
    const clip = await this.findUsable(orm, await wantedFor(orm, order));

    switch (clip?.status) {
      case undefined:
        await this.limiter.spend(CLIPS_PER_LIFTER, order.userId);
        await this.queue(order, videoKey);
        return { percent: 0 };
      case 'making':
        return { percent: clip.percent };
      case 'ready':
        return this.urls.sign(`/clips/${this.media.clipName(videoKey, clip.overlay)}.mp4`);
      case 'failed':
        await orm.delete(clips).where(eq(clips.id, clip.id));
        throw unavailable(undefined, 'The clip could not be made. Try again.');
    }
  }

  /** Looks again under the lifter's lock, so that two requests at once queue one job. */
  private queue(order: Order, videoKey: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockLifter(tx, order.userId);
      const wanted = await wantedFor(tx, order);
      if (await this.findUsable(tx, wanted)) return;

      const outdated = await tx.delete(clips).where(isOfKind(wanted)).returning();
      await this.jobs.cancel(
        tx,
        'clipId',
        outdated.map(({ id }) => id),
      );
      const clipId = randomUUID();
      await tx.insert(clips).values({ ...wanted, id: clipId, updatedAt: this.clock.now() });
      const data = { ...jobDataOf({ id: order.liftId, videoKey }), clipId };
      await this.jobs.enqueue(tx, CLIP_QUEUE, data, { ...TIMING, owner: order.userId });
    });
  }

  private async findUsable(orm: Orm, wanted: Wanted): Promise<ClipRow | undefined> {
    const [clip] = await orm.select().from(clips).where(isOfKind(wanted));
    if (clip?.title !== wanted.title) return undefined;
    const isRecent = differenceInMinutes(this.clock.now(), clip.updatedAt) < REUSED_FOR_MINUTES;
    return clip.status === 'making' || isRecent ? clip : undefined;
  }
}

function isOfKind({ analysisId, overlay }: Wanted): SQL | undefined {
  return and(eq(clips.analysisId, analysisId), eq(clips.overlay, overlay));
}

async function wantedFor(orm: Orm, { userId, liftId, overlay }: Order): Promise<Wanted> {
  const lift = await readLift(orm, userId, liftId);
  if (!lift.analysisId) throw new NotFoundException('That lift has no video.');
  const [profile] = await orm.select().from(profiles).where(eq(profiles.userId, userId));
  return {
    analysisId: lift.analysisId,
    // A failed analysis has nothing to draw.
    overlay: overlay && lift.status === 'analysed',
    title: formatSet(lift, profile?.unit ?? 'kg'),
  };
}
