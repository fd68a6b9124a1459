import { fileURLToPath } from 'node:url';

import { parseProjectEnv } from '@expo/env';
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

/** In development Metro prefers an env file's address to ours, so the app would call that server. */
export function requireNoReleaseServer(app: URL): void {
  const { env, files } = parseProjectEnv(fileURLToPath(app), { mode: 'development' });
  if (env.EXPO_PUBLIC_API_URL === undefined) return;
  throw new Error(
    `The development app would call ${env.EXPO_PUBLIC_API_URL}. Move the release settings from ${files.join(' or ')} to .env.production.local.`,
  );
}
