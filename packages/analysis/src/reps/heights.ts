import { isUpright, type Skeleton } from '../skeleton';
import { nearest, withoutSpikes } from '../series';
import type { CameraDrift } from '../tracking/camera';
import { findRises, type Height } from './rises';

// In body lengths.
/** About 20 cm. Less than this is fidgeting, or the dip of an ordinary hitch. */
export const MIN_TRAVEL = 0.15;
/** Short of any full pull from the floor. */
const PART_WAY = 0.28;
const SHOULDER_TO_WRIST = 0.4;

const ERECT_DEGREES = 15;
const BENT_DEGREES = 40;

/** This many erect looks in a row, and the lifter has finished standing up. */
const SETTLED_LOOKS = 4;

/**
 * How far the pull has got at each moment. Shoulders are seen best, but they also move while the
 * bar lies still. Hands follow the bar, but they also wave, so they count only while they hang.
 */
export function pullHeights(
  skeletons: Skeleton[],
  drift: CameraDrift,
  bodyLength: number,
): Height[] {
  const heights = smoothHeights(skeletons, drift, ({ shoulder, wrist }) => {
    const shoulderByHands = Math.max(shoulder.y, wrist.y - SHOULDER_TO_WRIST * bodyLength);
    return (shoulder.y + shoulderByHands) / 2;
  });
  return withHitchesFilled(
    levelledOnceErect(heights, skeletons),
    handHeights(skeletons, drift),
    bodyLength,
  );
}

export function handHeights(skeletons: Skeleton[], drift: CameraDrift): Height[] {
  return smoothHeights(skeletons, drift, ({ wrist }) => wrist.y);
}

function smoothHeights(
  skeletons: Skeleton[],
  drift: CameraDrift,
  yOf: (skeleton: Skeleton) => number,
): Height[] {
  const smooth = withoutSpikes(
    skeletons.map((skeleton) => drift(skeleton.seconds).y - yOf(skeleton)),
  );
  return skeletons.map(({ seconds }, index) => ({ seconds, height: smooth[index] ?? NaN }));
}

/** Someone who stands erect can rise no further: that is only a walk towards the camera. */
function levelledOnceErect(heights: Height[], skeletons: Skeleton[]): Height[] {
  let ceiling = Infinity;
  return heights.map(({ seconds, height }, index) => {
    const recent = skeletons.slice(Math.max(0, index + 1 - SETTLED_LOOKS), index + 1);
    const isErect = recent.every((skeleton) => isUpright(skeleton, ERECT_DEGREES));
    const hasBent = recent.slice(-2).every((skeleton) => !isUpright(skeleton, BENT_DEGREES));
    if (isErect && ceiling === Infinity) ceiling = height;
    if (hasBent) ceiling = Infinity;
    return { seconds, height: Math.min(height, ceiling) };
  });
}

/** With the bar resting on the thighs the shoulders can sink a long way, yet it is all one pull. */
function withHitchesFilled(heights: Height[], hands: Height[], bodyLength: number): Height[] {
  const rises = findRises(heights, MIN_TRAVEL * bodyLength);
  const dips = rises.flatMap((rise, index) => {
    const next = rises[index + 1];
    if (!next || rise.travel > PART_WAY * bodyLength) return [];
    const kept =
      nearest(hands, next.startSeconds).height - nearest(hands, rise.startSeconds).height;
    return kept > rise.travel / 2 ? [{ from: rise.topSeconds, to: next.topSeconds }] : [];
  });

  return heights.map(({ seconds, height }) => {
    const dip = dips.find(({ from, to }) => seconds > from && seconds < to);
    return { seconds, height: dip ? Math.max(height, nearest(heights, dip.from).height) : height };
  });
}
