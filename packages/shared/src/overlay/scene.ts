import type { Finding } from '../report';
import {
  TRACK_JOINTS,
  type Track,
  type TrackFrame,
  type TrackJoint,
  type TrackPoint,
} from '../track';
import { toStage, type PictureBox } from './framing';
import type { Motion } from './motion';

/** A track taken apart and moved onto the stage once, so that each frame only looks things up. */
export interface Scene {
  /** In the order of `TRACK_JOINTS`. */
  joints: Motion[];
  backLine: Motion;
  bar: Motion;
}

/** A line between two of a scene's joints. */
interface Bone {
  part: Finding['part'];
  from: number;
  to: number;
}

function bone(part: Bone['part'], from: TrackJoint, to: TrackJoint): Bone {
  return { part, from: TRACK_JOINTS.indexOf(from), to: TRACK_JOINTS.indexOf(to) };
}

export const BONES: Bone[] = [
  bone('trunk', 'leftShoulder', 'rightShoulder'),
  bone('trunk', 'leftHip', 'rightHip'),
  ...(['left', 'right'] as const).flatMap((side) => [
    bone('trunk', `${side}Shoulder`, `${side}Hip`),
    bone('arms', `${side}Shoulder`, `${side}Elbow`),
    bone('arms', `${side}Elbow`, `${side}Wrist`),
    bone('legs', `${side}Hip`, `${side}Knee`),
    bone('legs', `${side}Knee`, `${side}Ankle`),
  ]),
];

export function sceneOf({ frames }: Track, picture: PictureBox): Scene {
  const motionOf = (pick: (frame: TrackFrame) => (TrackPoint | null)[]): Motion =>
    frames.flatMap((frame) => {
      const points = pick(frame).flatMap((point) => (point ? [toStage(point, picture)] : []));
      return points.length > 0 ? [{ seconds: frame.seconds, points }] : [];
    });

  return {
    joints: TRACK_JOINTS.map((_, index) => motionOf(({ joints }) => [jointBySide(joints, index)])),
    backLine: motionOf(({ backLine }) => backLine ?? []),
    bar: motionOf(({ bar }) => [bar]),
  };
}

/**
 * The pose models swap left and right from one frame to the next, and limbs that were blended
 * across a swap would cross in mid-air. So the joint further left in the picture counts as left.
 */
function jointBySide(joints: TrackFrame['joints'], index: number): TrackPoint | null {
  const isLeft = index % 2 === 0;
  const own = joints[index] ?? null;
  const twin = joints[isLeft ? index + 1 : index - 1];
  if (!own || !twin) return own;

  const isSwapped = isLeft ? own[0] > twin[0] : own[0] < twin[0];
  return isSwapped ? twin : own;
}
