import type { Day, Lift } from '@chalkline/shared';
import { mean } from 'es-toolkit';

export const ROLLING_SCORES = 5;

export type ScoredLift = Pick<
  Lift,
  'id' | 'performedAt' | 'weightKg' | 'reps' | 'formScore' | 'partlySeen'
>;

export interface FormPoint {
  day: Day;
  lift: ScoredLift;
  score: number;
  /** The mean of the last five scores, this one included. Null while the log holds only one. */
  average: number | null;
}

/** A point for each analysed set of a log that runs oldest first. */
export function formTrend(lifts: readonly ScoredLift[]): FormPoint[] {
  const analysed = lifts.filter(hasScore);
  const scores = analysed.map((lift) => lift.formScore);
  return analysed.map((lift, index) => {
    const recent = scores.slice(Math.max(0, index + 1 - ROLLING_SCORES), index + 1);
    const average = scores.length > 1 ? mean(recent) : null;
    return { day: lift.performedAt, lift, score: lift.formScore, average };
  });
}

function hasScore(lift: ScoredLift): lift is ScoredLift & { formScore: number } {
  return lift.formScore !== null;
}
