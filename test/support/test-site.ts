import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDatabase, dropDatabase, queryOnce } from '../../dev/database';
import { APPLE_BUNDLE_ID } from '../stand-ins/apple';
import { waitFor } from './wait-for';

export type TestSite = Awaited<ReturnType<typeof createTestSite>>;

/** A throwaway database and media folder, and the settings of any server that runs on them. */
export async function createTestSite() {
  const databaseName = `chalkline_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName);
  const mediaDir = await mkdtemp(join(tmpdir(), 'chalkline-media-'));
  return {
    databaseName,
    databaseUrl,
    mediaDir,
    environment: {
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'Chalkline <hello@example.com>',
      MEDIA_DIR: mediaDir,
      PUBLIC_URL: 'http://api.invalid',
      HOST: '127.0.0.1',
      PORT: '0',
      APPLE_BUNDLE_ID,
      // Test files run side by side on one PostgreSQL server.
      DATABASE_POOL_SIZE: '4',
      ANALYSERS: '1',
    },

    query: (text: string, values?: unknown[]) => queryOnce(databaseUrl, text, values),

    /** The path of every file in the media folder. */
    async mediaFiles() {
      const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((file) => join(file.parentPath, file.name));
    },

    waitForVideoJobs: () =>
      waitFor('every video to be dealt with', async () => {
        const jobs = await queryOnce(databaseUrl, "select from pgboss.job where data ? 'videoKey'");
        return jobs.length === 0;
      }),

    async remove() {
      await dropDatabase(databaseName);
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
