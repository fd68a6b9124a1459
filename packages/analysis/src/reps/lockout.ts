import { toDegrees } from '../geometry';
import type { Facing } from '../observation';
import { during, withoutSpikes } from '../series';
import type { Skeleton } from '../skeleton';
import { secondsAt, type Rise } from './rises';

/** More than a coarse pose's trunk jitters by. */
const STRAIGHT_DEGREES = 8;

/** Fewer leaning poses than this, after the bar has arrived, may be mistakes. */
const MIN_LEANING_POSES = 3;

/** The end of a grind hardly raises the bar, so the lockout also waits for the trunk to straighten. */
export function lockoutSecondsOf(rise: Rise, skeletons: Skeleton[], facing: Facing): number {
  const arrival = arrivalSecondsOf(rise);
  const held = during(skeletons, arrival, rise.leaveSeconds);
  const leans = withoutSpikes(held.map((skeleton) => forwardLeanOf(skeleton, facing)));
  const straightest = Math.min(...leans);
  const leaningCount = leans.findIndex((lean) => lean <= straightest + STRAIGHT_DEGREES);
  return leaningCount >= MIN_LEANING_POSES ? (held[leaningCount]?.seconds ?? arrival) : arrival;
}

/** In a long hold the bar creeps up, so the pull's last part gets no more time than the third before it. */
function arrivalSecondsOf(rise: Rise): number {
  const [halfway, nearlyUp] = [secondsAt(rise, 0.5), secondsAt(rise, 0.85)];
  return Math.min(rise.topSeconds, nearlyUp + (nearlyUp - halfway));
}

function forwardLeanOf({ shoulder, hip }: Skeleton, facing: Facing): number {
  return Math.max(0, toDegrees(Math.atan2(facing * (shoulder.x - hip.x), hip.y - shoulder.y)));
}
