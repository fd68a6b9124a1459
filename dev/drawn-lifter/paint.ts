import { rgb } from 'd3-color';
import { polygonHull } from 'd3-polygon';
import { meanBy, minBy, round } from 'es-toolkit';
import type { Pixel, Projection } from './camera';
import type { Solid } from './solids';

export interface Shape {
  svg: string;
  depthCm: number;
}

/** Each band lies on the last, narrower and lighter. */
const LIGHT_BANDS = [
  { width: 1, darker: 0.9 },
  { width: 0.8, darker: 0.3 },
  { width: 0.55, darker: -0.15 },
];

/** The stroke hides the seam between one piece and the next. */
function polygonRound(corners: Pixel[], fill: string, stroke = 1): string {
  const outline = polygonHull(corners.map(({ x, y }) => [round(x, 1), round(y, 1)])) ?? [];
  return `<polygon points="${outline.join(' ')}" fill="${fill}" stroke="${fill}" stroke-width="${stroke}"/>`;
}

/** The light comes from above and to the left. */
function shrunkTowardsLight(ring: Pixel[], share: number): Pixel[] {
  const lit = minBy(ring, ({ x, y }) => 0.7 * x + y);
  if (!lit) return [];
  return ring.map(({ x, y }) => ({
    x: lit.x + (x - lit.x) * share,
    y: lit.y + (y - lit.y) * share,
  }));
}

export function paintFlat({ rings, colour }: Solid, project: Projection): Shape {
  const corners = rings.flat().map(project);
  return { svg: polygonRound(corners, colour), depthCm: meanBy(corners, (at) => at.depthCm) };
}

/** Without light and shade, the pose models cannot tell overlapping limbs apart. */
export function paintShaded({ rings, colour }: Solid, project: Projection): Shape {
  const seen = rings.map((ring) => ring.map(project));
  const bands = LIGHT_BANDS.map(({ width, darker }, band) =>
    polygonRound(
      seen.flatMap((ring) => shrunkTowardsLight(ring, width)),
      rgb(colour).darker(darker).formatHex(),
      1 + 0.7 * band,
    ),
  );
  return { svg: bands.join(''), depthCm: meanBy(seen.flat(), (at) => at.depthCm) };
}
