import type { AlertPermission } from '@/ports/notificationScheduler';
import type { Occurrence } from '@/rules/agenda/schema';
import { alertsToDismiss, isWarning, type PlannedAlert } from '@/rules/alerts/alert';
import { alertTextOf, planAlerts, planAlertsInSteps } from '@/rules/alerts/plan';
import { whenRead } from '@/rules/records/unread';
import { currentMoment } from '@/stores/clock';
import { logError } from '@/stores/errors/report';
import { runWithoutLocking } from '@/stores/lock';
import { createPace, type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { areRecordsReady, changeDevice, currentRecords } from '@/stores/records';
import { createSerialQueue } from '@/stores/serialQueue';
import { ArmedAlerts } from './armedAlerts';
import { useAlertStatus } from './status';
import { alertWording } from './wording';
import { followZone } from './zone';

const CAPACITY_AFTER_REFUSAL = 30;

interface AlertSession {
  armed: ArmedAlerts;
  wasRefused: boolean;
  asked: boolean;
  /** A launch's plan finds nothing memoized while Today is in use, so it is made with pauses. */
  isLaunching: boolean;
  /** Until then, one place is left free for an alert that is not in the plan. */
  placeKeptUntil: number;
}

const inTurn = createSerialQueue();
let session: AlertSession | undefined;
let waiting: Promise<void> | undefined;
let shouldAsk = false;

export function beginAlertSession(): void {
  session = {
    armed: new ArmedAlerts(ports().scheduler),
    wasRefused: false,
    asked: false,
    isLaunching: false,
    placeKeptUntil: 0,
  };
  useAlertStatus.setState(useAlertStatus.getInitialState());
}

/** For a launch: makes the next sync arm everything again, whatever the phone says it holds. */
export function rearmAllAlerts(): void {
  if (!session) return;
  session.armed.doubt();
  session.isLaunching = true;
}

function currentPlan(
  capacity: number,
  nearestOnly = false,
  pace?: Pace,
): Promise<[plan: PlannedAlert[], now: number]> {
  return whenRead(async () => {
    const [records, now] = [currentRecords(), currentMoment()];
    const given = [records, now, capacity, alertWording(records), { nearestOnly }] as const;
    const plan = pace ? await runSteps(planAlertsInSteps(...given), pace) : planAlerts(...given);
    return [plan, now.instant];
  });
}

function isSettled(occurrence: Occurrence): boolean {
  const records = currentRecords();
  return alertTextOf(records, occurrence, currentMoment(), alertWording(records)) === null;
}

async function settlePermission(state: AlertSession, ask: boolean): Promise<AlertPermission> {
  const { scheduler } = ports();
  let permission = await scheduler.getPermission();
  if (
    permission === 'undetermined' &&
    ask &&
    !state.asked &&
    (await currentPlan(1))[0].length > 0
  ) {
    state.asked = true;
    permission = await runWithoutLocking(() => scheduler.requestPermission());
  }
  // Android would prompt a second time, but the user has just said no.
  return permission === 'undetermined' && state.asked ? 'denied' : permission;
}

async function armPlan(state: AlertSession): Promise<{ plan: PlannedAlert[]; accepted: boolean }> {
  const capacity = state.wasRefused ? CAPACITY_AFTER_REFUSAL : ports().scheduler.capacity;
  const keptPlaces = Date.now() < state.placeKeptUntil ? 1 : 0;
  const pace = state.isLaunching ? createPace() : undefined;
  state.isLaunching = false;
  const [plan, now] = await currentPlan(capacity - keptPlaces, state.wasRefused, pace);
  const accepted = await state.armed.apply(plan, now, isSettled);
  if (accepted || state.wasRefused) return { plan, accepted };
  state.wasRefused = true;
  return armPlan(state);
}

async function reconcile(ask: boolean): Promise<void> {
  if (!session || !areRecordsReady()) return;
  // First, so that Done clears its alert without waiting for a cold start to arm all the others.
  await whenRead(() =>
    ports().scheduler.dismissShown((shown) => alertsToDismiss(shown, isSettled)),
  ).catch((error) => logError('setting alerts', error));
  const permission = await settlePermission(session, ask);
  const { zone } = currentMoment();
  if (await followZone(permission === 'granted')) await session.armed.cancelAll();
  const { plan, accepted } = await armPlan(session);
  const soundsOff = (await ports().scheduler.listSwitchedOff?.()) ?? [];
  useAlertStatus.setState({
    permission,
    wanted: plan.filter(({ occurrence }) => occurrence).length,
    scheduledUntil: plan.find(isWarning)?.fireAt ?? null,
    refused: !accepted,
    switchedOff: plan.some(({ sound }) => soundsOff.includes(sound)),
  });
  if (!currentRecords().device.lastZone && plan.length > 0) await changeDevice({ lastZone: zone });
}

/**
 * Makes the phone's pending alerts match the records. Calls made while one waits its turn share
 * it. With `ask`, the system's permission prompt may be shown if there is something to alert.
 */
export function syncAlerts({ ask = false } = {}): Promise<void> {
  shouldAsk ||= ask;
  return (waiting ??= inTurn(async () => {
    const asking = shouldAsk;
    [waiting, shouldAsk] = [undefined, false];
    await reconcile(asking).catch((error) => {
      logError('setting alerts', error);
      useAlertStatus.setState({ refused: true });
    });
  }));
}

/** A sync after the app has been away, which goes by what the phone says it holds. */
export function resyncAlerts(): Promise<void> {
  session?.armed.refresh();
  return syncAlerts();
}

/** A full iPhone drops an alert without a word, so an extra one needs a place made for it. */
export function keepPlaceUntil(instant: number): Promise<void> {
  if (session) session.placeKeptUntil = instant;
  return syncAlerts();
}

/** Shows the system's prompt if it still can be shown, and its settings if not. */
export async function allowAlerts(): Promise<void> {
  if (useAlertStatus.getState().permission !== 'undetermined') return ports().system.openSettings();
  if (session) session.asked = true;
  await runWithoutLocking(() => ports().scheduler.requestPermission());
  await syncAlerts();
}
