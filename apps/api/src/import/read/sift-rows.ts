import {
  formatValue,
  MAX_LIFTS_PER_ACCOUNT,
  type ImportQuery,
  type SkippedRows,
  type Variant,
} from '@chalkline/shared';

import { orderShownBy, type DateOrder } from './dates';
import { Exercises, type ExerciseOptions } from './exercises';
import { guessVariant, mayBeDeadlift } from './guess-variant';
import { isDone, isNoteRow, isRestRow, isWarmUp } from './marks';
import { readNotes } from './notes';
import { readSetCount } from './numbers';
import { badFile, misplacedCells, unreadableCell } from './problems';
import { cellOf, cellsOf, readRows, type Row } from './rows';

export type SiftOptions = ExerciseOptions & Pick<ImportQuery, 'warmUps'>;

/** A row of an exercise that is imported. */
export interface SetRow extends Row {
  exercise: string;
  variant: Variant;
  warmUp: boolean;
  setCount: number;
  /** The same for all the rows of one exercise in one workout. */
  workout: string;
}

/** Sorts a file's rows into those to import and those to leave out. */
export class SiftedRows {
  readonly rows: SetRow[] = [];
  /** The rows that are left out, but whose note is to be kept. */
  readonly noteRows: SetRow[] = [];
  /** By date cell, since the note may stand on the row of any exercise in the workout. */
  readonly workoutNotes = new Map<string, string>();
  readonly dateOrders = new Set<DateOrder>();
  readonly exercises: Exercises;
  readonly skipped: Pick<SkippedRows, 'notDone' | 'warmUps' | 'otherLifts'> = {
    notDone: 0,
    warmUps: 0,
    otherLifts: 0,
  };

  private takenCount = 0;

  private constructor(private readonly options: SiftOptions) {
    this.exercises = new Exercises(options);
  }

  /** No date is read yet, since the very last row may be the one that tells day from month. */
  static async of(file: Buffer, options: SiftOptions): Promise<SiftedRows> {
    const sifted = new SiftedRows(options);
    for await (const row of readRows(file)) sifted.add(row);
    return sifted;
  }

  private add(row: Row): void {
    refuseRunTogether(row);
    const date = cellOf(row, 'date');
    const isBlankOrTotal = cellOf(row, 'exercise').trim() === '' && !/\d/.test(date);
    if (isBlankOrTotal || isRestRow(row)) return;

    const order = orderShownBy(date);
    if (order) this.dateOrders.add(order);
    for (const note of readNotes(row, 'workoutNote')) this.workoutNotes.set(date, note);

    const exercise = this.exercises.of(row);
    const { name, variant } = exercise;
    refuseShifted(row, variant !== null);
    const setCount = countSets(row, variant !== null);
    exercise.setCount += setCount;
    if (variant === null) {
      this.skipped.otherLifts += setCount;
    } else {
      const workout = `${date} ${name}`;
      this.addDeadlift({
        ...row,
        exercise: name,
        variant,
        warmUp: isWarmUp(row),
        setCount,
        workout,
      });
    }
  }

  private addDeadlift(row: SetRow): void {
    const reason = this.whyLeftOut(row);
    if (reason) this.skipped[reason] += row.setCount;
    if (reason || row.setCount === 0) {
      if (cellsOf(row, 'note').length > 0) this.noteRows.push(row);
      return;
    }
    this.rows.push(row);
    this.takenCount += row.setCount;
    if (this.takenCount > MAX_LIFTS_PER_ACCOUNT) {
      throw badFile(
        `The file has more than the ${formatValue(MAX_LIFTS_PER_ACCOUNT)} deadlift sets that a log holds.`,
      );
    }
  }

  private whyLeftOut(row: SetRow): 'notDone' | 'warmUps' | null {
    const { warmUps = row.header.isOwnExport } = this.options;
    if (!isDone(row)) return 'notDone';
    return row.warmUp && !warmUps ? 'warmUps' : null;
  }
}

/** Another lift's unreadable count stops no import, and counts as one set. */
function countSets(row: Row, isTaken: boolean): number {
  if (isNoteRow(row)) return 0;
  const count = readSetCount(row);
  if (count === null && isTaken)
    throw unreadableCell(row.number, 'set count', cellOf(row, 'setCount'));
  return count ?? 1;
}

/** An unquoted 142,5 shifts the cells after it, and would be read as 142 for 5 reps. */
function refuseShifted({ number, cells, header }: Row, isTaken: boolean): void {
  const width = header.headings.length;
  if (cells.length > width && (isTaken || cells.slice(0, width).some(guessVariant))) {
    throw misplacedCells(number, 'more');
  }
}

function refuseRunTogether({ number, cells, header }: Row): void {
  const [first = ''] = cells;
  if (cells.length < header.headings.length && first.includes('"') && mayBeDeadlift(first)) {
    throw misplacedCells(number, 'fewer');
  }
}
