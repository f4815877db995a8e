import { createContext, useContext } from 'react';
import { create, type StoreApi, useStore } from 'zustand';
import {
  type Change,
  changedCollections,
  checkChange,
  firstRecords,
  type Records,
  undoChange,
  withSettings,
} from '@/rules/records/records';
import { messageOf, Refusal } from '@/rules/refusal';
import type { Settings } from '@/rules/settings/schema';
import { currentMoment, currentRegion } from './clock';
import { notify } from './notices';
import { ports } from './ports';
import { RecordKeeper } from './saving/recordKeeper';
import { createSerialQueue } from './serialQueue';

const UNREADABLE = 'Daykeep could not read your records. Nothing has been changed or deleted.';
const NOT_SAVED = 'Could not save, so nothing was changed. Free some space and try again.';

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

const inTurn = createSerialQueue();
let keeper: RecordKeeper | undefined;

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
      useRecordsStore.setState({ status: 'unreadable', problem: messageOf(error, UNREADABLE) });
    }
  });
}

/** Saves first and publishes afterwards, so that memory never holds what the disk does not. */
function saveInTurn(nextRecords: (state: RecordsState) => Records): Promise<boolean> {
  return inTurn(async () => {
    try {
      const state = useRecordsStore.getState();
      const records = nextRecords(state);
      if (records === state.records) return true;
      if (!keeper) throw new Refusal(UNREADABLE);
      await keeper.save(records);
      useRecordsStore.setState({ status: 'ready', problem: null, records });
      return true;
    } catch (error) {
      notify({ text: messageOf(error, NOT_SAVED), tone: 'bad' });
      return false;
    }
  });
}

/**
 * The one way to change records. Gives false, after telling the user, when nothing was saved.
 * `undoText` is shown with an Undo button.
 */
export async function commit(change: Change, undoText?: string): Promise<boolean> {
  let undo: Change | undefined;
  const saved = await saveInTurn(({ status, records: before }) => {
    if (status !== 'ready') throw new Refusal(UNREADABLE);
    const now = currentMoment();
    const after = change(before, { now, newId: ports().system.newId });
    checkChange(before, after);
    if (changedCollections(before, after).length === 0)
      return after.settings === before.settings ? before : after;
    undo = (current) => undoChange(current, before, after);
    return after.settings.unbackedSince ? after : withSettings(after, { unbackedSince: now.today });
  });
  const takeBack = undo;
  if (saved && undoText && takeBack) notify({ text: undoText, undo: () => commit(takeBack) });
  return saved;
}

/** Swaps in a whole, already validated state, even when the stored one is unreadable. */
export function replaceRecords(records: Records): Promise<boolean> {
  return saveInTurn(() => records);
}

export function changeSettings(changes: Partial<Settings>): Promise<boolean> {
  return commit((records) => withSettings(records, changes));
}
