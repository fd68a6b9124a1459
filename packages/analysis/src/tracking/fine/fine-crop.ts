import { isNearlyStanding, type Phase } from '../../observation';
import type { Crop } from '../../pose/crop';
import type { Platform } from '../../reps/platform';

/** The model's input, and the height of its middle above the feet, in body lengths. */
const BENT = { width: 224, height: 224, middle: 0.42 };
const STANDING = { width: 160, height: 256, middle: 0.6 };

/** The larger the lifter is in the input, the surer the model is. This leaves a hand's margin. */
const PIXELS_A_BODY_LENGTH = 158;

/** A crop in the shape that the lifter has in this phase. */
export function fineCrop({ feet, bodyLength }: Platform, phase: Phase): Crop {
  const { middle, ...input } = isNearlyStanding({ phase }) ? STANDING : BENT;
  return {
    ...input,
    centre: { x: feet.x, y: feet.y - middle * bodyLength },
    scale: bodyLength / PIXELS_A_BODY_LENGTH,
    turn: 0,
  };
}
