import { createAnalyser } from '@chalkline/analysis';
import { expect, test } from 'vitest';
import { aDrawnSet } from '../support/drawn-sets';

const analyser = await createAnalyser();

test.each([0.2, 0.45, 0.7])('a bar drawn at %f m/s is measured within 0.04', async (speedMps) => {
  const { path } = await aDrawnSet({ reps: 1, speedMps });

  const { report } = await analyser.analyse(path);

  expect(Math.abs(report.reps[0].meanSpeedMps - speedMps)).toBeLessThanOrEqual(0.04);
});

test('a set that slows by 30% is measured within 6 points of that', async () => {
  const { path } = await aDrawnSet({ reps: 3, speedLossPercent: 30 });

  const { report } = await analyser.analyse(path);

  expect(Math.abs(report.speedLossPercent - 30)).toBeLessThanOrEqual(6);
});
