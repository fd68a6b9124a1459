import type { Day } from '@chalkline/shared';

import { DAYS_IN_WEEK, everyDay, shiftDay, weekStart, withinSpan } from './day-span';
import type { TrainingDay } from './training-days';

export const HEATMAP_WEEKS = 52;

const DEEPEST_SHADE = 3;

export interface HeatmapDay {
  day: Day;
  sets: number;
  /** 0, 1 or 2 sets, or 3 for any more. */
  shade: number;
}

/** Every day of the last 52 weeks, from a Monday to today. */
export function heatmapDays(days: readonly TrainingDay[], today: Day): HeatmapDay[] {
  const span = { from: shiftDay(weekStart(today), (1 - HEATMAP_WEEKS) * DAYS_IN_WEEK), to: today };
  const setsByDay = new Map(withinSpan(days, span).map(({ day, sets }) => [day, sets]));
  return everyDay(span).map((day) => {
    const sets = setsByDay.get(day) ?? 0;
    return { day, sets, shade: Math.min(sets, DEEPEST_SHADE) };
  });
}

/** Weeks in a row with a session. This week is not over, so it cannot break the run yet. */
export function weekStreak(days: readonly TrainingDay[], today: Day): number {
  let runStart = weekStart(today);
  let weeks = days.some(({ day }) => day >= runStart) ? 1 : 0;
  for (const { day } of [...days].reverse()) {
    if (day >= runStart) continue;
    runStart = shiftDay(runStart, -DAYS_IN_WEEK);
    if (day < runStart) break;
    weeks += 1;
  }
  return weeks;
}
