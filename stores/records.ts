import { createContext, useContext } from 'react';
import { create, type StoreApi, useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/durations';
import { isBlank } from '@/rules/backup/status';
import { BACKED_UP_COLLECTIONS } from '@/rules/records/collections';
import {
  type Change,
  changedCollections,
  checkChange,
  firstRecords,
  type Records,
  withDevice,
  withSettings,
} from '@/rules/records/records';
import { undoChange } from '@/rules/records/undo';
import * as wrongClock from '@/rules/records/wrongClock';
import { messageOf, Refusal } from '@/rules/refusal';
import type { DeviceState, Settings } from '@/rules/settings/schema';
import { currentMoment, currentRegion, setDayEnd } from './clock';
import { Bug } from './errors/diagnose';
import { explainError, logError, notifyError } from './errors/report';
import { type Notice, notify, withdrawUndo } from './notices';
import { ports } from './ports';
import { RecordKeeper } from './saving/recordKeeper';
import { createSerialQueue } from './serialQueue';

const UNREADABLE = 'Daykeep could not read your records. Nothing has been changed or deleted.';
const NOT_SAVED = 'Could not save, so nothing was changed.';

/** A toast can outlast its seconds while the app is in the background. */
const UNDO_LASTS_MS = 5 * MINUTE_MS;

/** Gives null once a change can no longer be taken back. */
type Revert = (current: Records) => Records | null;

interface RecordsState {
  status: 'loading' | 'ready' | 'unreadable';
  /** Why the records are unreadable. */
  problem: string | null;
  records: Records;
}

export const useRecordsStore = create<RecordsState>(() => ({
  status: 'loading',
  problem: null,
  records: firstRecords(currentRegion()),
}));

useRecordsStore.subscribe(({ records }) => setDayEnd(records.settings.dayEndsAt));

const inTurn = createSerialQueue();
let keeper: RecordKeeper | undefined;
/** The Undo that was last shown. */
let offer: { undo(): Promise<boolean>; revert: Revert } | undefined;
let timesReplaced = 0;

/** Where the hooks below read the records. The navigators give each screen its own. */
export const ShownRecords =
  createContext<Omit<StoreApi<{ records: Records }>, 'setState'>>(useRecordsStore);

/** The selector must give a plain value or something that the records hold; derive the rest in `useMemo`. */
export function useRecords<Value>(select: (records: Records) => Value): Value {
  return useStore(useContext(ShownRecords), ({ records }) => select(records));
}

export function useAllRecords(): Records {
  return useRecords((records) => records);
}

export function currentRecords(): Records {
  return useRecordsStore.getState().records;
}

export function areRecordsReady(): boolean {
  return useRecordsStore.getState().status === 'ready';
}

/** `vetEmpty` throws when an empty storage cannot be a new install. */
export function loadRecords(vetEmpty?: () => Promise<void>): Promise<void> {
  return inTurn(async () => {
    withdrawOffer();
    keeper = new RecordKeeper(ports().storage);
    try {
      const stored = await keeper.load();
      if (!stored) await vetEmpty?.();
      useRecordsStore.setState({
        status: 'ready',
        problem: null,
        records: stored ?? firstRecords(currentRegion()),
      });
    } catch (error) {
      logError('loading', error);
      useRecordsStore.setState({ status: 'unreadable', problem: messageOf(error, UNREADABLE) });
    }
  });
}

/** Saves first and publishes afterwards, so that memory never holds what the disk does not. */
function saveInTurn(nextRecords: (state: RecordsState) => Records): Promise<void> {
  return inTurn(async () => {
    const state = useRecordsStore.getState();
    let records: Records;
    try {
      records = nextRecords(state);
    } catch (error) {
      throw error instanceof Refusal ? error : new Bug('A rule failed.', { cause: error });
    }
    if (records === state.records) return;
    if (!keeper) throw new Refusal(UNREADABLE);
    await keeper.save(records);
    useRecordsStore.setState({ status: 'ready', problem: null, records });
  });
}

/** Gives false, after telling the user, when the save failed. */
async function reported(saving: Promise<unknown>): Promise<boolean> {
  try {
    await saving;
    return true;
  } catch (error) {
    notifyError('saving', error, NOT_SAVED);
    return false;
  }
}

/** Gives the way back, unless the change wrote no rows. */
async function applyChange(change: Change): Promise<Revert | undefined> {
  let revert: Revert | undefined;
  await saveInTurn(({ status, records }) => {
    if (status !== 'ready') throw new Refusal(UNREADABLE);
    const now = currentMoment();
    const before = wrongClock.followClock(records, now);
    const after = change(before, { now, newId: ports().system.newId });
    checkChange(records, after);
    if (changedCollections(records, after).length === 0) {
      const unchanged = after.settings === before.settings && after.device === before.device;
      return unchanged ? records : after;
    }
    if (changedCollections(before, after).length > 0)
      revert = (current) => undoChange(current, before, after);
    const outdatesBackup =
      !after.device.unbackedSince &&
      BACKED_UP_COLLECTIONS.some((name) => after[name] !== records[name]);
    return outdatesBackup ? withDevice(after, { unbackedSince: now.today }) : after;
  });
  if (offer && revert && !offer.revert(currentRecords())) withdrawOffer();
  return revert;
}

function withdrawOffer(): void {
  if (offer) withdrawUndo(offer.undo);
  offer = undefined;
}

function offerUndo(notice: Notice, revert: Revert): void {
  const offeredAt = Date.now();
  const isFresh = (): boolean => Math.abs(Date.now() - offeredAt) <= UNDO_LASTS_MS;
  const replacements = timesReplaced;
  function takeBack(current: Records): Records {
    const undone = isFresh() && replacements === timesReplaced && revert(current);
    if (!undone) throw new Refusal('This can no longer be undone.');
    return undone;
  }
  async function undo(): Promise<boolean> {
    try {
      await applyChange(takeBack);
      return true;
    } catch (error) {
      const failure = { text: explainError('undoing', error, NOT_SAVED), tone: 'bad' as const };
      if (error instanceof Refusal) notify(failure);
      else offerUndo(failure, revert);
      return false;
    }
  }
  offer = { undo, revert: (current) => (isFresh() ? revert(current) : null) };
  notify({ ...notice, undo });
}

/**
 * The one way to change records. Gives false, after telling the user, when nothing was saved.
 * `undoText` is shown with an Undo button. A function gives it once the change is made.
 */
export function commit(change: Change, undoText?: string | (() => string)): Promise<boolean> {
  return reported(
    applyChange(change).then((revert) => {
      if (revert && undoText)
        offerUndo({ text: typeof undoText === 'string' ? undoText : undoText() }, revert);
    }),
  );
}

/**
 * Notes that the app is in use, which is how a wrong clock is told from a right one. This also
 * stores freshly migrated records. It is tried again by the next change, so a failure needs no word.
 */
export async function noteTheTime(): Promise<void> {
  if (isBlank(currentRecords())) return;
  await applyChange((records) => withDevice(records, {})).catch((error) =>
    logError('saving', error),
  );
}

/** Swaps in a whole, already validated state, even when the stored one is unreadable. */
export function replaceRecords(records: Records): Promise<boolean> {
  timesReplaced++;
  withdrawOffer();
  return reported(saveInTurn(() => records));
}

export function changeSettings(changes: Partial<Settings>): Promise<boolean> {
  return commit((records) => withSettings(records, changes));
}

export function changeDevice(changes: DeviceState): Promise<boolean> {
  return commit((records) => withDevice(records, changes));
}

export function confirmDate(): Promise<boolean> {
  return commit((records, { now }) => wrongClock.confirmDate(records, now), 'Date confirmed');
}
