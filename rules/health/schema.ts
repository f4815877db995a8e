import * as v from 'valibot';
import { dayField, idField, localTimeField, titleField } from '@/rules/records/fields';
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

export const labSummarySchema = v.object({
  id: idField,
  title: titleField,
  date: dayField,
  summary: v.string(),
  documentId: v.nullable(v.string()),
});

export type Vital = v.InferOutput<typeof vitalSchema>;
export type LabSummary = v.InferOutput<typeof labSummarySchema>;
