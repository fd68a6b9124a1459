import { median } from '@chalkline/shared';
import type { Posture } from './posture';

/** A figure, and the moment that shows it best. */
export interface Reading {
  value: number;
  seconds: number;
}

/** Any one frame can be wrong. */
const MIN_FRAMES = 2;

/** One measure through the frames that show it. */
export function readingsOf(postures: readonly Posture[], measure: keyof Posture): Reading[] {
  return postures.flatMap(({ seconds, [measure]: value }) =>
    value === null ? [] : [{ value, seconds }],
  );
}

const highestFirst = (readings: readonly Reading[]): Reading[] =>
  readings.toSorted((a, b) => b.value - a.value);

/** The median, or null where too few frames show it. */
export function typical(readings: readonly Reading[]): Reading | null {
  const middle = highestFirst(readings)[Math.floor((readings.length - 1) / 2)];
  if (!middle || readings.length < MIN_FRAMES) return null;
  return { value: median(readings.map(({ value }) => value)), seconds: middle.seconds };
}

export function highest(readings: readonly Reading[]): Reading | null {
  return typical(highestFirst(readings).slice(0, MIN_FRAMES));
}

export function lowest(readings: readonly Reading[]): Reading | null {
  return typical(highestFirst(readings).slice(-MIN_FRAMES));
}

/** The worse of several ways in which one fault can show. */
export function worstOf(...readings: (Reading | null)[]): Reading | null {
  return highestFirst(readings.filter((reading) => reading !== null))[0] ?? null;
}
