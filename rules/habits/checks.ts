import { slotKey } from '@/rules/agenda/schema';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { latestDay, reaches, Summary } from '@/rules/records/summary';
import { oneAStep, type Steps } from '@/rules/steps';
import {
  dateOf,
  type Day,
  dayInMonth,
  fromMonthNumber,
  isDay,
  LAST_DAY,
  type Month,
  monthAt,
  monthLength,
  monthOf,
  monthStart,
  toDayNumber,
  toMonthNumber,
} from '@/rules/time/days';
import type { Habit, HabitCheck } from './schema';

type Checks = Records['habitChecks'];

/** What a day holds in an array of marks; 0 is nothing. */
export const DONE = 1;
export const SKIPPED = 2;
export const SLIPPED = 3;
/** An amount that earns no tick. */
const COUNTED = 4;

/** What a habit holds for each day number from `from` on. */
export interface Log {
  from: number;
  marks: Uint8Array;
  /** Absent where there are none. A skipped day's is left out. */
  amounts?: Float64Array;
}

const ZERO = '0'.charCodeAt(0);

/** For each habit, what each date of one month holds. */
const indexMonth = memoize((checks: readonly HabitCheck[]) => {
  const index = new Map<string, Omit<Log, 'from'>>();
  for (let i = 0; i < checks.length; i++) {
    const { habitId, date, done, skipped, slipped, amount } = checks[i]!;
    let log = index.get(habitId);
    if (!log) index.set(habitId, (log = { marks: new Uint8Array(31) }));
    // Every check passes here, so its date is read without making a string.
    const at = (date.charCodeAt(8) - ZERO) * 10 + date.charCodeAt(9) - ZERO - 1;
    log.marks[at] = done ? DONE : skipped ? SKIPPED : slipped ? SLIPPED : amount ? COUNTED : 0;
    if (amount && !skipped) (log.amounts ??= new Float64Array(31))[at] = amount;
  }
  return index;
});

/** For a long new history, which the first look at a habit would otherwise index all at once. */
export function indexChecks(checks: Checks): Steps<unknown> {
  return oneAStep(checks.batches(), indexMonth);
}

function logIn(records: Records, habitId: string, month: Month): Omit<Log, 'from'> | undefined {
  return indexMonth(records.habitChecks.inMonth(month)).get(habitId);
}

export function checkOn(records: Records, habitId: string, day: Day): HabitCheck | undefined {
  return records.habitChecks.get(slotKey(day, habitId));
}

export function splitCheckKey(key: string): Pick<HabitCheck, 'habitId' | 'date'> {
  const [date = '', ...id] = key.split('|');
  if (!isDay(date)) throw new Error('This is not the key of a habit check.');
  return { date, habitId: id.join('|') };
}

/** Whether a check says what the user did, as a skip or a note does not. */
export function hasHappened({ done, slipped, amount }: Partial<HabitCheck> = {}): boolean {
  return !!(done || slipped || amount);
}

/** For an inclusive range of day numbers. */
export function logBetween(records: Records, habitId: string, from: number, to: number): Log {
  const marks = new Uint8Array(Math.max(0, to - from + 1));
  let amounts: Float64Array | undefined;
  let month = monthAt(from);
  for (let start = monthStart(month); start <= to; start += monthLength(month++)) {
    const found = logIn(records, habitId, fromMonthNumber(month));
    if (!found || from > to) continue;
    const first = Math.max(from, start);
    marks.set(found.marks.subarray(first - start, to - start + 1), first - from);
    if (!found.amounts) continue;
    amounts ??= new Float64Array(marks.length);
    amounts.set(found.amounts.subarray(first - start, to - start + 1), first - from);
  }
  return { from, marks, amounts };
}

const changedMonths = memoize((a: Checks) =>
  memoize((b: Checks) =>
    [...a.months(), ...b.months()].filter((month) => a.parts.get(month) !== b.parts.get(month)),
  ),
);

/** Whether two versions of the checks share every month up to that of `day`. */
export function sameChecksUpTo(a: Checks, b: Checks, day: Day): boolean {
  return a === b || changedMonths(a)(b).every((month) => month > monthOf(day));
}

const creationDays = memoize((habits: Records['habits']) => {
  const days = habits.all().map(({ id, createdAt }) => [id, createdAt] as const);
  return { byId: new Map(days), asText: days.sort().join() };
});

/** Of the habits that a month has checks for from before they were created, the latest creation. */
export const checkedBeforeCreation = new Summary(
  'habitChecks',
  (checks, { habits }) => {
    const { byId } = creationDays(habits);
    return latestDay(checks, ({ habitId, date }) => {
      const created = byId.get(habitId) ?? LAST_DAY;
      return date < created && created;
    });
  },
  { name: 'habits', basis: ({ habits }) => creationDays(habits).asText },
);

/** Spares a new habit a look at all the years before it. */
function mayHaveChecks(records: Records, habitId: string, month: Month): boolean {
  const created = creationDays(records.habits).byId.get(habitId);
  if (!created || month >= monthOf(created)) return true;
  return reaches(created)(checkedBeforeCreation.of(records, month));
}

/** The day number on which a habit's history starts: its creation or its first check. */
export function startOf(records: Records, { id, createdAt }: Habit): number {
  const created = toDayNumber(createdAt);
  const createdIn = monthOf(createdAt);
  for (const month of records.habitChecks.months()) {
    if (month > createdIn) break;
    if (!mayHaveChecks(records, id, month)) continue;
    const index =
      logIn(records, id, month)?.marks.findIndex((mark) => mark > 0 && mark !== SKIPPED) ?? -1;
    if (index >= 0) return Math.min(created, monthStart(toMonthNumber(month)) + index);
  }
  return created;
}

/** The latest day, up to `until`, that was done or had a slip. */
export function lastDayWith(
  records: Records,
  habitId: string,
  mark: typeof DONE | typeof SLIPPED,
  until = LAST_DAY,
): Day | undefined {
  for (const month of records.habitChecks.months().toReversed()) {
    if (month > monthOf(until) || !mayHaveChecks(records, habitId, month)) continue;
    const lastDate = month === monthOf(until) ? dateOf(until) : 31;
    const index = logIn(records, habitId, month)?.marks.lastIndexOf(mark, lastDate - 1) ?? -1;
    if (index >= 0) return dayInMonth(month, index + 1);
  }
  return undefined;
}
