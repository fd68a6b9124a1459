import { probeVideo, turned } from '@chalkline/analysis/video';
import { expect, onTestFinished, test } from 'vitest';
import { FrameStore } from '../../packages/analysis/src/video/frame-store';
import { setDisplayMatrix } from '../support/video-formats';
import { aVideo, ffmpeg, meanDifference, ODD_COLOUR_TAGS, turnedQuarter } from '../support/videos';

async function framesOf(path, turnDegrees = 0) {
  const frames = await FrameStore.open(path, turned(await probeVideo(path), turnDegrees));
  onTestFinished(() => frames.close());
  return frames;
}

test.each([
  ['a quarter turn', [0, 1, -1, 0]],
  ['a quarter turn back', [0, -1, 1, 0]],
  ['a half turn', [-1, 0, 0, -1]],
  ["a front camera's mirrored quarter turn", [0, 1, 1, 0]],
])('a frame marked with %s is turned as a player turns it', async (_, matrix) => {
  const marked = await aVideo();
  await setDisplayMatrix(marked, matrix);
  const played = await ffmpeg(`-i ${marked} -crf 0`);

  const ours = await (await framesOf(marked)).frameAt(0);
  const theirs = await (await framesOf(played)).frameAt(0);

  expect(meanDifference(ours.pixels, theirs.pixels)).toBeLessThan(1);
});

test.each([
  [90, 'transpose=clock'],
  [180, 'hflip,vflip'],
  [270, 'transpose=cclock'],
])('a further turn of %i degrees is clockwise', async (degrees, filter) => {
  const marked = await turnedQuarter(await aVideo());
  const played = await ffmpeg(`-i ${marked} -vf ${filter} -crf 0`);

  const ours = await (await framesOf(marked, degrees)).frameAt(0);
  const theirs = await (await framesOf(played)).frameAt(0);

  expect(meanDifference(ours.pixels, theirs.pixels)).toBeLessThan(1);
});

test.each(ODD_COLOUR_TAGS)('a video tagged with %s is read', async (tag) => {
  const frames = await framesOf(await aVideo({ options: `-bsf:v h264_metadata=${tag}` }));

  expect(await frames.timesBetween(0, 1)).toHaveLength(10);
});

test('sixty frames a second are thinned to fifteen', async () => {
  const frames = await framesOf(await aVideo({ seconds: 2, fps: 60 }));

  expect(await frames.timesBetween(0, 2)).toHaveLength(30);
});

test('a frame keeps its own time where the rate varies', async () => {
  const path = await aVideo({ options: "-vf select='not(between(n,2,7))' -fps_mode vfr -bf 0" });

  expect(await (await framesOf(path)).timesBetween(0, 1)).toEqual([0, 0.1, 0.8, 0.9]);
});

test('time starts at the first frame, though the sound starts earlier', async () => {
  const late = await ffmpeg(
    `-f lavfi -i sine=duration=3 -itsoffset 2 -i ${await aVideo()} -c:v copy`,
  );

  expect(await (await framesOf(late)).timesBetween(0, 0.25)).toEqual([0, 0.1, 0.2]);
});

test('a frame is unchanged by reading another', async () => {
  const frames = await framesOf(await aVideo());
  const first = await frames.frameAt(0);
  const pixels = Buffer.from(first.pixels);

  await frames.frameAt(0.9);

  expect(pixels.equals(first.pixels)).toBe(true);
});

test('work on several frames gives one result a frame, in the order asked for', async () => {
  const frames = await framesOf(await aVideo());

  const times = await frames.mapAt([0.9, 0.19, 0.21, 0.5, 0, 5], ({ seconds }) => seconds);

  expect(times).toEqual([0.9, 0.2, 0.5, 0]);
});
