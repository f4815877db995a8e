import type { Records } from '@/rules/records/records';
import { monthAt, monthStart, toDayNumber, weekStartAt } from '@/rules/time/days';
import { DONE, type Log, logBetween, SKIPPED } from './checks';
import { type DayState, periodOf, roundAmount, type TargetPeriod, timesOf } from './kinds';
import type { Habit, HabitSchedule } from './schema';
import type { Span } from './spans';

/** An inclusive range of day numbers. */
export type Days = Pick<Span, 'first' | 'last'>;

export interface PeriodProgress {
  /** Days ticked, or the sum of the amounts. */
  done: number;
  /** The limit, or the target less what skipped days take off it. */
  needed: number;
}

interface JudgedPeriod extends Days {
  /** For all of its days, of which the span may rule only some. */
  states: DayState[];
  /** The places in `states` on which a short period is shown as missed. */
  short: number[];
  met: boolean;
  /** What it adds to the days done, for the completion rate. */
  kept: number;
}

const MEAN_MONTH = 365.25 / 12;

/** The calendar month, or the habit's own week, that holds a day number. */
export function periodAt(
  { weekStart = 1 }: Pick<Habit, 'weekStart'>,
  period: TargetPeriod,
  day: number,
): Days {
  if (period === 'month')
    return { first: monthStart(monthAt(day)), last: monthStart(monthAt(day) + 1) - 1 };
  const first = weekStartAt(day, weekStart);
  return { first, last: first + 6 };
}

/** The latest day number, up to `day`, at which a habit's history divides with no period cut. */
export function boundaryBy(habit: Habit, day: number): number {
  const starts = [habit, ...(habit.pastSchedules ?? [])].flatMap(({ schedule }) => {
    const period = schedule && periodOf(schedule);
    return period ? periodAt(habit, period, day).first : [];
  });
  const first = Math.min(day, ...starts);
  return first === day ? day : boundaryBy(habit, first);
}

/** How many weeks or months some days make. Whole months are within three days of their mean. */
export function periodsIn(days: number, period: TargetPeriod): number {
  if (period === 'week') return days / 7;
  const whole = Math.round(days / MEAN_MONTH);
  return whole > 0 && Math.abs(days - whole * MEAN_MONTH) < 3 ? whole : days / MEAN_MONTH;
}

/** `counted` leaves out what was done after the period's first few days. */
function progressIn(
  { marks, amounts }: Log,
  schedule: HabitSchedule,
  counted = marks.length,
): PeriodProgress {
  const [{ goal }, { length }] = [schedule, marks];
  const skipped = marks.filter((mark) => mark === SKIPPED).length;
  if (!goal) {
    const done = marks.filter((mark, i) => mark === DONE && i < counted).length;
    return { done, needed: Math.max(0, Math.min(timesOf(schedule), length) - skipped) };
  }
  const done = roundAmount(amounts?.subarray(0, counted).reduce((sum, one) => sum + one, 0) ?? 0);
  const lowered = Math.floor(roundAmount((goal.amount * (length - skipped) * 10) / length)) / 10;
  return { done, needed: goal.atMost || skipped === 0 ? goal.amount : lowered };
}

/** How the week or month that holds a day number stands against its target. Null on fixed days. */
export function periodProgress(
  records: Records,
  habit: Habit,
  schedule: HabitSchedule,
  day: number,
): PeriodProgress | null {
  const period = periodOf(schedule);
  if (!period) return null;
  const { first, last } = periodAt(habit, period, day);
  return progressIn(logBetween(records, habit.id, first, last), schedule);
}

function judgePeriod(
  records: Records,
  habit: Habit,
  span: Span,
  { first, last }: Days,
  today: number,
): JudgedPeriod {
  const { goal } = span.schedule;
  const log = logBetween(records, habit.id, first, last);
  const { done, needed } = progressIn(log, span.schedule, span.last - first + 1);
  const wholeAndEnded = span.first <= first && last <= span.last && last < today;
  const countDone = (states: DayState[]): number =>
    states.filter(
      (state, i) => state === 'done' && first + i >= span.first && first + i <= span.last,
    ).length;

  if (goal?.atMost) {
    const created = toDayNumber(habit.createdAt);
    let total = 0;
    const states = Array.from(log.marks, (mark, i): DayState => {
      const [day, amount] = [first + i, log.amounts?.[i] ?? 0];
      total = roundAmount(total + amount);
      if (mark === SKIPPED) return 'skipped';
      if (amount > 0 && total > needed) return 'missed';
      if (mark || (day <= today && day !== created)) return 'done';
      return day < today ? 'spared' : 'open';
    });
    const met = wholeAndEnded && done <= needed && states.includes('done');
    return { first, last, states, short: [], met, kept: countDone(states) };
  }

  const states = Array.from(log.marks, (mark, i): DayState => {
    if (mark === SKIPPED) return 'skipped';
    if (mark === DONE || (goal && log.amounts?.[i])) return 'done';
    return first + i < today || done >= needed ? 'rest' : 'open';
  });
  // A short period shows on its last free days: one for each tick that it lacks, or one for an amount.
  const shortfall = goal ? Number(done < needed) : needed - done;
  const placesOf = (wanted: DayState): number[] =>
    states.flatMap((state, i) => (state === wanted ? i : []));
  const short =
    wholeAndEnded && shortfall > 0
      ? [...placesOf('done'), ...placesOf('rest')].slice(-shortfall)
      : [];
  const met = done > 0 && done >= needed;
  const kept = goal ? Number(met) : Math.min(countDone(states), timesOf(span.schedule));
  return { first, last, states, short, met, kept };
}

/** Judges each week or month that touches the `asked` days of a span with such a target. */
export function judgePeriods(
  records: Records,
  habit: Habit,
  span: Span,
  today: number,
  asked: Days = span,
): JudgedPeriod[] {
  const period = periodOf(span.schedule)!;
  const judged: JudgedPeriod[] = [];
  for (let day = asked.first; day <= asked.last; day = judged.at(-1)!.last + 1)
    judged.push(judgePeriod(records, habit, span, periodAt(habit, period, day), today));
  return judged;
}
