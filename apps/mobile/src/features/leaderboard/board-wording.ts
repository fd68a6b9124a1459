import {
  dayToDate,
  formatSet,
  formatValue,
  MAX_UNVERIFIED_BODYWEIGHTS,
  MAX_UNVERIFIED_KG,
  shownEstimate,
  shownWeight,
  type BoardCategory,
  type BoardPeriod,
  type BoardRow,
  type CapReason,
  type Day,
  type Unit,
} from '@chalkline/shared';
import { format } from 'date-fns';

import { DAYS_IN_WEEK, shiftDay, weekStart } from '@/lib/progress';
import { formatVolume, shownVolume } from '@/lib/shown-totals';
import { countOf, formatMonth, nounFor } from '@/lib/wording';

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

export function describeValue(row: BoardRow, measure: Measure): { value: string; unit: string } {
  const shown = shownValue(row, measure);
  const otherUnits: Partial<Record<BoardCategory, string>> = {
    form: '/ 100',
    consistency: nounFor(shown, 'day'),
  };
  return { value: formatValue(shown), unit: otherUnits[measure.category] ?? measure.unit };
}

/** A row in one sentence, for a screen reader. */
export function speakRow(row: BoardRow, measure: Measure, isOwn: boolean): string {
  const { value, unit } = describeValue(row, measure);
  const parts = [
    `Rank ${row.rank}`,
    isOwn ? `${row.displayName} (you)` : row.displayName,
    `${value} ${unit.replace('/', 'out of')}`,
    row.set && `from ${formatSet(row.set, measure.unit)}`,
    row.verified && 'verified',
  ];
  return parts.filter(Boolean).join(', ');
}

/** How far the lifter is from the next place shown above theirs. Null where all are hidden. */
export function describeGap(me: BoardRow, rows: BoardRow[], measure: Measure): string | null {
  if (me.rank === 1) return 'You lead';
  const rival = rows.filter((row) => row.rank < me.rank).at(-1);
  if (!rival) return null;

  const gap = shownValue(rival, measure) - shownValue(me, measure);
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
  if (period === 'month') return formatMonth(day);
  const monday = weekStart(day);
  const sunday = shiftDay(monday, DAYS_IN_WEEK - 1);
  return [monday, sunday].map((end) => format(dayToDate(end), 'd MMM')).join(' – ');
}

/** The limit that a capped lift's estimate is over. */
export function describeCap(reason: CapReason, unit: Unit): string {
  if (reason === 'over-max-kg') return formatVolume(MAX_UNVERIFIED_KG, unit);
  return `${MAX_UNVERIFIED_BODYWEIGHTS} times bodyweight`;
}

function shownValue({ value, set }: BoardRow, { category, unit }: Measure): number {
  if (category === 'form' || category === 'consistency') return value;
  if (category === 'volume') return shownVolume(value, unit);
  // From the set, since by way of half kilos 300 lb × 5 would read 351 lb.
  if (category === 'e1rm' && set) return shownEstimate(set, unit);
  return shownWeight(value, unit);
}
