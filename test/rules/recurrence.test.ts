import fc from 'fast-check';
import { RRule } from 'rrule';
import { describeHabitSchedule } from '@/rules/habits/wording';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { followStart, readRepeatDraft, toRepeatDraft } from '@/rules/recurrence/draft';
import {
  countBefore,
  nextOccurrences,
  occurrencesBetween,
  previousOccurrences,
} from '@/rules/recurrence/expand';
import { repeating } from '@/rules/recurrence/schema';
import { addDays } from '@/rules/time/days';

const WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];

const utc = (day) => new Date(`${day}T00:00Z`);
const aDay = fc.integer({ min: -1500, max: 1500 }).map((days) => addDays('2027-01-08', days));
const aWeekday = fc.integer({ min: 0, max: 6 });
const sometimes = (value, nil) => fc.option(value, { nil, freq: 2 });
const aRule = fc.record({
  kind: fc.constantFrom('daily', 'weekly', 'monthly', 'everyNDays'),
  interval: fc.oneof(
    fc.integer({ min: 1, max: 4 }),
    fc.constant(12),
    fc.integer({ min: 1, max: 365 }),
  ),
  weekdays: fc.array(aWeekday, { maxLength: 7 }),
  monthDay: fc.integer({ min: 1, max: 31 }),
  until: sometimes(aDay, null),
  count: sometimes(fc.integer({ min: 1, max: 60 }), undefined),
  nthWeekday: sometimes(
    fc.record({ nth: fc.constantFrom(1, 2, 3, 4, -1), weekday: aWeekday }),
    undefined,
  ),
  weekStart: sometimes(aWeekday, undefined),
});

function patternOf({ kind, interval, weekdays, monthDay, nthWeekday }) {
  if (kind === 'daily') return { freq: RRule.DAILY };
  if (kind === 'everyNDays') return { freq: RRule.DAILY, interval };
  if (kind === 'weekly')
    return {
      freq: RRule.WEEKLY,
      interval,
      byweekday: weekdays.length > 0 ? weekdays.map((day) => WEEKDAYS[day]) : null,
    };
  if (nthWeekday)
    return {
      freq: RRule.MONTHLY,
      interval,
      byweekday: WEEKDAYS[nthWeekday.weekday].nth(nthWeekday.nth),
    };
  const candidates = [28, 29, 30, 31].filter((date) => date < monthDay);
  return { freq: RRule.MONTHLY, interval, bymonthday: [...candidates, monthDay], bysetpos: -1 };
}

function byRRule(rule, start, from, to) {
  const oracle = new RRule({
    ...patternOf(rule),
    dtstart: utc(start),
    until: rule.until && utc(rule.until),
    count: rule.count,
    wkst: WEEKDAYS[rule.weekStart ?? 1],
  });
  return oracle.between(utc(from), utc(to), true).map((date) => date.toISOString().slice(0, 10));
}

test('every rule falls on the days that rrule gives', () => {
  fc.assert(
    fc.property(
      aRule,
      aDay,
      fc.integer({ min: -40, max: 900 }),
      fc.nat(500),
      (rule, start, offset, length) => {
        const from = addDays(start, offset);
        const to = addDays(from, length);
        expect(occurrencesBetween(rule, start, from, to)).toEqual(byRRule(rule, start, from, to));
      },
    ),
    { numRuns: 600 },
  );
});

test('looking back and counting agree with looking forward', () => {
  fc.assert(
    fc.property(aRule, aDay, aDay, (rule, start, day) => {
      const before = occurrencesBetween(rule, start, start, addDays(day, -1));
      expect(countBefore(rule, start, day)).toBe(before.length);
      expect(previousOccurrences(rule, start, day, 3)).toEqual(before.slice(-3).reverse());
    }),
  );
});

