import { daysAway } from '@/rules/planner/away';
import type { Records } from '@/rules/records/records';
import { isSameData } from '@/rules/sameData';
import { type Day, fromDayNumber, toDayNumber } from '@/rules/time/days';
import { sameChecksUpTo, startOf } from './checks';
import { boundaryBy, periodAt } from './periods';
import type { Habit } from './schema';
import { type Tally, tallyDays } from './tally';

/** Whole weeks, and more than a month, so that a tick never changes a month before them. */
const RECENT_DAYS = 35;

const carriedStreaks = new WeakMap<
  Habit,
  { checks: Records['habitChecks']; away: unknown; to: number; streak: number }
>();

/** Looks further and further back from the end of a period, until the streak's beginning is in view. */
function walkBack(records: Records, habit: Habit, to: number, today: number): number {
  for (let days = RECENT_DAYS; ; days *= 4) {
    const from = boundaryBy(habit, to + 1 - days);
    const { streak, missed } = tallyDays(records, habit, { from, to, today });
    if (missed > 0) return streak;
    if (from <= toDayNumber(habit.createdAt) && from <= startOf(records, habit)) return streak;
  }
}

/** Remembered across ticks, so that a streak of years is walked once. */
function streakUpTo(records: Records, habit: Habit, to: number, today: number): number {
  const checks = records.habitChecks;
  const known = carriedStreaks.get(habit);
  const away = daysAway(records, habit.id);
  const holds =
    known?.to === to &&
    isSameData(known.away, away) &&
    sameChecksUpTo(known.checks, checks, fromDayNumber(to));
  const streak = holds ? known.streak : walkBack(records, habit, to, today);
  carriedStreaks.set(habit, { checks, away, to, streak });
  return streak;
}

/** Counts up to today from just far enough back to hold the whole streak that runs through `day`. */
function tallyThrough(records: Records, habit: Habit, day: number, today: number): Tally {
  const week = periodAt(habit, 'week', Math.min(day, today) - RECENT_DAYS);
  const from = boundaryBy(habit, week.first);
  const range = { from, to: today, today };
  const recent = tallyDays(records, habit, range);
  if (recent.firstBreak < day) return recent;
  return tallyDays(records, habit, range, streakUpTo(records, habit, from - 1, today));
}

export function currentStreak(records: Records, habit: Habit, today: Day): number {
  const day = toDayNumber(today);
  return tallyThrough(records, habit, day, day).streak;
}

/** The longest of the streak that runs through `day` and those near or after it. */
export function bestStreakFrom(records: Records, habit: Habit, day: Day, today: Day): number {
  return tallyThrough(records, habit, toDayNumber(day), toDayNumber(today)).bestStreak;
}
