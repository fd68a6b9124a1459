import { median } from 'es-toolkit';
import { lerp } from './geometry';

/** The value that `share` of the values lie at or below. NaN where there are none. */
export function quantile(values: readonly number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))] ?? NaN;
}

/** `count` values from `from` to `to`, both included. */
export function evenlySpaced(from: number, to: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => lerp(from, to, index / (count - 1)));
}

/** Each value as the median of itself and its neighbours, which removes a one-frame glitch. */
export function withoutSpikes(values: readonly number[]): number[] {
  return values.map((value, index) =>
    median([values[index - 1] ?? value, value, values[index + 1] ?? value]),
  );
}

/** The items from one moment to another, both included. */
export function during<Item extends { seconds: number }>(
  items: readonly Item[],
  fromSeconds: number,
  toSeconds: number,
): Item[] {
  return items.filter(({ seconds }) => seconds >= fromSeconds && seconds <= toSeconds);
}

/** The `count` items that are nearest to a moment. */
export function nearestTo<Item extends { seconds: number }>(
  items: readonly Item[],
  moment: number,
  count: number,
): Item[] {
  const gap = ({ seconds }: Item): number => Math.abs(seconds - moment);
  return items.toSorted((a, b) => gap(a) - gap(b)).slice(0, count);
}

/** From `from` upwards in steps, for as long as `to` is not passed. */
export function stepsBetween(from: number, to: number, step: number): number[] {
  const length = Math.floor((to - from) / step) + 1;
  return Array.from({ length }, (_, index) => from + index * step);
}

/** The one item that is nearest to a moment. There must be at least one. */
export function nearest<Item extends { seconds: number }>(
  items: readonly Item[],
  moment: number,
): Item {
  const gap = ({ seconds }: Item): number => Math.abs(seconds - moment);
  return items.reduce((best, item) => (gap(item) < gap(best) ? item : best));
}

/** The Hodges–Lehmann estimate: nearly as steady as a mean, and not moved by one wild value. */
export function robustMean(values: readonly number[]): number {
  return median(values.flatMap((a, index) => values.slice(index).map((b) => (a + b) / 2)));
}
