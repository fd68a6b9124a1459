import { median, type ScoredReport } from '@chalkline/shared';
import type { Pose } from '../observation';
import { torsoPixels } from './scale';

export type View = ScoredReport['view'];

/**
 * The gap between the shoulders, in torso lengths. Side-on one hides the other. At about 30° round,
 * the outline becomes the near shoulder and flank and no longer the spine.
 */
const SIDE_UP_TO = 0.44;
const FRONT_FROM = 0.85;

export function viewOf(poses: readonly Pose[]): View {
  const gap = median(
    poses.map((pose) => Math.abs(pose.leftShoulder.x - pose.rightShoulder.x) / torsoPixels(pose)),
  );
  if (gap >= FRONT_FROM) return 'front';
  // With no poses the plate hid the lifter, which happens only side-on.
  return gap > SIDE_UP_TO ? 'angled' : 'side';
}
