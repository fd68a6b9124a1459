import { clamp, range } from 'es-toolkit';
import type { Point } from '../../geometry';
import { cellAt, type EdgeMap } from './edge-map';

/** A plate's outline: a circle from the side, an ellipse at an angle, and blunter edge-on. */
export interface Shape {
  halfWidth: number;
  /** Along the upright line through its centre, which a camera shortens as it does the bar's rise. */
  halfHeight: number;
  /** How much lower than its centre its right side is, as from a camera that is high and aslant. */
  tilt: number;
}

export type Rim = Point & Shape;

const SAMPLES = 48;
const ANGLES = range(SAMPLES).map((sample) => (2 * Math.PI * sample) / SAMPLES);
const COSINES = Float64Array.from(ANGLES, Math.cos);
const SINES = Float64Array.from(ANGLES, Math.sin);

/** A plate narrower than this share of its height shows its thickness, as a flat top and bottom. */
const EDGE_ON = 0.55;

/** How well edges run along a rim: near 1 where they do all the way round, and 0 on clutter. */
export function rimFit(map: EdgeMap, { x, y, halfWidth, halfHeight, tilt }: Rim): number {
  const flat = clamp(EDGE_ON * halfHeight - halfWidth, 0, halfWidth / 2);
  const curved = halfWidth - flat;
  let total = 0;
  for (let sample = 0; sample < SAMPLES; sample++) {
    const cos = COSINES[sample] ?? 0;
    const sin = SINES[sample] ?? 0;
    const right = curved * cos + (cos < 0 ? -flat : flat);
    const cell = cellAt(map, x + right, y + halfHeight * sin + tilt * cos);
    if (cell < 0) continue;

    const outX = halfHeight * cos - tilt * sin;
    const outY = curved * sin;
    const agreement =
      (map.cosines[cell] ?? 0) * (outX * outX - outY * outY) +
      (map.sines[cell] ?? 0) * 2 * outX * outY;
    total += agreement / (outX * outX + outY * outY);
  }
  return total / SAMPLES;
}

/** Clutter that happens to look round in one frame averages under this. */
export const MIN_FIT = 0.36;

export type Merit = (rim: Rim) => number;

const NUDGES = ['y', 'x', 'halfHeight', 'halfWidth', 'tilt'] as const;

/** Tries each step in turn on each of a rim's measures, and keeps those that raise its merit. */
export function nudged(start: Rim, steps: number[], meritOf: Merit): Rim {
  const rim = moved(start, 0, 0);
  let highest = meritOf(rim);
  for (const step of steps) {
    for (const measure of NUDGES) {
      const before = rim[measure];
      let best = before;
      for (const value of [before - step, before + step]) {
        rim[measure] = value;
        const merit = meritOf(rim);
        if (merit > highest) [best, highest] = [value, merit];
      }
      rim[measure] = best;
    }
  }
  return rim;
}

export function moved(
  { x, y, halfWidth, halfHeight, tilt }: Rim,
  right: number,
  down: number,
): Rim {
  return { x: x + right, y: y + down, halfWidth, halfHeight, tilt };
}

/** Perspective changes a plate's outline by up to this share as it rises. */
const MAX_RESHAPE = 0.14;

export function keepsShape(now: Shape, { halfWidth, halfHeight, tilt }: Shape): boolean {
  const change = Math.hypot(
    now.halfWidth - halfWidth,
    now.halfHeight - halfHeight,
    now.tilt - tilt,
  );
  return change <= MAX_RESHAPE * halfHeight;
}

export function enlarged({ x, y, halfWidth, halfHeight, tilt }: Rim, by: number): Rim {
  return { x, y, halfWidth: halfWidth * by, halfHeight: halfHeight * by, tilt: tilt * by };
}
