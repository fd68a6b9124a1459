import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

const API_FOLDER = fileURLToPath(new URL('../../apps/api', import.meta.url));

export type ProductionBuild = Awaited<ReturnType<typeof buildForProduction>>;

/** What `npm run build` makes, in a folder of its own from which the same libraries are found. */
export async function buildForProduction() {
  const cache = join(API_FOLDER, 'node_modules/.cache');
  await mkdir(cache, { recursive: true });
  const folder = await mkdtemp(join(cache, 'build-'));
  const dist = join(folder, 'dist');

  await execa('vite', ['build', '--outDir', dist], { cwd: API_FOLDER, preferLocal: true });
  for (const name of ['package.json', 'drizzle']) {
    await cp(join(API_FOLDER, name), join(folder, name), { recursive: true });
  }
  return { dist, main: join(dist, 'main.js'), remove: () => rm(folder, { recursive: true }) };
}
