import { expect, test } from 'vitest';

import { aFilmedSet } from '../test/filmed-sets';
import { changesBetween } from './changes';

const REP = {
  completed: true,
  score: 90,
  pullSeconds: 1.2,
  meanSpeedMps: 0.5,
  peakSpeedMps: null,
  distanceM: null,
  faults: [],
  findings: [],
};
const ROUNDED = {
  faults: ['rounded-back'],
  findings: [{ check: 'rounded-back', title: 'Rounded back' }],
};

function aSide(rep = {}, outcome = 'sound', report = {}) {
  return { ...aFilmedSet(outcome, report), rep: { ...REP, ...rep } };
}

const titles = (earlier, later) => changesBetween(earlier, later).map(({ title }) => title);

test('a difference within the measuring error is no change', () => {
  expect(titles(aSide(), aSide({ score: 82, pullSeconds: 1.4, meanSpeedMps: 0.46 }))).toEqual([]);
});

test('a slower bar is given in figures, and is neither better nor worse', () => {
  expect(changesBetween(aSide(), aSide({ meanSpeedMps: 0.4 }))).toEqual([
    { title: 'A slower bar', detail: 'From 0.50 to 0.40 m/s', verdict: 'neither' },
  ]);
});

test('a fault on the earlier rep alone has gone', () => {
  expect(titles(aSide(ROUNDED, 'fault'), aSide())).toEqual(['Rounded back: gone']);
});

test('a fault on the later rep alone is new', () => {
  expect(titles(aSide({}, 'fault'), aSide(ROUNDED, 'fault'))).toEqual(['Rounded back: new']);
});

test('a fault that the later video could not show has not gone', () => {
  expect(titles(aSide(ROUNDED, 'fault'), aSide({}, 'unseen'))).toEqual([]);
});

test('a fault that both sets have is compared by its size', () => {
  const later = aSide(ROUNDED, 'fault', { value: 7 });

  expect(titles(aSide(ROUNDED, 'fault'), later)).toEqual(['Back rounding: less']);
});

test('a check that is sound in both sets is no news', () => {
  expect(titles(aSide(), aSide({}, 'sound', { value: 1 }))).toEqual([]);
});

test("across two analysers, only the bar's figures are compared", () => {
  const old = aSide({ ...ROUNDED, score: 70, pullSeconds: 2 }, 'fault', { analyserVersion: 1 });

  expect(titles(old, aSide())).toEqual(['A quicker pull']);
});

test("a missed attempt's time is not held against a finished pull's", () => {
  expect(titles(aSide(), aSide({ completed: false, score: null, pullSeconds: 0.5 }))).toEqual([]);
});
