import { oldestFirst, recordGroupOf, type Lift } from '@chalkline/shared';
import { maxBy } from 'es-toolkit';

export interface Partners {
  nearWeight: Lift | undefined;
  bestScored: Lift | undefined;
  /** The rest, newest first. */
  others: Lift[];
}

/** Within this share of a weight, two sets feel and move much alike. */
const NEAR_SHARE = 0.1;

/** The sets that a lift can be compared with. The log runs newest first. */
export function partnersOf(lift: Lift, log: readonly Lift[]): Partners {
  const all = log.filter(({ id, status }) => status === 'analysed' && id !== lift.id);
  const alike = all.filter(
    ({ variant, missed }) => recordGroupOf(variant) === recordGroupOf(lift.variant) && !missed,
  );
  const isNear = ({ weightKg }: Lift): boolean =>
    Math.abs(weightKg - lift.weightKg) <= NEAR_SHARE * lift.weightKg;
  const scored = alike.filter(({ formScore, partlySeen }) => formScore !== null && !partlySeen);
  const nearWeight = alike.find((other) => oldestFirst(other, lift) < 0 && isNear(other));
  const bestScored = maxBy(scored, ({ formScore }) => formScore ?? 0);
  const others = all.filter((other) => other !== nearWeight && other !== bestScored);
  return { nearWeight, bestScored, others };
}
