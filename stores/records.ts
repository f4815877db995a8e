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
import { Unread, whenRead } from '@/rules/records/unread';
import { followClock } from '@/rules/records/wrongClock';
import { messageOf, Refusal } from '@/rules/refusal';
import type { DeviceState, Settings } from '@/rules/settings/schema';
import { currentMoment, currentRegion, setDayEnd } from './clock';
import { Bug } from './errors/diagnose';
import { explainError, logError, notifyError } from './errors/report';
import { type Notice, notify, withdrawUndo } from './notices';
import { ports } from './ports';
import { PARTS_AT_ONCE } from './saving/readStored';
import { type PartFilter, RecordKeeper } from './saving/recordKeeper';
import { createSerialQueue } from './serialQueue';
import { createPartPause } from './yieldToUi';

const UNREADABLE = 'Daykeep could not read your records. Nothing has been changed or deleted.';
const NOT_SAVED = 'Could not save, so nothing was changed.';

/** A toast can outlast its seconds while the app is in the background. */
const UNDO_LASTS_MS = 5 * MINUTE_MS;

const NOTE_TIME_EVERY_MS = 15 * MINUTE_MS;

/** Gives null once a change can no longer be taken back. */
type Revert = (current: Records) => Records | null;

export type UndoText = string | ((before: Records) => string | undefined);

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

/** Whether every part has been read. Until then, the records can throw `Unread`. */
export const useAreRecordsWhole = create(() => false);

useRecordsStore.subscribe(({ records }) => setDayEnd(records.settings.dayEndsAt));

const inTurn = createSerialQueue();
let keeper: RecordKeeper | undefined;
/** The Undo that was last shown. */
let offer: { undo(): Promise<boolean>; revert: Revert } | undefined;
let timesReplaced = 0;
let timeNotedAt = -Infinity;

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

/** Only Today shows before the records are whole, so its handlers and the stores use `readRecords`. */
export function currentRecords(): Records {
  return useRecordsStore.getState().records;
}

/** Derives something from the records, after reading whatever parts that takes. */
export function readRecords<Value>(derive: (records: Records) => Value): Promise<Value> {
  return whenRead(() => derive(currentRecords()));
}

export function areRecordsReady(): boolean {
  return useRecordsStore.getState().status === 'ready';
}

/** Nothing can be changed from here on, until the records are loaded again or replaced. */
function markUnreadable(error: unknown): void {
  logError('loading', error);
  useRecordsStore.setState({ status: 'unreadable', problem: messageOf(error, UNREADABLE) });
}

function publishAnew(records: Records): void {
  useAreRecordsWhole.setState(keeper?.reader?.isDone ?? true);
  useRecordsStore.setState({ status: 'ready', problem: null, records });
}

/**
 * `vetEmpty` throws when an empty storage cannot be a new install. Given `isWanted`, the other
 * parts stay in storage until they are asked for.
 */
export function loadRecords(vetEmpty?: () => Promise<void>, isWanted?: PartFilter): Promise<void> {
  return inTurn(async () => {
    withdrawOffer();
    timeNotedAt = -Infinity;
    const loading = (keeper = new RecordKeeper(ports().storage, (error) => {
      if (keeper !== loading) return;
      // As after a failed load, the next save replaces all that is stored.
      keeper = new RecordKeeper(ports().storage);
      markUnreadable(error);
    }));
    try {
      const stored = await loading.load(isWanted);
      if (!stored) await vetEmpty?.();
      publishAnew(stored ?? firstRecords(currentRegion()));
    } catch (error) {
      markUnreadable(error);
    }
  });
}

/** Reads what is still in storage, in slices between which changes go first. Gives false on damage. */
export async function readAllRecords(): Promise<boolean> {
  while (areRecordsReady() && keeper?.reader?.isDone === false)
    await inTurn(async () => keeper?.reader?.readRest(PARTS_AT_ONCE)).catch((error) =>
      logError('loading', error),
    );
  if (areRecordsReady()) useAreRecordsWhole.setState(true);
  return areRecordsReady();
}

/** Saves first and publishes afterwards, so that memory never holds what the disk does not. */
function saveInTurn(nextRecords: (records: Records) => Records): Promise<void> {
  function attempt(records: Records): Records {
    if (!areRecordsReady()) throw new Refusal(UNREADABLE);
    try {
      return nextRecords(records);
    } catch (error) {
      if (error instanceof Refusal || error instanceof Unread) throw error;
      throw new Bug('A rule failed.', { cause: error });
    }
  }
  return inTurn(async () => {
    const saver = keeper;
    const records = await readRecords(attempt);
    if (records === currentRecords()) return;
    if (!saver || !areRecordsReady()) throw new Refusal(UNREADABLE);
    await saver.save(records, createPartPause());
    useRecordsStore.setState({ records });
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
  await saveInTurn((records) => {
    const now = currentMoment();
    const before = followClock(records, now);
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
  if (offer && revert) await readRecords(reviewOffer).catch((error) => logError('undoing', error));
  return revert;
}

function reviewOffer(records: Records): void {
  if (offer && !offer.revert(records)) withdrawOffer();
}

export function withdrawOffer(): void {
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
 * `undoText` is shown with an Undo button. A function gives it once the change is made, from the
 * records as they were before.
 */
export function commit(change: Change, undoText?: UndoText): Promise<boolean> {
  let before: Records;
  return reported(
    applyChange((records, context) => change((before = records), context)).then(async (revert) => {
      if (!revert) return;
      const text =
        typeof undoText === 'function' ? await whenRead(() => undoText(before)) : undoText;
      if (text) offerUndo({ text }, revert);
    }),
  );
}

/**
 * Notes that the app is in use, which is how a wrong clock is told from a right one: at launch,
 * when it also stores freshly migrated records, and then now and again. The next change does the
 * same, so a failure needs no word.
 */
export async function noteTheTime(): Promise<void> {
  const sinceNoted = Date.now() - timeNotedAt;
  if (isBlank(currentRecords()) || (sinceNoted >= 0 && sinceNoted < NOTE_TIME_EVERY_MS)) return;
  timeNotedAt = Date.now();
  await applyChange((records) => withDevice(records, {})).catch((error) =>
    logError('saving', error),
  );
}

/** Swaps in a whole, already validated state, even when the stored one is unreadable. */
export function replaceRecords(records: Records): Promise<boolean> {
  timesReplaced++;
  withdrawOffer();
  return reported(
    inTurn(async () => {
      // Whatever still holds the old records must not find their keys gone.
      await keeper?.reader?.readRest().catch((error) => logError('loading', error));
      if (!keeper) throw new Refusal(UNREADABLE);
      await keeper.save(records, createPartPause());
      publishAnew(records);
    }),
  );
}

export function changeSettings(changes: Partial<Settings>): Promise<boolean> {
  return commit((records) => withSettings(records, changes));
}

export function changeDevice(changes: DeviceState): Promise<boolean> {
  return commit((records) => withDevice(records, changes));
}
