import { median, type ScoredReport } from '@chalkline/shared';
import type { Pose } from '../observation';
import { torsoPixels } from './posture';

export type View = ScoredReport['view'];

const SIDE_UP_TO = 0.35;
const FRONT_FROM = 0.65;

export function viewOf(poses: readonly Pose[]): View {
  const spread = median(
    poses.map((pose) => Math.abs(pose.leftShoulder.x - pose.rightShoulder.x) / torsoPixels(pose)),
  );
  if (spread <= SIDE_UP_TO) return 'side';
  return spread >= FRONT_FROM ? 'front' : 'angled';
}
