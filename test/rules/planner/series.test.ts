import fc from 'fast-check';
import { fallsOn } from '@/rules/planner/occurrences';
import { editScopes, openToEdit, slotToEdit } from '@/rules/planner/scope';
import { repeating } from '@/rules/recurrence/schema';
import { addDays, eachDay, weekdayOf } from '@/rules/time/days';
import { edit, filledIn, holds, listed, open, remove, tick } from '@/test/support/planner';
import { anItem, recordsWith } from '../../support/builders';

const FOUR_MONDAYS = repeating('weekly', { weekdays: [1], count: 4 });
const yoga = (fields = {}) =>
  anItem({
    id: 'yoga',
    title: 'Yoga',
    start: '2027-01-04T18:00',
    recurrence: FOUR_MONDAYS,
    ...fields,
  });
const course = (fields = {}) => recordsWith({ plannerItems: [yoga(fields)] });
const idOn = (records, day) => records.plannerItems.all().find((row) => fallsOn(row, day)).id;

test('ticking one occurrence leaves the others open', () => {
  expect(listed(tick(course(), 'yoga', '2027-01-11'))).toEqual([
    '01-04T18:00 Yoga',
    '01-11T18:00 Yoga done',
    '01-18T18:00 Yoga',
    '01-25T18:00 Yoga',
  ]);
});

describe('this one', () => {
  test('moves with its tick, and adds no time to the count', () => {
    const ticked = tick(course(), 'yoga', '2027-01-11');
    const after = edit(ticked, 'yoga', '2027-01-11', 'one', { start: '2027-01-12T07:00' });
    expect(listed(after)).toEqual([
      '01-04T18:00 Yoga',
      '01-12T07:00 Yoga done',
      '01-18T18:00 Yoga',
      '01-25T18:00 Yoga',
    ]);
    expect(after.occurrenceMarks.size).toBe(0);
  });

  test('with only a note of its own, moves with the series and stays skipped', () => {
    let records = tick(course(), 'yoga', '2027-01-11', 'skipped');
    records = edit(records, 'yoga', '2027-01-11', 'one', { notes: 'Mat' });
    const after = edit(records, 'yoga', '2027-01-04', 'all', { start: '2027-01-05T19:00' });
    expect(listed(after)).toEqual([
      '01-05T19:00 Yoga',
      '01-12T19:00 Yoga skipped',
      '01-19T19:00 Yoga',
      '01-26T19:00 Yoga',
    ]);
    expect(after.plannerItems.get(idOn(after, '2027-01-12')).notes).toBe('Mat');
  });

  test('can be skipped and opened again after it was changed', () => {
    const records = edit(course(), 'yoga', '2027-01-04', 'one', { notes: 'Mat' });
    const id = idOn(records, '2027-01-04');
    const skipped = tick(records, id, '2027-01-04', 'skipped');
    expect(listed(skipped)[0]).toBe('01-04T18:00 Yoga skipped');
    expect(listed(tick(skipped, id, '2027-01-04', 'open'))).toEqual(listed(records));
  });

  test('keeps its own length when the series changes its time', () => {
    let records = course({ end: '2027-01-04T19:00' });
    records = edit(records, 'yoga', '2027-01-11', 'one', { end: '2027-01-11T20:00' });
    const after = edit(records, 'yoga', '2027-01-04', 'all', { start: '2027-01-04T07:00' });
    expect(after.plannerItems.get(idOn(after, '2027-01-11'))).toMatchObject({
      start: '2027-01-11T07:00',
      end: '2027-01-11T09:00',
    });
  });

  test('still has its repeat when no other occurrence is left', () => {
    const records = course({ exceptDays: ['2027-01-04', '2027-01-11', '2027-01-25'] });
    const after = edit(records, 'yoga', '2027-01-18', 'one', { notes: 'Mat' });
    expect(openToEdit(after, { id: 'yoga' }, '2027-01-08').draft).toMatchObject({
      notes: 'Mat',
      recurrence: FOUR_MONDAYS,
    });
  });

  test('leaves the series when it loses its date', () => {
    const records = edit(course(), 'yoga', '2027-01-11', 'one', { dated: false });
    expect(remove(records, 'yoga', '2027-01-04', 'all').plannerItems.all()).toMatchObject([
      { title: 'Yoga', start: null },
    ]);
  });

  test('once deleted, cannot be ticked from an old alert', () => {
    const after = remove(course(), 'yoga', '2027-01-11', 'one');
    expect(listed(after)).toHaveLength(3);
    expect(tick(after, 'yoga', '2027-01-11')).toBe(after);
  });

  test('deleting the only one left deletes the item', () => {
    const records = course({ exceptDays: ['2027-01-04', '2027-01-11', '2027-01-25'] });
    expect(remove(records, 'yoga', '2027-01-18', 'one').plannerItems.size).toBe(0);
  });
});

