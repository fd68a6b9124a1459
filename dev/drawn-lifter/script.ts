import { clamp, sumBy } from 'es-toolkit';
import type { Skeleton } from './skeleton';
import type { Place } from './space';

/** What is in the room at one moment. */
export interface Scene {
  body: Skeleton | null;
  /** Any point of the bar, which lies along z. */
  bar: Place;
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

export const secondsOf = (moves: readonly Move[]): number => sumBy(moves, (move) => move.seconds);

/** The scene this far into the moves. After the last one, it stays as it ended. */
export function sceneAt([move, ...later]: readonly Move[], seconds: number): Scene {
  if (!move) throw new Error('A video needs at least one move.');
  if (seconds >= move.seconds && later.length > 0) return sceneAt(later, seconds - move.seconds);
  return move.sceneAt(clamp(seconds / move.seconds, 0, 1));
}
