import { cp, readFile } from 'node:fs/promises';

import { startTestServer } from '../support/test-server';
import { createTestSite } from '../support/test-site';

const AUTH_SECRET = 'known to all, so for this test data only';

export const dataFile = (path: string) => new URL(`data/${path}`, import.meta.url);
const readText = (path: string) => readFile(dataFile(path), 'utf8');

export const answers = JSON.parse(await readText('answers.json'));
export const phoneStores = JSON.parse(await readText('phone/stores.json'));
export const samsSignIn = JSON.parse(phoneStores.keychain['sign-in']);

/** Today's server on a copy of the first release's data. Its worker has not started. */
export async function startUpgradedServer() {
  const site = await createTestSite();
  // Lines that begin with a backslash are commands for psql.
  await site.query((await readText('database.sql')).replace(/^\\.*/gm, ''));
  await cp(dataFile('media'), site.mediaDir, { recursive: true });
  // Sessions and jobs go by the real date.
  await site.query("update sessions set expires_at = now() + interval '1 day'");
  await site.query("update pgboss.job set start_after = now(), keep_until = 'infinity'");

  const server = await startTestServer({ site, worker: false, settings: { AUTH_SECRET } });
  server.clock.set('2025-04-02T20:00:00Z');
  return server;
}
