import { rpeSchema, toKg, unitSchema, type Unit } from '@chalkline/shared';
import { minBy } from 'es-toolkit';

import { UNIT_NAMES } from './columns';
import { plainName } from './names';
import { badFile, excerpt, ImportError, unreadableCell } from './problems';
import { cellOf, type Row } from './rows';

const NUMBER = /^-?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** Only a load in pounds reaches the thousands, where a spreadsheet may add a mark. */
const THOUSAND_OR_DECIMAL = /^1[.,]\d{3}$/;

/** A spreadsheet's number format can write the unit into each cell. */
const TRAILING_UNIT = /(?<=\d\s?)(kgs?|lbs?)$/i;

/** In kilograms and in pounds alike. */
const SMALLEST_PLATE = 1.25;

/** More is a slip, such as a weight or a date in the wrong column. */
const MAX_SETS_IN_ROW = 50;

interface Weight {
  /** As the file writes it. */
  text: string;
  value: number;
  unit: Unit | null;
}

/** Zero where the row has no weight. A unit in the file outranks the one that the lifter gave. */
export function readWeightKg(row: Row, givenUnit: Unit | undefined): number {
  const weights = row.header.weights
    .map(({ index, unit }) => readWeight(row, row.cells[index] ?? '', unit))
    .filter(({ value }) => value !== 0);
  // Of one weight in both units, the typed value is the one that plates make, or else the rounder.
  const loadable = weights.filter(({ value }) => value % SMALLEST_PLATE === 0);
  const weight = minBy(loadable.length > 0 ? loadable : weights, ({ value }) => decimalsOf(value));
  if (!weight) return 0;

  const unit = weight.unit ?? readUnit(row, cellOf(row, 'unit')) ?? givenUnit;
  if (!unit) throw new ImportError('unit', 'The file does not say whether it is in kg or lb.');
  if (unit === 'lb' && THOUSAND_OR_DECIMAL.test(weight.text)) {
    throw badFile(
      `The mark in ${weight.text}, in row ${row.number}, could be for thousands or decimals. Leave out the thousands mark, or use two decimals at most.`,
    );
  }
  const multiplier = readNumber(row, 'multiplier', cellOf(row, 'multiplier')) || 1;
  return toKg(weight.value * multiplier, unit);
}

export function readReps(row: Row): number {
  return readNumber(row, 'rep count', cellOf(row, 'reps'));
}

/** How many sets a row stands for. Null where that cannot be read. */
export function readSetCount(row: Row): number | null {
  const cell = cellOf(row, 'setCount');
  const count = cell.trim() === '' ? 1 : parseNumber(cell);
  return Number.isInteger(count) && count >= 0 && count <= MAX_SETS_IN_ROW ? count : null;
}

/** An RPE that a set cannot hold, such as 5 or 8–9, is kept as a note. */
export function readEffort(row: Row): { rpe: number | null; notes: string[] } {
  const cell = cellOf(row, 'rpe').replace(/^\s*(@|RPE)/i, '');
  const value = parseNumber(cell);
  const rpe = rpeSchema.safeParse(value).data ?? null;
  const isBlank = value === 0 || plainName(cell) === '';
  return { rpe, notes: rpe !== null || isBlank ? [] : [`RPE ${excerpt(cell)}`] };
}

function readWeight(row: Row, cell: string, headingUnit: Unit | null): Weight {
  const [text = '', unit = ''] = cell.trim().split(TRAILING_UNIT);
  return {
    text: text.trim(),
    value: readNumber(row, 'weight', text),
    unit: readUnit(row, unit) ?? headingUnit,
  };
}

function readNumber(row: Row, what: string, cell: string): number {
  const value = parseNumber(cell);
  if (Number.isNaN(value)) throw unreadableCell(row.number, what, cell);
  return value;
}

/** Zero for a blank cell, and NaN for one that holds no number. */
function parseNumber(cell: string): number {
  const text = cell.normalize('NFKC').trim();
  return text === '' || NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function readUnit(row: Row, cell: string): Unit | undefined {
  if (cell.trim() === '') return undefined;
  const unit = unitSchema.options.find((option) => UNIT_NAMES[option].includes(plainName(cell)));
  if (!unit) throw unreadableCell(row.number, 'unit', cell);
  return unit;
}

function decimalsOf(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}
