import { hasHigherEstimate, type Day, type Lift } from '@chalkline/shared';
import { sum } from 'es-toolkit';

export type EstimatedSet = Pick<Lift, 'weightKg' | 'reps' | 'est1rmKg'>;
export type CountedLift = EstimatedSet &
  Pick<Lift, 'performedAt' | 'volumeKg' | 'isPrE1rm' | 'warmUp'>;

export interface TrainingDay {
  day: Day;
  sets: number;
  volumeKg: number;
  /** The set with the highest estimated 1RM. */
  best: EstimatedSet;
  /** Whether that estimate was a record when it was lifted. */
  isRecord: boolean;
}

export interface TrainingTotals {
  sessions: number;
  sets: number;
  volumeKg: number;
}

/** Sums the working sets of a log that runs oldest first, so that the charts read only days. */
export function trainingDays(lifts: readonly CountedLift[]): TrainingDay[] {
  const days: TrainingDay[] = [];
  let current: TrainingDay | undefined;
  for (const lift of lifts) {
    if (lift.warmUp) continue;
    if (current?.day !== lift.performedAt) {
      current = { day: lift.performedAt, sets: 0, volumeKg: 0, best: lift, isRecord: false };
      days.push(current);
    }
    current.sets += 1;
    current.volumeKg += lift.volumeKg;
    if (lift.isPrE1rm || hasHigherEstimate(lift, current.best)) current.best = lift;
    if (lift.isPrE1rm) current.isRecord = true;
  }
  return days;
}

export function trainingTotals(days: readonly TrainingDay[]): TrainingTotals {
  return {
    sessions: days.length,
    sets: sum(days.map((day) => day.sets)),
    volumeKg: sum(days.map((day) => day.volumeKg)),
  };
}
