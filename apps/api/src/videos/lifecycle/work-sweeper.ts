import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import type { Logger } from 'pino';

import { Database } from '../../infrastructure/database/database';
import { Clock, LOGGER } from '../../infrastructure/dependencies';
import { JobQueue } from '../../infrastructure/jobs/job-queue';
import { MediaStore } from '../../infrastructure/media/media-store';
import { findLiftByVideo } from '../../lifts/lifts.repository';

/** A live upload or copy is never still for this long: a silent connection is cut much sooner. */
export const ABANDONED_AFTER_MINUTES = 15;

/** Clears the work folder of old clips, and of what a killed server left behind. */
@Injectable()
export class WorkSweeper implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('sweep-media', '*/5 * * * *', () => this.sweep());
  }

  async sweep(): Promise<void> {
    const cutOff = subMinutes(this.clock.now(), ABANDONED_AFTER_MINUTES);
    for (const name of await this.media.workUntouchedSince(cutOff))
      await this.removeUnlessNeeded(name);
  }

  /** A lift needs its upload while its playback copy or a new score may read it. Never rejects. */
  async removeUnlessNeeded(name: string): Promise<void> {
    try {
      const lift = await findLiftByVideo(this.database.orm, name);
      const isNeeded = lift && (lift.playback === 'pending' || lift.rescoring);
      if (!isNeeded) await this.media.removeWork(name);
    } catch (err) {
      this.logger.warn({ err }, 'A file was left for the next sweep');
    }
  }
}
