import type { Unit } from '@chalkline/shared';
import { difference, mapValues } from 'es-toolkit';

import { HEADINGS, IRRELEVANT_HEADINGS, WEIGHT_HEADINGS, type Column } from './columns';
import { plainName } from './names';

const REQUIRED_COLUMNS: Column[] = ['date', 'exercise', 'reps'];

/** No export has a quarter as many, and a wider line is not worth searching. */
const MAX_HEADINGS = 100;

/** Where a file keeps each column. */
export interface Header {
  headings: string[];
  /** A sheet may have a column twice, such as Notes and Comments. */
  columns: Record<Column, number[]>;
  weights: { index: number; unit: Unit | null }[];
  /** The columns that are neither read nor known to be irrelevant. */
  unknown: number[];
  isOwnExport: boolean;
  /** What no set can do without, and this file lacks. */
  missing: string[];
}

/** Reads a row as headings. Undefined where it is too unlike any. */
export function readHeader(headings: string[]): Header | undefined {
  if (headings.length > MAX_HEADINGS) return undefined;
  const plain = headings.map(plainName);
  const all = [...headings.keys()];
  const indexesOf = (names: string[]): number[] =>
    names.map(plainName).flatMap((name) => all.filter((index) => plain[index] === name));

  const columns = mapValues(HEADINGS, indexesOf);
  // Only in Hevy's file is this about the whole workout.
  columns[plain.includes('starttime') ? 'workoutNote' : 'note'].push(...indexesOf(['Description']));
  const isOwnExport = columns.liftId.length > 0;
  // Our own export's pounds are rounded, and its kilograms exact.
  const weights = WEIGHT_HEADINGS.filter(({ unit }) => !isOwnExport || unit === 'kg').flatMap(
    ({ names, unit }) => indexesOf(names).map((index) => ({ index, unit })),
  );

  const missing: string[] = REQUIRED_COLUMNS.filter((column) => columns[column].length === 0);
  if (weights.length === 0) missing.push('weight');
  if (missing.length > 1) return undefined;

  const read = [...Object.values(columns).flat(), ...weights.map(({ index }) => index)];
  const unknown = isOwnExport ? [] : difference(all, [...read, ...indexesOf(IRRELEVANT_HEADINGS)]);
  return { headings, columns, weights, unknown, isOwnExport, missing };
}
