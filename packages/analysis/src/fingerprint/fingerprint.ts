import { chunk } from 'es-toolkit';
import type { FrameStore } from '../video/frame-store';
import type { Picture } from '../video/picture';

/** Fine enough to tell two sets from one tripod apart, and far too coarse to show who lifts. */
export const GRID_SIDE = 16;

/** One frame, as the mean brightness of each cell of the grid. */
export interface GridFrame {
  seconds: number;
  /** A byte for each cell, row by row, in base64. */
  cells: string;
}

interface Pull {
  startSeconds: number;
  topSeconds: number;
}

/** What a video is known by after it has been saved again, resized, mirrored or trimmed. */
export interface Fingerprint {
  /** From just before the first pull to just after the last. */
  frames: GridFrame[];
  pulls: Pull[];
}

const MARGIN_SECONDS = 1;

/** Only one of two fingerprints needs every frame for them to be compared. */
const STORED_EVERY = 4;

/** Every third pixel of every third row gives the same means, within rounding. */
const PIXEL_STEP = 3;

export async function takeFingerprint(frames: FrameStore, rises: Pull[]): Promise<Fingerprint> {
  const pulls = rises.map(({ startSeconds, topSeconds }) => ({ startSeconds, topSeconds }));
  const times = await frames.timesBetween(
    Math.min(...pulls.map((pull) => pull.startSeconds)) - MARGIN_SECONDS,
    Math.max(...pulls.map((pull) => pull.topSeconds)) + MARGIN_SECONDS,
  );
  return {
    frames: await frames.mapAt(times, (frame) => gridFrame(frame.seconds, cellMeans(frame))),
    pulls,
  };
}

export function gridFrame(seconds: number, cells: number[]): GridFrame {
  return { seconds, cells: Buffer.from(cells.map(Math.round)).toString('base64') };
}

export function cellsOf({ cells }: GridFrame): number[] {
  return [...Buffer.from(cells, 'base64')];
}

/** The part of a fingerprint that is worth storing. */
export function thinned({ frames, pulls }: Fingerprint): Fingerprint {
  return { frames: frames.filter((_, index) => index % STORED_EVERY === 0), pulls };
}

export function mirrored({ frames, pulls }: Fingerprint): Fingerprint {
  const flip = (frame: GridFrame): number[] =>
    chunk(cellsOf(frame), GRID_SIDE).flatMap((row) => row.reverse());
  return { frames: frames.map((frame) => gridFrame(frame.seconds, flip(frame))), pulls };
}

function cellMeans({ width, height, pixels }: Picture): number[] {
  const edge = (index: number, length: number): number => Math.round((index * length) / GRID_SIDE);
  return Array.from({ length: GRID_SIDE ** 2 }, (_, cell) => {
    const [column, row] = [cell % GRID_SIDE, Math.floor(cell / GRID_SIDE)];
    const [left, right] = [edge(column, width), edge(column + 1, width)];
    const [top, bottom] = [edge(row, height), edge(row + 1, height)];
    let total = 0;
    let count = 0;
    for (let y = top + 1; y < bottom; y += PIXEL_STEP) {
      for (let x = left + 1; x < right; x += PIXEL_STEP, count++)
        total += pixels[y * width + x] ?? 0;
    }
    return total / count;
  });
}