describe('this and following', () => {
  test('shares the count out, and keeps ticks and deletions on both sides', () => {
    let records = course({ exceptDays: ['2027-01-18'] });
    records = tick(tick(records, 'yoga', '2027-01-04'), 'yoga', '2027-01-25');
    const after = edit(records, 'yoga', '2027-01-11', 'following', { start: '2027-01-13T19:00' });
    expect(listed(after)).toEqual([
      '01-04T18:00 Yoga done',
      '01-13T19:00 Yoga',
      '01-27T19:00 Yoga done',
    ]);
  });

  test('takes a new number of times as that of the whole series', () => {
    const recurrence = { ...FOUR_MONDAYS, count: 6 };
    const records = course({ recurrence: { ...FOUR_MONDAYS, count: 5 } });
    const after = edit(records, 'yoga', '2027-01-18', 'following', { recurrence });
    expect(listed(after)).toHaveLength(6);
    expect(open(after, 'yoga', '2027-01-04').draft.recurrence).toEqual(recurrence);
  });

  test('leaves the ticks on their days when moved a week on, over ticked days', () => {
    const records = tick(tick(course(), 'yoga', '2027-01-11'), 'yoga', '2027-01-18');
    const after = edit(records, 'yoga', '2027-01-11', 'following', { start: '2027-01-18T18:00' });
    expect(listed(after)).toEqual([
      '01-04T18:00 Yoga',
      '01-11T18:00 Yoga done',
      '01-18T18:00 Yoga done',
      '01-25T18:00 Yoga',
      '02-01T18:00 Yoga',
    ]);
  });

  test('deletes later occurrences that were changed by themselves, and keeps earlier ones', () => {
    let records = edit(course(), 'yoga', '2027-01-04', 'one', { title: 'First' });
    records = edit(records, 'yoga', '2027-01-25', 'one', { title: 'Last' });
    expect(listed(remove(records, 'yoga', '2027-01-18', 'following'))).toEqual([
      '01-04T18:00 First',
      '01-11T18:00 Yoga',
    ]);
  });

  test('splits a pinned repeat on its own dates', () => {
    const records = course({ start: '2027-01-04T06:00', zone: 'Pacific/Auckland' });
    expect(listed(edit(records, 'yoga', '2027-01-25', 'following', { title: 'Call' }))).toEqual([
      '01-03T18:00 Yoga',
      '01-10T18:00 Yoga',
      '01-17T18:00 Yoga',
      '01-24T18:00 Call',
    ]);
  });
});

