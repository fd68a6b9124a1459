import { distance, type Point } from '../geometry';

/** How far the outline stands from its own chord, as a percentage of the torso's length. */
export function backBulgePercent(outline: readonly Point[], torsoPixels: number): number | null {
  const [first, last] = [outline.at(1), outline.at(-2)];
  if (!first || !last) return null;
  const heights = outline
    .slice(1, -1)
    .map(({ x, y }) => (last.x - first.x) * (y - first.y) - (last.y - first.y) * (x - first.x));
  return (100 * Math.max(...heights.map(Math.abs))) / distance(first, last) / torsoPixels;
}
