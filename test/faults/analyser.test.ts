import { truncate } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createStallingFfmpeg } from '../stand-ins/stalling-ffmpeg';
import { aFilmedLift, anUploadedLift } from '../support/filmed-lift';
import { aDeployment } from '../support/test-deployment';
import { scratchPath } from '../support/videos';

/** What the real analyser makes of the tests' small video, which has nobody in it. */
const FINISHED = { errorReason: 'no lifter detected' };
const GAVE_UP = { status: 'failed', errorReason: 'service busy' };

/** A server whose analysis of one lift has stalled. */
async function aStalledAnalysis(settings = {}) {
  const deployment = await aDeployment();
  const ffmpeg = await createStallingFfmpeg(scratchPath('bin'));
  const server = await deployment.start('all', { ...settings, PATH: ffmpeg.PATH });
  const sam = await server.signUp();
  return { deployment, ffmpeg, sam, lift: await anUploadedLift(sam) };
}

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
