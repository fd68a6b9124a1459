import { median } from '@chalkline/shared';
import { skeletonOf, STANDING_DEGREES, tilt, type Skeleton } from '../skeleton';
import { cropAround } from './platform-crop';
import { findRim, shapesBetween } from './plate/find-rim';
import { followRim, heightsOf, staysRound, type RimSighting } from './plate/follow-rim';
import { rimFit, type Rim } from './plate/rim';
import { aroundRise, plateFramesOf } from './plate/track-plate';
import type { TrackedPull } from '../tracks';
import type { Models } from '../pose/models';
import { during, evenlySpaced, maxBy, nearest } from '../series';
import type { Footage } from './footage';
import type { FrameStore } from '../video/frame-store';
import { findRises, type Rise } from '../reps/rises';

/** As shares of the picture's shorter side. A smaller plate could not hide a lifter. */
const RADIUS = { min: 0.09, max: 0.35 };
const LOOKS = 3;

/** In plate radii of 22.5 cm: a deadlift travels 40 to 70 cm, and a clean more than a metre. */
const TRAVEL = { min: 1.5, max: 3.6 };

/** Of the plate's travel, which looks up to twice the body's when the plate is this near. */
const MIN_SHOULDER_SHARE = 0.3;

/** A body in plain view scores over this. */
const HIDDEN_CONFIDENCE = 0.4;

/** A body is 6 plate radii long, but looks shorter beside a plate that is this near. */
const BODY_RADII = 4;
const INPUT = { width: 192, height: 192 };

/** One rise of the plate: where it lay, and the lifter at both ends. */
interface Lift {
  rise: Rise;
  plate: Rim;
  bottom: Skeleton;
  top: Skeleton;
}

export function isHiddenDuring(skeletons: Skeleton[], rises: Rise[]): boolean {
  const rising = rises.flatMap((rise) => during(skeletons, rise.startSeconds, rise.topSeconds));
  return median(rising.map(({ confidence }) => confidence)) < HIDDEN_CONFIDENCE;
}

/**
 * With the phone on the floor, the near plate hides the trunk and no pose can be trusted. The plate
 * alone can still count the reps, provided that it starts on the floor and travels as a deadlift's.
 */
export async function findPullsBehindPlate(
  { frames, drift }: Footage,
  models: Models,
): Promise<TrackedPull[]> {
  const found = await findLargePlate(frames);
  if (!found || !staysRound([found])) return [];

  const path = await followRim(frames, found, 0, frames.durationSeconds);
  const radius = found.rim.halfHeight;
  const rises = findRises(heightsOf(path, drift), TRAVEL.min * radius).filter(
    (rise) => rise.travel <= TRAVEL.max * radius,
  );
  const lifts: Lift[] = [];
  for (const rise of rises)
    lifts.push(await lookAtLift(frames, models, rise, nearest(path, rise.startSeconds).rim));

  const isDeadlift =
    staysRound(path) && standsUp(lifts) && startsOnFloor(lifts, nearest(path, 0).rim);
  if (!isDeadlift) return [];
  const plate = plateFramesOf({ frames, drift }, path);
  return rises.map((rise) => ({
    rise,
    completed: true,
    plate: aroundRise(plate, rise),
    frames: [],
  }));
}

async function findLargePlate(frames: FrameStore): Promise<RimSighting | undefined> {
  const { width, height } = frames.size;
  const side = Math.min(width, height);
  const shapes = shapesBetween(RADIUS.min * side, RADIUS.max * side, [1]);
  const centre = { x: width / 2, y: height / 2 };
  const clearOfEdges = { centre, reachX: 0.4 * width, reachY: 0.4 * height };

  const sightings: RimSighting[] = [];
  for (const moment of evenlySpaced(0, frames.durationSeconds, LOOKS + 2).slice(1, -1)) {
    const frame = await frames.frameAt(moment);
    const rim = findRim(frame, clearOfEdges, shapes);
    if (rim) sightings.push({ seconds: frame.seconds, rim, fit: rimFit(frame, rim) });
  }
  return maxBy(sightings, ({ fit }) => fit);
}

/** The survey may have missed a lifter who is this hidden, so the plate aims the crop. */
async function lookAtLift(
  frames: FrameStore,
  models: Models,
  rise: Rise,
  plate: Rim,
): Promise<Lift> {
  const feet = { x: plate.x, y: plate.y + plate.halfHeight };
  const crop = cropAround({ feet, bodyLength: BODY_RADII * plate.halfHeight }, INPUT);
  const skeletonAt = async (seconds: number): Promise<Skeleton> =>
    skeletonOf({ seconds, pose: await models.quickPose(await frames.frameAt(seconds), crop) });
  return {
    rise,
    plate,
    bottom: await skeletonAt(rise.startSeconds),
    top: await skeletonAt(rise.topSeconds),
  };
}

/** Even a poor pose goes up with a deadlift and ends upright. In a row it stays bent over. */
function standsUp(lifts: Lift[]): boolean {
  const shares = lifts.map(
    ({ rise, bottom, top }) => (bottom.shoulder.y - top.shoulder.y) / rise.travel,
  );
  const trunks = lifts.map(({ top }) => tilt(top.shoulder, top.hip));
  return median(shares) >= MIN_SHOULDER_SHARE && median(trunks) <= STANDING_DEGREES;
}

/** The plate of a squat or a bench press begins the clip up in a rack, and never reaches the feet. */
function startsOnFloor(lifts: Lift[], first: Rim): boolean {
  const belowFirst = lifts.map(({ plate }) => plate.y - first.y);
  const aboveFeet = lifts.map(({ plate, top }) => top.ankle.y - plate.y);
  return Math.max(median(belowFirst), median(aboveFeet)) < first.halfHeight;
}
