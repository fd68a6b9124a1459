import type { StagePoint } from './framing';

/** A joint, the bar or the back's outline, at one moment when it was seen. */
interface Sighting {
  seconds: number;
  points: StagePoint[];
}

/** Sightings in time order. */
export type Motion = Sighting[];

/** Across a longer gap, a straight line between two sightings would leave the body. */
const MAX_GAP_SECONDS = 0.5;

/** A player stops on a whole frame, which may be this far from the moment asked for. */
const FRAME_SECONDS = 0.05;

/** The index of the first sighting after a moment. */
function indexAfter(motion: Motion, seconds: number): number {
  'worklet';
  let low = 0;
  let high = motion.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((motion[middle]?.seconds ?? Infinity) > seconds) high = middle;
    else low = middle + 1;
  }
  return low;
}

function blend(before: Sighting, after: Sighting, seconds: number): StagePoint[] {
  'worklet';
  const share = (seconds - before.seconds) / (after.seconds - before.seconds);
  return before.points.map(([x, y], index) => {
    const [toX, toY] = after.points[index] ?? [x, y];
    return [x + (toX - x) * share, y + (toY - y) * share];
  });
}

/** Where a part is at any moment. No points where it was not seen. */
export function pointsAt(motion: Motion, seconds: number): StagePoint[] {
  'worklet';
  const index = indexAfter(motion, seconds);
  const before = motion[index - 1];
  const after = motion[index];
  if (before && after && after.seconds - before.seconds <= MAX_GAP_SECONDS) {
    return blend(before, after, seconds);
  }
  if (before && seconds - before.seconds <= FRAME_SECONDS) return before.points;
  if (after && after.seconds - seconds <= FRAME_SECONDS) return after.points;
  return [];
}

/** The way that a single point went between two moments. */
export function trailOf(motion: Motion, fromSeconds: number, toSeconds: number): StagePoint[] {
  'worklet';
  if (toSeconds < fromSeconds) return [];
  const passed = motion.slice(indexAfter(motion, fromSeconds), indexAfter(motion, toSeconds));
  return pointsAt(motion, fromSeconds).concat(
    passed.flatMap(({ points }) => points),
    pointsAt(motion, toSeconds),
  );
}
