import { hasHigherEstimate, type Day } from '@chalkline/shared';
import { groupBy } from 'es-toolkit';

import { dayNumber, lengthInDays, weekStart, withinSpan, type DaySpan } from './day-span';
import type { FormPoint } from './form-trend';
import type { TrainingDay } from './training-days';

/** The span's training days. Where they crowd, the strongest stay, so no peak is lost. */
export function strengthPoints(
  days: readonly TrainingDay[],
  span: DaySpan,
  limit: number,
): TrainingDay[] {
  return thin(withinSpan(days, span), span, limit, stronger);
}

/** The strongest day of each week that was trained. */
export function weeklyBests(days: readonly TrainingDay[]): TrainingDay[] {
  const weeks = Object.values(groupBy(days, ({ day }) => weekStart(day)));
  return weeks.map((week) => week.reduce(stronger));
}

function stronger(kept: TrainingDay, later: TrainingDay): TrainingDay {
  return later.isRecord || hasHigherEstimate(later.best, kept.best) ? later : kept;
}

/** The span's analyses. Where they crowd, the later stay: keeping the best would flatter. */
export function formPoints(form: readonly FormPoint[], span: DaySpan, limit: number): FormPoint[] {
  return thin(withinSpan(form, span), span, limit, (_kept, later) => later);
}

/** Past the limit, keeps the latest point and one from each equal stretch of the span. */
function thin<T extends { day: Day }>(
  points: T[],
  span: DaySpan,
  limit: number,
  choose: (kept: T, later: T) => T,
): T[] {
  if (points.length <= limit) return points;

  const start = dayNumber(span.from);
  const stretchDays = Math.ceil(lengthInDays(span) / (limit - 1));
  const byStretch = new Map<number, T>();
  for (const point of points.slice(0, -1)) {
    const stretch = Math.floor((dayNumber(point.day) - start) / stretchDays);
    const kept = byStretch.get(stretch);
    byStretch.set(stretch, kept ? choose(kept, point) : point);
  }
  return [...byStretch.values(), ...points.slice(-1)];
}
