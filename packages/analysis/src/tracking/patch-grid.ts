import { range } from 'es-toolkit';
import type { Point, Size } from '../geometry';
import type { Platform } from '../reps/platform';
import { PATCH_REACH } from './optical-flow';

/** Frames are shrunk until the body is about this long, so that a patch is the size of a fist. */
const BODY_PIXELS = 95;
const CELL_PIXELS = 2 * PATCH_REACH + 1;

// In body lengths from the feet.
const LIFTER = { sideways: 0.35, up: 1.2, down: 0 };
const LIFTER_AND_BARBELL = { sideways: 0.9, up: 1.2, down: 0.3 };

/** About this many cells, evenly spread, are enough to follow the room. */
const ROOM_CELLS = 100;

/** Where patches are followed. Its points are in pixels of the shrunk picture. */
export interface PatchGrid {
  shrinkFactor: number;
  cellCount: number;
  cellsInRow: number;
  /** The middle of each cell that should hold a patch. */
  seeds: Point[];
  /** The cells whose patches tell how the camera moves: all over the picture, but off the lifter. */
  roomCells: Set<number>;
}

export function patchGridOf(picture: Size, { feet, bodyLength }: Platform): PatchGrid {
  const shrinkFactor = Math.max(1, Math.round(bodyLength / BODY_PIXELS));
  const cellsAlong = (side: number): number => Math.floor(side / shrinkFactor / CELL_PIXELS);
  const [columns, rows] = [cellsAlong(picture.width), cellsAlong(picture.height)];
  const cellsInRow = columns + 1;

  function isIn(area: typeof LIFTER, { x, y }: Point): boolean {
    const sideways = Math.abs(shrinkFactor * x - feet.x) / bodyLength;
    const up = (feet.y - shrinkFactor * y) / bodyLength;
    return sideways <= area.sideways && up <= area.up && -up <= area.down;
  }

  const spacing = Math.ceil(Math.sqrt((columns * rows + 1) / ROOM_CELLS));
  const room = middlesOf(columns, rows, spacing).filter((point) => !isIn(LIFTER, point));
  const roomCells = new Set(room.map((point) => cellAt(cellsInRow, point)));
  const seeds = middlesOf(columns, rows, 1).filter(
    (point) => isIn(LIFTER_AND_BARBELL, point) || roomCells.has(cellAt(cellsInRow, point)),
  );
  return { shrinkFactor, cellCount: cellsInRow * (rows + 1), cellsInRow, seeds, roomCells };
}

export function cellAt(cellsInRow: number, { x, y }: Point): number {
  return Math.floor(y / CELL_PIXELS) * cellsInRow + Math.floor(x / CELL_PIXELS);
}

function middlesOf(columns: number, rows: number, spacing: number): Point[] {
  const along = (cells: number): number[] =>
    range(0, cells, spacing).map((cell) => cell * CELL_PIXELS + PATCH_REACH);
  return along(rows).flatMap((y) => along(columns).map((x) => ({ x, y })));
}
