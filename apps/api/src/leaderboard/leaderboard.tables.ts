import type { BoardCategory, Lift, SanctionKind } from '@chalkline/shared';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';
import { moment } from '../infrastructure/database/columns';
import { lifts } from '../lifts/lifts.tables';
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
    /** Each board has a twin that ranks verified lifts alone. */
    verifiedOnly: boolean().notNull().default(false),
    value: doublePrecision().notNull(),
    /** See `sortKeyOf`. */
    sortKey: bigint({ mode: 'number' }).notNull(),
    verified: boolean().notNull(),
    /** The lift behind the value. A total has none. */
    lift: json().$type<Pick<Lift, 'id' | 'weightKg' | 'reps'>>(),
    /** When the server got the set or edit behind the value. The earlier entry wins a tie. */
    updatedAt: moment(),
  },
  (table) => [
    primaryKey({
      name: 'leaderboard_entries_pk',
      columns: [table.userId, table.category, table.periodKey, table.verifiedOnly],
    }),
    index('leaderboard_entries_ranking_index').on(
      table.category,
      table.periodKey,
      table.verifiedOnly,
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

export const hiddenLifters = pgTable(
  'hidden_lifters',
  {
    viewerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lifterId: uuid()
      .notNull()
      .references(() => profiles.lifterId, { onDelete: 'cascade' }),
    /** As the viewer saw it. A name that was chosen after leaving the board is private. */
    displayName: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.viewerId, table.lifterId] }),
    index().on(table.lifterId),
  ],
);

/** What the operator has done to a lifter's place on the board. Undoing one deletes its row. */
export const sanctions = pgTable(
  'sanctions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<SanctionKind>().notNull(),
    liftId: uuid().references(() => lifts.id, { onDelete: 'cascade' }),
    /** The name that was reset. */
    oldName: text(),
    seen: boolean().notNull().default(false),
    createdAt: moment(),
  },
  (table) => [index().on(table.userId), index().on(table.liftId)],
);
export type SanctionRow = typeof sanctions.$inferSelect;
