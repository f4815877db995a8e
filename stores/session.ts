import type { Ports } from '@/ports/ports';
import type { AlertAnswer } from '@/rules/alerts/answer';
import { doneAsks } from '@/rules/alerts/plan';
import { COLLECTION_NAMES, COLLECTIONS } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import { answerAlert } from './agenda';
import { beginAlertSession, rearmAllAlerts, resyncAlerts, syncAlerts } from './alerts/sync';
import { keepDailyCopy } from './backup/folderCopies';
import { keepDailySnapshot, openRecords } from './backup/upkeep';
import { payAutomaticBills } from './bills';
import { refreshClock } from './clock';
import { deleteExpired } from './deleted';
import { beginErrorLog } from './errors/errorLog';
import { logError } from './errors/report';
import { sweepLeftovers } from './files/sweep';
import { readForToday } from './firstReading';
import { storeArrivedMilestones } from './habits';
import { withLockExemptions } from './lock';
import { logRegularIncome } from './money';
import { connectPorts, ports } from './ports';
import {
  areRecordsReady,
  noteTheTime,
  readAllRecords,
  readRecords,
  useAreRecordsWhole,
  useRecordsStore,
} from './records';
import { useTappedAlert } from './viewState/tappedAlert';
import { checkTheDate, useIsDateSuspect } from './wrongClock';
import { yieldToUi } from './yieldToUi';

const ALERT_INPUTS: (keyof Records)[] = [
  'settings',
  ...COLLECTION_NAMES.filter((name) => COLLECTIONS[name].affectsAlerts),
];

let loading: Promise<void> | undefined;

/** Called once by the entry point, before anything is drawn. */
export function beginSession(given: Ports): void {
  connectPorts(withLockExemptions(given));
  refreshClock();
  beginErrorLog();
  beginAlertSession();
  useRecordsStore.setState(useRecordsStore.getInitialState());
  useAreRecordsWhole.setState(false);
  useIsDateSuspect.setState(false);
  loading = undefined;
}

/** Loads the records once, and again for as long as they are unreadable. */
async function ensureLoaded(): Promise<boolean> {
  if (!areRecordsReady()) {
    await (loading ??= openRecords());
    loading = undefined;
  }
  return areRecordsReady();
}

/** Work that comes upon a damaged part is done again, once the storage has been examined as at launch. */
async function withRecords(work: () => Promise<void>): Promise<void> {
  if (await ensureLoaded()) {
    await work().catch((error) => {
      if (areRecordsReady()) throw error;
      logError('loading', error);
    });
    if (!areRecordsReady() && (await ensureLoaded())) await work();
  }
}

/** Brings the app up to date: at launch, on each return to the foreground, and at midnight. */
export function catchUp(): Promise<void> {
  refreshClock();
  return withRecords(async () => {
    // The one change that the alerts wait for. Like any other, it first follows a corrected clock.
    await payAutomaticBills();
    const [, isWhole] = await Promise.all([resyncAlerts(), readAllRecords()]);
    if (!isWhole) return;
    await noteTheTime();
    await checkTheDate();
    await storeArrivedMilestones();
    await logRegularIncome();
    await deleteExpired();
    await keepDailySnapshot();
    await keepDailyCopy();
  });
}

/** Navigation hears of it once the records are whole, as the screen that it opens needs them. */
async function openAlert({ action, occurrence }: AlertAnswer): Promise<void> {
  if (await readAllRecords()) useTappedAlert.setState({ occurrence, isDone: action === 'done' });
}

/** Resolves once the press is saved and the alerts follow, since Android may then end the process. */
export async function handleAlertAnswer(answer: AlertAnswer): Promise<void> {
  refreshClock();
  const { action, occurrence } = answer;
  if (action === 'open') return withRecords(() => openAlert(answer));
  let isHandled = false;
  await withRecords(async () => {
    if (action === 'done' && (await readRecords((records) => doneAsks(records, occurrence)))) {
      isHandled = true;
      return openAlert(answer);
    }
    isHandled ||= await answerAlert(answer);
    if (!isHandled) return;
    await resyncAlerts();
    await keepDailySnapshot({ briefly: true });
  });
  if (!isHandled) throw new Error('The answer to an alert was not saved.');
}

interface Session {
  /** Resolves when Today, or else Recovery, can be drawn. */
  opened: Promise<void>;
  /** Resolves when the launch's work is done. */
  ready: Promise<void>;
  close(): void;
}

/** Starts what runs while the app is on screen. The launch's other work waits until Today is `drawn`. */
export function openSession(drawn?: Promise<void>): Session {
  // Here and not in `beginSession`, which also runs for a button pressed with the app closed.
  rearmAllAlerts();
  const stopListening = ports().scheduler.onAction(handleAlertAnswer);
  const stopWatching = useRecordsStore.subscribe(({ records }, previous) => {
    if (
      previous.status !== 'loading' &&
      ALERT_INPUTS.some((name) => records[name] !== previous.records[name])
    ) {
      void syncAlerts({ ask: true });
    }
  });
  refreshClock();
  const opened = withRecords(readForToday);
  return {
    opened,
    ready: Promise.all([
      Promise.all([opened, drawn]).then(() =>
        areRecordsReady() ? yieldToUi().then(catchUp) : undefined,
      ),
      // Leftovers that cannot be swept now are tried again at the next launch.
      sweepLeftovers().catch((error) => logError('tidying up', error)),
    ]).then(() => undefined),
    close() {
      stopListening();
      stopWatching();
    },
  };
}
