import { fromKg, recordGroupOf, toKg, type Lift, type Unit } from '@chalkline/shared';

import { GYM } from './plates';

/** A drill's weight, as a share of the heaviest set of a lift's day, in plates that a gym has. */
export function drillWeightKg(share: number, lift: Lift, log: readonly Lift[], unit: Unit): number {
  const thatDay = log.filter(
    ({ performedAt, variant, missed }) =>
      performedAt === lift.performedAt &&
      recordGroupOf(variant) === recordGroupOf(lift.variant) &&
      !missed,
  );
  const workingKg = Math.max(lift.weightKg, ...thatDay.map(({ weightKg }) => weightKg));
  const { bar, plates } = GYM[unit];
  const step = 2 * Math.min(...plates);
  const loadable = Math.max(bar, step * Math.round((share * fromKg(workingKg, unit)) / step));
  return Math.min(toKg(loadable, unit), workingKg);
}
