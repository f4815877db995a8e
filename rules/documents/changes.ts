import type { Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';

export function nameDocument(records: Records, id: string, name: string): Records {
  const stored = records.documents.get(id);
  if (!stored) throw new Refusal('This document has been deleted.');
  return stored.name === name
    ? records
    : { ...records, documents: records.documents.put([{ ...stored, name }]) };
}
