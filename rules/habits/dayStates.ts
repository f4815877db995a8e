import type { OccurrenceState } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { type Day, toDayNumber } from '@/rules/time/days';
import { DONE, type Log, logBetween, SKIPPED, SLIPPED } from './checks';
import { type DayState, keepsItself, periodOf } from './kinds';
import { judgePeriods } from './periods';
import type { Habit, HabitSchedule } from './schema';
import { scheduledDays, spansBetween } from './spans';

/** A day in this state as the agenda has it. */
export function recordedAs(state: DayState): OccurrenceState {
  if (state === 'done' || state === 'extra') return 'done';
  return state === 'skipped' ? 'skipped' : 'open';
}

/** Judges a day number that is due by itself, and not as part of a week or a month. */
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
  // A week or a month is judged as a whole, however little of it is asked for.
  for (const span of spansBetween(records, habit, first - 30, last + 30)) {
    const asked = { ...span, first: Math.max(span.first, first), last: Math.min(span.last, last) };
    if (asked.first > asked.last) continue;
    if (!periodOf(span.schedule)) {
      for (const day of scheduledDays(asked))
        states[day - first] = judgeDay(log, span.schedule, day, created, present);
      continue;
    }
    for (const period of judgePeriods(records, habit, span, present, asked)) {
      period.states.forEach((state, i) => {
        const day = period.first + i;
        if (day >= asked.first && day <= asked.last)
          states[day - first] = period.short.includes(i) ? 'missed' : state;
      });
    }
  }
  return states;
}
