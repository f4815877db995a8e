import type { Records } from '@/rules/records/records';
import { toDayNumber, weekStartAt } from '@/rules/time/days';
import { DONE, type Log, logBetween, SKIPPED } from './checks';
import { type DayState, roundAmount } from './kinds';
import type { Habit, HabitSchedule } from './schema';
import type { Span } from './spans';

export interface WeekProgress {
  /** Days ticked, or the sum of the amounts. */
  done: number;
  /** The limit, or the target less what skipped days take off it. */
  needed: number;
}

interface JudgedWeek {
  /** For all seven days, of which the span may rule only some. */
  states: DayState[];
  /** The places in `states` on which a short week is shown as missed. */
  short: number[];
  met: boolean;
  /** What it adds to the days done, for the completion rate. */
  kept: number;
}

/** The first day of the habit's own week that holds a day number. */
export function weekAt({ weekStart = 1 }: Habit, day: number): number {
  return weekStartAt(day, weekStart);
}

/** `length` leaves out what was done after the week's first few days. */
function progressIn({ marks, amounts }: Log, schedule: HabitSchedule, length = 7): WeekProgress {
  const { goal, timesPerWeek = 0 } = schedule;
  const skipped = marks.filter((mark) => mark === SKIPPED).length;
  if (!goal) {
    const done = marks.filter((mark, i) => mark === DONE && i < length).length;
    return { done, needed: Math.max(0, timesPerWeek - skipped) };
  }
  const done = roundAmount(amounts?.subarray(0, length).reduce((sum, one) => sum + one, 0) ?? 0);
  const lowered = Math.floor(roundAmount((goal.amount * (7 - skipped) * 10) / 7)) / 10;
  return { done, needed: goal.atMost || skipped === 0 ? goal.amount : lowered };
}

/** How the week that holds a day number stands against a weekly target. */
export function weekProgress(
  records: Records,
  habit: Habit,
  schedule: HabitSchedule,
  day: number,
): WeekProgress {
  const week = weekAt(habit, day);
  return progressIn(logBetween(records, habit.id, week, week + 6), schedule);
}

/** Judges the week that begins on a day number, under a span with a weekly target. */
export function judgeWeek(
  records: Records,
  habit: Habit,
  { schedule, first, last }: Span,
  week: number,
  today: number,
): JudgedWeek {
  const { goal, timesPerWeek = 0 } = schedule;
  const log = logBetween(records, habit.id, week, week + 6);
  const { done, needed } = progressIn(log, schedule, last - week + 1);
  const wholeAndEnded = first <= week && week + 6 <= last && week + 6 < today;
  const countDone = (states: DayState[]): number =>
    states.filter((state, i) => state === 'done' && week + i >= first && week + i <= last).length;

  if (goal?.atMost) {
    const created = toDayNumber(habit.createdAt);
    let total = 0;
    const states = Array.from(log.marks, (mark, i): DayState => {
      const [day, amount] = [week + i, log.amounts?.[i] ?? 0];
      total = roundAmount(total + amount);
      if (mark === SKIPPED) return 'skipped';
      if (amount > 0 && total > needed) return 'missed';
      if (mark || (day <= today && day !== created)) return 'done';
      return day < today ? 'spared' : 'open';
    });
    const met = wholeAndEnded && done <= needed && states.includes('done');
    return { states, short: [], met, kept: countDone(states) };
  }

  const states = Array.from(log.marks, (mark, i): DayState => {
    if (mark === SKIPPED) return 'skipped';
    if (mark === DONE || (goal && log.amounts?.[i])) return 'done';
    return week + i < today || done >= needed ? 'rest' : 'open';
  });
  // A short week shows on its last free days: one for each tick that it lacks, or one for an amount.
  const shortfall = goal ? Number(done < needed) : needed - done;
  const placesOf = (wanted: DayState): number[] =>
    states.flatMap((state, i) => (state === wanted ? i : []));
  const short =
    wholeAndEnded && shortfall > 0
      ? [...placesOf('done'), ...placesOf('rest')].slice(-shortfall)
      : [];
  const met = done > 0 && done >= needed;
  return {
    states,
    short,
    met,
    kept: goal ? Number(met) : Math.min(countDone(states), timesPerWeek),
  };
}
