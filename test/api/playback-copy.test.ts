import { readFile } from 'node:fs/promises';

import { probeVideo } from '@chalkline/analysis/video';
import { describe, expect, test } from 'vitest';

import { writePlaybackCopy } from '../../apps/api/src/videos/playback/playback-copy';
import {
  aVideo,
  ffmpeg,
  inspect,
  meanDifference,
  ODD_COLOUR_TAGS,
  pixelsOf,
  scratchPath,
  turnedQuarter,
} from '../support/videos';

async function copyOf(video, options) {
  const copy = scratchPath();
  await writePlaybackCopy(video, copy, options);
  return copy;
}

async function streamsOfCopy(video) {
  return (await inspect(await copyOf(video))).streams;
}

async function frameTimesOf(video) {
  return (await inspect(video)).frames.map((frame) => Number(frame.pts_time).toFixed(3));
}

describe.each([
  ['that plays as it is', ''],
  ['that has to be encoded again', '-pix_fmt yuv422p'],
])('the copy of a video %s', (_, format) => {
  test('has no sound', async () => {
    const video = await aVideo({ options: `-f lavfi -i sine=duration=1 ${format}` });

    expect(await streamsOfCopy(video)).toMatchObject([{ codec_name: 'h264', pix_fmt: 'yuv420p' }]);
  });

  test('has no metadata, whether of the file, the track or the frames', async () => {
    const note = `h264_metadata=sei_user_data=${'1'.repeat(32)}+SECRET`;
    const tags = `-metadata title=SECRET -metadata:s:v handler_name=SECRET -bsf:v ${note}`;

    const copy = await copyOf(await aVideo({ options: `${tags} ${format}` }));

    expect((await readFile(copy)).includes('SECRET')).toBe(false);
  });

  test.each([
    [0, 'null'],
    [90, 'transpose=clock'],
    [270, 'transpose=cclock'],
  ])('plays turned by its flag and by %i degrees more', async (turnDegrees, filter) => {
    const video = await turnedQuarter(await aVideo({ options: format }));
    const upright = await ffmpeg(`-i ${video} -vf ${filter} -crf 0 -pix_fmt yuv420p`);

    const copy = await copyOf(video, { turnDegrees });

    expect(meanDifference(await pixelsOf(copy), await pixelsOf(upright))).toBeLessThan(8);
  });

  test('starts with its first frame, though the sound started earlier', async () => {
    const picture = await aVideo({ fps: 4, options: format });
    const late = await ffmpeg(`-f lavfi -i sine=duration=3 -itsoffset 2 -i ${picture} -c:v copy`);

    expect(await frameTimesOf(await copyOf(late))).toEqual(['0.000', '0.250', '0.500', '0.750']);
  });
});

describe('the playback copy', () => {
  test("of the app's own recording has the very same pixels", async () => {
    const video = await aVideo();

    expect(meanDifference(await pixelsOf(await copyOf(video)), await pixelsOf(video))).toBe(0);
  });

  test('of a video with few keyframes gains enough to seek in', async () => {
    const copy = await copyOf(await aVideo({ seconds: 4, fps: 30 }));

    expect((await probeVideo(copy)).encoding.longestKeyframeGapSeconds).toBeCloseTo(1);
  });

  test.each(ODD_COLOUR_TAGS)('of a video tagged with %s shows the same picture', async (tag) => {
    const video = await aVideo({ options: `-bsf:v h264_metadata=${tag}` });

    const copy = await copyOf(video);

    expect(meanDifference(await pixelsOf(copy), await pixelsOf(await aVideo()))).toBeLessThan(15);
  });

  // A grey card is 38% of the signal in either: 26 nits, or 13% of white.
  test.each(['arib-std-b67', 'smpte2084'])('of a grey card in %s is mid grey', async (transfer) => {
    const video = await ffmpeg(
      `-f lavfi -i color=0x616161:64x64:d=0.2 -vf setparams=color_trc=${transfer} -color_trc ${transfer}`,
    );

    const [red, green, blue] = await pixelsOf(await copyOf(video));

    expect([red, green, blue]).toEqual(Array(3).fill(expect.closeTo(108, -1)));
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

    const copy = await copyOf(video);

    expect(await frameTimesOf(copy)).toEqual(await frameTimesOf(video));
  });

  test('of a clip trimmed on the phone begins at the cut', async () => {
    const trimmed = await ffmpeg(`-ss 1 -i ${await aVideo({ seconds: 2, fps: 4 })} -c copy`);

    const copy = await copyOf(trimmed);

    expect(await frameTimesOf(copy)).toEqual(['0.000', '0.250', '0.500', '0.750']);
  });

  test('of 120 frames a second has 30', async () => {
    const copy = await copyOf(await aVideo({ seconds: 1, fps: 120 }));

    expect(await frameTimesOf(copy)).toHaveLength(30);
  });

  test('has its index first, so that it plays before it has all arrived', async () => {
    const bytes = await readFile(await copyOf(await aVideo()));

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });
});
