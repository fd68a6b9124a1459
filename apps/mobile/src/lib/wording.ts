import { dayToDate, formatValue, VARIANT_NAMES, type Day, type Lift } from '@chalkline/shared';
import { format } from 'date-fns';

import { shiftDay } from './progress';

/** Such as "7 Jan 2027". */
export function formatDay(day: Day): string {
  return format(dayToDate(day), 'd MMM yyyy');
}

/** Such as "7 Jan 2027 – 9 Feb 2027", or the one day where both are the same. */
export function formatDays(first: Day, last: Day): string {
  return first === last ? formatDay(first) : `${formatDay(first)} – ${formatDay(last)}`;
}

/** Such as "Thu 7 Jan 2027". */
export function formatWeekday(day: Day): string {
  return format(dayToDate(day), 'EEE d MMM yyyy');
}

/** "Today", "Yesterday", or else the day in a date-fns pattern. */
export function formatRecentDay(day: Day, today: Day, pattern: string): string {
  if (day === today) return 'Today';
  return day === shiftDay(today, -1) ? 'Yesterday' : format(dayToDate(day), pattern);
}

/** Such as "January 2027". */
export function formatMonth(day: Day): string {
  return format(dayToDate(day), 'MMMM yyyy');
}

/** What sets a set apart from a plain one, such as ["Sumo", "RPE 8"]. */
export function setDetails(set: Pick<Lift, 'variant' | 'rpe' | 'warmUp'>): string[] {
  return [
    set.variant === 'conventional' ? null : VARIANT_NAMES[set.variant],
    set.rpe === null ? null : `RPE ${set.rpe}`,
    set.warmUp ? 'Warm-up' : null,
  ].filter((detail) => detail !== null);
}

/** Such as "1 set" or "1,200 sets". */
export function countOf(count: number, noun: string): string {
  return `${formatValue(count)} ${nounFor(count, noun)}`;
}

export function nounFor(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}
