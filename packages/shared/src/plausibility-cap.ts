import type { Lift } from './lift';
import { isHeavier } from './units';

/** Past either of these, a lift is likelier a slip or a joke, so it counts only once verified. */
export const MAX_UNVERIFIED_KG = 500;
export const MAX_UNVERIFIED_BODYWEIGHTS = 4.5;

export type CapReason = 'over-max-kg' | 'over-max-bodyweights';

/** Why a lift counts on no board, or null where it counts. An estimate is never below its weight. */
export function whyCapped(
  { est1rmKg, verified }: Pick<Lift, 'est1rmKg' | 'verified'>,
  bodyweightKg: number | null,
): CapReason | null {
  if (verified) return null;
  if (isHeavier(est1rmKg, MAX_UNVERIFIED_KG)) return 'over-max-kg';
  if (bodyweightKg !== null && isHeavier(est1rmKg, bodyweightKg * MAX_UNVERIFIED_BODYWEIGHTS)) {
    return 'over-max-bodyweights';
  }
  return null;
}
