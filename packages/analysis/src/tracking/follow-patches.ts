import { round } from 'es-toolkit';
import type { Point, Size } from '../geometry';
import type { Platform } from '../reps/platform';
import { stepsBetween } from '../series';
import type { Motion, Trail } from '../tracks';
import type { FrameStore, TimedFrame } from '../video/frame-store';
import { shrink, type Picture } from '../video/picture';
import { roomMoveOf } from './camera';
import { flowAt, hasTexture, PATCH_REACH, pyramidOf, STILL, type Pyramid } from './optical-flow';
import { cellAt, patchGridOf, type PatchGrid } from './patch-grid';

/** In body lengths. The trail of a patch that never moves up or down by this much is not kept. */
const MIN_RANGE = 0.08;

/** In pixels of the shrunk picture. */
interface Patch extends Point {
  lastMove: Point;
  trail: Trail;
}

/** What has been followed so far. */
interface Progress {
  motion: Motion;
  patches: Patch[];
  lastPyramid: Pyramid | null;
}

/** Follows a grid of patches around the lifter through every frame, by optical flow. */
export async function followPatches(frames: FrameStore, platform: Platform): Promise<Motion> {
  const grid = patchGridOf(frames.size, platform);
  const motion: Motion = { times: [], cameraDrift: [], trails: [] };
  const progress: Progress = { motion, patches: [], lastPyramid: null };
  for await (const seconds of eachFrameTime(frames)) {
    const lost = await frames.withFrameAt(seconds, (frame) => advance(progress, grid, frame));
    motion.trails.push(...movedTrails(lost, platform));
  }
  motion.trails.push(...movedTrails(progress.patches, platform));
  return motion;
}

/** Takes in one more frame, and gives the patches that it lost. */
function advance(progress: Progress, grid: PatchGrid, frame: TimedFrame): Patch[] {
  const { motion } = progress;
  const factor = grid.shrinkFactor;
  const pyramid = pyramidOf(shrink(frame, factor));
  const { followed, lost } = follow(
    grid,
    progress.patches,
    progress.lastPyramid ?? pyramid,
    pyramid,
  );
  const slide = roomMoveOf(roomMovesAmong(grid, followed), grid.roomCells.size);
  const { x, y } = motion.cameraDrift.at(-1) ?? STILL;
  const drift = { x: x + factor * slide.x, y: y + factor * slide.y };

  progress.patches = [
    ...followed,
    ...freshPatches(grid, followed, pyramid[0], motion.times.length),
  ];
  progress.lastPyramid = pyramid;
  for (const patch of progress.patches) {
    patch.trail.xs.push(Math.round(factor * patch.x - drift.x));
    patch.trail.ys.push(round(factor * patch.y - drift.y, 1));
  }
  motion.times.push(frame.seconds);
  motion.cameraDrift.push(drift);
  return lost;
}

function roomMovesAmong({ roomCells, cellsInRow }: PatchGrid, patches: Patch[]): Point[] {
  const onRoom = patches.filter((patch) => roomCells.has(cellAt(cellsInRow, patch)));
  return onRoom.map(({ lastMove }) => lastMove);
}

function movedTrails(patches: Patch[], { bodyLength }: Platform): Trail[] {
  const trails = patches.map(({ trail }) => trail);
  return trails.filter(({ ys }) => Math.max(...ys) - Math.min(...ys) >= MIN_RANGE * bodyLength);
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

    const cell = cellAt(grid.cellsInRow, patch);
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
  for (const patch of live) taken[cellAt(grid.cellsInRow, patch)] = 1;
  return grid.seeds
    .filter((point) => !taken[cellAt(grid.cellsInRow, point)] && hasTexture(picture, point))
    .map(({ x, y }) => ({ x, y, lastMove: STILL, trail: { firstFrame, xs: [], ys: [] } }));
}

function fits({ width, height }: Size, { x, y }: Point): boolean {
  return Math.min(x, y, width - 1 - x, height - 1 - y) >= PATCH_REACH;
}
