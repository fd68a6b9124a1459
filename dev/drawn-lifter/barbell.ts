import { range } from 'es-toolkit';
import { LOADS, type Load } from './builds';
import { mirrored, tube, type Ring, type Solid } from './solids';
import { step, type Place } from './space';

/** Centimetres from the middle of an Olympic bar. */
export const ALONG_BAR_CM = { innerFace: 68, outerFace: 76, end: 110, stickEnd: 65 };

/** A circle round the bar. */
export function ringRound(bar: Place, z: number, radius: number): Ring {
  const corners = radius > 5 ? 48 : 12;
  return range(corners).map((corner) => step(bar, (360 * corner) / corners, radius, z));
}

function rod(bar: Place, from: number, to: number, radius: number, colour: string): Solid[] {
  const rings = range(9).map((eighths) =>
    ringRound(bar, from + ((to - from) * eighths) / 8, radius),
  );
  return tube(rings, colour);
}

function halfOf(bar: Place, load: Load): Solid[] {
  const { innerFace, outerFace, end, stickEnd } = ALONG_BAR_CM;
  const radius = LOADS[load].plateRadiusCm;
  if (radius === null) return rod(bar, 0, stickEnd, 1.4, '#e4d3ac');

  const disc = (z: number, size: number, colour: string): Solid => ({
    rings: [ringRound(bar, z, size)],
    colour,
  });
  return [
    ...rod(bar, 0, innerFace, 1.4, '#c5cad0'),
    { rings: [innerFace, outerFace].map((z) => ringRound(bar, z, radius)), colour: '#8a1c1c' },
    disc(outerFace, radius, '#b32626'),
    disc(outerFace + 0.1, 0.84 * radius, '#c22d2d'),
    disc(outerFace + 0.2, 5, '#8f969e'),
    ...rod(bar, outerFace, end, 2.5, '#dfe3e6'),
  ];
}

export function barbellSolids(bar: Place, load: Load): Solid[] {
  const half = halfOf(bar, load);
  return [...half, ...half.map(mirrored)];
}
