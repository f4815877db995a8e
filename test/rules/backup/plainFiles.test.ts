import fc from 'fast-check';
import { checkBackup } from '@/rules/backup/check';
import { readIsoTime } from '@/rules/backup/isoTimes';
import { repeating } from '@/rules/recurrence/schema';
import { finish } from '@/rules/steps';
import { plainBackup } from '../../support/backups';
import { aHabit, anExpense, anItem, aReminder, ZONE } from '../../support/builders';

function restored(data, zone = ZONE) {
  return finish(checkBackup(JSON.parse(JSON.stringify(plainBackup(data))), zone)).records;
}

const restoredItem = (fields, zone = ZONE) =>
  restored(
    { plannerItems: [{ ...anItem({ type: 'event' }), ...fields }] },
    zone,
  ).plannerItems.all()[0];

describe('times', () => {
  test.each([
    '2027-01-08T17:00',
    '2027-01-08T17:00:00',
    '2027-01-08 17:00:59.999999',
    '2027-01-08T16:00Z',
    '2027-01-08t16:00:00.000z',
    '2027-01-08T17:00:00+01:00',
    '2027-01-08T11:00:00,5-0500',
    '2027-01-08T17+01',
    '20270108T160000Z',
    '2027-W01-5T17:00',
    '2027-008T17:00',
  ])('%s is 17:00 in Berlin', (at) => {
    const [reminder] = restored({
      reminders: [aReminder({ at, lastFiredAt: at })],
    }).reminders.all();
    expect(reminder.at).toBe('2027-01-08T17:00');
    expect(reminder.lastFiredAt).toMatch(/^2027-01-08T16:00:\d\d\.\d{3}Z$/);
  });

  test.each([
    ['20270108', ZONE],
    ['2027-01-08T00:00:00.000Z', 'America/New_York'],
    ['2027-01-08T00:00:00+01:00', 'America/New_York'],
    ['2027-01-07T23:00:00.000Z', ZONE],
    ['2027-01-08T23:59:59Z', ZONE],
  ])('the day %s is the 8th in %s', (date, zone) => {
    expect(restored({ expenses: [anExpense({ date })] }, zone).expenses.all()[0].date).toBe(
      '2027-01-08',
    );
  });

  test.each([
    '2027-02-30T10:00',
    '2027-01-08T25:00',
    '8 January',
    '2027',
    '2027-01-08T10:00+99',
    5,
    null,
  ])('%s is refused', (at) =>
    expect(() => restored({ reminders: [aReminder({ at })] })).toThrow(
      '(Reminders, number 1, “at”)',
    ),
  );

  test('an instant reads back exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4e12 }), (instant) => {
        expect(readIsoTime(new Date(instant).toISOString(), ZONE).instant).toBe(instant);
      }),
    );
  });

  test.each([
    ['2027-01-08', null, null],
    ['2027-01-08', '2027-01-08', null],
    ['2027-01-08T09:30', '2027-01-08T10:30', null],
    ['2027-01-08T00:00:00Z', '2027-01-09T00:00:00Z', null],
    ['2027-01-08T05:00:00Z', '2027-01-11T05:00:00Z', '2027-01-10T23:59'],
    ['2027-01-08', '2027-01-10', '2027-01-10T23:59'],
    ['2027-01-08T00:00', '2027-01-10T23:59', '2027-01-10T23:59'],
  ])('in New York, all day from %s to %s ends %s', (start, end, expected) => {
    expect(restoredItem({ allDay: true, start, end }, 'America/New_York')).toMatchObject({
      start: '2027-01-08T00:00',
      end: expected,
    });
  });

  test('an end that is truly after its start stays so, and one that is not is refused', () => {
    expect(restoredItem({ start: '2027-01-08T10:00:10', end: '2027-01-08T10:00:50' }).end).toBe(
      '2027-01-08T10:01',
    );
    expect(restoredItem({ start: '2027-10-31T00:30Z', end: '2027-10-31T01:15Z' }).end).toBe(
      '2027-10-31T03:15',
    );
    for (const end of ['2027-01-08T10:00', '2027-01-08T09:00'])
      expect(() => restoredItem({ start: '2027-01-08T10:00', end })).toThrow(
        'The end must be after',
      );
  });
});

