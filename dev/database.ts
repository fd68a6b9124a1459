import pg from 'pg';

const LOCAL_SERVER_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** The PostgreSQL server on which development and the tests make databases of their own. */
export function databaseServerUrl(): string {
  return process.env.DATABASE_URL ?? LOCAL_SERVER_URL;
}

/** Makes the database unless it exists, and gives its address. */
export async function createDatabase(name: string): Promise<string> {
  const serverUrl = databaseServerUrl();
  const found = await queryOnce(serverUrl, 'select from pg_database where datname = $1', [name]);
  if (found.length === 0) {
    // A server that was set up with no locale would otherwise make it ASCII.
    await queryOnce(
      serverUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return withDatabase(serverUrl, name);
}

export async function dropDatabase(name: string): Promise<void> {
  await queryOnce(
    databaseServerUrl(),
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}

/** Not done with `URL`, which refuses a socket's address such as `postgres://me@/db?host=/run`. */
function withDatabase(serverUrl: string, name: string): string {
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs one statement on a connection of its own, and gives its rows. */
export async function queryOnce<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}
