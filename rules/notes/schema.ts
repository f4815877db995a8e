import * as v from 'valibot';
import { idField, timestampField } from '@/rules/records/fields';

export const noteSchema = v.object({
  id: idField,
  kind: v.picklist(['text', 'checklist']),
  title: v.string(),
  body: v.string(),
  items: v.array(v.object({ id: idField, text: v.string(), checked: v.boolean() })),
  pinned: v.boolean(),
  updatedAt: timestampField,
  /** For a checklist. */
  onToday: v.optional(v.boolean()),
});

export type Note = v.InferOutput<typeof noteSchema>;
export type ChecklistItem = Note['items'][number];
