import * as v from 'valibot';
import { idField, timestampField, wholeNumber } from '@/rules/records/fields';

export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;

export const documentSchema = v.object({
  id: idField,
  name: v.pipe(v.string(), v.nonEmpty()),
  mimeType: v.string(),
  sizeBytes: wholeNumber(0, MAX_DOCUMENT_BYTES),
  /** Relative to the app's documents folder, whose path changes between updates on iOS. */
  localUri: v.string(),
  addedAt: timestampField,
});

export type StoredDocument = v.InferOutput<typeof documentSchema>;

export function localUriOf(fileName: string): string {
  return `files/${fileName}`;
}
