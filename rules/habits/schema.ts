import * as v from 'valibot';
import { clockField, dayField, idField, requiredText, wholeNumber } from '@/rules/records/fields';
import { recurrenceSchema } from '@/rules/recurrence/schema';

export const habitNameField = requiredText('name', 60);

export const habitSchema = v.object({
  id: idField,
  name: habitNameField,
  color: v.string(),
  schedule: v.object({
    ...recurrenceSchema.entries,
    /** Any this many days of a week, in place of fixed days. */
    timesPerWeek: v.optional(wholeNumber(1, 6)),
  }),
  reminderTime: v.nullable(clockField),
  archived: v.boolean(),
  createdAt: dayField,
  order: v.optional(v.number()),
  /** Streak lengths already celebrated. */
  milestones: v.optional(v.array(v.number())),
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
