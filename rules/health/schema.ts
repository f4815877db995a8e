import * as v from 'valibot';
import { dayField, idField, localTimeField, titleField } from '@/rules/records/fields';

export const vitalSchema = v.object({
  id: idField,
  type: v.picklist(['bp', 'sugar', 'weight', 'sleep']),
  systolic: v.nullable(v.number()),
  diastolic: v.nullable(v.number()),
  value: v.nullable(v.number()),
  /** mmHg, mg/dL, mmol/L, kg, lb or h. */
  unit: v.string(),
  context: v.string(),
  at: localTimeField,
  pulse: v.optional(v.number()),
});

export const labSummarySchema = v.object({
  id: idField,
  title: titleField,
  date: dayField,
  summary: v.string(),
  documentId: v.nullable(v.string()),
});

export type Vital = v.InferOutput<typeof vitalSchema>;
export type LabSummary = v.InferOutput<typeof labSummarySchema>;
