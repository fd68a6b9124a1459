import { truncate, writeFile } from 'node:fs/promises';

import { failedReport, MAX_VIDEO_BYTES, VIDEO_TOO_BIG_MESSAGE } from '@chalkline/shared';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { aFilmedLift, anUploadedLift, smallVideo } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';
import { aVideo, ffmpeg, scratchPath } from '../support/videos';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());

async function aFileOf(text) {
  const path = scratchPath();
  await writeFile(path, text);
  return path;
}

/** Players ignore the zeros that follow the video. */
async function aVideoOfSize(bytes) {
  const path = await aVideo();
  await truncate(path, bytes);
  return path;
}

function aFailedLift() {
  vi.spyOn(server.analyser, 'analyse').mockResolvedValueOnce({
    report: failedReport('video too dark'),
    track: null,
  });
  return aFilmedLift(sam);
}

test('a lift is "analysing" from its upload until its result', async () => {
  const analysis = holdNextAnalysis(server);

  const { id, videoKey } = await anUploadedLift(sam);
  expect(await sam.readLift(id)).toMatchObject({ status: 'analysing', videoKey });

  await analysis.release();
  expect(await sam.waitForResult(id)).toMatchObject({ status: 'analysed', videoKey });
});

test('a video that overshoots the minute by under a second is accepted', async () => {
  const lift = await aFilmedLift(sam, {}, await aVideo({ seconds: 60.8, size: '32x32' }));

  expect(lift.status).toBe('analysed');
});

test('a video of exactly 200 MB is accepted', async () => {
  const lift = await aFilmedLift(sam, {}, await aVideoOfSize(MAX_VIDEO_BYTES));

  expect(lift.status).toBe('analysed');
});

describe('a refused video', () => {
  test.each([
    ['too long', /longer than 60 seconds/, () => aVideo({ seconds: 62, size: '32x32' })],
    ['empty', /empty/, () => aFileOf('')],
    ['text', /not a video/, () => aFileOf('Deadlift, 140 kg, 5 reps')],
    ['only sound', /no picture/, () => ffmpeg('-f lavfi -i sine=duration=1')],
  ])('that is %s gets its cause on the field', async (_what, cause, makeFile) => {
    const { id } = await sam.saveLift();

    const { status, body } = await sam.upload(id, await makeFile());

    expect(status).toBe(422);
    expect(body.fields.video).toMatch(cause);
  });

  test('that is one byte over 200 MB is a 413', async () => {
    const { id } = await sam.saveLift();

    const reply = await sam.upload(id, await aVideoOfSize(MAX_VIDEO_BYTES + 1));

    expect(reply).toMatchObject({ status: 413, body: { message: VIDEO_TOO_BIG_MESSAGE } });
  });

  test('that is missing from the request is refused on the field', async () => {
    const { id } = await sam.saveLift();

    const { body } = await sam.post(`/lifts/${id}/video`, {});

    expect(body.fields.video).toContain('multipart');
  });

  test('leaves the set as it was, and no file', async () => {
    const lift = await sam.saveLift();
    await server.waitForJobs();
    const filesBefore = await server.mediaFiles();

    await sam.upload(lift.id, await aFileOf('not a video'));

    expect(await sam.readLift(lift.id)).toEqual(lift);
    expect(await server.mediaFiles()).toEqual(filesBefore);
  });
});

describe('a second upload', () => {
  test('changes nothing on an analysed lift', async () => {
    const lift = await aFilmedLift(sam);

    const { body } = await sam.upload(lift.id, smallVideo);

    expect(body).toEqual({ videoKey: lift.videoKey });
    expect(await sam.readLift(lift.id)).toEqual(lift);
  });

  test('that races the first is given the same key', async () => {
    const { id } = await sam.saveLift();

    const [first, second] = await Promise.all([
      sam.upload(id, smallVideo),
      sam.upload(id, smallVideo),
    ]);

    expect(second.body).toEqual({ videoKey: first.body.videoKey });
  });

  test('gives a failed lift a fresh analysis', async () => {
    const { id } = await aFailedLift();

    await sam.upload(id, smallVideo);

    expect(await sam.waitForResult(id)).toMatchObject({ status: 'analysed', errorReason: null });
  });

  test('removes the failed video that it replaces', async () => {
    const failed = await aFailedLift();
    await sam.waitForPlayback(failed.id);

    await sam.upload(failed.id, smallVideo);

    expect((await server.mediaFiles()).join()).not.toContain(failed.videoKey);
  });
});
