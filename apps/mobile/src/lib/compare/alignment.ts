import {
  sceneOf,
  setUpSeconds,
  TRACK_JOINTS,
  trailOf,
  type RepFeedback,
  type Span,
  type Track,
  type TrackFrame,
} from '@chalkline/shared';
import { clamp, mean, sum } from 'es-toolkit';

/** 1 is towards the picture's right, and -1 towards its left. */
export type Facing = 1 | -1;

/** From where the bar left the floor, as shares of the pull's height. */
export type PathPoint = [forward: number, up: number];

/** Long enough to see how the slower rep finished. */
const LOCKOUT_HOLD_SECONDS = 0.5;

/** About a frame. Two players' reports differ by this much even when they are in step. */
const IN_STEP_SECONDS = 0.03;
const CATCH_UP_SECONDS = 0.4;

/** A lifter who is bent over the bar has their shoulders ahead of their hips. */
export function facingOf({ frames }: Track, rep: RepFeedback): Facing {
  const leads = frames
    .filter(({ seconds }) => seconds >= setUpSeconds(rep) && seconds <= rep.lockoutSeconds)
    .map((frame) => meanXOf(frame, 'Shoulder') - meanXOf(frame, 'Hip'))
    .filter(Number.isFinite);
  return sum(leads) < 0 ? -1 : 1;
}

function meanXOf({ joints }: TrackFrame, joint: 'Shoulder' | 'Hip'): number {
  const pair = joints.filter((_, index) => TRACK_JOINTS[index]?.endsWith(joint));
  return mean(pair.flatMap((point) => (point ? [point[0]] : [])));
}

/** A pull's path, whatever the picture's size and the lifter's side. Empty where it was not seen. */
export function barPathOf(track: Track, rep: RepFeedback): PathPoint[] {
  const { bar } = sceneOf(track, { left: 0, top: 0, width: track.aspectRatio, height: 1 });
  const trail = trailOf(bar, rep.startSeconds, rep.lockoutSeconds);
  const [floorX, floorY] = trail[0] ?? [0, 0];
  const height = floorY - Math.min(...trail.map(([, y]) => y));
  if (height <= 0) return [];

  const facing = facingOf(track, rep);
  return trail.map(([x, y]) => [(facing * (x - floorX)) / height, (floorY - y) / height]);
}

/** The time that two reps are shown for, in seconds from lift-off. */
export function sharedSpan(a: RepFeedback, b: RepFeedback): Span {
  return {
    fromSeconds: Math.max(setUpSeconds(a) - a.startSeconds, setUpSeconds(b) - b.startSeconds),
    toSeconds: Math.max(a.pullSeconds, b.pullSeconds) + LOCKOUT_HOLD_SECONDS,
  };
}

/** How much faster a video must play to draw level. A seek would stall it, and leave it behind again. */
export function catchUpFactor(secondsBehind: number): number {
  if (Math.abs(secondsBehind) <= IN_STEP_SECONDS) return 1;
  return clamp(1 + secondsBehind / CATCH_UP_SECONDS, 0.5, 1.5);
}
