import { describeRecurrence } from '@/rules/recurrence/describe';
import type { Day } from '@/rules/time/days';
import { formatDay, formatMonth } from '@/rules/time/wording';
import type { DayState, WeekProgress } from './dayStates';
import type { MonthHistory } from './overview';
import type { Habit, HabitSchedule } from './schema';
import { anchorOf } from './spans';

export const DAY_WORDS: Record<DayState, string> = {
  done: 'done',
  extra: 'done, not scheduled',
  skipped: 'skipped',
  missed: 'missed',
  open: 'not done yet',
  spared: 'first day, not counted',
  rest: 'rest day',
  unscheduled: 'not scheduled',
};

/** "Daily", "Mon, Wed, Fri", "3 times a week". */
export function describeHabitSchedule(
  schedule: HabitSchedule,
  anchor: Day,
  weekStart: number,
): string {
  const times = schedule.timesPerWeek;
  if (times) return `${['Once', 'Twice'][times - 1] ?? `${times} times`} a week`;
  return describeRecurrence(schedule, anchor, weekStart, { brief: true });
}

/** A habit's present schedule, and its start if that is still to come. */
export function describeRhythm(habit: Habit, today: Day, weekStart: number): string {
  const { schedule, createdAt } = habit;
  const text = describeHabitSchedule(schedule, anchorOf(habit), weekStart);
  return createdAt > today ? `${text}, from ${formatDay(createdAt, 'short', today)}` : text;
}

export function describeWeek({ done, needed }: WeekProgress): string {
  return `${done} of ${needed} this week`;
}

export function describeMonth({ month, done, missed, skipped }: MonthHistory): string {
  const counts = [`${done} done`, missed && `${missed} missed`, skipped && `${skipped} skipped`];
  return `${formatMonth(month)}: ${counts.filter(Boolean).join(', ')}`;
}

export function describeStreak(days: number): string {
  return days > 0 ? `${days}-day streak` : 'No streak';
}
