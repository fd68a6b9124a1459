import {
  liftFieldsSchema,
  type Day,
  type LiftFields,
  type SkippedRows,
  type Unit,
} from '@chalkline/shared';
import { sortBy } from 'es-toolkit';

import { readMoment } from './dates';
import { readNote, type Note } from './notes';
import { readReps, readWeightKg } from './numbers';
import { cellOf, type Row } from './rows';
import { siftRows, type SiftedRows } from './sift-rows';

/** Enough to show a lifter why their Romanian or trap-bar sets are missing. */
const NAMED_VARIATIONS = 3;

export interface FileSet
  extends Pick<LiftFields, 'performedAt' | 'weightKg' | 'reps' | 'note'>, Note {
  minuteOfDay: number;
  /** Empty unless the file is Chalkline's own. */
  liftId: string;
}

export interface History {
  /** Oldest first. */
  sets: FileSet[];
  skipped: Pick<SkippedRows, 'otherLifts' | 'warmUps' | 'outsideLimits'>;
  otherDeadlifts: string[];
}

interface ReadOptions {
  /** For the weights that the file gives no unit for. */
  unit?: Unit;
  /** Later sets are left out. */
  today: Day;
}

/** The deadlift sets in an app's CSV export. Throws `ImportError` where it would have to guess. */
export async function readHistory(file: Buffer, { unit, today }: ReadOptions): Promise<History> {
  const sifted = await siftRows(file);
  const { rows, otherLifts, warmUps, variations } = sifted;
  const sets = rows
    .map((row) => readSet(row, sifted, unit))
    .filter((set) => set.performedAt <= today && liftFieldsSchema.safeParse(set).success);
  return {
    sets: sortBy(sets, ['performedAt', 'minuteOfDay']),
    skipped: { outsideLimits: rows.length - sets.length, warmUps, otherLifts },
    otherDeadlifts: [...variations].slice(0, NAMED_VARIATIONS),
  };
}

function readSet(row: Row, sifted: SiftedRows, unit: Unit | undefined): FileSet {
  const date = cellOf(row, 'date');
  const { day, minuteOfDay } = readMoment(date, row.number, sifted.dateOrders);
  const noteRow = cellOf(row, 'note') ? row : (sifted.noteRows.get(date) ?? row);
  return {
    performedAt: day,
    minuteOfDay,
    weightKg: readWeightKg(row, unit),
    reps: readReps(row),
    liftId: cellOf(row, 'liftId'),
    ...readNote(noteRow),
  };
}
