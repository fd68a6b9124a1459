import { readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { probeVideo } from '@chalkline/analysis/video';
import { expect, onTestFinished, test, vi } from 'vitest';
import { aVideo, ffmpeg, scratchPath, turnedQuarter } from '../support/videos';

async function aFileOf(text) {
  const path = scratchPath();
  await writeFile(path, text);
  return path;
}

function twoFramesOf(size, rate) {
  return ffmpeg(`-f lavfi -i color=size=${size}:rate=${rate} -frames:v 2 -preset ultrafast`);
}

async function cutInHalf(path) {
  await truncate(path, Math.floor((await stat(path)).size / 2));
  return path;
}

async function withUnknownCodec(path) {
  return aFileOf(Buffer.from((await readFile(path, 'latin1')).replaceAll('avc', 'xyz'), 'latin1'));
}

/** As a broken download leaves it: the full length, with only the start filled in. */
async function mostlyZeros(path) {
  const bytes = await readFile(path);
  return aFileOf(bytes.fill(0, Math.floor(bytes.length / 3)));
}

test('a video gives its length and size', async () => {
  const video = await probeVideo(await aVideo({ seconds: 2, size: '90x160' }));

  expect(video).toMatchObject({
    durationSeconds: expect.closeTo(2),
    width: 90,
    height: 160,
    hdr: null,
  });
});

test("a rotated video's size is the upright one", async () => {
  const path = await turnedQuarter(await aVideo({ size: '160x90' }));

  expect(await probeVideo(path)).toMatchObject({ width: 90, height: 160 });
});

test('pixels that are not square widen the picture', async () => {
  const path = await aVideo({ size: '90x160', options: '-vf setsar=2' });

  expect(await probeVideo(path)).toMatchObject({ width: 180, height: 160 });
});

test('a WebM with no duration in its header still has a length', async () => {
  const path = await aVideo({ seconds: 2, options: '-live 1', extension: 'webm' });

  expect((await probeVideo(path)).durationSeconds).toBeCloseTo(2);
});

test('a clip trimmed without re-encoding is as long as what plays', async () => {
  const trimmed = await ffmpeg(`-ss 3 -i ${await aVideo({ seconds: 5 })} -c copy`);

  expect((await probeVideo(trimmed)).durationSeconds).toBeCloseTo(2);
});

test("an iPhone's HLG counts as HDR", async () => {
  const path = await aVideo({ options: '-vf setparams=color_trc=arib-std-b67' });

  expect((await probeVideo(path)).hdr).toBe('hlg');
});

test.each([
  ['4096x2160', 60],
  ['1920x1080', 240],
])('%s at %i frames a second is accepted', async (size, rate) => {
  const video = await probeVideo(await twoFramesOf(size, rate));

  expect(video.framesPerSecond).toBeCloseTo(rate, 0);
});

test.each([
  ['an empty file', () => aFileOf(''), 'is empty'],
  ['a text file', () => aFileOf('140 kg for five'), 'not a video'],
  ['an AVI', () => aVideo({ extension: 'avi' }), 'Use MP4, MOV or WebM'],
  ['an MP4 cut before its index', async () => cutInHalf(await aVideo()), 'cut short'],
  [
    'an MP4 cut after its index',
    async () => cutInHalf(await aVideo({ seconds: 5, options: '-movflags +faststart' })),
    'cut short',
  ],
  [
    'a WebM cut in half',
    async () => cutInHalf(await aVideo({ seconds: 3, extension: 'webm' })),
    'cut short',
  ],
  ['an unknown codec', async () => withUnknownCodec(await aVideo()), 'damaged'],
  [
    'an MP4 of mostly zeros',
    async () => mostlyZeros(await aVideo({ seconds: 5, options: '-movflags +faststart' })),
    'damaged',
  ],
  [
    'a WebM of mostly zeros',
    async () => mostlyZeros(await aVideo({ seconds: 3, extension: 'webm' })),
    'damaged',
  ],
  [
    '4K at 120 frames a second',
    () => twoFramesOf('3840x2160', 120),
    'lower resolution or frame rate',
  ],
  ['sound alone', () => ffmpeg('-f lavfi -i sine=duration=1'), 'no picture'],
  ['one frame', () => aVideo({ options: '-frames:v 1' }), 'single picture'],
  ['a frame wider than 4K', () => aVideo({ size: '5000x16' }), 'larger than 4K'],
  ['an 8K frame', () => twoFramesOf('7680x4320', 10), 'larger than 4K'],
  [
    'an HLS playlist',
    async () =>
      aFileOf(`#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${await aVideo()}\n#EXT-X-ENDLIST`),
    'playlist',
  ],
  [
    'a concat playlist',
    async () => aFileOf(`ffconcat version 1.0\nfile ${await aVideo()}`),
    'playlist',
  ],
])('%s is refused with its cause', async (_, makeFile, cause) => {
  await expect(probeVideo(await makeFile())).rejects.toMatchObject({
    name: 'UnreadableVideoError',
    message: expect.stringContaining(cause),
  });
});

test('a missing ffprobe is not blamed on the video', async () => {
  const path = await aVideo();
  vi.stubEnv('PATH', '');
  onTestFinished(() => vi.unstubAllEnvs());

  await expect(probeVideo(path)).rejects.toMatchObject({ code: 'ENOENT' });
});
