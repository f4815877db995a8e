import * as v from 'valibot';
import {
  dayField,
  idField,
  localTimeField,
  quantityField,
  timestampField,
} from '@/rules/records/fields';
import type { Day } from '@/rules/time/days';
import { hasClock, type LocalTime } from '@/rules/time/localTime';

const reminderOccurrenceSchema = v.object({
  source: v.picklist(['reminder']),
  id: idField,
  slot: localTimeField,
});

const dayOccurrenceSchema = v.object({
  source: v.picklist(['item', 'habit', 'bill', 'cancelBy', 'refill', 'expiry']),
  id: idField,
  /** An item's day is in its own zone, and a bill's is the one on which it is due. */
  slot: dayField,
});

/** Names one occurrence of a record. */
export const occurrenceSchema = v.variant('source', [
  reminderOccurrenceSchema,
  dayOccurrenceSchema,
]);

/** What the user recorded for one occurrence of a reminder or of a repeating item. */
export const occurrenceMarkSchema = v.object({
  ownerId: idField,
  slot: v.union([localTimeField, dayField]),
  state: v.picklist(['done', 'skipped']),
  at: localTimeField,
  /** How much was taken or done, where that is measured. */
  quantity: v.optional(quantityField),
  /** The reading that was taken for it. */
  vitalId: v.optional(v.nullable(idField)),
  /** It was ticked before it had that reading, and so outlasts it. */
  byHand: v.optional(v.boolean()),
  /** A dose that was taken at its own time, and only ticked `at`. */
  filledIn: v.optional(v.boolean()),
});

export const snoozeSchema = v.variant('source', [
  v.object({ ...reminderOccurrenceSchema.entries, fireAt: timestampField }),
  v.object({ ...dayOccurrenceSchema.entries, fireAt: timestampField }),
]);

/** An alert whose button has been acted on; a phone can deliver one press several times. */
export const answeredAlertSchema = v.object({ id: idField, at: timestampField });

export type Occurrence = v.InferOutput<typeof occurrenceSchema>;
export type ReminderOccurrence = v.InferOutput<typeof reminderOccurrenceSchema>;
export type DayOccurrence = v.InferOutput<typeof dayOccurrenceSchema>;
export type OccurrenceMark = v.InferOutput<typeof occurrenceMarkSchema>;
export type ReminderMark = Omit<OccurrenceMark, 'slot'> & { slot: LocalTime };
export type ItemMark = Omit<OccurrenceMark, 'slot'> & { slot: Day };
export type Snooze = v.InferOutput<typeof snoozeSchema>;
export type AnsweredAlert = v.InferOutput<typeof answeredAlertSchema>;
export type OccurrenceState = OccurrenceMark['state'] | 'open';

/** Ids from another program's file can be the same in two collections, but an item's slot is a day. */
export function isReminderMark(mark: OccurrenceMark): mark is ReminderMark {
  return hasClock(mark.slot);
}

export function isItemMark(mark: OccurrenceMark): mark is ItemMark {
  return !isReminderMark(mark);
}

export function occurrenceKey({ source, id, slot }: Occurrence): string {
  return `${source}|${id}|${slot}`;
}

/** The key of a mark or a habit check. */
export function slotKey(slot: Day | LocalTime, ownerId: string): string {
  return `${slot}|${ownerId}`;
}
