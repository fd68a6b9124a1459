import { isDeadlift, isSameWeight, type LiftFields } from '@chalkline/shared';

import type { LiftRow } from './lifts.tables';

export type TieTimes = Pick<LiftRow, 'countsSince' | 'weightSince' | 'repsSince'>;

export function tieTimesOfNewLift(now: Date): TieTimes {
  return { countsSince: now, weightSince: now, repsSince: now };
}

/** Only what an edit changes is stamped, so correcting the reps loses no tie on weight. */
export function tieTimesOfEdit(
  before: LiftFields,
  after: LiftFields,
  now: Date,
): Partial<TieTimes> {
  const countsElsewhere =
    before.performedAt !== after.performedAt ||
    before.warmUp !== after.warmUp ||
    isDeadlift(before.variant) !== isDeadlift(after.variant);
  return {
    countsSince: countsElsewhere ? now : undefined,
    weightSince: isSameWeight(before.weightKg, after.weightKg) ? undefined : now,
    repsSince: before.reps === after.reps ? undefined : now,
  };
}
