import { clamp } from 'es-toolkit';
import type { Size } from '../geometry';
import type { Crop } from '../pose/crop';
import type { Models } from '../pose/models';
import { evenlySpaced, quantile } from '../series';
import type { FrameStore } from '../video/frame-store';
import { shrink, type Picture } from '../video/picture';
import { skeletonOf, type Skeleton } from '../skeleton';

/** Whoever is seen in the whole of one frame. */
export interface Sample extends Skeleton {
  /** The bright end of the frame, from video's black of 16 to its white of 235. */
  highlights: number;
}

const SECONDS_APART = 2;
const MIN_SAMPLES = 8;

/** About the area that Lightning was trained on. A side must be a whole number of its strides. */
const INPUT_PIXELS = 200 * 200;
const STRIDE = 32;

/** Only a sliver of a picture is longer. */
const MAX_STRIDES = 16;

export function surveyMoments(durationSeconds: number): number[] {
  const count = Math.max(MIN_SAMPLES, Math.round(durationSeconds / SECONDS_APART));
  return evenlySpaced(0, durationSeconds, count);
}

export function survey(frames: FrameStore, models: Models, moments: number[]): Promise<Sample[]> {
  const crop = wholePicture(frames.size);
  return frames.mapAt(moments, async (frame) => ({
    ...skeletonOf({ seconds: frame.seconds, pose: await models.coarsePose(frame, crop) }),
    highlights: highlightsOf(frame),
  }));
}

export function wholePicture(picture: Size): Crop {
  const zoom = Math.sqrt(INPUT_PIXELS / (picture.width * picture.height));
  const toInput = (side: number): number =>
    STRIDE * clamp(Math.round((side * zoom) / STRIDE), 1, MAX_STRIDES);
  const [width, height] = [toInput(picture.width), toInput(picture.height)];
  const centre = { x: picture.width / 2, y: picture.height / 2 };
  const scale = Math.max(picture.width / width, picture.height / height);
  return { width, height, centre, scale, turn: 0 };
}

/** The bright end of the picture, which black side bars do not change as they would its mean. */
function highlightsOf(picture: Picture): number {
  return quantile([...shrink(picture, 16).pixels], 0.98);
}
