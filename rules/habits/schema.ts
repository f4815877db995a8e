import * as v from 'valibot';
import { clockField, dayField, idField, requiredText, wholeNumber } from '@/rules/records/fields';
import { recurrenceSchema } from '@/rules/recurrence/schema';

export const MAX_HABIT_NAME_LENGTH = 60;
export const MAX_TIMES_PER_WEEK = 6;

export const habitNameField = requiredText('name', MAX_HABIT_NAME_LENGTH);

export const habitScheduleSchema = v.object({
  ...recurrenceSchema.entries,
  /** Any this many days of a week, in place of fixed days. */
  timesPerWeek: v.optional(wholeNumber(1, MAX_TIMES_PER_WEEK)),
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
  /** The day from which `schedule` counts its intervals, where that is not `createdAt`. */
  scheduleAnchor: v.optional(dayField),
  /** Oldest first. Each ruled from the end of the one before it to its `lastDay`. */
  pastSchedules: v.optional(
    v.array(v.object({ schedule: habitScheduleSchema, anchor: dayField, lastDay: dayField })),
  ),
  /** While archived: the first day that no longer counts. */
  archivedFrom: v.optional(dayField),
  /** Earlier stretches in the archive, oldest first and inclusive. */
  pauses: v.optional(v.array(v.object({ from: dayField, to: dayField }))),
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
