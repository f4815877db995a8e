import { create } from 'zustand';
import type { Folder } from '@/ports/fileExchange';
import type { FilePath } from '@/ports/files';
import { isBlank } from '@/rules/backup/status';
import { withDevice } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import type { DeviceState } from '@/rules/settings/schema';
import { timestampOf } from '@/rules/time/moment';
import { currentMoment } from '@/stores/clock';
import { explainError, logError, notifyError } from '@/stores/errors/report';
import { runWithoutLocking } from '@/stores/lock';
import { createPace, type Pace } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { changeDevice, commit, currentRecords, readAllRecords } from '@/stores/records';
import { createSerialQueue } from '@/stores/serialQueue';
import { confirmBackupSaved, type MadeBackup, makeBackup } from './backUp';
import { discard } from './disk';

export const DAILY_COPIES_KEPT = 3;
/** Apart from the backups that the user makes, which may be under way at the same time. */
const DAILY: FilePath = 'cache/outgoing/daily';
const INTERRUPTED = 'Daykeep was closed before it could finish. Keep it open until this line goes.';

/** Why the daily copy has stopped working. Each visit tries again. */
export const useDailyCopy = create<{ problem?: string }>(() => ({}));

const inTurn = createSerialQueue();

/** A file in a folder is never overwritten, so its name goes down to the second. */
function timedStem(kind: string): string {
  const now = currentMoment();
  const seconds = timestampOf(now).slice(17, 19);
  return `daykeep-${kind}-${now.local.replace('T', '-').replace(':', '')}${seconds}`;
}

function pickFolder(): Promise<Folder | null | undefined> {
  return runWithoutLocking(async () => ports().folders?.pick());
}

/** Gives nothing if the user picks no folder. */
export async function saveToFolder(pace: Pace): Promise<MadeBackup | undefined> {
  const folder = await pickFolder();
  if (!folder) return undefined;
  const backup = await makeBackup(pace, { stem: timedStem('backup') });
  await ports()
    .folders?.moveInto(folder, backup.path)
    .finally(() => discard(backup.path));
  const saved = { ...backup, savedTo: folder.name };
  await confirmBackupSaved(saved);
  return saved;
}

/** Changes nothing if the user has turned the copy off, or chosen another folder, meanwhile. */
function noteCopy(
  { address }: Folder,
  changes: Partial<DeviceState['dailyCopy']>,
): Promise<boolean> {
  return commit((records) => {
    const { dailyCopy } = records.device;
    return dailyCopy?.folder.address === address
      ? withDevice(records, { dailyCopy: { ...dailyCopy, ...changes } })
      : records;
  });
}

async function makeDailyCopy(): Promise<void> {
  const [{ folders }, { today }, records] = [ports(), currentMoment(), currentRecords()];
  const { dailyCopy } = records.device;
  if (!folders || !dailyCopy || dailyCopy.madeOn === today || isBlank(records)) return;
  const { folder, copies, begunOn } = dailyCopy;
  if (!(await folders.canReach(folder)))
    throw new Refusal(`Daykeep can no longer reach “${folder.name}”. Choose the folder again.`);
  // A copy that is cut off at every visit never gets as far as an error.
  if (begunOn && begunOn !== today)
    useDailyCopy.setState(({ problem = INTERRUPTED }) => ({ problem }));
  if (!begunOn) await noteCopy(folder, { begunOn: today });
  const { path, isProtected } = await makeBackup(createPace(), {
    folder: DAILY,
    stem: timedStem('daily'),
  });
  // Protection has been turned off meanwhile.
  if (!isProtected) return discard(DAILY);
  const all = [await folders.moveInto(folder, path).finally(() => discard(DAILY)), ...copies];
  const kept = all.slice(0, DAILY_COPIES_KEPT);
  if (!(await noteCopy(folder, { copies: kept, madeOn: today, begunOn: undefined }))) return;
  for (const old of all.slice(DAILY_COPIES_KEPT))
    await folders.remove(old).catch((error) => logError('tidying up', error));
}

/** Makes today's protected copy in the chosen folder, if there is none yet. */
export function keepDailyCopy(): Promise<void> {
  return inTurn(async () => {
    if (!(await readAllRecords())) return;
    const problem = await makeDailyCopy().then(
      () => undefined,
      (error) => explainError('backing up', error, 'It could not be saved.', 'Check its folder.'),
    );
    useDailyCopy.setState({ problem });
  });
}

/** Has the user pick the folder, and makes the first copy. Copies in another folder are left there. */
export async function startDailyCopy(): Promise<void> {
  const folder = await pickFolder().catch((error) =>
    notifyError('backing up', error, 'Could not open that folder.'),
  );
  const { dailyCopy, backupKeyChecksum } = currentRecords().device;
  if (!folder || !backupKeyChecksum) return;
  const copies = dailyCopy?.folder.address === folder.address ? dailyCopy.copies : [];
  if (await changeDevice({ dailyCopy: { folder, copies } })) await keepDailyCopy();
}

export function stopDailyCopy(): Promise<boolean> {
  return changeDevice({ dailyCopy: undefined });
}
