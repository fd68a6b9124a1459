import {
  formatFigure,
  liftFieldsSchema,
  MAX_LIFTS_PER_ACCOUNT,
  type Day,
  type LiftFields,
  type SkippedRows,
  type Unit,
} from '@chalkline/shared';
import { sortBy } from 'es-toolkit';

import { orderShownBy, readMoment, type DateOrder } from './dates';
import { DEADLIFT_NAMES, NON_SET_KINDS, WARM_UP_KINDS } from './layouts';
import { isOneOf } from './names';
import { readNote, type Note } from './notes';
import { readReps, readWeightKg } from './numbers';
import { badFile, excerpt } from './problems';
import { cellOf, readRows, type Row } from './rows';

/** Enough to show a lifter why their Romanian or trap-bar sets are missing. */
const NAMED_VARIATIONS = 3;

const isDeadlift = isOneOf(DEADLIFT_NAMES);
const isWarmUp = isOneOf(WARM_UP_KINDS);
const isNoSet = isOneOf(NON_SET_KINDS);

export interface FileSet extends LiftFields, Note {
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

/** The deadlift sets in an app's CSV export. A file that cannot be read for sure is a 422. */
export async function readHistory(file: Buffer, { unit, today }: ReadOptions): Promise<History> {
  const { rows, dateOrders, otherLifts, warmUps, variations } = await siftRows(file);
  const sets = rows
    .map((row) => readSet(row, dateOrders, unit))
    .filter((set) => set.performedAt <= today && liftFieldsSchema.safeParse(set).success);
  return {
    sets: sortBy(sets, ['performedAt', 'minuteOfDay']),
    skipped: { outsideLimits: rows.length - sets.length, warmUps, otherLifts },
    otherDeadlifts: [...variations].slice(0, NAMED_VARIATIONS),
  };
}

interface SiftedRows {
  /** The deadlift's working sets. */
  rows: Row[];
  dateOrders: Set<DateOrder>;
  otherLifts: number;
  warmUps: number;
  variations: Set<string>;
}

/** No date is read yet, since the very last row may be the one that tells day from month. */
async function siftRows(file: Buffer): Promise<SiftedRows> {
  const sifted: SiftedRows = {
    rows: [],
    dateOrders: new Set(),
    otherLifts: 0,
    warmUps: 0,
    variations: new Set(),
  };
  for await (const row of readRows(file)) {
    requireCellsInPlace(row);
    sift(row, sifted);
    if (sifted.rows.length > MAX_LIFTS_PER_ACCOUNT) {
      throw badFile(
        `The file has more than the ${formatFigure(MAX_LIFTS_PER_ACCOUNT)} deadlift sets that a log holds.`,
      );
    }
  }
  return sifted;
}

/** An unquoted 142,5 shifts the cells after it, and would be read as 142 for 5 reps. */
function requireCellsInPlace({ number, cells, header }: Row): void {
  if (cells.length > header.width && cells.slice(0, header.width).some(isDeadlift)) {
    throw badFile(
      `Row ${number} has more cells than there are headings. Look there for a stray comma or quotation mark.`,
    );
  }
}

function sift(row: Row, sifted: SiftedRows): void {
  const exercise = cellOf(row, 'exercise');
  const kind = cellOf(row, 'kind');
  const date = cellOf(row, 'date');
  const isBlankOrTotal = exercise.trim() === '' && !/\d/.test(date);
  if (isBlankOrTotal || isNoSet(kind)) return;

  const order = orderShownBy(date);
  if (order) sifted.dateOrders.add(order);

  if (!isDeadlift(exercise)) {
    sifted.otherLifts++;
    if (/deadlift/i.test(exercise)) sifted.variations.add(excerpt(exercise));
  } else if (isWarmUp(kind)) {
    sifted.warmUps++;
  } else {
    sifted.rows.push(row);
  }
}

function readSet(row: Row, dateOrders: Set<DateOrder>, unit: Unit | undefined): FileSet {
  const { day, minuteOfDay } = readMoment(cellOf(row, 'date'), row.number, dateOrders);
  return {
    performedAt: day,
    minuteOfDay,
    weightKg: readWeightKg(row, unit),
    reps: readReps(row),
    liftId: cellOf(row, 'liftId'),
    ...readNote(row),
  };
}
