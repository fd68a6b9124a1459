import { expect, test } from 'vitest';

import { heatmapDays, weekStreak } from './frequency';
import { aHistory, TIME_ZONES, travelTo } from './test/logs';

const THURSDAY = '2027-01-07';

function trainedOn(...days) {
  return aHistory(days.map((day) => ({ day }))).days;
}

test.each(TIME_ZONES)('the heatmap runs from a Monday 51 weeks back to today in %s', (zone) => {
  travelTo(zone);
  const days = heatmapDays([], THURSDAY).map(({ day }) => day);

  expect([days[0], days.at(-1), days.length]).toEqual(['2026-01-12', THURSDAY, 51 * 7 + 4]);
});

test('a day with no sets has no shade', () => {
  expect(heatmapDays(trainedOn('2027-01-06'), THURSDAY).at(-1).shade).toBe(0);
});

test.each([
  [1, 1],
  [2, 2],
  [3, 3],
  [8, 3],
])('a day of %i sets takes shade %i', (sets, shade) => {
  const days = trainedOn(...Array(sets).fill(THURSDAY));

  expect(heatmapDays(days, THURSDAY).at(-1)).toEqual({ day: THURSDAY, sets, shade });
});

test('a streak counts weeks, however many sessions each holds', () => {
  const days = trainedOn('2026-12-21', '2026-12-28', '2027-01-03', '2027-01-04');

  expect(weekStreak(days, THURSDAY)).toBe(3);
});

test('a week that is not over does not break a streak', () => {
  expect(weekStreak(trainedOn('2026-12-27', '2026-12-28'), THURSDAY)).toBe(2);
});

test('a streak starts after the last week off', () => {
  expect(weekStreak(trainedOn('2026-12-20', '2026-12-27', '2027-01-04'), THURSDAY)).toBe(1);
});

test('there is no streak after a week off', () => {
  expect(weekStreak(trainedOn('2026-12-27'), THURSDAY)).toBe(0);
});