test.each([
  [
    'every 2 days',
    repeating('everyNDays', { interval: 2 }),
    '2027-03-12',
    ['2027-03-12', '2027-03-14', '2027-03-16'],
  ],
  [
    'every 3 months',
    repeating('monthly', { interval: 3, monthDay: 31 }),
    '2027-01-31',
    ['2027-01-31', '2027-04-30', '2027-07-31'],
  ],
  [
    'yearly',
    repeating('monthly', { interval: 12, monthDay: 29 }),
    '2028-02-29',
    ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
  ],
])('%s keeps its anchor', (_, rule, start, days) => {
  expect(nextOccurrences(rule, start, start, days.length)).toEqual(days);
});

test('the end date is included', () => {
  expect(
    nextOccurrences(repeating('daily', { until: '2027-01-09' }), '2027-01-08', '2027-01-01', 5),
  ).toEqual(['2027-01-08', '2027-01-09']);
});

test.each([
  [repeating('daily', { count: 10 }), 'Daily, 10 times in all'],
  [repeating('everyNDays', { interval: 3, until: '2027-03-03' }), 'Every 3 days, until 3 Mar 2027'],
  [repeating('weekly', { weekdays: [1, 2, 3, 4, 5] }), 'Every weekday'],
  [
    repeating('weekly', { interval: 2, weekdays: [0, 3], weekStart: 1 }),
    'Every 2 weeks on Wed, Sun',
  ],
  [repeating('monthly', { nthWeekday: { nth: -1, weekday: 5 } }), 'Monthly on the last Friday'],
  [repeating('monthly', { nthWeekday: { nth: 2, weekday: 2 } }), 'Monthly on the second Tuesday'],
  [repeating('monthly', { monthDay: 31 }), 'Monthly on the last day'],
  [repeating('monthly', { interval: 12, monthDay: 29 }), 'Yearly on 29 January'],
])('%j reads as "%s" and passes through the editor unchanged', (rule, words) => {
  const start = '2027-01-29';
  expect(describeRecurrence(rule, start, 1)).toBe(words);
  expect(readRepeatDraft(toRepeatDraft(rule, start), start, 1)).toEqual({ rule, errors: {} });
});

test('the editor names what is wrong', () => {
  const read = (changes) =>
    readRepeatDraft(
      { ...toRepeatDraft(repeating('daily'), '2027-01-08'), ...changes },
      '2027-01-08',
      1,
    );
  expect(read({ interval: '366' })).toEqual({
    rule: null,
    errors: { interval: 'Enter a whole number from 1 to 365.' },
  });
  expect(read({ unit: 'week', weekdays: [] }).errors).toEqual({
    weekdays: 'Choose at least one day.',
  });
  expect(read({ ends: 'until', until: '2027-01-07' }).errors).toEqual({
    until: 'The repeat ends before its first date.',
  });
});

test('a rule taken from the start follows it, and a chosen one stays', () => {
  const moved = (rule) => followStart(rule, '2027-01-08', '2027-01-12');
  expect(moved(repeating('weekly', { weekdays: [5] })).weekdays).toEqual([2]);
  expect(moved(repeating('monthly', { monthDay: 8 })).monthDay).toBe(12);
  expect(moved(repeating('weekly', { weekdays: [1, 5] })).weekdays).toEqual([1, 5]);
  expect(moved(repeating('monthly', { monthDay: 1 })).monthDay).toBe(1);
});

test.each([
  [{ weekdays: [5, 1, 3] }, 'Mon, Wed, Fri'],
  [{ weekdays: [1] }, 'Weekly on Mon'],
  [{ weekdays: [1, 3], interval: 2 }, 'Every 2 weeks on Mon, Wed'],
  [{ weekdays: [5, 4, 3, 2, 1] }, 'Every weekday'],
  [{ weekdays: [0, 1, 2, 3, 4, 5, 6], count: 3 }, 'Daily, 3 times in all'],
])('a weekly habit with %j reads “%s”', (fields, text) => {
  expect(describeHabitSchedule(repeating('weekly', fields), '2027-01-08', 1)).toBe(text);
});
