import {
  hasHigherEstimate,
  isDeadlift,
  isHeavier,
  isSameWeight,
  recordGroupOf,
  type Day,
  type Lift,
  type WeightAndReps,
} from '@chalkline/shared';

export type SessionSet = Pick<Lift, 'performedAt' | 'weightKg' | 'reps' | 'variant' | 'warmUp'>;

/** One day's sets, in the order that they were lifted. */
export interface Session<T> {
  day: Day;
  sets: T[];
}

export interface SessionSummary<T> {
  topSet: T;
  bestEstimate: T;
}

/** Takes a log that runs newest first, and gives its sessions newest first. */
export function groupSessions<T extends SessionSet>(lifts: readonly T[]): Session<T>[] {
  const sessions: Session<T>[] = [];
  let current: Session<T> | undefined;
  for (const lift of lifts) {
    if (current?.day !== lift.performedAt) {
      current = { day: lift.performedAt, sets: [] };
      sessions.push(current);
    }
    current.sets.unshift(lift);
  }
  return sessions;
}

/** Of the day's deadlifts, or else of its first variant. Null for a day of warm-ups alone. */
export function summariseSession<T extends SessionSet>(
  session: Session<T>,
): SessionSummary<T> | null {
  const working = session.sets.filter((set) => !set.warmUp);
  const lead = working.find((set) => isDeadlift(set.variant)) ?? working[0];
  if (!lead) return null;
  const sets = working.filter((set) => recordGroupOf(set.variant) === recordGroupOf(lead.variant));
  return { topSet: topSetOf(sets), bestEstimate: bestOf(sets, hasHigherEstimate) };
}

/** The heaviest of one or more sets, then the one with most reps. */
export function topSetOf<T extends WeightAndReps>(sets: readonly T[]): T {
  return bestOf(sets, (set, other) =>
    isSameWeight(set.weightKg, other.weightKg)
      ? set.reps > other.reps
      : isHeavier(set.weightKg, other.weightKg),
  );
}

function bestOf<T>(sets: readonly T[], beats: (set: T, other: T) => boolean): T {
  return sets.reduce((leader, set) => (beats(set, leader) ? set : leader));
}
