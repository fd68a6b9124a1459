import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as otherWork } from 'node:timers/promises';

import { formatValue } from '@chalkline/shared';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { isEqual } from 'es-toolkit';

import type { Column } from './columns';
import { readHeader, type Header } from './header';
import { badFile } from './problems';

const DELIMITERS = [',', ';', '\t'];

/** Room for a title and some lines of remarks above the headings. */
const HEADER_WITHIN_LINES = 30;

/** Both are far past any real export, and cap the work that an odd file can cause. */
const MAX_LINES = 500_000;
const MAX_LINE_LENGTH = 100_000;

/** A millisecond of parsing, after which other requests get their turn. */
const CHUNK_BYTES = 4096;

const CSV_OPTIONS: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

const UNKNOWN_LAYOUT =
  'This is not a CSV export from Strong, Hevy, FitNotes, Fitbod or Chalkline. A sheet of your own needs the headings Date, Exercise, Weight and Reps.';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  header: Header;
}

/** Empty where the file has no such column. */
export function cellOf({ cells, header }: Row, column: Column): string {
  const [index] = header.columns[column];
  return index === undefined ? '' : (cells[index] ?? '');
}

/** The cells that are not blank, of a column that a file may have more than once. */
export function cellsOf({ cells, header }: Row, column: Column): string[] {
  return header.columns[column].map((index) => cells[index] ?? '').filter((cell) => cell.trim());
}

/** The rows below the headings. */
export async function* readRows(file: Buffer): AsyncGenerator<Row> {
  let header: Header | undefined;
  for await (const { number, cells } of readTable(file)) {
    if (!header) {
      header = requireHeader(cells);
    } else if (cells[0] !== header.headings[0] || cells[0] === '') {
      yield { number, cells, header };
    } else if (!isEqual(cells, header.headings)) {
      // Two exports were pasted together, and the second may well be in another unit.
      throw badFile(`Row ${number} starts a table with other headings. Import each on its own.`);
    }
  }
}

/** The headings and every row below them. */
async function* readTable(file: Buffer): AsyncGenerator<Omit<Row, 'header'>> {
  const { delimiter, linesAbove, start } = findTable(file);
  const parser = parse({ ...CSV_OPTIONS, delimiter });
  const records: AsyncIterable<string[]> = Readable.from(inChunks(file, start)).pipe(parser);

  let number = linesAbove;
  try {
    for await (const cells of records) yield { number: ++number, cells: unfold(cells, delimiter) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The parser runs ahead of the loop, so only its own count is right here.
    const row = linesAbove + parser.info.records + 1;
    throw badFile(
      `A quotation mark in row ${row} is never closed. The file may be cut short: export it again.`,
    );
  }
}

/** A spreadsheet that expects another delimiter puts each line in one cell, and saves it quoted. */
function unfold(cells: string[], delimiter: string): string[] {
  const [line = ''] = cells;
  if (cells.length > 1 || !line.includes(delimiter)) return cells;
  const [unfolded] = parseText(line, { delimiter, skip_records_with_error: true });
  return unfolded ?? cells;
}

function findTable(file: Buffer): { delimiter: string; linesAbove: number; start: number } {
  const lines = readLines(file);
  for (const [linesAbove, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    const delimiter = DELIMITERS.find((mark) => readHeader(line.split(mark)));
    if (delimiter) return { delimiter, linesAbove, start: file.indexOf(line) };
  }
  throw badFile(UNKNOWN_LAYOUT);
}

function readLines(file: Buffer): string[] {
  if (file.length === 0) throw badFile('The file is empty.');
  if (!isUtf8(file)) {
    throw badFile('The file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.');
  }
  const lines = file.toString().split(/\r\n|\n|\r/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) {
    throw badFile(`The file has over ${formatValue(MAX_LINES)} lines.`);
  }
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw badFile(`The file has a line of over ${formatValue(MAX_LINE_LENGTH)} characters.`);
  }
  return lines;
}

function requireHeader(cells: string[]): Header {
  const header = readHeader(cells);
  if (!header) throw badFile(UNKNOWN_LAYOUT);
  const [missing] = header.missing;
  if (missing) throw badFile(`No ${missing} column was found. ${UNKNOWN_LAYOUT}`);
  return header;
}

async function* inChunks(bytes: Buffer, from: number): AsyncGenerator<Buffer> {
  for (let start = from; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await otherWork();
  }
}
