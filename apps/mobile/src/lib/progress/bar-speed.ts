import { isSameWeight, SPEED_ERROR_MPS, type Day, type Lift } from '@chalkline/shared';
import { round } from 'es-toolkit';

export type TimedLift = Pick<
  Lift,
  'id' | 'performedAt' | 'weightKg' | 'reps' | 'variant' | 'fastestRepMps'
>;

export interface SpeedPoint {
  day: Day;
  lift: TimedLift;
  speedMps: number;
}

export interface SpeedChange {
  since: Day;
  /** Zero where the change is within the measuring error. */
  gainMps: number;
}

/** A point for each set whose bar was timed, from a log that runs oldest first. */
export function speedPoints(lifts: readonly TimedLift[]): SpeedPoint[] {
  return lifts.flatMap((lift) =>
    lift.fastestRepMps === null
      ? []
      : { day: lift.performedAt, lift, speedMps: lift.fastestRepMps },
  );
}

/** Holds a point against the last earlier day on which that weight and variant was timed. */
export function speedChange(points: readonly SpeedPoint[], point: SpeedPoint): SpeedChange | null {
  const before = points
    .filter(
      ({ day, lift }) =>
        day < point.day &&
        lift.variant === point.lift.variant &&
        isSameWeight(lift.weightKg, point.lift.weightKg),
    )
    .at(-1);
  if (!before) return null;
  const gainMps = round(point.speedMps - before.speedMps, 2);
  return { since: before.day, gainMps: Math.abs(gainMps) <= SPEED_ERROR_MPS ? 0 : gainMps };
}
