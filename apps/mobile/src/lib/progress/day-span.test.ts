import { weekKey } from '@chalkline/shared';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { everyDay, lengthInDays, shiftDay, weekStart, withinSpan } from './day-span';
import { anyDay, TIME_ZONES, travelTo } from './test/logs';

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test('a Sunday belongs to the week of the Monday before it', () => {
    expect(weekStart('2027-01-03')).toBe('2026-12-28');
  });

  test('a week starts on the first day of its ISO week', () => {
    fc.assert(
      fc.property(anyDay, (day) => {
        expect(weekKey(weekStart(day))).toBe(weekKey(day));
        expect(weekKey(shiftDay(weekStart(day), -1))).not.toBe(weekKey(day));
      }),
      { seed: 1 },
    );
  });

  test('a span across a clock change is a whole number of days', () => {
    expect(lengthInDays({ from: '2026-03-01', to: '2026-04-30' })).toBe(61);
  });

  test('a year holds each of its days once', () => {
    const days = everyDay({ from: '2026-01-01', to: '2026-12-31' });

    expect([new Set(days).size, days.at(-1)]).toEqual([365, '2026-12-31']);
  });
});

test('a span includes both its ends', () => {
  const days = ['2026-05-01', '2026-05-02', '2026-05-03', '2026-05-04'].map((day) => ({ day }));

  expect(withinSpan(days, { from: '2026-05-02', to: '2026-05-03' })).toEqual(days.slice(1, 3));
});
