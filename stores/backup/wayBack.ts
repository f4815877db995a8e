import type { FilePath } from '@/ports/files';
import { strayFiles } from '@/rules/backup/documents';
import { REQUIRED_COLLECTIONS } from '@/rules/backup/format';
import { isBlank } from '@/rules/backup/status';
import { changedCollections, type Records } from '@/rules/records/records';
import { trustedNow } from '@/rules/time/clockLog';
import { currentMoment } from '@/stores/clock';
import { isDaily, listSnapshots, readManifest, type Snapshot, takeSnapshot } from './snapshots';

/** A state that a restore replaced. `holds` is unknown when its file cannot be read. */
export interface WayBack extends Snapshot {
  holds?: { records: number; files: string[] };
}

let lastRestored: Records | undefined;

/** Until these records are changed, they count as only being tried. */
export function noteRestored(records: Records): void {
  lastRestored = records;
}

/** Keeps the state that a restore is about to replace. `fileNames` are the documents' files. */
export async function keepWayBack(
  records: Records,
  fileNames: string[],
): Promise<FilePath | undefined> {
  if (isBlank(records)) return undefined;
  const now = trustedNow(records.device.clock, currentMoment());
  const isOnlyTried =
    lastRestored !== undefined &&
    changedCollections(lastRestored, records).length === 0 &&
    (await listSnapshots()).some(
      ({ kind, taken }) => kind === 'before' && taken.calendarDay === now.calendarDay,
    );
  const stray = new Set(strayFiles(records, fileNames));
  const counted = REQUIRED_COLLECTIONS.filter((name) => name !== 'categories');
  return takeSnapshot(records, now, {
    kind: isOnlyTried ? 'tried' : 'before',
    thorough: true,
    holds: {
      records: counted.reduce((sum, name) => sum + records[name].size, 0),
      files: fileNames.filter((name) => !stray.has(name)),
    },
  });
}

/** Newest first, and then the state that was only tried. */
export async function listWaysBack(): Promise<WayBack[]> {
  const kept = (await listSnapshots())
    .filter((snapshot) => !isDaily(snapshot))
    .sort((a, b) => Number(a.kind === 'tried') - Number(b.kind === 'tried'));
  return Promise.all(
    kept.map(async (one) => ({ ...one, holds: (await readManifest(one))?.value.holds })),
  );
}
