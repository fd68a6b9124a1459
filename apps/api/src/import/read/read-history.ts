import {
  liftFieldsSchema,
  type Day,
  type ImportResult,
  type LiftFields,
  type SkippedRows,
  type Unit,
} from '@chalkline/shared';
import { compact, difference, groupBy, partition, sortBy, sumBy } from 'es-toolkit';

import { readMoment, type DateOrder } from './dates';
import { plainName } from './names';
import { joinNotes, readNotes, type Note } from './notes';
import { readEffort, readReps, readWeightKg } from './numbers';
import { badFile, excerpt } from './problems';
import { cellOf } from './rows';
import { SiftedRows, type SetRow, type SiftOptions } from './sift-rows';

export interface FileSet extends LiftFields, Note {
  /** As the file names it. */
  exercise: string;
  /** Empty unless the file is Chalkline's own. */
  liftId: string;
}

export interface History extends Pick<ImportResult, 'exercises' | 'unreadColumns'> {
  /** Oldest first. */
  sets: FileSet[];
  skipped: Omit<SkippedRows, 'alreadyLogged' | 'deleted'>;
  isOwnExport: boolean;
}

export interface ReadOptions extends SiftOptions {
  /** For the weights that the file gives no unit for. */
  unit?: Unit;
  /** Later sets are left out. */
  today: Day;
}

/** A row with its cells read. */
interface Entry extends Omit<LiftFields, 'note' | 'variant' | 'warmUp'> {
  row: SetRow;
  minuteOfDay: number;
  notes: string[];
}

const limitsSchema = liftFieldsSchema.pick({ performedAt: true, weightKg: true, reps: true });

/** Apps fill the columns that a set does not use with zeros. */
const EMPTY_CELL = /^[\s0.,]*$/;

/** The deadlift sets in a CSV file. Throws `ImportError` where it would have to guess. */
export async function readHistory(file: Buffer, options: ReadOptions): Promise<History> {
  const sifted = await SiftedRows.of(file, options);
  const { rows, noteRows, workoutNotes, dateOrders, exercises, skipped } = sifted;
  refuseNumberedSets(rows);
  const [entries, outside] = partition(
    rows.map((row) => readEntry(row, dateOrders, options.unit)),
    (entry) => entry.performedAt <= options.today && limitsSchema.safeParse(entry).success,
  );
  const leftOut = groupBy([...noteRows, ...outside.map(({ row }) => row)], (row) => row.workout);
  for (const [workout, group] of Object.entries(groupBy(entries, ({ row }) => row.workout))) {
    addNotes(group, leftOut[workout]?.flatMap((row) => readNotes(row, 'note')) ?? []);
  }
  for (const [date, group] of Object.entries(groupBy(entries, ({ row }) => cellOf(row, 'date')))) {
    addNotes(group, compact([workoutNotes.get(date)]));
  }
  return {
    sets: sortBy(entries, ['performedAt', 'minuteOfDay']).flatMap(toSets),
    skipped: { ...skipped, outsideLimits: sumBy(outside, ({ row }) => row.setCount) },
    exercises: exercises.all,
    unreadColumns: findUnreadColumns(rows),
    isOwnExport: rows.some(({ header }) => header.isOwnExport),
  };
}

function readEntry(row: SetRow, dateOrders: Set<DateOrder>, unit: Unit | undefined): Entry {
  const { day, minuteOfDay } = readMoment(cellOf(row, 'date'), row.number, dateOrders);
  const { rpe, notes } = readEffort(row);
  return {
    row,
    performedAt: day,
    minuteOfDay,
    weightKg: readWeightKg(row, unit),
    reps: readReps(row),
    rpe,
    notes: [...notes, ...readNotes(row, 'note')],
  };
}

function toSets({ row, notes, minuteOfDay, ...fields }: Entry): FileSet[] {
  const { exercise, variant, warmUp, setCount } = row;
  const set = { ...fields, ...joinNotes(notes), exercise, variant, warmUp };
  return Array.from({ length: setCount }, () => ({ ...set, liftId: cellOf(row, 'liftId') }));
}

/** Gives a group's first working set those of the notes that none of its sets has. */
function addNotes(group: Entry[], notes: string[]): void {
  const first = group.find(({ row }) => !row.warmUp) ?? group[0];
  const alreadyKept = group.flatMap((entry) => entry.notes);
  if (first) first.notes = first.notes.concat(difference(notes, alreadyKept));
}

/** Under "Sets", rows that run 1, 2, 3 in every workout may be three sets, or six. */
function refuseNumberedSets(rows: SetRow[]): void {
  if (!rows[0]?.header.headings.map(plainName).includes('sets')) return;
  const workouts = Object.values(groupBy(rows, (row) => row.workout));
  const isCountingUp = workouts.every((each) => each.every((row, at) => row.setCount === at + 1));
  if (isCountingUp && workouts.length < rows.length) {
    throw badFile(
      'The Sets column could number the sets or count them. Rename it “Set” if it numbers them, or “Number of sets” if it counts them.',
    );
  }
}

function findUnreadColumns(rows: SetRow[]): string[] {
  const { unknown = [], headings = [] } = rows[0]?.header ?? {};
  return unknown
    .filter((index) => rows.some(({ cells }) => !EMPTY_CELL.test(cells[index] ?? '')))
    .map((index) => excerpt(headings[index] ?? '') || `Column ${index + 1}`);
}