describe('recurrence', () => {
  const scheduleOf = (schedule) =>
    restored({ habits: [aHabit({ schedule })] }).habits.all()[0].schedule;

  test.each([undefined, null, 0])('fields that a kind does not use may be %s', (blank) => {
    const unused = { interval: blank, weekdays: blank, monthDay: blank };
    for (const [kind, used] of [
      ['daily', {}],
      ['weekly', { weekdays: [1, 3] }],
      ['monthly', { monthDay: 31 }],
      ['everyNDays', { interval: 3 }],
    ]) {
      expect(scheduleOf({ kind, ...unused, ...used })).toEqual(repeating(kind, used));
    }
  });

  test('a field that it does use must be valid', () => {
    expect(() => scheduleOf({ kind: 'monthly', monthDay: 0 })).toThrow('schedule.monthDay');
    expect(() => scheduleOf({ kind: 'everyNDays' })).toThrow('schedule.interval');
  });

  test('a habit without a schedule is daily', () => {
    expect(scheduleOf(null)).toEqual(repeating('daily'));
  });
});

test('an unknown sound becomes the default', () => {
  const records = restored({ reminders: [aReminder({ sound: 'klaxon' })] });
  expect([records.reminders.all()[0].sound, records.settings.defaultSound]).toEqual([
    'chime',
    'chime',
  ]);
});

test('Other gets its id, with its expenses, or is added', () => {
  const records = restored({
    categories: [{ id: 'c6', name: 'Other', color: '#888888', order: 5 }],
    expenses: [anExpense({ categoryId: 'c6' })],
  });
  expect(records.categories.all()).toEqual([
    { id: 'other', name: 'Other', color: '#888888', order: 5 },
  ]);
  expect(records.expenses.all()[0].categoryId).toBe('other');
  expect(restored({}).categories.get('other').name).toBe('Other');
});

describe('a linked reminder', () => {
  function linked(item, reminder) {
    return restored({
      plannerItems: [
        { ...anItem({ title: 'Dentist', notes: 'Floor 2' }), reminderId: 'r', ...item },
      ],
      reminders: [
        aReminder({ id: 'r', title: 'Dentist', recurrence: null, sound: 'harp', ...reminder }),
      ],
    });
  }
  const weekly = (weekday) => repeating('weekly', { weekdays: [weekday] });

  test.each([
    [{}, {}, 30],
    [{ allDay: true, start: '2027-01-09' }, {}, 16 * 60],
    [{ recurrence: weekly(5) }, { at: '2027-01-07T17:30', recurrence: weekly(4) }, 24 * 60],
  ])('becomes the item’s own alert: %j', (item, reminder, lead) => {
    const records = linked(item, reminder);
    expect(records.reminders.size).toBe(0);
    expect(records.plannerItems.all()).toMatchObject([
      { alerts: [lead], sound: 'harp', snoozeMinutes: 10, reminderId: null, notes: 'Floor 2' },
    ]);
  });

  test('leaves its words in the item’s notes', () => {
    const [item] = linked({}, { title: 'Leave now', note: 'Bring the card' }).plannerItems.all();
    expect(item.notes).toBe('Floor 2\nLeave now\nBring the card');
  });

  test.each([
    [{}, { at: '2027-01-08T18:00' }],
    [{}, { at: '2026-11-01T09:00' }],
    [{}, { active: false }],
    [{}, { recurrence: repeating('daily') }],
    [
      { recurrence: repeating('daily') },
      { recurrence: repeating('daily', { until: '2028-01-01' }) },
    ],
  ])('stays a reminder when an alert could not say the same: %j %j', (item, reminder) => {
    const records = linked(item, reminder);
    expect(records.reminders.all()).toMatchObject([reminder]);
    expect(records.plannerItems.all()[0].alerts).toBeUndefined();
  });
});
