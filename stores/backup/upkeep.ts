import { isBlank } from '@/rules/backup/status';
import { Refusal } from '@/rules/refusal';
import { currentMoment } from '@/stores/clock';
import { logError } from '@/stores/errors/report';
import { areRecordsReady, currentRecords, loadRecords } from '@/stores/records';
import { exclusively } from './disk';
import { listDocumentFiles, removeStrayFiles } from './documentFiles';
import { listSnapshots, takeSnapshot } from './snapshots';

/** Throws when storage is empty although this install has had records. */
async function vetEmptyStorage(): Promise<void> {
  if ((await listSnapshots()).length + (await listDocumentFiles()).length > 0) {
    throw new Refusal(
      'Daykeep’s storage on this phone is empty, although it held records before.',
      { cause: new Error('The storage has no keys.') },
    );
  }
}

/** Loads the records, then removes the files of documents that were deleted before this launch. */
export function openRecords(): Promise<void> {
  return exclusively(async () => {
    if (areRecordsReady()) return;
    const fileNames = await listDocumentFiles().catch((error) => logError('loading', error));
    await loadRecords(vetEmptyStorage);
    await removeStrayFiles(fileNames ?? []);
  });
}

/** Takes today's snapshot if there is none. One that fails is tried again at the next call. */
export function keepDailySnapshot(): Promise<void> {
  return exclusively(async () => {
    if (!areRecordsReady()) return;
    const snapshots = await listSnapshots();
    if (snapshots.length === 0 && isBlank(currentRecords())) return;
    const { today } = currentMoment();
    if (!snapshots.some(({ taken }) => taken.today === today)) await takeSnapshot();
  }).catch((error) => logError('taking a snapshot', error));
}
