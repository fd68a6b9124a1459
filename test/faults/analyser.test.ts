import { truncate } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createStallingFfmpeg } from '../stand-ins/stalling-ffmpeg';
import { aFilmedLift, anUploadedLift } from '../support/filmed-lift';
import { aDeployment } from '../support/test-deployment';
import { scratchPath } from '../support/videos';

/** What the real analyser makes of the tests' small video, which has nobody in it. */
const FINISHED = { errorReason: 'no lifter detected' };
const GAVE_UP = { status: 'failed', errorReason: 'service busy' };

/** An API, and a worker whose analysis of one lift has stalled. */
async function aStalledAnalysis(settings = {}) {
  const deployment = await aDeployment();
  const ffmpeg = await createStallingFfmpeg(scratchPath('bin'));
  const [api, worker] = await Promise.all([
    deployment.start('api', settings),
    deployment.start('worker', { ...settings, PATH: ffmpeg.PATH }),
  ]);
  const sam = await api.signUp();
  const lift = await anUploadedLift(sam);
  return { deployment, ffmpeg, worker, sam, lift };
}

test("a killed worker's job runs again, and makes exactly one analysis", async () => {
  const { deployment, ffmpeg, worker, sam, lift } = await aStalledAnalysis();
  await ffmpeg.nextCaller();

  await worker.stop('SIGKILL');
  await ffmpeg.release();
  await deployment.expireJobs();
  await deployment.start('worker');

  expect(await sam.waitForResult(lift.id)).toMatchObject(FINISHED);
  await deployment.waitForJobs();
  expect(await deployment.query('select from analyses')).toHaveLength(1);
});

test('one crash of the analyser costs one attempt', async () => {
  const { ffmpeg, sam, lift } = await aStalledAnalysis();

  process.kill(await ffmpeg.nextCaller(), 'SIGKILL');
  await ffmpeg.release();

  expect(await sam.waitForResult(lift.id)).toMatchObject(FINISHED);
});

test('a video that crashes the analyser three times is "service busy", and others go on', async () => {
  const { ffmpeg, sam, lift } = await aStalledAnalysis();

  for (let crash = 0; crash < 3; crash++) process.kill(await ffmpeg.nextCaller(), 'SIGKILL');

  expect(await sam.waitForResult(lift.id)).toMatchObject(GAVE_UP);
  await ffmpeg.release();
  expect(await aFilmedLift(sam)).toMatchObject(FINISHED);
});

test('a video that hangs the analyser every time is "service busy", and others go on', async () => {
  const { deployment, ffmpeg, sam, lift } = await aStalledAnalysis({
    ANALYSIS_TIMEOUT_SECONDS: '1',
  });

  expect(await sam.waitForResult(lift.id)).toMatchObject(GAVE_UP);

  await ffmpeg.release();
  const patientApi = await deployment.start('api');
  expect(await aFilmedLift(await patientApi.signUp())).toMatchObject(FINISHED);
});

test('a video that the analyser cannot decode is "video damaged"', async () => {
  const { deployment, ffmpeg, sam, lift } = await aStalledAnalysis();
  await ffmpeg.nextCaller();

  await truncate((await deployment.mediaFiles())[0], 100);
  await ffmpeg.release();

  expect((await sam.waitForResult(lift.id)).errorReason).toBe('video damaged');
});

test('on SIGTERM a worker puts its job back, at no cost in attempts', async () => {
  const { deployment, ffmpeg, worker, sam, lift } = await aStalledAnalysis();
  await ffmpeg.nextCaller();

  expect(await worker.stop('SIGTERM')).toBe(0);

  const jobs = await deployment.query(
    "select state, retry_count from pgboss.job where name = 'analysis'",
  );
  expect(jobs).toEqual([{ state: 'created', retry_count: 0 }]);
  await deployment.start('worker');
  expect(await sam.waitForResult(lift.id)).toMatchObject(FINISHED);
});

test('on SIGTERM a playback copy goes back to the queue too', async () => {
  const { deployment, ffmpeg, worker, sam } = await aStalledAnalysis({ ANALYSIS_QUEUE_DEPTH: '1' });
  await ffmpeg.nextCaller();
  // The queue is full, so this video goes straight on to its copy.
  await anUploadedLift(sam);
  await ffmpeg.nextCaller();

  expect(await worker.stop('SIGTERM')).toBe(0);

  const jobs = await deployment.query("select state from pgboss.job where name = 'playback-copy'");
  expect(jobs).toEqual([{ state: 'created' }]);
});
