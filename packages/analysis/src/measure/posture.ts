import { backBulgePercent } from '../back/bulge';
import { isSeen, middleOf, type PairedJoint } from '../body';
import { distance, toDegrees } from '../geometry';
import type { CloseFrame, Facing, Pose } from '../observation';

/** One frame in a coach's terms. Angles are in degrees. Whatever was not seen is null. */
export interface Posture {
  seconds: number;
  /** Forward of upright: 90 is level, and under 0 is leaning back. */
  trunkLean: number | null;
  /** From upright, with the hip behind the knee: 90 is level. */
  thighLean: number | null;
  /** From straight. */
  kneeBend: number | null;
  elbowBend: number | null;
  /** The wrists above the ankles, in shin lengths: 1 is knee height. */
  wristHeight: number | null;
  backBulgePercent: number | null;
}

/** How far `upper` leans ahead of straight above `lower`. */
function lean(pose: Pose, facing: Facing, lower: PairedJoint, upper: PairedJoint): number | null {
  const [from, to] = [middleOf(pose, lower), middleOf(pose, upper)];
  if (!isSeen(from) || !isSeen(to)) return null;
  return toDegrees(Math.atan2(facing * (to.x - from.x), from.y - to.y));
}

const minus = (a: number | null, b: number | null): number | null =>
  a === null || b === null ? null : a - b;

export function torsoPixels(pose: Pose): number {
  return distance(middleOf(pose, 'Hip'), middleOf(pose, 'Shoulder'));
}

export function postureOf({ seconds, pose, back }: CloseFrame, facing: Facing): Posture {
  const thigh = lean(pose, facing, 'Knee', 'Hip');
  const forearm = lean(pose, facing, 'Wrist', 'Elbow');
  return {
    seconds,
    trunkLean: lean(pose, facing, 'Hip', 'Shoulder'),
    thighLean: minus(0, thigh),
    kneeBend: minus(lean(pose, facing, 'Ankle', 'Knee'), thigh),
    elbowBend: minus(lean(pose, facing, 'Elbow', 'Shoulder'), forearm),
    wristHeight: null,
    backBulgePercent: back && backBulgePercent(back, torsoPixels(pose)),
  };
}
