import type { BoardCategory } from '@chalkline/shared';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';
import { moment } from '../infrastructure/database/columns';
import { profiles } from '../profile/profile.tables';

/** The name is read from the profile, so that a new one rewrites no entry. */
export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    userId: text()
      .notNull()
      .references(() => profiles.userId, { onDelete: 'cascade' }),
    category: text().$type<BoardCategory>().notNull(),
    periodKey: text().notNull(),
    value: doublePrecision().notNull(),
    /** See `sortKeyOf`. */
    sortKey: bigint({ mode: 'number' }).notNull(),
    verified: boolean().notNull(),
    updatedAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.category, table.periodKey] }),
    index('leaderboard_entries_ranking_index').on(
      table.category,
      table.periodKey,
      table.sortKey,
      table.updatedAt,
      table.userId,
    ),
  ],
);
export type EntryRow = typeof leaderboardEntries.$inferSelect;

/** The lifters whose log has changed since their entries were written. */
export const staleLifters = pgTable('stale_lifters', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  changedAt: moment(),
});
