import { readNumber } from '@/rules/decimals';
import { Refusal } from '@/rules/refusal';
import { eachInSteps, mapInSteps, type Steps, within } from '@/rules/steps';
import { splitNumber } from '@/rules/transfer/csv/numbers';
import { type Line, parseCsv } from '@/rules/transfer/csv/parse';
import { checkRowCount } from '@/rules/transfer/limits';

interface TextFile {
  path: string;
  text: string;
}

export interface LoopEntry {
  date: string;
  value: string;
  note: string;
}

/** A habit as Loop's export has it: due `times` in every `days`. */
export interface LoopHabit {
  position: number;
  name: string;
  color: string;
  archived: boolean;
  times: number;
  days: number;
  /** Only a measured habit has one, and only in newer exports. */
  target?: { amount: number | null; unit: string; atMost: boolean };
  entries: LoopEntry[];
}

const HABIT_LIST = /(^|[/\\])Habits\.csv$/i;
const HISTORY = /^(?:(\d+)[^/\\]*[/\\])?Checkmarks\.csv$/i;
const COMBINED = 0;
/** One version of Loop wrote each value in the combined file this way. */
const WRAPPED_VALUE = /Entry\(timestamp=[\d-]+, value=(-?\d+)\)/g;
const MAX_HABITS = 1000;

export function isLoopExport(files: { path: string }[]): boolean {
  return files.some(({ path }) => HABIT_LIST.test(path));
}

export function readLoopNumber(text: string): number | null {
  const number = splitNumber(text);
  return number?.label === ''
    ? readNumber(`${number.negative ? '-' : ''}${number.digits}`, '.')
    : null;
}

function lettersOf(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z]/g, '');
}

function readHabitList(lines: Line[]): Omit<LoopHabit, 'entries'>[] {
  const start = lines.findIndex(({ cells }) =>
    ['position', 'name'].every((header) => cells.map(lettersOf).includes(header)),
  );
  const headers = lines[start]?.cells.map(lettersOf);
  if (!headers) throw new Refusal('Habits.csv in this ZIP lacks its Position or Name column.');
  const rows = lines.slice(start + 1);
  if (rows.length > MAX_HABITS) throw new Refusal(`This ZIP has more than ${MAX_HABITS} habits.`);
  return rows.map(({ cells }) => {
    const cell = (...names: string[]): string =>
      cells[headers.findIndex((header) => names.includes(header))] ?? '';
    const number = (...names: string[]): number | null => readLoopNumber(cell(...names));
    const measured = /^(numerical|1)$/i.test(cell('type'));
    const atMost = /most|1/i.test(cell('targettype'));
    return {
      position: Number(cell('position')),
      name: cell('name'),
      color: cell('color'),
      archived: /^(true|1)$/i.test(cell('archived')),
      times: Math.round(number('frequencynumerator', 'numrepetitions') ?? 1),
      days: Math.round(number('frequencydenominator', 'interval') ?? 1),
      target: measured ? { amount: number('targetvalue'), unit: cell('unit'), atMost } : undefined,
    };
  });
}

/** The older layout has no header. */
function splitHeader(lines: Line[]): { headers: string[]; rows: Line[] } {
  const index = lines.findIndex(({ cells }) => cells.some((cell) => /^date$/i.test(cell)));
  return { headers: lines[index]?.cells ?? ['Date', 'Value'], rows: lines.slice(index + 1) };
}

function* entriesIn(lines: Line[], valueColumn?: number): Steps<LoopEntry[]> {
  const { headers, rows } = splitHeader(lines);
  const [dates, values, notes] = ['date', 'value', 'notes'].map((name) =>
    headers.map(lettersOf).indexOf(name),
  );
  const entries: LoopEntry[] = [];
  yield* eachInSteps(rows, ({ cells }) => {
    const [date = '', value] = [cells[dates!], cells[valueColumn ?? values!]];
    const note = (valueColumn === undefined && cells[notes!]) || '';
    if (value && /\d/.test(date)) entries.push({ date, value, note });
  });
  return entries;
}

/** Loop does not quote the names in the combined file, so a comma in one shifts the header. */
function combinedColumn(lines: Line[], names: string[], index: number): number {
  const { headers, rows } = splitHeader(lines);
  const width = rows[0]?.cells.filter(Boolean).length;
  const named = headers.filter(Boolean).length === width && new Set(names).size === names.length;
  if (named) return headers.indexOf(names[index]!);
  return width === names.length + 1 ? index + 1 : -1;
}

/** A habit's history is in the folder with its number or, failing that, in the combined file. */
export function* readLoopExport(files: TextFile[]): Steps<LoopHabit[]> {
  const list = files.find(({ path }) => HABIT_LIST.test(path))!;
  const root = list.path.slice(0, -'Habits.csv'.length);
  const histories = new Map<number, string>();
  for (const { path, text } of files) {
    const match = path.startsWith(root) && HISTORY.exec(path.slice(root.length));
    if (match && /\d/.test(text)) histories.set(Number(match[1] ?? COMBINED), text);
  }
  const habits = readHabitList(yield* within(0, 0, parseCsv(list.text)));
  const needsCombined = habits.some(({ position }) => !histories.has(position));
  const combinedText = (needsCombined && histories.get(COMBINED)) || '';
  const combined = yield* within(0, 0.2, parseCsv(combinedText.replace(WRAPPED_VALUE, '$1')));

  const names = habits.map(({ name }) => name);
  let rows = 0;
  function* withHistory(habit: Omit<LoopHabit, 'entries'>): Steps<LoopHabit> {
    const own = habit.position === COMBINED ? '' : histories.get(habit.position);
    const entries = yield* own === undefined
      ? entriesIn(combined, combinedColumn(combined, names, habits.indexOf(habit)))
      : entriesIn(yield* within(0, 0, parseCsv(own)));
    checkRowCount((rows += entries.length));
    return { ...habit, entries };
  }
  return yield* within(0.2, 1, mapInSteps(habits, withHistory));
}
