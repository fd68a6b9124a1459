import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { PHONE_APP, runExpo } from '../../dev/expo';
import { scratchPath } from '../support/videos';
import { COLD_BUNDLE_MS } from '../support/wait-for';

const folder = scratchPath('bundles');

beforeAll(async () => {
  const command = ['export', '--source-maps', '--output-dir', folder];
  await runExpo(command, { app: PHONE_APP, apiUrl: 'https://api.invalid' });
}, COLD_BUNDLE_MS);

/** The project's own files in a platform's release bundle. */
async function bundledFiles(platform) {
  const scripts = join(folder, '_expo/static/js', platform);
  const mapName = (await readdir(scripts)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(join(scripts, mapName), 'utf8'));
  return sources.filter((path) => !path.includes('node_modules'));
}

test.each(['ios', 'android'])(
  'the %s bundle holds nothing from dev/ or test/',
  async (platform) => {
    const files = await bundledFiles(platform);

    expect(files).toContain('/apps/mobile/src/device/phone.ts');
    expect(files.filter((path) => /\/(dev|test)\/|\.test\./.test(path))).toEqual([]);
  },
);
