import { bulgeOf } from '../back/bulge';
import { isSeen, middleOf, type PairedJoint } from '../body';
import { toDegrees, toRadians } from '../geometry';
import type { FineFrame, Facing } from '../observation';
import { BODY_CM, torsoPixels } from './scale';

/** One frame in a coach's terms. Angles are in degrees. Whatever was not seen is null. */
export interface Posture {
  seconds: number;
  /** How far the trunk is behind the line of the legs. A tilted phone does not change it. */
  leanBack: number | null;
  /** Each bend is from straight. */
  hipBend: number | null;
  kneeBend: number | null;
  elbowBend: number | null;
  /** Heights have no true zero: only their differences mean anything. */
  shoulderHeightCm: number | null;
  hipHeightCm: number | null;
  ankleHeightCm: number | null;
  /** From the trunk's slope alone, so a hip placed too far along the body does not change it. */
  hipsOverShouldersCm: number | null;
  /** As a percentage of the torso's length. */
  backBulge: number | null;
}

export function postureOf(frame: Pick<FineFrame, 'seconds' | 'pose' | 'back'>, facing: Facing, cmPerPixel: number): Posture {
  const { seconds, pose, back } = frame;

  /** How far `upper` leans ahead of straight above `lower`. */
  const lean = (lower: PairedJoint, upper: PairedJoint): number => {
    const [from, to] = [middleOf(pose, lower), middleOf(pose, upper)];
    return toDegrees(Math.atan2(facing * (to.x - from.x), from.y - to.y));
  };
  const ifSeen = (joints: PairedJoint[], value: number): number | null =>
    joints.every((joint) => isSeen(middleOf(pose, joint))) ? value : null;
  const heightCm = (joint: PairedJoint): number | null =>
    ifSeen([joint], -middleOf(pose, joint).y * cmPerPixel);

  const trunk = lean('Hip', 'Shoulder');
  const thigh = lean('Knee', 'Hip');
  const forearm = lean('Wrist', 'Elbow');
  const bulge = back && bulgeOf(back, facing);
  return {
    seconds,
    leanBack: ifSeen(['Ankle', 'Hip', 'Shoulder'], lean('Ankle', 'Hip') - trunk),
    hipBend: ifSeen(['Knee', 'Hip', 'Shoulder'], trunk - thigh),
    kneeBend: ifSeen(['Ankle', 'Knee', 'Hip'], lean('Ankle', 'Knee') - thigh),
    elbowBend: ifSeen(['Wrist', 'Elbow', 'Shoulder'], lean('Elbow', 'Shoulder') - forearm),
    shoulderHeightCm: heightCm('Shoulder'),
    hipHeightCm: heightCm('Hip'),
    ankleHeightCm: heightCm('Ankle'),
    hipsOverShouldersCm: ifSeen(['Hip', 'Shoulder'], -BODY_CM.torso * Math.cos(toRadians(trunk))),
    backBulge:
      bulge === null ? null : ifSeen(['Hip', 'Shoulder'], (100 * bulge) / torsoPixels(pose)),
  };
}
