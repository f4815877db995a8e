import * as v from 'valibot';
import {
  clockField,
  dayField,
  idField,
  quantityField,
  requiredText,
  wholeNumber,
} from '@/rules/records/fields';
import { pastSchedulesField } from '@/rules/recurrence/pastSchedules';
import { recurrenceSchema } from '@/rules/recurrence/schema';
import { countCharacters } from '@/rules/words';

export const MAX_HABIT_NAME_LENGTH = 60;
export const MAX_TIMES_PER_WEEK = 6;
export const MAX_TIMES_PER_MONTH = 30;
export const MAX_HABIT_AMOUNT = 10_000_000;
export const MAX_UNIT_LENGTH = 20;
export const MAX_DAY_NOTE_LENGTH = 500;
export const GOAL_PERIODS = ['day', 'week', 'month'] as const;

export const habitNameField = requiredText('name', MAX_HABIT_NAME_LENGTH);

function shortText(noun: string, maxLength: number): v.GenericSchema<string> {
  const message = `Keep the ${noun} to ${maxLength} characters or fewer.`;
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => countCharacters(text) <= maxLength, message),
  );
}

export const dayNoteField = shortText('note', MAX_DAY_NOTE_LENGTH);
const amountField = v.pipe(quantityField, v.maxValue(MAX_HABIT_AMOUNT));

const goalSchema = v.object({
  amount: amountField,
  unit: shortText('unit', MAX_UNIT_LENGTH),
  per: v.picklist(GOAL_PERIODS),
  /** A limit to stay within, and not a target to reach. */
  atMost: v.boolean(),
});

/** All that decides how a day is judged, so that a change of it leaves the past alone. */
export const habitScheduleSchema = v.pipe(
  v.object({
    ...recurrenceSchema.entries,
    /** Any this many days of a week, in place of fixed days. */
    timesPerWeek: v.optional(wholeNumber(1, MAX_TIMES_PER_WEEK)),
    /** The same, of a calendar month. */
    timesPerMonth: v.optional(wholeNumber(1, MAX_TIMES_PER_MONTH)),
    /** For a habit that is counted. */
    goal: v.optional(goalSchema),
    /** A day is kept unless it has a slip. */
    avoid: v.optional(v.boolean()),
    /** The day from which it counts its intervals, where that is not the habit's `createdAt`. */
    anchor: v.optional(dayField),
  }),
  v.check(
    ({ timesPerWeek, timesPerMonth, goal, avoid }) =>
      [timesPerWeek, timesPerMonth, goal, avoid].filter(Boolean).length < 2,
    'A habit is of one kind at a time.',
  ),
);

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
  /** One of those that was reached from an alert, while no screen could say so. */
  unannounced: v.optional(v.number()),
  /** When each of those came that needed no tick, so that a wrong clock's can be taken back. */
  arrivals: v.optional(v.array(v.object({ milestone: v.number(), on: dayField }))),
  /** What one tap adds to a counted habit; 1 unless given. */
  step: v.optional(v.pipe(amountField, v.gtValue(0))),
  /** Where its weeks begin, fixed when it first gets a weekly target; Monday unless given. */
  weekStart: v.optional(wholeNumber(0, 6)),
  /** Time in the archive is a pause. */
  pastSchedules: pastSchedulesField(habitScheduleSchema),
  restedSchedules: pastSchedulesField(habitScheduleSchema),
});

export const habitCheckSchema = v.object({
  habitId: idField,
  date: dayField,
  done: v.boolean(),
  /** Neither done nor missed. */
  skipped: v.optional(v.boolean()),
  slipped: v.optional(v.boolean()),
  amount: v.optional(amountField),
  note: v.optional(dayNoteField),
  /** It came from a file. Other rows show that by their id. */
  imported: v.optional(v.boolean()),
  /** It joined a habit made here, which the file knows by this id whatever it is renamed to. */
  importedAs: v.optional(idField),
});

export type Goal = v.InferOutput<typeof goalSchema>;
export type Habit = v.InferOutput<typeof habitSchema>;
export type HabitCheck = v.InferOutput<typeof habitCheckSchema>;
export type HabitSchedule = v.InferOutput<typeof habitScheduleSchema>;
