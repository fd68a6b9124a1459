import type { ObservedSet, PullTiming } from '../observation';
import { postureOf, type Posture } from './posture';
import { viewOf, type View } from './view';

export interface MeasuredPull extends PullTiming {
  view: View;
  postures: Posture[];
  meanSpeedMps: number | null;
}

export function measureSet(set: ObservedSet): { view: View; pulls: MeasuredPull[] } {
  const view = viewOf(set.pulls.flatMap((pull) => pull.frames.map((frame) => frame.pose)));
  const pulls = set.pulls.map(({ frames, plate, ...timing }) => ({
    ...timing,
    view,
    postures: frames.map((frame) => postureOf(frame, set.facing)),
    meanSpeedMps: null,
  }));
  return { view, pulls };
}
