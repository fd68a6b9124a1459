import { oldestFirst, shownEstimate, type RankedLift, type Unit } from '@chalkline/shared';

import { speedPoints, type SpeedPoint, type TimedLift } from './bar-speed';
import type { DaySpan } from './day-span';
import { formTrend, type FormPoint, type ScoredLift } from './form-trend';
import { trainingDays, type CountedLift, type TrainingDay } from './training-days';

/** One record group's sets as the charts read them, oldest first. A range is a slice of this. */
export interface TrainingHistory {
  days: TrainingDay[];
  form: FormPoint[];
  speeds: SpeedPoint[];
  /** From the first lift to the latest. */
  logged: DaySpan;
  first: TrainingDay;
  latest: TrainingDay;
  /** The day of the best estimated 1RM. */
  record: TrainingDay;
}

/** Null where there is no working set. */
export function trainingHistory(
  lifts: readonly (RankedLift & CountedLift & ScoredLift & TimedLift)[],
): TrainingHistory | null {
  const inOrder = [...lifts].sort(oldestFirst);
  const days = trainingDays(inOrder);
  const first = days.at(0);
  const latest = days.at(-1);
  const record = latestRecord(days);
  if (!first || !latest || !record) return null;

  const logged = { from: first.day, to: latest.day };
  return {
    days,
    form: formTrend(inOrder),
    speeds: speedPoints(inOrder),
    logged,
    first,
    latest,
    record,
  };
}

/**
 * How far the best estimated 1RM has risen since the span began, or since the first session.
 * It is in the lifter's unit, so that it is the gap between two figures they can read.
 */
export function shownGain(history: TrainingHistory, span: DaySpan, unit: Unit): number {
  const earlier = history.days.filter(({ day }) => day < span.from);
  const start = latestRecord(earlier) ?? history.first;
  return shownEstimate(history.record.best, unit) - shownEstimate(start.best, unit);
}

function latestRecord(days: readonly TrainingDay[]): TrainingDay | undefined {
  return days.filter((day) => day.isRecord).at(-1);
}
