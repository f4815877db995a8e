import type { Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import type { Habit } from './schema';
import { habitStatistics } from './statistics';
import { bestStreakFrom } from './streak';

export const MILESTONES = [7, 21, 30, 66, 100, 365];

/** A stored milestone stays reached, even when a check behind it is taken back. */
export function milestonesReached({ milestones = [] }: Habit, bestStreak: number): number[] {
  return MILESTONES.filter((days) => days <= bestStreak || milestones.includes(days));
}

/** Null once all are reached. */
export function daysToNextMilestone(reached: number[], streak: number): number | null {
  const next = MILESTONES.find((days) => !reached.includes(days));
  return next === undefined ? null : next - streak;
}

function storeMilestones(records: Records, habit: Habit, streak: number): Records {
  const milestones = milestonesReached(habit, streak);
  if (milestones.every((days) => habit.milestones?.includes(days))) return records;
  return { ...records, habits: records.habits.put([{ ...habit, milestones }]) };
}

/** Stores what the streak through a day that was just marked has reached. */
export function storeMilestonesThrough(
  records: Records,
  habit: Habit,
  day: Day,
  today: Day,
): Records {
  return storeMilestones(records, habit, bestStreakFrom(records, habit, day, today));
}

/** For imported histories: stores what every habit has already reached. */
export function storePastMilestones(records: Records, today: Day): Records {
  return records.habits
    .all()
    .reduce(
      (next, habit) => storeMilestones(next, habit, habitStatistics(next, habit, today).bestStreak),
      records,
    );
}

/** The highest milestone that a change reached for the first time. */
export function newMilestone(
  before: Records,
  after: Records,
  today: Day,
): { habit: Habit; days: number } | undefined {
  for (const habit of after.habits.rowsNotIn(before.habits)) {
    const was = before.habits.get(habit.id);
    if (!was) continue;
    const known = milestonesReached(was, habitStatistics(before, was, today).bestStreak);
    const days = habit.milestones?.filter((stored) => !known.includes(stored)).at(-1);
    if (days) return { habit, days };
  }
  return undefined;
}
