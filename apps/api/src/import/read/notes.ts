import { MAX_NOTE_CHARACTERS } from '@chalkline/shared';

import { removeFormulaGuard } from '../formula-guard';
import { cellOf, type Row } from './rows';

export interface Note {
  note: string | null;
  isNoteShortened: boolean;
}

/** By code points, as the limit counts. One is left over for the ellipsis. */
const OVER_THE_LIMIT = new RegExp(`^(.{${MAX_NOTE_CHARACTERS - 1}})..`, 'su');

/** A set is worth more than its note, so one that cannot be stored whole is cut to fit. */
export function readNote(row: Row): Note {
  const cell = cellOf(row, 'note').replaceAll('\0', '');
  const note = row.header.layout.guardsFormulas ? removeFormulaGuard(cell) : cell.trim();
  const [, kept] = OVER_THE_LIMIT.exec(note) ?? [];
  if (kept) return { note: `${kept}…`, isNoteShortened: true };
  return { note: note || null, isNoteShortened: false };
}
