import type { Point } from '../geometry';
import type { Picture } from '../video/picture';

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

/**
 * How unlike two patches are, leaving out any even change of brightness, such as a camera makes
 * when it adjusts its exposure. It gives up once past `limit`.
 */
function difference(a: Picture, inA: Point, b: Picture, inB: Point, limit = Infinity): number {
  if (!fits(a, inA) || !fits(b, inB)) return Infinity;
  const side = 2 * HALF_SIDE;
  let total = 0;
  let squares = 0;
  let spread = 0;
  for (let row = 0; row < side && spread <= (limit * side) ** 2; row++) {
    const startA = (inA.y - HALF_SIDE + row) * a.width + inA.x - HALF_SIDE;
    const startB = (inB.y - HALF_SIDE + row) * b.width + inB.x - HALF_SIDE;
    for (let column = 0; column < side; column++) {
      const change = (a.pixels[startA + column] ?? 0) - (b.pixels[startB + column] ?? 0);
      total += change;
      squares += change * change;
    }
    spread = squares - (total * total) / (side * (row + 1));
  }
  return Math.sqrt(spread) / side;
}

function fits({ width, height }: Picture, { x, y }: Point): boolean {
  return x >= HALF_SIDE && y >= HALF_SIDE && x < width - HALF_SIDE && y < height - HALF_SIDE;
}
