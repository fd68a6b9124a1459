import type { Day } from '@chalkline/shared';

import { dayNumber } from '@/lib/progress';

import type { DotStyle } from './dot';
import type { Plot } from './plot';

/** A longer break than any planned rest. */
const LAY_OFF_DAYS = 42;

/** Below this a lay-off is too narrow to see, and may only be the gap that thinning left. */
const VISIBLE_BREAK = 12;

/** A finger moves along a chart, so its height only chooses between close neighbours. */
const HEIGHT_WEIGHT = 0.1;

export interface LinePoint {
  day: Day;
  value: number;
  /** Where the line passes, which for a trend is not the value. Null draws no line. */
  lineValue: number | null;
  dot: DotStyle | null;
}

export interface PlacedPoint extends LinePoint {
  x: number;
  y: number;
}

/** Points that share a day are spread across it, in order. */
export function placePoints(points: LinePoint[], plot: Pick<Plot, 'x' | 'y'>): PlacedPoint[] {
  const days = points.map(({ day }) => day);
  return points.map((point, index) => {
    const first = days.indexOf(point.day);
    const sharing = days.lastIndexOf(point.day) - first + 1;
    const throughDay = (index - first + 0.5) / sharing;
    return { ...point, x: plot.x(dayNumber(point.day) + throughDay), y: plot.y(point.value) };
  });
}

export function splitAtLayOffs(points: PlacedPoint[]): PlacedPoint[][] {
  const starts = points.flatMap((point, index) => {
    const previous = points[index - 1];
    return !previous || isLayOff(previous, point) ? [index] : [];
  });
  return starts.map((start, run) => points.slice(start, starts[run + 1]));
}

/** Leaves out each point that a later one would cover. */
export function uncrowded(points: PlacedPoint[], distance: number): PlacedPoint[] {
  const kept: PlacedPoint[] = [];
  for (const point of [...points].reverse()) {
    const isClear = kept.every(({ x, y }) => Math.hypot(x - point.x, y - point.y) >= distance);
    if (isClear) kept.unshift(point);
  }
  return kept;
}

export function nearestIndex(points: PlacedPoint[], touch: { x: number; y: number }): number {
  const distances = points.map(({ x, y }) =>
    Math.hypot(x - touch.x, (y - touch.y) * HEIGHT_WEIGHT),
  );
  return distances.indexOf(Math.min(...distances));
}

function isLayOff(before: PlacedPoint, after: PlacedPoint): boolean {
  const days = dayNumber(after.day) - dayNumber(before.day);
  return days > LAY_OFF_DAYS && after.x - before.x > VISIBLE_BREAK;
}
