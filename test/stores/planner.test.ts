import { repeating } from '@/rules/recurrence/schema';
import { setOccurrenceState } from '@/stores/agenda';
import { deleteItem, editItem, moveReminder } from '@/stores/planner';
import { draftOf } from '@/test/support/planner';
import { anItem, aReminder, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

const SLOT = '2027-01-08';
const TWICE = repeating('daily', { count: 2 });

async function launchWith(fields, options = {}) {
  const item = anItem({ title: 'Call', alerts: [0], ...fields });
  const phone = await launchPhone({ records: recordsWith({ plannerItems: [item] }), ...options });
  const target = (scope) => ({ id: item.id, slot: SLOT, scope });
  const save = (scope, changes) => editItem(target(scope), draftOf(item, SLOT, changes), 'Saved');
  return { phone, item, target, save };
}

test('alerts follow a move, and go back with Undo', async () => {
  const { phone, save } = await launchWith({ alerts: [0, 60] });
  await save('all', { start: '2027-01-09T10:15' });
  expect(await phone.pendingAlerts()).toEqual(['2027-01-09T09:15 Call', '2027-01-09T10:15 Call']);
  await phone.lastNotice().undo();
  expect(await phone.pendingAlerts()).toEqual(['2027-01-08T16:30 Call', '2027-01-08T17:30 Call']);
});

test('an all-day item alerts at 09:00, also a week before and across a change of the clocks', async () => {
  const { phone } = await launchWith({
    start: '2027-03-30T00:00',
    allDay: true,
    alerts: [0, 10_080],
  });
  expect(await phone.pendingAlerts()).toEqual(['2027-03-23T09:00 Call', '2027-03-30T09:00 Call']);
});

test('a pinned item alerts at its own zone’s time', async () => {
  const { phone } = await launchWith({ zone: 'America/New_York' });
  expect(await phone.pendingAlerts()).toEqual(['2027-01-08T23:30 Call']);
});

test('a repeat has its next 30 open occurrences scheduled', async () => {
  const { phone, item } = await launchWith({
    start: '2020-01-01T17:30',
    recurrence: repeating('daily'),
    exceptDays: ['2027-01-09'],
  });
  await setOccurrenceState({ source: 'item', id: item.id, slot: SLOT }, 'done');
  const calls = (await phone.pendingAlerts()).filter((alert) => alert.endsWith('Call'));
  expect([calls.length, calls[0]]).toEqual([30, '2027-01-10T17:30 Call']);
});

describe.each(['one', 'following', 'all'])('a snooze, after a change to %s,', (scope) => {
  async function snoozed() {
    const launched = await launchWith({ start: '2027-01-07T17:30', recurrence: TWICE });
    await launched.phone.advanceTo('2027-01-08T17:30', 'snooze');
    return launched;
  }

  test('outlives a new title', async () => {
    const { phone, save } = await snoozed();
    await save(scope, { title: 'Ring' });
    expect(await phone.pendingAlerts()).toEqual(['2027-01-08T17:40 Ring']);
  });

  test('gives way to a new time', async () => {
    const { phone, save } = await snoozed();
    await save(scope, { start: '2027-01-08T17:32' });
    expect(await phone.pendingAlerts()).toEqual(['2027-01-08T17:32 Call']);
  });

  test('goes with a deletion', async () => {
    const { phone, target } = await snoozed();
    await deleteItem(target(scope));
    expect(await phone.pendingAlerts()).toEqual([]);
  });
});

test('a dragged one-off reminder rings at its new time', async () => {
  const reminder = aReminder({ recurrence: null });
  const phone = await launchPhone({ records: recordsWith({ reminders: [reminder] }) });
  await moveReminder(reminder.id, '2027-01-09T08:15', 'Moved');
  expect(await phone.pendingAlerts()).toEqual(['2027-01-09T08:15 Tablets']);
});
