import type * as v from 'valibot';
import {
  answeredAlertSchema,
  occurrenceKey,
  occurrenceMarkSchema,
  slotKey,
  snoozeSchema,
} from '@/rules/agenda/schema';
import { billPaymentSchema, billSchema } from '@/rules/bills/schema';
import { documentSchema } from '@/rules/documents/schema';
import { habitCheckSchema, habitSchema } from '@/rules/habits/schema';
import { labSummarySchema, vitalSchema } from '@/rules/health/schema';
import { categorySchema, expenseSchema } from '@/rules/money/schema';
import { noteSchema } from '@/rules/notes/schema';
import { type PlannerItem, plannerItemSchema } from '@/rules/planner/schema';
import { reminderSchema } from '@/rules/reminders/schema';
import { daysBetween, monthOf } from '@/rules/time/days';
import type { TableShape } from './table';

export interface Collection<Row> extends TableShape<Row> {
  schema: v.GenericSchema<unknown, Row>;
}

/** The part for items and reminders that can show in any month. */
export const STANDING_PART = 'standing';
export const UNDATED_PART = 'undated';
/** A one-off item no longer than this lives in the part of the month it starts in. */
export const SHORT_ITEM_DAYS = 14;

const SCATTERED_PARTS = 64;

function itemPart({ start, end, recurrence }: PlannerItem): string {
  if (start === null) return UNDATED_PART;
  const long = end !== null && daysBetween(start, end) > SHORT_ITEM_DAYS;
  return recurrence || long ? STANDING_PART : monthOf(start);
}

function onePart(): string {
  return 'all';
}

/** Spreads records that have no lasting date evenly over parts. */
function scatter(id: string): string {
  let hash = 0;
  for (let i = 0; i < id.length; i++) hash = (hash * 31 + id.charCodeAt(i)) % 65_521;
  return String(hash % SCATTERED_PARTS);
}

function idOf(row: { id: string }): string {
  return row.id;
}

function partedByRow<Row extends { id: string }>(
  schema: v.GenericSchema<unknown, Row>,
  partOf: (row: Row) => string,
): Collection<Row> {
  return { schema, keyOf: idOf, partOf };
}

function partedByKey<Row>(
  schema: v.GenericSchema<unknown, Row>,
  keyOf: (row: NoInfer<Row>) => string,
  partOfKey: (key: string) => string,
): Collection<Row> {
  return { schema, keyOf, partOfKey, partOf: (row) => partOfKey(keyOf(row)) };
}

export const COLLECTIONS = {
  plannerItems: partedByRow(plannerItemSchema, itemPart),
  reminders: partedByRow(reminderSchema, ({ at, recurrence, pastSchedules }) =>
    recurrence || pastSchedules ? STANDING_PART : monthOf(at),
  ),
  habits: partedByKey(habitSchema, idOf, onePart),
  habitChecks: partedByKey(
    habitCheckSchema,
    (check) => slotKey(check.date, check.habitId),
    monthOf,
  ),
  expenses: partedByRow(expenseSchema, (expense) => monthOf(expense.date)),
  categories: partedByKey(categorySchema, idOf, onePart),
  bills: partedByKey(billSchema, idOf, onePart),
  vitals: partedByRow(vitalSchema, (vital) => monthOf(vital.at)),
  labSummaries: partedByKey(labSummarySchema, idOf, scatter),
  notes: partedByKey(noteSchema, idOf, scatter),
  documents: partedByKey(documentSchema, idOf, scatter),
  billPayments: partedByRow(billPaymentSchema, (payment) => monthOf(payment.due)),
  occurrenceMarks: partedByKey(
    occurrenceMarkSchema,
    (mark) => slotKey(mark.slot, mark.ownerId),
    monthOf,
  ),
  snoozes: partedByKey(snoozeSchema, occurrenceKey, onePart),
  answeredAlerts: partedByKey(answeredAlertSchema, idOf, onePart),
};

export type CollectionName = keyof typeof COLLECTIONS;
export type RowOf<Name extends CollectionName> = v.InferOutput<
  (typeof COLLECTIONS)[Name]['schema']
>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
