import type { Unit } from '@chalkline/shared';
import { boolean, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';
import { moment } from '../infrastructure/database/columns';

/** A user has one from Setup on. */
export const profiles = pgTable('profiles', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  displayName: text().notNull(),
  unit: text().$type<Unit>().notNull().default('kg'),
  bodyweightKg: doublePrecision(),
  leaderboardOptIn: boolean().notNull().default(true),
  createdAt: moment(),
});
