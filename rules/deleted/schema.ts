import * as v from 'valibot';
import { idField, timestampField } from '@/rules/records/fields';

/** It is held to its own collection's schema when it is put back. */
const anyRow = v.record(v.string(), v.unknown());

/** One entry of Recently deleted: all that one deletion took. */
export const deletionSchema = v.object({
  id: idField,
  deletedAt: timestampField,
  /** What the user knew the record by. */
  title: v.string(),
  collection: v.string(),
  key: v.string(),
  /** The rows that went, and any that the deletion's rule rewrote or added. */
  changes: v.array(
    v.object({
      name: v.string(),
      key: v.string(),
      was: v.optional(anyRow),
      became: v.optional(anyRow),
    }),
  ),
  /** The rows that stayed, but whose `field` held the `id` of one that went. */
  links: v.array(
    v.object({ name: v.string(), field: v.string(), id: idField, keys: v.array(v.string()) }),
  ),
});

/** A deleted row that came from a file. It outlasts Recently deleted, so that no import undoes it. */
export const deletedImportSchema = v.object({ id: idField, importId: idField });

export type DeletedImport = v.InferOutput<typeof deletedImportSchema>;
export type Deletion = v.InferOutput<typeof deletionSchema>;
