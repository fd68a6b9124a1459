import { isPerson } from '../lifter/figure';
import type { Lifter } from '../lifter/follow';
import type { Platform } from '../lifter/platform';
import { isPlateLeftBehind, trackPlate, type PlateTrack } from '../plate/track-plate';
import { nearest } from '../series';
import type { Footage } from '../video/footage';
import { handHeights, MIN_TRAVEL, pullHeights } from './heights';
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
} from './movement';
import { findRises, overlap, type Height, type Rise } from './rises';
import { keepRealPulls, showsLoad } from './what-counts';

export interface Pull {
  rise: Rise;
  platform: Platform;
  completed: boolean;
  /** How many patches of the picture went up with the hands. */
  load: number;
  plate: PlateTrack | null;
}

/** The deadlifts in a clip, missed attempts included. None where it shows another exercise. */
export async function findPulls(footage: Footage, lifter: Lifter): Promise<Pull[]> {
  const { drift } = footage;
  const { bodyLength } = lifter.platform;
  const figures = lifter.figures.filter(isPerson);
  const movementsOf = (heights: Height[]): Movement[] =>
    findRises(heights, MIN_TRAVEL * bodyLength).map((rise) => movementOf(rise, figures, drift));

  const ofBody = movementsOf(pullHeights(figures, drift, bodyLength));
  const candidates: Pull[] = [];
  for (const [index, movement] of ofBody.entries()) {
    if (!looksLikePull(movement) || isCaught(movement, ofBody[index + 1])) continue;
    const pull = await examine(footage, movement, candidates);
    if (pull) candidates.push(pull);
  }

  const isNoRep = ({ rise }: Movement): boolean =>
    !candidates.some((pull) => pull.completed && overlap(pull.rise, rise));
  const armWork = movementsOf(handHeights(figures, drift)).filter(isArmWork).filter(isNoRep);
  const armLoads: number[] = [];
  for (const movement of armWork) armLoads.push((await findCarried(footage, movement)).length);
  const otherLifts = ofBody.filter(isAnotherLift).filter(isNoRep).length;

  return keepRealPulls(candidates, { armLoads, otherLifts });
}

/** Null where the load is seen to stay on the floor, or to go up to the shoulders. */
async function examine(
  footage: Footage,
  movement: Movement,
  earlier: Pull[],
): Promise<Pull | null> {
  const { rise, platform } = movement;
  const carried = await findCarried(footage, movement);
  const knownShape = earlier.find((pull) => pull.plate)?.plate?.shape;
  const plate = await trackPlate(footage, movement, carried, knownShape);
  const pull = {
    rise: plate?.rise ?? rise,
    platform,
    completed: reachesStanding(movement),
    load: carried.length,
    plate,
  };

  if (plate) return endsAtShoulders(plate, movement) ? null : pull;
  if (handsEndHigh(movement)) return null;
  return showsLoad(pull) || !(await isPlateLeftBehind(footage.frames, movement)) ? pull : null;
}

/** Side-on, the plate hides the hands that would otherwise give a clean or a squat away. */
function endsAtShoulders({ path }: PlateTrack, { rise, top, platform }: Movement): boolean {
  const { seconds, shoulder } = nearest(top, rise.leaveSeconds);
  return nearest(path, seconds).rim.y - shoulder.y < RACKED * platform.bodyLength;
}
