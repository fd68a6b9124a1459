import type { Point } from '../../geometry';
import { maxBy } from '../../series';
import type { Picture } from '../../video/picture';

/** A plate's outline: a circle from the side, an upright ellipse from any other angle. */
export interface Rim extends Point {
  halfWidth: number;
  halfHeight: number;
}

const SAMPLES = 48;
const ANGLES = Array.from({ length: SAMPLES }, (_, index) => (2 * Math.PI * index) / SAMPLES);
const COSINES = Float64Array.from(ANGLES, Math.cos);
const SINES = Float64Array.from(ANGLES, Math.sin);

/** An edge is measured this many pixels to each side, so a rim is felt from about that far off. */
const EDGE_REACH = 2;

/** A step in brightness of this much counts as half an edge. A stronger one adds little. */
const FAINT_EDGE = 6;

/**
 * How well the picture's edges run along a rim: 1 where they do all the way round, about 0 on
 * clutter or a blank wall. A search calls this thousands of times, so it makes no objects.
 */
export function rimFit({ width, height, pixels }: Picture, rim: Rim): number {
  let total = 0;
  for (let sample = 0; sample < SAMPLES; sample++) {
    const cos = COSINES[sample] ?? 0;
    const sin = SINES[sample] ?? 0;
    const x = (rim.x + rim.halfWidth * cos) | 0;
    const y = (rim.y + rim.halfHeight * sin) | 0;
    if (x < EDGE_REACH || x >= width - EDGE_REACH) continue;
    if (y < EDGE_REACH || y >= height - EDGE_REACH) continue;

    const at = y * width + x;
    const stepX = (pixels[at + EDGE_REACH] ?? 0) - (pixels[at - EDGE_REACH] ?? 0);
    const stepY = (pixels[at + EDGE_REACH * width] ?? 0) - (pixels[at - EDGE_REACH * width] ?? 0);
    const outX = rim.halfHeight * cos;
    const outY = rim.halfWidth * sin;
    const across = (stepX * outX + stepY * outY) ** 2;
    const along = (stepX * outY - stepY * outX) ** 2;
    total += (across - along) / (across + along + FAINT_EDGE ** 2 * (outX ** 2 + outY ** 2));
  }
  return total / SAMPLES;
}

/** Perspective changes a plate's outline by up to this share as it rises. */
const MAX_RESHAPE = 0.08;
const NUDGES = ['x', 'y', 'halfWidth', 'halfHeight'] as const;

/** Nudges a rim for as long as its fit improves, keeping it close to a given shape. */
export function snapRim(picture: Picture, start: Rim, shape = start): Rim {
  const keepsShape = (rim: Rim): boolean =>
    Math.abs(rim.halfWidth - shape.halfWidth) <= MAX_RESHAPE * shape.halfHeight &&
    Math.abs(rim.halfHeight - shape.halfHeight) <= MAX_RESHAPE * shape.halfHeight;

  const nudged = NUDGES.flatMap((key) =>
    [-1.5, -0.5, 0.5, 1.5].map((step) => ({ ...start, [key]: start[key] + step })),
  );
  const best = maxBy([start, ...nudged.filter(keepsShape)], (rim) => rimFit(picture, rim));
  return best && best !== start ? snapRim(picture, best, shape) : start;
}
