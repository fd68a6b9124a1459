import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { withTimeout } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

import { LOGGER, SETTINGS } from '../dependencies';
import { unavailable } from '../http/refusals';
import type { Settings } from '../settings';

/** A request that waits longer than this for the database is better told to try again. */
const CONNECT_TIMEOUT_MS = 10_000;
/** Many times the slowest honest query, so a database that passes it has stalled. */
const QUERY_TIMEOUT_MS = 20_000;
/** Shorter than the five seconds that a load balancer usually gives its check. */
const PING_TIMEOUT_MS = 3000;
/** Without keep-alive probes, a connection that died in silence would be waited on for ever. */
const KEEP_ALIVE_MS = 10_000;

/** Runs queries, inside a transaction or outside one. */
export type Orm = NodePgDatabase;
export type Transaction = Orm & {
  $client: pg.PoolClient;
  /** For what a rollback could not undo. It is awaited, and must not throw. */
  afterCommit(action: () => unknown): void;
};

/** For both pools. pg-boss types a password more narrowly than pg, and ours is in the address. */
export function connectionOptions(settings: Settings): Omit<pg.ClientConfig, 'password'> {
  return {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
  };
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly orm: Orm;

  constructor(@Inject(SETTINGS) settings: Settings, @Inject(LOGGER) logger: Logger) {
    this.pool = new pg.Pool({ ...connectionOptions(settings), max: settings.DATABASE_POOL_SIZE });
    // A dropped connection is an `error` event, which ends the process unless it is heard.
    const warn = (err: Error): void => logger.warn({ err }, 'A database connection dropped');
    this.pool.on('error', warn);
    this.pool.on('acquire', (client) => client.on('error', warn));
    this.pool.on('release', (_error, client) => client.off('error', warn));
    this.orm = drizzle(this.pool, { casing: 'snake_case' });
  }

  /**
   * We hold the connection ourselves, because the job queue has to write on it too,
   * and because Drizzle never gives one back to the pool if its BEGIN fails.
   */
  async transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const client = await this.pool.connect().catch((error: unknown) => {
      throw unavailable(error);
    });
    const actions: (() => unknown)[] = [];
    const tx: Transaction = Object.assign(drizzle(client, { casing: 'snake_case' }), {
      afterCommit: (action: () => unknown) => actions.push(action),
    });

    const result = await tx
      .transaction(() => work(tx))
      .catch((error: unknown) => {
        // After a failed query the connection may still be in its transaction, so it is discarded.
        client.release(error instanceof DrizzleQueryError);
        throw error;
      });
    client.release();
    for (const action of actions) await action();
    return result;
  }

  /** Rejects with a 503 unless the database answers promptly. */
  async ping(): Promise<void> {
    await withTimeout(() => this.orm.execute(sql`select 1`), PING_TIMEOUT_MS).catch(
      (error: unknown) => {
        throw unavailable(error);
      },
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
