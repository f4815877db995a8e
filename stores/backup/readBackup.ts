import type { FilePath } from '@/ports/files';
import { checkBackup, type CheckedBackup, checkFormat } from '@/rules/backup/check';
import type { FileChecksum } from '@/rules/backup/documents';
import { BackupSplitter } from '@/rules/backup/splitter';
import { currentRegion } from '@/stores/clock';
import { type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { verifyChecksums } from './backupChecksums';
import { paceWithin, readInSlices } from './disk';
import type { FileUnpacker } from './fileUnpacker';
import { decryptInSlices } from './protectedFile';

/** Where on the progress bar reading ends, and then comparing checksums. The rest is validating. */
const [READ, COMPARED] = [0.65, 0.75];

/** Reads and validates a backup's records, and hands its documents' files to `unpacker`. */
export async function readBackup(
  { path, key }: { path: FilePath; key?: string },
  pace: Pace,
  unpacker?: FileUnpacker,
): Promise<CheckedBackup & { fileChecksums?: FileChecksum[] }> {
  const size = (await ports().files.size(path)) ?? 0;
  const splitter = new BackupSplitter();
  let read = 0;
  async function take(slice: Uint8Array): Promise<void> {
    const paceHere = (): Promise<void> => pace((READ * read) / size);
    for (const run of await runSteps(splitter.push(slice), paceHere)) await unpacker?.take(run);
    read += slice.length;
    await paceHere();
  }
  await (key ? decryptInSlices(path, key, take) : readInSlices(path, take));
  const file = splitter.finish();
  checkFormat(file);
  const fileChecksums = await verifyChecksums(file, paceWithin(READ, COMPARED, pace));
  const checking = checkBackup(file, currentRegion().zone);
  return { ...(await runSteps(checking, paceWithin(COMPARED, 1, pace))), fileChecksums };
}
