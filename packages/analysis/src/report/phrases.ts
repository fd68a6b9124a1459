import type { Check } from '../checks/check';
import type { View } from '../measure/view';

const LIST = new Intl.ListFormat('en-GB');

export const listOf = (items: readonly string[]): string => LIST.format(items);

export const figureOf = (check: Check, value: number): string =>
  `${Math.round(value)}${check.unit}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "rep 3", or "reps 2, 4 and 5". */
export function namedReps(repIndexes: readonly number[]): string {
  return `${repIndexes.length === 1 ? 'rep' : 'reps'} ${listOf(repIndexes.map(String))}`;
}

export function howToFilm(check: Check, view: View): string {
  return check.views.includes(view)
    ? 'Stand the phone still at hip height, about 3 m away, with all of you and the near plate in shot.'
    : 'Film side-on, in line with the bar, from hip height and about 3 m away.';
}
