import * as v from 'valibot';
import { clockField } from '@/rules/records/fields';
import { repeating } from '@/rules/recurrence/schema';
import { weekdayOf } from '@/rules/time/days';
import { type Habit, habitNameField, type HabitSchedule, habitScheduleSchema } from './schema';
import { anchorOf } from './spans';

export const habitDraftSchema = v.object({
  name: habitNameField,
  color: v.string(),
  schedule: v.pipe(
    habitScheduleSchema,
    v.check(
      ({ kind, weekdays }) => kind !== 'weekly' || weekdays.length > 0,
      'Choose at least one day.',
    ),
  ),
  reminderTime: v.nullable(clockField),
});

/** A habit as its form holds it. */
export type HabitDraft = v.InferOutput<typeof habitDraftSchema>;

/** The schedules that the form edits in place, as each is when first chosen. */
export const SIMPLE_SCHEDULES = {
  daily: repeating('daily'),
  weekdays: repeating('weekly', { weekdays: [1, 2, 3, 4, 5] }),
  timesPerWeek: { ...repeating('daily'), timesPerWeek: 3 },
} satisfies Record<string, HabitSchedule>;

export type ScheduleStyle = keyof typeof SIMPLE_SCHEDULES | 'custom';

export function styleOf({
  kind,
  interval,
  until,
  count,
  timesPerWeek,
}: HabitSchedule): ScheduleStyle {
  if (timesPerWeek) return 'timesPerWeek';
  if (until || count) return 'custom';
  if (kind === 'daily') return 'daily';
  return kind === 'weekly' && interval === 1 ? 'weekdays' : 'custom';
}

export function blankHabitDraft(color: string): HabitDraft {
  return { name: '', color, schedule: SIMPLE_SCHEDULES.daily, reminderTime: null };
}

export function toHabitDraft(habit: Habit): HabitDraft {
  const { name, color, schedule, reminderTime } = habit;
  const implied = schedule.kind === 'weekly' && schedule.weekdays.length === 0;
  return {
    name,
    color,
    schedule: implied ? { ...schedule, weekdays: [weekdayOf(anchorOf(habit))] } : schedule,
    reminderTime,
  };
}
