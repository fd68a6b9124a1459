import { isPerson } from '../skeleton';
import type { Lifter } from './follow';
import type { PlateFrame } from '../observation';
import type { Candidate } from './candidate';
import { trackPlate } from './plate/track-plate';
import { nearest } from '../series';
import type { Footage } from './footage';
import { handHeights, MIN_TRAVEL, pullHeights } from '../reps/heights';
import { findCarried } from './load';
import {
  handsEndHigh,
  isAnotherLift,
  isArmWork,
  isCaught,
  looksLikePull,
  movementOf,
  RACKED,
  reachesStanding,
  type Movement,
} from '../reps/movement';
import { findRises, overlap, type Height } from '../reps/rises';
import { keepRealPulls } from './what-counts';

export interface Pull extends Candidate {
  completed: boolean;
  /** How many patches of the picture went up with the hands. */
  load: number;
  plate: PlateFrame[] | null;
}

/** The deadlifts in a clip, missed attempts included. None where it shows another exercise. */
export async function findPulls(footage: Footage, lifter: Lifter): Promise<Pull[]> {
  const { drift } = footage;
  const { bodyLength } = lifter.platform;
  const skeletons = lifter.skeletons.filter(isPerson);
  const movementsOf = (heights: Height[]): Movement[] =>
    findRises(heights, MIN_TRAVEL * bodyLength).map((rise) => movementOf(rise, skeletons, drift));

  const ofBody = movementsOf(pullHeights(skeletons, drift, bodyLength));
  const candidates: Pull[] = [];
  for (const [index, movement] of ofBody.entries()) {
    if (!looksLikePull(movement) || isCaught(movement, ofBody[index + 1])) continue;
    const pull = await examine(footage, movement, candidates);
    if (pull) candidates.push(pull);
  }

  const isNoRep = ({ rise }: Movement): boolean =>
    !candidates.some((pull) => pull.completed && overlap(pull.rise, rise));
  const armWork = movementsOf(handHeights(skeletons, drift)).filter(isArmWork).filter(isNoRep);
  const armLoads: number[] = [];
  for (const movement of armWork) armLoads.push((await findCarried(footage, movement)).length);
  const otherLifts = ofBody.filter(isAnotherLift).filter(isNoRep).length;

  return keepRealPulls(candidates, { armLoads, otherLifts });
}

/** Null where the load is seen to go up to the shoulders. */
async function examine(
  footage: Footage,
  movement: Movement,
  earlier: Pull[],
): Promise<Pull | null> {
  const { rise, platform, climb, top } = movement;
  const carried = await findCarried(footage, movement);
  const candidate = { rise, platform, skeletons: [...climb, ...top], carried };
  const plate = await trackPlate(
    footage,
    candidate,
    earlier.find((pull) => pull.plate)?.plate?.at(-1),
  );
  const pull = { ...candidate, completed: reachesStanding(movement), load: carried.length };

  if (plate.length > 0) return endsAtShoulders(plate, movement) ? null : { ...pull, plate };
  return handsEndHigh(movement) ? null : { ...pull, plate: null };
}

/** Side-on, the plate hides the hands that would otherwise give a clean or a squat away. */
function endsAtShoulders(plate: PlateFrame[], { rise, top, platform }: Movement): boolean {
  const { seconds, shoulder } = nearest(top, rise.leaveSeconds);
  return nearest(plate, seconds).y - shoulder.y < RACKED * platform.bodyLength;
}
