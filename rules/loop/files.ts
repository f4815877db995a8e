import { type Line, parseCsv } from '@/rules/csv/parse';
import { readNumber } from '@/rules/decimals';
import { Refusal } from '@/rules/refusal';
import type { Steps } from '@/rules/transfer/importPlan';
import { checkRowCount } from '@/rules/transfer/limits';
import { mapInSteps, within } from '@/rules/transfer/steps';
import type { TextFile } from '@/rules/transfer/zip';

export interface LoopEntry {
  date: string;
  value: string;
  hasNote: boolean;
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
  target?: { amount: number; atMost: boolean };
  entries: LoopEntry[];
}

const HABIT_LIST = /(^|[/\\])Habits\.csv$/i;
const HISTORY = /^(?:(\d+)[^/\\]*[/\\])?Checkmarks\.csv$/i;
const COMBINED = 0;
const MAX_HABITS = 1000;

export function isLoopExport(files: TextFile[]): boolean {
  return files.some(({ path }) => HABIT_LIST.test(path));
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
    const number = (...names: string[]): number | null => readNumber(cell(...names), '.');
    const amount = /^(numerical|1)$/i.test(cell('type')) ? number('targetvalue') : null;
    return {
      position: Number(cell('position')),
      name: cell('name'),
      color: cell('color'),
      archived: /^(true|1)$/i.test(cell('archived')),
      times: Math.round(number('frequencynumerator', 'numrepetitions') ?? 1),
      days: Math.round(number('frequencydenominator', 'interval') ?? 1),
      target: amount === null ? undefined : { amount, atMost: /most|1/i.test(cell('targettype')) },
    };
  });
}

/** Titles and headers have no figure in their date column, or nothing beside it. */
function entriesIn(lines: Line[], valueColumn: number, noteColumn = -1): LoopEntry[] {
  const start = lines.findIndex(isHeader) + 1;
  return lines.slice(start).flatMap(({ cells }) => {
    const [date = '', value] = [cells[0], cells[valueColumn]];
    return value && /\d/.test(date) ? { date, value, hasNote: !!cells[noteColumn] } : [];
  });
}

function isHeader({ cells }: Line): boolean {
  return /^date$/i.test(cells[0] ?? '');
}

/** Loop does not quote the names in the combined file, so a comma in one shifts the header. */
function combinedColumn(lines: Line[], name: string, index: number, habitCount: number): number {
  const values = lines.at(-1)?.cells.filter(Boolean).length ?? 0;
  if (values === habitCount + 1) return index + 1;
  const names = lines.find(isHeader)?.cells.filter(Boolean) ?? [];
  return names.length === values ? names.indexOf(name, 1) : -1;
}

/** A habit's history is in the folder with its number or, failing that, in the combined file. */
export function* readLoopExport(files: TextFile[]): Steps<LoopHabit[]> {
  const list = files.find(({ path }) => HABIT_LIST.test(path))!;
  const root = list.path.slice(0, -'Habits.csv'.length);
  const histories = new Map<number, string>();
  for (const { path, text } of files) {
    const match = path.startsWith(root) && HISTORY.exec(path.slice(root.length));
    if (match) histories.set(Number(match[1] ?? COMBINED), text);
  }
  const habits = readHabitList(yield* within(0, 0, parseCsv(list.text)));
  const needsCombined = habits.some(({ position }) => !histories.has(position));
  const combinedText = (needsCombined && histories.get(COMBINED)) || '';
  const combined = yield* within(0, 0.2, parseCsv(combinedText));

  let rows = 0;
  function* withHistory(habit: Omit<LoopHabit, 'entries'>): Steps<LoopHabit> {
    const own = habit.position === COMBINED ? '' : histories.get(habit.position);
    const entries =
      own === undefined
        ? entriesIn(
            combined,
            combinedColumn(combined, habit.name, habits.indexOf(habit), habits.length),
          )
        : entriesIn(yield* parseCsv(own), 1, 2);
    checkRowCount((rows += entries.length));
    return { ...habit, entries };
  }
  return yield* within(0.2, 1, mapInSteps(habits, withHistory));
}
