import { describeRecurrence } from '@/rules/recurrence/describe';
import type { Day } from '@/rules/time/days';
import type { HabitSchedule } from './schema';

/** "Daily", "Mon, Wed, Fri", "3 times a week". */
export function describeHabitSchedule(
  schedule: HabitSchedule,
  anchor: Day,
  weekStart: number,
): string {
  const times = schedule.timesPerWeek;
  if (times) return `${['Once', 'Twice'][times - 1] ?? `${times} times`} a week`;
  const text = describeRecurrence(schedule, anchor, weekStart);
  return schedule.weekdays.length > 1 ? text.replace('Weekly on ', '') : text;
}

export function describeStreak(days: number): string {
  return days > 0 ? `${days}-day streak` : 'No streak';
}
