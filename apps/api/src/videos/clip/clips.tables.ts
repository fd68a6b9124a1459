import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../infrastructure/database/columns';
import { analyses } from '../../lifts/analyses.tables';

/** How far an analysis's plain clip and its drawn one have come. */
export const clips = pgTable(
  'clips',
  {
    id: uuid().primaryKey(),
    analysisId: uuid()
      .notNull()
      .references(() => analyses.id, { onDelete: 'cascade' }),
    overlay: boolean().notNull(),
    /** Such as "140 kg × 5". An edit changes it, and so asks for a new clip. */
    title: text().notNull(),
    status: text({ enum: ['making', 'ready', 'failed'] })
      .notNull()
      .default('making'),
    percent: integer().notNull().default(0),
    updatedAt: moment(),
  },
  (table) => [unique('clips_analysis_id_overlay_unique').on(table.analysisId, table.overlay)],
);
export type ClipRow = typeof clips.$inferSelect;
