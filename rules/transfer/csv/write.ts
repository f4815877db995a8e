import { unparse } from 'papaparse';
import type { DecimalMark } from '@/rules/decimals';

/** Text that a spreadsheet would run. Apostrophes before it count, so that guarding can be undone. */
const FORMULA = /^'*\s*[=+\-@]/;

/** Without it, Excel does not read a CSV file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
export function writeRows(rows: string[][], mark: DecimalMark): string {
  if (rows.length === 0) return '';
  // Papaparse puts an empty text through all its tests, and null through none.
  const cells = rows.map((row) => row.map((cell) => cell || null));
  const text = unparse(cells, {
    delimiter: mark === ',' ? ';' : ',',
    escapeFormulae: FORMULA,
    // A spreadsheet that expects another delimiter must not find a formula after it.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
  });
  // Joining makes one flat string of its thousands of pieces, which frees them.
  return [text, ''].join('\r\n');
}

/** Takes off the apostrophe that keeps a spreadsheet from running a text. */
export function unguardText(cell: string): string {
  return cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;
}
