import { maxBy, minBy, zipWith } from 'es-toolkit';
import { lerp } from '../geometry';
import type { PlateFrame } from '../observation';
import type { Height } from '../reps/rises';

export interface ClimbPoint extends Height {
  /** Upwards, in pixels a second. */
  speed: number;
}

/** The bar's way up, from rest to rest. */
export interface Climb {
  start: ClimbPoint;
  top: ClimbPoint;
  /** Both ends included. */
  points: ClimbPoint[];
}

/** Of the travel, each second. Bar trackers time a rep from 0.03 m/s to 0.03 m/s, and this is that. */
const AT_REST = 0.06;

/** Shares of the travel. Between these a stop is a stall. What follows a later stop is a shrug. */
const UNDER_WAY = { from: 0.1, to: 0.88 };

export function plateHeights(plate: readonly PlateFrame[]): Height[] {
  return plate.map(({ seconds, y, cameraDrift }) => ({ seconds, height: cameraDrift.y - y }));
}

/** The climb that is under way at a moment. Null where the heights do not rise through it. */
export function climbAround(heights: readonly Height[], moment: number): Climb | null {
  const all = withSpeeds(heights);
  const heightOf = ({ height }: Height): number => height;
  const lowest = minBy(
    all.filter(({ seconds }) => seconds <= moment),
    heightOf,
  );
  const highest = maxBy(
    all.filter(({ seconds }) => seconds > moment),
    heightOf,
  );
  if (!lowest || !highest || highest.height <= lowest.height) return null;

  const travel = highest.height - lowest.height;
  const shareOf = ({ height }: Height): number => (height - lowest.height) / travel;
  const last = all.findIndex((at) => at.seconds > lowest.seconds && shareOf(at) >= UNDER_WAY.to);
  const first = all.slice(0, last).findLastIndex((at) => shareOf(at) <= UNDER_WAY.from);

  const leaving = untilRest(all.slice(0, first + 1).reverse(), AT_REST * travel).reverse();
  const arriving = untilRest(all.slice(last), AT_REST * travel);
  const points = [...leaving, ...all.slice(first + 1, last), ...arriving];
  return { start: points.at(0) ?? lowest, top: points.at(-1) ?? highest, points };
}

/** One point between each frame and the next. */
function withSpeeds(heights: readonly Height[]): ClimbPoint[] {
  return zipWith(heights.slice(0, -1), heights.slice(1), (before, after) => ({
    seconds: (before.seconds + after.seconds) / 2,
    height: (before.height + after.height) / 2,
    speed: (after.height - before.height) / (after.seconds - before.seconds),
  }));
}

/** The points up to the moment, between two frames, at which the speed falls to `restSpeed`. */
function untilRest(points: ClimbPoint[], restSpeed: number): ClimbPoint[] {
  const stop = points.findIndex(({ speed }) => speed < restSpeed);
  const [moving, still] = [points[stop - 1], points[stop]];
  if (!still) return points;
  if (!moving) return [still];

  // A fast bar stops well before the next frame, as it goes on slowing at the same rate.
  const before = points[stop - 2] ?? moving;
  const slowing = Math.max(before.speed - moving.speed, moving.speed - still.speed);
  const share = (moving.speed - restSpeed) / slowing;
  const seconds = lerp(moving.seconds, still.seconds, share);
  const height = lerp(moving.height, still.height, share);
  return [...points.slice(0, stop), { seconds, height, speed: restSpeed }];
}
