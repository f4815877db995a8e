import { repeating } from '@/rules/recurrence/schema';
import { toReminderDraft } from '@/rules/reminders/draft';
import { setOccurrenceState } from '@/stores/agenda';
import { useAlertStatus } from '@/stores/alerts/status';
import { changeSettings, commit, currentRecords } from '@/stores/records';
import { deleteReminder, saveReminder } from '@/stores/reminders';
import { beginSession, catchUp, handleAlertAnswer } from '@/stores/session';
import { anItem, aReminder, recordsWith } from '../support/builders';
import { createPhone, launchPhone } from '../support/phone';

const OPEN_THE_APP = 'Open Daykeep to keep your alerts coming';

async function withReminder(fields, options = {}) {
  const reminder = aReminder(fields);
  const phone = await launchPhone({ records: recordsWith({ reminders: [reminder] }), ...options });
  const tick = (slot) => setOccurrenceState({ source: 'reminder', id: reminder.id, slot }, 'done');
  const nextAlerts = async (count) =>
    (await phone.pendingAlerts()).slice(0, count).map((alert) => alert.slice(0, 16));
  return { phone, reminder, tick, nextAlerts };
}

const threeDaily = (...others) =>
  recordsWith({
    reminders: ['14:00', '17:00', '20:00']
      .map((time) => aReminder({ at: `2027-01-08T${time}` }))
      .concat(others),
  });

describe('what is scheduled', () => {
  test('the next 30 of a reminder, then four alerts that ask to open the app', async () => {
    const { phone } = await withReminder();
    const pending = await phone.pendingAlerts();
    expect(pending).toHaveLength(34);
    expect(pending.slice(-5)).toEqual([
      '2027-02-06T17:00 Tablets',
      `2027-02-07T17:00 ${OPEN_THE_APP}`,
      `2027-02-08T17:00 ${OPEN_THE_APP}`,
      `2027-02-09T17:00 ${OPEN_THE_APP}`,
      `2027-02-10T13:50 ${OPEN_THE_APP}`,
    ]);
  });

  test('a reminder with three times gets 30 of each', async () => {
    const reminder = aReminder({ at: '2027-01-08T08:00', times: ['08:00', '14:00', '20:00'] });
    const phone = await createPhone({ records: recordsWith({ reminders: [reminder] }) });
    phone.scheduler.capacity = 200;
    await phone.launch();
    expect((await phone.pendingAlerts()).slice(89, 91)).toEqual([
      '2027-02-07T08:00 Tablets',
      `2027-02-07T14:00 ${OPEN_THE_APP}`,
    ]);
  });

  test('a course that ends needs no such alert', async () => {
    const { phone } = await withReminder({ recurrence: repeating('daily', { count: 30 }) });
    expect((await phone.pendingAlerts()).at(-1)).toBe('2027-02-06T17:00 Tablets');
    expect(useAlertStatus.getState().scheduledUntil).toBeNull();
  });

  test('three daily reminders and a snooze on iOS are the soonest 60 and the warnings', async () => {
    const phone = await launchPhone({ records: threeDaily() });
    await phone.advanceTo('2027-01-08T14:00', 'snooze');
    const pending = await phone.pendingAlerts();
    expect(pending).toHaveLength(64);
    expect(pending[0]).toBe('2027-01-08T14:10 Tablets');
    expect(pending.slice(59, 61)).toEqual([
      '2027-01-27T20:00 Tablets',
      `2027-01-28T14:00 ${OPEN_THE_APP}`,
    ]);
  });

  test('when the system refuses, the nearest 30 are kept', async () => {
    const farOff = aReminder({ at: '2027-10-08T09:00', recurrence: null });
    const phone = await createPhone({ records: threeDaily(farOff) });
    phone.scheduler.systemLimit = 40;
    await phone.launch();
    const pending = await phone.pendingAlerts();
    expect(pending).toHaveLength(34);
    expect(pending[30]).toBe(`2027-01-18T14:00 ${OPEN_THE_APP}`);
    expect(useAlertStatus.getState().refused).toBe(false);
  });

  test('when it refuses even those, the user is told', async () => {
    const phone = await createPhone({ records: threeDaily() });
    phone.scheduler.systemLimit = 5;
    await phone.launch();
    expect(useAlertStatus.getState().refused).toBe(true);
  });

  test('a return to the foreground tops up with only the difference', async () => {
    const { phone } = await withReminder();
    await phone.advanceTo('2027-01-10T09:00');
    const schedule = jest.spyOn(phone.scheduler, 'schedule');
    await catchUp();
    expect(schedule.mock.calls.map(([, title]) => title)).toEqual([
      'Tablets',
      'Tablets',
      ...Array(4).fill(OPEN_THE_APP),
    ]);
  });

  test('a cold start arms everything again, the snooze included', async () => {
    const { phone, nextAlerts } = await withReminder();
    await phone.advanceTo('2027-01-08T17:00', 'snooze');
    const schedule = jest.spyOn(phone.scheduler, 'schedule');
    await phone.launch();
    expect(schedule).toHaveBeenCalledTimes(35);
    expect(await nextAlerts(1)).toEqual(['2027-01-08T17:10']);
  });

  test('everything saved is scheduled once permission is given', async () => {
    const phone = await createPhone({ records: threeDaily() });
    phone.scheduler.permission = 'denied';
    await phone.launch();
    expect(await phone.pendingAlerts()).toEqual([]);
    phone.scheduler.permission = 'granted';
    await catchUp();
    expect(phone.scheduler.pending).toHaveLength(64);
  });

  test('unreadable records leave the pending alerts alone', async () => {
    const { phone } = await withReminder();
    jest.spyOn(phone.storage, 'multiGet').mockRejectedValue(new Error('Locked'));
    await phone.launch();
    expect(await phone.pendingAlerts()).toHaveLength(34);
  });

  test('notes never show, and titles can be kept out too', async () => {
    const { phone } = await withReminder({ note: 'For the heart' });
    expect(JSON.stringify(phone.scheduler.pending)).not.toContain('heart');
    await changeSettings({ hideAlertTitles: true });
    expect((await phone.pendingAlerts())[0]).toBe('2027-01-08T17:00 Reminder');
    expect(JSON.stringify(phone.scheduler.pending)).not.toContain('Tablets');
  });

  test('an all-day item alerts at 09:00, and its alert goes when it goes', async () => {
    const item = anItem({ start: '2027-01-09T00:00', allDay: true, alerts: [0] });
    const phone = await launchPhone({ records: recordsWith({ plannerItems: [item] }) });
    expect(await phone.pendingAlerts()).toEqual(['2027-01-09T09:00 Pick up parcel']);
    await commit((records) => ({
      ...records,
      plannerItems: records.plannerItems.remove([item.id]),
    }));
    expect(await phone.pendingAlerts()).toEqual([]);
  });
});

