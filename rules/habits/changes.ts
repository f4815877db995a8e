import { withoutSnoozes } from '@/rules/agenda/marks';
import { unusedColor } from '@/rules/colors';
import type { ChangeContext, Records } from '@/rules/records/records';
import { standingAt } from '@/rules/recurrence/pastSchedules';
import { Refusal } from '@/rules/refusal';
import { addDays, type Day } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { checkOn, hasHappened } from './checks';
import type { HabitDraft } from './draft';
import { periodOf } from './kinds';
import { rewindMilestones } from './milestones';
import { nextOrder } from './order';
import { setHabitAmount } from './recordDay';
import { changedFrom, reschedule } from './reschedule';
import type { Habit } from './schema';

export type NewHabit = Pick<Habit, 'name' | 'schedule' | 'reminderTime'> & Partial<Habit>;

export function nextHabitColor({ habits }: Records): string {
  return unusedColor(habits.all());
}

function withHabit(records: Records, habit: Habit): Records {
  return { ...records, habits: records.habits.put([habit]) };
}

/** A habit keeps the weeks of its first weekly target, whatever becomes of the setting. */
function withOwnWeeks(habit: Habit, { settings }: Records): Habit {
  return periodOf(habit.schedule) === 'week'
    ? { ...habit, weekStart: habit.weekStart ?? settings.weekStart }
    : habit;
}

/** `createdAt` is the day its schedule starts: today unless given. */
export function addHabit(
  records: Records,
  fields: NewHabit,
  { now, newId }: ChangeContext,
): Records {
  const habit = {
    id: newId(),
    color: nextHabitColor(records),
    archived: false,
    createdAt: now.today,
    order: nextOrder(records),
    ...fields,
  };
  return { ...records, habits: records.habits.add([withOwnWeeks(habit, records)]) };
}

export function editHabit(records: Records, id: string, draft: HabitDraft, today: Day): Records {
  const habit = records.habits.get(id);
  if (!habit) throw new Refusal('This habit has been deleted.');
  const { schedule, ...details } = draft;
  const rescheduled = reschedule(records, habit, schedule, today);
  const edited = withHabit(records, withOwnWeeks({ ...rescheduled, ...details }, records));
  // Today's amount is measured against the new target.
  const { amount, skipped } = checkOn(records, id, today) ?? {};
  const next = amount && !skipped ? setHabitAmount(edited, id, today, amount, today) : edited;
  const sameAlerts = rescheduled === habit && details.reminderTime === habit.reminderTime;
  return sameAlerts ? next : withoutSnoozes(next, 'habit', id);
}

export function archiveHabit(records: Records, id: string, today: Day): Records {
  const habit = records.habits.get(id);
  if (!habit || habit.archived) return records;
  const from = hasHappened(checkOn(records, id, today)) ? addDays(today, 1) : today;
  return withHabit(records, changedFrom(habit, { archived: true }, from));
}

export function unarchiveHabit(records: Records, id: string, today: Day): Records {
  const habit = records.habits.get(id);
  if (!habit?.archived) return records;
  return withHabit(records, changedFrom(habit, { archived: false }, today));
}

function rewindHabit(records: Records, habit: Habit, { today }: Moment): Habit[] {
  const then = standingAt(habit, atClock(addDays(today, 1), START_OF_DAY));
  if (!then) return [];
  const { isPaused, schedule = habit.schedule, ...history } = then;
  const old = { ...habit, ...history, archived: isPaused, schedule };
  const moved = reschedule(records, old, habit.schedule, today);
  const next = { ...records, habits: records.habits.put([moved]) };
  return [
    (habit.archived ? archiveHabit : unarchiveHabit)(next, habit.id, today).habits.get(habit.id)!,
  ];
}

/** After a clock that was ahead: makes the habits' later changes again, as of now. */
export function rewindHabits(records: Records, now: Moment): Records {
  const rewound = records.habits.all().flatMap((habit) => rewindHabit(records, habit, now));
  return rewindMilestones({ ...records, habits: records.habits.put(rewound) }, now.today);
}
