import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aHistory, anyDay, anySets, THREE_YEARS, TIME_ZONES, travelTo } from './test/logs';
import { meanWeeklyVolumeKg, weeklyVolume } from './weekly-volume';

const FOUR_WEEKS = { from: '2026-05-04', to: '2026-05-31' };
const anyLimit = fc.integer({ min: 1, max: 200 });

function volumesOf(sets, span, limit = 52) {
  return weeklyVolume(aHistory(sets).days, span, limit).map(({ weeklyKg }) => weeklyKg);
}

test.each(TIME_ZONES)('a week runs from Monday to Sunday across New Year in %s', (zone) => {
  travelTo(zone);
  const { days } = aHistory([{ day: '2026-12-28' }, { day: '2027-01-03' }, { day: '2027-01-04' }]);

  expect(weeklyVolume(days, { from: '2026-12-28', to: '2027-01-07' }, 52)).toEqual([
    { from: '2026-12-28', to: '2027-01-03', weeks: 1, weeklyKg: 200 },
    { from: '2027-01-04', to: '2027-01-10', weeks: 1, weeklyKg: 100 },
  ]);
});

test('a week with no lifts is there, and empty', () => {
  const sets = [{ day: '2026-05-05' }, { day: '2026-05-19' }];

  expect(volumesOf(sets, FOUR_WEEKS)).toEqual([100, 0, 100, 0]);
});

test('a range that starts midweek counts that whole week', () => {
  const sets = [{ day: '2026-05-03' }, { day: '2026-05-04' }, { day: '2026-05-08' }];

  expect(volumesOf(sets, { from: '2026-05-07', to: '2026-05-10' })).toEqual([200]);
});

test('weeks with no room of their own are averaged together', () => {
  const sets = [{ day: '2026-05-05' }, { day: '2026-05-12' }, { day: '2026-05-19' }];

  expect(volumesOf(sets, FOUR_WEEKS, 2)).toEqual([100, 50]);
});

test('where weeks do not divide evenly, the oldest period is the short one', () => {
  const periods = weeklyVolume([], { from: '2026-05-04', to: '2026-05-24' }, 2);

  expect(periods.map(({ weeks }) => weeks)).toEqual([1, 2]);
});

test('there are never more periods than the limit', () => {
  fc.assert(
    fc.property(anyDay, anyLimit, (from, limit) => {
      expect(weeklyVolume([], { ...THREE_YEARS, from }, limit).length).toBeLessThanOrEqual(limit);
    }),
    { seed: 1 },
  );
});

test('averaging loses no volume', () => {
  fc.assert(
    fc.property(anySets, anyLimit, (sets, limit) => {
      const periods = weeklyVolume(aHistory(sets).days, THREE_YEARS, limit);

      expect(sum(periods.map(({ weeklyKg, weeks }) => weeklyKg * weeks))).toBeCloseTo(
        sum(sets.map(({ weightKg, reps }) => weightKg * reps)),
      );
    }),
    { seed: 1 },
  );
});

test('the weekly mean counts weeks off', () => {
  expect(meanWeeklyVolumeKg(aHistory([{ day: '2026-05-05' }]).days, FOUR_WEEKS)).toBe(25);
});

test('the weekly mean leaves out the weeks before the first lift', () => {
  expect(meanWeeklyVolumeKg(aHistory([{ day: '2026-05-19' }]).days, FOUR_WEEKS)).toBe(50);
});
