import { groupBy } from '@/rules/groupBy';
import { earnsTick, type TargetPeriod } from '@/rules/habits/kinds';
import { type Days, periodAt } from '@/rules/habits/periods';
import { type Goal, MAX_HABIT_AMOUNT } from '@/rules/habits/schema';
import { type Day, toDayNumber } from '@/rules/time/days';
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

/**
 * Loop lets a week or a month begin on any day. Where its streak ran through one of the calendar
 * that falls short, just enough free days are skipped to keep the streak here too.
 */
export function fitToCalendar(
  marks: Marks,
  target: number,
  period: TargetPeriod,
  weekStart: number,
): Marks {
  const fitted: Marks = new Map();
  const around = (day: Day): Days => periodAt({ weekStart }, period, toDayNumber(day));
  for (const days of groupBy(marks.keys(), (day) => around(day).first).values()) {
    const { first, last } = around(days[0]!);
    const free = days.filter((day) => marks.get(day) === 'free').sort();
    const isWhole = days.length > last - first;
    const spare = free.slice(isWhole ? Math.max(0, target - (days.length - free.length)) : 0);
    for (const day of days) if (!spare.includes(day)) fitted.set(day, marks.get(day)!);
  }
  return fitted;
}
