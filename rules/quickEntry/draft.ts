import * as v from 'valibot';
import { habitNameField, habitScheduleSchema } from '@/rules/habits/schema';
import { doseSchema, taperStepSchema } from '@/rules/medicines/schema';
import { END_NOT_AFTER_START } from '@/rules/planner/schema';
import { clockField, dayField, localTimeField, titleField } from '@/rules/records/fields';
import { everFalls, NEVER_FALLS } from '@/rules/recurrence/draft';
import { repeatAfterSchema } from '@/rules/recurrence/repeatAfter';
import { reminderDraftSchema } from '@/rules/reminders/draft';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';

export const ENTRY_TYPES = ['task', 'event', 'appointment', 'habit', 'reminder'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

const fields = {
  title: titleField,
  day: dayField,
  /** Only a task can go without a date. */
  undated: v.boolean(),
  /** Empty for the whole day. Only a reminder has more than one. */
  times: v.array(clockField),
  end: v.nullable(localTimeField),
  recurrence: v.nullable(habitScheduleSchema),
  repeatAfter: v.nullable(repeatAfterSchema),
  alert: v.boolean(),
  /** Minutes of notice, for the alerts of a task, an event or an appointment. */
  leads: v.array(v.number()),
  /** What a tap adds to a counted habit. */
  step: v.optional(v.number()),
  /** The dose that a reminder's line names, which makes it a medicine unless that is switched off. */
  dose: v.optional(v.omit(doseSchema, ['taper'])),
  isMedicine: v.optional(v.boolean()),
  asNeeded: v.optional(v.boolean()),
  taper: v.optional(v.array(taperStepSchema)),
};

export const entryDraftSchema = v.pipe(
  v.variant('type', [
    v.object({ ...fields, type: v.picklist(['task', 'event', 'appointment']) }),
    v.object({ ...fields, type: v.literal('habit'), title: habitNameField }),
    v.object({ ...fields, type: v.literal('reminder'), times: reminderDraftSchema.entries.times }),
  ]),
  v.forward(
    v.check(
      ({ day, times: [time = START_OF_DAY], end }) => end === null || end > atClock(day, time),
      END_NOT_AFTER_START,
    ),
    ['end'],
  ),
  v.forward(
    v.check(({ recurrence, day }) => everFalls(recurrence, day), NEVER_FALLS),
    ['recurrence'],
  ),
);

/** What Quick Entry shows, which is exactly what it saves. */
export type EntryDraft = v.InferOutput<typeof entryDraftSchema>;

export function hasEnd(type: EntryType | undefined): boolean {
  return type === 'event' || type === 'appointment';
}
