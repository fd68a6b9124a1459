import type { Variant, VideoUse } from '@chalkline/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';
import { moment } from '../infrastructure/database/columns';

export const lifts = pgTable(
  'lifts',
  {
    id: uuid().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    performedAt: date().notNull(),
    weightKg: doublePrecision().notNull(),
    reps: integer().notNull(),
    est1rmKg: doublePrecision('est_1rm_kg').notNull(),
    volumeKg: doublePrecision().notNull(),
    note: text(),
    variant: text().$type<Variant>().notNull().default('conventional'),
    rpe: doublePrecision(),
    warmUp: boolean().notNull().default(false),
    videoKey: text(),
    /** How far the video's playback copy has come. */
    playback: text({ enum: ['pending', 'ready', 'failed'] }),
    status: text({ enum: ['logged', 'analysing', 'analysed', 'failed'] })
      .notNull()
      .default('logged'),
    rescoring: boolean().notNull().default(false),
    isPrWeight: boolean().notNull().default(false),
    isPrE1rm: boolean('is_pr_e1rm').notNull().default(false),
    verified: boolean().notNull().default(false),
    /** Null with no video, and for a set raised under version 1.0.0, which did not record it. */
    videoWeightKg: doublePrecision(),
    weightRaised: boolean().notNull().default(false),
    /** Shared by every video that was made from the same filming. */
    footageId: uuid(),
    videoUsed: text().$type<VideoUse>(),
    // When the server got each thing that a leaderboard value is made from. They break ties.
    countsSince: moment().defaultNow(),
    weightSince: moment().defaultNow(),
    repsSince: moment().defaultNow(),
    createdAt: moment(),
    updatedAt: moment(),
  },
  (table) => [
    index().on(table.userId, table.performedAt),
    index('lifts_records_index')
      .on(table.userId)
      .where(sql`${table.isPrWeight} or ${table.isPrE1rm}`),
    index('lifts_verified_footage_index')
      .on(table.footageId)
      .where(sql`${table.verified}`),
    index('lifts_video_used_index')
      .on(table.userId)
      .where(sql`${table.videoUsed} = 'another-set'`),
    uniqueIndex()
      .on(table.videoKey)
      .where(sql`${table.videoKey} is not null`),
  ],
);
export type LiftRow = typeof lifts.$inferSelect;

/** Remembered, so that a create which arrives late cannot bring a lift back. */
export const deletedLifts = pgTable(
  'deleted_lifts',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
