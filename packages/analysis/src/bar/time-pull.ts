import type { PlateFrame } from '../observation';
import { findRises, overlap, type Rise } from '../reps/rises';
import { during } from '../series';

/** The bar settles this soon after the body. Any later creep is a shrug, not the pull. */
const SETTLING_SECONDS = 0.4;

/** Whatever travels much less than the rise as a whole is not the plate. */
const MIN_TRAVEL_SHARE = 0.7;

/** The plate's own rise during the body's, if it made one. */
export function plateRise(body: Rise, plate: PlateFrame[]): Rise | undefined {
  const heights = during(plate, 0, body.topSeconds + SETTLING_SECONDS).map(
    ({ seconds, y, cameraDrift }) => ({ seconds, height: cameraDrift.y - y }),
  );
  return findRises(heights, MIN_TRAVEL_SHARE * body.travel).find((rise) => overlap(rise, body));
}

/** The body's rise, with the way up timed more exactly by the plate where there is one. */
export function timePull(body: Rise, plate: PlateFrame[]): Rise {
  const { startSeconds, topSeconds, climb } = plateRise(body, plate) ?? body;
  return {
    ...body,
    startSeconds,
    topSeconds,
    leaveSeconds: Math.max(topSeconds, body.leaveSeconds),
    endSeconds: Math.max(topSeconds, body.endSeconds),
    climb,
  };
}
