import { mean, medianBy } from 'es-toolkit';
import { middleOf } from './joints';
import { distance, toDegrees, type Point } from './geometry';
import type { Joint, PoseFrame } from './observation';

/** A pose as one stick figure, which reads the same from the side and from the front. */
export interface Skeleton extends PoseFrame {
  shoulder: Joint;
  elbow: Joint;
  wrist: Joint;
  hip: Joint;
  knee: Joint;
  ankle: Joint;
  /** Ankle to shoulder along the limbs: about 1.35 m, however the body is bent. */
  length: number;
  confidence: number;
}

export function skeletonOf({ seconds, pose }: PoseFrame): Skeleton {
  const joints = {
    shoulder: middleOf(pose, 'Shoulder'),
    elbow: middleOf(pose, 'Elbow'),
    wrist: middleOf(pose, 'Wrist'),
    hip: middleOf(pose, 'Hip'),
    knee: middleOf(pose, 'Knee'),
    ankle: middleOf(pose, 'Ankle'),
  };
  const { shoulder, hip, knee, ankle } = joints;
  return {
    seconds,
    pose,
    ...joints,
    length: distance(shoulder, hip) + distance(hip, knee) + distance(knee, ankle),
    confidence: mean(Object.values(joints).map((joint) => joint.confidence)),
  };
}

/** An empty room scores under this, and a lifter half behind a plate over it. */
const MIN_PERSON_CONFIDENCE = 0.2;

/** Anyone smaller is across the gym, and too small to judge. */
const MIN_LENGTH_PIXELS = 75;

export function isPerson({ confidence, length }: Skeleton): boolean {
  return confidence >= MIN_PERSON_CONFIDENCE && length >= MIN_LENGTH_PIXELS;
}

/** A body in plain view scores over this, and one behind a plate or out of the picture under it. */
export const CLEAR_CONFIDENCE = 0.48;

/** Under this, even the shoulders' place is a guess. */
export const HALF_SEEN_CONFIDENCE = 0.36;

export function isClear(skeletons: Skeleton[]): boolean {
  return medianBy(skeletons, ({ confidence }) => confidence) >= CLEAR_CONFIDENCE;
}

export function reachesDown({ wrist, hip, knee }: Skeleton): boolean {
  return wrist.y > knee.y && knee.y > hip.y;
}

/** How far `upper` is from straight above `lower`, in degrees to either side. */
export function tilt(upper: Point, lower: Point): number {
  return toDegrees(Math.atan2(Math.abs(upper.x - lower.x), lower.y - upper.y));
}

const STANDING_DEGREES = 30;

/**
 * Trunk and thighs near to upright. From the front they always look so, but there the
 * hands tell: they are well up the thighs only when standing.
 */
export function isUpright({ shoulder, wrist, hip, knee }: Skeleton): boolean {
  const handsAreUp = wrist.y < (hip.y + knee.y) / 2;
  return handsAreUp && Math.max(tilt(shoulder, hip), tilt(hip, knee)) <= STANDING_DEGREES;
}
