import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as otherWork } from 'node:timers/promises';

import { CsvError, parse, type Info, type Options } from 'csv-parse';

import { readHeader, type Header } from './header';
import type { Column } from './layouts';
import { badFile } from './problems';

const DELIMITERS = [',', ';', '\t'];

/** Room for a title and some lines of remarks above the headings. */
const HEADER_WITHIN_BYTES = 4096;

/** A few milliseconds of parsing, after which other requests get their turn. */
const CHUNK_BYTES = 16 * 1024;

const CSV_OPTIONS: Options = {
  bom: true,
  info: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
};

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  header: Header;
}

/** Empty where the file has no such column. */
export function cellOf({ cells, header }: Row, column: Column): string {
  const index = header.columns.get(column);
  return index === undefined ? '' : (cells[index] ?? '');
}

/** The rows below the headings. */
export async function* readRows(file: Buffer): AsyncGenerator<Row> {
  const { delimiter, linesAbove, start } = findTable(file);
  const parser = parse({ ...CSV_OPTIONS, delimiter });
  const rowNumber = (info: Info): number => linesAbove + info.empty_lines + info.records;
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    inChunks(file.subarray(start)),
  ).pipe(parser);

  let header: Header | undefined;
  try {
    for await (const { record: cells, info } of records) {
      if (header) yield { number: rowNumber(info), cells, header };
      else header = requireHeader(cells);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badFile(
      `A quotation mark in row ${rowNumber(parser.info) + 1} is never closed. The file may be cut short: export it again.`,
    );
  }
}

const UNKNOWN_LAYOUT = 'This is not a CSV export from Strong, Hevy, FitNotes or Chalkline.';

function findTable(file: Buffer): { delimiter: string; linesAbove: number; start: number } {
  if (file.length === 0) throw badFile('The file is empty.');
  if (!isUtf8(file)) {
    throw badFile('The file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.');
  }

  const lines = file.toString('utf8', 0, HEADER_WITHIN_BYTES).split(/\r\n|\n|\r/);
  // The last line of a longer file is cut off, and could go on for megabytes.
  if (file.length > HEADER_WITHIN_BYTES) lines.pop();
  for (const [linesAbove, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(
      (mark) => line.includes(mark) && readHeader(line.split(mark)),
    );
    if (delimiter) return { delimiter, linesAbove, start: file.indexOf(line) };
  }
  throw badFile(UNKNOWN_LAYOUT);
}

function requireHeader(cells: string[]): Header {
  const header = readHeader(cells);
  if (!header) throw badFile(UNKNOWN_LAYOUT);
  const [missing] = header.missing;
  if (missing) throw badFile(`No ${missing} column was found. ${UNKNOWN_LAYOUT}`);
  return header;
}

async function* inChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await otherWork();
  }
}
