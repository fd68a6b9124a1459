import type { Day } from '@chalkline/shared';

export const DAYS_IN_WEEK = 7;

const DAY_MS = 24 * 60 * 60 * 1000;

/** A run of days, both ends included. */
export interface DaySpan {
  from: Day;
  to: Day;
}

/** Days since 1970. Counted in UTC, where daylight saving makes no day longer than another. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}

/** The Monday of a day's ISO week. */
export function weekStart(day: Day): Day {
  const daysSinceSunday = new Date(day).getUTCDay();
  return shiftDay(day, daysSinceSunday === 0 ? -6 : 1 - daysSinceSunday);
}

export function lengthInDays(span: DaySpan): number {
  return dayNumber(span.to) - dayNumber(span.from) + 1;
}

export function everyDay(span: DaySpan): Day[] {
  return Array.from({ length: lengthInDays(span) }, (_, index) => shiftDay(span.from, index));
}

export function withinSpan<T extends { day: Day }>(items: readonly T[], span: DaySpan): T[] {
  return items.filter(({ day }) => day >= span.from && day <= span.to);
}
