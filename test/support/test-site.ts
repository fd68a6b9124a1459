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
  // Hidden, as development's is.
  const mediaDir = await mkdtemp(join(tmpdir(), '.chalkline-media-'));
  const query = (text: string, values?: unknown[]) => queryOnce(databaseUrl, text, values);

  /** The path of every file in the media folder. */
  async function mediaFiles() {
    const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map((file) => join(file.parentPath, file.name));
  }

  /** Every row of every table, as text. */
  async function allRows(): Promise<string[]> {
    const tables = await query(
      "select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')",
    );
    const selects = tables.map(
      ({ name }) => `select '${name} ' || whole::text as text from ${name} whole`,
    );
    return (await query(selects.join(' union all '))).map((row) => row.text);
  }

  /** The jobs that lifters have caused, as against scheduled ones. */
  async function countJobs() {
    return (await query("select from pgboss.job where data ?| array['videoKey', 'userId']")).length;
  }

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

    query,
    mediaFiles,

    /** The rows, jobs and file names that hold any of these texts. */
    async tracesOf(...texts: string[]) {
      const everything = [...(await allRows()), ...(await mediaFiles())];
      return everything.filter((trace) => texts.some((text) => trace.includes(text)));
    },

    /** Stands for the many further requests that would use up what has been counted of a limit. */
    useUp: ({ name, uses }: { name: string; uses: number }) =>
      query('update rate_limits set points = $1 where key like $2', [uses, `${name}:%`]),

    /** Moves every rate limit on by this long. */
    passHours: (hours: number) =>
      query('update rate_limits set expire = expire - $1', [hours * 3_600_000]),

    countJobs,
    waitForJobs: () => waitFor('the job queue to empty', async () => (await countJobs()) === 0),

    /** Makes a schedule fall due now, and waits for a worker to run it. */
    async runSchedule(name: string) {
      const [job] = await query(
        'insert into pgboss.job (name) select name from pgboss.schedule where name = $1 returning id',
        [name],
      );
      if (!job) throw new Error(`Nothing is scheduled as ${name}.`);
      await waitFor(
        name,
        async () => (await query('select from pgboss.job where id = $1', [job.id])).length === 0,
      );
    },

    /** Skips the wait until the running jobs are presumed lost. */
    expireJobs: () =>
      query("update pgboss.job set started_on = started_on - expire_in where state = 'active'"),

    async remove() {
      await dropDatabase(databaseName);
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
