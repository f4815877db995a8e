import { groupBy } from '@/rules/groupBy';
import { earnsTick, roundAmount } from '@/rules/habits/kinds';
import { type Goal, MAX_HABIT_AMOUNT } from '@/rules/habits/schema';
import { type Day, eachDay, endOfMonth, startOfMonth, startOfWeek } from '@/rules/time/days';
import { type LoopHabit, readLoopNumber } from './files';

/** A `free` day is one on which the habit's frequency asked for nothing. */
type Mark = 'done' | 'skipped' | 'free';
export type Marks = Map<Day, Mark>;

const UNKNOWN = -1;
const SKIP = 3;
const CODES = ['NO', 'YES_AUTO', 'YES_MANUAL', 'SKIP'];
const MARK_OF_CODE = [undefined, 'free', 'done', 'skipped'] as const;
/** Loop stores a measured amount in thousandths. */
const SCALE = 1000;

export function readLoopValue(text: string): number | undefined {
  const word = text.toUpperCase();
  if (word === 'UNKNOWN') return UNKNOWN;
  if (CODES.includes(word)) return CODES.indexOf(word);
  const value = readLoopNumber(text);
  return value !== null && Number.isInteger(value) && value <= MAX_HABIT_AMOUNT * SCALE
    ? value
    : undefined;
}

/** Older exports do not say which habits are measured, but their values show it. */
export function isMeasured({ target }: LoopHabit, values: Map<Day, number>): boolean {
  return !!target || [...values.values()].some((value) => value > SKIP);
}

export function tickedMarks(values: Map<Day, number>): Marks {
  const marks: Marks = new Map();
  values.forEach((value, day) => {
    const mark = MARK_OF_CODE[value];
    if (mark) marks.set(day, mark);
  });
  return marks;
}

export function amountsOf(values: Map<Day, number>): Map<Day, number> {
  return new Map(
    [...values].flatMap(([day, value]) =>
      value > 0 && value !== SKIP ? [[day, value / SCALE]] : [],
    ),
  );
}

export function measuredMarks(goal: Goal, values: Map<Day, number>): Marks {
  const marks: Marks = new Map();
  values.forEach((value, day) => {
    if (value === SKIP) marks.set(day, 'skipped');
    else if (earnsTick(goal, value / SCALE)) marks.set(day, 'done');
  });
  return marks;
}

/** In a month that met a monthly target, or still can, days with an amount are done and the rest free. */
export function monthlyMarks(
  { amount, atMost }: Goal,
  amounts: Map<Day, number>,
  today: Day,
): Marks {
  const marks: Marks = new Map();
  const months = groupBy([...amounts.keys()], startOfMonth);
  for (const first of new Set([...months.keys(), startOfMonth(today)])) {
    const total = roundAmount(
      (months.get(first) ?? []).reduce((sum, day) => sum + amounts.get(day)!, 0),
    );
    if (atMost ? total > amount : total < amount && endOfMonth(first) < today) continue;
    for (const day of eachDay(first, endOfMonth(first))) {
      if (amounts.has(day)) marks.set(day, 'done');
      else if (day < today) marks.set(day, 'free');
    }
  }
  return marks;
}

/**
 * Loop counts any seven days as a week. Where its streak ran through a calendar week that falls
 * short, just enough free days are skipped to keep the streak here too.
 */
export function fitToWeeks(marks: Marks, target: number, weekStart: number): Marks {
  const fitted: Marks = new Map();
  for (const week of groupBy(marks.keys(), (day) => startOfWeek(day, weekStart)).values()) {
    const free = week.filter((day) => marks.get(day) === 'free').sort();
    const shortfall = week.length === 7 ? Math.max(0, target - (7 - free.length)) : 0;
    const spare = free.slice(shortfall);
    for (const day of week) if (!spare.includes(day)) fitted.set(day, marks.get(day)!);
  }
  return fitted;
}
