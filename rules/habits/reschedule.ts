import type { Records } from '@/rules/records/records';
import { isSamePattern, isSameRule } from '@/rules/recurrence/compare';
import { nextOccurrences } from '@/rules/recurrence/expand';
import { endRest, endSchedule, presentSince } from '@/rules/recurrence/pastSchedules';
import { isSameData } from '@/rules/sameData';
import { addDays, type Day, later, toDayNumber } from '@/rules/time/days';
import { atClock, dayOf, START_OF_DAY } from '@/rules/time/localTime';
import { checkOn, hasHappened, startOf } from './checks';
import type { Habit, HabitSchedule } from './schema';
import { anchorOf, scheduledDays } from './spans';

function isSameSchedule(a: HabitSchedule, b: HabitSchedule, habit: Habit): boolean {
  return (
    a.timesPerWeek === b.timesPerWeek &&
    a.timesPerMonth === b.timesPerMonth &&
    !a.avoid === !b.avoid &&
    isSameData(a.goal, b.goal) &&
    isSameRule(a, b, anchorOf(habit, b))
  );
}

/** A new schedule counts its intervals from today, or from a start that is still to come. */
export function newAnchor(habit: Habit, today: Day): Day {
  return later(today, habit.createdAt);
}

/** The day from which `schedule` would count its intervals. Another end alone keeps the rhythm. */
export function anchorFor(habit: Habit, schedule: HabitSchedule, today: Day): Day {
  const [present, start] = [anchorOf(habit), newAnchor(habit, today)];
  if (!isSamePattern(schedule, habit.schedule, present)) return start;
  if (!schedule.count || habit.schedule.count) return present;
  // A count that is new begins with the next day that is due.
  return nextOccurrences({ ...schedule, count: undefined }, present, start, 1)[0] ?? start;
}

/** Gives a habit another schedule, or moves it in or out of the archive, as a day begins. */
export function changedFrom(
  habit: Habit,
  changes: Partial<Pick<Habit, 'schedule' | 'archived'>>,
  day: Day,
): Habit {
  const next = { ...habit, ...changes };
  const at = atClock(day, START_OF_DAY);
  if (habit.archived) next.restedSchedules = endRest(habit, habit.schedule, at);
  const pastSchedules = endSchedule(
    habit.pastSchedules,
    habit.archived ? null : habit.schedule,
    next.archived ? null : next.schedule,
    at,
  );
  return { ...next, pastSchedules };
}

/** Applies a schedule from today, and leaves earlier days to the schedules they had. */
export function reschedule(
  records: Records,
  habit: Habit,
  chosen: HabitSchedule,
  today: Day,
): Habit {
  if (isSameSchedule(chosen, habit.schedule, habit)) return habit;
  const day = toDayNumber(today);
  // A schedule that has not yet ruled a past day leaves no trace.
  if (!habit.archived && startOf(records, habit) >= day)
    return { ...habit, schedule: { ...chosen, anchor: undefined }, pastSchedules: undefined };
  // A second change on one day starts again from the schedule that the day began with.
  const changedToday = dayOf(presentSince(habit.pastSchedules)) >= today;
  const before = (changedToday && habit.pastSchedules?.at(-1)?.schedule) || habit.schedule;
  const anchor = anchorFor({ ...habit, schedule: before }, chosen, today);
  const schedule = isSameSchedule(chosen, before, habit) ? before : { ...chosen, anchor };
  // A check already made today keeps counting, even if the new schedule leaves today out.
  const keepsToday =
    hasHappened(checkOn(records, habit.id, today)) &&
    scheduledDays({ schedule, anchor, first: day, last: day }).length === 0;
  return changedFrom(habit, { schedule }, keepsToday ? addDays(today, 1) : today);
}
