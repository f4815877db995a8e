import * as v from 'valibot';
import { agendaBetween } from '@/rules/agenda/agenda';
import {
  blankItemDraft,
  itemDraftSchema,
  itemFieldsOf,
  toItemDraft,
  withStart,
} from '@/rules/planner/draft';
import { missedTasks, moveItemToDay } from '@/rules/planner/missed';
import { describeOffset, findZones, zoneChoices } from '@/rules/planner/zoneChoices';
import { repeating } from '@/rules/recurrence/schema';
import { listed, tick } from '@/test/support/planner';
import { anItem, at, recordsWith } from '../../support/builders';

const recordsOf = (fields) =>
  recordsWith({ plannerItems: [anItem({ id: 'a', title: 'A', ...fields })] });
const daysOf = (fields) => [
  ...agendaBetween(recordsOf(fields), '2027-01-01', '2027-01-31', at()).keys(),
];

describe('the form', () => {
  const draft = { ...blankItemDraft('event', '2027-01-09T10:00'), title: 'Brunch' };
  const problems = (changes) =>
    v.flatten(v.safeParse(itemDraftSchema, { ...draft, ...changes }).issues ?? []).nested;

  test.each(['2027-01-09T09:00', '2027-01-09T10:00'])('refuses an end at %s', (end) => {
    expect(problems({ end })).toEqual({ end: ['The end must be after the start.'] });
  });

  test('accepts an end on a later day, and ignores times that it hides', () => {
    expect(problems({ end: '2027-01-10T09:00' })).toBeUndefined();
    expect(problems({ end: '2027-01-09T09:00', allDay: true })).toBeUndefined();
    expect(problems({ end: '2027-01-08T11:00', allDay: true })).toHaveProperty('end');
  });

  test('keeps the length when the start moves', () => {
    expect(withStart(draft, '2027-01-11T23:30').end).toBe('2027-01-12T00:30');
  });

  test('saves an all-day item without its zone, and with notice in whole days', () => {
    const fields = itemFieldsOf({
      ...draft,
      allDay: true,
      end: '2027-01-11T11:00',
      zone: 'Asia/Tokyo',
      alerts: [1440, 10, 0],
    });
    expect(fields).toMatchObject({
      start: '2027-01-09T00:00',
      end: '2027-01-11T23:59',
      zone: undefined,
      alerts: [0, 1440],
    });
    expect(itemFieldsOf(toItemDraft(anItem(fields), '2027-01-09'))).toEqual(fields);
  });
});

describe('on the agenda', () => {
  test('an item shows on each day that it touches, but not on one that begins as it ends', () => {
    expect(daysOf({ start: '2027-01-08T22:00', end: '2027-01-09T06:00' })).toHaveLength(2);
    expect(daysOf({ start: '2027-01-08T22:00', end: '2027-01-09T00:00' })).toEqual(['2027-01-08']);
    expect(daysOf({ start: '2026-09-01T09:00', end: '2027-01-03T09:00' })).toHaveLength(3);
  });

  test('weekly at 15:00 in Berlin shows in New York at 09:00, then at 10:00', () => {
    const records = recordsOf({
      start: '2027-03-10T15:00',
      zone: 'Europe/Berlin',
      recurrence: repeating('weekly', { count: 2 }),
    });
    expect(listed(records, { zone: 'America/New_York' })).toEqual([
      '03-10T09:00 A',
      '03-17T10:00 A',
    ]);
  });

  test('an item that is not pinned keeps its clock time in any zone', () => {
    expect(listed(recordsOf({}), { zone: 'Pacific/Auckland' })).toEqual(['01-08T17:30 A']);
  });

  test('a pinned item never ends before it starts when the clocks go back', () => {
    const records = recordsOf({ start: '2027-10-31T00:45', end: '2027-10-31T01:15', zone: 'UTC' });
    expect(
      agendaBetween(records, '2027-10-31', '2027-10-31', at()).get('2027-10-31'),
    ).toMatchObject([{ start: '2027-10-31T02:45', end: '2027-10-31T03:15' }]);
  });
});

describe('overdue', () => {
  const missed = (records, now = at()) => missedTasks(records, now).map(({ start }) => start);
  const daily = { start: '2026-12-18T08:00', recurrence: repeating('daily') };

  test('a task is overdue once its last day is over, and an event never is', () => {
    expect(missed(recordsOf({ start: '2027-01-07T22:00' }))).toHaveLength(1);
    expect(missed(recordsOf({ start: '2027-01-07T22:00', end: '2027-01-08T01:00' }))).toEqual([]);
    expect(missed(recordsOf({ start: '2027-01-07T22:00', type: 'event' }))).toEqual([]);
  });

  test('an ignored repeat is one row, and none from before it was created', () => {
    expect(missed(recordsOf(daily))).toEqual(['2027-01-07T08:00']);
    expect(missed(recordsOf({ ...daily, createdAt: '2027-01-07T12:00:00.000Z' }))).toEqual([]);
    expect(missed(recordsOf({ ...daily, exceptDays: ['2027-01-07'] }))).toEqual([]);
  });

  test('a ticked row stays until the day ends', () => {
    const records = tick(recordsOf({ start: '2027-01-05T09:00' }), 'a', '2027-01-05');
    expect(missed(records)).toHaveLength(1);
    expect(missed(records, at('2027-01-09T00:00'))).toEqual([]);
  });

  test('a pinned task goes by the day on which it shows here', () => {
    const ahead = recordsOf({ start: '2027-01-08T06:00', zone: 'Pacific/Auckland' });
    expect(missed(ahead)).toEqual(['2027-01-07T18:00']);
    expect(listed(moveItemToDay(ahead, 'a', '2027-01-08', at()))).toEqual(['01-08T18:00 A']);
    const behind = recordsOf({ ...daily, start: '2026-12-18T20:00', zone: 'America/Los_Angeles' });
    expect(missed(behind)).toEqual(['2027-01-07T05:00']);
  });
});

describe('time zones', () => {
  test.each([
    ['new york', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['mumbai', 'Asia/Kolkata'],
    ['india', 'Asia/Kolkata'],
    ['nepal', 'Asia/Kathmandu'],
    ['Europe/Paris', 'Europe/Paris'],
  ])('"%s" finds %s first', (query, zone) => {
    expect(findZones(zoneChoices([]), query)[0].zone).toBe(zone);
  });

  test('offsets are those of the date', () => {
    expect(describeOffset('America/St_Johns', at().instant)).toBe('UTC−3:30');
    expect(describeOffset('Europe/Berlin', at('2027-07-01T12:00').instant)).toBe('UTC+2');
  });
});
