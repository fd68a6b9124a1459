import { createAnalyser } from '@chalkline/analysis';
import { expect, test } from 'vitest';
import { DRAWN_FAULTS } from '../../dev/drawn-lifter';
import { aDrawnSet } from '../support/drawn-sets';

const analyser = await createAnalyser();

async function reportOn(drawing) {
  const { path } = await aDrawnSet(drawing);
  return (await analyser.analyse(path)).report;
}

const faultsByRep = (report) => report.reps.map((rep) => rep.faults);

test('a clean lift has no fault and scores 85 or more', async () => {
  const report = await reportOn({ reps: 2 });

  expect(faultsByRep(report)).toEqual([[], []]);
  expect(report.overall).toBeGreaterThanOrEqual(85);
});

test('a side view shows every check', async () => {
  const report = await reportOn({ reps: 1 });

  expect(report.checks.filter((check) => check.value === null)).toEqual([]);
});

test.each(DRAWN_FAULTS)('%s, drawn alone, is the only fault found', async (fault) => {
  const report = await reportOn({ reps: 1, faults: { [fault]: 1 } });

  expect(faultsByRep(report)).toEqual([[fault]]);
});

test('forwards and backwards are told apart for a lifter who faces left', async () => {
  const faults = { 'rounded-back': [1, 0], 'bar-drift': [0, 1] };

  const report = await reportOn({ reps: 2, faults, facing: 'left' });

  expect(faultsByRep(report)).toEqual([['rounded-back'], ['bar-drift']]);
});
