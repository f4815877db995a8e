import type { OccurrenceState } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { type Day, toDayNumber } from '@/rules/time/days';
import { DONE, type Log, logBetween, SKIPPED, SLIPPED } from './checks';
import { type DayState, isWeekly, keepsItself } from './kinds';
import type { Habit, HabitSchedule } from './schema';
import { scheduledDays, spansBetween } from './spans';
import { judgeWeek, weekAt } from './weeks';

/** A day in this state as the agenda has it. */
export function recordedAs(state: DayState): OccurrenceState {
  if (state === 'done' || state === 'extra') return 'done';
  return state === 'skipped' ? 'skipped' : 'open';
}

/** Judges a day number that is due by itself, and not as part of a week. */
export function judgeDay(
  log: Log,
  schedule: HabitSchedule,
  day: number,
  created: number,
  today: number,
): DayState {
  const { goal } = schedule;
  const mark = log.marks[day - log.from];
  const amount = log.amounts?.[day - log.from] ?? 0;
  if (mark === SKIPPED) return 'skipped';
  if (keepsItself(schedule)) {
    if (goal ? amount > goal.amount : mark === SLIPPED) return 'missed';
    if (mark || (day <= today && day !== created)) return 'done';
  } else if (goal && amount > 0 ? amount >= goal.amount : mark === DONE) return 'done';
  if (day >= today) return 'open';
  return day === created ? 'spared' : 'missed';
}

/** The state of each day of an inclusive range. */
export function dayStates(
  records: Records,
  habit: Habit,
  from: Day,
  to: Day,
  today: Day,
): DayState[] {
  const [first, last, present] = [toDayNumber(from), toDayNumber(to), toDayNumber(today)];
  const created = toDayNumber(habit.createdAt);
  const log = logBetween(records, habit.id, first, last);
  const states = Array.from(log.marks, (mark): DayState =>
    mark === DONE ? 'extra' : mark === SKIPPED ? 'skipped' : 'unscheduled',
  );
  // A week is judged as a whole, however little of it is asked for.
  for (const span of spansBetween(records, habit, weekAt(habit, first), weekAt(habit, last) + 6)) {
    const asked = { ...span, first: Math.max(span.first, first), last: Math.min(span.last, last) };
    if (asked.first > asked.last) continue;
    if (!isWeekly(span.schedule)) {
      for (const day of scheduledDays(asked))
        states[day - first] = judgeDay(log, span.schedule, day, created, present);
      continue;
    }
    for (let week = weekAt(habit, asked.first); week <= asked.last; week += 7) {
      const { states: judged, short } = judgeWeek(records, habit, span, week, present);
      for (let day = Math.max(week, asked.first); day <= Math.min(week + 6, asked.last); day++)
        states[day - first] = short.includes(day - week) ? 'missed' : judged[day - week]!;
    }
  }
  return states;
}
