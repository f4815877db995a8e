import { version2Items } from '@/rules/migrations/version2Items';
import { repeating } from '@/rules/recurrence/schema';
import { finish } from '@/rules/steps';
import { anItem, recordsWith } from '@/test/support/builders';
import { edit, listed, remove } from '@/test/support/planner';

const recurrence = repeating('weekly', { weekdays: [1], count: 5 });
const row = (id, day, fields = {}) =>
  anItem({ id, title: 'Yoga', start: `2027-${day}T18:00`, ...fields });
const mark = (ownerId, slot) => ({ ownerId, slot, state: 'done', at: '2027-01-04T19:00' });

const items = [
  row('yoga', '01-04', { recurrence, exceptDays: ['2027-01-11', '2027-01-18', '2027-02-01'] }),
  row('moved', '01-17', { seriesId: 'yoga' }),
  row('noted', '01-18', { seriesId: 'yoga', notes: 'Mat' }),
  row('other', '01-09'),
];

test('a changed occurrence stands for its own day, or else the nearest that is free', () => {
  const { plannerItems } = finish(version2Items(items, []));
  expect(plannerItems.map(({ seriesId, seriesSlot }) => [seriesId, seriesSlot])).toEqual([
    ['yoga', undefined],
    ['yoga', '2027-01-11'],
    ['yoga', '2027-01-18'],
    [undefined, undefined],
  ]);
});

test('the agenda shows what it did, and only marks that it never showed go', () => {
  const shown = [mark('yoga', '2027-01-04'), mark('tablets', '2027-01-05T08:00')];
  const marks = [...shown, mark('yoga', '2027-01-05'), mark('yoga', '2027-02-01')];
  const rows = finish(version2Items(items, marks));
  expect(rows.occurrenceMarks).toEqual(shown);
  expect(listed(recordsWith(rows))).toEqual(
    listed(recordsWith({ plannerItems: items, occurrenceMarks: marks })),
  );
});

test('changed occurrences follow their series afterwards', () => {
  const records = recordsWith(finish(version2Items(items.slice(0, 3), [])));
  expect(listed(edit(records, 'yoga', '2027-01-04', 'all', { start: '2027-01-05T18:00' }))).toEqual(
    ['01-05T18:00 Yoga', '01-17T18:00 Yoga', '01-19T18:00 Yoga', '01-26T18:00 Yoga'],
  );
});

test('the dates of an imported event become one series, without those that had left it', () => {
  const updatedAt = '2027-01-02T10:00:00.000Z';
  const imported = [
    row('ics-a1-0', '01-29'),
    row('ics-a1-1', '02-26'),
    row('ics-a1-2', '03-31', { recurrence, updatedAt }),
    row('ics-a1-3', '04-30', { start: null, updatedAt }),
    row('ics-b2-0', '01-29'),
  ];
  const after = remove(
    recordsWith(finish(version2Items(imported, []))),
    'ics-a1-0',
    '2027-01-29',
    'all',
  );
  const ids = after.plannerItems.all().map(({ id }) => id);
  expect(ids.sort()).toEqual(['ics-a1-2', 'ics-a1-3', 'ics-b2-0']);
});
