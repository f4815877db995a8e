import fc from 'fast-check';
import { repeating } from '@/rules/recurrence/schema';
import { filterByQuery } from '@/rules/search/filter';
import { termsOf } from '@/rules/search/fold';
import { excerptOf, matchRanges } from '@/rules/search/marks';
import { cutAt } from '@/rules/textRanges';
import { aBill, aHabit, anExpense, anItem, aReminder, recordsWith } from '../support/builders';
import { aPressure, aReading } from '../support/healthBuilders';
import { oneOfEachKind, search } from '../support/searchable';

const textOf = ({ text }) => text;
const filter = (texts, query) =>
  filterByQuery(
    texts.map((text) => ({ text })),
    query,
    textOf,
  ).map(textOf);
const marked = (text, query) =>
  cutAt(text, matchRanges(text, termsOf(query)))
    .map((piece, index) => (index % 2 ? `[${piece}]` : piece))
    .join('');
const rowsFound = (records, query) => search(records, query).groups.flatMap(({ rows }) => rows);

test.each([
  ['Café crème', 'CREME cafe', '[Café] [crème]'],
  ['Cafe\u0301 au lait', 'café', '[Cafe\u0301] au lait'],
  ['Große Straße 4', 'strasse', 'Große [Straße] 4'],
  ['Łódź, Tromsø', 'lodz tromso', '[Łódź], [Tromsø]'],
  ['İstanbul ılık', 'istanbul ILIK', '[İstanbul] [ılık]'],
  ['ΟΔΟΣ Ερμού', 'οδός', '[ΟΔΟΣ] Ερμού'],
  ['Купить ёлку', 'ЕЛКУ', 'Купить [ёлку]'],
  ['给妈妈打电话', '电话', '给妈妈打[电话]'],
  ['치과 예약', '예약', '치과 [예약]'],
  ['مَوْعِد الطبيب', 'موعد', '[مَوْعِد] الطبيب'],
  ['दवा लेना', 'दवा', '[दवा] लेना'],
  ['🎂 Mum’s cake', "mum's 🎂", '[🎂] [Mum’s] cake'],
  ['Learn C++ (again)', 'c++ (again', 'Learn [C++] ([again])'],
  ['Wi-Fi code', 'wifi', '[Wi-Fi] code'],
  ['WiFi code', 'wi-fi', '[WiFi] code'],
  ['Follow up', 'follow-up', '[Follow up]'],
  ['Vitamin B-12', 'b12', 'Vitamin [B-12]'],
  ['Deposit $1,200.00', '1200', 'Deposit $[1,200].00'],
  ['Current rent', 'rent', 'Current [rent]'],
])('“%s” is found by “%s”', (text, query, marks) => {
  expect(filter([text, 'Something else'], query)).toEqual([text]);
  expect(marked(text, query)).toBe(marks);
});

describe('typos', () => {
  const texts = ['Dentist bill', 'Gym', 'Book train tickets', 'Tax 2026', '给妈妈打电话'];

  test.each(['dentsit', 'dntist', 'denttist', 'fentist', 'edntist', 'dnet', 'bill dentust'])(
    '“%s” is forgiven',
    (query) => expect(filter(texts, query)).toEqual(['Dentist bill']),
  );

  test('in a short word, and in a script without spaces', () => {
    expect(filter(texts, 'gmy')).toEqual(['Gym']);
    expect(filter(texts, '打电活')).toEqual(['给妈妈打电话']);
  });

  test.each(['dnetsit', 'bokk trian', '2027', 'gx'])('“%s” is not', (query) => {
    expect(filter(texts, query)).toEqual([]);
  });

  test('only when nothing, of any kind, matches as typed', () => {
    const records = recordsWith({
      plannerItems: [anItem({ title: 'Launch' })],
      expenses: [anExpense()],
    });
    expect(search(records, 'lunch')).toMatchObject({
      near: false,
      groups: [{ kind: 'expenses' }],
    });
    expect(search(records, 'launhc')).toMatchObject({
      near: true,
      groups: [{ kind: 'plannerItems' }],
    });
  });

  test('any one slip in any word is forgiven', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-e]{5,10}$/),
        fc.nat(),
        fc.constantFrom(...'abz'),
        (word, place, letter) => {
          const i = place % word.length;
          const [head, here, next, tail] = [
            word.slice(0, i),
            word[i],
            word[i + 1] ?? '',
            word.slice(i + 2),
          ];
          for (const slip of [next, letter + next, letter + here + next, next + here])
            expect(filter([`my ${word}`], head + slip + tail)).toHaveLength(1);
        },
      ),
      { seed: 8, numRuns: 500 },
    );
  });
});

test('any text finds itself, and marks never change a text', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(anyText, anyText, (first, second) => {
      const text = `${first} ${second}`;
      expect(filter(['\0', text], `${second} ${first}`)).toContain(text);
      expect(cutAt(text, matchRanges(text, termsOf(second))).join('')).toBe(text);
    }),
    { seed: 8, numRuns: 500 },
  );
});

test('every kind of record is searched', () => {
  const { groups } = search(oneOfEachKind(), 'zinc');
  expect(
    groups
      .map(({ kind }) => kind)
      .sort()
      .join(' '),
  ).toBe('bills documents expenses habits labSummaries notes plannerItems reminders');
});

test('an empty query is no search', () => {
  expect(search(oneOfEachKind(), ' - ')).toBeNull();
});

test('items to come are listed soonest first, and then past ones, latest first', () => {
  const days = ['2027-01-08', '2027-01-20', '2027-06-01', '2027-01-02', '2019-03-04'];
  const plannerItems = [...days].sort().map((day) => anItem({ start: `${day}T10:00` }));
  expect(
    rowsFound(recordsWith({ plannerItems }), 'parcel').map(({ start }) => start.slice(0, 10)),
  ).toEqual(days);
});

