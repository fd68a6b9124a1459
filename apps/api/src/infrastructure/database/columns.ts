import type { NotNull } from 'drizzle-orm';
import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A column for a moment in time. */
export function moment(): NotNull<PgTimestampBuilderInitial<''>> {
  return timestamp({ withTimezone: true }).notNull();
}
