import type { Records } from '@/rules/records/records';
import { toDayNumber, weekdayAt, weekStartAt } from '@/rules/time/days';
import { DONE, marksBetween, SKIPPED } from './checks';
import type { Habit } from './schema';
import { scheduledDays, type Span, spansBetween } from './spans';

/** What a walk through a habit's days has counted. */
export interface Tally {
  streak: number;
  bestStreak: number;
  /** Days done that the schedule asked for. */
  kept: number;
  missed: number;
  openToday: boolean;
  /** The day number on which a streak was first broken. */
  firstBreak: number;
  /** These two are by weekday. */
  doneOn: number[];
  undoneOn: number[];
}

interface Walk {
  /** The day number of the first mark. */
  from: number;
  marks: Uint8Array;
  created: number;
  today: number;
  weekStart: number;
}

function breakStreak(tally: Tally, day: number, missed: number): void {
  if (tally.streak > tally.bestStreak) tally.bestStreak = tally.streak;
  if (day < tally.firstBreak) tally.firstBreak = day;
  tally.streak = 0;
  tally.missed += missed;
}

function countFixedDays(tally: Tally, span: Span, { from, marks, created, today }: Walk): void {
  const { doneOn, undoneOn } = tally;
  const days = scheduledDays(span);
  for (let i = 0; i < days.length; i++) {
    const day = days[i]!;
    const mark = marks[day - from];
    if (mark === DONE) {
      doneOn[weekdayAt(day)]!++;
      tally.kept++;
      tally.streak++;
    } else if (mark !== SKIPPED && day !== created) {
      undoneOn[weekdayAt(day)]!++;
      if (day === today) tally.openToday = true;
      else breakStreak(tally, day, 1);
    }
  }
}

function countWeeks(tally: Tally, span: Span, target: number, walk: Walk): void {
  const { from, marks, created, today, weekStart } = walk;
  for (let week = weekStartAt(span.first, weekStart); week <= span.last; week += 7) {
    const first = Math.max(week, span.first);
    const last = Math.min(week + 6, span.last);
    let done = 0;
    let skipped = 0;
    for (let day = first; day <= last; day++) {
      const mark = marks[day - from];
      if (mark === DONE) {
        done++;
        tally.doneOn[weekdayAt(day)]!++;
      } else if (mark === SKIPPED) skipped++;
      else if (day !== created) tally.undoneOn[weekdayAt(day)]!++;
    }
    const shortfall = target - skipped - done;
    const fullAndEnded = last - first === 6 && last < today;
    tally.kept += Math.min(done, target);
    if (fullAndEnded && shortfall > 0) breakStreak(tally, last, shortfall);
    else tally.streak += done;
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
  const walk = {
    from,
    marks: marksBetween(records, habit.id, from, to),
    created: toDayNumber(habit.createdAt),
    today,
    weekStart: records.settings.weekStart,
  };
  for (const span of spansBetween(records, habit, from, to)) {
    const target = span.schedule.timesPerWeek;
    if (target) countWeeks(tally, span, target, walk);
    else countFixedDays(tally, span, walk);
  }
  tally.bestStreak = Math.max(tally.bestStreak, tally.streak);
  return tally;
}
