import type { Point } from '../geometry';
import type { Picture } from './picture';

/** A patch is the square of pixels within this distance of a point. */
const HALF_SIDE = 4;

/** Differences in brightness. Noise and compression alone make about 1. */
const UNCHANGED = 0.75;
const MIN_TEXTURE = 3;

/** How far from where it is expected a patch is looked for, in pixels. */
export interface Reach {
  up: number;
  down: number;
  sideways: number;
}

/** Whether a patch looks different once it has moved up, so that its rise could be seen. */
export function hasTexture(picture: Picture, at: Point): boolean {
  const change = difference(picture, at, picture, { x: at.x, y: at.y - 2 });
  return change >= MIN_TEXTURE && Number.isFinite(change);
}

/** Where a patch of one picture has got to in the next. */
export function followPatch(
  before: Picture,
  at: Point,
  after: Picture,
  expected: Point,
  reach: Reach,
): Point {
  let best = expected;
  let least = difference(before, at, after, expected);
  if (least < UNCHANGED) return expected;
  for (let y = expected.y + reach.down; y >= expected.y - reach.up; y--) {
    for (let x = expected.x - reach.sideways; x <= expected.x + reach.sideways; x++) {
      const change = difference(before, at, after, { x, y }, least);
      if (change >= least) continue;
      best = { x, y };
      least = change;
    }
  }
  return best;
}

/** The mean difference in brightness between two patches. It gives up once past `limit`. */
function difference(a: Picture, inA: Point, b: Picture, inB: Point, limit = Infinity): number {
  if (!fits(a, inA) || !fits(b, inB)) return Infinity;
  const area = (2 * HALF_SIDE) ** 2;
  let total = 0;
  for (let down = -HALF_SIDE; down < HALF_SIDE && total <= limit * area; down++) {
    const rowA = (inA.y + down) * a.width + inA.x;
    const rowB = (inB.y + down) * b.width + inB.x;
    for (let right = -HALF_SIDE; right < HALF_SIDE; right++) {
      total += Math.abs((a.pixels[rowA + right] ?? 0) - (b.pixels[rowB + right] ?? 0));
    }
  }
  return total / area;
}

function fits({ width, height }: Picture, { x, y }: Point): boolean {
  return x >= HALF_SIDE && y >= HALF_SIDE && x < width - HALF_SIDE && y < height - HALF_SIDE;
}
