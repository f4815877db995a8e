import { targetsOf } from '@/rules/attachments/links';
import { splitFileName } from '@/rules/fileName';
import { addDocuments } from '@/stores/documents';
import { discardFiles, pickFiles } from '@/stores/files/newFiles';
import { currentRecords } from '@/stores/records';

/** Picks a file, saves it under its own name and closes the form. */
export async function addDocument() {
  const files = await pickFiles('oneFile');
  const before = currentRecords().documents;
  if (files[0]) await addDocuments(files, { name: splitFileName(files[0].name).stem });
  await discardFiles(files);
  return currentRecords().documents.rowsNotIn(before)[0];
}

/** What an Attach row holds once a photo has been chosen for each of these contents. */
export async function withPhotos(phone, ...contents) {
  for (const content of contents)
    phone.exchange.toPick.push({ name: '', mimeType: 'image/jpeg', bytes: Uint8Array.of(content) });
  return { targets: [], files: await pickFiles('photos') };
}

export function attachedNames(kind, id, records = currentRecords()) {
  return targetsOf(records, { kind, id })
    .map((target) => records[target.kind].get(target.id))
    .map(({ name, title }) => name ?? title);
}
