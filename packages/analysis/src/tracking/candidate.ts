import type { Point } from '../geometry';
import type { Platform } from '../reps/platform';
import type { Rise } from '../reps/rises';
import type { Skeleton } from '../skeleton';

/** A rise that may well be a pull, with what the sparse pass knows of it. */
export interface Candidate {
  rise: Rise;
  /** Where the lifter is during this rise: a hand-held camera moves between reps. */
  platform: Platform;
  /** The coarse poses from the start of the rise into the hold at the top. */
  skeletons: Skeleton[];
  /** Points of the picture that went up with the hands, as they lie near the top. */
  carried: Point[];
}
