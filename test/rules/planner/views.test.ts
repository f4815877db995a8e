import fc from 'fast-check';
import { agendaBetween, agendaOn } from '@/rules/agenda/agenda';
import { todayAgenda } from '@/rules/agenda/today';
import {
  canDrag,
  canResize,
  draggedEntry,
  droppedDraft,
  resizedDraft,
  resizedEntry,
} from '@/rules/planner/drag';
import { fitHours, minuteAt, openingY, yAt } from '@/rules/planner/hourScale';
import { dayAfterPaging, headingOf, periodOf } from '@/rules/planner/periods';
import { allDayEntries, habitsLast, headOf, layOutDay, stackDay } from '@/rules/planner/timeline';
import { addMinutes } from '@/rules/time/localTime';
import { anyDay, anyItem, anyRule, holds, open, ZONES } from '@/test/support/planner';
import { aBill, aHabit, anItem, aReminder, at, recordsWith, ZONE } from '../../support/builders';

const DAY = '2027-01-08';
const WEEK = periodOf('week', DAY, 1);

function entriesOf(...items) {
  const plannerItems = items.map(([clock, minutes]) => {
    const start = clock.includes('T') ? clock : `${DAY}T${clock}`;
    return anItem({ start, end: minutes ? addMinutes(start, minutes) : null });
  });
  return agendaOn(recordsWith({ plannerItems }), DAY, at());
}

test('Today, Day, Week and Month agree on every day’s items', () => {
  const some = (arbitrary) => fc.array(arbitrary, { maxLength: 4 });
  const anyRows = fc.record({
    plannerItems: fc.array(anyItem, { minLength: 15, maxLength: 30 }),
    reminders: some(
      fc
        .tuple(anyDay, fc.option(anyRule))
        .map(([day, recurrence]) => aReminder({ at: `${day}T08:00`, recurrence })),
    ),
    habits: some(anyRule.map((rule) => aHabit({ schedule: { ...rule, count: undefined } }))),
    bills: some(anyDay.map((nextDue) => aBill({ nextDue, cycle: 'weekly' }))),
  });
  const asSet = (entries) => entries.map((entry) => JSON.stringify(entry)).sort();

  holds(
    fc.property(
      anyRows,
      anyDay,
      fc.constantFrom(...ZONES),
      fc.nat(1),
      (rows, day, zone, weekStart) => {
        const records = recordsWith(rows);
        const now = at(`${day}T12:00`, zone);
        function entriesIn(view) {
          const { from, to } = periodOf(view, day, weekStart);
          return agendaBetween(records, from, to, now).get(day) ?? [];
        }
        const drawn = (entries, layOut) =>
          asSet([
            ...allDayEntries(entries),
            ...layOut(entries, 4).flatMap((block) => block.entries),
          ]);
        const month = habitsLast(entriesIn('month'));
        expect(drawn(entriesIn('day'), layOutDay)).toEqual(asSet(month));
        expect(drawn(entriesIn('week'), stackDay)).toEqual(asSet(month));
        const { schedule, habits, bills } = todayAgenda(records, now);
        const dueToday = bills.filter((bill) => bill.day === day);
        expect(asSet([...schedule, ...habits, ...dueToday])).toEqual(asSet(month));
      },
    ),
  );
});

describe('pages', () => {
  test('a week starts on the chosen day, and a month is whole weeks', () => {
    expect(WEEK).toEqual({ from: '2027-01-04', to: '2027-01-10' });
    expect(periodOf('month', DAY, 0)).toEqual({ from: '2026-12-27', to: '2027-02-06' });
  });

  test('paging from the 31st skips no month', () => {
    expect(dayAfterPaging('month', '2027-01-31', 1)).toBe('2027-02-28');
  });

  test('a week across New Year names both years', () => {
    expect(headingOf('week', '2027-01-01', 1, false)).toEqual({
      eyebrow: '2026–2027',
      title: '28 Dec–3 Jan',
    });
  });
});

