import { version2Items } from '@/rules/migrations/version2Items';
import { repeating } from '@/rules/recurrence/schema';
import { reminderHistory } from '@/rules/reminders/history';
import { slotsBetween } from '@/rules/reminders/slots';
import { finish } from '@/rules/steps';
import { FIRST_DAY } from '@/rules/time/days';
import { FIRST_TIME, LAST_TIME } from '@/rules/time/localTime';
import { anItem, aReminder, NOW, recordsWith } from '@/test/support/builders';
import { edit, remove } from '@/test/support/planner';

// Another program may number each collection from 1.
const item = anItem({ id: '1', start: '2027-01-07T18:00', recurrence: repeating('daily') });
const reminder = aReminder({
  id: '1',
  at: '2027-01-06T08:00',
  recurrence: repeating('daily', { count: 5 }),
});
const dose = { ownerId: '1', slot: '2027-01-06T08:00', state: 'done', at: NOW };
const marks = [dose, { ...dose, slot: '2027-01-07' }];
const snooze = {
  source: 'reminder',
  id: '1',
  slot: '2027-01-08T08:00',
  fireAt: '2027-01-08T13:00:00.000Z',
};
const records = recordsWith({
  plannerItems: [item],
  reminders: [reminder],
  occurrenceMarks: marks,
  snoozes: [snooze],
});

describe('an item and a reminder with the same id', () => {
  test.each([
    ['moving', () => edit(records, '1', '2027-01-07', 'all', { start: '2027-01-08T19:00' })],
    ['deleting', () => remove(records, '1', '2027-01-07', 'all')],
  ])('%s the item leaves the doses and the snooze alone', (_, change) => {
    const after = change();
    expect(after.occurrenceMarks.all()).toContainEqual(dose);
    expect(after.snoozes.all()).toEqual([snooze]);
  });

  test('a tick on the item is no dose of the course', () => {
    expect(slotsBetween(records, reminder, FIRST_TIME, LAST_TIME)).toHaveLength(5);
  });

  test('a tick on the item is not in the history of doses', () => {
    expect(reminderHistory(records, reminder, FIRST_DAY, NOW).map(({ slot }) => slot)).toEqual([
      '2027-01-08T08:00',
      '2027-01-07T08:00',
      '2027-01-06T08:00',
    ]);
  });

  test('the move to version 2 keeps a dose on a day that the item does not have', () => {
    expect(finish(version2Items([item], marks)).occurrenceMarks).toEqual(marks);
  });
});
