import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { transactionsByDay } from '@/rules/money/ledger';
import { FIRST_CATEGORIES } from '@/rules/money/schema';
import {
  describeShare,
  monthlyAverage,
  sharesOf,
  spendingByCategory,
  spendingTrend,
  trendMonths,
} from '@/rules/money/spending';
import { anExpense, recordsWith } from '../../support/builders';

const ledgerOf = (expenses) => ({ expenses, refunds: [], incomes: [] });

function legend(expenses, categories = FIRST_CATEGORIES) {
  return spendingByCategory(
    [ledgerOf(expenses.map(anExpense))],
    recordsWith({ categories }).categories,
    (category) => category.monthlyLimitMinor,
  ).map((row) => `${row.category.name} ${row.amountMinor} ${describeShare(row)}`);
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
  expect(transactionsByDay(ledgerOf([first, earlier, second]))).toMatchObject([
    { day: '2027-01-08', spentMinor: 2500, transactions: [second, first] },
    { day: '2027-01-02', spentMinor: 1250, transactions: [earlier] },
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
  const trend = (categoryId) => spendingTrend(records, trendMonths(records, '2027-01'), categoryId);
  const totals = (categoryId) => trend(categoryId).map(({ amountMinor }) => amountMinor);

  test('covers twelve months, for all categories or for one', () => {
    expect(totals()).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 100, 0, 500, 7]);
    expect(totals('food').slice(8)).toEqual([100, 0, 0, 7]);
  });

  test('averages every finished month once spending has begun, empty ones too', () => {
    expect(monthlyAverage(trend(), '2027-01')).toBe(55);
    expect(monthlyAverage(trend('health'), '2027-01')).toBe(45);
    expect(monthlyAverage(trend(), '2026-02')).toBeNull();
  });

  test('lists no month from before the first expense', () => {
    expect(trendMonths(records, '2026-03')).toEqual(['2026-01', '2026-02', '2026-03']);
    expect(trendMonths(records, '2025-12')).toEqual([]);
    expect(trendMonths(recordsWith({}), '2027-01')).toEqual([]);
  });
});
