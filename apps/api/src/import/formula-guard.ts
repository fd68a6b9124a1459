/** A formula's first character, a space that may hide one, or the guard itself. */
const NEEDS_GUARD = /^[=+\-@＝＋－＠\s']/;

/** A leading apostrophe keeps a spreadsheet from running a cell as a formula. */
export function addFormulaGuard(text: string): string {
  return NEEDS_GUARD.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(cell: string): string {
  const text = cell.slice(1);
  return cell.startsWith("'") && NEEDS_GUARD.test(text) ? text : cell;
}
