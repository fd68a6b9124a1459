import which from 'which';

import { createDatabase } from './database';

export async function requireFfmpeg(): Promise<void> {
  await Promise.all([which('ffmpeg'), which('ffprobe')]).catch((cause: unknown) => {
    throw new Error('Chalkline needs ffmpeg and ffprobe on the PATH: install ffmpeg first.', {
      cause,
    });
  });
}

/** Makes the database if need be, and gives its address. */
export function requireDatabase(name: string): Promise<string> {
  return createDatabase(name).catch((cause: unknown) => {
    throw new Error(
      `Chalkline needs a running PostgreSQL server: start one, and put its address in DATABASE_URL (${String(cause)}).`,
      { cause },
    );
  });
}
