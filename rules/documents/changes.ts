import * as v from 'valibot';
import { MAX_TITLE_LENGTH, requiredText } from '@/rules/records/fields';
import type { Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';

/** Gives the whole new name. It keeps its extension, once, whether or not the user types it. */
export function renameSchema(extension: string): v.GenericSchema<unknown, string> {
  function withoutExtension(typed: string): string {
    const repeated = typed.toLowerCase().endsWith(extension.toLowerCase());
    return repeated ? typed.slice(0, typed.length - extension.length) : typed;
  }
  return v.pipe(
    v.object({
      stem: v.pipe(
        v.string(),
        v.trim(),
        v.transform(withoutExtension),
        requiredText('name', MAX_TITLE_LENGTH),
      ),
    }),
    v.transform(({ stem }) => stem + extension),
  );
}

export function renameDocument(records: Records, id: string, name: string): Records {
  const stored = records.documents.get(id);
  if (!stored) throw new Refusal('This document has been deleted.');
  return stored.name === name
    ? records
    : { ...records, documents: records.documents.put([{ ...stored, name }]) };
}
