import { lerp } from '../geometry';

/** How high something is at one moment, in any unit that grows upwards. */
export interface Height {
  seconds: number;
  height: number;
}

/** One journey up, from a low point to the next low point. */
export interface Rise {
  startSeconds: number;
  /** Arrival at the top. */
  topSeconds: number;
  /** When the stay at the top ends. */
  leaveSeconds: number;
  endSeconds: number;
  /** From the start to the top, in the unit of the heights. */
  travel: number;
  /** False where the clip ends at the top. */
  comesDown: boolean;
  /** The moment at which a share of the travel has been made. */
  secondsAt(share: number): number;
}

/** A dip of less than this share of the way back down is a hitch, not the start of a new rise. */
const REAL_DESCENT = 0.5;

/** Shares of the travel. Joints jitter by about this much, so the very ends cannot be timed. */
const ARRIVED = 0.95;
const LEAVING = 0.85;
const DOWN_AGAIN = 0.1;

/** Setting the back lifts the shoulders too, but at under this share of the pull's own speed. */
const SETTLING_SPEED = 0.25;

/** Every climb of at least `minTravel`, in time order. */
export function findRises(heights: Height[], minTravel: number): Rise[] {
  const rises: Rise[] = [];
  let rest = heights;
  for (let hill = firstHill(rest, minTravel); hill; hill = firstHill(rest, minTravel)) {
    const descent = rest.slice(hill.peak);
    const nextFoot = firstHill(rest.slice(hill.peak), minTravel)?.foot ?? descent.length;
    rises.push(riseOver(rest.slice(hill.foot, hill.peak + 1), descent.slice(0, nextFoot + 1)));
    rest = descent;
  }
  return rises;
}

function firstHill(heights: Height[], minTravel: number): { foot: number; peak: number } | null {
  let foot = { index: 0, height: Infinity };
  let peak = foot;
  for (const [index, { height }] of heights.entries()) {
    const travel = peak.height - foot.height;
    const fall = peak.height - height;
    if (travel >= minTravel && fall >= Math.min(REAL_DESCENT * travel, 2 * minTravel)) break;
    if (height <= foot.height) foot = peak = { index, height };
    if (height > peak.height) peak = { index, height };
  }
  return peak.height - foot.height >= minTravel ? { foot: foot.index, peak: peak.index } : null;
}

function riseOver(wholeClimb: Height[], descent: Height[]): Rise {
  const climb = wholeClimb.slice(liftOffIndex(wholeClimb));
  const [bottom, top] = rangeOf(climb);
  const level = (share: number): number => lerp(bottom, top, share);
  const secondsAt = (share: number): number => crossingSeconds(climb, level(share));
  const [lowest] = rangeOf(descent);
  const comesDown = lowest <= level(1 - REAL_DESCENT);
  return {
    startSeconds: secondsAt(0),
    topSeconds: secondsAt(ARRIVED),
    leaveSeconds: crossingSeconds(descent, level(LEAVING)),
    endSeconds: crossingSeconds(
      descent,
      lerp(comesDown ? Math.max(lowest, bottom) : bottom, top, DOWN_AGAIN),
    ),
    travel: top - bottom,
    comesDown,
    secondsAt,
  };
}

/** Walks back from half way up for as long as the climb keeps some of its speed. */
function liftOffIndex(climb: Height[]): number {
  const [bottom, top] = rangeOf(climb);
  const underWay = climb.findLastIndex(({ height }) => height < lerp(bottom, top, 0.4));
  const speeds = climb.slice(0, underWay + 2).map((now, index) => {
    const before = climb[index - 1];
    return before ? (now.height - before.height) / (now.seconds - before.seconds) : 0;
  });
  const pullSpeed = Math.max(...speeds.slice(-2));
  return speeds.slice(0, -1).findLastIndex((speed) => speed < SETTLING_SPEED * pullSpeed);
}

function rangeOf(heights: Height[]): [number, number] {
  const values = heights.map(({ height }) => height);
  return [Math.min(...values), Math.max(...values)];
}

/** When the heights first reach a level, from either side. Their last moment if they never do. */
function crossingSeconds(heights: Height[], level: number): number {
  let before = heights[0];
  for (const now of heights) {
    if (now.height === level) return now.seconds;
    if (before && before.height < level !== now.height < level) {
      const share = (level - before.height) / (now.height - before.height);
      return lerp(before.seconds, now.seconds, share);
    }
    before = now;
  }
  return before?.seconds ?? NaN;
}
