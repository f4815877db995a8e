import { create } from 'zustand';
import { MINUTE_MS } from '@/constants/durations';
import type { Ports } from '@/ports/ports';
import { logError } from './errors/report';
import { notify } from './notices';
import { ports } from './ports';
import { changeDevice, currentRecords, useRecords, useRecordsStore } from './records';

/** How long a system screen may keep the user out of the app before it locks after all. */
const SYSTEM_SCREEN_LIMIT_MS = 2 * MINUTE_MS;
/** Android's print call ends before its dialog has taken the screen. */
const HANDOVER_MS = 5000;

interface LockState {
  /** False while the stores run without any screen to guard. */
  started: boolean;
  /** The phone has recognised its owner, who has not left since. */
  admitted: boolean;
  /** The app is in the background or the app switcher. */
  away: boolean;
  /** Without a passcode on the phone there is nothing to ask for. */
  noPasscode: boolean;
  /** The prompt shows by itself once a visit; after that it takes a tap. */
  prompt: 'due' | 'showing' | 'shown';
  leftAt: number | null;
  openSystemScreens: number;
  /** When a print call last ended. */
  printedAt: number | null;
}

export const useLock = create<LockState>(() => ({
  started: false,
  admitted: false,
  away: true,
  noPasscode: false,
  prompt: 'due',
  leftAt: null,
  openSystemScreens: 0,
  printedAt: null,
}));

export function useLockIsOn(): boolean {
  return useRecords(({ device }) => device.appLock === true);
}

export function useLocked(): boolean {
  const admitted = useLock((state) => state.admitted);
  return useLockIsOn() && !admitted;
}

function lockIsOn(): boolean {
  return currentRecords().device.appLock === true;
}

/** A clock that was set back counts as too late. */
function isWithin(limit: number, since: number | null): boolean {
  return since !== null && Date.now() >= since && Date.now() - since <= limit;
}

let latestPrompt = 0;

export async function askForOwner(
  reason: string,
): Promise<'recognised' | 'refused' | 'noPasscode'> {
  if (useLock.getState().prompt === 'showing') return 'refused';
  useLock.setState({ prompt: 'showing' });
  const thisPrompt = ++latestPrompt;
  try {
    const noPasscode = !(await ports().screenLock.isAvailable());
    useLock.setState({ noPasscode });
    if (noPasscode) return 'noPasscode';
    return (await ports().screenLock.authenticate(reason)) ? 'recognised' : 'refused';
  } catch (error) {
    logError('locking', error);
    return 'refused';
  } finally {
    if (thisPrompt === latestPrompt) useLock.setState({ prompt: 'shown' });
  }
}

/** A phone whose passcode was removed can recognise nobody, so the app opens without asking. */
export async function unlock(): Promise<void> {
  if ((await askForOwner('Unlock Daykeep')) !== 'refused') useLock.setState({ admitted: true });
}

/** Asking first proves that the owner can pass the lock, and that nobody else removes it. */
export async function setAppLock(appLock: boolean): Promise<void> {
  const answer = await askForOwner(`Turn ${appLock ? 'on' : 'off'} the app lock`);
  if (answer === 'refused' || (answer === 'noPasscode' && appLock)) return;
  useLock.setState({ admitted: true });
  await changeDevice({ appLock });
}

function promptIfDue(): void {
  const { admitted, away, prompt } = useLock.getState();
  if (lockIsOn() && !admitted && !away && prompt === 'due') void unlock();
}

function lock(): void {
  useLock.setState(({ prompt }) => ({
    admitted: false,
    // Android's passcode screen sends the app to the background, which must not ask again.
    prompt: prompt === 'showing' ? prompt : 'due',
  }));
}

/** Takes each of React Native's app states. */
export function followAppState(appState: string): void {
  const { away, prompt, leftAt, openSystemScreens, printedAt } = useLock.getState();
  if (appState === 'background') {
    useLock.setState({ away: true, leftAt: leftAt ?? Date.now() });
    // Only iOS is inactive first. It shows system screens inside the app, so the user has left.
    const wasInactive = away && leftAt === null;
    if (wasInactive || (openSystemScreens === 0 && !isWithin(HANDOVER_MS, printedAt))) lock();
  } else if (appState === 'inactive') {
    // iOS is also inactive under its own prompt, when the user has gone nowhere.
    if (prompt !== 'showing') useLock.setState({ away: true });
  } else {
    if (leftAt !== null && !isWithin(SYSTEM_SCREEN_LIMIT_MS, leftAt)) lock();
    // Android drops a prompt that starts as the user leaves, and never answers it. A passcode's
    // answer may still be on its way, so the next prompt waits for a tap.
    if (away && prompt === 'showing') useLock.setState({ prompt: 'shown' });
    useLock.setState({ away: false, leftAt: null, printedAt: null });
    promptIfDue();
  }
}

function applyLockSetting(): void {
  ports()
    .screenLock.hideInAppSwitcher(lockIsOn())
    .catch((error) => {
      logError('locking', error);
      if (lockIsOn()) notify({ text: 'The app switcher may still show Daykeep.', tone: 'bad' });
    });
  promptIfDue();
}

/** Starts locked, and follows the setting until the returned function is called. */
export function startLock(appState: string): () => void {
  useLock.setState({ ...useLock.getInitialState(), started: true });
  followAppState(appState);
  applyLockSetting();
  return useRecordsStore.subscribe(({ records }, previous) => {
    if (records.device.appLock !== previous.records.device.appLock) applyLockSetting();
  });
}

/** Runs something that opens a screen of the system's, which Android reports as leaving the app. */
export async function runWithoutLocking<Result>(open: () => Promise<Result>): Promise<Result> {
  useLock.setState(({ openSystemScreens }) => ({ openSystemScreens: openSystemScreens + 1 }));
  try {
    return await open();
  } finally {
    useLock.setState(({ openSystemScreens }) => ({
      openSystemScreens: Math.max(openSystemScreens - 1, 0),
    }));
  }
}

/** A long backup may finish after the app has locked, and its share sheet would cover the lock. */
async function runWhenUnlocked<Result>(open: () => Promise<Result>): Promise<Result> {
  const state = useLock.getState();
  if (state.started && lockIsOn() && !state.admitted) {
    await new Promise<void>((resolve) => {
      const stopWaiting = useLock.subscribe(({ admitted }) => {
        if (!admitted) return;
        stopWaiting();
        resolve();
      });
    });
  }
  return runWithoutLocking(open);
}

/** Keeps pickers, share sheets and print dialogs from locking the app. */
export function withLockExemptions(given: Ports): Ports {
  const { exchange, pickers, printer } = given;
  return {
    ...given,
    exchange: {
      pick: (...request) => runWhenUnlocked(() => exchange.pick(...request)),
      share: (...request) => runWhenUnlocked(() => exchange.share(...request)),
      shareText: (text) => runWhenUnlocked(() => exchange.shareText(text)),
      open: (...request) => runWhenUnlocked(() => exchange.open(...request)),
    },
    pickers: {
      hasCamera: pickers.hasCamera,
      askForCamera: () => runWhenUnlocked(() => pickers.askForCamera()),
      pickFrom: (...request) => runWhenUnlocked(() => pickers.pickFrom(...request)),
    },
    printer: {
      print: (...request) =>
        runWhenUnlocked(async () => {
          await printer.print(...request);
          useLock.setState({ printedAt: Date.now() });
        }),
      printToFile: (...request) => printer.printToFile(...request),
      fileType: printer.fileType,
    },
  };
}
