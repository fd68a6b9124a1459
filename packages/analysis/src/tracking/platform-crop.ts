import type { Size } from '../geometry';
import type { Crop } from '../pose/crop';
import type { Platform } from '../reps/platform';

/** In body lengths: the lifter standing, head included, with a margin. */
const CROP_HEIGHT = 1.7;
const CROP_CENTRE = 0.57;

/** One steady crop, since a crop that follows each pose can shrink onto clutter. */
export function cropAround({ feet, bodyLength }: Platform, input: Size): Crop {
  const centre = { x: feet.x, y: feet.y - CROP_CENTRE * bodyLength };
  return { ...input, centre, scale: (CROP_HEIGHT * bodyLength) / input.height, turn: 0 };
}
