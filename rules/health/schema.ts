import * as v from 'valibot';
import { dayField, idField, localTimeField, titleField } from '@/rules/records/fields';
import { SPANS } from './periods';
import { rangeProblems } from './ranges';
import { VITAL_TYPES } from './units';

export const vitalSchema = v.pipe(
  v.object({
    id: idField,
    type: v.picklist(VITAL_TYPES),
    systolic: v.nullable(v.number()),
    diastolic: v.nullable(v.number()),
    value: v.nullable(v.number()),
    /** As it was entered. A restored record may spell it any way, so read it with `unitOf`. */
    unit: v.string(),
    context: v.string(),
    at: localTimeField,
    pulse: v.optional(v.number()),
  }),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const { message } of rangeProblems(dataset.value)) addIssue({ message });
  }),
);

const labResultSchema = v.object({
  name: titleField,
  /** Text for what is no number, such as "<5" or "negative". */
  value: v.union([v.pipe(v.number(), v.finite()), v.string()]),
  unit: v.string(),
});

export const labSummarySchema = v.object({
  id: idField,
  title: titleField,
  date: dayField,
  summary: v.string(),
  documentId: v.nullable(v.string()),
  results: v.optional(v.array(labResultSchema)),
});

/** What the report's screen remembers. */
export const reportOptionsSchema = v.object({
  name: v.string(),
  span: v.picklist(SPANS),
  /** A first day that was picked in place of the span. */
  from: v.optional(dayField),
  /** Parts by name and medicines by id, so that a new medicine is included. */
  leftOut: v.array(v.string()),
  /** Other reminders can be about anything, so none is included until it is chosen. */
  reminderIds: v.array(v.string()),
  /** Absent until the user chooses; see `tablesOf`. */
  tables: v.optional(v.picklist(['entries', 'months'])),
});

export type Vital = v.InferOutput<typeof vitalSchema>;
export type LabSummary = v.InferOutput<typeof labSummarySchema>;
export type LabResult = v.InferOutput<typeof labResultSchema>;
export type ReportOptions = v.InferOutput<typeof reportOptionsSchema>;