test('an expense is found by its amount, and by its category’s present name', () => {
  const records = recordsWith({ expenses: [anExpense(), anExpense({ amountMinor: 5012 })] });
  expect(rowsFound(records, '12,50')).toMatchObject([{ amountMinor: 1250 }]);
  expect(rowsFound(records, '$12.50')).toMatchObject([{ amountMinor: 1250 }]);
  expect(rowsFound(records, 'food')).toHaveLength(2);
  const categories = records.categories.put([{ ...records.categories.get('food'), name: 'Meals' }]);
  expect(rowsFound({ ...records, categories }, 'food')).toEqual([]);
  expect(rowsFound({ ...records, categories }, 'meals')).toHaveLength(2);
});

test('a bill is found by the amount on a bank statement', () => {
  const records = recordsWith({ bills: [aBill(), aBill({ name: 'Gym', amountMinor: 2450 })] });
  expect(rowsFound(records, '24,50')).toMatchObject([{ name: 'Gym' }]);
});

test.each(['1,200', '$1,200.00', '1.200,00', '1200'])(
  '“%s” finds a bill of 1,200.00 alone',
  (query) => {
    const bills = [aBill({ amountMinor: 120000 }), aBill({ amountMinor: 1200 })];
    expect(rowsFound(recordsWith({ bills }), query)).toEqual([bills[0]]);
    expect(rowsFound(recordsWith({ bills }), '12.00')).toEqual([bills[1]]);
  },
);

test('a reading is found by its name, its figure and its context', () => {
  const vitals = [aPressure(140, 90, { context: 'Felt dizzy' }), aReading('weight', 72.5, 'kg')];
  const found = (query) => rowsFound(recordsWith({ vitals }), query);
  for (const query of ['pressure', 'bp', '140/90', '140 / 90', 'dizzy'])
    expect(found(query)).toEqual([vitals[0]]);
  for (const query of ['weight', '72.5', '72,5 kg']) expect(found(query)).toEqual([vitals[1]]);
});

test('a medicine is found by its former title', () => {
  const reminders = [
    aReminder({ pastTitles: [{ title: 'Zestril', lastSlot: '2027-01-08T17:00' }] }),
  ];
  expect(rowsFound(recordsWith({ reminders }), 'zestril')).toEqual(reminders);
});

test('an excerpt shows the passage that the title does not', () => {
  const body = `First line\n${'filler '.repeat(50)}the cumin goes in last`;
  expect(excerptOf('Soup', body, ['soup', 'cumin'])).toBe('…filler filler the cumin goes in last');
  expect(excerptOf('Soup', body, ['soup'])).toBeUndefined();
});

test('coming plans lead, soonest first, even when a long past one matches', () => {
  const records = recordsWith({
    plannerItems: [
      anItem({ title: 'Trip last summer', start: '2026-07-01T09:00', end: '2026-07-31T18:00' }),
      anItem({ title: 'Trip in May', start: '2027-05-01T09:00' }),
      anItem({ title: 'Trip in February', start: '2027-02-01T09:00' }),
    ],
  });
  const [{ rows }] = search(records, 'trip').groups;
  expect(rows.map(({ title }) => title)).toEqual([
    'Trip in February',
    'Trip in May',
    'Trip last summer',
  ]);
});

test('a repeat that has ended is listed with the past', () => {
  const course = (title, until) =>
    anItem({ title, start: '2026-03-02T18:00', recurrence: repeating('weekly', { until }) });
  const plannerItems = [
    course('Swim course', '2026-06-01'),
    course('Swim club', undefined),
    anItem({ title: 'Swim gala', start: '2027-02-01T09:00' }),
  ];
  expect(rowsFound(recordsWith({ plannerItems }), 'swim').map(({ title }) => title)).toEqual([
    'Swim club',
    'Swim gala',
    'Swim course',
  ]);
});

test('the index of words finds what reading every record finds', () => {
  const anyText = (maxLength) =>
    fc.string({
      unit: fc.constantFrom(...'aabbcé12 -.,电话'),
      minLength: 1,
      maxLength,
      size: 'max',
    });
  fc.assert(
    fc.property(fc.array(anyText(20), { maxLength: 30 }), anyText(7), (texts, query) => {
      fc.pre(termsOf(query).length > 0);
      const records = recordsWith({ habits: texts.map((name) => aHabit({ name })) });
      const names = rowsFound(records, query).map(({ name }) => name);
      expect(names.sort()).toEqual(filter(texts, query).sort());
    }),
    { seed: 8, numRuns: 1000 },
  );
});

test('a pasted paragraph finds its record among long ones, even with a typo', () => {
  const paragraph = Array.from({ length: 300 }, (_, i) => `word${i}end`).join(' ');
  const plannerItems = ['Before', 'Wanted', 'After'].map((title) =>
    anItem({ title, notes: `${title} ${paragraph} `.repeat(4) }),
  );
  const records = recordsWith({ plannerItems });
  expect(rowsFound(records, paragraph)).toHaveLength(3);
  expect(rowsFound(records, `${paragraph} wnated`)).toEqual([plannerItems[1]]);
  expect(rowsFound(records, `${paragraph} wnated missing`)).toEqual([]);
});

test('an excerpt finds its match at any depth of a long text, and keeps to that line', () => {
  for (let depth = 1980; depth < 2170; depth++) {
    const body = `${'é'.repeat(depth)}\nAdd the Crème fraîche\n${'more '.repeat(500)}`;
    expect(excerptOf('Soup', body, ['creme fraiche'])).toBe('Add the Crème fraîche');
  }
});
