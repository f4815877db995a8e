import type { FilePath } from '@/ports/files';
import { attachFiles } from '@/rules/backup/documents';
import { type InvalidRow, setAsideInvalidRows } from '@/rules/backup/invalidRows';
import {
  isBlank,
  markBackedUp,
  onThisPhone,
  rolledBackTo,
  withBackupDates,
} from '@/rules/backup/status';
import { firstRecords, type Records } from '@/rules/records/records';
import { type Moment, momentAt, timestampOf } from '@/rules/time/moment';
import { currentMoment, currentRegion } from '@/stores/clock';
import { notifyError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import { type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import {
  areRecordsReady,
  changeSettings,
  currentRecords,
  readAllRecords,
  replaceRecords,
} from '@/stores/records';
import { checkTheDate } from '@/stores/wrongClock';
import { yieldToUi } from '@/stores/yieldToUi';
import { discard, exclusively, paceWithin } from './disk';
import {
  adoptStrayFiles,
  listDocumentFiles,
  moveIntoDocuments,
  removeStrayFiles,
} from './documentFiles';
import { FileUnpacker } from './fileUnpacker';
import { type KeyTest, keyTestFor } from './protectedFile';
import { isOwnKey, protectBackups, storedKey } from './protection';
import { readBackup } from './readBackup';
import { type Patch, type Repair, repairFrom } from './repair';
import { isDaily, listSnapshots, readSnapshot, type Snapshot } from './snapshots';
import { keepDailySnapshot } from './upkeep';
import { keepWayBack, noteRestored } from './wayBack';

const NOT_RESTORED = 'Could not restore, so nothing was changed.';

const DONE = {
  backup: 'Restored from the backup',
  snapshot: 'Restored from the snapshot',
  wayBack: 'Went back to before the restore',
  repair: 'Your records are repaired',
  afresh: 'Started afresh',
};

/** Validated records that wait for the user's word. Nothing has changed yet. */
export interface StagedRestore {
  kind: Exclude<keyof typeof DONE, 'afresh'>;
  made?: Moment;
  records: Records;
  /** The unpacked documents, in a folder that the next launch sweeps. */
  files?: { folder: FilePath; names: string[] };
  /** The names of the documents that would come back without their files. */
  damagedFiles?: string[];
  patches?: Patch[];
  invalid?: InvalidRow[];
  /** The recovery key that opened it. */
  key?: string;
  /** The way back that it uses up. */
  spent?: FilePath;
}

/** Has the user type a key that passes the test. Gives nothing if they give up. */
export type AskForKey = (fits: KeyTest) => Promise<string | undefined>;

async function findKey(fits: KeyTest, ask?: AskForKey): Promise<string | undefined> {
  const own = await storedKey();
  return own && (await fits(own)) ? own : ask?.(fits);
}

/** Has the user pick a backup, validates it and unpacks its documents. Gives nothing if they cancel. */
export async function pickBackup(pace: Pace, ask?: AskForKey): Promise<StagedRestore | undefined> {
  const picked = await ports().exchange.pick();
  if (!picked) return undefined;
  const { path } = picked;
  const folder: FilePath = `${path}-unpacked`;
  const unpacker = new FileUnpacker(folder, { keepsFiles: true });
  try {
    const fits = await keyTestFor(path);
    const key = fits && (await findKey(fits, ask));
    if (fits && !key) return undefined;
    const backup = await readBackup({ path, key }, pace, unpacker);
    const { records, fileNames, damagedFiles } = attachFiles(
      backup,
      unpacker.files,
      ports().system.newId,
    );
    const made = momentAt(backup.exportedAt, currentRegion().zone);
    return {
      kind: 'backup',
      made,
      records: markBackedUp(records, { records, exportedAt: timestampOf(made) }, made.today),
      files: { folder, names: fileNames },
      damagedFiles,
      key,
    };
  } catch (error) {
    await unpacker.discard();
    throw error;
  } finally {
    await discard(path);
  }
}

export async function stageSnapshot(snapshot: Snapshot, pace: Pace): Promise<StagedRestore> {
  const older = (await listSnapshots()).filter(
    (other) => isDaily(other) && other.serial < snapshot.serial,
  );
  const reading = paceWithin(0, 0.5, pace);
  const { records: found, patches } = await repairFrom(
    older,
    await readSnapshot(snapshot, reading),
    reading,
  );
  const made = snapshot.taken;
  if (!isDaily(snapshot)) {
    const spent = patches.length === 0 ? snapshot.path : undefined;
    return { kind: 'wayBack', made, records: withBackupDates(found), patches, spent };
  }
  const validating = setAsideInvalidRows(found, firstRecords(currentRegion()).settings);
  const { records, invalid } = await runSteps(validating, paceWithin(0.5, 1, pace));
  const rolledBack = rolledBackTo(records, await presentRecords(), currentMoment().today);
  return { kind: 'snapshot', made, records: rolledBack, patches, invalid };
}

export async function stageRepair({ records, patches }: Repair): Promise<StagedRestore> {
  return { kind: 'repair', records: await adoptStrayFiles(records), patches };
}

/** In Recovery, a document's file may have outlived its record. */
async function presentRecords(): Promise<Records> {
  return areRecordsReady() ? currentRecords() : adoptStrayFiles(currentRecords());
}

/** Waits its turn, so that it never takes files from under a restore that has begun. */
export async function discardStaged({ files }: StagedRestore): Promise<void> {
  if (files) await exclusively(() => discard(files.folder));
}

/** Saves the records as they are, after which the disk is known to name no other files. */
function settleStorage(): Promise<boolean> {
  return changeSettings({});
}

type Replacement = Omit<StagedRestore, 'kind'> & { kind: keyof typeof DONE };

/** The way back and the new files go in first, so saving the records switches everything at once. */
async function switchTo({ kind, records, files, spent }: Replacement): Promise<boolean> {
  const readable = await readAllRecords();
  // Each save here has the alerts planned anew, which is work enough for one turn.
  await yieldToUi();
  // On a new install, files beside an empty storage would look like lost records.
  if (readable && !(await settleStorage())) return false;
  await yieldToUi();
  let wayBack: FilePath | undefined;
  try {
    const oldNames = await listDocumentFiles();
    if (kind !== 'repair') wayBack = await keepWayBack(await presentRecords(), oldNames);
    if (files) await moveIntoDocuments(files.folder, files.names);
    if (await replaceRecords(onThisPhone(records, currentRecords()))) {
      if (kind === 'backup' || kind === 'snapshot') noteRestored(currentRecords());
      if (spent) await discard(spent);
      await removeStrayFiles(oldNames);
      return true;
    }
  } catch (error) {
    notifyError('restoring', error, NOT_RESTORED);
  }
  // A save that failed may yet have reached the disk, and would then need all of these.
  if (readable && (await settleStorage())) {
    if (wayBack) await discard(wayBack);
    await removeStrayFiles(files?.names ?? []);
  }
  return false;
}

/** On a new phone, backups go on being protected, with the key that the user already keeps. */
async function adoptKey(key: string, isNewInstall: boolean): Promise<void> {
  const own = await storedKey();
  // An iPhone's keychain outlasts the app.
  const isWanted = own ? own === key && isNewInstall : isNewInstall || (await isOwnKey(key));
  if (isWanted) await protectBackups(key);
}

/** Replaces everything or nothing. Gives false, after telling the user, when nothing changed. */
export async function applyRestore(staged: Replacement): Promise<boolean> {
  const isForRecovery = staged.kind === 'repair' || staged.kind === 'afresh';
  const isNewInstall = isBlank(currentRecords());
  // Storage may have opened after all, while the question was showing.
  const switching = exclusively(
    async () => !(isForRecovery && areRecordsReady()) && switchTo(staged),
  );
  if (!(await switching)) return false;
  notify({ text: DONE[staged.kind], tone: 'good' });
  if (staged.key) await adoptKey(staged.key, isNewInstall);
  await yieldToUi();
  await checkTheDate();
  await keepDailySnapshot();
  return true;
}

/** Gives up on unreadable records. The documents, the snapshots and the lock are kept. */
export async function startAfresh(): Promise<void> {
  try {
    const { documents } = await presentRecords();
    await applyRestore({
      kind: 'afresh',
      records: { ...firstRecords(currentRegion()), documents },
    });
  } catch (error) {
    notifyError('restoring', error, 'Could not start afresh. Nothing was changed.');
  }
}
