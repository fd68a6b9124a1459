import { sum } from '@chalkline/shared';
import type { Point, Skeleton } from './skeleton';

/** What one frame shows. */
export interface Scene {
  lifter: Skeleton | null;
  bar: Point;
}

/** A stretch of the video. `share` runs from 0 to 1 over it. */
export interface Move {
  seconds: number;
  sceneAt: (share: number) => Scene;
}

export const hold = (seconds: number, scene: Scene): Move => ({ seconds, sceneAt: () => scene });

/** Starts and ends at rest, as a body does. */
export function glide(seconds: number, sceneAt: Move['sceneAt']): Move {
  return { seconds, sceneAt: (share) => sceneAt((1 - Math.cos(Math.PI * share)) / 2) };
}

export const secondsOf = (moves: readonly Move[]): number => sum(moves.map((move) => move.seconds));

/** Moments are rounded to this many a second, so that equal reps repeat the very same pictures. */
const POSES_A_SECOND = 60;

export function film(moves: readonly Move[], fps: number): Scene[] {
  const scenes: Scene[] = [];
  let startSeconds = 0;
  for (const { seconds, sceneAt } of moves) {
    while (scenes.length / fps < startSeconds + seconds) {
      const pose = Math.round((scenes.length / fps - startSeconds) * POSES_A_SECOND);
      scenes.push(sceneAt(Math.min(1, pose / POSES_A_SECOND / seconds)));
    }
    startSeconds += seconds;
  }
  return scenes;
}
