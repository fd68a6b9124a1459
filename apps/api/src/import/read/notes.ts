import { MAX_NOTE_CHARACTERS } from '@chalkline/shared';
import { uniq } from 'es-toolkit';

import { removeFormulaGuard } from '../formula-guard';
import { cellOf, cellsOf, type Row } from './rows';

export interface Note {
  note: string | null;
  isNoteShortened: boolean;
}

/** By code points, as the limit counts. One is left over for the ellipsis. */
const OVER_THE_LIMIT = new RegExp(`^(.{${MAX_NOTE_CHARACTERS - 1}})..`, 'su');

export function readNotes(row: Row, column: 'note' | 'workoutNote'): string[] {
  const notes = row.header.isOwnExport
    ? [removeFormulaGuard(cellOf(row, column))]
    : cellsOf(row, column).map((cell) => cell.trim());
  return notes.map((note) => note.replaceAll('\0', '')).filter(Boolean);
}

/** A set is worth more than its note, so one that cannot be stored whole is cut to fit. */
export function joinNotes(notes: string[]): Note {
  const note = uniq(notes).join('\n');
  const [, kept] = OVER_THE_LIMIT.exec(note) ?? [];
  if (kept) return { note: `${kept}…`, isNoteShortened: true };
  return { note: note || null, isNoteShortened: false };
}
