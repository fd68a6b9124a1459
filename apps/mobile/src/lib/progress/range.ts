import { dayToDate, localDay, type Day } from '@chalkline/shared';
import { subMonths } from 'date-fns';

import { laterDay, shiftDay, type DaySpan } from './day-span';

export type ProgressRange = '3M' | '6M' | '1Y' | 'All';

const MONTHS = { '3M': 3, '6M': 6, '1Y': 12 };

/** A log that began today still needs an axis to stand on. */
const SHORTEST_SPAN_DAYS = 28;

/** The days that a range covers. `logged` runs from the first lift to the latest. */
export function rangeSpan(range: ProgressRange, logged: DaySpan, today: Day): DaySpan {
  // After a flight west, the latest lift can be dated tomorrow.
  const to = laterDay(today, logged.to);
  if (range !== 'All') return { from: localDay(subMonths(dayToDate(to), MONTHS[range])), to };

  const latestStart = shiftDay(to, 1 - SHORTEST_SPAN_DAYS);
  return { from: logged.from < latestStart ? logged.from : latestStart, to };
}

/** Three months, unless the log is too new to fill them or too old to reach them. */
export function openingRange(logged: DaySpan, today: Day): ProgressRange {
  const { from } = rangeSpan('3M', logged, today);
  return logged.from <= from && logged.to >= from ? '3M' : 'All';
}
