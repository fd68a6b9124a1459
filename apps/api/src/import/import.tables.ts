import type { Variant } from '@chalkline/shared';
import {
  boolean,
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
    /** The same for the sets of one import. Null for a set that was deleted under version 1.0. */
    importId: uuid(),
    performedAt: date().notNull(),
    weightKg: doublePrecision().notNull(),
    reps: integer().notNull(),
    /** Its name in the file. Null where version 1.0 imported it, with no variant, RPE or warm-up. */
    exercise: text(),
    variant: text().$type<Variant>().notNull().default('conventional'),
    warmUp: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.liftId] })],
);
