import { median } from '@chalkline/shared';
import { distance } from '../geometry';
import type { Facing, PlateFrame } from '../observation';

/** From where the bar lay at its lowest. */
export interface BarPosition {
  seconds: number;
  heightCm: number;
  forwardCm: number;
}

export interface BarPath {
  positions: BarPosition[];
  /** True where a full-size plate gave the scale. Otherwise it is the body's, which is rougher. */
  isTrueScale: boolean;
}

const PLATE_RADIUS_CM = 22.5;

/**
 * The bar rises as far as the shoulders. If the plate's scale says otherwise by more than lifters
 * differ in height, it is a small plate, or a ring on a large one.
 */
const SCALE_TOLERANCE = 0.3;
/** Nor does anyone under about two metres tall pull a bar further than this. */
const MAX_TRAVEL_CM = 70;

/** A hand-held phone that moves further than this within a pull draws a path of its own. */
const MAX_CAMERA_DRIFT_CM = 3;

/** Null where no plate was followed, or the camera moved. */
export function barPathOf(
  plate: readonly PlateFrame[],
  facing: Facing,
  shoulderRiseCm: number,
): BarPath | null {
  const [floor, ...above] = plate.toSorted((a, b) => b.y - a.y);
  const top = above.at(-1);
  if (!floor || !top) return null;

  const byPlate = PLATE_RADIUS_CM / median(plate.map(({ radius }) => radius));
  const travelPixels = floor.y - top.y;
  const byBody = shoulderRiseCm / travelPixels;
  const isTrueScale =
    Math.abs(byPlate / byBody - 1) <= SCALE_TOLERANCE && byPlate * travelPixels <= MAX_TRAVEL_CM;
  const cmPerPixel = isTrueScale ? byPlate : byBody;

  const drifts = plate.map(({ cameraDrift }) => distance(cameraDrift, floor.cameraDrift));
  if (Math.max(...drifts) * cmPerPixel > MAX_CAMERA_DRIFT_CM) return null;

  const positions = plate.map(({ seconds, x, y }) => ({
    seconds,
    heightCm: (floor.y - y) * cmPerPixel,
    forwardCm: facing * (x - floor.x) * cmPerPixel,
  }));
  return { positions, isTrueScale };
}
