import { agendaBetween, agendaOn } from '@/rules/agenda/agenda';
import { addHabit, archiveHabit } from '@/rules/habits/changes';
import { moveHabit } from '@/rules/habits/order';
import { habitSource } from '@/rules/habits/source';
import { deleteRecords } from '@/rules/records/references';
import { repeating } from '@/rules/recurrence/schema';
import { aHabit, at, contextAt, recordsWith } from '../../support/builders';
import { habitHistory, MON_WED_FRI, timesAMonth, timesAWeek } from '../../support/habitHistory';

const datesShown = (records) =>
  [...agendaBetween(records, '2027-01-04', '2027-01-11', at()).keys()].map((day) => +day.slice(8));

test('the agenda shows each day under the schedule it had', () => {
  const records = habitHistory({
    pastSchedules: [{ schedule: MON_WED_FRI, endedAt: '2027-01-08T00:00' }],
  });
  expect(datesShown(records)).toEqual([4, 6, 8, 9, 10, 11]);
});

test('the agenda leaves out archived stretches and days before the start', () => {
  const pastSchedules = [
    { schedule: repeating('daily'), endedAt: '2027-01-05T00:00' },
    { schedule: null, endedAt: '2027-01-08T00:00' },
  ];
  expect(datesShown(habitHistory({ pastSchedules }))).toEqual([4, 8, 9, 10, 11]);
  expect(datesShown(habitHistory({ createdAt: '2027-01-10' }))).toEqual([10, 11]);
});

test('a weekly target is on the agenda until its week is met', () => {
  const twice = (done) => habitHistory({ schedule: timesAWeek(2), done });
  expect(datesShown(twice(['2027-01-05']))).toEqual([5, 8, 9, 10, 11]);
  expect(datesShown(twice(['2027-01-05', '2027-01-08']))).toEqual([5, 8, 11]);
});

test('a monthly target is on the agenda, and alerts, until its month is met', () => {
  const twice = (done) => habitHistory({ schedule: timesAMonth(2), reminderTime: '23:00', done });
  const nextAlert = (records) =>
    habitSource.alertTimes(records, at(), 1, '2027-12-31')[0][0].occurrence.slot;
  const [open, met] = [twice(['2027-01-02']), twice(['2027-01-02', '2027-01-05'])];
  expect([datesShown(open), nextAlert(open)]).toEqual([[8, 9, 10, 11], '2027-01-08']);
  expect([datesShown(met), nextAlert(met)]).toEqual([[5], '2027-02-01']);
});

test('a full limit of alerts is still to come, whatever has passed or is skipped', () => {
  const records = habitHistory({ reminderTime: '07:30', skipped: ['2027-01-10..2027-01-20'] });
  const [times] = habitSource.alertTimes(records, at(), 3, '2027-12-31');
  expect(times.map(({ occurrence }) => occurrence.slot)).toEqual([
    '2027-01-09',
    '2027-01-21',
    '2027-01-22',
  ]);
});

test('alerts end with the schedule', () => {
  const schedule = repeating('daily', { count: 7 });
  const [times] = habitSource.alertTimes(
    habitHistory({ reminderTime: '20:00', schedule }),
    at(),
    30,
    '2027-12-31',
  );
  expect(times.map(({ occurrence }) => occurrence.slot)).toEqual(['2027-01-08', '2027-01-09']);
});

describe('order', () => {
  const abc = recordsWith({ habits: [...'abc'].map((id) => aHabit({ id, name: id })) });
  const names = (records) =>
    agendaOn(records, '2027-01-08', at())
      .map(({ title }) => title)
      .join('');

  test('a habit moves past archived ones, and stops at the ends', () => {
    expect(names(moveHabit(abc, 'a', 1))).toBe('bac');
    expect(names(moveHabit(archiveHabit(abc, 'b', '2027-01-08'), 'c', -1))).toBe('ca');
    expect(moveHabit(abc, 'a', -1)).toBe(abc);
  });

  test('a new habit comes last, after deletions too', () => {
    const left = deleteRecords(moveHabit(abc, 'a', 1), 'habits', ['a', 'b']);
    const fields = { name: 'd', schedule: repeating('daily'), reminderTime: null };
    expect(names(addHabit(left, fields, contextAt()))).toBe('cd');
  });
});
