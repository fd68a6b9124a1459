import { round } from 'es-toolkit';
import type { Point, Size } from '../geometry';
import type { Platform } from '../reps/platform';
import { stepsBetween } from '../series';
import type { Motion, Trail } from '../tracks';
import type { FrameStore } from '../video/frame-store';
import { shrink, type Picture } from '../video/picture';
import { roomMoveOf } from './camera';
import { flowAt, hasTexture, PATCH_REACH, pyramidOf, STILL, type Pyramid } from './optical-flow';
import { patchGridOf, type PatchGrid } from './patch-grid';

/** In body lengths. The trail of a patch that never moves up or down by this much is not kept. */
const MIN_RANGE = 0.08;

/** In pixels of the shrunk picture. */
interface Patch extends Point {
  lastMove: Point;
  trail: Trail;
}

/** Follows a grid of patches around the lifter through every frame, by optical flow. */
export async function followPatches(frames: FrameStore, platform: Platform): Promise<Motion> {
  const grid = patchGridOf(frames.size, platform);
  const factor = grid.shrinkFactor;
  const hasMoved = ({ ys }: Trail): boolean =>
    Math.max(...ys) - Math.min(...ys) >= MIN_RANGE * platform.bodyLength;

  const motion: Motion = { times: [], cameraDrift: [], trails: [] };
  let patches: Patch[] = [];
  let before: Pyramid | undefined;
  let drift = STILL;
  for await (const seconds of eachFrameTime(frames)) {
    const after = pyramidOf(await frames.withFrameAt(seconds, (frame) => shrink(frame, factor)));
    const { followed, lost } = follow(grid, patches, before ?? after, after);
    const onRoom = followed.filter((patch) => grid.roomCells.has(grid.cellAt(patch)));
    const slide = roomMoveOf(
      onRoom.map(({ lastMove }) => lastMove),
      grid.roomCells.size,
    );
    drift = { x: drift.x + factor * slide.x, y: drift.y + factor * slide.y };
    patches = [...followed, ...freshPatches(grid, followed, after[0], motion.times.length)];
    before = after;

    for (const { x, y, trail } of patches) {
      trail.xs.push(Math.round(factor * x - drift.x));
      trail.ys.push(round(factor * y - drift.y, 1));
    }
    motion.times.push(seconds);
    motion.cameraDrift.push(drift);
    motion.trails.push(...lost.map(({ trail }) => trail).filter(hasMoved));
  }
  motion.trails.push(...patches.map(({ trail }) => trail).filter(hasMoved));
  return motion;
}

/** A second at a time, so that the work keeps pace with the decoder instead of waiting for its end. */
async function* eachFrameTime(frames: FrameStore): AsyncGenerator<number> {
  for (const from of stepsBetween(0, frames.durationSeconds, 1)) {
    for (const seconds of await frames.timesBetween(from, from + 1)) {
      if (seconds < from + 1) yield seconds;
    }
  }
}

/** A moving edge sweeps patches up, so no more than this many are kept in one cell. */
const MAX_IN_CELL = 2;

/** Moves each patch on to the next frame. */
function follow(
  grid: PatchGrid,
  patches: Patch[],
  before: Pyramid,
  after: Pyramid,
): { followed: Patch[]; lost: Patch[] } {
  const [picture] = after;
  const counts = new Uint8Array(grid.cellCount);
  const followed: Patch[] = [];
  const lost: Patch[] = [];
  for (const patch of patches) {
    const move = flowAt(before, after, patch, patch.lastMove);
    patch.lastMove = move ?? STILL;
    patch.x += patch.lastMove.x;
    patch.y += patch.lastMove.y;

    const cell = grid.cellAt(patch);
    const count = counts[cell] ?? 0;
    if (move && fits(picture, patch) && count < MAX_IN_CELL) {
      counts[cell] = count + 1;
      followed.push(patch);
    } else {
      lost.push(patch);
    }
  }
  return { followed, lost };
}

/** One in each empty cell that has something to follow. */
function freshPatches(
  grid: PatchGrid,
  live: Patch[],
  picture: Picture,
  firstFrame: number,
): Patch[] {
  const taken = new Uint8Array(grid.cellCount);
  for (const patch of live) taken[grid.cellAt(patch)] = 1;
  return grid.seeds
    .filter((point) => !taken[grid.cellAt(point)] && hasTexture(picture, point))
    .map(({ x, y }) => ({ x, y, lastMove: STILL, trail: { firstFrame, xs: [], ys: [] } }));
}

function fits({ width, height }: Size, { x, y }: Point): boolean {
  return Math.min(x, y, width - 1 - x, height - 1 - y) >= PATCH_REACH;
}
