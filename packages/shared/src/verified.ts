import type { Lift } from './lift';
import { isHeavier } from './units';

export const MIN_VERIFIED_SCORE = 40;

export interface VerifiedFacts {
  loggedReps: number;
  detectedReps: number;
  overall: number | null;
  weightRaised: boolean;
}

export type WithheldReason = 'no-score' | 'weight-raised' | 'rep-count' | 'low-score';

/** Why an analysed lift goes without the Verified mark, or null where it has earned it. */
export function whyNotVerified(facts: VerifiedFacts): WithheldReason | null {
  if (facts.overall === null) return 'no-score';
  if (facts.weightRaised) return 'weight-raised';
  if (facts.overall < MIN_VERIFIED_SCORE) return 'low-score';
  if (facts.detectedReps !== facts.loggedReps) return 'rep-count';
  return null;
}

export function isVerified(facts: VerifiedFacts): boolean {
  return whyNotVerified(facts) === null;
}

/** A weight above the one that the video was sent with withholds the mark, until it is put back. */
export function editWeight(
  { videoWeightKg, weightRaised }: Pick<Lift, 'videoWeightKg' | 'weightRaised'>,
  weightKg: number,
): Pick<Lift, 'weightKg' | 'weightRaised'> {
  if (videoWeightKg === null) return { weightKg, weightRaised };
  return { weightKg, weightRaised: isHeavier(weightKg, videoWeightKg) };
}
