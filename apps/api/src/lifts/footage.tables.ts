import type { Fingerprint } from '@chalkline/analysis/fingerprint';
import {
  bigint,
  date,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';

// Footage is one filming of a set. Every video made from it, whoever sent it, has its `footageId`.
// These rows outlive a lift, so that deleting one frees no video for a later day. They go with the
// account.

/** The lifter and the day for which some footage first earned the Verified mark. */
export const footageClaims = pgTable(
  'footage_claims',
  {
    footageId: uuid().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    performedAt: date().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const fingerprints = pgTable(
  'fingerprints',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    footageId: uuid().notNull(),
    fingerprint: json().$type<Fingerprint>().notNull(),
  },
  (table) => [unique('fingerprints_user_id_footage_id_unique').on(table.userId, table.footageId)],
);

export const fingerprintKeys = pgTable(
  'fingerprint_keys',
  {
    key: bigint({ mode: 'number' }).notNull(),
    fingerprintId: bigint({ mode: 'number' })
      .notNull()
      .references(() => fingerprints.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.fingerprintId] }),
    index().on(table.fingerprintId),
  ],
);
