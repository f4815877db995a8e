import type { OccurrenceState } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { type Day, toDayNumber, weekStartAt } from '@/rules/time/days';
import { countMarks, DONE, marksBetween, SKIPPED } from './checks';
import type { Habit } from './schema';
import { scheduledDays, spansBetween } from './spans';

export type DayState =
  | 'done'
  /** Done on a day that was not scheduled. */
  | 'extra'
  | 'skipped'
  | 'missed'
  /** Due today or later. */
  | 'open'
  /** The day of creation, passed without a check. */
  | 'spared'
  /** A day that a weekly target can do without. */
  | 'rest'
  | 'unscheduled';

export interface WeekProgress {
  done: number;
  /** The weekly target, less one for each skipped day. */
  needed: number;
}

/** How the week that holds a day number stands against a weekly target. */
export function weekProgress(
  records: Records,
  habitId: string,
  target: number,
  day: number,
): WeekProgress {
  const first = weekStartAt(day, records.settings.weekStart);
  const marks = marksBetween(records, habitId, first, first + 6);
  return {
    done: countMarks(marks, DONE),
    needed: Math.max(0, target - countMarks(marks, SKIPPED)),
  };
}

export function isMet({ done, needed }: WeekProgress): boolean {
  return done >= needed;
}

/** What the user recorded on a day in this state. */
export function recordedAs(state: DayState): OccurrenceState {
  if (state === 'done' || state === 'extra') return 'done';
  return state === 'skipped' ? 'skipped' : 'open';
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

  function unmarkedState(day: number, target: number | undefined): DayState {
    if (target)
      return day < present || isMet(weekProgress(records, habit.id, target, day)) ? 'rest' : 'open';
    if (day >= present) return 'open';
    return day === created ? 'spared' : 'missed';
  }

  const states = Array.from(marksBetween(records, habit.id, first, last), (mark): DayState =>
    mark === DONE ? 'extra' : mark === SKIPPED ? 'skipped' : 'unscheduled',
  );
  for (const span of spansBetween(records, habit, first, last)) {
    for (const day of scheduledDays(span)) {
      const index = day - first;
      if (states[index] === 'extra') states[index] = 'done';
      else if (states[index] === 'unscheduled')
        states[index] = unmarkedState(day, span.schedule.timesPerWeek);
    }
  }
  return states;
}
