import { NOTE_KINDS, REST_KINDS, WARM_UP_KINDS } from './columns';
import { isOneOf } from './names';
import { unreadableCell } from './problems';
import { cellOf, cellsOf, type Row } from './rows';

// A spreadsheet writes TRUE and FALSE in its own language.
const YES = /^(true|yes|y|1|x|w|[✓✔✅]\p{M}?|wahr|vrai|verdadero|verdadeiro|vero|waar)$/iu;
const NO = /^(false|no|n|0|-|falsch|faux|falso|onwaar|)$/i;

export const isNoteRow = hasKind(NOTE_KINDS);
export const isRestRow = hasKind(REST_KINDS);
const hasWarmUpKind = hasKind(WARM_UP_KINDS);

export function isWarmUp(row: Row): boolean {
  return hasWarmUpKind(row) || readYesOrNo(row, cellOf(row, 'warmUp'), 'warm-up mark');
}

/** In a file that ticks its sets off, one with no tick was only planned. */
export function isDone(row: Row): boolean {
  const hasTicks = row.header.columns.done.length > 0;
  return !hasTicks || readYesOrNo(row, cellOf(row, 'done'), 'completed mark');
}

function hasKind(kinds: string[]): (row: Row) => boolean {
  const isKind = isOneOf(kinds);
  return (row) => cellsOf(row, 'kind').some(isKind);
}

function readYesOrNo(row: Row, cell: string, what: string): boolean {
  if (YES.test(cell.trim())) return true;
  if (NO.test(cell.trim())) return false;
  throw unreadableCell(row.number, what, cell);
}
