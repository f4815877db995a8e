import { create } from 'zustand';
import { isBlank } from '@/rules/backup/status';
import type { Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { currentMoment } from '@/stores/clock';
import { explainError, logError } from '@/stores/errors/report';
import { recentParts } from '@/stores/firstReading';
import { areRecordsReady, currentRecords, loadRecords, useRecordsStore } from '@/stores/records';
import { exclusively } from './disk';
import { listDocumentFiles, removeStrayFiles } from './documentFiles';
import { finishErasing } from './erase';
import { examineStorage, useRecovery } from './repair';
import { listSnapshots, takeSnapshot, tidySnapshots, wasTidiedOn } from './snapshots';

/** Why the last snapshot failed, until one succeeds. */
export const useSnapshotStatus = create<{ problem?: string }>(() => ({}));

let inLastSnapshot: Records | undefined;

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
    const { status } = useRecordsStore.getState();
    if (status === 'ready') return;
    if (status === 'loading') useRecovery.setState({ repair: undefined });
    const fileNames = await listDocumentFiles().catch((error) => logError('loading', error));
    // Once anything has failed, only reading it all shows that the storage is sound.
    await loadRecords(
      vetEmptyStorage,
      status === 'loading' ? recentParts(currentMoment()) : undefined,
    );
    if (areRecordsReady()) {
      await finishErasing().catch((error) => logError('erasing', error));
      await removeStrayFiles(fileNames ?? []);
    }
    if (!areRecordsReady()) await examineStorage();
  });
}

async function updateSnapshot(briefly: boolean): Promise<void> {
  await finishErasing();
  const [records, now] = [currentRecords(), currentMoment()];
  if (isBlank(records) && (await listSnapshots()).length === 0) return;
  const thorough = !briefly && !(await wasTidiedOn(now));
  if (thorough || records !== inLastSnapshot) await takeSnapshot(records, now, { thorough });
  inLastSnapshot = records;
  if (thorough) await tidySnapshots(now).catch((error) => logError('tidying up', error));
}

/**
 * Brings today's snapshot up to date. Once a day it also checks every part and clears out old
 * snapshots, unless it is to be done `briefly`.
 */
export function keepDailySnapshot({ briefly = false } = {}): Promise<void> {
  return exclusively(async () => {
    if (!areRecordsReady()) return;
    const problem = await updateSnapshot(briefly).then(
      () => undefined,
      (error) =>
        explainError(
          'taking a snapshot',
          error,
          'Your records are saved, but their snapshot is not.',
        ),
    );
    useSnapshotStatus.setState({ problem });
  });
}
