import type { Day, Lift } from '@chalkline/shared';
import { isHeavier, isSameWeight } from '@chalkline/shared';

type SessionSet = Pick<Lift, 'performedAt' | 'weightKg' | 'reps' | 'est1rmKg' | 'formScore'>;

/** One day's sets, in the order that they were lifted. */
export interface Session<T> {
  day: Day;
  sets: T[];
}

export interface SessionSummary<T> {
  topSet: T;
  bestEstimate: T;
  /** Its `formScore` is null where no set was analysed. */
  bestForm: T;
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

export function summariseSession<T extends SessionSet>({ sets }: Session<T>): SessionSummary<T> {
  return {
    topSet: topSetOf(sets),
    bestEstimate: bestOf(sets, (set, other) => isHeavier(set.est1rmKg, other.est1rmKg)),
    bestForm: bestOf(sets, (set, other) => (set.formScore ?? -1) > (other.formScore ?? -1)),
  };
}

/** The heaviest of one or more sets, then the one with most reps. */
export function topSetOf<T extends Pick<Lift, 'weightKg' | 'reps'>>(sets: readonly T[]): T {
  return bestOf(sets, (set, other) =>
    isSameWeight(set.weightKg, other.weightKg)
      ? set.reps > other.reps
      : isHeavier(set.weightKg, other.weightKg),
  );
}

function bestOf<T>(sets: readonly T[], beats: (set: T, other: T) => boolean): T {
  return sets.reduce((leader, set) => (beats(set, leader) ? set : leader));
}
