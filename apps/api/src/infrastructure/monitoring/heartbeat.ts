import { randomUUID } from 'node:crypto';

import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { not, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import { Database } from '../database/database';
import { workers } from './workers.tables';

const BEAT_MS = 10_000;
/** By the database's clock, which every process shares. */
const isRecent = sql`${workers.seenAt} > now() - interval '30 seconds'`;

/** Each worker process signs a table, so that any process can tell how many there are. */
@Injectable()
export class Heartbeat implements OnModuleDestroy {
  private readonly id = randomUUID();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly database: Database) {}

  async start(): Promise<void> {
    await this.database.orm.delete(workers).where(not(isRecent));
    await this.beat();
    // A worker that cannot reach the database is rightly not counted.
    this.timer = setInterval(() => void this.beat().catch(noop), BEAT_MS);
  }

  countWorkers(): Promise<number> {
    return this.database.orm.$count(workers, isRecent);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async beat(): Promise<void> {
    const seenAt = sql`now()`;
    await this.database.orm
      .insert(workers)
      .values({ id: this.id, seenAt })
      .onConflictDoUpdate({ target: workers.id, set: { seenAt } });
  }
}
