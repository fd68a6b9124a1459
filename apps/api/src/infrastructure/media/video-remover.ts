import { randomUUID } from 'node:crypto';

import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { Logger } from 'pino';
import { z } from 'zod';

import { Database, type Transaction } from '../database/database';
import { LOGGER } from '../dependencies';
import { JobQueue, type JobTiming } from '../jobs/job-queue';
import { MediaStore } from './media-store';

const QUEUE = 'remove-videos';
const TIMING: JobTiming = { startAfterSeconds: 5, retryDelaySeconds: 60, expireInSeconds: 5 * 60 };
const removalSchema = z.object({ videoKeys: z.array(z.string()) });

/** Deletes videos as part of a transaction: they stay if it fails, and go for certain if it commits. */
@Injectable()
export class VideoRemover implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onModuleInit(): void {
    this.jobs.handle({
      queue: QUEUE,
      concurrency: 1,
      pollMs: 2000,
      run: ({ data }) => this.removeFiles(removalSchema.parse(data).videoKeys),
    });
  }

  /** Ends the work on these videos. Their files go after the commit, or by a job should that fail. */
  async remove(tx: Transaction, videoKeys: string[]): Promise<void> {
    const removalId = randomUUID();
    await this.jobs.cancel(tx, 'videoKey', videoKeys);
    await this.jobs.enqueue(tx, QUEUE, { removalId, videoKeys }, TIMING);
    tx.afterCommit(async () => {
      try {
        await this.removeFiles(videoKeys);
        await this.jobs.cancel(this.database.orm, 'removalId', [removalId]);
      } catch (err) {
        this.logger.warn({ err }, 'Deleted videos were left for a job to remove');
      }
    });
  }

  private async removeFiles(videoKeys: string[]): Promise<void> {
    for (const videoKey of videoKeys) await this.media.removeVideo(videoKey);
  }
}
