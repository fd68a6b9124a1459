import type { Lift, VideoUse } from './lift';
import type { ScoredReport } from './report';
import { isHeavier } from './units';

export const MIN_VERIFIED_SCORE = 40;

/** A bar and its collars. Up to this weight, a set needs no plates. */
export const MAX_UNLOADED_KG = 25;

export interface VerifiedFacts
  extends
    Pick<Lift, 'weightKg' | 'weightRaised' | 'videoUsed'>,
    Pick<ScoredReport, 'detectedReps' | 'overall' | 'loadedBar'> {
  loggedReps: number;
}

export type WithheldReason =
  | 'no-score'
  | 'video-used'
  | 'no-loaded-bar'
  | 'later-day'
  | 'weight-raised'
  | 'low-score'
  | 'rep-count';

/** Why an analysed lift goes without the Verified mark, or null where it has earned it. */
export function whyNotVerified(facts: VerifiedFacts): WithheldReason | null {
  const needsPlates = isHeavier(facts.weightKg, MAX_UNLOADED_KG);
  if (facts.overall === null) return 'no-score';
  if (facts.videoUsed === 'another-set') return 'video-used';
  if (facts.loadedBar === 'absent' && needsPlates) return 'no-loaded-bar';
  if (facts.videoUsed === 'earlier-day') return 'later-day';
  if (facts.weightRaised) return 'weight-raised';
  if (facts.overall < MIN_VERIFIED_SCORE) return 'low-score';
  if (facts.detectedReps !== facts.loggedReps) return 'rep-count';
  return null;
}

type LifterAndDay = Pick<Lift, 'userId' | 'performedAt'>;

interface VideoHistory {
  lift: LifterAndDay;
  /** For whom and which day the video first earned the mark, if it has. */
  claim: LifterAndDay | null;
  verifiesAnotherSet: boolean;
}

/**
 * A video verifies one set at a time, of the lifter who claimed it, and none on a later day. Another
 * lifter's use reads the same as one's own, so that nothing shows whose video it was.
 */
export function videoUseOf({ lift, claim, verifiesAnotherSet }: VideoHistory): VideoUse | null {
  if (!claim) return null;
  if (claim.userId !== lift.userId || verifiesAnotherSet) return 'another-set';
  return lift.performedAt > claim.performedAt ? 'earlier-day' : null;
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
