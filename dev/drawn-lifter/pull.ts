import { clamp } from '@chalkline/shared';
import { postureAt, type FaultDegrees } from './faults';
import { blend, PLATE_RADIUS_CM, skeletonOf, type Posture } from './skeleton';

/** One way of getting the bar from the bottom to the top. */
export interface Pull {
  travelCm: number;
  /** The posture with the bar this share of the way up. */
  at: (share: number) => Posture;
}

const barHeightCm = (posture: Posture): number => skeletonOf(posture).hand.y;

/** The place between 0 and 1 where a rising function reaches `target`. */
function solve(rising: (share: number) => number, target: number): number {
  let [low, high] = [0, 1];
  while (high - low > 1e-5) {
    const middle = (low + high) / 2;
    if (rising(middle) < target) low = middle;
    else high = middle;
  }
  return low;
}

/** Raises or sinks the hips until the plates rest on the floor. */
function grounded(posture: Posture): Posture {
  const risen = (share: number): Posture => ({ ...posture, thigh: 110 * (1 - share) });
  return risen(solve((share) => barHeightCm(risen(share)), PLATE_RADIUS_CM));
}

export function planPull(degrees: FaultDegrees): Pull {
  const start = postureAt('floor', degrees);
  const floor = degrees['partial-range'] ? start : grounded(start);
  const shin = postureAt('shin', degrees);
  const knee = postureAt('knee', degrees);
  const top = postureAt('top', degrees);

  const along = (share: number): Posture => {
    const stage = share * 3;
    if (stage < 1) return blend(floor, shin, stage);
    return stage < 2 ? blend(shin, knee, stage - 1) : blend(knee, top, stage - 2);
  };
  const riseCm = (share: number): number => barHeightCm(along(share)) - barHeightCm(floor);
  const travelCm = riseCm(1);

  // The bar barely rises as the hips finish, and sinks in a lean-back, so height cannot steer there.
  const steeredUpTo = 0.95;
  const byHeight = (share: number): Posture => along(solve(riseCm, share * travelCm));
  const at = (share: number): Posture =>
    blend(
      byHeight(Math.min(share, steeredUpTo)),
      top,
      clamp((share - steeredUpTo) / (1 - steeredUpTo), 0, 1),
    );
  return { travelCm, at };
}

/** The knees slide back under the bar, which sinks onto the thighs. */
export function hitched(posture: Posture, degree: number): Posture {
  return blend(posture, { ...posture, shin: 31, thigh: 45, trunk: 20 }, degree);
}
