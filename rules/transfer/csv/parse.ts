import { parse } from 'papaparse';
import { Refusal } from '@/rules/refusal';
import type { Steps } from '@/rules/steps';
import { checkRowCount } from '@/rules/transfer/limits';
import { looksLikeDate } from './dates';
import { unguardText } from './write';

export interface Line {
  /** The row's number in a spreadsheet. */
  number: number;
  cells: string[];
}

/** The comma is last because it also turns up in numbers and dates, and so loses a tie. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 40;
const SAMPLE_LENGTH = 32 * 1024;
const SLICE_LENGTH = 16 * 1024;
const MAX_ROW_LENGTH = 512 * 1024;

/** Papaparse's own guess is misled by title rows and decimal commas. */
function guessDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(tidy(sample, delimiter), { delimiter, preview: SAMPLE_ROWS });
    const divided = data.filter((cells) => cells.length > 1);
    return divided.length + 2 * divided.filter((cells) => cells.some(looksLikeDate)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** Papaparse takes one kind of line end, and no space before an opening quote. */
function tidy(text: string, delimiter: string): string {
  const quoted = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*(?:"|$))`, 'g');
  const lines = text.replace(/^\uFEFF/, '').replace(/\r\n|\r(?!$)/g, '\n');
  return lines.includes(' "') ? lines.replace(quoted, '$1$2') : lines;
}

function checkLength(text: string): void {
  const lineEnd = text.includes('\n') ? '\n' : '\r';
  // The header is not counted.
  for (let rows = 0, at = text.indexOf(lineEnd); at >= 0; at = text.indexOf(lineEnd, at + 1)) {
    checkRowCount(rows++);
  }
}

function unclosedQuote(row: number): Refusal {
  return new Refusal(`Row ${row} has a quotation mark that is never closed. Correct it first.`);
}

/** The rows that hold anything, with their cells trimmed. */
export function* parseCsv(text: string): Steps<Line[]> {
  checkLength(text);
  const delimiter = guessDelimiter(text);
  const lines: Line[] = [];
  let number = 0;
  let rest = '';
  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    yield start / text.length;
    if (rest.length > MAX_ROW_LENGTH) throw unclosedQuote(number + 1);
    const slice = tidy(rest + text.slice(start, start + SLICE_LENGTH), delimiter);
    const rows: { cells: string[]; faulty: boolean; end: number }[] = [];
    parse<string[]>(slice, {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }) =>
        rows.push({ cells: data, faulty: errors.length > 0, end: meta.cursor }),
    });
    // The last row may go on in the next slice.
    if (start + SLICE_LENGTH < text.length) rows.pop();
    rest = slice.slice(rows.at(-1)?.end ?? 0);
    for (const row of rows) {
      number++;
      const cells = row.cells.map((cell) => unguardText(cell.trim()));
      if (row.faulty && cells.some((cell) => cell.includes('\n'))) throw unclosedQuote(number);
      if (cells.some(Boolean)) lines.push({ number, cells });
    }
  }
  return lines;
}
