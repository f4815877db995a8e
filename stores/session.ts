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
import { storeArrivedMilestones } from './habits';
import { withLockExemptions } from './lock';
import { logRegularIncome } from './money';
import { connectPorts, ports } from './ports';
import { areRecordsReady, currentRecords, noteTheTime, useRecordsStore } from './records';
import { useTappedAlert } from './viewState/tappedAlert';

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

/** Brings the app up to date: at launch, on each return to the foreground, and at midnight. */
export async function catchUp(): Promise<void> {
  refreshClock();
  if (!(await ensureLoaded())) return;
  await noteTheTime();
  await payAutomaticBills();
  await storeArrivedMilestones();
  await logRegularIncome();
  await resyncAlerts();
  await deleteExpired();
  await keepDailySnapshot();
  await keepDailyCopy();
}

/** Resolves once the press is saved and the alerts follow, since Android may then end the process. */
export async function handleAlertAnswer(answer: AlertAnswer): Promise<void> {
  refreshClock();
  const { action, occurrence } = answer;
  if (action === 'open') return useTappedAlert.setState({ occurrence, isDone: false });
  await ensureLoaded();
  if (action === 'done' && doneAsks(currentRecords(), occurrence))
    return useTappedAlert.setState({ occurrence, isDone: true });
  if (!(await answerAlert(answer))) throw new Error('The answer to an alert was not saved.');
  await resyncAlerts();
  await keepDailySnapshot({ briefly: true });
}

/** Starts what runs while the app is on screen. `ready` resolves when the launch's work is done. */
export function openSession(): { ready: Promise<void>; close(): void } {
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
  return {
    ready: Promise.all([
      catchUp(),
      // Leftovers that cannot be swept now are tried again at the next launch.
      sweepLeftovers().catch((error) => logError('tidying up', error)),
    ]).then(() => undefined),
    close() {
      stopListening();
      stopWatching();
    },
  };
}
