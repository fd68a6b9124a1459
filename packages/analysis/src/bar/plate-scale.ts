import { meanBy, median } from 'es-toolkit';
import { isSeen } from '../joints';
import { distance } from '../geometry';
import type { ObservedPull } from '../observation';
import { during, nearest, quantile } from '../series';
import { skeletonOf } from '../skeleton';
import { climbAround, plateHeights, type Climb } from './climb';

export interface ScaledClimb extends Climb {
  metresPerPixel: number;
}

/** A competition plate, and nearly every bumper and 20 kg plate. */
const PLATE_RADIUS_M = 0.225;

/** No one under about two metres tall pulls further, so the plate must be smaller than it is taken for. */
const MAX_DISTANCE_M = 0.7;

/** Against the lifter, full-size plates measure 0.15 to 0.3 m in radius, and small ones up to 0.13. */
const MIN_RADIUS_BY_BODY_M = 0.145;
/** A shoulder that has left the picture is still placed, with a confidence under this. */
const SURE = 0.45;
const TYPICAL_BODY_M = { trunk: 0.5, ankleToShoulder: 1.36 };

/** In radii: how much one plate differs from rep to rep. The bar's other end differs by more. */
const SAME_PLATE = { size: 0.2, x: 1 };

/** A plate's lip can be taken for its rim, so among the reps the larger sizes are right. */
const OUTER_RIM = 0.75;

/** Each pull's climb in metres. Null where no plate was followed, or it may not be full-size. */
export function scaledClimbs(pulls: readonly ObservedPull[]): (ScaledClimb | null)[] {
  const followed = pulls.map((pull) => {
    const { plate, startSeconds, lockoutSeconds } = pull;
    const climb = climbAround(plateHeights(plate), (startSeconds + lockoutSeconds) / 2);
    const radius = meanBy(during(plate, startSeconds, lockoutSeconds), (at) => at.halfHeight);
    return { pull, climb, radius, x: meanBy(plate, (at) => at.x) };
  });

  return followed.map(({ climb, radius, x }) => {
    if (!climb) return null;
    // One scale for all the reps of a plate keeps their speeds comparable.
    const alike = followed.filter(
      (other) =>
        Math.abs(other.radius - radius) <= SAME_PLATE.size * radius &&
        Math.abs(other.x - x) <= SAME_PLATE.x * radius,
    );
    const metresPerPixel =
      PLATE_RADIUS_M /
      quantile(
        alike.map((other) => other.radius),
        OUTER_RIM,
      );
    const byBody = alike.flatMap((other) => radiusByBodyM(other.pull, other.radius));
    const isSmall = byBody.length > 0 && median(byBody) < MIN_RADIUS_BY_BODY_M;
    const isInReach = (climb.top.height - climb.start.height) * metresPerPixel <= MAX_DISTANCE_M;
    return isInReach && !isSmall ? { ...climb, metresPerPixel } : null;
  });
}

/**
 * The plate's radius if the lifter is of a typical size. The bar rises as far as the shoulders, so
 * their rises in the picture tell how much nearer the plate is. Empty where the lifter was hidden.
 */
function radiusByBodyM({ frames, plate }: ObservedPull, radius: number): number[] {
  const seen = frames
    .map((frame) => ({ ...frame, ...skeletonOf(frame) }))
    .filter(({ shoulder, hip }) => shoulder.confidence >= SURE && isSeen(hip));
  const low = seen.find(({ phase }) => phase === 'lift-off');
  const high = seen.find(({ phase }) => phase === 'top');
  if (!low || !high) return [];

  const slide = high.cameraDrift.y - low.cameraDrift.y;
  const plateRise = nearest(plate, low.seconds).y - nearest(plate, high.seconds).y + slide;
  const shoulderRise = low.shoulder.y - high.shoulder.y + slide;
  // A plate can hide the hip or the knee, so the lifter gets the benefit of either measure.
  const metresPerPixel = Math.max(
    TYPICAL_BODY_M.trunk / distance(high.shoulder, high.hip),
    TYPICAL_BODY_M.ankleToShoulder / high.length,
  );
  return [(radius * metresPerPixel * shoulderRise) / plateRise];
}
