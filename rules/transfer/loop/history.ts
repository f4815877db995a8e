import { groupBy } from '@/rules/groupBy';
import {
  addDays,
  type Day,
  eachDay,
  endOfMonth,
  startOfMonth,
  startOfWeek,
} from '@/rules/time/days';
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
  return value !== null && Number.isInteger(value) ? value : undefined;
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

/** Loop sets a target for a day, a week or a month. In one that met it, days with nothing are free. */
export function measuredMarks(
  { target = { amount: 0, atMost: false }, days }: LoopHabit,
  values: Map<Day, number>,
  weekStart: number,
): Marks {
  const marks: Marks = new Map();
  const recorded: Day[] = [];
  values.forEach((value, day) => {
    if (value === SKIP) marks.set(day, 'skipped');
    else if (value > 0 || (value === 0 && target.atMost)) recorded.push(day);
  });
  const firstOf = (day: Day): Day =>
    days <= 1 ? day : days <= 7 ? startOfWeek(day, weekStart) : startOfMonth(day);
  const goal = Math.round(target.amount * SCALE);
  for (const [first, period] of groupBy(recorded, firstOf)) {
    const total = period.reduce((sum, day) => sum + values.get(day)!, 0);
    if (target.atMost ? total > goal : total < goal) continue;
    for (const day of period) marks.set(day, 'done');
    if (days <= 1) continue;
    const last = days <= 7 ? addDays(first, 6) : endOfMonth(first);
    for (const day of eachDay(first, last)) if (!marks.has(day)) marks.set(day, 'free');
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
