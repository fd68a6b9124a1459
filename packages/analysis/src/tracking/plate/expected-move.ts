import type { Point } from '../../geometry';
import type { Rise } from '../../reps/rises';
import { nearest } from '../../series';
import type { CameraDrift } from '../camera';

/** How far whatever makes a rise should move across the picture from one moment to another. */
export type ExpectedMove = (fromSeconds: number, toSeconds: number) => Point;

export function expectedMoveOf({ climb }: Rise, drift: CameraDrift): ExpectedMove {
  const yAt = (seconds: number): number => drift(seconds).y - nearest(climb, seconds).height;
  return (from, to) => ({ x: drift(to).x - drift(from).x, y: yAt(to) - yAt(from) });
}
