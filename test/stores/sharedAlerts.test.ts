import { DAY_MS } from '@/constants/durations';
import { markOf } from '@/rules/agenda/marks';
import { setOccurrenceState } from '@/stores/agenda';
import { syncAlerts } from '@/stores/alerts/sync';
import { currentRecords } from '@/stores/records';
import { deleteReminder, saveReminder, snoozeReminder } from '@/stores/reminders';
import { catchUp } from '@/stores/session';
import { aHabit, aReminder, at, recordsWith } from '../support/builders';
import { aMedicine, aMedicineDraft } from '../support/medicines';
import { createPhone, launchPhone } from '../support/phone';

const SLOT = '2027-01-08T20:00';
const three = ['Amber', 'Blue', 'Coral'].map((title) => aMedicine({ title }));
const [amber, blue] = three;
const doseOf = ({ id }) => ({ source: 'reminder', id, slot: SLOT });
const states = () =>
  currentRecords()
    .reminders.all()
    .map(({ id }) => markOf(currentRecords(), id, SLOT)?.state ?? 'open');
const launch = (rows = {}) => launchPhone({ records: recordsWith({ reminders: three, ...rows }) });
const texts = (alerts) => alerts.map(({ payload }) => `${payload.title} / ${payload.body}`);

test('doses in one minute ring as one alert, apart from other reminders', async () => {
  const phone = await launch({ reminders: [...three, aReminder({ title: 'Call', at: SLOT })] });
  expect(texts(await phone.advanceTo(SLOT))).toEqual([
    '3 medicines, Fri 8 Jan at 20:00 / Amber: 1 tablet · Blue: 1 tablet · Coral: 1 tablet',
    'Call / Due Fri 8 Jan at 20:00',
  ]);
  await phone.scheduler.press('done', phone.scheduler.fired[0]);
  expect(states()).toEqual(['done', 'done', 'done', 'open']);
});

test('Done settles only the open doses that the alert named, and only once', async () => {
  const phone = await launch();
  await phone.advanceTo(SLOT);
  await saveReminder(aMedicineDraft({ title: 'Added since' }));
  await setOccurrenceState(doseOf(amber), 'skipped');
  await syncAlerts();
  expect(phone.scheduler.shown).toHaveLength(1);
  await phone.scheduler.press('done');
  expect(states()).toEqual(['skipped', 'done', 'done', 'open']);
  expect(phone.scheduler.shown).toEqual([]);
  await setOccurrenceState(doseOf(blue), 'open');
  await phone.scheduler.press('done');
  expect(states()).toEqual(['skipped', 'open', 'done', 'open']);
});

test('Done reaches the others when the first that it named has been deleted', async () => {
  const phone = await launch();
  await phone.advanceTo(SLOT);
  await deleteReminder(amber.id);
  await phone.scheduler.press('done');
  expect(states()).toEqual(['done', 'done']);
});

test('with hidden titles, a dose ticked beforehand drops out and none is named', async () => {
  const phone = await launch({ settings: { hideAlertTitles: true } });
  await setOccurrenceState(doseOf(blue), 'done');
  expect(texts(await phone.advanceTo(SLOT))).toEqual([
    '2 reminders / Fri 8 Jan at 20:00 · Open Daykeep to see it',
  ]);
});

test('they are snoozed together, or one alone', async () => {
  const phone = await launch();
  await phone.advanceTo(SLOT, 'snooze');
  expect(texts(await phone.advanceTo('2027-01-08T20:15'))).toEqual([
    expect.stringMatching(/^3 medicines/),
  ]);
  await snoozeReminder(blue, SLOT);
  expect(texts(await phone.advanceTo('2027-01-08T21:00', 'done'))).toEqual([
    expect.stringMatching(/^Blue/),
  ]);
  expect(states()).toEqual(['open', 'done', 'open']);
});

test('an alert that version 1 armed settles its one reminder', async () => {
  const phone = await launch();
  const fireAt = at(SLOT).instant;
  await phone.advanceTo(SLOT);
  await phone.scheduler.press('done', {
    id: `reminder|${blue.id}|${SLOT}|${fireAt}`,
    fireAt,
    payload: { occurrence: doseOf(blue) },
  });
  expect(states()).toEqual(['open', 'done', 'open']);
});

test('none of them rings again after a flight west', async () => {
  const phone = await launch();
  await phone.advanceTo('2027-01-08T22:00');
  phone.region.zone = 'America/New_York';
  await catchUp();
  expect((await phone.pendingAlerts())[0]).toBe('2027-01-09T08:00 3 medicines, Sat 9 Jan at 08:00');
});

test.each([
  ['an iPhone', 10, 60],
  ['Android', 30, 200],
])(
  'on %s, three medicines and five habits have every dose ring for %i days',
  async (_, days, capacity) => {
    const times = ['08:00', '14:00', '20:00'];
    const phone = await createPhone({
      records: recordsWith({
        reminders: three.map((medicine) => ({ ...medicine, times, repeatUntilDone: true })),
        habits: Array.from({ length: 5 }, () => aHabit({ reminderTime: '19:00' })),
      }),
    });
    phone.scheduler.capacity = capacity;
    await phone.launch();
    const rang = await phone.scheduler.advanceTo(at().instant + days * DAY_MS);
    const whole = rang.filter(({ payload }) => payload.title.startsWith('3 medicines'));
    expect(new Set(whole.map(({ payload }) => payload.occurrence.slot)).size).toBe(days * 3);
  },
);
