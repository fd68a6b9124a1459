import { mean, median, sortBy } from 'es-toolkit';
import type { Point } from '../geometry';
import type { Motion, Trail } from '../tracks';
import type { Platform } from './platform';
import type { Height, Rise } from './rises';

/** How far the room has slid across the picture by a moment. */
export function driftAt(motion: Motion, seconds: number): Point {
  return motion.cameraDrift[frameAt(motion, seconds)] ?? { x: 0, y: 0 };
}

/** The first frame at or after a moment, or else the last. */
function frameAt({ times }: Motion, moment: number): number {
  const frame = times.findIndex((seconds) => seconds >= moment);
  return frame === -1 ? times.length - 1 : frame;
}

/** In body lengths to each side of the feet. What moves further off may be someone else. */
const OWN_SPACE = 0.55;

/** Ranks among the patches that move fastest. The very fastest may be mistakes. */
const LEADERS = { from: 2, to: 8 };

/**
 * The running sum of the fastest moves up and down. It needs no pose, so it holds where a plate
 * hides the lifter or the head leaves the picture. It drifts, so only its changes mean anything.
 */
export function motionHeights(motion: Motion, { feet, bodyLength }: Platform): Height[] {
  const trails = motion.trails
    .filter(({ xs }) => Math.abs(mean(xs) - feet.x) <= OWN_SPACE * bodyLength)
    // A reflection in a polished floor sinks as the bar rises, and would cancel it.
    .filter(({ ys }) => Math.min(...ys) < feet.y);
  const padding = new Array<number>(LEADERS.to).fill(0);
  return summedHeights({ ...motion, trails }, (climbs) => {
    const sorted = [...climbs, ...padding].sort((a, b) => a - b);
    const falling = sorted.slice(LEADERS.from, LEADERS.to);
    const rising = sorted.slice(-LEADERS.to, -LEADERS.from);
    return mean(falling) + mean(rising);
  });
}

/** Fewer patches than this may all have slipped on to something else. */
const MIN_AGREEING = 3;

/** The height of one thing, from patches that lie on it. */
export function sharedHeights(motion: Motion, patches: RisingPatch[]): Height[] {
  const trails = patches.map(({ trail }) => trail);
  return summedHeights({ ...motion, trails }, (climbs) =>
    climbs.length >= MIN_AGREEING ? median(climbs) : 0,
  );
}

/** `combine` is given how far each patch climbed since the frame before. */
function summedHeights({ times, trails }: Motion, combine: (climbs: number[]) => number): Height[] {
  const climbs = times.map((): number[] => []);
  for (const { firstFrame, ys } of trails) {
    ys.slice(1).forEach((y, index) => climbs[firstFrame + index + 1]?.push((ys[index] ?? y) - y));
  }
  let height = 0;
  return times.map((seconds, frame) => {
    height += combine(climbs[frame] ?? []);
    return { seconds, height };
  });
}

/** A patch that went up with a rise, and where it was at both ends. */
export interface RisingPatch {
  trail: Trail;
  bottom: Point;
  top: Point;
}

/** A patch is often lost on the way, behind a rack or a passer-by. This share of the rise is enough. */
const MIN_FOLLOWED_SHARE = 0.25;

/** Of the rise's own speed. A far plate seems to move half as fast as a near one. */
const MIN_PACE = 0.5;

export function risingPatches(motion: Motion, heights: Height[], rise: Rise): RisingPatch[] {
  const [start, top] = [frameAt(motion, rise.startSeconds), frameAt(motion, rise.topSeconds)];
  const gain = (from: number, to: number): number =>
    (heights[to]?.height ?? NaN) - (heights[from]?.height ?? NaN);

  return motion.trails.flatMap((trail) => {
    const first = Math.max(start, trail.firstFrame);
    const last = Math.min(top, trail.firstFrame + trail.ys.length - 1);
    if (last <= first || gain(first, last) < MIN_FOLLOWED_SHARE * rise.travel) return [];

    const [from, to] = [pointOf(trail, first), pointOf(trail, last)];
    const pace = (from.y - to.y) / gain(first, last);
    if (pace < MIN_PACE) return [];
    return {
      trail,
      bottom: { x: from.x, y: from.y + pace * gain(start, first) },
      top: { x: to.x, y: to.y - pace * gain(last, top) },
    };
  });
}

/** Of all that rises in a deadlift, the lower half is mostly the bar and the hands. */
export function lowerHalf(patches: RisingPatch[]): RisingPatch[] {
  return sortBy(patches, [({ top }) => top.y]).slice(Math.floor(patches.length / 2));
}

function pointOf({ firstFrame, xs, ys }: Trail, frame: number): Point {
  return { x: xs[frame - firstFrame] ?? NaN, y: ys[frame - firstFrame] ?? NaN };
}
