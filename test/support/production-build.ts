import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

const API_FOLDER = fileURLToPath(new URL('../../apps/api', import.meta.url));

export type ProductionBuild = ReturnType<typeof buildIn>;

/** A new folder from which a build finds the server's libraries. */
export async function createBuildFolder() {
  const cache = join(API_FOLDER, 'node_modules/.cache');
  await mkdir(cache, { recursive: true });
  return mkdtemp(join(cache, 'build-'));
}

/** Makes what `npm run build` makes. */
export async function writeBuild(folder: string) {
  const { dist } = buildIn(folder);
  await execa('vite', ['build', '--outDir', dist], { cwd: API_FOLDER, preferLocal: true });
  for (const name of ['package.json', 'drizzle']) {
    await cp(join(API_FOLDER, name), join(folder, name), { recursive: true });
  }
}

export function buildIn(folder: string) {
  return { dist: join(folder, 'dist'), main: join(folder, 'dist/main.js') };
}

export async function buildForProduction() {
  const folder = await createBuildFolder();
  await writeBuild(folder);
  return { ...buildIn(folder), remove: () => rm(folder, { recursive: true }) };
}
