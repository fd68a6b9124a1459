import { median } from '@chalkline/shared';
import { JOINT_NAMES, type Joint, type JointName, type Pose, type PoseFrame } from '../observation';

/** Each joint at the median of its frame and the two beside it, which removes one-frame glitches. */
export function steadied(frames: readonly PoseFrame[]): PoseFrame[] {
  return frames.map((frame, index) => {
    const around = [frames[index - 1] ?? frame, frame, frames[index + 1] ?? frame];
    const jointOf = (name: JointName): Joint => {
      const middle = (key: keyof Joint): number =>
        median(around.map(({ pose }) => pose[name][key]));
      return { x: middle('x'), y: middle('y'), confidence: middle('confidence') };
    };
    const pose = Object.fromEntries(JOINT_NAMES.map((name) => [name, jointOf(name)])) as Pose;
    return { seconds: frame.seconds, pose };
  });
}
