import { medianBy } from 'es-toolkit';
import type { Point } from '../geometry';

/** How far the room has slid across the picture by a moment. Always zero on a tripod. */
export type CameraDrift = (seconds: number) => Point;

/** Before a blank wall the few patches may all be on a plate, so missing votes are for "still". */
const QUORUM_SHARE = 0.35;

/** How far the room slid between two frames, from the patches in some cells around the lifter. */
export function roomMoveOf(moves: Point[], cellCount: number): Point {
  const length = Math.max(moves.length, Math.ceil(QUORUM_SHARE * cellCount), 1);
  const votes = Array.from({ length }, (_, index) => moves[index] ?? { x: 0, y: 0 });
  return { x: medianBy(votes, ({ x }) => x), y: medianBy(votes, ({ y }) => y) };
}
