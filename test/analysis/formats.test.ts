import { dirname } from 'node:path';
import { createAnalyser } from '@chalkline/analysis';
import { expect, test } from 'vitest';
import { aDrawnSet } from '../support/drawn-sets';
import { convertVideo, SAME_SPEED_FORMATS } from '../support/video-formats';

const analyser = await createAnalyser();
const { path } = await aDrawnSet({ reps: 2 });
const original = await analyser.analyse(path);

async function reportAs(format) {
  return (await analyser.analyse(await convertVideo(path, format, dirname(path)))).report;
}

test('the same video gets the very same result from another analyser', async () => {
  expect(await (await createAnalyser()).analyse(path)).toEqual(original);
});

test('two videos analysed at once do not disturb each other', async () => {
  const other = await aDrawnSet({ reps: 1, facing: 'left' });

  const [result] = await Promise.all([analyser.analyse(path), analyser.analyse(other.path)]);

  expect(result).toEqual(original);
});

test.each(SAME_SPEED_FORMATS)(
  '%s: the count is the same and the score within 5',
  async (format) => {
    const report = await reportAs(format);

    expect(report.detectedReps).toBe(2);
    expect(Math.abs(report.overall - original.report.overall)).toBeLessThanOrEqual(5);
  },
);

test('half speed: the count is the same', async () => {
  expect((await reportAs('half speed')).detectedReps).toBe(2);
});

test('progress only rises, and ends at 1', async () => {
  const shares = [];

  await analyser.analyse(path, { onProgress: (share) => shares.push(share) });

  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});
