import { median } from '@chalkline/shared';
import { distance } from '../geometry';
import type { Facing, PlateFrame } from '../observation';

/** From where the bar lay at its lowest. */
export interface BarPosition {
  seconds: number;
  heightCm: number;
  forwardCm: number;
}

/** The near plate is closer to the camera than the lifter is, so it needs a scale of its own. */
export interface BarScale {
  cmPerPixel: number;
  /** True where a full-size plate gave it. Otherwise it comes from the body, which is rougher. */
  isExact: boolean;
}

const PLATE_RADIUS_CM = 22.5;

/**
 * The bar rises as far as the shoulders. If the plate's scale over the body's is outside the range
 * of lifters' heights, it is a small plate, or a ring on a large one.
 */
const BELIEVABLE_SCALE = { min: 0.8, max: 1.2 };
/** Nor does anyone under about two metres tall pull a bar further than this. */
const MAX_TRAVEL_CM = 70;

/** A hand-held phone that moves further than this within a pull adds its own travel to the bar's. */
const MAX_CAMERA_DRIFT_CM = 3;

export function cameraMoved([first, ...rest]: readonly PlateFrame[], cmPerPixel: number): boolean {
  if (!first) return false;
  const drifts = rest.map(({ cameraDrift }) => distance(cameraDrift, first.cameraDrift));
  return Math.max(...drifts) * cmPerPixel > MAX_CAMERA_DRIFT_CM;
}

function travelPixels(plate: readonly PlateFrame[]): number {
  const ys = plate.map(({ y }) => y);
  return Math.max(...ys) - Math.min(...ys);
}

/** One scale for the whole set, so that its reps can be compared. Null with no plate to go by. */
export function barScaleOf(
  pulls: readonly { plate: PlateFrame[]; shoulderRiseCm: number | null }[],
): BarScale | null {
  const usable = pulls.flatMap(({ plate, shoulderRiseCm }) =>
    plate.length > 0 && shoulderRiseCm !== null ? [{ plate, shoulderRiseCm }] : [],
  );
  if (usable.length === 0) return null;

  const travel = median(usable.map(({ plate }) => travelPixels(plate)));
  const radius = median(usable.flatMap(({ plate }) => plate.map((frame) => frame.halfHeight)));
  const byPlate = PLATE_RADIUS_CM / radius;
  const byBody = median(usable.map(({ shoulderRiseCm }) => shoulderRiseCm)) / travel;
  const isExact =
    byPlate >= BELIEVABLE_SCALE.min * byBody &&
    byPlate <= BELIEVABLE_SCALE.max * byBody &&
    byPlate * travel <= MAX_TRAVEL_CM;
  return { cmPerPixel: isExact ? byPlate : byBody, isExact };
}

export function barPathOf(
  plate: readonly PlateFrame[],
  facing: Facing,
  { cmPerPixel }: BarScale,
): BarPosition[] {
  const [lowest] = plate.toSorted((a, b) => b.y - a.y);
  if (!lowest) return [];
  return plate.map(({ seconds, x, y }) => ({
    seconds,
    heightCm: (lowest.y - y) * cmPerPixel,
    forwardCm: facing * (x - lowest.x) * cmPerPixel,
  }));
}
