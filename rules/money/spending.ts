import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { addMonths, type Month } from '@/rules/time/days';
import { categoryOf, orderedCategories } from './categories';
import { type Ledger, monthLedger, totalOf, totalSpent } from './ledger';
import type { Category, Expense } from './schema';

export const TREND_MONTHS = 12;

export interface CategoryTotal {
  category: Category;
  /** Less its refunds, and so perhaps below zero. */
  amountMinor: number;
}

export interface CategorySpending extends CategoryTotal {
  /** Its share of the chart, in which a category below zero has none. */
  percent: number;
}

export interface MonthSpending {
  month: Month;
  amountMinor: number;
  byCategory: CategoryTotal[];
}

/** Whole percentages that add up to 100: the points left over go to the largest remainders. */
export function sharesOf(amounts: readonly number[]): number[] {
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  if (total === 0) return amounts.map(() => 0);
  const shares = amounts.map((amount) => ({
    percent: Math.floor((amount * 100) / total),
    remainder: (amount * 100) % total,
  }));
  const spare = shares.reduce((left, { percent }) => left - percent, 100);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of byRemainder.slice(0, spare)) share.percent++;
  return shares.map(({ percent }) => percent);
}

const expensesByCategoryId = memoize((expenses: readonly Expense[]) =>
  [...groupBy(expenses, ({ categoryId }) => categoryId)].map(([id, rows]) => ({
    id,
    amountMinor: totalSpent({ expenses: rows, refunds: [] }),
  })),
);

/** The categories that have an expense or a refund, and those to `keep`, in the user's order. */
function categoryTotals(
  ledgers: Ledger[],
  categories: Records['categories'],
  keep?: (category: Category) => boolean,
): CategoryTotal[] {
  const parts = ledgers.flatMap(({ expenses, refunds }) => [
    ...expensesByCategoryId(expenses),
    ...refunds.map((refund) => ({
      id: refund.categoryId,
      amountMinor: totalSpent({ expenses: [], refunds: [refund] }),
    })),
  ]);
  const totals = groupBy(parts, ({ id }) => categoryOf(categories, id).id);
  return orderedCategories(categories)
    .filter((category) => totals.has(category.id) || keep?.(category))
    .map((category) => ({ category, amountMinor: totalOf(totals.get(category.id) ?? []) }));
}

/** Largest first. `keep` names the categories to list even if nothing was spent on them. */
export function spendingByCategory(
  ledgers: Ledger[],
  categories: Records['categories'],
  keep?: (category: Category) => boolean,
): CategorySpending[] {
  const rows = categoryTotals(ledgers, categories, keep).sort(
    (a, b) => b.amountMinor - a.amountMinor,
  );
  const shares = sharesOf(rows.map(({ amountMinor }) => Math.max(amountMinor, 0)));
  return rows.map((row, i) => ({ ...row, percent: shares[i]! }));
}

/** What a chart draws: a category never draws below zero. */
export function drawnOf<Row extends CategoryTotal>(totals: readonly Row[]): Row[] {
  return totals.filter(({ amountMinor }) => amountMinor > 0);
}

/** The month of the first expense or refund. */
export function firstSpendingMonth({ expenses, refunds }: Records): Month | undefined {
  return [...expenses.months().slice(0, 1), ...refunds.months().slice(0, 1)].sort()[0];
}

/** The twelve months up to `last`, less those from before anything was spent. */
export function trendMonths(records: Records, last: Month): Month[] {
  const first = firstSpendingMonth(records);
  return Array.from({ length: TREND_MONTHS }, (_, i) =>
    addMonths(last, i + 1 - TREND_MONTHS),
  ).filter((month) => first && month >= first);
}

/** For one category, or for all. */
export function spendingTrend(
  records: Records,
  months: Month[],
  categoryId?: string,
): MonthSpending[] {
  return months.map((month) => {
    const byCategory = categoryTotals([monthLedger(records, month)], records.categories).filter(
      ({ category }) => !categoryId || category.id === categoryId,
    );
    return { month, amountMinor: totalOf(byCategory), byCategory };
  });
}

/** Of the finished months, empty ones included. */
export function monthlyAverage(trend: readonly MonthSpending[], thisMonth: Month): number | null {
  const finished = trend.filter(({ month }) => month < thisMonth);
  return finished.length > 0 ? Math.round(totalOf(finished) / finished.length) : null;
}

export function describeShare({
  amountMinor,
  percent,
}: Omit<CategorySpending, 'category'>): string {
  return percent === 0 && amountMinor > 0 ? '<1%' : `${percent}%`;
}
