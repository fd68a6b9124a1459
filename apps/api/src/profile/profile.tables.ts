import type { Unit } from '@chalkline/shared';
import { boolean, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';
import { moment } from '../infrastructure/database/columns';

/** A user has one from Setup on. */
export const profiles = pgTable('profiles', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** What other lifters know this one by, since a user id is never shown to them. */
  lifterId: uuid().notNull().unique('profiles_lifter_id_unique').defaultRandom(),
  displayName: text().notNull(),
  unit: text().$type<Unit>().notNull().default('kg'),
  bodyweightKg: doublePrecision(),
  leaderboardOptIn: boolean().notNull().default(true),
  createdAt: moment(),
});
export type ProfileRow = typeof profiles.$inferSelect;
