import { beforeEach, describe, expect, test } from 'vitest';

import { openingRange, rangeSpan } from './range';
import { TIME_ZONES, travelTo } from './test/logs';

const TODAY = '2027-01-07';
const OLD_LOG = { from: '2020-02-03', to: '2024-01-05' };

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test.each([
    ['3M', '2027-01-01', '2026-10-01'],
    ['3M', '2026-05-31', '2026-02-28'],
    ['3M', '2026-12-06', '2026-09-06'],
    ['6M', '2027-01-07', '2026-07-07'],
    ['1Y', '2024-02-29', '2023-02-28'],
  ])('%s on %s starts on %s', (range, today, from) => {
    expect(rangeSpan(range, OLD_LOG, today)).toEqual({ from, to: today });
  });
});

test('All runs from the first lift to today', () => {
  expect(rangeSpan('All', OLD_LOG, TODAY)).toEqual({ from: '2020-02-03', to: TODAY });
});

test('All covers four weeks for a log that began today', () => {
  expect(rangeSpan('All', { from: TODAY, to: TODAY }, TODAY).from).toBe('2026-12-11');
});

test('a range reaches a lift that was logged in a time zone further east', () => {
  expect(rangeSpan('3M', { from: '2026-01-01', to: '2027-01-08' }, TODAY).to).toBe('2027-01-08');
});

test.each([
  ['a long and current log', '3M', { from: '2020-02-03', to: '2027-01-05' }],
  ['a log two weeks old', 'All', { from: '2026-12-24', to: '2027-01-05' }],
  ['a log that stopped long ago', 'All', OLD_LOG],
])('%s opens on %s', (_, range, logged) => {
  expect(openingRange(logged, TODAY)).toBe(range);
});
