import fc from 'fast-check';
import { comingUp } from '@/rules/planner/comingUp';
import { monthGrid } from '@/rules/planner/month';
import { periodOf } from '@/rules/planner/periods';
import { plannerDays, routinesLast } from '@/rules/planner/plannerDays';
import { repeating } from '@/rules/recurrence/schema';
import { shareUnchanged } from '@/rules/sameData';
import { minutesBetween } from '@/rules/time/localTime';
import { aHabit, anItem, aReminder, at, recordsWith } from '../../support/builders';
import { anyItem, aTrip, holds, tick } from '../../support/planner';

const JANUARY = periodOf('month', '2027-01-08', 1);
const january = (records) => plannerDays(records, JANUARY, at());
const gridOf = (rows) => monthGrid(recordsWith(rows), JANUARY, at());
const titles = (entries) => entries.map(({ title }) => title);
const routines = { habits: [aHabit()], reminders: [aReminder()] };
const standUp = anItem({ type: 'event', title: 'Stand-up', recurrence: repeating('daily') });

describe('the month', () => {
  test("lists a day's plans before its routines", () => {
    const plannerItems = [standUp, anItem({ title: 'Concert', start: '2027-01-08T20:00' })];
    const days = january(recordsWith({ ...routines, plannerItems }));
    const listed = routinesLast(days.find(({ day }) => day === '2027-01-08'));
    expect(titles(listed)).toEqual(['Concert', 'Tablets', 'Stand-up', 'Stretch']);
  });

  test('counts routines but names only the rest, with one bar a week for several days', () => {
    const shift = anItem({ title: 'Shift', start: '2027-01-19T22:00', end: '2027-01-20T06:00' });
    const plannerItems = [standUp, shift, aTrip({ end: '2027-01-26T23:59' })];
    const weeks = gridOf({ plannerItems, ...routines });
    expect(weeks[3].cells.map(({ count, titles }) => `${count} ${titles}`.trim())).toEqual([
      '3',
      '4 Shift',
      '4',
      '4 Lisbon',
      '4 Lisbon',
      '4 Lisbon',
      '4 Lisbon',
    ]);
    expect(weeks.flatMap(({ bars }) => bars)).toMatchObject([
      { column: 3, length: 4 },
      { column: 0, length: 2 },
    ]);
  });

  test('draws or counts every title, and never two in one place', () => {
    holds(
      fc.property(fc.array(anyItem, { minLength: 30, maxLength: 60 }), (plannerItems) => {
        for (const { cells, bars } of gridOf({ plannerItems }))
          for (const [at, cell] of cells.entries()) {
            const across = bars.filter(
              ({ column, length }) => at >= column && at < column + length,
            );
            const lanes = new Set([...across, ...cell.bars].map(({ lane }) => lane));
            expect(lanes.size + cell.hidden).toBe(cell.titles.length);
            expect(Math.max(...lanes)).toBeLessThan(cell.hidden > 0 ? 2 : 3);
          }
      }),
      30,
    );
  });

  test('counts and names what each day lists, also around time away', () => {
    holds(
      fc.property(fc.array(anyItem, { minLength: 30, maxLength: 90 }), (items) => {
        const pauses = items.slice(0, 5).map(({ id }) => ({ source: 'item', id }));
        const named = items.map((item, i) => ({
          ...item,
          title: `${i}`,
          end: i % 4 ? null : item.end,
        }));
        const rows = { plannerItems: [...named, aTrip({ pauses })], ...routines };
        const cells = gridOf(rows).flatMap((week) => week.cells);
        for (const [i, { day, entries, notable }] of january(recordsWith(rows)).entries()) {
          const drawable = notable.filter(
            ({ start, end }) => start.startsWith(day) || minutesBetween(start, end) >= 24 * 60,
          );
          expect(cells[i].count).toBe(entries.length);
          expect([...cells[i].titles].sort()).toEqual(titles(drawable).sort());
        }
      }),
      30,
    );
  });

  test('a full day draws its appointments first, then by time, with their ticks', () => {
    const weekly = (title, type, clock) =>
      anItem({ title, type, start: `2027-01-05T${clock}`, recurrence: repeating('weekly') });
    const plannerItems = [
      weekly('Bins', 'task', '06:00'),
      weekly('Choir', 'event', '19:00'),
      weekly('Swim', 'event', '08:00'),
      weekly('Physio', 'appointment', '16:00'),
      anItem({ title: 'Flight', type: 'event', start: '2027-01-12T07:00' }),
    ];
    const records = tick(recordsWith({ plannerItems }), plannerItems[3].id, '2027-01-12');
    expect(monthGrid(records, JANUARY, at())[2].cells[1]).toMatchObject({
      titles: ['Physio', 'Flight', 'Swim', 'Choir', 'Bins'],
      bars: [{ entry: { title: 'Physio', state: 'done' } }, { entry: { title: 'Flight' } }],
      hidden: 3,
    });
  });

  test('a tick leaves every other day the same object', () => {
    const records = recordsWith({ plannerItems: [standUp], ...routines });
    const before = january(records);
    const ticked = january(tick(records, standUp.id, '2027-01-12'));
    const after = shareUnchanged(before, ticked);
    expect(after).toEqual(ticked);
    expect(after.filter((day, i) => day !== before[i])).toMatchObject([{ day: '2027-01-12' }]);
  });

  test('an entry stays the same object when another is added before it', () => {
    const early = anItem({ title: 'Flight', start: '2027-01-12T05:00' });
    const [before, added] = [[standUp], [standUp, early]].map((plannerItems) =>
      january(recordsWith({ plannerItems, ...routines })),
    );
    const known = new Set(before.flatMap(({ entries }) => entries));
    const after = shareUnchanged(before, added).flatMap(({ entries }) => entries);
    expect(titles(after.filter((entry) => !known.has(entry)))).toEqual(['Flight']);
  });
});

describe('the list', () => {
  const plannerItems = [
    standUp,
    aTrip(),
    anItem({ title: 'Late', start: '2027-01-05T10:00' }),
    anItem({ title: 'Tax', start: '2027-01-14T10:00' }),
    anItem({ title: 'Passport', start: '2029-06-01T10:00' }),
    anItem({
      type: 'event',
      title: 'Birthday',
      start: '2020-05-01T10:00',
      recurrence: repeating('monthly', { interval: 12 }),
    }),
    anItem({ title: 'Someday', start: null }),
    anItem({ title: 'Posted', start: '2026-01-05T10:00', done: true, doneAt: '2027-01-06T09:00' }),
  ];
  function listed(tasksOnly) {
    const { days, ...rest } = comingUp(recordsWith({ plannerItems, ...routines }), at(), tasksOnly);
    return {
      ...Object.fromEntries(Object.entries(rest).map(([name, rows]) => [name, titles(rows)])),
      days: days.map(({ day, entries, notable }) => [day, entries.length, ...titles(notable)]),
    };
  }

  test('has a place for everything, and no day that holds only routines but today', () => {
    expect(listed(false)).toEqual({
      overdue: ['Late'],
      days: [
        ['2027-01-08', 3],
        ['2027-01-14', 4, 'Tax'],
        ['2027-01-21', 4, 'Lisbon'],
      ],
      later: ['Birthday', 'Passport'],
      undated: ['Someday'],
      done: ['Posted'],
    });
  });

  test('can show tasks only', () => {
    expect(listed(true)).toMatchObject({ days: [['2027-01-14', 1, 'Tax']], later: ['Passport'] });
  });
});
