import * as v from 'valibot';
import { splitFileName } from '@/rules/fileName';
import { dayField, MAX_TITLE_LENGTH, requiredText } from '@/rules/records/fields';
import type { Day } from '@/rules/time/days';
import { noticeField, type StoredDocument } from './schema';

const USUAL_NOTICE_DAYS = 30;

export interface DocumentDraft {
  name: string;
  expiresOn: Day | null;
  noticeDays: number;
}

/** The name comes out without the file's extension, whether or not the user types it. */
export function documentDraftSchema(extension: string): v.GenericSchema<unknown, DocumentDetails> {
  function withoutExtension(typed: string): string {
    const repeated = typed.toLowerCase().endsWith(extension.toLowerCase());
    return repeated ? typed.slice(0, typed.length - extension.length) : typed;
  }
  return v.pipe(
    v.object({
      name: v.pipe(
        v.string(),
        v.trim(),
        v.transform(withoutExtension),
        requiredText('name', MAX_TITLE_LENGTH),
      ),
      expiresOn: v.nullable(dayField),
      noticeDays: noticeField,
    }),
    v.transform(({ name, expiresOn, noticeDays }): DocumentDetails =>
      expiresOn ? { name, expiry: { on: expiresOn, noticeDays } } : { name },
    ),
  );
}

export type DocumentDetails = Pick<StoredDocument, 'name' | 'expiry'>;

export function toDocumentDraft({ name, expiry }: DocumentDetails): DocumentDraft {
  return {
    name: splitFileName(name).stem,
    expiresOn: expiry?.on ?? null,
    noticeDays: expiry?.noticeDays ?? USUAL_NOTICE_DAYS,
  };
}
