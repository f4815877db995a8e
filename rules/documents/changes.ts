import { splitFileName } from '@/rules/fileName';
import type { Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { isSameData } from '@/rules/sameData';
import type { DocumentDetails } from './draft';
import type { StoredDocument } from './schema';

/** A file keeps its extension. */
function renamed({ name }: StoredDocument, stem: string, number = 1): string {
  const { extension } = splitFileName(name);
  return number > 1 ? `${stem} (${number})${extension}` : stem + extension;
}

/** Adds files under one name. They are numbered to differ from each other and from `taken`. */
export function addDocuments(
  records: Records,
  files: StoredDocument[],
  name: string,
  taken: string[] = [],
): Records {
  if (files.length === 0) return records;
  let number = 0;
  const added = files.map((file) => {
    do number++;
    while (taken.includes(renamed(file, name, number)));
    return { ...file, name: renamed(file, name, number) };
  });
  return { ...records, documents: records.documents.add(added) };
}

/** An expiry that was ticked off is open again once it has another date. */
export function editDocument(records: Records, id: string, details: DocumentDetails): Records {
  const stored = records.documents.get(id);
  if (!stored) throw new Refusal('This document has been deleted.');
  const doneAt = stored.expiry?.on === details.expiry?.on ? stored.expiry?.doneAt : undefined;
  const expiry = details.expiry && { ...details.expiry, doneAt };
  const edited = { ...stored, name: renamed(stored, details.name), expiry };
  return isSameData(stored, edited)
    ? records
    : { ...records, documents: records.documents.put([edited]) };
}
