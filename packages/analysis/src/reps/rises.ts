import { lerp } from '../geometry';

/** How high something is at one moment, in pixels, growing upwards. */
export interface Height {
  seconds: number;
  height: number;
}

/** One journey up, and the way down after it. */
export interface Rise {
  startSeconds: number;
  /** Arrival at the top. */
  topSeconds: number;
  /** When the stay at the top ends. */
  leaveSeconds: number;
  /** When it is down again, or the clip ends. */
  endSeconds: number;
  /** From the start to the top, in pixels. */
  travel: number;
  /** False where the clip ends at the top. */
  comesDown: boolean;
  /** From the start to the highest point. */
  climb: Height[];
}

/** The moment at which a share of the travel has been made. */
export function secondsAt({ climb }: Pick<Rise, 'climb'>, share: number): number {
  const [bottom, top] = rangeOf(climb);
  return crossingSeconds(climb, lerp(bottom, top, share));
}

/** Shares of the travel. Joints jitter, so the very ends cannot be timed. */
const ARRIVED = 0.95;
const LEAVING = 0.85;
const UNDER_WAY = 0.3;
const DOWN_AGAIN = 0.1;

/** Setting the back lifts the shoulders too, but at under this share of the pull's own speed. */
const SETTLING_SPEED = 0.25;

/** Over a shorter time than this, jitter swamps the speed of a slow pull. */
const SPEED_SECONDS = 0.15;

/** Every climb of at least `minTravel`, in time order. */
export function findRises(heights: Height[], minTravel: number): Rise[] {
  const hill = firstHill(heights, minTravel);
  if (!hill) return [];
  const rest = heights.slice(hill.peak);
  const nextFoot = firstHill(rest, minTravel)?.foot ?? rest.length;
  const rise = riseOver(heights.slice(hill.foot, hill.peak + 1), rest.slice(0, nextFoot + 1));
  return [rise, ...findRises(rest, minTravel)];
}

type WayUp = Pick<Rise, 'startSeconds' | 'topSeconds'>;

/** Whether two rises are on their way up at the same time. */
export function overlap(a: WayUp, b: WayUp): boolean {
  return a.startSeconds < b.topSeconds && b.startSeconds < a.topSeconds;
}

/** A hill ends with a fall of `minTravel`. A smaller dip is only a hitch. */
function firstHill(heights: Height[], minTravel: number): { foot: number; peak: number } | null {
  let foot = { index: 0, height: Infinity };
  let peak = foot;
  const isHighEnough = (): boolean => peak.height - foot.height > minTravel;
  for (const [index, { height }] of heights.entries()) {
    if (isHighEnough() && peak.height - height >= minTravel) break;
    if (height <= foot.height) foot = peak = { index, height };
    if (height > peak.height) peak = { index, height };
  }
  return isHighEnough() ? { foot: foot.index, peak: peak.index } : null;
}

function riseOver(wholeClimb: Height[], descent: Height[]): Rise {
  const climb = wholeClimb.slice(liftOffIndex(wholeClimb));
  const [bottom, top] = rangeOf(climb);
  const [lowest] = rangeOf(descent);
  const comesDown = lowest <= lerp(bottom, top, 0.5);
  const landing = comesDown ? Math.max(lowest, bottom) : bottom;
  return {
    startSeconds: secondsAt({ climb }, 0),
    topSeconds: secondsAt({ climb }, ARRIVED),
    leaveSeconds: crossingSeconds(descent, lerp(bottom, top, LEAVING)),
    endSeconds: crossingSeconds(descent, lerp(landing, top, DOWN_AGAIN)),
    travel: top - bottom,
    comesDown,
    climb,
  };
}

/** Walks back from where the climb is well under way, for as long as it keeps some of its speed. */
function liftOffIndex(climb: Height[]): number {
  const [bottom, top] = rangeOf(climb);
  const underWay = climb.findLastIndex(({ height }) => height < lerp(bottom, top, UNDER_WAY)) + 1;
  const speeds = climb.slice(0, underWay + 1).map((now) => {
    const before =
      climb.findLast(({ seconds }) => seconds < now.seconds - SPEED_SECONDS) ?? climb[0];
    return before && before !== now
      ? (now.height - before.height) / (now.seconds - before.seconds)
      : 0;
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
    if (before && (before.height - level) * (now.height - level) < 0) {
      const share = (level - before.height) / (now.height - before.height);
      return lerp(before.seconds, now.seconds, share);
    }
    before = now;
  }
  return before?.seconds ?? NaN;
}
