import type { FilePath } from '@/ports/files';
import { attachFiles } from '@/rules/backup/documents';
import type { BackupContents } from '@/rules/backup/format';
import { type InvalidRow, setAsideInvalidRows } from '@/rules/backup/invalidRows';
import { markBackedUp } from '@/rules/backup/status';
import type { StoredDocument } from '@/rules/documents/schema';
import { firstRecords, type Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { timestampOf } from '@/rules/time/moment';
import { currentMoment, currentRegion } from '@/stores/clock';
import { documentPath } from '@/stores/documents';
import { notifyError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import { type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { commit, currentRecords, readAllRecords } from '@/stores/records';
import { discard, paceWithin } from './disk';
import { FileUnpacker } from './fileUnpacker';
import { keyForBackups } from './protection';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

/** Swept at launch. Only the latest is kept until then, as each may take hundreds of megabytes. */
const BACKUPS: FilePath = 'cache/outgoing/backups';

const WOULD_NOT_RESTORE =
  'No backup was made, because the file did not read back as it was written. Try again.';

/** Where on the progress bar writing ends. The rest is reading back. */
const WRITTEN = 0.35;

export interface MadeBackup {
  path: FilePath;
  name: string;
  sizeBytes: number;
  isProtected: boolean;
  exportedAt: string;
  records: Records;
  /** Documents whose files were gone, so that only their records went in. */
  missingFiles: number;
  /** Rows that will not come back, since with them nothing would. */
  invalid: InvalidRow[];
  /** The name of the folder to which it has gone, unless it waits to be shared. */
  savedTo?: string;
}

/** Does all that a restore does before it asks, but keeps none of the documents. */
async function readBack(file: { path: FilePath; key?: string }, pace: Pace): Promise<void> {
  const unpacker = new FileUnpacker(`${file.path}-check`, { keepsFiles: false });
  try {
    const backup = await readBackup(file, pace, unpacker);
    const { damagedFiles } = attachFiles(backup, unpacker.files, ports().system.newId);
    if (!backup.fileChecksums || damagedFiles.length > 0) throw new Refusal(WOULD_NOT_RESTORE);
  } catch (cause) {
    throw cause instanceof Refusal ? new Refusal(WOULD_NOT_RESTORE, { cause }) : cause;
  } finally {
    await unpacker.discard();
  }
}

/** Gives the number of documents whose files were gone. */
async function writeAndReadBack(
  file: { path: FilePath; key?: string },
  contents: Omit<BackupContents, 'documents'>,
  pace: Pace,
): Promise<number> {
  const documents: StoredDocument[] = [];
  for (const one of contents.records.documents.all()) {
    if ((await ports().files.size(documentPath(one))) !== null) documents.push(one);
  }
  await writeBackup(file, { ...contents, documents }, paceWithin(0, WRITTEN, pace));
  await readBack(file, paceWithin(WRITTEN, 1, pace));
  return contents.records.documents.size - documents.length;
}

/** Gives a backup only if it would restore. `folder` is emptied first, and `stem` begins its name. */
export async function makeBackup(
  pace: Pace,
  { folder = BACKUPS, stem = `daykeep-backup-${currentMoment().calendarDay}` } = {},
): Promise<MadeBackup> {
  const { files, system } = ports();
  await readAllRecords();
  const [stored, exportedAt] = [currentRecords(), timestampOf(currentMoment())];
  const key = await keyForBackups();
  const name = `${stem}.${key ? 'daykeep' : 'json'}`;
  const path: FilePath = `${folder}/${system.newId()}/${name}`;

  async function backUp(records: Records, invalid: InvalidRow[]): Promise<MadeBackup> {
    await discard(folder);
    const missingFiles = await writeAndReadBack(
      { path, key },
      { records, exportedAt, invalid },
      pace,
    );
    const [sizeBytes, isProtected] = [(await files.size(path)) ?? 0, key !== undefined];
    return {
      path,
      name,
      sizeBytes,
      isProtected,
      exportedAt,
      records: stored,
      missingFiles,
      invalid,
    };
  }
  // Reading back validates every row, so invalid ones are looked for only after a failure.
  async function retryWithValidRows(failure: unknown): Promise<MadeBackup> {
    const validating = setAsideInvalidRows(stored, firstRecords(currentRegion()).settings);
    const { records, invalid } = await runSteps(validating, () => pace(0));
    if (invalid.length === 0 && records.settings === stored.settings) throw failure;
    return backUp(records, invalid);
  }
  try {
    return await backUp(stored, []).catch(retryWithValidRows);
  } catch (error) {
    await discard(folder);
    throw error;
  }
}

export async function shareBackup({ path, isProtected }: MadeBackup): Promise<void> {
  try {
    await ports().exchange.share(path, `application/${isProtected ? 'octet-stream' : 'json'}`);
  } catch (error) {
    notifyError('sharing', error, 'The share sheet did not open.');
  }
}

/** After sharing, only the user can say so: a cancelled share sheet looks like a completed one. */
export async function confirmBackupSaved(backup: MadeBackup): Promise<boolean> {
  const saved = await commit((records, { now }) => markBackedUp(records, backup, now.today));
  if (saved && !backup.savedTo) notify({ text: 'Backup recorded', tone: 'good' });
  return saved;
}
