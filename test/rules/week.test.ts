import fc from 'fast-check';
import { totalSpent } from '@/rules/money/ledger';
import { repeating } from '@/rules/recurrence/schema';
import { addDays } from '@/rules/time/days';
import { weekAhead } from '@/rules/week/ahead';
import {
  hasFigures,
  isWeekOffered,
  sumProgress,
  tasksLeftOver,
  weekSummary,
} from '@/rules/week/summary';
import { aHabit, anExpense, anItem, at, recordsWith } from '../support/builders';
import { timesAMonth, timesAWeek } from '../support/habitHistory';
import { aReading } from '../support/healthBuilders';
import { aMedicine } from '../support/medicines';
import { anyDay, holds } from '../support/planner';
import { aFullWeek, aTaskOn, SUNDAY } from '../support/week';

const weekOf = (records, now = SUNDAY, day = '2027-01-06') => weekSummary(records, day, at(now));
const left = (records, now, since = now) =>
  tasksLeftOver(weekOf(records, now), at(now), since).map(({ title }) => title);
const ahead = (records, now = SUNDAY) => weekAhead(records, weekOf(records).period, at(now));
const names = ({ upcoming }) =>
  upcoming.map(({ entry, medicine, membership }) => (entry ?? medicine)?.title ?? membership.name);

describe('a week’s figures', () => {
  test('count what lies within the week', () => {
    const { tasks, habits, doses, spending, vitals } = weekOf(aFullWeek());
    expect(tasks).toMatchObject({ done: 2, total: 4 });
    expect(sumProgress(habits)).toEqual({ done: 10, total: 14 });
    expect(habits[0].days.map(({ state }) => state).join(' ')).toBe(
      'done done missed done done done done',
    );
    // Sunday's 20:00 dose is not due yet.
    expect(sumProgress(doses)).toEqual({ done: 12, total: 13 });
    expect([spending.week, spending.weekBefore].map(totalSpent)).toEqual([21200, 24300]);
    expect(vitals.map(({ average }) => average)).toMatchObject([
      { systolic: 126, diastolic: 80 },
      { value: 7.25 },
    ]);
  });

  test('follow a week that starts on Sunday', () => {
    const { period, tasks, spending } = weekOf(aFullWeek({ weekStart: 0 }));
    expect(period).toEqual({ from: '2027-01-03', to: '2027-01-09' });
    expect([tasks.total, totalSpent(spending.week)]).toEqual([5, 43300]);
  });

  test('are absent before anything was recorded', () => {
    expect(hasFigures(weekOf(aFullWeek(), SUNDAY, '2026-12-23'))).toBe(false);
  });

  test('leave out a habit’s days that are still to come', () => {
    const { habits } = weekOf(recordsWith({ habits: [aHabit()] }), '2027-01-06T12:00');
    expect(habits).toMatchObject([{ done: 0, total: 3 }]);
  });

  test('do not hold the day of its creation against a habit', () => {
    const records = recordsWith({ habits: [aHabit({ createdAt: '2027-01-08' })] });
    expect(weekOf(records).habits).toMatchObject([{ done: 0, total: 2 }]);
  });

  test('ask no more of a weekly habit than its target', () => {
    const records = recordsWith({
      habits: [aHabit({ id: 'run', schedule: timesAWeek(3) })],
      habitChecks: ['2027-01-04', '2027-01-07'].map((date) => ({
        habitId: 'run',
        date,
        done: true,
      })),
    });
    expect(weekOf(records, '2027-01-12T12:00').habits).toMatchObject([{ done: 2, total: 3 }]);
  });

  test('ask nothing of a monthly habit while its month can still be met', () => {
    const records = recordsWith({
      habits: [aHabit({ id: 'hike', schedule: timesAMonth(3) })],
      habitChecks: [{ habitId: 'hike', date: '2027-01-04', done: true }],
    });
    expect(weekOf(records, '2027-01-06T12:00').habits).toMatchObject([{ done: 1, total: 1 }]);
  });

  test('count no dose of a medicine taken as needed', () => {
    const slot = '2027-01-08T09:10';
    const records = recordsWith({
      reminders: [aMedicine({ id: 'pain', asNeeded: true })],
      occurrenceMarks: [{ ownerId: 'pain', slot, at: slot, state: 'done' }],
    });
    expect(weekOf(records).doses).toEqual([]);
  });

  test('add a nap to its day’s sleep', () => {
    const sleep = (hours, time) => aReading('sleep', hours, 'h', { at: `2027-01-${time}` });
    const vitals = [sleep(6, '08T07:00'), sleep(1, '08T15:00'), sleep(8, '09T07:00')];
    expect(weekOf(recordsWith({ vitals })).vitals[0].average.value).toBe(7.5);
  });

  test('average sugar by context, and never across them', () => {
    const sugar = (value, context) => aReading('sugar', value, 'mg/dL', { context });
    const vitals = [sugar(90, 'fasting'), sugar(100, 'fasting'), sugar(150, 'after lunch')];
    expect(weekOf(recordsWith({ vitals })).vitals).toMatchObject([
      { of: 'Fasting', average: { value: 95 } },
      { of: 'After meal', average: { value: 150 } },
    ]);
  });

  test('put each task and each expense in exactly one week', () => {
    const spans = fc.array(fc.tuple(anyDay, fc.integer({ min: 1, max: 9 })), { maxLength: 8 });
    holds(
      fc.property(spans, fc.constantFrom(0, 1), (days, weekStart) => {
        const records = recordsWith({
          settings: { weekStart },
          plannerItems: days.map(([day, length]) =>
            anItem({ start: `${day}T09:00`, end: `${addDays(day, length)}T00:00` }),
          ),
          expenses: days.map(([date]) => anExpense({ date, amountMinor: 1 })),
        });
        let [tasks, spent] = [0, 0];
        for (let day = '2026-12-28'; day < '2027-06-01'; day = addDays(day, 7)) {
          const week = weekOf(records, '2027-07-01T12:00', day);
          tasks += week.tasks.total;
          spent += week.spending ? totalSpent(week.spending.week) : 0;
        }
        expect([tasks, spent]).toEqual([days.length, days.length]);
      }),
      30,
    );
  });
});

