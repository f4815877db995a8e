import type { FilePath } from '@/ports/files';
import { type BackupContents, backupStretches } from '@/rules/backup/format';
import { countRows } from '@/rules/backup/status';
import type { StoredDocument } from '@/rules/documents/schema';
import type { Records } from '@/rules/records/records';
import { documentPath } from '@/stores/documents';
import { logError } from '@/stores/errors/report';
import { writeWholeFile } from '@/stores/files/wholeFiles';
import type { Pace } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { discard, readInSlices, SLICE_BYTES } from './disk';

const USUAL_ROW_BYTES = 130;

export function estimateBackupBytes(
  records: Records,
  documents: readonly StoredDocument[],
): number {
  const fileBytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return countRows(records) * USUAL_ROW_BYTES + Math.ceil((fileBytes * 4) / 3);
}

/** Leaves no file behind when it fails or is cancelled. */
export async function writeBackup(
  path: FilePath,
  contents: BackupContents,
  pace: Pace,
): Promise<void> {
  const { files } = ports();
  const total = estimateBackupBytes(contents.records, contents.documents);
  const scratch: FilePath = `${path}.slice`;
  const writer = await files.openWriter(path);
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
    await pace(done / total);
  }
  // The system encodes only whole files, and does it far faster than JavaScript could.
  async function addEncoded(slice: Uint8Array): Promise<void> {
    await writeWholeFile(scratch, slice);
    const base64 = await files.readBase64(scratch);
    await add(base64, base64.length);
  }
  function addFile(file: StoredDocument): Promise<void> {
    const unreadable = `No backup was made, because “${file.name}” could not be read. Try again, or delete it from Documents.`;
    return readInSlices(documentPath(file), addEncoded, unreadable);
  }

  try {
    for (const stretch of backupStretches(contents)) {
      if ('file' in stretch) await addFile(stretch.file);
      else await add(stretch.text, (stretch.rows ?? 0) * USUAL_ROW_BYTES);
    }
    await flush();
    await writer.close();
  } catch (error) {
    await writer.close().catch((failure) => logError('tidying up', failure));
    await discard(path);
    throw error;
  } finally {
    await discard(scratch);
  }
}
