import { firstRecords, withDevice } from '@/rules/records/records';
import { syncAlerts } from '@/stores/alerts/sync';
import { currentRegion } from '@/stores/clock';
import { removeErrorLog } from '@/stores/errors/errorLog';
import { logError } from '@/stores/errors/report';
import { sweepLeftovers } from '@/stores/files/sweep';
import { notify } from '@/stores/notices';
import { ports } from '@/stores/ports';
import { changeDevice, currentRecords, replaceRecords } from '@/stores/records';
import { exclusively } from './disk';
import { DOCUMENT_FILES } from './documentFiles';
import { SNAPSHOTS } from './snapshots';

const FILES_REMAIN = 'Your records are erased. Some files will go when Daykeep next starts.';

/** Removes what an Erase has left, if any. The documents' files are swept like any others. */
export async function finishErasing(): Promise<void> {
  const { erasing, backupKeyChecksum } = currentRecords().device;
  if (!erasing) return;
  await ports().files.remove(SNAPSHOTS);
  await removeErrorLog();
  // Protection may have been turned on again since.
  if (!backupKeyChecksum) await ports().keyStore.remove();
  if (!(await changeDevice({ erasing: undefined }))) throw new Error('The Erase is not finished.');
}

/** Returns the app to a new install. Gives false, after telling the user, when nothing was removed. */
export function eraseEverything(): Promise<boolean> {
  return exclusively(async () => {
    // One save decides it. If the app is stopped after that, the mark has the next launch go on.
    const erased = withDevice(firstRecords(currentRegion()), { erasing: true });
    if (!(await replaceRecords(erased))) return false;
    try {
      await syncAlerts();
      await finishErasing();
      await ports().files.remove(DOCUMENT_FILES);
      await sweepLeftovers();
      notify({ text: 'Everything was erased' });
    } catch (error) {
      logError('erasing', error);
      notify({ text: FILES_REMAIN, tone: 'bad' });
    }
    return true;
  });
}
