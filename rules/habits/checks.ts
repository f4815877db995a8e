import { type OccurrenceState, slotKey } from '@/rules/agenda/schema';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import {
  type Day,
  dayInMonth,
  fromMonthNumber,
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

const ZERO = '0'.charCodeAt(0);

/** For each habit, the mark of each date of one month. */
const indexMonth = memoize((checks: readonly HabitCheck[]) => {
  const index = new Map<string, Uint8Array>();
  for (let i = 0; i < checks.length; i++) {
    const { habitId, date, done, skipped } = checks[i]!;
    let marks = index.get(habitId);
    if (!marks) index.set(habitId, (marks = new Uint8Array(31)));
    // Every check passes here, so its date is read without making a string.
    const dayOfMonth = (date.charCodeAt(8) - ZERO) * 10 + date.charCodeAt(9) - ZERO;
    marks[dayOfMonth - 1] = done ? DONE : skipped ? SKIPPED : 0;
  }
  return index;
});

function marksIn(records: Records, habitId: string, month: Month): Uint8Array | undefined {
  return indexMonth(records.habitChecks.inMonth(month)).get(habitId);
}

export function checkStateOn(records: Records, habitId: string, day: Day): OccurrenceState {
  const check = records.habitChecks.get(slotKey(day, habitId));
  return check?.done ? 'done' : check?.skipped ? 'skipped' : 'open';
}

/** One mark for each day number of an inclusive range. */
export function marksBetween(
  records: Records,
  habitId: string,
  from: number,
  to: number,
): Uint8Array {
  const marks = new Uint8Array(Math.max(0, to - from + 1));
  let month = monthAt(from);
  for (let start = monthStart(month); start <= to; start += monthLength(month++)) {
    const found = marksIn(records, habitId, fromMonthNumber(month));
    if (!found) continue;
    const first = Math.max(from, start);
    marks.set(found.subarray(first - start, to - start + 1), first - from);
  }
  return marks;
}

const changedMonths = memoize((a: Checks) =>
  memoize((b: Checks) =>
    [...a.months(), ...b.months()].filter((month) => a.inMonth(month) !== b.inMonth(month)),
  ),
);

/** Whether two versions of the checks share every month up to that of `day`. */
export function sameChecksUpTo(a: Checks, b: Checks, day: Day): boolean {
  return a === b || changedMonths(a)(b).every((month) => month > monthOf(day));
}

export function countMarks(marks: Uint8Array, mark: typeof DONE | typeof SKIPPED): number {
  let count = 0;
  for (let i = 0; i < marks.length; i++) if (marks[i] === mark) count++;
  return count;
}

/** The day number on which a habit's history starts: its creation or its first check. */
export function startOf(records: Records, { id, createdAt }: Habit): number {
  const created = toDayNumber(createdAt);
  const createdIn = monthOf(createdAt);
  for (const month of records.habitChecks.months()) {
    if (month > createdIn) break;
    const index = marksIn(records, id, month)?.indexOf(DONE) ?? -1;
    if (index >= 0) return Math.min(created, monthStart(toMonthNumber(month)) + index);
  }
  return created;
}

export function lastDoneDay(records: Records, habitId: string): Day | undefined {
  for (const month of records.habitChecks.months().toReversed()) {
    const index = marksIn(records, habitId, month)?.lastIndexOf(DONE) ?? -1;
    if (index >= 0) return dayInMonth(month, index + 1);
  }
  return undefined;
}
