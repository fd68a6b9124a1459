import { toKg, unitSchema, type Unit } from '@chalkline/shared';
import { minBy } from 'es-toolkit';

import { UNIT_NAMES } from './layouts';
import { plainName } from './names';
import { badFile, ImportError, unreadableCell } from './problems';
import { cellOf, type Row } from './rows';

const NUMBER = /^-?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** Only a load in pounds reaches the thousands, where a spreadsheet may add a mark. */
const THOUSAND_OR_DECIMAL = /^1[.,]\d{3}$/;

/** A spreadsheet's number format can write the unit into each cell. */
const TRAILING_UNIT = /(?<=\d\s?)(kgs?|lbs?)$/i;

/** In kilograms and in pounds alike. */
const SMALLEST_PLATE = 1.25;

interface Weight {
  /** As the file writes it. */
  figure: string;
  value: number;
  unit: Unit | null;
}

/** Zero where the row has no weight. A unit in the file outranks the one that the lifter gave. */
export function readWeightKg(row: Row, givenUnit: Unit | undefined): number {
  const weights = row.header.weights
    .map(({ index, unit }) => readWeight(row, row.cells[index] ?? '', unit))
    .filter(({ value }) => value !== 0);
  // Of one weight in both units, the typed figure is the one that plates make, or else the rounder.
  const loadable = weights.filter(({ value }) => value % SMALLEST_PLATE === 0);
  const weight = minBy(loadable.length > 0 ? loadable : weights, ({ value }) => decimalsOf(value));
  if (!weight) return 0;

  const unit = weight.unit ?? readUnit(row, cellOf(row, 'unit')) ?? givenUnit;
  if (!unit) throw new ImportError('unit', 'The file does not say whether it is in kg or lb.');
  if (unit === 'lb' && THOUSAND_OR_DECIMAL.test(weight.figure)) {
    throw badFile(
      `The mark in ${weight.figure}, in row ${row.number}, could be for thousands or decimals. Leave out the thousands mark, or use two decimals at most.`,
    );
  }
  return toKg(weight.value, unit);
}

export function readReps(row: Row): number {
  return readNumber(row, 'rep count', cellOf(row, 'reps'));
}

function readWeight(row: Row, cell: string, headingUnit: Unit | null): Weight {
  const [figure = '', unit = ''] = cell.trim().split(TRAILING_UNIT);
  return {
    figure: figure.trim(),
    value: readNumber(row, 'weight', figure),
    unit: readUnit(row, unit) ?? headingUnit,
  };
}

function readNumber(row: Row, what: string, cell: string): number {
  const text = cell.normalize('NFKC').trim();
  if (text === '') return 0;
  if (!NUMBER.test(text)) throw unreadableCell(row.number, what, cell);
  return Number(text.replace(',', '.'));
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
