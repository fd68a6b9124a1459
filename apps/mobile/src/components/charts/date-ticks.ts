import { dayToDate, localDay, type Day } from '@chalkline/shared';
import {
  eachMonthOfInterval,
  eachQuarterOfInterval,
  eachWeekOfInterval,
  eachYearOfInterval,
  format,
} from 'date-fns';

import { lengthInDays, type DaySpan } from '@/lib/progress';

interface DateTick {
  day: Day;
  label: string;
}

/** At most `limit` evenly spaced calendar landmarks in a span, always with the latest. */
export function dateTicks(span: DaySpan, limit: number): DateTick[] {
  const { dates, pattern } = landmarks(span);
  const inside = dates.filter((date) => localDay(date) >= span.from);
  const step = Math.ceil(inside.length / limit);
  return inside
    .filter((_, index) => (inside.length - 1 - index) % step === 0)
    .map((date) => ({ day: localDay(date), label: format(date, pattern) }));
}

function landmarks(span: DaySpan): { dates: Date[]; pattern: string } {
  const interval = { start: dayToDate(span.from), end: dayToDate(span.to) };
  const months = lengthInDays(span) / 30;
  if (months < 3) {
    return { dates: eachWeekOfInterval(interval, { weekStartsOn: 1 }), pattern: 'd MMM' };
  }
  if (months < 13) return { dates: eachMonthOfInterval(interval), pattern: 'MMM' };
  if (months < 37) return { dates: eachQuarterOfInterval(interval), pattern: 'MMM ’yy' };
  return { dates: eachYearOfInterval(interval), pattern: 'yyyy' };
}
