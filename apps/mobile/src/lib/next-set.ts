import { isSameWeight, type Day, type Variant } from '@chalkline/shared';

import { DAYS_IN_WEEK, shiftDay } from './progress';
import { groupSessions, type Session, type SessionSet } from './sessions';

/** What a lifter looks back at before a set. */
export interface RecentSessions<T> {
  /** The day's own sets so far. */
  done: T[];
  lastTime: Session<T> | undefined;
  /** The same weekday a week before, where that is another session and the day still follows it. */
  lastWeek: Session<T> | undefined;
}

/** `lifts` run newest first. Last time is the latest earlier day with the variant, if any has it. */
export function recentSessions<T extends SessionSet>(
  lifts: readonly T[],
  day: Day,
  variant?: Variant,
): RecentSessions<T> {
  const done = lifts.filter((lift) => lift.performedAt === day).reverse();
  const earlier = groupSessions(lifts.filter((lift) => lift.performedAt < day));
  const wanted = variant ?? done[0]?.variant;
  const lastTime =
    earlier.find(({ sets }) => sets.some((set) => set.variant === wanted)) ?? earlier[0];
  const weekAgo = shiftDay(day, -DAYS_IN_WEEK);
  const lastWeek = earlier.find(
    (session) => session.day === weekAgo && session !== lastTime && follows(done, session),
  );
  return { done, lastTime, lastWeek };
}

/** The next set of the session that the day is following, or else the set just done. */
export function likeliestSet<T extends SessionSet>(lifts: readonly T[], day: Day): T | undefined {
  const { done, lastTime, lastWeek } = recentSessions(lifts, day);
  const followed = lastTime && follows(done, lastTime) ? lastTime : lastWeek;
  return followed?.sets[done.length] ?? done.at(-1) ?? lifts[0];
}

export function isSameSet(a: Omit<SessionSet, 'performedAt' | 'warmUp'>, b: typeof a): boolean {
  return isSameWeight(a.weightKg, b.weightKg) && a.reps === b.reps && a.variant === b.variant;
}

function follows(done: SessionSet[], { sets }: Session<SessionSet>): boolean {
  return done.every((set, index) => sets[index] !== undefined && isSameSet(set, sets[index]));
}
