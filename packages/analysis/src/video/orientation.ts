/** What turns a stored picture upright, in this order. */
export interface Orientation {
  swapsAxes: boolean;
  flipsX: boolean;
  flipsY: boolean;
}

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

export function uprightFilters({ swapsAxes, flipsX, flipsY }: Orientation): string[] {
  return [
    ...(swapsAxes ? ['transpose=cclock_flip'] : []),
    ...(flipsX ? ['hflip'] : []),
    ...(flipsY ? ['vflip'] : []),
  ];
}
