import { daysAway } from '@/rules/planner/away';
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
  monthOf,
  monthsOfYear,
  startOfMonth,
  toDayNumber,
  yearOf,
} from '@/rules/time/days';
import { checkOn, lastDayWith, SLIPPED, startOf } from './checks';
import { dayStates, recordedAs } from './dayStates';
import type { DayState } from './kinds';
import { activeHabits } from './order';
import { periodAt, type PeriodProgress, periodProgress } from './periods';
import { amountOf } from './recordDay';
import type { Habit, HabitSchedule } from './schema';
import { scheduleOn } from './spans';
import { currentStreak } from './streak';

export const STRIP_DAYS = 7;
export const HEATMAP_DAYS = 28;
const CHART_PERIODS = 12;

/** One day of a habit, with the schedule that judges it. */
export interface HabitDay {
  day: Day;
  state: DayState;
  schedule: HabitSchedule;
  amount: number;
  slipped?: boolean;
  note?: string;
}

/** How a habit stands on a day. */
export interface DayProgress extends HabitDay {
  /** Null for a habit on fixed days. */
  period: PeriodProgress | null;
}

/** What a habit's card and its row on Today say. */
export interface HabitSummary extends DayProgress {
  streak: number;
  daysSinceSlip?: number;
  /** The last day of the time away that pauses it today. */
  awayUntil?: Day;
}

export interface HabitOverview {
  habit: Habit;
  summary: HabitSummary;
  /** The last seven days, today last. */
  strip: HabitDay[];
}

/** A bar of the chart: a day, or the week or month that begins on it. */
export interface AmountBar {
  day: Day;
  amount: number;
  target: number;
}

export interface MonthHistory {
  month: Month;
  /** One for each date, up to today. */
  states: DayState[];
  done: number;
  missed: number;
  skipped: number;
}

export function daysEnding(last: Day, count: number): Day[] {
  return eachDay(addDays(last, 1 - count), last);
}

/** Each day of an inclusive range. */
export function habitDays(
  records: Records,
  habit: Habit,
  from: Day,
  to: Day,
  today: Day,
): HabitDay[] {
  return dayStates(records, habit, from, to, today).map((state, index) => {
    const day = addDays(from, index);
    const [check, schedule] = [checkOn(records, habit.id, day), scheduleOn(habit, day)];
    const slipped = schedule.avoid && check?.slipped;
    return {
      day,
      state,
      schedule,
      amount: amountOf(check, schedule.goal),
      slipped,
      note: check?.note,
    };
  });
}

export function progressOn(records: Records, habit: Habit, day: Day, today: Day): DayProgress {
  const found = habitDays(records, habit, day, day, today)[0]!;
  return { ...found, period: periodProgress(records, habit, found.schedule, toDayNumber(day)) };
}

/** Trips that follow one another are one pause. */
function awayUntil(records: Records, id: string, day: Day): Day | undefined {
  const number = toDayNumber(day);
  const trip = daysAway(records, id).find(({ first, last }) => first <= number && number <= last);
  return trip && (awayUntil(records, id, fromDayNumber(trip.last + 1)) ?? fromDayNumber(trip.last));
}

export function habitSummary(records: Records, habit: Habit, today: Day): HabitSummary {
  const progress = progressOn(records, habit, today, today);
  const slip = progress.schedule.avoid ? lastDayWith(records, habit.id, SLIPPED, today) : undefined;
  return {
    ...progress,
    streak: currentStreak(records, habit, today),
    daysSinceSlip: slip && daysBetween(slip, today),
    awayUntil: awayUntil(records, habit.id, today),
  };
}

export function habitOverview(records: Records, today: Day): HabitOverview[] {
  return activeHabits(records).map((habit) => ({
    habit,
    summary: habitSummary(records, habit, today),
    strip: habitDays(records, habit, addDays(today, 1 - STRIP_DAYS), today, today),
  }));
}

/** How much of a counted habit's target or limit is used, from 0 to 1. */
export function shareOfGoal({
  amount,
  schedule: { goal },
  period,
}: HabitDay & Partial<DayProgress>): number {
  const { done, needed } = period ?? { done: amount, needed: goal?.amount ?? Infinity };
  return done > 0 ? Math.min(1, done / needed) : 0;
}

/** The amounts up to `last`, by day, week or month as its target is, back to a change of unit at most. */
export function amountBars(records: Records, habit: Habit, last: Day): AmountBar[] {
  const { per = 'day', unit } = scheduleOn(habit, last).goal ?? {};
  const count = per === 'day' ? HEATMAP_DAYS : CHART_PERIODS;
  const start = startOf(records, habit);
  const bars: AmountBar[] = [];
  for (let end = toDayNumber(last); end >= start && bars.length < count;) {
    const schedule = scheduleOn(habit, fromDayNumber(end));
    const { goal } = schedule;
    if (!goal || goal.per !== per || goal.unit !== unit) break;
    const first = per === 'day' ? end : periodAt(habit, per, end).first;
    const day = fromDayNumber(first);
    const amount =
      periodProgress(records, habit, schedule, first)?.done ??
      amountOf(checkOn(records, habit.id, day), goal);
    bars.unshift({ day, amount, target: goal.amount });
    end = first - 1;
  }
  return bars;
}

function countDone(states: DayState[]): number {
  return states.filter((state) => recordedAs(state) === 'done').length;
}

function countIn(states: DayState[], wanted: DayState): number {
  return states.filter((state) => state === wanted).length;
}

/** The first day of a habit's history, or today for one that starts later. */
export function firstDayOf(records: Records, habit: Habit, today: Day): Day {
  return earlier(fromDayNumber(startOf(records, habit)), today);
}

/** The calendar years from this one back to a habit's start. */
export function yearsOf(records: Records, habit: Habit, today: Day): number[] {
  const first = yearOf(firstDayOf(records, habit, today));
  const last = yearOf(today);
  return Array.from({ length: last - first + 1 }, (_, i) => last - i);
}

/** The months of a year that the habit has lived through. */
export function yearHistory(
  records: Records,
  habit: Habit,
  year: number,
  today: Day,
): MonthHistory[] {
  const since = monthOf(firstDayOf(records, habit, today));
  const lived = monthsOfYear(year).filter((month) => month >= since && month <= monthOf(today));
  return lived.map((month) => {
    const first = startOfMonth(month);
    const states = dayStates(records, habit, first, earlier(endOfMonth(month), today), today);
    return {
      month,
      states,
      done: countDone(states),
      missed: countIn(states, 'missed'),
      skipped: countIn(states, 'skipped'),
    };
  });
}
