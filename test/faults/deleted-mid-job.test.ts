import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { createStallingFfmpeg } from '../stand-ins/stalling-ffmpeg';
import { anUploadedLift } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';
import { scratchPath } from '../support/videos';
import { waitFor } from '../support/wait-for';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => vi.unstubAllEnvs());

const DELETIONS = [
  ['a lift', (lift) => `/lifts/${lift.id}`],
  ['an account', () => '/me'],
];

test.each(DELETIONS)(
  '%s deleted mid-analysis leaves no result, row or file',
  async (_what, pathOf) => {
    const sam = await server.signUp();
    const analysis = holdNextAnalysis(server);
    const lift = await anUploadedLift(sam);
    await analysis.started();

    await sam.delete(pathOf(lift));
    await analysis.release();
    await server.waitForJobs();

    expect(await server.query('select from analyses')).toEqual([]);
    expect(await server.tracesOf(lift.videoKey)).toEqual([]);
  },
);

test.each(DELETIONS)('%s deleted while its copy is made leaves no file', async (_what, pathOf) => {
  const sam = await server.signUp();
  const ffmpeg = await createStallingFfmpeg(scratchPath('bin'));
  vi.stubEnv('PATH', ffmpeg.PATH);
  const lift = await anUploadedLift(sam);
  await ffmpeg.nextCaller();

  await sam.delete(pathOf(lift));
  await ffmpeg.release();
  await server.waitForJobs();

  expect(await server.mediaFiles()).toEqual([]);
});

test.each(DELETIONS)('%s deleted mid-analysis frees the analyser', async (_what, pathOf) => {
  const sam = await server.signUp();
  let isRunning = false;
  vi.spyOn(server.analyser, 'analyse').mockImplementationOnce((_path, { signal }) => {
    isRunning = true;
    return sleep(3_600_000, null, { signal });
  });
  const lift = await anUploadedLift(sam);
  await waitFor('the analysis to start', () => isRunning);

  await sam.delete(pathOf(lift));

  expect((await server.jobEnded({ liftId: lift.id })).outcome).toBe('cancelled');
});
