import { median } from '@chalkline/shared';
import type { Figure } from '../lifter/figure';
import { findRim, shapesBetween } from '../plate/find-rim';
import { followRim, heightsOf, staysRound, type RimSighting } from '../plate/follow-rim';
import { rimFit } from '../plate/rim';
import type { PlateTrack } from '../plate/track-plate';
import { during, evenlySpaced, maxBy, nearest } from '../series';
import type { Footage } from '../video/footage';
import type { FrameStore } from '../video/frame-store';
import { findRises, type Rise } from './rises';

/** As shares of the picture's shorter side. A smaller plate could not hide a lifter. */
const RADIUS = { min: 0.09, max: 0.35 };
const LOOKS = 3;

/** In plate radii of 22.5 cm: a deadlift travels 40 to 70 cm, and a clean more than a metre. */
const TRAVEL = { min: 1.5, max: 3.6 };

/** Of the plate's travel, which looks up to twice the body's when the plate is this near. */
const MIN_SHOULDER_SHARE = 0.3;

/** A body in plain view scores over this. */
const HIDDEN_CONFIDENCE = 0.4;

export function isHiddenAtTop(figures: Figure[], rises: Rise[]): boolean {
  const tops = rises.flatMap((rise) => during(figures, rise.topSeconds, rise.leaveSeconds));
  return median(tops.map(({ confidence }) => confidence)) < HIDDEN_CONFIDENCE;
}

/**
 * With the phone on the floor, the near plate hides the trunk and no pose can be trusted. The plate
 * alone can still count the reps, provided that it starts on the floor and travels as a deadlift's.
 */
export async function findPullsBehindPlate(
  { frames, drift }: Footage,
  figures: Figure[],
): Promise<PlateTrack[]> {
  const found = await findLargePlate(frames);
  if (!found || !staysRound([found])) return [];

  const path = await followRim(frames, found, 0, frames.durationSeconds);
  const radius = found.rim.halfHeight;
  const rises = findRises(heightsOf(path, drift), TRAVEL.min * radius).filter(
    (rise) => rise.travel <= TRAVEL.max * radius,
  );
  const isHiddenDeadlift =
    staysRound(path) &&
    isHiddenAtTop(figures, rises) &&
    shouldersRise(figures, rises) &&
    startsOnFloor(path, figures, rises);
  return isHiddenDeadlift ? rises.map((rise) => ({ shape: found.rim, path, rise })) : [];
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

/** Even a poor pose goes up with a deadlift. In a row it stays where it was. */
function shouldersRise(figures: Figure[], rises: Rise[]): boolean {
  const shoulderY = (seconds: number): number => nearest(figures, seconds).shoulder.y;
  const shares = rises.map(
    (rise) => (shoulderY(rise.startSeconds) - shoulderY(rise.topSeconds)) / rise.travel,
  );
  return median(shares) >= MIN_SHOULDER_SHARE;
}

/** The plate of a squat or a bench press begins the clip up in a rack, and never reaches the feet. */
function startsOnFloor(path: RimSighting[], figures: Figure[], rises: Rise[]): boolean {
  const { y: firstY, halfHeight: radius } = nearest(path, 0).rim;
  const bottomY = median(rises.map((rise) => nearest(path, rise.startSeconds).rim.y));
  // The feet show only once the plate is lifted.
  const feetY = median(rises.map((rise) => nearest(figures, rise.topSeconds).ankle.y));
  return bottomY - firstY < radius && feetY - bottomY < radius;
}
