import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../database/columns';

export const workers = pgTable('workers', { id: uuid().primaryKey(), seenAt: moment() });
