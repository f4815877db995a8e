import { Platform } from 'react-native';
import { DAY_MS } from '@/constants/durations';
import { answerAlertsInBackground } from '@/device/alerts/answers';
import { createScheduler } from '@/device/alerts/scheduler';
import { toReminderDraft } from '@/rules/reminders/draft';
import { useAlertStatus } from '@/stores/alerts/status';
import { syncAlerts } from '@/stores/alerts/sync';
import { sendTestAlert } from '@/stores/alerts/testAlert';
import { saveBill } from '@/stores/bills';
import { currentRecords } from '@/stores/records';
import { saveReminder } from '@/stores/reminders';
import { RecordKeeper } from '@/stores/saving/recordKeeper';
import { beginSession, handleAlertAnswer, openSession } from '@/stores/session';
import { useTappedAlert } from '@/stores/viewState/tappedAlert';
import { yieldToUi } from '@/stores/yieldToUi';
import { aBill, aReminder, at, recordsWith } from '../support/builders';
import { notificationCentre as centre, fakeNotifications } from '../support/fakeNotifications';
import { createPhone } from '../support/phone';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../support/fakeNotifications').fakeNotifications,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('../support/fakeNotifications').fakeTaskManager,
);

const android = Platform.OS === 'android';
const FIVE_PM = at('2027-01-08T17:00').instant;

let phone;

/** What the entry file does, whether or not a screen follows. */
function startProcess() {
  phone.scheduler = createScheduler();
  beginSession(phone);
  answerAlertsInBackground(handleAlertAnswer);
}

async function openApp() {
  startProcess();
  await phone.launch();
  await yieldToUi();
}

async function install(reminders, system = { granted: true }) {
  Object.assign(centre.reset(), system);
  phone = await createPhone({ records: recordsWith({ reminders }) });
  await openApp();
}

async function pressWithAppKilled(button) {
  centre.killApp();
  if (android) startProcess();
  await centre.press(button);
  if (!android) await openApp();
}

const storedMarks = async () =>
  (await new RecordKeeper(phone.storage).load()).occurrenceMarks.all();
const nextAlertAt = () =>
  Math.min(...[...centre.saved.values()].map(({ trigger }) => trigger.date));

test.each([true, false])(
  'an alert shows with its own sound (in the foreground: %s)',
  async (foreground) => {
    await install([aReminder({ sound: 'harp' })]);
    await centre.ringUntil(FIVE_PM, { foreground });
    expect(centre.shown).toMatchObject([
      { request: { content: { title: 'Tablets', body: 'Due Fri 8 Jan at 17:00' } } },
    ]);
    expect(centre.heard).toEqual(['harp.wav']);
  },
);

test('many reminders stay within what the system holds', async () => {
  await install(Array.from({ length: 20 }, () => aReminder()));
  expect(centre.saved.size).toBe(android ? 204 : 64);
  expect(centre.saved.has('open-the-app')).toBe(true);
});

test('a test alert rings on a phone that is full, and costs no warning', async () => {
  await install(Array.from({ length: 20 }, () => aReminder()));
  await sendTestAlert();
  await centre.ringUntil(Date.now() + 6000);
  expect(centre.shown).toMatchObject([{ request: { content: { title: 'Test alert' } } }]);
  expect([...centre.saved.keys()].filter((id) => id.startsWith('open-the-app'))).toHaveLength(4);
});

test('the last warning repeats without end, until the app is opened', async () => {
  await install([aReminder()]);
  await centre.ringUntil(FIVE_PM + 365 * DAY_MS);
  centre.shown = [];
  await centre.ringUntil(FIVE_PM + 400 * DAY_MS);
  expect(centre.shown).toMatchObject([{ request: { identifier: 'open-the-app-again' } }]);
  await openApp();
  expect(centre.shown).toEqual([]);
});

test('unanswered alerts are thinned out, so that new ones still show', async () => {
  await install(Array.from({ length: 8 }, () => aReminder({ repeatUntilDone: true })));
  const shownTimes = () => centre.shown.map(({ request }) => request.trigger.date);
  const lastFollowUp = (day) => FIVE_PM + day * DAY_MS + 30 * 60_000;
  for (const day of [0, 1, 2]) {
    await centre.ringUntil(lastFollowUp(day));
    await openApp();
  }
  expect(shownTimes()).toEqual(
    [4, 8, 8].flatMap((count, day) => Array(count).fill(lastFollowUp(day))),
  );
});

test('the first saved reminder asks for permission', async () => {
  await install([], { granted: false });
  await saveReminder(toReminderDraft(aReminder()));
  await syncAlerts();
  expect(nextAlertAt()).toBe(FIVE_PM);
});

