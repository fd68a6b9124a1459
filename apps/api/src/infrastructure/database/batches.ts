import { chunk } from 'es-toolkit';

/** Few enough that building one statement does not hold up other requests. */
const ROWS_PER_INSERT = 250;

export function inBatches<T>(rows: readonly T[]): T[][] {
  return chunk(rows, ROWS_PER_INSERT);
}
