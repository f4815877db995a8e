import { inChunks } from '@/rules/chunks';
import type { Records } from '@/rules/records/records';
import {
  addDays,
  type Day,
  daysBetween,
  eachDay,
  earlier,
  endOfMonth,
  fromDayNumber,
  type Month,
  monthsOfYear,
  startOfMonth,
  toDayNumber,
  yearOf,
} from '@/rules/time/days';
import { startOf } from './checks';
import { type DayState, dayStates, recordedAs, type WeekProgress, weekProgress } from './dayStates';
import { activeHabits } from './order';
import type { Habit } from './schema';
import { currentStreak } from './streak';

export const STRIP_DAYS = 7;
export const HEATMAP_DAYS = 28;

/** What a habit's card shows. */
export interface HabitSummary {
  habit: Habit;
  streak: number;
  week: WeekProgress | null;
  /** The last seven days, today last. */
  strip: DayState[];
}

export interface MonthHistory {
  month: Month;
  /** One for each date. Days after today are left unscheduled. */
  states: DayState[];
  done: number;
  missed: number;
  skipped: number;
}

export function daysEnding(last: Day, count: number): Day[] {
  return eachDay(addDays(last, 1 - count), last);
}

/** Null for a habit on fixed days. */
export function thisWeek(
  records: Records,
  { id, schedule }: Habit,
  today: Day,
): WeekProgress | null {
  const target = schedule.timesPerWeek;
  return target ? weekProgress(records, id, target, toDayNumber(today)) : null;
}

export function habitOverview(records: Records, today: Day): HabitSummary[] {
  const from = addDays(today, 1 - STRIP_DAYS);
  return activeHabits(records).map((habit) => ({
    habit,
    streak: currentStreak(records, habit, today),
    week: thisWeek(records, habit, today),
    strip: dayStates(records, habit, from, today, today),
  }));
}

function countDone(states: DayState[]): number {
  return states.filter((state) => recordedAs(state) === 'done').length;
}

function countIn(states: DayState[], wanted: DayState): number {
  return states.filter((state) => state === wanted).length;
}

export function progressToday(summaries: HabitSummary[]): { done: number; total: number } {
  const states = summaries.map(({ strip }) => strip.at(-1)!);
  const done = countDone(states);
  return { done, total: done + countIn(states, 'open') };
}

/** The heatmap's days up to `last`, seven to a row. */
export function heatmapWeeks(
  records: Records,
  habit: Habit,
  last: Day,
  today: Day,
): { days: Day[]; states: DayState[] }[] {
  const days = daysEnding(last, HEATMAP_DAYS);
  const states = inChunks(dayStates(records, habit, days[0]!, last, today), 7);
  return inChunks(days, 7).map((week, row) => ({ days: week, states: states[row]! }));
}

/** The calendar years from this one back to a habit's start. */
export function yearsOf(records: Records, habit: Habit, today: Day): number[] {
  const first = yearOf(earlier(fromDayNumber(startOf(records, habit)), today));
  const last = yearOf(today);
  return Array.from({ length: last - first + 1 }, (_, i) => last - i);
}

export function yearHistory(
  records: Records,
  habit: Habit,
  year: number,
  today: Day,
): MonthHistory[] {
  return monthsOfYear(year).map((month) => {
    const first = startOfMonth(month);
    const states = dayStates(records, habit, first, endOfMonth(month), today);
    states.fill('unscheduled', Math.max(0, daysBetween(first, today) + 1));
    return {
      month,
      states,
      done: countDone(states),
      missed: countIn(states, 'missed'),
      skipped: countIn(states, 'skipped'),
    };
  });
}
