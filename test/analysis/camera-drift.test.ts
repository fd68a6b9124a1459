import { probeVideo } from '@chalkline/analysis/video';
import { expect, test } from 'vitest';
import { driftAt } from '../../packages/analysis/src/reps/motion';
import { followPatches } from '../../packages/analysis/src/tracking/follow-patches';
import { FrameStore } from '../../packages/analysis/src/video/frame-store';
import { ffmpeg } from '../support/videos';

/** A still, blotchy wall, a little larger than the frames that are kept. */
const WALL = '-f lavfi -i color=gray:size=54x96:duration=1.2,noise=alls=99,scale=540:960';
const PLATFORM = { feet: { x: 216, y: 600 }, bodyLength: 380 };

async function driftAfterASecond(path) {
  const frames = await FrameStore.open(path, await probeVideo(path));
  return driftAt(await followPatches(frames, PLATFORM).finally(() => frames.close()), 1);
}

/** A piece of the blotchy wall, wider than a lifter, that rises before the wall as painted. */
const risingBefore = (paint) =>
  ffmpeg(
    `${WALL} -lavfi crop=432:768,split[a][b];[a]${paint}[wall];[b]crop=340:400[body];[wall][body]overlay=46:230-t*100 -preset ultrafast`,
  );

test("a camera's tilt is measured", async () => {
  const tilting = await ffmpeg(`${WALL} -vf crop=432:768:0:150-t*60 -preset ultrafast`);

  expect(await driftAfterASecond(tilting)).toEqual({
    x: expect.closeTo(0, -1),
    y: expect.closeTo(60, -1),
  });
});

test('something large that rises before a still camera is no drift', async () => {
  expect(await driftAfterASecond(await risingBefore('null'))).toEqual({ x: 0, y: 0 });
});

test('before a blank wall, the only thing that can be followed is not taken for the room', async () => {
  expect(await driftAfterASecond(await risingBefore('drawbox=c=gray:t=fill'))).toEqual({
    x: 0,
    y: 0,
  });
});
