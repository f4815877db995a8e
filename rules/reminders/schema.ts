import * as v from 'valibot';
import { VITAL_TYPES } from '@/rules/health/units';
import { doseSchema, stockSchema } from '@/rules/medicines/schema';
import {
  clockField,
  idField,
  localTimeField,
  snoozeField,
  soundField,
  timestampField,
  titleField,
  wholeNumber,
} from '@/rules/records/fields';
import { pastSchedulesField } from '@/rules/recurrence/pastSchedules';
import { cyclingRecurrenceSchema, MAX_COUNT } from '@/rules/recurrence/schema';

const slotOverrideSchema = v.object({ slot: localTimeField, at: localTimeField });

const scheduleSchema = v.object({
  /** When it first rings. */
  at: localTimeField,
  recurrence: v.nullable(cyclingRecurrenceSchema),
  /** Every time of day at which it rings, when there are several. */
  times: v.optional(v.array(clockField)),
  /** Doses around an edit that are due `at` another time than the `slot` that the rule gives. */
  overrides: v.optional(v.array(slotOverrideSchema)),
  /** Where a course ended before its schedule did, or a taper ends in the small hours. */
  lastSlot: v.optional(localTimeField),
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
  pastSchedules: pastSchedulesField(scheduleSchema),
  restedSchedules: pastSchedulesField(scheduleSchema),
  /** How much of the repeat's count had gone by before Daykeep followed it. */
  countedBefore: v.optional(wholeNumber(-MAX_COUNT, MAX_COUNT)),
  /** What it was called up to each of these times, oldest first, such as before a change of dose. */
  pastTitles: v.optional(v.array(v.object({ title: titleField, lastSlot: localTimeField }))),
  /** A reminder with a dose is a medicine. */
  dose: v.optional(doseSchema),
  /** Like `pastTitles`. There is no dose for a time when it was not a medicine. */
  pastDoses: v.optional(
    v.array(v.object({ dose: v.optional(doseSchema), lastSlot: localTimeField })),
  ),
  stock: v.optional(stockSchema),
  /** Its schedule rests, as in a pause, and doses are recorded whenever they are taken. */
  asNeeded: v.optional(v.boolean()),
  /** The vital that it asks for. */
  reading: v.optional(v.picklist(VITAL_TYPES)),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;
export type ReminderSchedule = v.InferOutput<typeof scheduleSchema>;
export type SlotOverride = v.InferOutput<typeof slotOverrideSchema>;
