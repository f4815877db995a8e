import type { FilePath } from '@/ports/files';
import { type Moment, momentAt, timestampOf } from '@/rules/time/moment';
import { currentMoment, currentRegion } from '@/stores/clock';
import { logError } from '@/stores/errors/report';
import { readFileStart } from '@/stores/files/wholeFiles';
import { ports } from '@/stores/ports';
import { currentRecords } from '@/stores/records';
import { yieldToUi } from '@/stores/yieldToUi';
import { writeBackup } from './writeBackup';

export const SNAPSHOTS: FilePath = 'documents/snapshots';
const UNFINISHED: FilePath = `${SNAPSHOTS}/unfinished`;
const SNAPSHOTS_KEPT = 4;
/** A snapshot begins with the phone's state, whose lock lies well within this. */
const SETTINGS_BYTES = 4096;

/** A backup without files, named after the instant at which it was taken. */
export interface Snapshot {
  path: FilePath;
  taken: Moment;
}

/** Newest first. */
export async function listSnapshots(): Promise<Snapshot[]> {
  return (await ports().files.list(SNAPSHOTS))
    .filter((name) => /^\d+\.json$/.test(name))
    .map((name): Snapshot => {
      const taken = momentAt(parseInt(name, 10), currentRegion().zone);
      return { path: `${SNAPSHOTS}/${name}`, taken };
    })
    .sort((a, b) => b.taken.instant - a.taken.instant);
}

/** Whether the app lock was last seen on, for when the settings themselves are unreadable. */
export async function wasLocked(): Promise<boolean> {
  for (const { path } of await listSnapshots()) {
    const start = await readFileStart(path, SETTINGS_BYTES).catch((error) =>
      logError('restoring', error),
    );
    if (start?.length) return new TextDecoder().decode(start).includes('"appLock":true');
  }
  return false;
}

/** Old snapshots go only once the new one is whole. */
export async function takeSnapshot(): Promise<void> {
  const { files } = ports();
  const now = currentMoment();
  const path: FilePath = `${SNAPSHOTS}/${now.instant}.json`;
  const records = currentRecords();
  const contents = {
    records,
    device: { appLock: records.device.appLock },
    documents: [],
    exportedAt: timestampOf(now),
  };
  await writeBackup(UNFINISHED, contents, yieldToUi);
  await files.remove(path);
  const others = await listSnapshots();
  await files.move(UNFINISHED, path);
  for (const old of others.slice(SNAPSHOTS_KEPT - 1)) await files.remove(old.path);
}
