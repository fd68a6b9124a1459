import { probeVideo } from '@chalkline/analysis/video';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { aDrawnSet } from '../support/drawn-sets';
import { aVideo, scratchPath } from '../support/videos';

const single = await aDrawnSet({ reps: 1 });
const analyse = (...args) => execa({ reject: false })`npm run -s analyse -- ${args}`;

test('the report is printed for reading', async () => {
  const { stdout } = await analyse(single.path);

  expect(stdout).toMatch(/1 rep, side view.*Overall +\d+.*Rep 1: score \d+.*Tips/s);
});

test('--json prints a line for each file, and a bad file does not stop the next', async () => {
  const still = await aVideo({ options: '-frames:v 1' });

  const { stdout, exitCode } = await analyse('--json', still, single.path);

  expect(stdout.split('\n').map((line) => JSON.parse(line))).toMatchObject([
    { file: still, error: expect.stringContaining('single picture') },
    { file: single.path, detectedReps: 1, errorReason: null },
  ]);
  expect(exitCode).toBe(1);
});

test('--rises prints the decision on each rise, and its features', async () => {
  const { stdout } = await analyse('--rises', single.path);

  expect(stdout).toMatch(/Rises.*rep: pulled to standing.*loadPatchCount +\d+/s);
});

test('--draw writes a video as long as the original', async () => {
  const drawn = scratchPath();

  await analyse('--draw', drawn, single.path);

  expect((await probeVideo(drawn)).durationSeconds).toBeCloseTo(single.seconds, 0);
});

test('--draw will not overwrite the video itself', async () => {
  const result = await analyse('--draw', single.path, single.path);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('overwrite') });
});

test('with no file it says how it is used', async () => {
  expect(await analyse()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Usage') });
});
