import type { Point } from '../../geometry';
import { maxBy, stepsBetween } from '../../series';
import { colourStrength, shrink, type Frame, type Picture } from '../../video/picture';
import { rimFit, snapRim, type Rim } from './rim';

export type Shape = Pick<Rim, 'halfWidth' | 'halfHeight'>;

/** Where a rim's centre may be. */
export interface Area {
  centre: Point;
  reachX: number;
  reachY: number;
}

/** The search runs on a picture shrunk until the largest rim has about this radius. */
const SEARCH_RADIUS = 45;
const SEARCH_STEP = 2.25;

/** How many of the rough finds are fitted exactly. */
const SHORTLIST = 10;

/** The best of thousands of tries fits about this well on anything. */
const CHANCE_FIT = 0.2;

/** Shapes from one radius to another, each at several widths, given as shares of its height. */
export function shapesBetween(minRadius: number, maxRadius: number, widths: number[]): Shape[] {
  const step = (maxRadius * SEARCH_STEP) / SEARCH_RADIUS;
  return stepsBetween(minRadius, maxRadius, step).flatMap((halfHeight) =>
    widths.map((share) => ({ halfWidth: share * halfHeight, halfHeight })),
  );
}

/** The most plate-like rim of these shapes in an area. */
export function findRim(picture: Picture, area: Area, shapes: Shape[]): Rim | undefined {
  const largest = Math.max(...shapes.map((shape) => shape.halfHeight));
  const factor = Math.max(1, Math.round(largest / SEARCH_RADIUS));
  const small = shrink(picture, factor);
  const roughMerit = (rim: Rim): number => meritOf(small, scaled(rim, 1 / factor));

  const shortlist = shapes
    .map((shape) => bestPlace(area, shape, SEARCH_STEP * factor, roughMerit))
    .sort((a, b) => roughMerit(b) - roughMerit(a))
    .slice(0, SHORTLIST)
    .map((rim) => scaled(snapRim(small, scaled(rim, 1 / factor)), factor))
    .map((rim) => snapRim(picture, rim));
  return maxBy(shortlist, (rim) => meritOf(picture, rim));
}

/** A red plate in a dark gym has hardly any edge in brightness, but a plain one in colour. */
export function findRimInColour(frame: Frame, area: Area, shapes: Shape[]): Rim | undefined {
  const finds = [frame, colourStrength(frame)].flatMap((picture) => {
    const rim = findRim(picture, area, shapes);
    return rim ? [{ rim, merit: meritOf(picture, rim) }] : [];
  });
  return maxBy(finds, ({ merit }) => merit)?.rim;
}

/** A long rim fits by chance less often than a short one. This also puts the plate before its hub. */
function meritOf(picture: Picture, rim: Rim): number {
  return (rimFit(picture, rim) - CHANCE_FIT) * Math.sqrt(rim.halfWidth + rim.halfHeight);
}

/** Tries a shape all over an area, and keeps the place with the highest merit. */
export function bestPlace(
  { centre, reachX, reachY }: Area,
  { halfWidth, halfHeight }: Shape,
  step: number,
  merit: (rim: Rim) => number,
): Rim {
  let best = { x: centre.x, y: centre.y, halfWidth, halfHeight };
  let highest = merit(best);
  for (let y = centre.y - reachY; y <= centre.y + reachY; y += step) {
    for (let x = centre.x - reachX; x <= centre.x + reachX; x += step) {
      const rim = { x, y, halfWidth, halfHeight };
      const value = merit(rim);
      if (value <= highest) continue;
      best = rim;
      highest = value;
    }
  }
  return best;
}

function scaled({ x, y, halfWidth, halfHeight }: Rim, by: number): Rim {
  return { x: x * by, y: y * by, halfWidth: halfWidth * by, halfHeight: halfHeight * by };
}
