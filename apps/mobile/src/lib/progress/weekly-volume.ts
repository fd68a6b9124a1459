import {
  dayNumber,
  DAYS_IN_WEEK,
  laterDay,
  lengthInDays,
  shiftDay,
  weekStart,
  withinSpan,
  type DaySpan,
} from './day-span';
import { trainingTotals, type TrainingDay } from './training-days';

/** One ISO week, Monday to Sunday, or several in a row. */
export interface VolumePeriod extends DaySpan {
  weeks: number;
  weeklyKg: number;
}

/**
 * The volume of every week that the span touches, empty ones included. Where there are more than
 * `maxPeriods` weeks, neighbours are averaged together.
 */
export function weeklyVolume(
  days: readonly TrainingDay[],
  span: DaySpan,
  maxPeriods: number,
): VolumePeriod[] {
  const whole = wholeWeeks(span);
  const periodDays = Math.ceil(lengthInWeeks(whole) / maxPeriods) * DAYS_IN_WEEK;
  const length = Math.ceil(lengthInDays(whole) / periodDays);

  // Counted back from this week, so that only the oldest period can fall short.
  const newestFirst = Array.from({ length }, (_, periodsBack) => {
    const to = shiftDay(whole.to, -periodsBack * periodDays);
    const from = laterDay(shiftDay(to, 1 - periodDays), whole.from);
    return { from, to, weeks: lengthInWeeks({ from, to }), weeklyKg: 0 };
  });

  const end = dayNumber(whole.to);
  for (const { day, volumeKg } of withinSpan(days, whole)) {
    const period = newestFirst[Math.floor((end - dayNumber(day)) / periodDays)];
    if (period) period.weeklyKg += volumeKg / period.weeks;
  }
  return newestFirst.reverse();
}

/** The mean over the weeks that the span touches. Weeks before the first lift do not count. */
export function meanWeeklyVolumeKg(days: readonly TrainingDay[], span: DaySpan): number {
  const firstDay = days[0]?.day ?? span.from;
  const weeks = wholeWeeks({ from: laterDay(firstDay, span.from), to: span.to });
  return trainingTotals(withinSpan(days, weeks)).volumeKg / lengthInWeeks(weeks);
}

/** Widens a span to run from a Monday to a Sunday. */
export function wholeWeeks(span: DaySpan): DaySpan {
  return { from: weekStart(span.from), to: shiftDay(weekStart(span.to), DAYS_IN_WEEK - 1) };
}

function lengthInWeeks(span: DaySpan): number {
  return lengthInDays(span) / DAYS_IN_WEEK;
}
