import { sum } from '@chalkline/shared';
import { distance, type Point } from '../geometry';
import type { Facing } from '../observation';

/** An even arc is half as high again at its middle as on average. */
const PEAK_OVER_MEAN = 1.5;

/**
 * How far the back stands above its own chord, in pixels. An arched back is negative. It is taken
 * from the whole area under the outline, so that a belt or a fold of shirt counts for little.
 */
export function bulgeOf(outline: readonly Point[], facing: Facing): number | null {
  // The two ends curve away round the buttocks and into the neck on any back.
  const back = outline.slice(1, -1);
  const [low, high] = [back.at(0), back.at(-1)];
  if (!low || !high) return null;

  const heights = back.map(
    ({ x, y }) =>
      (facing * ((high.y - low.y) * (x - low.x) - (high.x - low.x) * (y - low.y))) /
      distance(low, high),
  );
  return (PEAK_OVER_MEAN * sum(heights)) / (back.length - 1);
}