describe('all', () => {
  test('moves every occurrence to the new weekday, with its tick', () => {
    const records = tick(course({ exceptDays: ['2027-01-11'] }), 'yoga', '2027-01-04');
    const after = edit(records, 'yoga', '2027-01-18', 'all', { start: '2027-01-17T09:00' });
    expect(listed(after)).toEqual([
      '01-03T09:00 Yoga done',
      '01-17T09:00 Yoga',
      '01-24T09:00 Yoga',
    ]);
  });

  test.each([
    [5, ['01-08T18:00 Yoga done', '01-21T07:00 Yoga', '01-29T18:00 Yoga']],
    [1, ['01-04T18:00 Yoga done', '01-21T07:00 Yoga', '01-25T18:00 Yoga']],
  ])('ticks, a deleted and a moved week follow to weekday %i under Repeat', (weekday, days) => {
    const on = (day) => ({ ...FOUR_MONDAYS, weekdays: [day] });
    let records = course({ start: '2027-01-06T18:00', recurrence: on(3) });
    records = remove(tick(records, 'yoga', '2027-01-06'), 'yoga', '2027-01-13', 'one');
    records = edit(records, 'yoga', '2027-01-20', 'one', { start: '2027-01-21T07:00' });
    const after = edit(records, 'yoga', '2027-01-27', 'all', { recurrence: on(weekday) });
    expect(listed(after)).toEqual(days);
  });

  test('moved onto a ticked day of a later time, takes that tick and doubles nothing', () => {
    let records = tick(course(), 'yoga', '2027-01-11');
    records = edit(records, 'yoga', '2027-01-11', 'following', { start: '2027-01-11T18:30' });
    const after = edit(records, 'yoga', '2027-01-04', 'all', { start: '2027-01-11T18:00' });
    expect(listed(after)).toEqual([
      '01-11T18:00 Yoga done',
      '01-18T18:30 Yoga',
      '01-25T18:30 Yoga',
      '02-01T18:30 Yoga',
    ]);
  });

  test('moved a day later, a repeat with an end date keeps its last occurrence', () => {
    const recurrence = repeating('weekly', { weekdays: [1], until: '2027-01-11' });
    const start = '2027-01-05T18:00';
    const after = edit(course({ recurrence }), 'yoga', '2027-01-04', 'all', { start });
    expect(listed(after)).toEqual(['01-05T18:00 Yoga', '01-12T18:00 Yoga']);
  });

  test.each(['2027-01-04', '2027-01-11', '2027-01-25'])('deletes every part, from %s', (day) => {
    let records = edit(course(), 'yoga', '2027-01-11', 'one', { notes: 'Mat' });
    records = edit(records, 'yoga', '2027-01-18', 'following', { title: 'Gym' });
    expect(remove(records, idOn(records, day), day, 'all').plannerItems.size).toBe(0);
  });

  test('a sparser repeat keeps the ticked days that it no longer has, and takes them back', () => {
    const records = tick(course(), 'yoga', '2027-01-11');
    const recurrence = { ...FOUR_MONDAYS, interval: 2, count: 2 };
    const sparse = edit(records, 'yoga', '2027-01-04', 'all', { recurrence });
    expect(listed(sparse)).toEqual(listed(records).slice(0, 3));
    const back = edit(sparse, 'yoga', '2027-01-04', 'all', { recurrence: FOUR_MONDAYS });
    expect(listed(back)).toEqual(listed(records));
  });

  test('an earlier end takes changed occurrences, and leaves ticked ones', () => {
    let records = edit(course(), 'yoga', '2027-01-18', 'one', { title: 'Outdoors' });
    records = tick(records, 'yoga', '2027-01-25');
    const recurrence = { ...FOUR_MONDAYS, count: 1 };
    expect(listed(edit(records, 'yoga', '2027-01-04', 'all', { recurrence }))).toEqual([
      '01-04T18:00 Yoga',
      '01-25T18:00 Yoga done',
    ]);
  });

  test.each([
    ['parts', repeating('daily', { count: 1 })],
    ['dates', null],
  ])('imported %s side by side share a new title, and keep their times apart', (_, recurrence) => {
    const morning = yoga({ id: 'early', seriesId: 'yoga', start: '2027-01-04T08:00', recurrence });
    const records = recordsWith({
      plannerItems: [yoga({ seriesId: 'yoga', recurrence }), morning],
    });
    const changes = { title: 'Gym', start: '2027-01-04T19:00' };
    const after = edit(records, 'yoga', '2027-01-04', 'all', changes);
    expect(listed(after)).toEqual(['01-04T08:00 Gym', '01-04T19:00 Gym']);
    expect(remove(after, 'early', '2027-01-04', 'all').plannerItems.size).toBe(0);
  });

  test('loses no month when edited from a short one', () => {
    const recurrence = repeating('monthly', { monthDay: 31, count: 3 });
    const records = course({ start: '2027-01-31T18:00', recurrence });
    const after = edit(records, 'yoga', '2027-02-28', 'all', { start: '2027-02-27T18:00' });
    expect(listed(after)).toEqual(['01-27T18:00 Yoga', '02-27T18:00 Yoga', '03-27T18:00 Yoga']);
  });

  test('keeps a new repeat in step with the edited occurrence', () => {
    const recurrence = repeating('weekly', { weekdays: [1], interval: 2, count: 2 });
    expect(listed(edit(course(), 'yoga', '2027-01-25', 'all', { recurrence }))).toEqual([
      '01-11T18:00 Yoga',
      '01-25T18:00 Yoga',
    ]);
  });

  test('renames a moved occurrence, but not one with a title of its own', () => {
    let records = edit(course(), 'yoga', '2027-01-04', 'one', { start: '2027-01-05T18:00' });
    records = edit(records, 'yoga', '2027-01-11', 'one', { title: 'Outdoors' });
    expect(listed(edit(records, 'yoga', '2027-01-18', 'all', { title: 'Gym' }))).toEqual([
      '01-05T18:00 Gym',
      '01-11T18:00 Outdoors',
      '01-18T18:00 Gym',
      '01-25T18:00 Gym',
    ]);
  });

  test('deletes ticks and changed occurrences too', () => {
    const records = edit(tick(course(), 'yoga', '2027-01-04'), 'yoga', '2027-01-11', 'one', {
      notes: 'Mat',
    });
    const after = remove(records, 'yoga', '2027-01-18', 'all');
    expect([after.plannerItems.size, after.occurrenceMarks.size]).toEqual([0, 0]);
  });

  test('a tick survives the repeat being taken off and put back', () => {
    const ticked = tick(course(), 'yoga', '2027-01-11');
    const once = edit(ticked, 'yoga', '2027-01-11', 'all', { recurrence: null });
    expect(listed(once)).toEqual(['01-11T18:00 Yoga done']);
    const recurrence = repeating('daily', { count: 2 });
    expect(listed(edit(once, 'yoga', '2027-01-11', 'all', { recurrence }))).toEqual([
      '01-11T18:00 Yoga done',
      '01-12T18:00 Yoga',
    ]);
  });

  test('an ending that leaves nothing is refused', () => {
    const records = course({ exceptDays: ['2027-01-04'] });
    const recurrence = { ...FOUR_MONDAYS, count: 1 };
    expect(() => edit(records, 'yoga', '2027-01-11', 'all', { recurrence })).toThrow('ends before');
  });
});

