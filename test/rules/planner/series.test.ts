import fc from 'fast-check';
import { itemSlots } from '@/rules/planner/occurrences';
import { editScopes, slotToEdit } from '@/rules/planner/scope';
import { repeating } from '@/rules/recurrence/schema';
import { addDays, FIRST_DAY, LAST_DAY } from '@/rules/time/days';
import {
  anyDay,
  anyRule,
  draftOf,
  edit,
  holds,
  listed,
  remove,
  tick,
} from '@/test/support/planner';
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

  test('counts a new number of times from the edited occurrence', () => {
    const recurrence = { ...FOUR_MONDAYS, count: 3 };
    expect(listed(edit(course(), 'yoga', '2027-01-25', 'following', { recurrence }))).toHaveLength(
      6,
    );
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
    const records = edit(tick(course(), 'yoga', '2027-01-04'), 'yoga', '2027-01-11', 'one', {});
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
  const item = yoga({ recurrence });
  expect(editScopes(item, '2027-01-11', draftOf(item, '2027-01-11', changes)).join(' ')).toBe(
    scopes,
  );
});

test('without a valid occurrence the editor opens the next, or else the last', () => {
  expect(slotToEdit(yoga(), '2027-01-05', '2027-01-08')).toBe('2027-01-11');
  expect(slotToEdit(yoga(), undefined, '2027-06-01')).toBe('2027-01-25');
});

describe('for any repeat', () => {
  const anyCourse = fc.tuple(anyRule, anyDay, fc.nat(), fc.nat()).map(([recurrence, day, a, b]) => {
    const item = { ...yoga({ recurrence }), start: `${day}T18:00` };
    const slots = itemSlots(item, FIRST_DAY, LAST_DAY);
    const records = tick(recordsWith({ plannerItems: [item] }), 'yoga', slots[a % slots.length]);
    return { item, records, slot: slots[b % slots.length], index: b % slots.length };
  });

  test('a change of notes moves nothing, whatever its scope', () => {
    holds(
      fc.property(
        anyCourse,
        fc.constantFrom('one', 'following', 'all'),
        ({ records, slot }, scope) => {
          expect(listed(edit(records, 'yoga', slot, scope, { notes: 'Mat' }))).toEqual(
            listed(records),
          );
        },
      ),
    );
  });

  test('a move lands where it was put, and keeps the number of times', () => {
    holds(
      fc.property(anyCourse, fc.integer({ min: -20, max: 20 }), ({ item, records, slot }, days) => {
        const start = `${addDays(slot, days)}T07:15`;
        for (const scope of editScopes(item, slot, draftOf(item, slot, { start }))) {
          const after = listed(edit(records, 'yoga', slot, scope, { start }));
          expect(after).toContainEqual(expect.stringContaining(start.slice(5)));
          expect(after).toHaveLength(item.recurrence.count);
        }
      }),
      400,
    );
  });

  test('a deletion takes exactly what is in scope', () => {
    holds(
      fc.property(anyCourse, ({ records, slot, index }) => {
        const before = listed(records);
        expect(listed(remove(records, 'yoga', slot, 'one'))).toEqual(
          before.filter((_, i) => i !== index),
        );
        expect(listed(remove(records, 'yoga', slot, 'following'))).toEqual(before.slice(0, index));
      }),
    );
  });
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
