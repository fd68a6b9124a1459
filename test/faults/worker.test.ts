import { expect, test } from 'vitest';

import { createStallingFfmpeg } from '../stand-ins/stalling-ffmpeg';
import { anUploadedLift } from '../support/filmed-lift';
import { aDeployment } from '../support/test-deployment';
import { scratchPath } from '../support/videos';

/** What the real analyser makes of the tests' small video, which has nobody in it. */
const FINISHED = { errorReason: 'no lifter detected' };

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
