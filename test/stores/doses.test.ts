import { agendaBetween } from '@/rules/agenda/agenda';
import { markOf } from '@/rules/agenda/marks';
import { toReminderDraft } from '@/rules/reminders/draft';
import { setOccurrenceState } from '@/stores/agenda';
import { currentRecords } from '@/stores/records';
import { saveKeepingPastTitle, setReminderActive } from '@/stores/reminders';
import { aReminder, at, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

const [MORNING, EVENING] = ['2027-01-08T08:00', '2027-01-08T20:00'];
const reminder = aReminder({ at: '2027-01-07T20:00', times: ['08:00', '20:00'] });
const taken = { ownerId: reminder.id, slot: MORNING, state: 'done', at: '2027-01-08T08:04' };

const launch = (occurrenceMarks = [taken]) =>
  launchPhone({ records: recordsWith({ reminders: [reminder], occurrenceMarks }) });
const mark = (slot, state) =>
  setOccurrenceState({ source: 'reminder', id: reminder.id, slot }, state);

test('an untick says when the dose was done, and Undo brings that time back', async () => {
  const phone = await launch();
  await mark(MORNING, 'open');
  expect(phone.lastNotice().text).toBe('Unticked Tablets, done at 08:04');
  await phone.lastNotice().undo();
  expect(markOf(currentRecords(), reminder.id, MORNING)).toEqual(taken);
});

test('an early tick says which alert it silences, and Undo arms it again', async () => {
  const phone = await launch();
  await mark(EVENING, 'done');
  expect(phone.lastNotice().text).toBe('Ticked early: Tablets will not ring at 20:00');
  expect(await phone.pendingAlerts()).not.toContain(`${EVENING} Tablets`);
  await phone.lastNotice().undo();
  expect(await phone.pendingAlerts()).toContain(`${EVENING} Tablets`);

  await mark('2027-01-09T08:00', 'done');
  expect(phone.lastNotice().text).toBe('Ticked early: Tablets will not ring on 9 Jan at 08:00');
});

test('a tick within the hour needs no word', async () => {
  const phone = await launch();
  await phone.advanceTo('2027-01-08T19:00');
  await mark(EVENING, 'done');
  expect(phone.lastNotice()).toBeNull();
});

test('a pause can be undone', async () => {
  const phone = await launch();
  await setReminderActive(reminder.id, false);
  expect(await phone.pendingAlerts()).toEqual([]);
  await phone.lastNotice().undo();
  expect(await phone.pendingAlerts()).toContain(`${EVENING} Tablets`);
});

test.each([
  ['a taken dose keeps the old one', [taken], ['08:00', '20:00'], 'Tablets Tablets New'],
  ['also when its time moves on', [taken], ['15:00', '20:00'], 'Tablets Tablets New'],
  ['a dose still to take today has it', [], ['08:00', '20:00'], 'Tablets New New'],
])('a new title from now on: %s', async (_, marks, times, titles) => {
  await launch(marks);
  await saveKeepingPastTitle({ ...toReminderDraft(reminder), title: 'New', times }, reminder);
  const days = agendaBetween(currentRecords(), '2027-01-07', '2027-01-08', at());
  expect([...days.values()].flat().map(({ title }) => title)).toEqual(titles.split(' '));
});
