import { mean, meanBy, minBy, range, sumBy } from 'es-toolkit';
import { lerp } from '../geometry';
import { cellsOf, type Fingerprint } from './fingerprint';

interface Grid {
  seconds: number;
  cells: number[];
}

/** Under the 0.03 by which two reps that were cut from one filming can differ. Most copies are under 0.01. */
const MAX_DIFFERENCE = 0.025;

/** About a second of stored frames. */
const MIN_SHARED_FRAMES = 4;

/** A trim or another frame rate puts a copy's frames between the original's. */
const NUDGES_SECONDS = range(-3, 4).map((step) => step / 60);

/** Whether two videos show the very same pull. `known` may be thinned. */
export function isSameFootage(fresh: Fingerprint, known: Fingerprint): boolean {
  return differenceBetween(fresh, known) <= MAX_DIFFERENCE;
}

/** Lines the videos up at each known pull in turn, and gives the least difference found. */
export function differenceBetween(fresh: Fingerprint, known: Fingerprint): number {
  const [freshGrids, knownGrids] = [gridsOf(fresh), gridsOf(known)];
  const shifts = known.pulls.flatMap(({ startSeconds, topSeconds }) => {
    const midPull = (startSeconds + topSeconds) / 2;
    // Two frames in a row tell the way up from the way down.
    const anchors = knownGrids.filter(({ seconds }) => seconds >= midPull).slice(0, 2);
    const shift = bestShift(freshGrids, anchors);
    return NUDGES_SECONDS.map((nudge) => shift + nudge);
  });
  return Math.min(...shifts.map((shift) => differenceAt(freshGrids, knownGrids, shift)));
}

/** How much later than in the known video these frames come in the fresh one, to the nearest frame. */
function bestShift(fresh: Grid[], anchors: Grid[]): number {
  const shifts = fresh.map(({ seconds }) => seconds - (anchors[0]?.seconds ?? 0));
  const mismatchAt = (shift: number): number =>
    sumBy(anchors, ({ seconds, cells }) => {
      const other = cellsAt(fresh, seconds + shift);
      return other ? squaredDistance(cells, other) : Infinity;
    });
  return minBy(shifts, mismatchAt) ?? 0;
}

/**
 * Over all the time that the videos share. It is a share of how much the picture moves, so that a
 * room which both have in common counts for nothing.
 */
function differenceAt(fresh: Grid[], known: Grid[], shiftSeconds: number): number {
  const pairs = known.flatMap(({ seconds, cells }) => {
    const other = cellsAt(fresh, seconds + shiftSeconds);
    return other ? [{ cells, other }] : [];
  });
  const [first] = pairs;
  if (!first || pairs.length < MIN_SHARED_FRAMES) return Infinity;

  const still = first.cells.map((_, cell) => meanBy(pairs, ({ cells }) => cells[cell] ?? 0));
  const movement = sumBy(pairs, ({ cells }) => squaredDistance(cells, still));
  const mismatch = sumBy(pairs, ({ cells, other }) => squaredDistance(cells, other));
  return movement > 0 ? mismatch / (2 * movement) : Infinity;
}

function cellsAt(grids: Grid[], seconds: number): number[] | null {
  const next = grids.findIndex((grid) => grid.seconds > seconds);
  const [before, after] = [grids[next - 1], grids[next]];
  if (!before || !after) return null;
  const share = (seconds - before.seconds) / (after.seconds - before.seconds);
  return before.cells.map((value, cell) => lerp(value, after.cells[cell] ?? 0, share));
}

/** Each at the same brightness and contrast, which saving a video again can change. */
function gridsOf({ frames }: Fingerprint): Grid[] {
  return frames.map((frame) => {
    const cells = cellsOf(frame);
    const brightness = mean(cells);
    const contrast = Math.sqrt(meanBy(cells, (value) => (value - brightness) ** 2)) || 1;
    return { seconds: frame.seconds, cells: cells.map((value) => (value - brightness) / contrast) };
  });
}

function squaredDistance(a: number[], b: number[]): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += ((a[index] ?? 0) - (b[index] ?? 0)) ** 2;
  return total;
}
