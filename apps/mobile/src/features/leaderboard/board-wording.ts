import {
  dayToDate,
  formatValue,
  shownTotal,
  shownWeight,
  type BoardCategory,
  type BoardPeriod,
  type BoardRow,
  type Day,
  type Unit,
} from '@chalkline/shared';
import { format } from 'date-fns';

import { DAYS_IN_WEEK, shiftDay, weekStart } from '@/lib/progress';
import { countOf, nounFor } from '@/lib/wording';

export const CATEGORY_NAMES: Record<BoardCategory, { short: string; full: string }> = {
  heaviest: { short: 'Heaviest', full: 'Heaviest lift' },
  e1rm: { short: 'Est. 1RM', full: 'Estimated 1RM' },
  volume: { short: 'Volume', full: 'Total volume' },
  form: { short: 'Form', full: 'Best form score' },
  consistency: { short: 'Consistency', full: 'Days trained' },
};

export const PERIOD_NAMES: Record<BoardPeriod, string> = {
  week: 'Week',
  month: 'Month',
  all: 'All-time',
};

/** What a board's values are, and the unit that the viewer reads weights in. */
export interface Measure {
  category: BoardCategory;
  unit: Unit;
}

/** From here on, a fraction of a kilogram is only clutter. */
const WHOLE_VOLUME_FROM = 10_000;

export function describeValue(value: number, measure: Measure): { amount: string; unit: string } {
  const shown = shownValue(value, measure);
  const otherUnits: Partial<Record<BoardCategory, string>> = {
    form: '/ 100',
    consistency: nounFor(shown, 'day'),
  };
  return { amount: formatValue(shown), unit: otherUnits[measure.category] ?? measure.unit };
}

/** A row in one sentence, for a screen reader. */
export function speakRow(row: BoardRow, measure: Measure, isOwn: boolean): string {
  const { amount, unit } = describeValue(row.value, measure);
  const name = isOwn ? `${row.displayName} (you)` : row.displayName;
  const value = `${amount} ${unit.replace('/', 'out of')}`;
  return `Rank ${row.rank}, ${name}, ${value}${row.verified ? ', verified' : ''}`;
}

/** How far the lifter is from the next place up, or from the last place shown. */
export function describeGap(me: BoardRow, rows: BoardRow[], measure: Measure): string {
  const rival = rows.filter((row) => row.rank < me.rank).at(-1);
  if (!rival) return 'You lead';

  const gap = shownValue(rival.value, measure) - shownValue(me.value, measure);
  if (gap <= 0) return `Level with #${rival.rank}`;
  const otherGaps: Partial<Record<BoardCategory, string>> = {
    form: countOf(gap, 'point'),
    consistency: countOf(gap, 'day'),
  };
  const distance = otherGaps[measure.category] ?? `${formatValue(gap)} ${measure.unit}`;
  return `${distance} behind #${rival.rank}`;
}

/** By its dates, since a board kept on the phone may be from a week that has ended. */
export function describePeriod(period: BoardPeriod, day: Day): string {
  if (period === 'all') return PERIOD_NAMES.all;
  if (period === 'month') return format(dayToDate(day), 'MMMM yyyy');
  const monday = weekStart(day);
  const sunday = shiftDay(monday, DAYS_IN_WEEK - 1);
  return [monday, sunday].map((end) => format(dayToDate(end), 'd MMM')).join(' – ');
}

/** What would put a lifter on a board, such as "Film a set this week". */
export function describeWayIn(category: BoardCategory, period: BoardPeriod): string {
  const action = category === 'form' ? 'Film a set' : 'Log a set';
  return period === 'all' ? action : `${action} this ${period}`;
}

function shownValue(value: number, { category, unit }: Measure): number {
  switch (category) {
    case 'heaviest':
      return shownWeight(value, unit);
    case 'e1rm':
      // Estimates come in half kilograms. Any other value is a single, which reads as it was lifted.
      return Number.isInteger(value * 2) ? shownTotal(value, unit) : shownWeight(value, unit);
    case 'volume': {
      const volume = shownTotal(value, unit);
      return volume < WHOLE_VOLUME_FROM ? volume : Math.round(volume);
    }
    default:
      return value;
  }
}
