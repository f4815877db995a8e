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
  checksum?: string;
  fault?: 'broken' | 'too large';
}

/** What a backup says of one document's file. */
export interface FileChecksum {
  id: string;
  size: number;
  checksum: string;
}

export const SIGNATURE_LENGTH = 12;

const SIGNATURES = [
  { start: /^%PDF/, extension: '.pdf', mimeType: 'application/pdf' },
  { start: /^\xff\xd8\xff/, extension: '.jpg', mimeType: 'image/jpeg' },
  { start: /^\x89PNG/, extension: '.png', mimeType: 'image/png' },
  { start: /ftyphei[cx]$/, extension: '.heic', mimeType: 'image/heic' },
];

/**
 * Points each document at its unpacked file, since a backup's own `localUri` could name any path.
 * A document whose file is absent or damaged gets a name that nothing has.
 */
export function attachFiles(
  {
    records,
    fileEntries,
    exportedAt,
    fileChecksums,
  }: CheckedBackup & { fileChecksums?: FileChecksum[] },
  unpacked: readonly UnpackedFile[],
  newId: () => string,
): { records: Records; fileNames: string[]; damagedFiles: string[] } {
  const fileNames: string[] = [];
  const damagedFiles: string[] = [];
  const entries = new Map(fileEntries.map((entry) => [entry.id, entry]));
  const expected: (Partial<FileChecksum> & { id: string })[] = fileChecksums ?? fileEntries;
  const attached = expected.map(({ id, checksum }): StoredDocument => {
    const { name, mimeType = '', base64 } = entries.get(id) ?? {};
    const file = unpacked[Number(base64)];
    const addedAt = new Date(exportedAt).toISOString();
    const known = records.documents.get(id) ?? {
      id,
      name: name || 'Document',
      mimeType,
      addedAt,
      sizeBytes: 0,
    };
    if (file?.fault === 'too large' && !checksum)
      throw new Refusal(`The document “${known.name}” in this backup is over 25 MB.`);
    if (!file || file.fault || (checksum && checksum !== file.checksum)) {
      damagedFiles.push(known.name);
      return { ...known, localUri: localUriOf(newId()) };
    }
    fileNames.push(file.name);
    return { ...known, sizeBytes: file.sizeBytes, localUri: localUriOf(file.name) };
  });
  const detached = records.documents
    .all()
    .map((row) => ({ ...row, localUri: localUriOf(newId()) }));
  const documents = records.documents.put([...detached, ...attached]);
  return { records: { ...records, documents }, fileNames, damagedFiles };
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