test('after a refusal nothing is scheduled, and the banner offers the settings', async () => {
  await install([], { granted: false, userAllows: false });
  await saveReminder(toReminderDraft(aReminder()));
  await syncAlerts();
  expect(await phone.scheduler.schedule('id', 'Title', '', FIVE_PM, 'chime', null)).toBeNull();
  expect(centre.saved.size).toBe(0);
  expect(useAlertStatus.getState().permission).toBe('denied');
});

test('an alert due within a moment still rings', async () => {
  await install([]);
  await phone.scheduler.schedule('soon', 'Title', '', Date.now() + 200, 'chime', null);
  await centre.ringUntil(Date.now() + 3000);
  expect(centre.shown).toHaveLength(1);
});

test('Done with the app killed is saved, and the alert leaves the screen', async () => {
  await install([aReminder()]);
  await centre.ringUntil(FIVE_PM);
  await pressWithAppKilled('done');
  expect(await storedMarks()).toMatchObject([{ slot: '2027-01-08T17:00', state: 'done' }]);
  expect(centre.shown).toEqual([]);
});

test('an answer with no screen arms only the difference, and opening the app then arms all', async () => {
  await install(Array.from({ length: 20 }, () => aReminder()));
  const [{ identifier, content }] = centre.saved.values();
  const { occurrence, fireAt } = content.data;
  centre.killApp();
  centre.armed.clear();
  startProcess();
  await handleAlertAnswer({ action: 'done', alertId: identifier, occurrence, firedAt: fireAt });
  expect([...centre.armed].filter((id) => id.startsWith('reminder'))).toHaveLength(1);
  const session = openSession();
  await session.ready;
  session.close();
  expect(centre.armed.size).toBe(android ? 204 : 64);
});

test('Snooze with the app killed rings again, and opening the app later does not repeat it', async () => {
  await install([aReminder()]);
  await centre.ringUntil(FIVE_PM);
  await pressWithAppKilled('snooze');
  await centre.ringUntil(FIVE_PM + 4 * 60_000);
  await openApp();
  expect(nextAlertAt()).toBe(FIVE_PM + 10 * 60_000);
});

test('a press that arrives by every route is saved once', async () => {
  await install([aReminder()]);
  await centre.ringUntil(FIVE_PM);
  await centre.press('snooze');
  expect((await new RecordKeeper(phone.storage).load()).answeredAlerts.size).toBe(1);
  expect(nextAlertAt()).toBe(FIVE_PM + 10 * 60_000);
});

test('a press that could not be saved is applied at the next start', async () => {
  await install([aReminder()]);
  await centre.ringUntil(FIVE_PM);
  phone.storage.failWrites = true;
  await centre.press('done');
  phone.storage.failWrites = false;
  await openApp();
  expect(await storedMarks()).toHaveLength(1);
});

test('a tap that launches the app opens its reminder', async () => {
  const reminder = aReminder();
  await install([reminder]);
  await centre.ringUntil(FIVE_PM);
  centre.killApp();
  await centre.press(fakeNotifications.DEFAULT_ACTION_IDENTIFIER);
  await openApp();
  expect(useTappedAlert.getState().occurrence).toEqual({
    source: 'reminder',
    id: reminder.id,
    slot: '2027-01-08T17:00',
  });
});

test('Done on a bill whose amount varies opens the app to ask for it, and pays nothing', async () => {
  await install([]);
  const { id, active, ...bill } = aBill({ nextDue: '2027-01-09', remindDaysBefore: 0 });
  await saveBill({ ...bill, amountVaries: true });
  await syncAlerts();
  await centre.ringUntil(at('2027-01-09T09:00').instant);
  centre.killApp();
  await centre.press('done');
  await openApp();
  expect(useTappedAlert.getState()).toMatchObject({ occurrence: { source: 'bill' }, isDone: true });
  expect(currentRecords().billPayments.size).toBe(0);
});

test('alerts ring again once the app is opened after a force-stop', async () => {
  await install([aReminder()]);
  centre.forceStop();
  await openApp();
  await centre.ringUntil(FIVE_PM);
  expect(centre.shown).toHaveLength(1);
});

test('a notification category that is switched off is noticed when an alert needs it', async () => {
  await install([aReminder({ sound: 'harp' })]);
  async function switchOff(sound) {
    for (const channel of centre.channels.values())
      if (channel.sound === sound) channel.importance = fakeNotifications.AndroidImportance.NONE;
    await syncAlerts();
    return useAlertStatus.getState().switchedOff;
  }
  expect([await switchOff('bell.wav'), await switchOff('harp.wav')]).toEqual([false, android]);
});