describe('zones', () => {
  test('17:00 made in New York rings at 17:00 in Berlin, once', async () => {
    const { phone } = await withReminder({}, { zone: 'America/New_York', now: '2027-01-08T06:00' });
    const cancelAll = jest.spyOn(phone.scheduler, 'cancelAll');
    phone.region.zone = 'Europe/Berlin';
    await phone.launch();
    expect(cancelAll).toHaveBeenCalledTimes(1);
    const rang = await phone.advanceTo('2027-01-09T12:00');
    expect(rang.map(({ fireAt }) => fireAt)).toEqual([Date.parse('2027-01-08T17:00+01:00')]);
  });

  test('a snooze survives a change of zone', async () => {
    const { phone, nextAlerts } = await withReminder();
    await phone.advanceTo('2027-01-08T17:00', 'snooze');
    phone.region.zone = 'Europe/Helsinki';
    await catchUp();
    expect(await nextAlerts(2)).toEqual(['2027-01-08T18:10', '2027-01-09T17:00']);
  });

  test('a dose taken before flying west does not ring again', async () => {
    const { phone, nextAlerts } = await withReminder();
    await phone.advanceTo('2027-01-08T17:00', 'done');
    phone.region.zone = 'America/New_York';
    await catchUp();
    expect(await nextAlerts(1)).toEqual(['2027-01-09T17:00']);
  });

  test('every 2 days in New York keeps 08:00 when the clocks change', async () => {
    const { nextAlerts } = await withReminder(
      { at: '2027-03-12T08:00', recurrence: repeating('everyNDays', { interval: 2 }) },
      { zone: 'America/New_York' },
    );
    expect(await nextAlerts(2)).toEqual(['2027-03-12T08:00', '2027-03-14T08:00']);
  });

  test.each([
    ['2027-03-28', '2027-03-28T03:30+02:00'],
    ['2027-10-31', '2027-10-31T02:30+02:00'],
  ])('daily at 02:30 in Berlin rings once on %s', async (day, instant) => {
    const { phone } = await withReminder({ at: '2027-01-01T02:30' }, { now: `${day}T00:00` });
    for (let step = 0; step < 20; step++) {
      await phone.scheduler.advanceTo(Date.now() + 20 * 60_000);
      await catchUp();
    }
    expect(phone.scheduler.fired.map(({ fireAt }) => fireAt)).toEqual([Date.parse(instant)]);
  });
});

