import type { AlertPermission } from '@/ports/notificationScheduler';
import type { Occurrence } from '@/rules/agenda/schema';
import { alertTextOf, planAlerts, type PlannedAlert } from '@/rules/alerts/plan';
import { currentMoment } from '@/stores/clock';
import { runWithoutLocking } from '@/stores/lock';
import { ports } from '@/stores/ports';
import { areRecordsReady, changeSettings, currentRecords } from '@/stores/records';
import { createSerialQueue } from '@/stores/serialQueue';
import { ArmedAlerts } from './armedAlerts';
import { useAlertStatus } from './status';
import { alertWording } from './wording';

const CAPACITY_AFTER_REFUSAL = 30;

const inTurn = createSerialQueue();
let session: { armed: ArmedAlerts; capacity: number; asked: boolean } | undefined;
let waiting: Promise<void> | undefined;
let shouldAsk = false;

/** Forgets what is armed, so that the next sync arms everything again. */
export function beginAlertSession(): void {
  const { scheduler } = ports();
  session = { armed: new ArmedAlerts(scheduler), capacity: scheduler.capacity, asked: false };
  useAlertStatus.setState(useAlertStatus.getInitialState());
}

function currentPlan(capacity: number): [plan: PlannedAlert[], now: number] {
  const [records, now] = [currentRecords(), currentMoment()];
  return [planAlerts(records, now, capacity, alertWording(records)), now.instant];
}

function isSettled(occurrence: Occurrence): boolean {
  const records = currentRecords();
  return alertTextOf(records, occurrence, currentMoment(), alertWording(records)) === null;
}

async function settlePermission(
  state: NonNullable<typeof session>,
  ask: boolean,
): Promise<AlertPermission> {
  const { scheduler } = ports();
  let permission = await scheduler.getPermission();
  if (permission === 'undetermined' && ask && !state.asked && currentPlan(1)[0].length > 0) {
    state.asked = true;
    permission = await runWithoutLocking(() => scheduler.requestPermission());
  }
  // Android would prompt a second time, but the user has just said no.
  return permission === 'undetermined' && state.asked ? 'denied' : permission;
}

async function reconcile(ask: boolean): Promise<void> {
  if (!session || !areRecordsReady()) return;
  // First, so that Done clears its alert without waiting for a cold start to arm all the others.
  await ports()
    .scheduler.dismissShown(isSettled)
    .catch(() => undefined);
  const permission = await settlePermission(session, ask);
  const { zone } = currentMoment();
  const { lastZone } = currentRecords().settings;
  const moved = lastZone !== undefined && lastZone !== zone;
  if (moved) await session.armed.cancelAll();
  let [plan, now] = currentPlan(session.capacity);
  let accepted = await session.armed.apply(plan, now, isSettled);
  if (!accepted) {
    session.capacity = CAPACITY_AFTER_REFUSAL;
    [plan, now] = currentPlan(session.capacity);
    accepted = await session.armed.apply(plan, now, isSettled);
  }
  const soundsOff = (await ports().scheduler.listSwitchedOff?.()) ?? [];
  useAlertStatus.setState({
    permission,
    wanted: plan.filter(({ occurrence }) => occurrence).length,
    scheduledUntil: plan.find(({ occurrence }) => !occurrence)?.fireAt ?? null,
    refused: !accepted,
    switchedOff: plan.some(({ sound }) => soundsOff.includes(sound)),
  });
  if (moved || (!lastZone && plan.length > 0)) await changeSettings({ lastZone: zone });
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
    await reconcile(asking).catch(() => useAlertStatus.setState({ refused: true }));
  }));
}

/** Shows the system's prompt if it still can be shown, and its settings if not. */
export async function allowAlerts(): Promise<void> {
  if (useAlertStatus.getState().permission !== 'undetermined') return ports().system.openSettings();
  if (session) session.asked = true;
  await runWithoutLocking(() => ports().scheduler.requestPermission());
  await syncAlerts();
}
