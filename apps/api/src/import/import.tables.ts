import {
  date,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';

/** Each set as its file gave it, so that the next import knows it after an edit or a delete. */
export const importedSets = pgTable(
  'imported_sets',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    liftId: uuid().notNull(),
    performedAt: date().notNull(),
    weightKg: doublePrecision().notNull(),
    reps: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.liftId] })],
);
