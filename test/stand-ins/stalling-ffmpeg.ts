import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';

import which from 'which';

import { waitFor } from '../support/wait-for';

/** An ffmpeg that waits to be released, which holds a real analysis at a known point. */
export async function createStallingFfmpeg(folder: string) {
  const callers = join(folder, 'callers');
  await mkdir(callers, { recursive: true });
  const script = `#!/bin/sh
if [ "$1" != -version ] && touch "${callers}/$PPID" 2>/dev/null; then
  while [ -d "${callers}" ]; do sleep 0.1; done
fi
exec "${await which('ffmpeg')}" "$@"
`;
  await writeFile(join(folder, 'ffmpeg'), script, { mode: 0o755 });

  return {
    /** For the server's environment. */
    PATH: folder + delimiter + process.env.PATH,
    /** The id of the next process that stalls. */
    async nextCaller() {
      const pid = await waitFor('ffmpeg to be called', async () => (await readdir(callers))[0]);
      await rm(join(callers, pid));
      return Number(pid);
    },
    release: () => rm(callers, { recursive: true, force: true, maxRetries: 3 }),
  };
}
