/** Enough of a cell for the lifter to recognise it. */
const QUOTED_CHARACTERS = 40;

/** Why a file cannot be imported, in words for the lifter. `field` is what they have to change. */
export class ImportError extends Error {
  constructor(
    readonly field: 'file' | 'unit',
    message: string,
  ) {
    super(message);
  }
}

export function badFile(message: string): ImportError {
  return new ImportError('file', message);
}

export function unreadableCell(row: number, what: string, cell: string): ImportError {
  return badFile(
    `The ${what} in row ${row}, “${excerpt(cell)}”, cannot be read. Correct it, or export the file again.`,
  );
}

export function misplacedCells(row: number, count: 'more' | 'fewer'): ImportError {
  return badFile(
    `Row ${row} has ${count} cells than there are headings. Look there for a stray comma or quotation mark.`,
  );
}

export function excerpt(cell: string): string {
  return cell
    .trim()
    .slice(0, QUOTED_CHARACTERS)
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ');
}
