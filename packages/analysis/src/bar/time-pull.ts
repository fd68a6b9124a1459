import type { PlateFrame } from '../observation';
import { secondsAt, type Rise } from '../reps/rises';
import { during } from '../series';
import { climbAround, plateHeights } from './climb';

/** The bar settles this soon after the body. Any later creep is a shrug, not the pull. */
export const SETTLING_SECONDS = 0.5;

/** A rise begins once it has some pace. On real pulls, the plate left the floor this much earlier. */
const GATHERING_SECONDS = 0.15;

/** A rise timed from rest to rest: by the plate where one was followed, and by the hands otherwise. */
export function timePull(rise: Rise, plate: PlateFrame[]): Rise {
  const hasPlate = plate.length > 0;
  const heights = during(
    hasPlate ? plateHeights(plate) : rise.climb,
    0,
    rise.topSeconds + SETTLING_SECONDS,
  );
  const climb = climbAround(heights, secondsAt(rise, 0.5));
  if (!climb) return rise;

  // In a grind the body is still straightening after the bar has stopped.
  const topSeconds = Math.max(climb.top.seconds, rise.topSeconds);
  return {
    ...rise,
    startSeconds: hasPlate
      ? climb.start.seconds
      : Math.max(0, rise.startSeconds - GATHERING_SECONDS),
    topSeconds,
    leaveSeconds: Math.max(topSeconds, rise.leaveSeconds),
    endSeconds: Math.max(topSeconds, rise.endSeconds),
    climb: climb.points,
  };
}
