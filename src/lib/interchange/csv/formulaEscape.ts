/** Text that a spreadsheet would evaluate, or that looks already escaped. A negative number is left alone. */
export const FORMULA_START = /^(?!-\d+(?:\.\d+)?$)'*[=+\-@\t\r]/;

/** Removes the apostrophe that the export puts before a cell that matches `FORMULA_START`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
