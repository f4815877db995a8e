import type { Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';

export function nameDocument(records: Records, id: string, name: string): Records {
  const stored = records.documents.get(id);
  if (!stored) throw new Refusal('This document has been deleted.');
  return stored.name === name
    ? records
    : { ...records, documents: records.documents.put([{ ...stored, name }]) };
}

/** Lab summaries that pointed to the document stay, without it. */
export function deleteDocument(records: Records, id: string): Records {
  const detached = records.labSummaries
    .all()
    .filter(({ documentId }) => documentId === id)
    .map((summary) => ({ ...summary, documentId: null }));
  return {
    ...records,
    documents: records.documents.remove([id]),
    labSummaries: records.labSummaries.put(detached),
  };
}
