import { deletedDocuments } from '@/rules/deleted/deletions';
import { localUriOf, type StoredDocument } from '@/rules/documents/schema';
import type { Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { type Moment, timestampOf } from '@/rules/time/moment';
import type { CheckedBackup } from './check';

/** One base64 value of a backup, decoded into a file with a fresh name. */
export interface UnpackedFile {
  name: string;
  sizeBytes: number;
  fault?: 'broken' | 'too large';
}

const FAULTS = { broken: 'is damaged: it is not valid base64', 'too large': 'is over 25 MB' };

export const SIGNATURE_LENGTH = 12;

const SIGNATURES = [
  { start: /^%PDF/, extension: '.pdf', mimeType: 'application/pdf' },
  { start: /^\xff\xd8\xff/, extension: '.jpg', mimeType: 'image/jpeg' },
  { start: /^\x89PNG/, extension: '.png', mimeType: 'image/png' },
  { start: /ftyphei[cx]$/, extension: '.heic', mimeType: 'image/heic' },
];

/**
 * Points each document at its unpacked file, since a backup's own `localUri` could name any path.
 * A document that came without a file gets a name that nothing has.
 */
export function attachFiles(
  { records, fileEntries, exportedAt }: CheckedBackup,
  unpacked: readonly UnpackedFile[],
  newId: () => string,
): { records: Records; fileNames: string[] } {
  const fileNames: string[] = [];
  const attached = fileEntries.map(({ id, name, mimeType, base64 }): StoredDocument => {
    const file = unpacked[Number(base64)];
    if (!file || file.fault) {
      throw new Refusal(
        `The document “${name}” in this backup ${FAULTS[file?.fault ?? 'broken']}.`,
      );
    }
    fileNames.push(file.name);
    const addedAt = new Date(exportedAt).toISOString();
    const known = records.documents.get(id) ?? { id, name: name || 'Document', mimeType, addedAt };
    return { ...known, sizeBytes: file.sizeBytes, localUri: localUriOf(file.name) };
  });
  const detached = records.documents
    .all()
    .map((row) => ({ ...row, localUri: localUriOf(newId()) }));
  const documents = records.documents.put([...detached, ...attached]);
  return { records: { ...records, documents }, fileNames };
}

/** The files, of those in the documents' folder, that no record names. */
export function strayFiles(records: Records, fileNames: readonly string[]): string[] {
  const documents = [...records.documents.all(), ...deletedDocuments(records)];
  const named = new Set(documents.map(({ localUri }) => localUri));
  return fileNames.filter((name) => !named.has(localUriOf(name)));
}

/** A record for a file that has outlived its own. Its first bytes tell its type. */
export function recoveredDocument(
  { name, sizeBytes, signature }: { name: string; sizeBytes: number; signature: Uint8Array },
  number: number,
  now: Moment,
): Omit<StoredDocument, 'id'> {
  const kind = SIGNATURES.find(({ start }) => start.test(String.fromCharCode(...signature)));
  return {
    name: `Recovered file ${number}${kind?.extension ?? ''}`,
    mimeType: kind?.mimeType ?? 'application/octet-stream',
    sizeBytes,
    localUri: localUriOf(name),
    addedAt: timestampOf(now),
  };
}
