import fc from 'fast-check';
import { setOccurrenceState, SOURCES } from '@/rules/agenda/agenda';
import { moveDays, moveOccurrence } from '@/rules/agenda/move';
import { progressOf, todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { beginVisit, leftOver, todaySections } from '@/rules/agenda/todaySections';
import { repeating } from '@/rules/recurrence/schema';
import { reminderOverview } from '@/rules/reminders/overview';
import { addMinutes } from '@/rules/time/localTime';
import { DAY_ENDS, momentAt } from '@/rules/time/moment';
import {
  aBill,
  aHabit,
  anItem,
  aReminder,
  at,
  newId,
  recordsWith,
  ZONE,
} from '../support/builders';

const titles = (entries) => entries.map(({ title }) => title);
const times = (entries) => entries.map(({ start, state }) => `${start.slice(8)} ${state}`);
const agendaAt = (records, now) => withoutOvertaken(todayAgenda(records, now), now.local);
const endingAt = (dayEnd, local) => momentAt(at(local).instant, ZONE, dayEnd);
const anyTime = (title, day) => anItem({ title, start: `${day}T00:00`, allDay: true });

/** Someone who has just come to Today. */
function visitToday(records, now, rowsOnScreen = 8) {
  const visit = beginVisit(agendaAt(records, now), now, rowsOnScreen);
  return {
    sections: () => todaySections(agendaAt(records, now), visit, now),
    tick({ occurrence }, state = 'done') {
      records = setOccurrenceState(records, occurrence, state, { now, newId });
    },
    comeBack: () => visitToday(records, now, rowsOnScreen),
  };
}

test('tomorrow leaves out the daily routines', () => {
  const repeat = (title, kind, details) =>
    anItem({ title, start: '2027-01-02T10:00', recurrence: repeating(kind, details) });
  const records = recordsWith({
    habits: [aHabit()],
    reminders: [
      aReminder(),
      aReminder({ title: 'Call', at: '2027-01-09T11:00', recurrence: null }),
    ],
    plannerItems: [
      repeat('Walk', 'everyNDays'),
      repeat('Shift', 'weekly', { weekdays: [2, 3, 4, 5, 6] }),
      repeat('Market', 'weekly'),
    ],
  });
  expect(titles(todayAgenda(records, at()).tomorrow)).toEqual(['Market', 'Call']);
});

test('an event that is over is not undone, but a task is', () => {
  const span = { start: '2027-01-08T09:00', end: '2027-01-08T10:00' };
  const plannerItems = [anItem({ type: 'event', ...span }), anItem(span)];
  const { schedule } = todayAgenda(recordsWith({ plannerItems }), at());
  expect(progressOf(schedule, '2027-01-08T09:59')).toEqual({ done: 0, total: 2 });
  expect(progressOf(schedule, '2027-01-08T10:00')).toEqual({ done: 1, total: 2 });
});

describe('a tick moves nothing', () => {
  const twiceDaily = () => aReminder({ at: '2027-01-05T08:00', times: ['08:00', '20:00'] });

  test.each([
    ['07:00', ['07T20:00 done', '07T08:00 open']],
    ['09:00', ['07T20:00 done']],
  ])("last night's dose, ticked at %s, stays ticked", (clock, later) => {
    const today = visitToday(recordsWith({ reminders: [twiceDaily()] }), at(`2027-01-08T${clock}`));
    today.tick(today.sections().overdue[0]);
    expect(times(today.sections().overdue)).toEqual(['07T20:00 done']);
    expect(times(today.comeBack().sections().overdue)).toEqual(later);
  });

  test("a missed dose that today's overtakes only holds its place", () => {
    const today = visitToday(recordsWith({ reminders: [twiceDaily()] }), at('2027-01-08T19:50'));
    today.tick(today.sections().schedule[1]);
    expect(times(today.sections().overdue)).toEqual(['07T20:00 open']);
    expect(today.comeBack().sections().overdue).toEqual([]);
    today.tick(today.sections().overdue[0]);
    const later = today.comeBack();
    expect(times(later.sections().overdue)).toEqual(['07T20:00 done']);
    later.tick(later.sections().overdue[0], 'open');
    expect(times(later.sections().overdue)).toEqual(['07T20:00 open']);
  });

  const longDay = recordsWith({
    reminders: [twiceDaily()],
    habits: [aHabit()],
    bills: [aBill({ name: 'Rent', nextDue: '2027-01-01' })],
    plannerItems: [2, 3, 4, 5, 6, 7, 8].map((date) => anyTime(`Task ${date}`, `2027-01-0${date}`)),
  });

  test('doses and bills lead the overdue, and only the rest is folded', () => {
    const { overdue, moreOverdue, bills } = visitToday(longDay, at()).sections();
    expect(titles(overdue)).toEqual(['Tablets', 'Rent', 'Task 7', 'Task 6', 'Task 5']);
    expect(titles(moreOverdue)).toEqual(['Task 4', 'Task 3', 'Task 2']);
    expect(bills).toEqual([]);
  });

  test('done rows gather at the next visit, and only on a long day', () => {
    for (const [rowsOnScreen, done] of [
      [8, ['Stretch']],
      [20, []],
    ]) {
      const today = visitToday(longDay, at(), rowsOnScreen);
      today.tick(today.sections().habits[0]);
      expect(titles(today.comeBack().sections().done)).toEqual(done);
    }
  });

  test('whatever is ticked and unticked, in any order', () => {
    const places = (sections) =>
      Object.values(sections).map((entries) => entries.map(({ occurrence }) => occurrence));
    fc.assert(
      fc.property(fc.array(fc.array(fc.nat()), { maxLength: 3 }), (visits) => {
        let today = visitToday(longDay, at());
        for (const taps of visits) {
          const before = places(today.sections());
          for (const tap of taps) {
            const rows = Object.values(today.sections()).flat();
            const row = rows[tap % rows.length];
            today.tick(row, row.state === 'done' ? 'open' : 'done');
            expect(places(today.sections())).toEqual(before);
          }
          today = today.comeBack();
        }
      }),
      { seed: 8, numRuns: 60 },
    );
  });
});

describe('moving', () => {
  const move = (records, row, day, now = at()) => {
    const occurrence = { source: row.at ? 'reminder' : 'item', id: row.id, slot: row.at ?? day };
    return moveOccurrence(records, occurrence, day, { now, newId });
  };

  test.each([
    ['2027-01-04', '2027-01-09', '2027-01-11'],
    ['2027-01-08', '2027-01-09', '2027-01-11'],
    ['2027-01-09', '2027-01-16', '2027-01-11'],
    ['2027-01-10', '2027-01-16', '2027-01-11'],
  ])('on %s the weekend is %s and next week %s', (today, weekend, nextWeek) => {
    expect(moveDays(today)).toMatchObject({ weekend, nextWeek });
  });

  test('a task keeps its time, goes to no date and comes back', () => {
    const task = anItem();
    const moved = move(recordsWith({ plannerItems: [task] }), task, '2027-01-11');
    const undated = move(moved, task, null);
    const starts = [moved, undated, move(undated, task, '2027-01-09')].map(
      ({ plannerItems }) => plannerItems.get(task.id).start,
    );
    expect(starts).toEqual(['2027-01-11T17:30', null, '2027-01-09T00:00']);
  });

  test('a reminder with no date becomes a task, and keeps its note', () => {
    const call = aReminder({ title: 'Call', note: 'Ask for Jo', recurrence: null });
    const moved = move(recordsWith({ reminders: [call] }), call, null);
    expect(moved.reminders.size).toBe(0);
    expect(moved.plannerItems.all()).toMatchObject([
      { title: 'Call', notes: 'Ask for Jo', start: null },
    ]);
  });

  test.each([
    ['a repeating dose', aReminder()],
    ['a repeating task', anItem({ recurrence: repeating('daily') })],
    ['a done task', anItem({ done: true })],
  ])('%s never moves', (_, row) => {
    const records = recordsWith({ [row.at ? 'reminders' : 'plannerItems']: [row] });
    for (const day of ['2027-01-09', null]) expect(move(records, row, day)).toBe(records);
  });

  test('in the evening, what is left is all whose time is not still to come', () => {
    const records = recordsWith({
      plannerItems: [anyTime('Late', '2027-01-07'), anyTime('Any time', '2027-01-08'), anItem()],
      reminders: [
        aReminder(),
        aReminder({ title: 'Oven', at: '2027-01-08T21:00', recurrence: null }),
      ],
    });
    const left = (now) => titles(leftOver(agendaAt(records, at(now)), at(now)));
    expect(left('2027-01-08T17:59')).toEqual(['Late']);
    expect(left('2027-01-08T18:00')).toEqual(['Late', 'Any time', 'Pick up parcel']);
  });

  test('in the small hours, today ends with the day and tomorrow is the coming morning', () => {
    const call = aReminder({ at: '2027-01-08T09:00', recurrence: null });
    const timeAfter = (day, clock) =>
      move(
        recordsWith({ reminders: [call] }),
        call,
        day,
        endingAt('03:00', `2027-01-09T${clock}`),
      ).reminders.get(call.id).at;
    expect(timeAfter('2027-01-08', '00:40')).toBe('2027-01-09T01:00');
    expect(timeAfter('2027-01-08', '02:40')).toBe('2027-01-09T02:59');
    expect(timeAfter('2027-01-09', '00:40')).toBe('2027-01-09T09:00');
  });
});

describe('a day that ends at 03:00', () => {
  const records = recordsWith({
    habits: [aHabit()],
    plannerItems: [anItem(), anItem({ title: 'Run', start: '2027-01-09T07:00' })],
    reminders: [aReminder({ at: '2027-01-09T01:00' })],
  });

  test('is still Friday at 00:40, and holds the night’s dose', () => {
    const now = endingAt('03:00', '2027-01-09T00:40');
    const { overdue, schedule, habits, tomorrow } = agendaAt(records, now);
    expect([overdue, schedule, tomorrow].map(titles)).toEqual([
      [],
      ['Pick up parcel', 'Tablets'],
      ['Run'],
    ]);
    const ticked = setOccurrenceState(records, habits[0].occurrence, 'done', { now, newId });
    expect(ticked.habitChecks.all()).toMatchObject([{ date: '2027-01-08' }]);
  });

  test('a habit’s alert at 00:30 rings at 00:30, for the evening before', () => {
    const late = recordsWith({ habits: [aHabit({ reminderTime: '00:30' })] });
    const [[alert]] = SOURCES.habit.alertTimes(
      late,
      endingAt('03:00', '2027-01-08T22:00'),
      1,
      '2027-01-20',
    );
    expect(alert).toMatchObject({
      occurrence: { slot: '2027-01-08' },
      fireAt: at('2027-01-09T00:30').instant,
    });
  });

  test('leaves what was not done overdue at 03:00, once', () => {
    const overdueAt = (local) => times(agendaAt(records, endingAt('03:00', local)).overdue);
    expect(overdueAt('2027-01-09T03:00')).toEqual(['09T01:00 open', '08T17:30 open']);
    expect(overdueAt('2027-01-12T09:00')).toEqual([
      '12T01:00 open',
      '09T07:00 open',
      '08T17:30 open',
    ]);
    expect(overdueAt('2027-01-13T01:00')).toEqual(['09T07:00 open', '08T17:30 open']);
  });

  test('whenever it ends, what has come due is on Today exactly once', () => {
    const time = fc.nat(3 * 48).map((step) => addMinutes('2027-01-07T00:00', step * 30));
    fc.assert(
      fc.property(fc.constantFrom(...DAY_ENDS), time, time, (dayEnd, due, local) => {
        fc.pre(due <= local);
        const rows = {
          plannerItems: [anItem({ start: due })],
          reminders: [aReminder({ at: due, recurrence: null })],
        };
        const { overdue, schedule, tomorrow } = agendaAt(
          recordsWith(rows),
          endingAt(dayEnd, local),
        );
        expect(titles([...overdue, ...schedule]).sort()).toEqual(['Pick up parcel', 'Tablets']);
        expect(tomorrow).toEqual([]);
      }),
      { seed: 8, numRuns: 300 },
    );
  });
});

test('a reminder that has rung is snoozed or overdue, and finished only once it is ticked', () => {
  const call = aReminder({ at: '2027-01-08T13:45', recurrence: null });
  const occurrence = { source: 'reminder', id: call.id, slot: call.at };
  const snoozes = [{ ...occurrence, fireAt: '2027-01-08T12:55:00.000Z' }];
  const records = recordsWith({ reminders: [call], snoozes });
  const ticked = setOccurrenceState(records, occurrence, 'done', { now: at(), newId });
  expect(reminderOverview(records, at())).toMatchObject([
    { status: 'snoozed', next: '2027-01-08T13:55' },
  ]);
  expect(reminderOverview(records, at('2027-01-08T13:55'))).toMatchObject([{ status: 'overdue' }]);
  expect(reminderOverview(ticked, at())).toMatchObject([{ status: 'finished' }]);
});

test.each(['00:00', '06:00'])(
  'tonight’s shift is not under Tomorrow too, in a day that ends at %s',
  (dayEnd) => {
    const event = (title, start, end, allDay = false) =>
      anItem({ type: 'event', title, start, end, allDay });
    const plannerItems = [
      event('Friday night', '2027-01-08T22:00', '2027-01-09T06:30'),
      event('Saturday night', '2027-01-09T22:00', '2027-01-10T06:30'),
      event('Visitors', '2027-01-08T00:00', '2027-01-09T23:59', true),
    ];
    const { schedule, tomorrow } = todayAgenda(
      recordsWith({ plannerItems }),
      endingAt(dayEnd, '2027-01-08T19:00'),
    );
    expect([schedule, tomorrow].map(titles)).toEqual([
      ['Visitors', 'Friday night'],
      ['Visitors', 'Saturday night'],
    ]);
  },
);
