import * as v from 'valibot';
import {
  clockField,
  idField,
  localTimeField,
  snoozeField,
  soundField,
  timestampField,
  titleField,
} from '@/rules/records/fields';
import { recurrenceSchema } from '@/rules/recurrence/schema';

const scheduleSchema = v.object({
  /** When it first rings. */
  at: localTimeField,
  recurrence: v.nullable(recurrenceSchema),
  /** Every time of day at which it rings, when there are several. */
  times: v.optional(v.array(clockField)),
  /** The schedule holds from here on: its last edit or resumption. */
  since: v.optional(localTimeField),
  /** How much of the repeat's count was used up before `since`. */
  counted: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
});

export const reminderSchema = v.object({
  id: idField,
  title: titleField,
  note: v.string(),
  ...scheduleSchema.entries,
  sound: soundField,
  snoozeMinutes: snoozeField,
  active: v.boolean(),
  /** Left empty: an alert's id is derived from its occurrence. */
  notificationIds: v.array(v.string()),
  lastFiredAt: v.nullable(timestampField),
  repeatUntilDone: v.optional(v.boolean()),
  /** What held before each edit or pause, oldest first, so that the history stays as it was. */
  pastSchedules: v.optional(
    v.array(v.object({ ...scheduleSchema.entries, endedAt: localTimeField })),
  ),
  /** What it was called up to each of these times, oldest first, such as before a change of dose. */
  pastTitles: v.optional(v.array(v.object({ title: titleField, lastSlot: localTimeField }))),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;
export type ReminderSchedule = v.InferOutput<typeof scheduleSchema> & { endedAt?: string };
