import type { Records } from '@/rules/records/records';
import { toDayNumber, weekdayAt } from '@/rules/time/days';
import { logBetween } from './checks';
import { judgeDay } from './dayStates';
import { periodOf, type TargetPeriod } from './kinds';
import { judgePeriods } from './periods';
import type { Habit } from './schema';
import { scheduledDays, type Span, spansBetween } from './spans';

/** What a walk through a habit's days has counted. */
export interface Tally {
  /** In days, of which a week or a month that met its target gives all its own. */
  streak: number;
  bestStreak: number;
  /** Days done that the schedule asked for. */
  kept: number;
  missed: number;
  openToday: boolean;
  /** The day number on which a streak was first broken. */
  firstBreak: number;
  /** By its first day, since one in which the target changed is met only once. */
  lastMet: Partial<Record<TargetPeriod, number>>;
  /** The last day number so far that was not under a monthly target. */
  countedApartTo: number;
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

function countPeriods(
  tally: Tally,
  records: Records,
  habit: Habit,
  span: Span,
  today: number,
): void {
  const [created, period] = [toDayNumber(habit.createdAt), periodOf(span.schedule)!];
  for (const judged of judgePeriods(records, habit, span, today)) {
    const { first, last, states, short, met, kept } = judged;
    for (let day = Math.max(first, span.first); day <= Math.min(last, span.last); day++) {
      const state = states[day - first];
      if (state === 'missed') breakStreak(tally, day);
      if (state === 'done') tally.doneOn[weekdayAt(day)]!++;
      else if (state === 'missed' || (state === 'rest' && day !== created && day !== today))
        tally.undoneOn[weekdayAt(day)]!++;
    }
    for (const place of short) breakStreak(tally, first + place);
    tally.kept += kept;
    if (!met || first === tally.lastMet[period]) continue;
    // A month that began under another schedule has had its first days counted already.
    const from = period === 'month' ? Math.max(first, tally.countedApartTo + 1) : first;
    tally.streak = Math.max(tally.streak + last - from + 1, states.length);
    tally.lastMet[period] = first;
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
    lastMet: {},
    countedApartTo: -Infinity,
    doneOn: [0, 0, 0, 0, 0, 0, 0],
    undoneOn: [0, 0, 0, 0, 0, 0, 0],
  };
  // A restored habit can claim to be a thousand years old. Nothing before 1970 is walked.
  for (const span of spansBetween(records, habit, Math.max(from, 0), to)) {
    const period = periodOf(span.schedule);
    (period ? countPeriods : countFixedDays)(tally, records, habit, span, today);
    if (period !== 'month') tally.countedApartTo = span.last;
  }
  tally.bestStreak = Math.max(tally.bestStreak, tally.streak);
  return tally;
}
