import { format, parseISO } from 'date-fns';
import { z } from 'zod';

/** The lifter's own calendar day, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

/** An earlier year is a slip of the thumb, and would stretch every chart. */
export const EARLIEST_DAY: Day = '1950-01-01';

export const daySchema = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD.', abort: true })
  .refine((day) => day >= EARLIEST_DAY, 'Enter a date from 1950 on.');

export const FUTURE_DAY_MESSAGE = 'The date cannot be in the future.';

const FURTHEST_AHEAD_OF_UTC_MS = 14 * 60 * 60 * 1000;

/** The day that a moment falls on where this code runs. */
export function localDay(moment: Date): Day {
  return format(moment, 'yyyy-MM-dd');
}

/** Local midnight of a day, for date pickers and date-fns. */
export function dayToDate(day: Day): Date {
  return parseISO(day);
}

/** The server does not know a lifter's time zone, so it allows the one that is furthest ahead. */
export function latestTodayOnEarth(now: Date): Day {
  return new Date(now.getTime() + FURTHEST_AHEAD_OF_UTC_MS).toISOString().slice(0, 10);
}

/** The ISO week, such as `2025-W14`. */
export function weekKey(day: Day): string {
  return format(dayToDate(day), "RRRR-'W'II");
}

export function monthKey(day: Day): string {
  return day.slice(0, 7);
}
