import fc from 'fast-check';
import { rrulestr } from 'rrule';
import { addDays } from '@/rules/time/days';
import { event } from '@/test/support/calendarFiles';
import { importing, reasons, starts } from '@/test/support/calendarTransfer';

const allDay = (start, rule, ...lines) =>
  importing(event(`DTSTART;VALUE=DATE:${start}`, `RRULE:${rule}`, ...lines));
const days = (plan) =>
  starts(plan)
    .map((start) => start.slice(5))
    .join(' ');

describe('rules', () => {
  test.each([
    ['20270131', 'FREQ=MONTHLY;COUNT=4', '01-31 03-31 05-31 07-31'],
    ['20270130', 'FREQ=MONTHLY;UNTIL=20270430', '01-30 03-30 04-30'],
    ['20270131', 'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=3', '01-31 02-28 03-31'],
    ['20270130', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=3', '01-30 02-28 03-30'],
    ['20240229', 'FREQ=YEARLY;COUNT=2', '02-29 02-29'],
    ['20270112', 'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2;COUNT=2', '01-12 02-09'],
    ['20270108', 'FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR;COUNT=2', '01-08 01-11'],
    ['20270105', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU;COUNT=3', '01-05 01-17 01-19'],
    ['20270105', 'FREQ=DAILY;UNTIL=20270106T230000Z', '01-05 01-06 01-07'],
    ['20270105', 'FREQ=DAILY;UNTIL=20270107T045959Z', '01-05 01-06'],
  ])('from %s, %s is one repeating item', (start, rule, expected) => {
    const plan = allDay(start, rule);
    expect(days(plan)).toBe(expected);
    expect(plan).toMatchObject({ items: [{ recurrence: {} }], adjusted: [] });
  });

  test.each([
    ['FREQ=MONTHLY', 1, /skips months that lack its day.*2127/],
    ['FREQ=MONTHLY;BYMONTHDAY=15,29;COUNT=9', 2, /as 2 items with the same dates/],
    ['FREQ=MONTHLY;BYDAY=5FR;COUNT=3', 3, /each of its dates/],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 132, /to 31 Dec 2037.*rest are left out/],
    ['RSCALE=CHINESE;FREQ=YEARLY', 1, /rule cannot be read/],
  ])('%s comes in as %i, and the preview says how', (rule, count, remark) => {
    const { items, adjusted } = allDay('20270129', rule);
    expect(items).toHaveLength(count);
    expect(reasons(adjusted)).toMatch(remark);
  });

  test('of too many dates, those still to come are kept', () => {
    const { items, adjusted } = allDay('19900101', 'FREQ=DAILY;BYMONTH=1,2,3,4,5,6');
    expect([items.length, items[0].start]).toEqual([1000, '2027-01-08T00:00']);
    expect(reasons(adjusted)).toMatch(/from 8 Jan 2027/);
  });

  test('a second rule adds dates, and an excluding rule takes them away', () => {
    const others = ['RRULE:FREQ=WEEKLY;COUNT=2', 'EXRULE:FREQ=WEEKLY;BYDAY=SA,SU'];
    expect(days(allDay('20270108', 'FREQ=DAILY;COUNT=4', ...others))).toBe('01-08 01-11 01-15');
  });

  test('any rule gives the times that rrule gives', () => {
    const some = (name, values) =>
      fc.subarray(values, { minLength: 1, maxLength: 3 }).map((list) => `;${name}=${list}`);
    const maybe = (...parts) => fc.oneof(fc.constant(''), ...parts);
    const joined = (...parts) => fc.tuple(...parts).map((texts) => texts.join(''));
    const weekdays = some('BYDAY', ['MO', 'TU', 'FR', 'SU']);
    const nthWeekdays = some('BYDAY', ['1MO', '2TU', '4FR', '5FR', '-1FR', '-2SU']);
    const dates = some('BYMONTHDAY', [1, 13, 28, 29, 30, 31, -1, -2]);
    const months = some('BYMONTH', [1, 3, 7, 12]);
    const position = maybe(fc.constantFrom(';BYSETPOS=1', ';BYSETPOS=-1'));
    const inMonth = maybe(nthWeekdays, joined(weekdays, position), joined(dates, position));
    const rules = joined(
      fc.oneof(
        joined(fc.constant('HOURLY;COUNT=40'), maybe(weekdays, some('BYMINUTE', [0, 30, 45]))),
        joined(
          fc.oneof(
            joined(fc.constant('DAILY'), maybe(weekdays, months, some('BYHOUR', [8, 9, 20]))),
            joined(fc.constant('WEEKLY'), maybe(weekdays), maybe(months)),
            joined(fc.constant('MONTHLY'), inMonth),
            joined(fc.constant('MONTHLY;BYMONTH=1,2,3,8'), inMonth),
            joined(
              fc.constant('YEARLY'),
              maybe(
                joined(months, inMonth),
                nthWeekdays,
                some('BYYEARDAY', [1, 60, -1]),
                joined(some('BYWEEKNO', [2, 20, 51]), weekdays),
              ),
            ),
          ),
          fc.constantFrom('', ';COUNT=1', ';COUNT=7', ';UNTIL=20290331T093000'),
        ),
      ),
      fc.constantFrom('', ';INTERVAL=2', ';INTERVAL=3;WKST=SU', ';INTERVAL=5'),
    );
    fc.assert(
      fc.property(rules, fc.nat(500), (rule, offset) => {
        const day = addDays('2027-01-28', offset);
        const lines = [`DTSTART:${day.replaceAll('-', '')}T093000`, `RRULE:FREQ=${rule}`];
        const expected = rrulestr(lines.join('\n'))
          .between(new Date(0), new Date('2031-01-01'))
          .map((date) => date.toISOString().slice(0, 16));
        expect(starts(importing(event(...lines)))).toEqual([
          ...new Set([`${day}T09:30`, ...expected]),
        ]);
      }),
    );
  });
});

describe('changed occurrences', () => {
  const berlin = (name, time) => `${name};TZID=Europe/Berlin:202703${time}00`;
  const weekly = (...lines) =>
    event('UID:a', berlin('DTSTART', '15T0030'), 'RRULE:FREQ=WEEKLY;COUNT=3', ...lines);
  const second = (...lines) => event('UID:a', berlin('RECURRENCE-ID', '22T0030'), ...lines);

  test.each([
    berlin('EXDATE', '22T0030'),
    'EXDATE:20270321T233000Z',
    'EXDATE:20270322T003000',
    'EXDATE;VALUE=DATE:20270322',
  ])('%s excludes one, which still counts', (line) => {
    expect(days(importing(weekly(line)))).toBe('03-15T00:30 03-29T00:30');
  });

  test('an exclusion at another hour of the day counts, and is reported', () => {
    const plan = importing(weekly(berlin('EXDATE', '22T1500')));
    expect(days(plan)).toBe('03-15T00:30 03-29T00:30');
    expect(reasons(plan.adjusted)).toMatch(/taken as deleted/);
  });

  test('a moved one belongs to its series, wherever it stands in the file', () => {
    const plan = importing(second(berlin('DTSTART', '23T1000'), 'SUMMARY:Concert'), weekly());
    expect(days(plan)).toBe('03-15T00:30 03-23T10:00 03-29T00:30');
    const seriesId = plan.items[0].id;
    expect(plan.items).toMatchObject([
      { seriesId },
      { title: 'Concert', seriesId, seriesSlot: '2027-03-22' },
    ]);
  });

  test('dates that no rule of ours gives are one series', () => {
    const rule = 'RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3';
    const { items } = importing(event('UID:a', berlin('DTSTART', '31T1000'), rule));
    expect(items.map(({ seriesId }) => seriesId)).toEqual(Array(3).fill(items[0].id));
  });

  test('a moved one comes in without its series', () => {
    expect(days(importing(second(berlin('DTSTART', '23T1000'))))).toBe('03-23T10:00');
  });

  test.each([
    [[weekly(), second('STATUS:CANCELLED')], /cancelled on this date/],
    [[weekly('SEQUENCE:2', berlin('EXDATE', '22T0030')), second('SEQUENCE:1')], /taken out/],
  ])('one that is cancelled or deleted is reported (%#)', (events, reason) => {
    const plan = importing(...events);
    expect(days(plan)).toBe('03-15T00:30 03-29T00:30');
    expect(reasons(plan.leftOut)).toMatch(reason);
  });

  test.each([
    [berlin('DTSTART', '22T0900'), '03-15T00:30 03-22T09:00 03-29T09:00'],
    [berlin('DTSTART', '24T0900'), '03-15T00:30 03-24T09:00 03-31T09:00'],
    ['STATUS:CANCELLED', '03-15T00:30'],
  ])('"this and future" with %s', (line, expected) => {
    const change = event('UID:a', berlin('RECURRENCE-ID;RANGE=THISANDFUTURE', '22T0030'), line);
    expect(days(importing(weekly(), change))).toBe(expected);
  });

  test('Exchange names a moved all-day occurrence by its midnight', () => {
    const plan = importing(
      event('UID:a', 'DTSTART;VALUE=DATE:20270301', 'RRULE:FREQ=WEEKLY;COUNT=2'),
      event(
        'UID:a',
        'RECURRENCE-ID;TZID=Tokyo Standard Time:20270308T000000',
        'DTSTART;VALUE=DATE:20270309',
      ),
    );
    expect(days(plan)).toBe('03-01 03-09');
  });

  test('added dates come in once, with their own length', () => {
    const plan = importing(
      weekly(berlin('RDATE', '22T0030'), 'RDATE;VALUE=PERIOD:20270401T100000Z/PT2H'),
    );
    expect(plan.items).toMatchObject([{}, { start: '2027-04-01T12:00', end: '2027-04-01T14:00' }]);
  });
});
