import { pointBetween } from './geometry';
import type { Joint, Pose } from './observation';

/** A joint that the body has two of. */
export type PairedJoint = 'Ear' | 'Shoulder' | 'Elbow' | 'Wrist' | 'Hip' | 'Knee' | 'Ankle';

/** MoveNet's usual cut-off: below it, a position is more guess than sighting. */
export const SEEN_CONFIDENCE = 0.3;

export function isSeen(joint: Joint): boolean {
  return joint.confidence >= SEEN_CONFIDENCE;
}

/** The left and right joint as one, nearer to whichever is seen better. */
export function middleOf(pose: Pose, name: PairedJoint): Joint {
  const left = pose[`left${name}`];
  const right = pose[`right${name}`];
  const total = left.confidence + right.confidence;
  return {
    ...pointBetween(left, right, total > 0 ? right.confidence / total : 0.5),
    confidence: Math.max(left.confidence, right.confidence),
  };
}