describe('tasks left over', () => {
  const records = recordsWith({
    plannerItems: [
      aTaskOn(4, 'Daily', { recurrence: repeating('daily') }),
      aTaskOn(5, 'Ticked', { done: true, doneAt: '2027-01-07T09:05' }),
      aTaskOn(6, 'Wednesday'),
      aTaskOn(7, 'Thursday'),
      aTaskOn(8, 'Friday'),
    ],
  });

  test('are the open one-offs of earlier days, and in the evening today’s', () => {
    expect(left(records, '2027-01-07T12:00')).toEqual(['Wednesday']);
    expect(left(records, '2027-01-07T18:00')).toEqual(['Wednesday', 'Thursday']);
  });

  test('keep one that was ticked during the visit', () => {
    expect(left(records, '2027-01-07T09:10', '2027-01-07T09:00')).toEqual(['Ticked', 'Wednesday']);
  });
});

describe('the week ahead', () => {
  test('lists bills, refills, one-offs, trials and expiries by day, and no routine', () => {
    const next = ahead(aFullWeek());
    expect(names(next)).toEqual([
      'Internet',
      'White tablets',
      'Send the tax return',
      'Film club',
      'Passport expires',
    ]);
    expect(next.owedMinor).toBe(3999);
  });

  test('lists a trip once, even one that has begun', () => {
    const trip = (date, title) => aTaskOn(date, title, { type: 'event', end: '2027-01-15T23:59' });
    const plannerItems = [trip(9, 'Lisbon'), trip(13, 'Porto')];
    expect(names(ahead(recordsWith({ plannerItems })))).toEqual(['Lisbon', 'Porto']);
  });

  test('holds only what is still to come', () => {
    const records = recordsWith({ plannerItems: [aTaskOn(11, 'Monday'), aTaskOn(15, 'Friday')] });
    expect(names(ahead(records, '2027-01-13T12:00'))).toEqual(['Friday']);
    expect(ahead(aFullWeek(), '2027-01-18T12:00')).toEqual({ upcoming: [], owedMinor: 0 });
  });
});

test('Today offers a week that has figures, on its last day', () => {
  const offeredOn = (records) =>
    ['08', '09', '10', '11'].filter((date) => isWeekOffered(records, at(`2027-01-${date}T12:00`)));
  expect(offeredOn(aFullWeek())).toEqual(['10']);
  expect(offeredOn(aFullWeek({ weekStart: 0 }))).toEqual(['09']);
  expect(offeredOn(recordsWith())).toEqual([]);
});
