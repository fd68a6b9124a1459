import { readFile } from 'node:fs/promises';

import { afterAll, describe, expect, test } from 'vitest';

import { anUploadedLift, playbackCopyOf } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';
import { aVideo, ffmpeg, inspect, turnedQuarter } from '../support/videos';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());

async function aPlaybackUrl() {
  return sam.waitForPlayback((await anUploadedLift(sam)).id);
}

async function streamsOfCopy(video) {
  return (await inspect(await playbackCopyOf(sam, video))).streams;
}

async function frameTimesOf(video) {
  return (await inspect(video)).frames.map((frame) => Number(frame.pts_time).toFixed(3));
}

describe('a playback URL', () => {
  test('is a 404 for a lift with no video', async () => {
    const { id } = await sam.saveLift();

    expect((await sam.get(`/lifts/${id}/video-url`)).status).toBe(404);
  });

  test('is a 409 until the copy exists', async () => {
    const analysis = holdNextAnalysis(server);
    const { id } = await anUploadedLift(sam);

    expect((await sam.get(`/lifts/${id}/video-url`)).status).toBe(409);

    await analysis.release();
  });

  test('serves a range of bytes with no token', async () => {
    const { url } = await aPlaybackUrl();

    const response = await fetch(url, { headers: { range: 'bytes=4-7' } });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(await response.text()).toBe('ftyp');
  });

  test('refuses a range past the end', async () => {
    const { url } = await aPlaybackUrl();

    expect((await fetch(url, { headers: { range: 'bytes=99999999-' } })).status).toBe(416);
  });
});

describe('the playback copy', () => {
  test('replaces the original', async () => {
    const { videoKey } = await anUploadedLift(sam);

    await server.waitForJobs();

    const files = (await server.mediaFiles()).filter((path) => path.includes(videoKey));
    expect(files).toEqual([expect.stringContaining('playback')]);
  });

  test('of a WebM with sound is H.264 alone', async () => {
    const video = await aVideo({ options: '-f lavfi -i sine=duration=1', extension: 'webm' });

    expect(await streamsOfCopy(video)).toMatchObject([{ codec_name: 'h264', pix_fmt: 'yuv420p' }]);
  });

  test.each([
    ['3840x2160', 1280, 720],
    ['1080x1920', 720, 1280],
    ['1000x1000', 720, 720],
    ['320x240', 320, 240],
  ])('of %s is %i by %i', async (size, width, height) => {
    const video = await aVideo({ size, seconds: 0.2, options: '-preset ultrafast' });

    expect(await streamsOfCopy(video)).toMatchObject([{ width, height }]);
  });

  test('of a rotated clip is stored upright', async () => {
    const video = await turnedQuarter(await aVideo({ size: '160x90' }));

    const [stream] = await streamsOfCopy(video);

    expect(stream).toMatchObject({ width: 90, height: 160 });
    expect(stream.side_data_list).toBeUndefined();
  });

  test.each(['arib-std-b67', 'smpte2084'])(
    'of 10-bit HEVC in %s has ordinary colour',
    async (transfer) => {
      const video = await aVideo({
        options: `-vf setparams=color_trc=${transfer}
        -c:v libx265 -pix_fmt yuv420p10le -x265-params log-level=none`,
        extension: 'mov',
      });

      expect(await streamsOfCopy(video)).toMatchObject([
        {
          codec_name: 'h264',
          pix_fmt: 'yuv420p',
          color_transfer: 'bt709',
          color_primaries: 'bt709',
        },
      ]);
    },
  );

  test('keeps the time of every frame at a variable frame rate', async () => {
    const video = await aVideo({
      seconds: 2,
      fps: 30,
      options: "-vf select='lt(mod(n,7),3)' -fps_mode vfr",
    });

    const copy = await playbackCopyOf(sam, video);

    expect(await frameTimesOf(copy)).toEqual(await frameTimesOf(video));
  });

  test('of a clip trimmed on the phone begins at the cut', async () => {
    const trimmed = await ffmpeg(`-ss 1 -i ${await aVideo({ seconds: 2, fps: 4 })} -c copy`);

    const copy = await playbackCopyOf(sam, trimmed);

    expect(await frameTimesOf(copy)).toEqual(['0.000', '0.250', '0.500', '0.750']);
  });

  test('of 120 frames a second has 30', async () => {
    const copy = await playbackCopyOf(sam, await aVideo({ seconds: 1, fps: 120 }));

    expect(await frameTimesOf(copy)).toHaveLength(30);
  });

  test('has its index first, so that it plays before it has all arrived', async () => {
    const bytes = await readFile(await playbackCopyOf(sam, await aVideo()));

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });
});
