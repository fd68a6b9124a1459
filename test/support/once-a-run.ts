import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { inject } from 'vitest';

import { waitFor } from './wait-for';

/** The first test file to ask for `name` fills a folder. Any other waits for it, and shares it. */
export async function onceARun(name: string, fill: (folder: string) => Promise<unknown>) {
  const folder = join(inject('runFolder'), name);
  const finished = `${folder}.finished`;
  const isFirst = (await mkdir(folder, { recursive: true })) !== undefined;
  if (isFirst) await fill(folder).finally(() => writeFile(finished, ''));
  await waitFor(name, () => existsSync(finished));
  return folder;
}
