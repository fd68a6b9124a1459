import type { Day } from '../calendar';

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

/** The Monday of a day's ISO week. */
export function weekStart(day: Day): Day {
  const daysSinceSunday = new Date(day).getUTCDay();
  return shiftDay(day, daysSinceSunday === 0 ? -6 : 1 - daysSinceSunday);
}

export function lengthInDays(span: DaySpan): number {
  return dayNumber(span.to) - dayNumber(span.from) + 1;
}

/** The span's first day, and each one `step` days on from it. */
export function everyNthDay(span: DaySpan, step: number): Day[] {
  const length = Math.ceil(lengthInDays(span) / step);
  return Array.from({ length }, (_, index) => shiftDay(span.from, index * step));
}

export function withinSpan<T extends { day: Day }>(items: readonly T[], span: DaySpan): T[] {
  return items.filter(({ day }) => day >= span.from && day <= span.to);
}
