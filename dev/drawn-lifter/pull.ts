import { clamp } from 'es-toolkit';
import { LOADS, type Lifter } from './builds';
import { postureAt, type FaultDegrees, type Stage } from './faults';
import { blend, skeletonOf, type Posture } from './skeleton';

/** One way of getting the bar from the bottom to the top. */
export interface Pull {
  travelCm: number;
  /** The posture with the bar this share of the way up. */
  at: (share: number) => Posture;
}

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

/** How many degrees further this lifter's thighs must sink for the plates to rest on the floor. */
function sinkToFloor(start: Posture, lifter: Lifter): number {
  const thighAt = (share: number): number => 110 * (1 - share);
  const heightAt = (share: number): number =>
    skeletonOf({ ...start, thigh: thighAt(share) }, lifter).hand.y;
  return thighAt(solve(heightAt, LOADS[lifter.load].barHeightCm)) - start.thigh;
}

export function planPull(degrees: FaultDegrees, lifter: Lifter): Pull {
  const start = postureAt('floor', degrees, lifter.stance);
  const sink = degrees['partial-range'] ? 0 : sinkToFloor(start, lifter);
  const sunk = (stage: Stage, share: number): Posture => {
    const posture = postureAt(stage, degrees, lifter.stance);
    return { ...posture, thigh: posture.thigh + sink * share };
  };
  const floor = sunk('floor', 1);
  const shin = sunk('shin', 2 / 3);
  const knee = sunk('knee', 1 / 3);
  const top = sunk('top', 0);

  const along = (share: number): Posture => {
    const stage = share * 3;
    if (stage < 1) return blend(floor, shin, stage);
    return stage < 2 ? blend(shin, knee, stage - 1) : blend(knee, top, stage - 2);
  };
  const barHeightCm = (posture: Posture): number => skeletonOf(posture, lifter).hand.y;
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
