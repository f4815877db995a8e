import { Refusal } from '@/rules/refusal';
import type { Steps } from '@/rules/steps';
import { canBeDate, looksLikeDate } from './dates';
import { EXPENSE_ROLES } from './expenses/roles';
import { type Line, parseCsv } from './parse';
import { headerWords, isNumeric, SITTING } from './roles';
import { VITAL_ROLES } from './vitals/roles';

export interface Column {
  /** Empty where the file gives none. */
  header: string;
  /** The "pm" of "PM Pulse". */
  sitting: string;
  /** Some of its different values. */
  samples: string[];
}

/** The table in a CSV file, without whatever stands above it. */
export interface Sheet {
  columns: Column[];
  /** How many cells a row may have. A tracker's raw figures can run on past the `columns`. */
  width: number;
  lines: Line[];
  /** Rows of data above the header. */
  above: Line[];
}

const MAX_COLUMNS = 200;
const MAX_TITLE_ROWS = 40;
const SAMPLED_ROWS = 200;
const SAMPLES = 12;
const NOTHING = /^(null|none|nil|n\/?a|nan|undefined|[-–—]*)$/i;
const ALL_ROLES = [...Object.values(EXPENSE_ROLES), ...Object.values(VITAL_ROLES)];

/** Empty, or one of the words that programs write for that. */
export function isBlank(cell: string): boolean {
  return NOTHING.test(cell);
}

function holdsData({ cells }: Line): boolean {
  return cells.some(looksLikeDate) && cells.some((cell) => isNumeric(cell) && !looksLikeDate(cell));
}

function cannotBeHeader({ cells }: Line): boolean {
  return cells.some((cell) => canBeDate(cell) || /^-?\d+[.,]\d+$/.test(cell));
}

function knownHeaders(line: Line): number {
  if (cannotBeHeader(line)) return 0;
  return [...new Set(line.cells.slice(0, MAX_COLUMNS).map(headerWords))].filter((words) =>
    ALL_ROLES.some(({ headers }) => headers.some((pattern) => pattern.test(words))),
  ).length;
}

/** The row that names the most columns we know or, failing that, the one above the first data. */
function findTable(lines: Line[]): { headers: string[]; start: number } {
  const top = lines.slice(0, MAX_TITLE_ROWS);
  const data = top.map(holdsData);
  // A statement's opening balance is a lone row of data above the header.
  const settledAt = data.findIndex((_, i) => data[i] && data[i + 1] && data[i + 2]);
  const scores = top.slice(0, settledAt < 0 ? undefined : settledAt).map(knownHeaders);
  const best = Math.max(...scores);
  const index = scores.indexOf(best);
  if (best >= 2) return { headers: top[index]!.cells, start: index + 1 };
  const firstFigures = top.findIndex(
    (line) => line.cells.filter(Boolean).length > 1 && cannotBeHeader(line),
  );
  const start = [data.indexOf(true), firstFigures].find((i) => i >= 0) ?? 1;
  const above = top[start - 1]?.cells ?? [];
  return { headers: above.filter(Boolean).length > 1 ? above : [], start };
}

export function* readSheet(text: string): Steps<Sheet> {
  const all = yield* parseCsv(text);
  const { headers, start } = findTable(all);
  yield;
  const below = all[start]?.cells ?? [];
  const units = below.some((cell) => /\d/.test(cell)) ? [] : below;
  const lines = all.slice(units.length > 0 ? start + 1 : start);
  const stride = Math.ceil(lines.length / SAMPLED_ROWS);
  const sampled = lines.filter((_, i) => i % stride === 0);
  const width = headers.length || Math.max(0, ...sampled.map(({ cells }) => cells.length));
  if (width < 2) throw new Refusal('This file holds no table with dates and figures.');
  if (lines.length === 0) throw new Refusal('This file has column names, but no rows under them.');
  const columns = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, i) => {
    const [header = '', unit = ''] = [headers[i], units[i]];
    // A column that few rows fill must not pass for empty.
    const first = lines.find(({ cells }) => cells[i] && !isBlank(cells[i])) ?? [];
    const values = new Set(sampled.concat(first).map(({ cells }) => cells[i] ?? ''));
    return {
      header: isBlank(unit) || unit === header ? header : `${header} (${unit})`,
      sitting: headerWords(`${header} ${unit}`).match(SITTING)?.join() ?? '',
      samples: [...values].filter((cell) => !isBlank(cell)).slice(0, SAMPLES),
    };
  });
  const above = all.slice(0, start).filter(holdsData);
  return { columns, width, lines, above };
}
