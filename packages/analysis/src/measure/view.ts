import { mean, median, type ScoredReport } from '@chalkline/shared';
import type { Pose } from '../observation';
import { torsoPixels } from './scale';

export type View = ScoredReport['view'];

/** By about 25° round, the outline is the near shoulder and flank and no longer the spine. */
const SIDE_UP_TO = 0.34;
const FRONT_FROM = 1.05;

/** The gap between the arms, in torso lengths. Side-on, one hides the other. */
function breadthOf(pose: Pose): number {
  const gaps = [pose.leftShoulder.x - pose.rightShoulder.x, pose.leftElbow.x - pose.rightElbow.x];
  return mean(gaps.map(Math.abs)) / torsoPixels(pose);
}

export function viewOf(poses: readonly Pose[]): View {
  const breadth = median(poses.map(breadthOf));
  if (breadth >= FRONT_FROM) return 'front';
  // With no poses the plate hid the lifter, which happens only side-on.
  return breadth > SIDE_UP_TO ? 'angled' : 'side';
}
