import { createAnalyser } from '@chalkline/analysis';
import { expect, test } from 'vitest';
import { aDrawnSet } from '../support/drawn-sets';
import { ffmpeg } from '../support/videos';

const analyser = await createAnalyser();
const reportOf = async (path) => (await analyser.analyse(path)).report;

test.each([{}, { yawDegrees: 30 }, { yawDegrees: 50 }])(
  'filmed with %o, the bar’s speed is within 0.03 m/s',
  async (camera) => {
    const { path, reps } = await aDrawnSet({ reps: 1, ...camera });

    const [{ meanSpeedMps }] = (await reportOf(path)).reps;

    expect(Math.abs(meanSpeedMps - reps[0].meanSpeedMps)).toBeLessThan(0.031);
  },
);

const stick = await aDrawnSet({ reps: 1, load: 'stick' });
const stickReport = await reportOf(stick.path);

test('a stick is clearly no loaded bar', () => {
  expect(stickReport.loadedBar).toBe('absent');
});

test('a stick is clearly no loaded bar though the feet are out of the picture', async () => {
  const cropped = await ffmpeg(`-i ${stick.path} -vf crop=iw:ih*0.73:0:0 -preset ultrafast`);

  expect((await reportOf(cropped)).loadedBar).toBe('absent');
});

test('a pull with no plate is timed to within a fifth of a second', () => {
  const [{ startSeconds, lockoutSeconds }] = stick.reps;

  expect(Math.abs(stickReport.reps[0].pullSeconds - (lockoutSeconds - startSeconds))).toBeLessThan(
    0.2,
  );
});

test('a bar whose ends are out of the picture is in doubt', async () => {
  const { path } = await aDrawnSet({ reps: 1, yawDegrees: 50 });
  const cropped = await ffmpeg(`-i ${path} -vf crop=190:ih:180:0 -preset ultrafast`);

  expect((await reportOf(cropped)).loadedBar).toBe('doubtful');
});
