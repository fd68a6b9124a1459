import type { ScoredReport } from '@chalkline/shared';
import { range, zip } from 'es-toolkit';

const LIST = new Intl.ListFormat('en-GB');

export const listOf = (items: string[]): string => LIST.format(items);

/** A run of fewer reps than this reads better as a list. */
const MIN_RUN = 3;

/** "rep 3", "reps 2 and 4", or "reps 1 and 3–9". */
export function namedReps(repIndexes: number[]): string {
  const firsts = repIndexes.filter((index) => !repIndexes.includes(index - 1));
  const lasts = repIndexes.filter((index) => !repIndexes.includes(index + 1));
  const names = zip(firsts, lasts).flatMap(([first, last]) => {
    const run = range(first, last + 1);
    return run.length >= MIN_RUN ? `${first}–${last}` : run.map(String);
  });
  return `${repIndexes.length === 1 ? 'rep' : 'reps'} ${listOf(names)}`;
}

export function howToFilm(view: ScoredReport['view']): string {
  return view === 'front'
    ? 'Move the phone round to your side, or no more than halfway to the front.'
    : 'Stand the phone at hip height, 3 m to your side and a step in front, with your head and feet in the picture.';
}
