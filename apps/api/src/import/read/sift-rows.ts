import { formatValue, MAX_LIFTS_PER_ACCOUNT } from '@chalkline/shared';

import { orderShownBy, type DateOrder } from './dates';
import { DEADLIFT_NAMES, NOTE_KINDS, REST_KINDS, WARM_UP_KINDS } from './layouts';
import { holdsOneOf, isOneOf } from './names';
import { badFile, excerpt } from './problems';
import { cellOf, readRows, type Row } from './rows';

const isDeadlift = isOneOf(DEADLIFT_NAMES);
const mentionsDeadlift = holdsOneOf(DEADLIFT_NAMES);
const isWarmUp = isOneOf(WARM_UP_KINDS);
const isNote = isOneOf(NOTE_KINDS);
const isRest = isOneOf(REST_KINDS);

export interface SiftedRows {
  /** The deadlift's working sets. */
  rows: Row[];
  /** The rows that hold only a note on the deadlift, by their workout's date cell. */
  noteRows: Map<string, Row>;
  dateOrders: Set<DateOrder>;
  otherLifts: number;
  warmUps: number;
  variations: Set<string>;
}

/** No date is read yet, since the very last row may be the one that tells day from month. */
export async function siftRows(file: Buffer): Promise<SiftedRows> {
  const sifted: SiftedRows = {
    rows: [],
    noteRows: new Map(),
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
        `The file has more than the ${formatValue(MAX_LIFTS_PER_ACCOUNT)} deadlift sets that a log holds.`,
      );
    }
  }
  return sifted;
}

/** An unquoted 142,5 shifts the cells after it, and would be read as 142 for 5 reps. */
function requireCellsInPlace({ number, cells, header }: Row): void {
  const width = header.headings.length;
  const isTooLong = cells.length > width && cells.slice(0, width).some(isDeadlift);
  const [first = ''] = cells;
  const isRunTogether = cells.length < width && first.includes('"') && mentionsDeadlift(first);
  if (isTooLong || isRunTogether) {
    throw badFile(
      `Row ${number} has ${isTooLong ? 'more' : 'fewer'} cells than there are headings. Look there for a stray comma or quotation mark.`,
    );
  }
}

function sift(row: Row, sifted: SiftedRows): void {
  const exercise = cellOf(row, 'exercise');
  const kind = cellOf(row, 'kind');
  const date = cellOf(row, 'date');
  const isBlankOrTotal = exercise.trim() === '' && !/\d/.test(date);
  if (isBlankOrTotal || isRest(kind)) return;

  const order = orderShownBy(date);
  if (order) sifted.dateOrders.add(order);

  if (isNote(kind)) {
    if (isDeadlift(exercise)) sifted.noteRows.set(date, row);
  } else if (!isDeadlift(exercise)) {
    sifted.otherLifts++;
    if (mentionsDeadlift(exercise)) sifted.variations.add(excerpt(exercise));
  } else if (isWarmUp(kind)) {
    sifted.warmUps++;
  } else {
    sifted.rows.push(row);
  }
}