describe('the timeline', () => {
  const places = (entries, columns) =>
    layOutDay(entries, columns).map(({ left, width, entries }) => [left, width, entries.length]);

  test('puts overlapping items side by side, and what follows them at full width', () => {
    expect(places(entriesOf(['09:30', 90], ['10:00', 60], ['11:00', 30]), 4)).toEqual([
      [0, 0.5, 1],
      [0.5, 0.5, 1],
      [0, 1, 1],
    ]);
  });

  test('gathers what does not fit into the last column', () => {
    expect(places(entriesOf(...Array(30).fill(['10:00', 60])), 2)).toEqual([
      [0, 0.5, 1],
      [0.5, 0.5, 29],
    ]);
  });

  test('never draws one block over another or outside the day', () => {
    const anyTimes = fc.tuple(
      fc.nat(1439).map((minute) => addMinutes(`${DAY}T00:00`, minute)),
      fc.nat(300),
    );
    holds(
      fc.property(
        fc.array(anyTimes, { maxLength: 30, size: 'max' }),
        fc.integer({ min: 2, max: 8 }),
        (items, columns) => {
          const blocks = layOutDay(entriesOf(...items), columns);
          const precedes = (a, b) => a.to <= b.from || a.left + a.width <= b.left + 1e-9;
          expect(
            blocks.filter((a) => blocks.some((b) => a !== b && !precedes(a, b) && !precedes(b, a))),
          ).toEqual([]);
          expect(
            blocks.filter(({ from, to, width }) => from < 0 || to > 1440 || width <= 0),
          ).toEqual([]);
        },
      ),
    );
  });

  const HEIGHTS = { block: 46, least: 11, most: 30, room: 480 };

  test('gives every block a full target of its own, so that a tap beside it is not on it', () => {
    const anyTimes = fc.tuple(
      fc.nat(1439).map((minute) => addMinutes(`${DAY}T00:00`, minute)),
      fc.nat(300),
    );
    holds(
      fc.property(fc.array(anyTimes, { minLength: 1 }), (items) => {
        const heads = stackDay(entriesOf(...items)).map(headOf);
        const scale = fitHours(heads, HEIGHTS);
        for (const [i, { from, to }] of heads.entries()) {
          expect(yAt(scale, to) - yAt(scale, from)).toBeGreaterThan(45.99);
          expect(minuteAt(scale, yAt(scale, to))).toBeCloseTo(to);
          expect(to).toBeLessThanOrEqual(heads[i + 1]?.from ?? 1440);
        }
      }),
    );
  });

  test('fits a day from 08:00 to 20:30 into a phone', () => {
    const scale = fitHours(stackDay(entriesOf(['08:00'], ['14:30', 45], ['20:00'])), HEIGHTS);
    const height = yAt(scale, 20.5 * 60) - yAt(scale, 8 * 60);
    expect(height).toBeLessThanOrEqual(480);
    expect(height).toBeGreaterThan(450);
  });

  test('opens at the first item or near now, and never below all that is planned', () => {
    const opening = (hours, now) =>
      openingY(
        fitHours([], HEIGHTS),
        hours.map((hour) => hour * 60),
        540,
        now && now * 60,
      ) / 60;
    expect(opening([])).toBe(8);
    expect(opening([19.5])).toBe(19);
    expect(opening([6, 20], 21)).toBe(17);
    expect(opening([19.5], 6.5)).toBe(5);
    expect(opening([6], 23)).toBe(6);
  });
});

describe('dragging', () => {
  test('goes in whole days and quarters of an hour, and keeps the length', () => {
    const [entry] = entriesOf(['10:00', 60]);
    expect(draggedEntry(entry, { days: -1.2, minutes: 38 }, WEEK)).toMatchObject({
      start: '2027-01-07T10:45',
      end: '2027-01-07T11:45',
    });
  });

  test('stops at the edges of the page', () => {
    const [entry] = entriesOf(['10:00', 60]);
    expect(draggedEntry(entry, { days: 9, minutes: 2000 }, WEEK).start).toBe('2027-01-10T23:45');
    expect(draggedEntry(entry, { days: -9, minutes: -2000 }, WEEK).start).toBe('2027-01-04T00:00');
  });

  test('moves the whole of an overnight item by its second part', () => {
    const [entry] = entriesOf(['2027-01-07T22:00', 480]);
    expect(draggedEntry(entry, { days: 0, minutes: -60 }, WEEK).start).toBe('2027-01-07T21:00');
  });

  test('keeps a pinned item in its zone', () => {
    const item = anItem({ start: '2027-01-08T09:00', zone: 'America/New_York' });
    const opened = open(recordsWith({ plannerItems: [item] }), item.id, DAY);
    expect(droppedDraft(opened, '2027-01-08T05:00', ZONE)).toMatchObject({
      start: '2027-01-07T23:00',
      zone: 'America/New_York',
    });
  });

  test('by an edge keeps the other edge, a quarter of an hour between them, and the day', () => {
    const [entry] = entriesOf(['10:00', 60]);
    const times = (edge, minutes) => {
      const { start, end } = resizedEntry(entry, edge, minutes);
      return `${start.slice(8)} ${end.slice(8)}`;
    };
    expect(times('end', 38)).toBe('08T10:00 08T11:45');
    expect(times('end', -500)).toBe('08T10:00 08T10:15');
    expect(times('end', 2000)).toBe('08T10:00 09T00:00');
    expect(times('start', 500)).toBe('08T10:45 08T11:00');
    expect(times('start', -2000)).toBe('08T00:00 08T11:00');
  });

  test('midnight is no edge of an overnight item', () => {
    const [morning] = entriesOf(['2027-01-07T22:00', 480]);
    expect([canResize(morning, 'start'), canResize(morning, 'end')]).toEqual([false, true]);
  });

  test('a pinned item is resized in its own zone', () => {
    const item = anItem({ start: `${DAY}T09:00`, end: `${DAY}T10:00`, zone: 'America/New_York' });
    const records = recordsWith({ plannerItems: [item] });
    const longer = resizedEntry(agendaOn(records, DAY, at())[0], 'end', 30);
    expect(resizedDraft(open(records, item.id, DAY), longer, ZONE)).toMatchObject({
      start: `${DAY}T09:00`,
      end: `${DAY}T10:30`,
    });
  });

  test('is not for repeating reminders', () => {
    const reminders = [aReminder(), aReminder({ title: 'Once', recurrence: null })];
    expect(agendaOn(recordsWith({ reminders }), DAY, at()).filter(canDrag)).toMatchObject([
      { title: 'Once' },
    ]);
  });
});
