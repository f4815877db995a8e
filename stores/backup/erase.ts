import { firstRecords } from '@/rules/records/records';
import { syncAlerts } from '@/stores/alerts/sync';
import { currentRegion } from '@/stores/clock';
import { removeErrorLog } from '@/stores/errors/errorLog';
import { explainError } from '@/stores/errors/report';
import { sweepLeftovers } from '@/stores/files/sweep';
import { notify } from '@/stores/notices';
import { ports } from '@/stores/ports';
import { replaceRecords } from '@/stores/records';
import { exclusively } from './disk';
import { DOCUMENT_FILES } from './documentFiles';
import { SNAPSHOTS } from './snapshots';

const NOT_ERASED = 'Could not erase. Your records are still here.';
const FILES_REMAIN = 'Your records are erased. Some files will go when Daykeep next starts.';

/** Returns the app to a new install. Gives false, after telling the user, when the records remain. */
export function eraseEverything(): Promise<boolean> {
  return exclusively(async () => {
    let erased = false;
    try {
      // These go first: if the app is stopped half way, no launch would remove them.
      await ports().files.remove(SNAPSHOTS);
      await removeErrorLog();
      erased = await replaceRecords(firstRecords(currentRegion()));
      if (!erased) return false;
      await syncAlerts();
      await ports().files.remove(DOCUMENT_FILES);
      await sweepLeftovers();
      notify({ text: 'Everything was erased' });
    } catch (error) {
      const failure = explainError('erasing', error, NOT_ERASED);
      notify({ text: erased ? FILES_REMAIN : failure, tone: 'bad' });
    }
    return erased;
  });
}
