import type { FilePath } from '@/ports/files';
import { recoveredDocument, SIGNATURE_LENGTH, strayFiles } from '@/rules/backup/documents';
import type { StoredDocument } from '@/rules/documents/schema';
import type { Records } from '@/rules/records/records';
import { whenRead } from '@/rules/records/unread';
import { currentMoment } from '@/stores/clock';
import { logError } from '@/stores/errors/report';
import { readFileStart } from '@/stores/files/wholeFiles';
import { ports } from '@/stores/ports';
import { areRecordsReady, currentRecords } from '@/stores/records';
import { discard } from './disk';
import { listWaysBack } from './wayBack';

export const DOCUMENT_FILES: FilePath = 'documents/files';

export function listDocumentFiles(): Promise<string[]> {
  return ports().files.list(DOCUMENT_FILES);
}

export async function moveIntoDocuments(folder: FilePath, names: readonly string[]): Promise<void> {
  const { files } = ports();
  for (const name of names) await files.move(`${folder}/${name}`, `${DOCUMENT_FILES}/${name}`);
}

/** The files that neither the records nor a way back name. It is not `certain` if one is unreadable. */
async function unusedFiles(
  records: Records,
  fileNames: readonly string[],
): Promise<{ names: string[]; certain: boolean }> {
  const stray = await whenRead(() => strayFiles(records, fileNames));
  const waysBack = stray.length > 0 ? await listWaysBack() : [];
  const held = new Set(waysBack.flatMap(({ holds }) => holds?.files ?? []));
  return {
    names: stray.filter((name) => !held.has(name)),
    certain: waysBack.every(({ holds }) => holds),
  };
}

/**
 * Removes the unused files. `fileNames` must have been listed before these records were published,
 * so that a document being added, whose file precedes its record, is not among them.
 */
export async function removeStrayFiles(fileNames: readonly string[]): Promise<void> {
  if (!areRecordsReady() || fileNames.length === 0) return;
  const unused = await unusedFiles(currentRecords(), fileNames).catch((error) =>
    logError('tidying up', error),
  );
  if (unused?.certain) for (const name of unused.names) await discard(`${DOCUMENT_FILES}/${name}`);
}

/** Gives a record to each file that has lost its own, since it may be the user's only copy. */
export async function adoptStrayFiles(records: Records): Promise<Records> {
  const { files, system } = ports();
  const adopted: StoredDocument[] = [];
  for (const name of (await unusedFiles(records, await listDocumentFiles())).names) {
    const path: FilePath = `${DOCUMENT_FILES}/${name}`;
    const signature = await readFileStart(path, SIGNATURE_LENGTH);
    const file = { name, signature, sizeBytes: (await files.size(path)) ?? 0 };
    const found = recoveredDocument(file, adopted.length + 1, currentMoment());
    adopted.push({ id: system.newId(), ...found });
  }
  return { ...records, documents: records.documents.add(adopted) };
}
