import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { VideoStates } from '../../apps/api/src/videos/lifecycle/video-states';
import { databaseServerUrl, queryOnce } from '../../dev/database';
import { aDatabaseLink } from '../stand-ins/database-link';
import { startSmtpInbox } from '../stand-ins/smtp-inbox';
import { createStallingFfmpeg } from '../stand-ins/stalling-ffmpeg';
import { anUploadedLift } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { aLift, anEmail } from '../support/lifter';
import { aServer } from '../support/one-test-server';
import { aDeployment } from '../support/test-deployment';
import { scratchPath } from '../support/videos';
import { waitFor } from '../support/wait-for';

/** Drops every connection to the deployment's database and refuses new ones. Gives the cure. */
async function takeDatabaseDown({ databaseName }) {
  const run = (text) => queryOnce(databaseServerUrl(), text);
  await run(`alter database ${databaseName} allow_connections false`);
  await run(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}'`,
  );
  return () => run(`alter database ${databaseName} allow_connections true`);
}

describe('while the database is down', () => {
  test('every request is a 503, and none a 401', async () => {
    const deployment = await aDeployment();
    const sam = await (await deployment.start('api')).signUp();

    await takeDatabaseDown(deployment);

    const replies = await Promise.all([
      sam.get('/health'),
      sam.get('/lifts'),
      sam.post('/lifts', aLift()),
      sam.post('/auth/sign-out'),
      sam.post('/auth/email/start', { email: sam.email }),
      sam.post('/auth/email/verify', { email: sam.email, code: '000000' }),
    ]);
    expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([503]));
  });

  test('writes that were under way fail cleanly, and work again with no restart', async () => {
    const deployment = await aDeployment();
    const sam = await (await deployment.start('api', { DATABASE_POOL_SIZE: '1' })).signUp();
    const lift = aLift();
    const blocker = new pg.Client(deployment.databaseUrl).on('error', () => undefined);
    await blocker.connect();
    await blocker.query('begin; lock table lifts');
    const saving = sam.post('/lifts', lift);
    await waitFor(
      'the save to block',
      async () =>
        (
          await blocker.query(
            "select from pg_locks where relation = 'lifts'::regclass and not granted",
          )
        ).rowCount,
    );

    const bringBack = await takeDatabaseDown(deployment);
    expect((await saving).status).toBe(503);
    await bringBack();

    expect((await sam.post('/lifts', lift)).status).toBe(201);
  });

  test('an analysis that ends is stored afterwards, at no cost in attempts', async () => {
    const server = await aServer();
    const sam = await server.signUp();
    const analysis = holdNextAnalysis(server);
    const { id } = await anUploadedLift(sam);
    await analysis.started();
    const storeResult = vi.spyOn(server.app.get(VideoStates), 'storeResult');

    const bringBack = await takeDatabaseDown(server);
    await analysis.release();
    await waitFor('storing to fail', () => storeResult.mock.calls.length > 1);
    await bringBack();

    expect((await sam.waitForResult(id)).status).toBe('analysed');
    expect(server.analyser.analyse).toHaveBeenCalledOnce();
  });

  test('a copy that ends is made again afterwards, long before its 15 minutes are up', async () => {
    const server = await aServer();
    const sam = await server.signUp();
    const analysis = holdNextAnalysis(server);
    const { id } = await anUploadedLift(sam);
    const ffmpeg = await createStallingFfmpeg(scratchPath('bin'));
    vi.stubEnv('PATH', ffmpeg.PATH);
    onTestFinished(() => vi.unstubAllEnvs());
    await analysis.release();
    await ffmpeg.nextCaller();

    const bringBack = await takeDatabaseDown(server);
    await ffmpeg.release();
    await server.jobEnded({ queue: 'playback-copy', outcome: 'failed' });
    await bringBack();

    expect(await sam.waitForPlayback(id)).toHaveProperty('url');
  });
});

describe('while the database stalls', () => {
  async function aStalledServer() {
    const deployment = await aDeployment();
    const link = await aDatabaseLink(deployment.databaseUrl);
    const server = await deployment.start('api', { DATABASE_URL: link.url });
    await server.visitor.get('/health');
    link.stall();
    return server;
  }

  test('/health is a 503', async () => {
    const { visitor } = await aStalledServer();

    expect((await visitor.get('/health')).status).toBe(503);
  });

  test('SIGTERM ends the process without waiting for its query', async () => {
    const server = await aStalledServer();
    await server.visitor.get('/health');

    expect(await server.stop('SIGTERM')).toBe(1);
  });
});

test('while the mail server is down a code is a 503, and afterwards it is sent', async () => {
  const deployment = await aDeployment();
  const downInbox = await startSmtpInbox();
  const { visitor } = await deployment.start('api', { SMTP_URL: downInbox.url });
  const askForCode = () => visitor.post('/auth/email/start', { email: anEmail() });

  await downInbox.close();
  expect(await askForCode()).toMatchObject({
    status: 503,
    body: { message: 'The e-mail could not be sent. Try again shortly.' },
  });

  const inbox = await startSmtpInbox(downInbox.port);
  onTestFinished(() => inbox.close());
  expect((await askForCode()).status).toBe(204);
});
