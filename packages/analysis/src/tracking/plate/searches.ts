import { range } from 'es-toolkit';
import type { Point } from '../../geometry';
import type { Area } from './edge-map';
import { keepsShape, type Rim, type Shape } from './rim';

/** Where a plate's centre may be, and how it may look. */
export interface Search {
  area: Area;
  shapes: Shape[];
  accepts: (rim: Rim) => boolean;
}

/** Halfway up. */
export interface Lifter {
  shoulder: Point;
  bodyLength: number;
}

// In body lengths.
const SHOULDER_TO_PLATE = 0.48;
/** Around the hands, with room for either end of the bar from any angle. */
const REACH = { x: 1.1, y: 0.48 };
/** A bar rolls this far between reps. */
const ROLL = 0.15;
/** From a small plate at the far end to a large one beside the camera. */
const RADII = range(22).map((size) => 0.1 * 1.085 ** size);
const BODY_HALF_WIDTH = 0.3;
const SHOULDER_TO_ELBOW = 0.25;

/** Widths and tilts, as shares of the height. */
const OUTLINES = [
  { roundness: 1.03, tilt: 0 },
  ...[0.9, 0.75, 0.6, 0.45].flatMap((roundness) =>
    [-0.15, 0, 0.15].map((tilt) => ({ roundness, tilt })),
  ),
  { roundness: 0.35, tilt: 0 },
];
/** A plate that covers the body is within about 30° of side-on, so it is wider than this. */
const NARROW = 0.82;

/** The searches to try in turn. Where an earlier rep showed the plate, a much cheaper one is first. */
export function searchesFor(lifter: Lifter, known?: Rim): Search[] {
  const { shoulder, bodyLength } = lifter;
  const area: Area = {
    x: shoulder.x,
    y: shoulder.y + SHOULDER_TO_PLATE * bodyLength,
    reachX: REACH.x * bodyLength,
    reachY: REACH.y * bodyLength,
  };
  const shapes = RADII.flatMap((radius) => shapesOf(radius * bodyLength));
  const anywhere: Search = { area, shapes, accepts: (rim) => !isPartOfBody(rim, lifter) };
  if (!known) return [anywhere];

  const asBefore = {
    ...anywhere,
    area: { ...area, x: known.x, reachX: ROLL * bodyLength },
    shapes: shapes.filter((shape) => keepsShape(shape, known)),
  };
  return [asBefore, anywhere];
}

/** A plate hangs low, unlike a head, and is narrow only off to one side, unlike a limb. */
function isPartOfBody(rim: Rim, { shoulder, bodyLength }: Lifter): boolean {
  const isOverBody = Math.abs(rim.x - shoulder.x) < BODY_HALF_WIDTH * bodyLength;
  const isAboveElbows = rim.y + rim.halfHeight < shoulder.y + SHOULDER_TO_ELBOW * bodyLength;
  return isAboveElbows || (isOverBody && rim.halfWidth < NARROW * rim.halfHeight);
}

function shapesOf(halfHeight: number): Shape[] {
  return OUTLINES.map(({ roundness, tilt }) => ({
    halfWidth: roundness * halfHeight,
    halfHeight,
    tilt: tilt * halfHeight,
  }));
}
