import { create } from 'zustand';
import {
  describeGaps,
  fillGaps,
  type Gap,
  isSingle,
  type Readable,
  STORED_NAMES,
} from '@/rules/backup/gaps';
import { firstRecords, type Records, tableOf, withDevice } from '@/rules/records/records';
import type { Moment } from '@/rules/time/moment';
import { currentRegion } from '@/stores/clock';
import { logError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import type { Pace } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { areRecordsReady, loadRecords, replaceRecords, useRecordsStore } from '@/stores/records';
import { knownChecksum } from '@/stores/saving/checksums';
import { listOwnKeys, openStorage, readWhole } from '@/stores/saving/readStored';
import { isDaily, listSnapshots, readSnapshot, type Snapshot } from './snapshots';

/** What was damaged, and when the snapshot that filled it in was taken, if any could. */
export interface Patch {
  gaps: Gap[];
  from?: Moment;
}

export interface Repair {
  records: Records;
  patches: Patch[];
  /** Every damaged part had an identical copy, so nothing is lost. */
  isExact: boolean;
}

/** `repair` is undefined until unreadable storage has been examined, and null if it allows none. */
export const useRecovery = create<{ repair?: Repair | null }>(() => ({}));

function hasExactCopy(records: Records, { name, part = '', checksum }: Gap): boolean {
  const rows = !isSingle(name) && tableOf(records, name).toParts().get(part);
  return !!rows && checksum !== undefined && knownChecksum(rows) === checksum;
}

/** Fills each gap from the first of the snapshots that has it undamaged. */
export async function repairFrom(
  snapshots: Snapshot[],
  damaged: Readable,
  pace: Pace,
): Promise<Repair> {
  const patches: Patch[] = [];
  let [state, isExact] = [damaged, true];
  for (const snapshot of snapshots) {
    if (state.gaps.length === 0) break;
    const older = await readSnapshot(snapshot, pace).catch((error) => logError('restoring', error));
    // Outside the catch, so that cancelling ends the job.
    await pace(1);
    if (!older) continue;
    const { filled, ...next } = fillGaps(state, older);
    if (filled.length > 0) patches.push({ gaps: filled, from: snapshot.taken });
    isExact &&= state.gaps.every(
      (gap) => next.gaps.includes(gap) || hasExactCopy(older.records, gap),
    );
    state = next;
  }
  if (state.gaps.length === 0) return { records: state.records, patches, isExact };
  // When nothing tells whether the lock was on, damage must not be a way round it.
  const defaults = withDevice(firstRecords(currentRegion()), { appLock: true });
  const { records } = fillGaps(state, { records: defaults, gaps: [] });
  return { records, patches: [...patches, { gaps: state.gaps }], isExact: false };
}

async function readDamagedStorage(): Promise<Readable> {
  const { storage } = ports();
  return readWhole(await openStorage(storage, await listOwnKeys(storage)));
}

/** Works out the repair of storage that did not load. It is saved unasked only if nothing is lost. */
export async function examineStorage(): Promise<void> {
  const log = (error: unknown): undefined => logError('loading', error);
  const stored = await readDamagedStorage().catch(log);
  // The first read may have failed only by chance.
  if (stored?.gaps.length === 0) await loadRecords();
  if (areRecordsReady()) return;
  const snapshots = (await listSnapshots().catch(log)) ?? [];
  const repair = await repairFrom(
    snapshots.filter(isDaily),
    stored ?? {
      records: firstRecords(currentRegion()),
      gaps: STORED_NAMES.map((name) => ({ name })),
    },
    async () => undefined,
  );
  // Nothing can change these while storage is unreadable. They give Recovery its lock and its look.
  useRecordsStore.setState({ records: { ...repair.records } });
  if (!stored?.gaps.length) useRecovery.setState({ repair: null });
  else if (repair.isExact && (await replaceRecords(repair.records)))
    notify({ text: `Repaired damage to ${describeGaps(stored.gaps)}. Nothing was lost.` });
  else useRecovery.setState({ repair });
}
