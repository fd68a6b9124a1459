import type { FailureReason, StoredReport, Track } from '@chalkline/shared';
import { boolean, doublePrecision, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../infrastructure/database/columns';
import { lifts } from './lifts.tables';

export const analyses = pgTable('analyses', {
  id: uuid().primaryKey().defaultRandom(),
  liftId: uuid()
    .notNull()
    .unique('analyses_lift_id_unique')
    .references(() => lifts.id, { onDelete: 'cascade' }),
  // These five repeat the report, so that listing a log opens none.
  overall: integer(),
  detectedReps: integer().notNull(),
  partlySeen: boolean().notNull(),
  fastestRepMps: doublePrecision(),
  errorReason: text().$type<FailureReason>(),
  /** The scores, the tips and each rep's feedback, which are only ever read together. */
  report: json().$type<StoredReport>().notNull(),
  track: json().$type<Track>(),
  createdAt: moment(),
});
