import { range } from 'es-toolkit';
import type { Point } from '../../geometry';
import { brightnessAt, isInside } from '../../video/picture';
import type { Area, EdgeMap } from './edge-map';
import { keepsShape, moved, nudged, rimFit, type Merit, type Rim, type Shape } from './rim';

/** In radii from the plate's centre. */
interface FacePoint extends Point {
  brightness: number;
}

/** A plate in one frame. */
export interface Sighting {
  rim: Rim;
  fit: number;
  face: FacePoint[];
  /** As it was first found. */
  shape: Shape;
}

/** In radii: how far from where it is expected a plate is looked for, and in what steps. */
const REACH = { x: 0.14, y: 0.21 };
const STEP = 0.07;

/** A change in the face's brightness of this much costs as much as losing the whole rim. */
const FACE_CHANGE = 20;
/** A caption or a glare changes a few points by a lot, and should not outweigh the rest. */
const MAX_POINT_CHANGE = 30;

/** Points spread evenly over the plate's face, as the seeds of a sunflower are. */
const FACE_POINTS = range(48).map((index) => {
  const [radius, angle] = [0.9 * Math.sqrt(index / 48), index * Math.PI * (3 - Math.sqrt(5))];
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
});

export function sightingOf(map: EdgeMap, rim: Rim, shape: Shape = rim): Sighting {
  const face = FACE_POINTS.map((at) => ({ x: at.x, y: at.y, brightness: faceAt(map, rim, at) }));
  return { rim, fit: rimFit(map, rim), face, shape };
}

/** Where the centre may be next. One end of a bar can seem to move half as much again as the other. */
export function areaAhead({ x, y, halfHeight }: Rim, move: Point): Area {
  return {
    x: x + move.x,
    y: y + move.y,
    reachX: REACH.x * halfHeight,
    reachY: REACH.y * halfHeight + Math.abs(move.y) / 2,
  };
}

/** The face keeps the search off other round things, and the rim keeps it from drifting. */
export function findAgain(map: EdgeMap, { rim, face, shape }: Sighting, move: Point): Sighting {
  const meritOf: Merit = (next) => rimFit(map, next) - faceChange(map, next, face) / FACE_CHANGE;
  const rough = bestPlace(rim, areaAhead(rim, move), meritOf);
  const steps = [2, 4, 8].map((part) => (STEP * rim.halfHeight) / part);
  const exact = nudged(rough, steps, (next) =>
    keepsShape(next, shape) ? meritOf(next) : -Infinity,
  );
  return sightingOf(map, exact, shape);
}

function bestPlace(rim: Rim, { x, y, reachX, reachY }: Area, meritOf: Merit): Rim {
  const step = STEP * rim.halfHeight;
  let [best, highest] = [rim, meritOf(rim)];
  for (let down = -reachY; down <= reachY; down += step) {
    for (let right = -reachX; right <= reachX; right += step) {
      const tried = moved(rim, x + right - rim.x, y + down - rim.y);
      const merit = meritOf(tried);
      if (merit > highest) [best, highest] = [tried, merit];
    }
  }
  return best;
}

function faceChange(map: EdgeMap, rim: Rim, face: FacePoint[]): number {
  let total = 0;
  let compared = 0;
  for (const point of face) {
    const change = Math.abs(faceAt(map, rim, point) - point.brightness);
    if (Number.isNaN(change)) continue;
    total += Math.min(change, MAX_POINT_CHANGE);
    compared += 1;
  }
  return total / compared;
}

/** NaN outside the picture. */
function faceAt(map: EdgeMap, rim: Rim, point: Point): number {
  const x = (rim.x + point.x * rim.halfWidth - map.left) / map.cell - 0.5;
  const y = (rim.y + point.y * rim.halfHeight + point.x * rim.tilt - map.top) / map.cell - 0.5;
  return isInside(map, x, y) ? brightnessAt(map, x, y) : NaN;
}
