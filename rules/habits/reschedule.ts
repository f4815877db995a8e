import type { Records } from '@/rules/records/records';
import { addDays, type Day, later, toDayNumber } from '@/rules/time/days';
import { checkStateOn, startOf } from './checks';
import type { Habit, HabitSchedule } from './schema';
import { anchorOf, scheduledDays, schedulesOf } from './spans';
import { describeHabitSchedule } from './wording';

/** Compared as worded, since a schedule carries fields that its kind ignores. */
function isSameSchedule(a: HabitSchedule, b: HabitSchedule, anchor: Day): boolean {
  return describeHabitSchedule(a, anchor, 1) === describeHabitSchedule(b, anchor, 1);
}

/** A new schedule counts its intervals from today, or from a start that is still to come. */
export function newAnchor(habit: Habit, today: Day): Day {
  return later(today, habit.createdAt);
}

/** The day from which `schedule` would count its intervals, if the habit were given it today. */
export function anchorFor(habit: Habit, schedule: HabitSchedule, today: Day): Day {
  const present = anchorOf(habit);
  return isSameSchedule(schedule, habit.schedule, present) ? present : newAnchor(habit, today);
}

/** Applies a schedule from today, and leaves earlier days to the schedules they had. */
export function reschedule(
  records: Records,
  habit: Habit,
  schedule: HabitSchedule,
  today: Day,
): Habit {
  if (isSameSchedule(schedule, habit.schedule, anchorOf(habit))) return habit;
  const day = toDayNumber(today);
  const anchor = anchorFor(habit, schedule, today);
  const yesterday = addDays(today, -1);
  // A schedule that has not yet ruled a past day leaves no trace.
  const older = schedulesOf(habit).filter((_, index, all) =>
    index === 0 ? startOf(records, habit) < day : all[index - 1]!.lastDay < yesterday,
  );
  const previous = older.pop();
  if (!previous) return { ...habit, schedule, scheduleAnchor: undefined, pastSchedules: undefined };
  if (isSameSchedule(schedule, previous.schedule, previous.anchor)) {
    // Changed back on the same day, so it carries on as if never interrupted.
    return {
      ...habit,
      schedule: previous.schedule,
      scheduleAnchor: previous.anchor,
      pastSchedules: older,
    };
  }
  // A check already made today keeps counting, even if the new schedule leaves today out.
  const keepsToday =
    checkStateOn(records, habit.id, today) === 'done' &&
    scheduledDays({ schedule, anchor, first: day, last: day }).length === 0;
  const lastDay = keepsToday ? today : yesterday;
  return {
    ...habit,
    schedule,
    scheduleAnchor: anchor,
    pastSchedules: [...older, { ...previous, lastDay }],
  };
}
