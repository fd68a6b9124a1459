import type { Point } from '../geometry';
import { driftAt } from '../reps/motion';
import type { Movement } from '../reps/movement';
import type { Platform } from '../reps/platform';
import type { Rise } from '../reps/rises';
import { during } from '../series';
import { skeletonOf, type Skeleton } from '../skeleton';
import type { SparseTracks } from '../tracks';

/** A pull that is to be followed closely. Its points are where they lie in the picture. */
export interface Candidate {
  rise: Rise;
  /** Where the lifter is during this rise: a hand-held camera moves between reps. */
  platform: Platform;
  /** The coarse poses from the start of the rise into the hold at the top. */
  skeletons: Skeleton[];
}

export function candidateOf(
  { rise, platform, bottom, top }: Movement,
  { coarsePoses, motion }: SparseTracks,
): Candidate {
  const drift = driftAt(motion, rise.topSeconds);
  const inPicture = ({ x, y }: Point): Point => ({ x: x + drift.x, y: y + drift.y });
  const moments = [...bottom, ...top].map(({ seconds }) => seconds);
  return {
    rise,
    platform: { ...platform, feet: inPicture(platform.feet) },
    skeletons: during(coarsePoses, Math.min(...moments), Math.max(...moments)).map(skeletonOf),
  };
}
