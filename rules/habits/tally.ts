import type { Records } from '@/rules/records/records';
import { toDayNumber, weekdayAt } from '@/rules/time/days';
import { logBetween } from './checks';
import { judgeDay } from './dayStates';
import { isWeekly } from './kinds';
import type { Habit } from './schema';
import { scheduledDays, type Span, spansBetween } from './spans';
import { judgeWeek, weekAt } from './weeks';

/** What a walk through a habit's days has counted. */
export interface Tally {
  /** In days, of which a week that met its target gives seven. */
  streak: number;
  bestStreak: number;
  /** Days done that the schedule asked for. */
  kept: number;
  missed: number;
  openToday: boolean;
  /** The day number on which a streak was first broken. */
  firstBreak: number;
  /** A week in which the target changed is met only once. */
  lastWeekMet?: number;
  /** These two are by weekday. */
  doneOn: number[];
  undoneOn: number[];
}

function breakStreak(tally: Tally, day: number): void {
  if (tally.streak > tally.bestStreak) tally.bestStreak = tally.streak;
  if (day < tally.firstBreak) tally.firstBreak = day;
  tally.streak = 0;
  tally.missed++;
}

function countFixedDays(
  tally: Tally,
  records: Records,
  habit: Habit,
  span: Span,
  today: number,
): void {
  const { doneOn, undoneOn } = tally;
  const created = toDayNumber(habit.createdAt);
  const log = logBetween(records, habit.id, span.first, span.last);
  const days = scheduledDays(span);
  for (let i = 0; i < days.length; i++) {
    const day = days[i]!;
    const state = judgeDay(log, span.schedule, day, created, today);
    if (state === 'done') {
      doneOn[weekdayAt(day)]!++;
      tally.kept++;
      tally.streak++;
    } else if (state === 'missed') {
      undoneOn[weekdayAt(day)]!++;
      breakStreak(tally, day);
    } else if (state === 'open') tally.openToday = true;
  }
}

function countWeeks(tally: Tally, records: Records, habit: Habit, span: Span, today: number): void {
  const created = toDayNumber(habit.createdAt);
  for (let week = weekAt(habit, span.first); week <= span.last; week += 7) {
    const { states, short, met, kept } = judgeWeek(records, habit, span, week, today);
    for (let day = Math.max(week, span.first); day <= Math.min(week + 6, span.last); day++) {
      const state = states[day - week];
      if (state === 'missed') breakStreak(tally, day);
      if (state === 'done') tally.doneOn[weekdayAt(day)]!++;
      else if (state === 'missed' || (state === 'rest' && day !== created && day !== today))
        tally.undoneOn[weekdayAt(day)]!++;
    }
    for (const place of short) breakStreak(tally, week + place);
    tally.kept += kept;
    if (!met || week === tally.lastWeekMet) continue;
    tally.streak += 7;
    tally.lastWeekMet = week;
  }
}

/** Counts an inclusive range of day numbers that ends by today, going on from a `carried` streak. */
export function tallyDays(
  records: Records,
  habit: Habit,
  { from, to, today }: { from: number; to: number; today: number },
  carried = 0,
): Tally {
  const tally: Tally = {
    streak: carried,
    bestStreak: 0,
    kept: 0,
    missed: 0,
    openToday: false,
    firstBreak: Infinity,
    doneOn: [0, 0, 0, 0, 0, 0, 0],
    undoneOn: [0, 0, 0, 0, 0, 0, 0],
  };
  // A restored habit can claim to be a thousand years old. Nothing before 1970 is walked.
  for (const span of spansBetween(records, habit, Math.max(from, 0), to))
    (isWeekly(span.schedule) ? countWeeks : countFixedDays)(tally, records, habit, span, today);
  tally.bestStreak = Math.max(tally.bestStreak, tally.streak);
  return tally;
}
