import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createAnalyser } from '@chalkline/analysis';
import { TRACK_JOINTS, trackSchema } from '@chalkline/shared';
import { expect, test } from 'vitest';
import { nearest } from '../../packages/analysis/src/series';
import { aDrawnSet } from '../support/drawn-sets';
import { convertVideo } from '../support/video-formats';
import { ffmpeg } from '../support/videos';

const analyser = await createAnalyser();
const single = await aDrawnSet({ reps: 1 });
const [{ lockoutSeconds }] = single.reps;
const { track } = await analyser.analyse(single.path);

const barAt = ({ frames }, seconds) =>
  nearest(
    frames.filter((frame) => frame.bar),
    seconds,
  ).bar;

test('the track fits the contract, in time order', () => {
  const times = trackSchema.parse(track).frames.map((frame) => frame.seconds);

  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
});

test('joints are tracked through the whole clip', () => {
  const posed = track.frames.filter((frame) => frame.joints.some(Boolean));

  expect([posed[0].seconds, posed.at(-1).seconds]).toEqual([
    expect.closeTo(0, 0),
    expect.closeTo(single.seconds, 0),
  ]);
});

test('side-on, only one side of the body is drawn', () => {
  const drawn = TRACK_JOINTS.filter((_, index) => track.frames.some(({ joints }) => joints[index]));

  expect(drawn).toHaveLength(TRACK_JOINTS.length / 2);
});

test('a clip rotated by metadata has its track in the upright picture', async () => {
  const rotated = await convertVideo(single.path, 'rotated by metadata', dirname(single.path));

  const turned = (await analyser.analyse(rotated)).track;

  expect(turned.aspectRatio).toBe(track.aspectRatio);
  expect(barAt(turned, lockoutSeconds)).toEqual(
    barAt(track, lockoutSeconds).map((thousandths) => expect.closeTo(thousandths, -1)),
  );
});

test("a minute's track is under 100 KB compressed", async () => {
  const minute = await ffmpeg(`-stream_loop -1 -i ${single.path} -t 60 -c copy`);

  const result = await analyser.analyse(minute);

  expect(result.track.frames.at(-1).seconds).toBeCloseTo(60, 0);
  expect(gzipSync(JSON.stringify(result.track)).length).toBeLessThan(100_000);
});
