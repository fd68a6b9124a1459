import { lerp, type Point } from '../geometry';
import { shrink, type Picture } from '../video/picture';

// Pyramidal Lucas-Kanade. It runs for hundreds of patches a frame, so it reuses its buffers.

/** One picture, then the same at a half and at a quarter of its size. */
export type Pyramid = [Picture, Picture, Picture];

export const STILL: Point = { x: 0, y: 0 };

/** A patch is the square of pixels within this distance of a point. */
export const PATCH_REACH = 3;

const SIDE = 2 * PATCH_REACH + 1;
const AREA = SIDE * SIDE;

/** A step in brightness of this much can come from noise and compression alone. */
const NOISE = 1.5;

/** A patch that changes much less downwards than sideways is on an upright edge, and can slide. */
const MIN_GRADIENT_RATIO = 0.4;

/** Shares of a patch's contrast that its move leaves unexplained. */
const MISMATCH = { sure: 0.4, lost: 0.55 };

/** Draws a move towards zero along any straight edge, where the pictures say nothing of it. */
const REGULARISATION = 0.005;

const MAX_STEPS = 5;
const CONVERGED_PIXELS = 0.3;
const STILL_PIXELS = 0.1;

const template = new Float64Array(AREA);
const slopesX = new Float64Array(AREA);
const slopesY = new Float64Array(AREA);
const moved = new Float64Array(AREA);

interface Match extends Point {
  mismatch: number;
}

export function pyramidOf(picture: Picture): Pyramid {
  const half = shrink(picture, 2);
  return [picture, half, shrink(half, 2)];
}

/** Whether a patch looks different once it has moved up, so that its rise could be seen. */
export function hasTexture(picture: Picture, at: Point): boolean {
  const downwards = difference(picture, picture, at, picture.width);
  return (
    downwards >= NOISE && downwards >= MIN_GRADIENT_RATIO * difference(picture, picture, at, 1)
  );
}

/** How far a patch has moved from one picture to the next. Null where it is lost. */
export function flowAt(before: Pyramid, after: Pyramid, at: Point, lastMove: Point): Point | null {
  // Most of a gym stands still, and needs no search.
  const onePixel = difference(before[0], before[0], at, before[0].width);
  if (difference(before[0], after[0], at, 0) <= STILL_PIXELS * onePixel) return STILL;

  // Trying the last move first is cheap, and keeps a patch from jumping along a row of bricks.
  const asBefore = align(before[0], after[0], at, lastMove);
  if (asBefore.mismatch <= MISMATCH.sure) return asBefore;

  const quarter = align(before[2], after[2], scaled(at, 1 / 4), scaled(lastMove, 1 / 4));
  const half = align(before[1], after[1], scaled(at, 1 / 2), scaled(quarter, 2));
  const searched = align(before[0], after[0], at, scaled(half, 2));
  const best = searched.mismatch < asBefore.mismatch ? searched : asBefore;
  return best.mismatch <= MISMATCH.lost ? best : null;
}

/** The mean step in brightness from a patch of `a` to the pixels `offset` further on in `b`. */
function difference(a: Picture, b: Picture, { x, y }: Point, offset: number): number {
  let total = 0;
  let count = 0;
  for (let row = -PATCH_REACH; row < PATCH_REACH; row++) {
    const middle = ((y | 0) + row) * a.width + (x | 0);
    // Half of the pixels are enough, taken as the squares of one colour on a chessboard.
    for (let at = middle - PATCH_REACH + (row & 1); at < middle + PATCH_REACH; at += 2, count++) {
      total += Math.abs((a.pixels[at] ?? 0) - (b.pixels[at + offset] ?? 0));
    }
  }
  return total / count;
}

/** Gauss-Newton steps from a guess. The patch is taken at whole pixels, which move as it does. */
function align(before: Picture, after: Picture, at: Point, guess: Point): Match {
  const { width, height, pixels } = before;
  const left = within(Math.round(at.x) - PATCH_REACH, 1, width - SIDE - 1);
  const top = within(Math.round(at.y) - PATCH_REACH, 1, height - SIDE - 1);
  // Sums of the products of the changes along x and along y. Starting at 1 keeps a blank patch
  // from dividing by zero.
  let xx = 1;
  let yy = 1;
  let xy = 0;
  let total = 0;
  let squares = 0;
  for (let row = 0, index = 0; row < SIDE; row++) {
    const first = (top + row) * width + left;
    for (let pixel = first; pixel < first + SIDE; pixel++, index++) {
      const value = pixels[pixel] ?? 0;
      const dx = ((pixels[pixel + 1] ?? 0) - (pixels[pixel - 1] ?? 0)) / 2;
      const dy = ((pixels[pixel + width] ?? 0) - (pixels[pixel - width] ?? 0)) / 2;
      template[index] = value;
      slopesX[index] = dx;
      slopesY[index] = dy;
      xx += dx * dx;
      yy += dy * dy;
      xy += dx * dy;
      total += value;
      squares += value * value;
    }
  }
  const contrast = squares - (total * total) / AREA + AREA * NOISE * NOISE;
  const pull = REGULARISATION * (xx + yy);
  const determinant = (xx + pull) * (yy + pull) - xy * xy;

  let { x, y } = guess;
  let mismatch = Infinity;
  for (let step = 0; step < MAX_STEPS; step++) {
    // A change of exposure is no mismatch.
    const exposure = (total - sample(after, left + x, top + y)) / AREA;
    let xt = 0;
    let yt = 0;
    let tt = 0;
    for (let index = 0; index < AREA; index++) {
      const dt = (template[index] ?? 0) - (moved[index] ?? 0) - exposure;
      xt += (slopesX[index] ?? 0) * dt;
      yt += (slopesY[index] ?? 0) * dt;
      tt += dt * dt;
    }
    const stepX = ((yy + pull) * (xt - pull * x) - xy * (yt - pull * y)) / determinant;
    const stepY = ((xx + pull) * (yt - pull * y) - xy * (xt - pull * x)) / determinant;
    x += stepX;
    y += stepY;
    mismatch = Math.sqrt(tt / contrast);
    if (Math.abs(stepX) + Math.abs(stepY) < CONVERGED_PIXELS) break;
  }
  return { x, y, mismatch };
}

/** Fills `moved` with the patch that has this corner, kept inside the picture, and gives its sum. */
function sample({ width, height, pixels }: Picture, x: number, y: number): number {
  const left = within(Math.floor(x), 0, width - SIDE - 1);
  const top = within(Math.floor(y), 0, height - SIDE - 1);
  const right = x - Math.floor(x);
  const down = y - Math.floor(y);
  let total = 0;
  for (let row = 0, index = 0; row < SIDE; row++) {
    const first = (top + row) * width + left;
    let previous = lerp(pixels[first] ?? 0, pixels[first + width] ?? 0, down);
    for (let pixel = first + 1; pixel <= first + SIDE; pixel++, index++) {
      const next = lerp(pixels[pixel] ?? 0, pixels[pixel + width] ?? 0, down);
      const value = lerp(previous, next, right);
      moved[index] = value;
      total += value;
      previous = next;
    }
  }
  return total;
}

function within(index: number, least: number, most: number): number {
  return Math.min(Math.max(index, least), most) | 0;
}

function scaled({ x, y }: Point, by: number): Point {
  return { x: x * by, y: y * by };
}
