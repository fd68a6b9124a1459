import { Injectable } from '@nestjs/common';
import { Gauge, Registry } from 'prom-client';

import { Database } from '../database/database';
import { JobQueue } from '../jobs/job-queue';
import { readBacklogs } from '../jobs/job-table';
import { MediaStore } from '../media/media-store';
import { Heartbeat } from './heartbeat';

/** The state that all processes share, read afresh for each scrape. */
@Injectable()
export class Gauges {
  constructor(
    private readonly database: Database,
    private readonly heartbeat: Heartbeat,
    private readonly jobs: JobQueue,
    private readonly media: MediaStore,
  ) {}

  /** A store that is down gives no gauges, and `chalkline_store_up` says which it is. */
  async read(): Promise<Registry> {
    const registry = new Registry();
    const [database, media] = await Promise.allSettled([
      this.readDatabase(registry),
      this.readMedia(registry),
    ]);
    const up = gauge(registry, 'store_up', 'Whether it could be read.', ['store']);
    up.set({ store: 'database' }, Number(database.status === 'fulfilled'));
    up.set({ store: 'media' }, Number(media.status === 'fulfilled'));
    return registry;
  }

  private async readDatabase(registry: Registry): Promise<void> {
    await this.database.ping();
    const workers = await this.heartbeat.countWorkers();
    const backlogs = await readBacklogs(this.database.orm);

    gauge(registry, 'workers', 'Worker processes seen lately.').set(workers);
    const depth = gauge(registry, 'queue_depth', 'Jobs waiting.', ['queue']);
    const wait = gauge(registry, 'queue_oldest_wait_seconds', 'The longest wait.', ['queue']);
    for (const queue of this.jobs.queues) {
      const backlog = backlogs.find((other) => other.queue === queue);
      depth.set({ queue }, backlog?.depth ?? 0);
      wait.set({ queue }, backlog?.oldestWaitSeconds ?? 0);
    }
  }

  private async readMedia(registry: Registry): Promise<void> {
    const bytes = await this.media.freeBytes();
    gauge(registry, 'media_free_bytes', 'Free space in the media folder.').set(bytes);
  }
}

function gauge(registry: Registry, name: string, help: string, labelNames: string[] = []): Gauge {
  return new Gauge({ name: `chalkline_${name}`, help, labelNames, registers: [registry] });
}
