import type { Unit } from '@chalkline/shared';
import { maxBy } from 'es-toolkit';

import { COLUMNS, LAYOUTS, type Column, type Layout } from './layouts';
import { isOneOf } from './names';

const REQUIRED_COLUMNS: Column[] = ['date', 'exercise', 'reps'];

/** No export has a quarter as many, and a wider line is not worth searching. */
const MAX_HEADINGS = 100;

/** Where a file keeps each column. */
export interface Header {
  layout: Layout;
  headings: string[];
  columns: Map<Column, number>;
  weights: { index: number; unit: Unit | null }[];
  /** What no set can do without, and this file lacks. */
  missing: string[];
}

/** Reads a row as headings. Undefined where it is too unlike any layout's. */
export function readHeader(cells: string[]): Header | undefined {
  if (cells.length > MAX_HEADINGS) return undefined;
  const candidates = Object.values(LAYOUTS)
    .map((layout) => locateColumns(layout, cells))
    .filter((header) => header.missing.length <= 1);
  const complete = candidates.filter((header) => header.missing.length === 0);
  return maxBy(complete, knownHeadings) ?? maxBy(candidates, knownHeadings);
}

function knownHeadings({ columns, weights }: Header): number {
  return columns.size + weights.length;
}

function locateColumns(layout: Layout, cells: string[]): Header {
  const columns = new Map<Column, number>();
  for (const column of COLUMNS) {
    const index = cells.findIndex(isOneOf(layout.headings[column] ?? []));
    if (index >= 0) columns.set(column, index);
  }
  const weights = Object.entries(layout.weights)
    .map(([heading, unit]) => ({ index: cells.findIndex(isOneOf([heading])), unit }))
    .filter(({ index }) => index >= 0);

  const missing: string[] = REQUIRED_COLUMNS.filter((column) => !columns.has(column));
  if (weights.length === 0) missing.push('weight');
  return { layout, headings: cells, columns, weights, missing };
}
