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
