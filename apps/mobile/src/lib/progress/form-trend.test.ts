import { expect, test } from 'vitest';

import { formTrend } from './form-trend';
import { aLog } from './test/logs';

function averagesOf(scores) {
  return formTrend(aLog(scores.map((formScore) => ({ formScore })))).map(({ average }) => average);
}

test('one analysis has no rolling average', () => {
  expect(averagesOf([80])).toEqual([null]);
});

test('the average covers every score until there are five', () => {
  expect(averagesOf([60, 70, 80])).toEqual([60, 65, 70]);
});

test('a sixth score pushes the first out of the average', () => {
  expect(averagesOf([10, 80, 80, 80, 80, 90]).at(-1)).toBe(82);
});

test('a set with no analysis is passed over', () => {
  expect(averagesOf([60, null, 80])).toEqual([60, 70]);
});

test('a score of 0 counts', () => {
  expect(averagesOf([0, 80])).toEqual([0, 40]);
});
