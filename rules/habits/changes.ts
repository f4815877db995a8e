import { withoutSnoozes } from '@/rules/agenda/marks';
import { type OccurrenceState, slotKey } from '@/rules/agenda/schema';
import { unusedColor } from '@/rules/colors';
import type { ChangeContext, Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { addDays, type Day } from '@/rules/time/days';
import { checkStateOn } from './checks';
import type { HabitDraft } from './draft';
import { storeMilestonesThrough } from './milestones';
import { nextOrder } from './order';
import { changedFrom, reschedule } from './reschedule';
import type { Habit } from './schema';

export type NewHabit = Pick<Habit, 'name' | 'schedule' | 'reminderTime'> & Partial<Habit>;

export function nextHabitColor({ habits }: Records): string {
  return unusedColor(habits.all());
}

function withHabit(records: Records, habit: Habit): Records {
  return { ...records, habits: records.habits.put([habit]) };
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
  return { ...records, habits: records.habits.add([habit]) };
}

export function editHabit(records: Records, id: string, draft: HabitDraft, today: Day): Records {
  const habit = records.habits.get(id);
  if (!habit) throw new Refusal('This habit has been deleted.');
  const { schedule, ...details } = draft;
  const rescheduled = reschedule(records, habit, schedule, today);
  const next = withHabit(records, { ...rescheduled, ...details });
  const sameAlerts = rescheduled === habit && details.reminderTime === habit.reminderTime;
  return sameAlerts ? next : withoutSnoozes(next, id);
}

export function archiveHabit(records: Records, id: string, today: Day): Records {
  const habit = records.habits.get(id);
  if (!habit || habit.archived) return records;
  const from = checkStateOn(records, id, today) === 'done' ? addDays(today, 1) : today;
  return withHabit(records, changedFrom(habit, { archived: true }, from));
}

export function unarchiveHabit(records: Records, id: string, today: Day): Records {
  const habit = records.habits.get(id);
  if (!habit?.archived) return records;
  return withHabit(records, changedFrom(habit, { archived: false }, today));
}

/** Checks, skips or clears a day, and stores any milestone that this reaches. */
export function setHabitDay(
  records: Records,
  id: string,
  day: Day,
  state: OccurrenceState,
  today: Day,
): Records {
  const habit = records.habits.get(id);
  if (!habit || checkStateOn(records, id, day) === state) return records;
  if (state === 'open')
    return { ...records, habitChecks: records.habitChecks.remove([slotKey(day, id)]) };
  const done = state === 'done';
  if (done && day > today) throw new Refusal('A habit cannot be ticked before its day.');
  const check = { habitId: id, date: day, done, ...(!done && { skipped: true }) };
  const habitChecks = records.habitChecks.put([check]);
  return storeMilestonesThrough({ ...records, habitChecks }, habit, day, today);
}
