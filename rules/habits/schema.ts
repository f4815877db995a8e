import * as v from 'valibot';
import { clockField, dayField, idField, requiredText, wholeNumber } from '@/rules/records/fields';
import { pastSchedulesField } from '@/rules/recurrence/pastSchedules';
import { recurrenceSchema } from '@/rules/recurrence/schema';

export const MAX_HABIT_NAME_LENGTH = 60;
export const MAX_TIMES_PER_WEEK = 6;

export const habitNameField = requiredText('name', MAX_HABIT_NAME_LENGTH);

export const habitScheduleSchema = v.object({
  ...recurrenceSchema.entries,
  /** Any this many days of a week, in place of fixed days. */
  timesPerWeek: v.optional(wholeNumber(1, MAX_TIMES_PER_WEEK)),
  /** The day from which it counts its intervals, where that is not the habit's `createdAt`. */
  anchor: v.optional(dayField),
});

export const habitSchema = v.object({
  id: idField,
  name: habitNameField,
  color: v.string(),
  schedule: habitScheduleSchema,
  reminderTime: v.nullable(clockField),
  archived: v.boolean(),
  createdAt: dayField,
  order: v.optional(v.number()),
  /** Streak lengths already celebrated. */
  milestones: v.optional(v.array(v.number())),
  /** Time in the archive is a pause. */
  pastSchedules: pastSchedulesField(habitScheduleSchema),
});

export const habitCheckSchema = v.object({
  habitId: idField,
  date: dayField,
  done: v.boolean(),
  /** Neither done nor missed. */
  skipped: v.optional(v.boolean()),
});

export type Habit = v.InferOutput<typeof habitSchema>;
export type HabitCheck = v.InferOutput<typeof habitCheckSchema>;
export type HabitSchedule = v.InferOutput<typeof habitScheduleSchema>;
