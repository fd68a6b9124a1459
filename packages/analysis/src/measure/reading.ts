import { median } from '@chalkline/shared';
import type { Posture } from './posture';

/** A figure, and the moment that shows it best. */
export interface Reading {
  value: number;
  seconds: number;
}

/** One measure through the frames that show it. */
export function readingsOf(postures: readonly Posture[], measure: keyof Posture): Reading[] {
  return postures.flatMap(({ seconds, [measure]: value }) =>
    value === null ? [] : [{ value, seconds }],
  );
}

export function highestFirst(readings: readonly Reading[]): Reading[] {
  return readings.toSorted((a, b) => b.value - a.value);
}

/** The median. Null for fewer than two readings, since one frame can always be wrong. */
export function typical(readings: readonly Reading[]): Reading | null {
  const middle = highestFirst(readings)[Math.floor((readings.length - 1) / 2)];
  if (!middle || readings.length < 2) return null;
  return { value: median(readings.map(({ value }) => value)), seconds: middle.seconds };
}

/** The highest level that a second frame bears out. */
export function peak(readings: readonly Reading[]): Reading | null {
  return typical(highestFirst(readings).slice(0, 3));
}
