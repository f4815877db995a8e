import { agendaBetween } from '@/rules/agenda/agenda';
import { todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { blankHabitDraft, toHabitDraft } from '@/rules/habits/draft';
import { repeating } from '@/rules/recurrence/schema';
import { blankReminderDraft, toReminderDraft } from '@/rules/reminders/draft';
import { setOccurrenceState } from '@/stores/agenda';
import { payBill, saveBill, setBillActive, unpayBill } from '@/stores/bills';
import { currentMoment } from '@/stores/clock';
import { saveHabit } from '@/stores/habits';
import { changeSettings, currentRecords } from '@/stores/records';
import { saveReminder, setReminderActive } from '@/stores/reminders';
import { catchUp } from '@/stores/session';
import { confirmDate } from '@/stores/wrongClock';
import { anItem, recordsWith } from '../support/builders';
import { aMedicineDraft } from '../support/medicines';
import { launchPhone } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await launchPhone({ now: '2027-03-22T07:50' });
});
const only = (name) => currentRecords()[name].all()[0];
const openAt = async (time) => (await phone.advanceTo(time), catchUp());
const rows = (to) =>
  [...agendaBetween(currentRecords(), '2027-03-01', to, currentMoment()).values()]
    .flat()
    .map(({ start, state }) => `${start.slice(5)} ${state}`)
    .sort();
const add = (fields) =>
  saveReminder({
    ...blankReminderDraft('2027-03-22T08:00', 'chime'),
    title: 'Tablets',
    recurrence: repeating('daily'),
    ...fields,
  });
const edit = (fields) =>
  saveReminder({ ...toReminderDraft(only('reminders')), ...fields }, only('reminders').id);
const mark = (slot, state = 'done') =>
  setOccurrenceState({ source: 'reminder', id: only('reminders').id, slot }, state);
const addBill = (fields) =>
  saveBill({
    kind: 'bill',
    name: 'Rent',
    amountMinor: 5000,
    cycle: 'monthly',
    interval: 1,
    nextDue: '2027-03-23',
    remindDaysBefore: 1,
    ...fields,
  });
async function ahead(change) {
  const { local } = currentMoment();
  await openAt('2028-03-22T12:00');
  await change();
  await openAt(local);
}

