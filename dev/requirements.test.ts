import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, onTestFinished, test } from 'vitest';

import { requireNoReleaseServer } from './requirements';

async function anAppWithItsServerIn(envFile) {
  const folder = await mkdtemp(join(tmpdir(), 'chalkline-env-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, envFile), 'EXPO_PUBLIC_API_URL=https://api.example.com');
  return pathToFileURL(folder);
}

test('development does not read the release settings', async () => {
  const app = await anAppWithItsServerIn('.env.production.local');

  expect(() => requireNoReleaseServer(app)).not.toThrow();
});

test.each(['.env', '.env.local'])('development refuses a server named in %s', async (envFile) => {
  const app = await anAppWithItsServerIn(envFile);

  expect(() => requireNoReleaseServer(app)).toThrow(`${envFile} to .env.production.local`);
});