describe('Done and Snooze', () => {
  test('belong to their occurrence, even past midnight', async () => {
    const { phone, reminder, nextAlerts } = await withReminder({
      at: '2027-01-11T23:50',
      snoozeMinutes: 15,
    });
    await phone.advanceTo('2027-01-11T23:50', 'snooze');
    await phone.advanceTo('2027-01-12T00:06');
    await phone.scheduler.press('done');
    expect(currentRecords().occurrenceMarks.all()).toEqual([
      { ownerId: reminder.id, slot: '2027-01-11T23:50', state: 'done', at: '2027-01-12T00:06' },
    ]);
    expect(await nextAlerts(1)).toEqual(['2027-01-12T23:50']);
  });

  test('a tick on Today silences the snooze and clears the alert from the screen', async () => {
    const { phone, tick } = await withReminder({ at: '2027-01-09T09:00' });
    await phone.advanceTo('2027-01-09T09:03', 'snooze');
    await tick('2027-01-09T09:00');
    expect(await phone.advanceTo('2027-01-09T12:00')).toEqual([]);
    expect(phone.scheduler.shown).toEqual([]);
  });

  test.each([[repeating('daily')], [null]])(
    'an edited time drops the snooze (%j)',
    async (recurrence) => {
      const { phone, reminder } = await withReminder({ snoozeMinutes: 30, recurrence });
      await phone.advanceTo('2027-01-08T17:00', 'snooze');
      await saveReminder({ ...toReminderDraft(reminder), times: ['17:02'] }, reminder.id);
      const rang = await phone.advanceTo('2027-01-08T23:00');
      expect(rang.map(({ fireAt }) => fireAt)).toEqual([Date.parse('2027-01-08T17:02+01:00')]);
    },
  );

  test('an edited title keeps the snooze', async () => {
    const { phone, reminder } = await withReminder();
    await phone.advanceTo('2027-01-08T17:00', 'snooze');
    await saveReminder({ ...toReminderDraft(reminder), title: 'Drops' }, reminder.id);
    expect((await phone.pendingAlerts())[0]).toBe('2027-01-08T17:10 Drops');
  });

  test('the same press delivered twice acts once, also after a restart', async () => {
    const { phone, nextAlerts } = await withReminder();
    await phone.advanceTo('2027-01-08T17:04', 'snooze');
    await phone.launch();
    await phone.scheduler.press('snooze');
    expect(await nextAlerts(2)).toEqual(['2027-01-08T17:10', '2027-01-09T17:00']);
  });

  test.each(['done', 'snooze'])('%s for a deleted reminder does nothing', async (action) => {
    const { phone, reminder } = await withReminder();
    await phone.advanceTo('2027-01-08T17:00');
    await deleteReminder(reminder.id);
    const before = currentRecords();
    await phone.scheduler.press(action);
    expect(currentRecords()).toBe(before);
    expect(await phone.pendingAlerts()).toEqual([]);
  });
});

describe('repeat until done', () => {
  const clocks = (alerts) => alerts.map((alert) => alert.slice(8));

  test('follows up three times on the next two open occurrences', async () => {
    const { nextAlerts } = await withReminder({ repeatUntilDone: true });
    expect(clocks(await nextAlerts(10))).toEqual([
      '08T17:00',
      '08T17:10',
      '08T17:20',
      '08T17:30',
      '09T17:00',
      '09T17:10',
      '09T17:20',
      '09T17:30',
      '10T17:00',
      '11T17:00',
    ]);
  });

  test('goes on when the app is opened, and stops at Done', async () => {
    const { phone, nextAlerts } = await withReminder({ repeatUntilDone: true });
    await phone.advanceTo('2027-01-08T17:12');
    await phone.launch();
    expect(clocks(await nextAlerts(2))).toEqual(['08T17:20', '08T17:30']);
    await phone.scheduler.press('done');
    expect(clocks(await nextAlerts(1))).toEqual(['09T17:00']);
  });

  test('stays quiet during a snooze', async () => {
    const { phone, nextAlerts } = await withReminder({ repeatUntilDone: true });
    await phone.advanceTo('2027-01-08T17:04');
    await phone.scheduler.press('snooze');
    expect(clocks(await nextAlerts(3))).toEqual(['08T17:14', '08T17:20', '08T17:30']);
  });
});

test('Done with the app closed clears the alert before the others are armed again', async () => {
  const { phone } = await withReminder();
  const [{ id, fireAt, payload }] = await phone.advanceTo('2027-01-08T17:01');
  beginSession(phone);
  const shownWhileArming = new Set();
  jest.spyOn(phone.scheduler, 'schedule').mockImplementation(async (alertId) => {
    shownWhileArming.add(phone.scheduler.shown.length);
    return alertId;
  });
  const { occurrence } = payload;
  await handleAlertAnswer({ action: 'done', alertId: id, occurrence, firedAt: fireAt });
  expect([...shownWhileArming]).toEqual([0]);
});
