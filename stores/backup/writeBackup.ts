import type { FilePath } from '@/ports/files';
import type { FileChecksum } from '@/rules/backup/documents';
import { type BackupContents, backupStretches } from '@/rules/backup/format';
import { countRows } from '@/rules/backup/status';
import type { StoredDocument } from '@/rules/documents/schema';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { BACKED_UP_COLLECTIONS } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import { documentPath } from '@/stores/documents';
import { logError } from '@/stores/errors/report';
import { writeWholeFile } from '@/stores/files/wholeFiles';
import type { Pace } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { fileMeter, makeChecksums } from './backupChecksums';
import { discard, paceWithin, readInSlices, SLICE_BYTES } from './disk';
import { openProtectedWriter } from './protectedFile';

const USUAL_ROW_BYTES = 130;
/** How much of the work is writing. The rest is the records' checksums. */
const WRITTEN = 0.8;

export function estimateBackupBytes(
  records: Records,
  documents: readonly StoredDocument[],
): number {
  const fileBytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return countRows(records) * USUAL_ROW_BYTES + Math.ceil((fileBytes * 4) / 3);
}

/** With a key the file is protected. After a failure, the caller removes what was written. */
export async function writeBackup(
  { path, key }: { path: FilePath; key?: string },
  contents: BackupContents,
  pace: Pace,
): Promise<void> {
  const { files } = ports();
  const { records, documents, exportedAt } = contents;
  const total = estimateBackupBytes(records, documents);
  const scratch: FilePath = `${path}.slice`;
  const writer = await (key ? openProtectedWriter(path, key) : files.openWriter(path));
  const [meter, writing] = [fileMeter(), paceWithin(0, WRITTEN, pace)];
  const fileChecksums: FileChecksum[] = [];
  let [pending, done] = ['', 0];

  async function flush(): Promise<void> {
    await writer.write(new TextEncoder().encode(pending));
    pending = '';
  }
  async function add(text: string, share: number): Promise<void> {
    pending += text;
    done += share;
    if (pending.length < SLICE_BYTES) return;
    await flush();
    await writing(done / total);
  }
  // The system encodes only whole files, and does it far faster than JavaScript could.
  async function addEncoded(slice: Uint8Array): Promise<void> {
    await meter.write(slice);
    await writeWholeFile(scratch, slice);
    const base64 = await files.readBase64(scratch);
    await add(base64, base64.length);
  }
  async function addFile(file: StoredDocument): Promise<void> {
    const unreadable = `No backup was made, because “${file.name}” could not be read. Try again, or delete it from Documents.`;
    await readInSlices(documentPath(file), addEncoded, unreadable);
    fileChecksums.push({ id: file.id, ...(await meter.finish()) });
  }
  async function addChecksums(): Promise<void> {
    const lists = BACKED_UP_COLLECTIONS.map((name) => [name, records[name].all()] as const);
    const data = { settings: records.settings, ...Object.fromEntries(lists) };
    const file = { schemaVersion: SCHEMA_VERSION, exportedAt, data };
    const checksums = await makeChecksums(file, fileChecksums, paceWithin(WRITTEN, 1, pace));
    pending += `,\n"checksums":${JSON.stringify(checksums)}}\n`;
  }

  try {
    for (const stretch of backupStretches(contents)) {
      if ('file' in stretch) await addFile(stretch.file);
      else await add(stretch.text, (stretch.rows ?? 0) * USUAL_ROW_BYTES);
    }
    await addChecksums();
    await flush();
    await writer.close();
  } catch (error) {
    await writer.close().catch((failure) => logError('tidying up', failure));
    throw error;
  } finally {
    await discard(scratch);
  }
}
