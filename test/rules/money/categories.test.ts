import * as v from 'valibot';
import {
  deleteCategory,
  moveCategory,
  orderedCategories,
  saveCategory,
} from '@/rules/money/categories';
import { categoryDraftSchema } from '@/rules/money/drafts';
import { suggestCategory } from '@/rules/money/expenses';
import { FIRST_CATEGORIES } from '@/rules/money/schema';
import { aBill, anExpense, contextAt, recordsWith } from '../../support/builders';

const names = (records) => orderedCategories(records.categories).map(({ name }) => name);

test('deleting a category moves its expenses and bills to Other', () => {
  const expenses = [
    anExpense({ date: '2020-05-05' }),
    anExpense(),
    anExpense({ categoryId: 'health' }),
  ];
  const records = deleteCategory(
    recordsWith({ expenses, bills: [aBill({ categoryId: 'food' })] }),
    'food',
  );
  expect(names(records)).not.toContain('Food');
  expect(records.expenses.all().map(({ categoryId }) => categoryId)).toEqual([
    'other',
    'other',
    'health',
  ]);
  expect(records.bills.all()[0].categoryId).toBe('other');
});

test('Other cannot be deleted, even when renamed', () => {
  const records = saveCategory(
    recordsWith(),
    { name: 'Sundries', color: '#000000' },
    'other',
    contextAt(),
  );
  expect(() => deleteCategory(records, 'other')).toThrow('Sundries cannot be deleted.');
});

test('records that lack Other get it back', () => {
  const records = deleteCategory(recordsWith({ categories: [FIRST_CATEGORIES[0]] }), 'food');
  expect(records.categories.all().map(({ id }) => id)).toEqual(['other']);
});

test('a new category goes last, and moves one place at a time', () => {
  const records = saveCategory(
    recordsWith(),
    { name: 'Pets', color: '#000000' },
    undefined,
    contextAt(),
  );
  const { id } = orderedCategories(records.categories).at(-1);
  expect(names(moveCategory(records, id, -1)).slice(-3)).toEqual(['Shopping', 'Pets', 'Other']);
  expect(moveCategory(records, id, 1)).toBe(records);
  expect(moveCategory(records, 'food', -1)).toBe(records);
});

test('the form refuses a name in use, and an emptied limit is removed', () => {
  const schema = categoryDraftSchema(FIRST_CATEGORIES.slice(1), {
    currencySymbol: '$',
    decimalMark: '.',
  });
  const draft = { name: 'Food', color: '#000000', icon: 'tag', monthlyLimitMinor: ' ' };
  expect(() => v.parse(schema, { ...draft, name: ' HEALTH ' })).toThrow(
    'Another category has this name.',
  );
  const limited = recordsWith({ categories: [{ ...FIRST_CATEGORIES[0], monthlyLimitMinor: 100 }] });
  const records = saveCategory(limited, v.parse(schema, draft), 'food', contextAt());
  expect(records.categories.get('food').monthlyLimitMinor).toBeUndefined();
});

test.each([
  [' day  TICKET', 'transport'],
  ['housing', 'housing'],
  ['Day', undefined],
  ['', undefined],
])('the note "%s" suggests %s', (note, categoryId) => {
  const expenses = [
    anExpense({ note: 'Day ticket', categoryId: 'transport', date: '2024-03-09' }),
    anExpense({ note: 'Day ticket', date: '2024-03-01' }),
    anExpense({ note: 'Day ticket', date: '2023-12-31' }),
    anExpense({ note: '' }),
  ];
  expect(suggestCategory(recordsWith({ expenses }), note)).toBe(categoryId);
});
