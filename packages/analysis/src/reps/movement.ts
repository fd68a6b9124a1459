import { mapValues, sumBy, union } from 'es-toolkit';
import { during, nearest, nearestTo } from '../series';
import { isClear, skeletonOf, type Skeleton } from '../skeleton';
import type { SparseTracks } from '../tracks';
import {
  driftAt,
  lowerHalf,
  motionHeights,
  risingPatches,
  sharedHeights,
  type RisingPatch,
} from './motion';
import { findPlatform, platformUnder, type Platform } from './platform';
import { findRises, overlap, secondsAt, type Height, type Rise } from './rises';

/** One rise, with the patches and the body that made it. The camera's drift is taken off. */
export interface Movement {
  rise: Rise;
  patches: RisingPatch[];
  platform: Platform;
  /** The `y` of the picture's upper edge, at the top of the rise. */
  pictureTop: number;
  // Each phase holds a few skeletons, since any one may be wrong.
  bottom: Skeleton[];
  climb: Skeleton[];
  top: Skeleton[];
}

/** In body lengths: about 20 cm. Less than this is fidgeting. */
export const MIN_TRAVEL = 0.15;

const SKELETONS_A_PHASE = 3;

/** Every time that something went up on the platform, in time order. */
export function findMovements({ coarsePoses, motion }: SparseTracks): Movement[] {
  const skeletons = coarsePoses.map(({ seconds, pose }) => {
    const drift = driftAt(motion, seconds);
    const steadied = mapValues(pose, (at) => ({ ...at, x: at.x - drift.x, y: at.y - drift.y }));
    return skeletonOf({ seconds, pose: steadied });
  });
  const platform = findPlatform(skeletons);
  if (!platform) return [];

  const minTravel = MIN_TRAVEL * platform.bodyLength;
  const heights = withUnseenFalls(motionHeights(motion, platform), skeletons, minTravel);
  const roughRises = findRises(heights, minTravel);
  const movements: Movement[] = [];
  for (const rough of roughRises) {
    // In a deep hitch the body sinks and rises again, while the bar makes one rise.
    if (movements.some(({ rise }) => overlap(rise, rough))) continue;
    const patches = risingPatches(motion, heights, rough);
    // The head and hips also move while the bar lies still, so the rise is timed without them.
    const barHeights = withUnseenFalls(
      sharedHeights(motion, lowerHalf(patches)),
      skeletons,
      minTravel,
    );
    const ofBar = findRises(barHeights, minTravel).find((own) => overlap(own, rough));
    const rise = ofBar ? withWayDown(ofBar, roughRises) : rough;
    const pictureTop = -driftAt(motion, rise.topSeconds).y;
    movements.push({ rise, patches, pictureTop, ...bodyDuring(rise, skeletons, platform) });
  }
  return movements;
}

/** A cut or a passer-by can hide the whole way down. The poses on both sides of it still show the fall. */
function withUnseenFalls(heights: Height[], skeletons: Skeleton[], minTravel: number): Height[] {
  const clear = skeletons.filter((skeleton) => isClear([skeleton]));
  const falls = clear.flatMap((after, index) => {
    const before = clear[index - 1] ?? after;
    const ofBody = Math.min(after.shoulder.y - before.shoulder.y, after.wrist.y - before.wrist.y);
    if (ofBody <= minTravel) return [];
    const seen = nearest(heights, before.seconds).height - nearest(heights, after.seconds).height;
    const pixels = ofBody - Math.max(0, seen);
    return pixels > minTravel ? [{ fromSeconds: before.seconds, pixels }] : [];
  });
  return heights.map(({ seconds, height }) => {
    const earlier = falls.filter(({ fromSeconds }) => fromSeconds < seconds);
    return { seconds, height: height - sumBy(earlier, ({ pixels }) => pixels) };
  });
}

/** A dropped bar outruns its patches, so the way down is taken from all that moves. */
function withWayDown(ofBar: Rise, roughRises: Rise[]): Rise {
  const { leaveSeconds, endSeconds, comesDown } =
    roughRises.findLast((rough) => overlap(rough, ofBar)) ?? ofBar;
  const topSeconds = Math.min(ofBar.topSeconds, leaveSeconds);
  return {
    ...ofBar,
    topSeconds,
    leaveSeconds,
    endSeconds,
    comesDown: comesDown || ofBar.comesDown,
  };
}

function bodyDuring(
  rise: Rise,
  skeletons: Skeleton[],
  usualPlatform: Platform,
): Pick<Movement, 'platform' | 'bottom' | 'climb' | 'top'> {
  const { startSeconds, topSeconds, leaveSeconds } = rise;
  const held = during(skeletons, topSeconds, leaveSeconds).slice(0, SKELETONS_A_PHASE);
  const top = held.length > 0 ? held : nearestTo(skeletons, topSeconds, 1);
  const bottom = nearestTo(skeletons, startSeconds, SKELETONS_A_PHASE);
  const halfway = nearestTo(skeletons, secondsAt(rise, 0.5), SKELETONS_A_PHASE);
  const climb = union(during(skeletons, startSeconds, topSeconds), halfway);
  return {
    // A hand-held camera comes nearer and backs away between reps.
    platform: isClear(top) ? platformUnder([...climb, ...top]) : usualPlatform,
    bottom,
    climb,
    top,
  };
}
