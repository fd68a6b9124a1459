import { writeFile } from 'node:fs/promises';

import { probeVideo } from '@chalkline/analysis/video';
import { failedReport } from '@chalkline/shared';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { MediaStore } from '../../apps/api/src/infrastructure/media/media-store';
import { WorkSweeper } from '../../apps/api/src/videos/lifecycle/work-sweeper';
import { fixedAnalysis } from '../stand-ins/fixed-analysis';
import { anUploadedLift, download } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';
import { aVideo, ffmpeg, meanDifference, pixelsOf, turnedQuarter } from '../support/videos';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());
afterEach(() => server.clock.reset());

/** Ten seconds that brighten by 20 each second, so that a frame tells its own time. */
const brightening = await ffmpeg(
  '-f lavfi -i color=size=32x32:rate=4:duration=10 -vf geq=16+T*20*219/255:128:128 -g 4',
);
const secondsShownBy = async (path) => (await pixelsOf(path)).at(-1) / 20;

/** Its one rep lasts from 4 s to 6 s. */
function aLateSingle() {
  const { report, track } = fixedAnalysis(3);
  return { report: { ...report, reps: report.reps.slice(2) }, track };
}

async function aPlayableLift(video = brightening, result = aLateSingle()) {
  vi.spyOn(server.analyser, 'analyse').mockResolvedValueOnce(result);
  const lift = await anUploadedLift(sam, {}, video);
  await sam.waitForPlayback(lift.id);
  return lift;
}

const askFor = ({ id }, overlay = false) => sam.post(`/lifts/${id}/clip`, { overlay });
const clipOf = async ({ id }, overlay) => download(await sam.waitForClip(id, overlay));

describe.each([
  ['a plain clip', false],
  ['a drawn clip', true],
])('%s', (_, overlay) => {
  test('starts a second before the set and ends a second after it', async () => {
    const clip = await clipOf(await aPlayableLift(), overlay);

    expect(await secondsShownBy(clip)).toBeCloseTo(3, 0.7);
    expect(Math.floor((await probeVideo(clip)).durationSeconds)).toBe(4);
  });

  test('opens with a picture, not with a gap', async () => {
    const clip = await clipOf(await aPlayableLift(), overlay);

    expect((await probeVideo(clip)).startSeconds).toBe(0);
  });

  test('of a rotated video is upright', async () => {
    const video = await turnedQuarter(await aVideo({ size: '160x90', seconds: 0.3 }));

    const clip = await clipOf(await aPlayableLift(video, fixedAnalysis(1)), overlay);

    const { width, height } = await probeVideo(clip);
    expect(width / height).toBeCloseTo(9 / 16);
  });
});

test('a drawn clip has the skeleton where the track puts it, at that moment', async () => {
  const clip = await clipOf(await aPlayableLift(), true);

  const hip = 3 * (720 * Math.round(0.6 * 720) + Math.round(0.33 * 720));
  const [before, atLiftOff] = [await pixelsOf(clip, 0.75), await pixelsOf(clip, 1)];
  expect(atLiftOff[hip] - before[hip]).toBeGreaterThan(100);
});

test('an edited weight is on the next clip', async () => {
  const lift = await aPlayableLift(await aVideo({ seconds: 0.2 }), fixedAnalysis(1));
  const before = await pixelsOf(await clipOf(lift, true));

  await sam.patch(`/lifts/${lift.id}`, { weightKg: 60 });

  expect(meanDifference(await pixelsOf(await clipOf(lift, true)), before)).toBeGreaterThan(0);
});

test('a video in which no set was found comes out whole', async () => {
  const lift = await aPlayableLift(brightening, {
    report: failedReport('not a deadlift'),
    track: null,
  });

  expect((await probeVideo(await clipOf(lift, true))).durationSeconds).toBeCloseTo(10);
});

test('the first answer is a 202 with the progress', async () => {
  expect(await askFor(await aPlayableLift())).toMatchObject({ status: 202, body: { percent: 0 } });
});

test('two requests at once are both accepted', async () => {
  const lift = await aPlayableLift();

  const answers = await Promise.all([askFor(lift), askFor(lift)]);

  expect(answers.map(({ status }) => status)).toEqual([202, 202]);
});

test('it is a 409 until the video can be played', async () => {
  const analysis = holdNextAnalysis(server);

  expect((await askFor(await anUploadedLift(sam))).status).toBe(409);

  await analysis.release();
});

test('a clip that could not be made is a 503, and asking again starts afresh', async () => {
  const lift = await aPlayableLift();
  await writeFile(server.app.get(MediaStore).playbackPath(lift.videoKey), 'spoilt');
  await askFor(lift);
  await server.waitForJobs();

  expect([(await askFor(lift)).status, (await askFor(lift)).status]).toEqual([503, 202]);
});

test("a video's signature opens no clip", async () => {
  const { url } = await sam.waitForPlayback((await aPlayableLift()).id);

  expect((await fetch(url.replace('/videos/', '/clips/'))).status).toBe(403);
});

describe('a clip that has been made', () => {
  async function aMadeClip() {
    const lift = await aPlayableLift();
    return { ...lift, ...(await sam.waitForClip(lift.id, false)) };
  }

  test('has a URL that expires', async () => {
    const { url } = await aMadeClip();

    server.clock.advanceMinutes(11);

    expect((await fetch(url)).status).toBe(403);
  });

  test('is made again once a new URL would outlast its file', async () => {
    const lift = await aMadeClip();

    server.clock.advanceMinutes(6);

    expect((await askFor(lift)).status).toBe(202);
  });

  test('is swept from the disk', async () => {
    const { videoKey } = await aMadeClip();
    server.clock.advanceMinutes(16);

    await server.app.get(WorkSweeper).sweep();

    const files = (await server.mediaFiles()).filter((path) => path.includes(videoKey));
    expect(files).toEqual([expect.stringContaining('playback')]);
  });

  test('goes with its lift', async () => {
    const { id, videoKey } = await aMadeClip();
    await server.waitForJobs();

    await sam.delete(`/lifts/${id}`);

    expect(await server.tracesOf(videoKey)).toEqual([]);
  });
});
