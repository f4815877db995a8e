import type { FilePath } from '@/ports/files';
import { attachFiles } from '@/rules/backup/documents';
import { markBackedUp, onThisPhone, rolledBackTo } from '@/rules/backup/status';
import { firstRecords, type Records, withDevice } from '@/rules/records/records';
import { type Moment, momentAt, timestampOf } from '@/rules/time/moment';
import { currentMoment, currentRegion } from '@/stores/clock';
import { logError, notifyError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import type { Pace } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { areRecordsReady, changeSettings, currentRecords, replaceRecords } from '@/stores/records';
import { discard, exclusively } from './disk';
import {
  adoptStrayFiles,
  listDocumentFiles,
  moveIntoDocuments,
  removeStrayFiles,
} from './documentFiles';
import { FileUnpacker } from './fileUnpacker';
import { readBackup } from './readBackup';
import { type Snapshot, takeSnapshot, wasLocked } from './snapshots';

const NOT_RESTORED = 'Could not restore, so nothing was changed.';

/** A validated backup or snapshot that waits for the user's word. Nothing has changed yet. */
export interface StagedRestore {
  kind: 'backup' | 'snapshot';
  made: Moment;
  records: Records;
  /** The unpacked documents, in a folder that the next launch sweeps. */
  files?: { folder: FilePath; names: string[] };
}

/** Has the user pick a backup, validates it and unpacks its documents. Gives nothing if they cancel. */
export async function pickBackup(pace: Pace): Promise<StagedRestore | undefined> {
  const picked = await ports().exchange.pick();
  if (!picked) return undefined;
  const { path } = picked;
  const folder: FilePath = `${path}-unpacked`;
  const unpacker = new FileUnpacker(folder);
  try {
    const backup = await readBackup(path, pace, (run) => unpacker.take(run));
    const { records, fileNames } = attachFiles(backup, unpacker.files, ports().system.newId);
    const made = momentAt(backup.exportedAt, currentRegion().zone);
    return {
      kind: 'backup',
      made,
      records: markBackedUp(records, { records, exportedAt: timestampOf(made) }, made.today),
      files: { folder, names: fileNames },
    };
  } catch (error) {
    await unpacker.close().catch((failure) => logError('tidying up', failure));
    await discard(folder);
    throw error;
  } finally {
    await discard(path);
  }
}

export async function stageSnapshot({ path, taken }: Snapshot, pace: Pace): Promise<StagedRestore> {
  const snapshot = (await readBackup(path, pace)).records;
  const records = areRecordsReady()
    ? rolledBackTo(snapshot, currentRecords(), currentMoment().today)
    : await adoptStrayFiles(snapshot);
  return { kind: 'snapshot', made: taken, records };
}

/** Waits its turn, so that it never takes files from under a restore that has begun. */
export async function discardStaged({ files }: StagedRestore): Promise<void> {
  if (files) await exclusively(() => discard(files.folder));
}

/** Saves the records as they are, after which the disk is known to name no other files. */
function settleStorage(): Promise<boolean> {
  return changeSettings({});
}

/** Recovery is shown without the app lock, and must not be a way round it. */
async function replaceOnThisPhone(records: Records): Promise<boolean> {
  const relock = !areRecordsReady() && (await wasLocked());
  const restored = onThisPhone(records, currentRecords());
  return replaceRecords(relock ? withDevice(restored, { appLock: true }) : restored);
}

/** The files go in first under fresh names, so saving the records switches both at once. */
async function switchTo({ records, files }: StagedRestore): Promise<boolean> {
  const readable = areRecordsReady();
  // On a new install, files beside an empty storage would look like lost records.
  if (readable && !(await settleStorage())) return false;
  try {
    const oldNames = await listDocumentFiles();
    if (files) await moveIntoDocuments(files.folder, files.names);
    if (await replaceOnThisPhone(records)) {
      await removeStrayFiles(oldNames);
      return true;
    }
  } catch (error) {
    notifyError('restoring', error, NOT_RESTORED);
  }
  // A save that failed may yet have reached the disk, and would then need its files.
  if (files && readable && (await settleStorage())) await removeStrayFiles(files.names);
  return false;
}

/** Replaces everything or nothing. Gives false, after telling the user, when nothing changed. */
export function applyRestore(staged: StagedRestore): Promise<boolean> {
  return exclusively(async () => {
    if (!(await switchTo(staged))) return false;
    // The other snapshots name the files that have just been replaced.
    if (staged.files) await takeSnapshot().catch((error) => logError('taking a snapshot', error));
    notify({ text: `Restored from the ${staged.kind}`, tone: 'good' });
    return true;
  });
}

/** Gives up on unreadable records. The documents' files and the snapshots are kept. */
export function startAfresh(): Promise<void> {
  return exclusively(async () => {
    if (!areRecordsReady())
      await replaceOnThisPhone(await adoptStrayFiles(firstRecords(currentRegion())));
  }).catch((error) =>
    notifyError('restoring', error, 'Could not start afresh. Nothing was changed.'),
  );
}