test.each([
  ['a new title', FOUR_MONDAYS, { title: 'Gym' }, 'one following all'],
  ['another weekday', FOUR_MONDAYS, { start: '2027-01-12T18:00' }, 'one following all'],
  ['a move past the one before', FOUR_MONDAYS, { start: '2027-01-03T18:00' }, 'one all'],
  ['another repeat', FOUR_MONDAYS, { recurrence: repeating('daily') }, 'following all'],
  ['a daily one put off a day', repeating('daily'), { start: '2027-01-12T18:00' }, 'one following'],
  [
    'a day outside the repeat',
    repeating('weekly', { weekdays: [1, 3] }),
    { start: '2027-01-12T18:00' },
    'one',
  ],
  [
    'the last put off beyond the end',
    repeating('weekly', { weekdays: [1], until: '2027-01-11' }),
    { start: '2027-01-12T18:00' },
    'one following all',
  ],
])('the choices after %s', (_, recurrence, changes, scopes) => {
  const opened = open(course({ recurrence }), 'yoga', '2027-01-11');
  expect(editScopes(opened, filledIn(opened, changes)).join(' ')).toBe(scopes);
});

test('without a valid occurrence the editor opens the next, or else the last', () => {
  expect(slotToEdit(yoga(), '2027-01-05', '2027-01-08')).toBe('2027-01-11');
  expect(slotToEdit(yoga(), undefined, '2027-06-01')).toBe('2027-01-25');
});

test('a series whose last occurrence is deleted leaves no ticks behind', () => {
  const records = recordsWith({
    plannerItems: [anItem({ id: 'walk', recurrence: repeating('daily', { count: 1 }) })],
    occurrenceMarks: [
      { ownerId: 'walk', slot: '2027-01-07', state: 'done', at: '2027-01-07T18:00' },
    ],
  });
  const { plannerItems, occurrenceMarks } = remove(records, 'walk', '2027-01-08', 'one');
  expect([plannerItems.size, occurrenceMarks.size]).toEqual([0, 0]);
});

test.each(['01-04', '01-17', '01-31'])(
  'a new weekday for all, chosen on %s, keeps the week by which the repeat was put off',
  (opened) => {
    const change = (records, day, scope, changes) =>
      edit(records, idOn(records, `2027-${day}`), `2027-${day}`, scope, changes);
    const dates = (records) => listed(records).map((line) => line.slice(0, 5));
    let records = change(course(), '01-18', 'following', { start: '2027-01-17T18:00' });
    records = change(records, '01-24', 'following', { start: '2027-01-31T18:00' });
    expect(dates(records)).toEqual(['01-04', '01-11', '01-17', '01-31']);
    records = change(records, opened, 'all', { recurrence: { ...FOUR_MONDAYS, weekdays: [3] } });
    expect(dates(records)).toEqual(['01-06', '01-13', '01-20', '02-03']);
  },
);

test('any new weekdays for all keep every gap made by putting the repeat off', () => {
  const anyWeekdays = (length) =>
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: length, maxLength: length });
  const anyChange = fc
    .integer({ min: 1, max: 3 })
    .chain((length) => fc.tuple(anyWeekdays(length), anyWeekdays(length)));
  const anyDelays = fc.array(fc.tuple(fc.integer({ min: 1, max: 7 }), fc.constantFrom(7, 14, 21)), {
    minLength: 1,
    maxLength: 3,
  });
  holds(
    fc.property(anyChange, anyDelays, fc.nat(7), ([was, weekdays], delays, opened) => {
      const recurrence = repeating('weekly', { weekdays: was, count: 8 });
      let records = course({ start: `${addDays('2027-01-31', was[0])}T18:00`, recurrence });
      const days = () => listed(records).map((line) => `2027-${line.slice(0, 5)}`);
      const change = (day, scope, changes) =>
        edit(records, idOn(records, day), day, scope, changes);
      const leftOut = (pattern) =>
        days().map(
          (day, i, all) =>
            eachDay(all[i - 1] ?? day, day)
              .slice(1, -1)
              .filter((each) => pattern.includes(weekdayOf(each))).length,
        );
      for (const [index, by] of delays) {
        const day = days()[index];
        records = change(day, 'following', { start: `${addDays(day, by)}T18:00` });
      }
      const gaps = leftOut(was);
      records = change(days()[opened], 'all', { recurrence: { ...recurrence, weekdays } });
      expect(leftOut(weekdays)).toEqual(gaps);
    }),
  );
});
