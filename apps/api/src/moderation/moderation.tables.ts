import type { BoardCategory, RowReportReason } from '@chalkline/shared';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/auth.tables';
import { moment } from '../infrastructure/database/columns';
import { lifts } from '../lifts/lifts.tables';

/** The reports that wait for the operator. Dealing with one deletes it. */
export const rowReports = pgTable(
  'row_reports',
  {
    /** The lifter who is reported. */
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reporterId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text().$type<RowReportReason>().notNull(),
    category: text().$type<BoardCategory>().notNull(),
    periodKey: text().notNull(),
    /** As it was when reported. */
    displayName: text().notNull(),
    /** Null in a report of a name or of a total. */
    liftId: uuid().references(() => lifts.id, { onDelete: 'cascade' }),
    createdAt: moment(),
  },
  (table) => [
    primaryKey({
      name: 'row_reports_pk',
      columns: [table.userId, table.reporterId, table.reason, table.category, table.periodKey],
    }),
    index().on(table.reporterId),
    index().on(table.liftId),
  ],
);
