import * as v from 'valibot';
import {
  dayField,
  idField,
  localTimeField,
  quantityField,
  timestampField,
} from '@/rules/records/fields';

const slotField = v.union([localTimeField, dayField]);

/** Names one occurrence of a record. */
const occurrenceSchema = v.object({
  source: v.picklist(['item', 'reminder', 'habit', 'bill']),
  id: idField,
  /** A reminder's local time; the day of an item (in its own zone), a habit or a due bill. */
  slot: slotField,
});

/** What the user recorded for one occurrence of a reminder or of a repeating item. */
export const occurrenceMarkSchema = v.object({
  ownerId: idField,
  slot: slotField,
  state: v.picklist(['done', 'skipped']),
  at: localTimeField,
  /** How much was taken or done, where that is measured. */
  quantity: v.optional(quantityField),
});

export const snoozeSchema = v.object({ ...occurrenceSchema.entries, fireAt: timestampField });

/** An alert whose button has been acted on; a phone can deliver one press several times. */
export const answeredAlertSchema = v.object({ id: idField, at: timestampField });

export type Occurrence = v.InferOutput<typeof occurrenceSchema>;
export type OccurrenceMark = v.InferOutput<typeof occurrenceMarkSchema>;
export type Snooze = v.InferOutput<typeof snoozeSchema>;
export type AnsweredAlert = v.InferOutput<typeof answeredAlertSchema>;
export type OccurrenceState = OccurrenceMark['state'] | 'open';

/** Ids from another program's file can be the same in two collections, but an item's slot is a day. */
export function isReminderMark({ slot }: OccurrenceMark): boolean {
  return slot.length > 'YYYY-MM-DD'.length;
}

export function occurrenceKey({ source, id, slot }: Occurrence): string {
  return `${source}|${id}|${slot}`;
}

/** The key of a mark or a habit check. */
export function slotKey(slot: string, ownerId: string): string {
  return `${slot}|${ownerId}`;
}
