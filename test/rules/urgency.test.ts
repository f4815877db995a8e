import { agendaOn } from '@/rules/agenda/agenda';
import { urgencyOf } from '@/rules/agenda/urgency';
import { anItem, aReminder, at, recordsWith } from '@/test/support/builders';

function urgencyAt(clock, rows) {
  const [records, now] = [recordsWith(rows), at(`2027-01-08T${clock}`)];
  return urgencyOf(agendaOn(records, now.today, now)[0], records.snoozes, now);
}

test.each([
  ['14:59', null],
  ['15:00', { is: 'soon', minutes: 120 }],
  ['17:00', { is: 'now' }],
  ['17:01', { is: 'due' }],
])('at %s, a reminder for 17:00 is %j', (clock, urgency) => {
  expect(urgencyAt(clock, { reminders: [aReminder()] })).toEqual(urgency);
});

test('an event is on until it ends, and is never due', () => {
  const plannerItems = [
    anItem({ type: 'event', start: '2027-01-08T17:00', end: '2027-01-08T18:00' }),
  ];
  expect(urgencyAt('17:59', { plannerItems })).toEqual({ is: 'now' });
  expect(urgencyAt('18:00', { plannerItems })).toBeNull();
});

test('a snoozed reminder is due again when its snooze ends', () => {
  const reminder = aReminder();
  const snooze = {
    source: 'reminder',
    id: reminder.id,
    slot: reminder.at,
    fireAt: '2027-01-08T16:10:00.000Z',
  };
  const rows = { reminders: [reminder], snoozes: [snooze] };
  expect(urgencyAt('17:09', rows)).toEqual({ is: 'snoozed', until: '2027-01-08T17:10' });
  expect(urgencyAt('17:10', rows)).toEqual({ is: 'due' });
});
