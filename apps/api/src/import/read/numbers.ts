import { toKg, unitSchema, type Unit } from '@chalkline/shared';
import { minBy } from 'es-toolkit';

import { invalidFields } from '../../http/refusals';
import { UNIT_NAMES } from './layouts';
import { plainName } from './names';
import { badFile, unreadableCell } from './problems';
import { cellOf, type Row } from './rows';

const NUMBER = /^-?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** Only a load in pounds reaches the thousands, where a spreadsheet may add a mark. */
const THOUSAND_OR_DECIMAL = /^1[.,]\d{3}$/;

/** Zero where the row has no weight. A unit in the file outranks the one that the lifter gave. */
export function readWeightKg(row: Row, givenUnit: Unit | undefined): number {
  const weights = row.header.weights
    .map(({ index, unit }) => ({ unit, value: readNumber(row, 'weight', row.cells[index]) }))
    .filter(({ value }) => value !== 0);
  // Of one weight in both units, the figure with fewer decimals is the one that was typed.
  const weight = minBy(weights, ({ value }) => decimalsOf(value));
  if (!weight) return 0;

  const unit = weight.unit ?? readUnit(row) ?? givenUnit;
  if (!unit) throw invalidFields({ unit: 'The file does not say whether it is in kg or lb.' });
  return toKg(weight.value, unit);
}

export function readReps(row: Row): number {
  return readNumber(row, 'rep count', cellOf(row, 'reps'));
}

function readNumber(row: Row, what: string, cell = ''): number {
  const text = cell.normalize('NFKC').trim();
  if (text === '') return 0;
  if (!NUMBER.test(text)) throw unreadableCell(row.number, what, cell);
  if (THOUSAND_OR_DECIMAL.test(text)) {
    throw badFile(
      `The mark in ${text}, in row ${row.number}, could be for thousands or decimals. Leave out the thousands mark, or use two decimals at most.`,
    );
  }
  return Number(text.replace(',', '.'));
}

function readUnit(row: Row): Unit | undefined {
  const cell = cellOf(row, 'unit');
  if (cell.trim() === '') return undefined;
  const unit = unitSchema.options.find((option) => UNIT_NAMES[option].includes(plainName(cell)));
  if (!unit) throw unreadableCell(row.number, 'unit', cell);
  return unit;
}

function decimalsOf(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}
