import { isNearlyStanding, type Facing, type Phase } from '../../observation';
import type { Crop } from '../../pose/crop';
import type { Platform } from '../../reps/platform';

/** The model's input, and how far its middle is ahead of the feet and above them, in body lengths. */
const BENT = { width: 160, height: 192, ahead: 0.06, above: 0.47 };
const STANDING = { width: 128, height: 256, ahead: 0.04, above: 0.6 };

/** The larger the lifter is in the input, the surer the model is. At this size a lifter just fits. */
const PIXELS_A_BODY_LENGTH = 158;

/** The most that a crop is moved, in body lengths, and the most that it is resized, as a share. */
const JITTER = { move: 0.025, resize: 0.06 };

/**
 * A crop in the shape that the lifter has in this phase. The model makes the same error on the same
 * picture, so each of a pull's frames is cropped a little differently, and every other one is mirrored.
 */
export function fineCrop(
  { feet, bodyLength }: Platform,
  facing: Facing,
  phase: Phase,
  frameIndex: number,
): Required<Crop> {
  const { width, height, ahead, above } = isNearlyStanding({ phase }) ? STANDING : BENT;
  // Multiples of an irrational number spread evenly, here between -1 and 1.
  const jitter = (step: number): number => 2 * ((frameIndex * step + 0.5) % 1) - 1;
  return {
    width,
    height,
    centre: {
      x: feet.x + facing * (ahead + JITTER.move * jitter(0.7549)) * bodyLength,
      y: feet.y - (above + JITTER.move * jitter(0.5698)) * bodyLength,
    },
    scale: (bodyLength / PIXELS_A_BODY_LENGTH) * (1 + JITTER.resize * jitter(0.618)),
    turn: 0,
    mirrored: facing === (frameIndex % 2 === 0 ? -1 : 1),
  };
}
