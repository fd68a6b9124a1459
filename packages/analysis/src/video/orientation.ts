import type { Size } from '../geometry';

/** What turns a stored picture upright, in this order. */
export interface Orientation {
  swapsAxes: boolean;
  flipsX: boolean;
  flipsY: boolean;
}

export const UPRIGHT: Orientation = { swapsAxes: false, flipsX: false, flipsY: false };

/**
 * Reads a display matrix as ffprobe prints it: three numbered rows, `a b _`, `c d _` and one more.
 * It sends the stored point (x, y) to (ax + cy, bx + dy).
 */
export function orientationOf(displayMatrix = ''): Orientation {
  const cells = displayMatrix.replaceAll(/\d+:/g, '').match(/-?\d+/g) ?? [];
  const [a = 1, b = 0, , c = 0, d = 1] = cells.map(Number);
  return Math.abs(b) > Math.abs(a)
    ? { swapsAxes: true, flipsX: c < 0, flipsY: b < 0 }
    : { swapsAxes: false, flipsX: a < 0, flipsY: d < 0 };
}

/** The a, b, c and d that `orientationOf` reads. */
export function displayMatrixOf({ swapsAxes, flipsX, flipsY }: Orientation): number[] {
  const [x, y] = [flipsX ? -1 : 1, flipsY ? -1 : 1];
  return swapsAxes ? [0, y, x, 0] : [x, 0, 0, y];
}

/** Each of the three steps is a mirroring, and two mirrorings make a turn. */
export function isMirrored({ swapsAxes, flipsX, flipsY }: Orientation): boolean {
  return [swapsAxes, flipsX, flipsY].filter(Boolean).length % 2 === 1;
}

/** The same video, to be shown turned further clockwise by a multiple of 90 degrees. */
export function turned<Video extends Size & { orientation: Orientation }>(
  video: Video,
  degrees: number,
): Video {
  if (degrees <= 0) return video;
  const { swapsAxes, flipsX, flipsY } = video.orientation;
  const orientation = { swapsAxes: !swapsAxes, flipsX: !flipsY, flipsY: flipsX };
  return turned({ ...video, width: video.height, height: video.width, orientation }, degrees - 90);
}

export function uprightFilters({ swapsAxes, flipsX, flipsY }: Orientation): string[] {
  return [
    ...(swapsAxes ? ['transpose=cclock_flip'] : []),
    ...(flipsX ? ['hflip'] : []),
    ...(flipsY ? ['vflip'] : []),
  ];
}
