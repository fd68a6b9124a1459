import type { HttpException } from '@nestjs/common';

import { invalidFields } from '../../http/refusals';

/** Enough of a cell for the lifter to recognise it. */
const QUOTED_CHARACTERS = 40;

export function badFile(message: string): HttpException {
  return invalidFields({ file: message });
}

export function unreadableCell(row: number, what: string, cell: string): HttpException {
  return badFile(
    `The ${what} in row ${row}, “${excerpt(cell)}”, cannot be read. Correct it, or export the file again.`,
  );
}

export function excerpt(cell: string): string {
  return cell.trim().slice(0, QUOTED_CHARACTERS);
}
