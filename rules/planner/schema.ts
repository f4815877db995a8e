import * as v from 'valibot';
import { DAY_MINUTES } from '@/constants/durations';
import { noteSchema } from '@/rules/notes/schema';
import {
  dayField,
  idField,
  localTimeField,
  snoozeField,
  soundField,
  timestampField,
  titleField,
  wholeNumber,
} from '@/rules/records/fields';
import { repeatAfterSchema } from '@/rules/recurrence/repeatAfter';
import { recurrenceSchema } from '@/rules/recurrence/schema';

export const MAX_ALERT_LEAD_MINUTES = 28 * DAY_MINUTES;
/** How the id of an item from a calendar file begins. */
export const IMPORTED = 'ics-';
export const END_NOT_AFTER_START = 'The end must be after the start.';

/** A habit, or a repeating item by the label of its series. */
const pausedSchema = v.object({ source: v.picklist(['habit', 'item']), id: idField });

export const plannerItemSchema = v.pipe(
  v.object({
    id: idField,
    type: v.picklist(['task', 'event', 'appointment']),
    title: titleField,
    notes: v.string(),
    /** Null for a task with no date. An all-day item starts at 00:00. */
    start: v.nullable(localTimeField),
    /** An all-day item of several days ends at 23:59 on its last day. */
    end: v.nullable(localTimeField),
    allDay: v.boolean(),
    recurrence: v.nullable(recurrenceSchema),
    /** For a one-off. A repeating item's ticks are occurrence marks. */
    done: v.boolean(),
    reminderId: v.nullable(v.string()),
    createdAt: timestampField,
    updatedAt: timestampField,
    skipped: v.optional(v.boolean()),
    /** When it was ticked or skipped. */
    doneAt: v.optional(localTimeField),
    /** Minutes before the start; for an all-day item, before 09:00. */
    alerts: v.optional(v.array(wholeNumber(0, MAX_ALERT_LEAD_MINUTES))),
    sound: v.optional(soundField),
    snoozeMinutes: v.optional(snoozeField),
    /** When set, `start`, `end` and the rule are in this zone and not the phone's. */
    zone: v.optional(v.string()),
    /** Days on which the rule does not fall: deleted, or moved to an item of their own. */
    exceptDays: v.optional(v.array(dayField)),
    /** A label that the rows of one repeat share. Without it, the row's id is its label. */
    seriesId: v.optional(idField),
    /** For an occurrence that was changed by itself: the day of the repeat that it stands for. */
    seriesSlot: v.optional(dayField),
    /** The version of the event in the calendar file that it came from. */
    fileRevision: v.optional(v.string()),
    place: v.optional(v.string()),
    /** In place of the colour of its type. */
    color: v.optional(v.string()),
    /** A row that repeats has none ticked: ticking one gives that occurrence a row of its own. */
    steps: v.optional(noteSchema.entries.items),
    /** For a task without a rule. Dealing with it adds the next one, which is `nextId`. */
    repeatAfter: v.optional(repeatAfterSchema),
    nextId: v.optional(idField),
    /** What an event of several days pauses while it lasts. An id that is gone pauses nothing. */
    pauses: v.optional(v.array(pausedSchema)),
  }),
  v.forward(
    v.check(
      ({ start, end }) => end === null || (start !== null && end > start),
      END_NOT_AFTER_START,
    ),
    ['end'],
  ),
);

export type PlannerItem = v.InferOutput<typeof plannerItemSchema>;
export type Paused = v.InferOutput<typeof pausedSchema>;
