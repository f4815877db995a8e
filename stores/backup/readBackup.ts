import type { FilePath } from '@/ports/files';
import { checkBackup, type CheckedBackup } from '@/rules/backup/check';
import { BackupSplitter, type Base64Run } from '@/rules/backup/splitter';
import { within } from '@/rules/steps';
import { currentRegion } from '@/stores/clock';
import { type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { readInSlices } from './disk';

/** How much of the progress bar is reading; the rest is checking. */
const READING_SHARE = 0.7;

/** Reads and validates a backup or a snapshot, handing its files' base64 to `takeRun`. */
export async function readBackup(
  path: FilePath,
  pace: Pace,
  takeRun?: (run: Base64Run) => Promise<void>,
): Promise<CheckedBackup> {
  const size = (await ports().files.size(path)) ?? 0;
  const splitter = new BackupSplitter();
  let read = 0;
  await readInSlices(path, async (slice) => {
    for (const run of splitter.push(slice)) await takeRun?.(run);
    read += slice.length;
    await pace((READING_SHARE * read) / size);
  });
  const checking = checkBackup(splitter.finish(), currentRegion().zone);
  return runSteps(within(READING_SHARE, 1, checking), pace);
}
