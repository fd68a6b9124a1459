import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { withStartUpLock } from './infrastructure/database/start-up-lock';

/** Beside both src/ and dist/, so the one path serves the source and the build. */
const MIGRATIONS_FOLDER = fileURLToPath(new URL('../drizzle', import.meta.url));

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withStartUpLock(databaseUrl, (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER }),
  );
}
