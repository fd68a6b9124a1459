import pg from 'pg';

/** Servers that start together take turns at changing the schema, or they would deadlock. */
export async function withStartUpLock(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // Released when the connection ends, so a killed server holds nobody up.
    await client.query("select pg_advisory_lock(hashtext('chalkline start-up'))");
    await work(client);
  } finally {
    await client.end();
  }
}
