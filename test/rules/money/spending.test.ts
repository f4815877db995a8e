import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { FIRST_CATEGORIES } from '@/rules/money/schema';
import {
  describeShare,
  monthlyAverage,
  sharesOf,
  spendingByCategory,
  spendingByDay,
  spendingTrend,
  trendMonths,
} from '@/rules/money/spending';
import { anExpense, recordsWith } from '../../support/builders';

function legend(expenses, categories = FIRST_CATEGORIES) {
  return spendingByCategory([expenses.map(anExpense)], recordsWith({ categories }).categories).map(
    (row) => `${row.category.name} ${row.amountMinor} ${describeShare(row)}`,
  );
}

test('thirds show as 34, 33 and 33', () => {
  expect(sharesOf([500, 500, 500])).toEqual([34, 33, 33]);
});

test('shares add up to 100, each within a point of the truth', () => {
  const sum = (numbers) => numbers.reduce((a, b) => a + b);
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }), { minLength: 1 }),
      (amounts) => {
        const shares = sharesOf([...amounts, 0]);
        expect(shares.pop()).toBe(0);
        expect(sum(shares)).toBe(100);
        shares.forEach((share, i) =>
          expect(Math.abs(share - (amounts[i] * 100) / sum(amounts))).toBeLessThan(1),
        );
      },
    ),
    { seed: 5 },
  );
});

test('the largest category comes first, and an unknown one counts as Other', () => {
  expect(
    legend([
      { amountMinor: 1 },
      { amountMinor: 5000, categoryId: 'gone' },
      { amountMinor: 5000, categoryId: 'other' },
    ]),
  ).toEqual(['Other 10000 100%', 'Food 1 <1%']);
});

test('a category with a limit shows before anything is spent', () => {
  expect(legend([], [{ ...FIRST_CATEGORIES[0], monthlyLimitMinor: 100 }])).toEqual(['Food 0 0%']);
});

test('days and their expenses run from the latest', () => {
  const [first, earlier, second] = [anExpense(), anExpense({ date: '2027-01-02' }), anExpense()];
  expect(spendingByDay([first, earlier, second])).toEqual([
    { day: '2027-01-08', amountMinor: 2500, expenses: [second, first] },
    { day: '2027-01-02', amountMinor: 1250, expenses: [earlier] },
  ]);
});

describe('the trend', () => {
  const records = recordsWith({
    expenses: [
      anExpense({ date: '2026-01-31', amountMinor: 9 }),
      anExpense({ date: '2026-10-01', amountMinor: 100 }),
      anExpense({ date: '2026-12-31', amountMinor: 500, categoryId: 'health' }),
      anExpense({ date: '2027-01-01', amountMinor: 7 }),
    ],
  });
  const trend = (categoryId) => spendingTrend(records, trendMonths('2027-01'), categoryId);
  const totals = (categoryId) => trend(categoryId).map(({ amountMinor }) => amountMinor);

  test('covers twelve months, for all categories or for one', () => {
    expect(totals()).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 100, 0, 500, 7]);
    expect(totals('food').slice(8)).toEqual([100, 0, 0, 7]);
  });

  test('averages the finished months since spending began', () => {
    expect(monthlyAverage(trend(), '2027-01')).toBe(200);
    expect(monthlyAverage(trend(), '2026-10')).toBeNull();
  });
});