test('a time moved with the clock ahead does not bring a taken dose back', async () => {
  await add({});
  await openAt('2027-03-22T08:05');
  await mark('2027-03-22T08:00');
  await ahead(() => edit({ times: ['09:00'] }));
  expect(rows('2027-03-22')).toEqual(['03-22T08:00 done']);
});
test('a time moved with the clock ahead loses no coming dose', async () => {
  await add({ times: ['12:00'] });
  await ahead(() => edit({ times: ['07:00'] }));
  expect(rows('2027-03-22')).toEqual(['03-22T12:00 open']);
});
test('a skip follows a time that was moved with the clock ahead', async () => {
  await add({});
  await mark('2027-03-23T08:00', 'skipped');
  await ahead(() => edit({ times: ['09:00'] }));
  expect(rows('2027-03-23')).toEqual(['03-22T09:00 open', '03-23T09:00 skipped']);
});
test('a bill resumed with the clock ahead is due again', async () => {
  await addBill({ autoPay: true });
  await setBillActive(only('bills').id, false);
  await ahead(() => setBillActive(only('bills').id, true));
  expect(only('bills').nextDue).toBe('2027-03-23');
});
test('a bill paused and resumed with the clock ahead is due again', async () => {
  await addBill({ autoPay: true });
  await ahead(() => setBillActive(only('bills').id, false));
  await ahead(() => setBillActive(only('bills').id, true));
  expect(only('bills').nextDue).toBe('2027-03-23');
});
test('a payment removed during a pause is still owed after a clock that was ahead', async () => {
  await addBill({});
  await payBill(only('bills'));
  await setBillActive(only('bills').id, false);
  await unpayBill(only('billPayments'));
  await ahead(() => setBillActive(only('bills').id, true));
  expect(only('bills').nextDue).toBe('2027-03-23');
});
test('a course begun afresh through a one-off is whole', async () => {
  await add({ day: '2027-03-19' });
  await edit({ recurrence: null });
  await edit({ day: '2027-03-23' });
  await edit({ recurrence: repeating('daily', { count: 8 }) });
  expect(rows('2027-05-01')).toHaveLength(8);
});
test('a postponed dose survives a second move', async () => {
  await add({ times: ['23:30'] });
  await openAt('2027-03-22T23:30');
  await edit({ times: ['00:00'] });
  await edit({ times: ['21:00'] });
  expect(rows('2027-03-23')).toEqual(['03-23T00:00 open', '03-23T21:00 open']);
});
test('a time moved in a pause keeps the missed dose', async () => {
  await add({});
  await openAt('2027-03-22T09:00');
  await setReminderActive(only('reminders').id, false);
  await edit({ times: ['12:00'] });
  expect(rows('2027-03-23')).toEqual(['03-22T08:00 open']);
});
test('a dose that stayed at its old time leaves Today', async () => {
  await add({ times: ['20:00'] });
  await openAt('2027-03-22T19:10');
  await edit({ times: ['19:00'] });
  await openAt('2027-03-23T19:05');
  const now = currentMoment();
  expect(
    withoutOvertaken(todayAgenda(currentRecords(), now), now.local).overdue.map(
      ({ start }) => start,
    ),
  ).toEqual([]);
});
test('a missed dose stays overtaken when tonight’s is moved past midnight', async () => {
  await add({ times: ['21:00'] });
  await changeSettings({ dayEndsAt: '03:00' });
  await openAt('2027-03-24T08:50');
  await mark('2027-03-24T21:00');
  await edit({ times: ['00:00'] });
  const now = currentMoment();
  expect(withoutOvertaken(todayAgenda(currentRecords(), now), now.local).overdue).toEqual([]);
});
test('last night’s missed dose stays overtaken when tonight’s is moved before midnight', async () => {
  await add({ times: ['02:30'] });
  await changeSettings({ dayEndsAt: '03:00' });
  await openAt('2027-03-24T20:00');
  await mark('2027-03-25T02:30', 'skipped');
  await edit({ times: ['23:30'] });
  const now = currentMoment();
  expect(withoutOvertaken(todayAgenda(currentRecords(), now), now.local).overdue).toEqual([]);
});
test('an as-needed medicine that is given times with the clock ahead is due from now', async () => {
  await saveReminder(aMedicineDraft({ day: '2027-03-22', times: ['08:00'], asNeeded: true }));
  await ahead(() => edit({ asNeeded: undefined }));
  expect(rows('2027-03-23')).toEqual(['03-22T08:00 open', '03-23T08:00 open']);
});
test('confirming the date takes back the next task of a tick from the wrong day', async () => {
  const chore = anItem({ start: '2027-03-25T19:00', repeatAfter: { interval: 5, unit: 'day' } });
  phone = await launchPhone({
    now: '2027-03-22T07:50',
    records: recordsWith({ plannerItems: [chore] }),
  });
  await ahead(() =>
    setOccurrenceState({ source: 'item', id: chore.id, slot: '2027-03-25' }, 'done'),
  );
  expect(currentRecords().plannerItems.size).toBe(2);
  await confirmDate();
  expect(currentRecords().plannerItems.all()).toMatchObject([{ id: chore.id, done: false }]);
});
test('a habit rescheduled with the clock ahead counts from today', async () => {
  await saveHabit({ ...blankHabitDraft('#4A2FE0'), name: 'Stretch' });
  await ahead(() =>
    saveHabit(
      {
        ...toHabitDraft(only('habits')),
        schedule: repeating('everyNDays', { interval: 3, count: 6 }),
      },
      only('habits').id,
    ),
  );
  expect(rows('2027-12-31')).toHaveLength(6);
});
test('a bill switched off and on does not ring twice', async () => {
  await addBill({});
  await openAt('2027-03-22T10:00');
  await setBillActive(only('bills').id, false);
  await setBillActive(only('bills').id, true);
  expect((await phone.pendingAlerts())[0]).toBe('2027-04-22T09:00 Rent');
});
test('confirming the date after a flight west keeps an early tick', async () => {
  await add({});
  await openAt('2027-03-23T00:30');
  await mark('2027-03-23T08:00');
  phone.region.zone = 'America/New_York';
  await catchUp();
  await confirmDate();
  expect(rows('2027-03-23')).toContain('03-23T08:00 done');
});
