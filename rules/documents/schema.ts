import * as v from 'valibot';
import {
  dayField,
  idField,
  localTimeField,
  timestampField,
  wholeNumber,
} from '@/rules/records/fields';

export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;
export const MAX_NOTICE_DAYS = 365;

export const noticeField = wholeNumber(0, MAX_NOTICE_DAYS);

const expirySchema = v.object({
  on: dayField,
  noticeDays: noticeField,
  /** When it was ticked off, which ends its alerts. */
  doneAt: v.optional(localTimeField),
});

export const documentSchema = v.object({
  id: idField,
  name: v.pipe(v.string(), v.nonEmpty()),
  mimeType: v.string(),
  sizeBytes: wholeNumber(0, MAX_DOCUMENT_BYTES),
  /** Relative to the app's documents folder, whose path changes between updates on iOS. */
  localUri: v.string(),
  addedAt: timestampField,
  expiry: v.optional(expirySchema),
});

export type Expiry = v.InferOutput<typeof expirySchema>;
export type StoredDocument = v.InferOutput<typeof documentSchema>;

export function localUriOf(fileName: string): string {
  return `files/${fileName}`;
}
