import { and, count, eq, gte, inArray, max, sql } from 'drizzle-orm';
import { integer, jsonb, pgSchema, text, timestamp } from 'drizzle-orm/pg-core';

import type { Orm } from '../database/database';

// The queries that pg-boss has no method for. It documents this table, and migrates it itself.

const jobs = pgSchema('pgboss').table('job', {
  name: text().notNull(),
  data: jsonb(),
  state: text().notNull(),
  /** The highest runs first, and among equals the oldest. */
  priority: integer().notNull(),
  /** In a standard queue this key is only a label. */
  owner: text('singleton_key'),
  startAfter: timestamp({ withTimezone: true }).notNull(),
});

export interface Turn {
  priority: number;
  jobsAhead: number;
}

/**
 * Owners take turns. Each priority is one round, in which an owner has one job: a newcomer joins
 * the round that is running, and anyone else the round after their last.
 */
export async function findTurn(orm: Orm, queue: string, owner: string): Promise<Turn> {
  const isQueued = and(eq(jobs.name, queue), inArray(jobs.state, ['created', 'active']));
  const [rounds] = await orm
    .select({
      running: max(jobs.priority),
      afterOwn: sql<
        number | null
      >`min(${jobs.priority} - 1) filter (where ${eq(jobs.owner, owner)})`,
    })
    .from(jobs)
    .where(isQueued);
  const priority = rounds?.afterOwn ?? rounds?.running ?? 0;
  return {
    priority,
    jobsAhead: await orm.$count(jobs, and(isQueued, gte(jobs.priority, priority))),
  };
}

export async function deleteJobs(orm: Orm, field: string, values: string[]): Promise<void> {
  await orm.delete(jobs).where(inArray(sql`${jobs.data} ->> ${field}`, values));
}

export interface Backlog {
  queue: string;
  depth: number;
  oldestWaitSeconds: number;
}

/** Each queue that has jobs waiting. One that is not yet due has waited for no time. */
export function readBacklogs(orm: Orm): Promise<Backlog[]> {
  const oldestWait = sql`greatest(0, extract(epoch from now() - min(${jobs.startAfter})))`;
  return orm
    .select({ queue: jobs.name, depth: count(), oldestWaitSeconds: oldestWait.mapWith(Number) })
    .from(jobs)
    .where(inArray(jobs.state, ['created', 'retry']))
    .groupBy(jobs.name);
}
