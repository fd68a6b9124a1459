import { afterEach, expect, test, vi } from 'vitest';

import { daySchema, dayToDate, latestTodayOnEarth, localDay, weekKey } from './calendar';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2024-12-30', '2025-W01'],
  ['2027-01-03', '2026-W53'],
  ['2027-01-04', '2027-W01'],
])('%s is in week %s', (day, week) => {
  expect(weekKey(day)).toBe(week);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'a day does not shift in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);

    // Santiago's clocks skip this day's midnight.
    expect(localDay(dayToDate('2026-09-06'))).toBe('2026-09-06');
  },
);

test.each([
  ['2027-01-07T09:59:59Z', '2027-01-07'],
  ['2027-01-07T10:00:00Z', '2027-01-08'],
])('at %s the latest today on Earth is %s', (now, day) => {
  expect(latestTodayOnEarth(new Date(now))).toBe(day);
});

test.each(['2026-02-30', '07/01/2027', '2027-01-07T10:00:00Z', '0000-01-01'])(
  '%s is not a day',
  (text) => {
    expect(daySchema.safeParse(text).success).toBe(false);
  },
);
