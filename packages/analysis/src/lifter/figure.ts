import { mean } from '@chalkline/shared';
import { middleOf } from '../body';
import { distance } from '../geometry';
import type { Joint, PoseFrame } from '../observation';

/** A pose as one stick figure, which reads the same from the side and from the front. */
export interface Figure {
  seconds: number;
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

export function figureOf({ seconds, pose }: PoseFrame): Figure {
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
    ...joints,
    length: distance(shoulder, hip) + distance(hip, knee) + distance(knee, ankle),
    confidence: mean(Object.values(joints).map((joint) => joint.confidence)),
  };
}
