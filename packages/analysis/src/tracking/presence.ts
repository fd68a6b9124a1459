import type { Models } from '../pose/models';
import type { FrameStore } from '../video/frame-store';
import { skeletonOf, type Skeleton } from '../skeleton';
import { platformUnder } from '../reps/platform';
import { cropAround } from './platform-crop';

/** Square, since whoever it is may be lying down. */
const INPUT = { width: 256, height: 256 };

const LIKELIEST = 6;
const CONFIRMED = { confidence: 0.35, sightings: 2 };

/** Lightning can take a hand or a chair for a person, so Thunder checks its likeliest sightings. */
export async function isAnyoneThere(
  frames: FrameStore,
  models: Models,
  sightings: Skeleton[],
): Promise<boolean> {
  const likeliest = sightings.toSorted((a, b) => b.confidence - a.confidence).slice(0, LIKELIEST);
  let confirmed = 0;
  for (const sighting of likeliest) {
    const frame = await frames.frameAt(sighting.seconds);
    const pose = await models.finePose(frame, cropAround(platformUnder([sighting]), INPUT));
    if (skeletonOf({ seconds: frame.seconds, pose }).confidence >= CONFIRMED.confidence)
      confirmed += 1;
    if (confirmed === CONFIRMED.sightings) return true;
  }
  return false;
}
