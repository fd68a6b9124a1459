import type { MoveNetOutput } from '@chalkline/pose-models';
import { JOINT_NAMES, type Pose } from '../observation';
import { fromCrop, type Crop } from './crop';

/** MoveNet's joints, taken from its crop back into the picture. */
export function poseOf(
  { positions, confidences }: Record<MoveNetOutput, Float32Array>,
  crop: Crop,
): Pose {
  const joints = JOINT_NAMES.map((name, joint) => {
    const [down = 0, right = 0] = positions.subarray(2 * joint);
    const { x, y } = fromCrop(crop, { x: right, y: down });
    return [crop.mirrored ? otherSide(name) : name, { x, y, confidence: confidences[joint] }];
  });
  return Object.fromEntries(joints) as Pose;
}

function otherSide(name: string): string {
  return name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left'));
}
