import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { addMonths, compareText, type Day, type Month } from '@/rules/time/days';
import { categoryOf, orderedCategories } from './categories';
import type { Category, Expense } from './schema';

export const TREND_MONTHS = 12;

export interface CategorySpending {
  category: Category;
  amountMinor: number;
  percent: number;
}

interface DaySpending {
  day: Day;
  amountMinor: number;
  expenses: Expense[];
}

export interface MonthSpending {
  month: Month;
  amountMinor: number;
  byCategory: Omit<CategorySpending, 'percent'>[];
}

export function totalOf(rows: readonly { amountMinor: number }[]): number {
  return rows.reduce((total, { amountMinor }) => total + amountMinor, 0);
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

const totalsByCategoryId = memoize((expenses: readonly Expense[]) =>
  [...groupBy(expenses, ({ categoryId }) => categoryId)].map(([id, rows]) => ({
    id,
    amountMinor: totalOf(rows),
  })),
);

/** Every category, in the user's order. */
function categoryTotals(
  months: (readonly Expense[])[],
  categories: Records['categories'],
): MonthSpending['byCategory'] {
  const totals = groupBy(
    months.flatMap(totalsByCategoryId),
    ({ id }) => categoryOf(categories, id).id,
  );
  return orderedCategories(categories).map((category) => ({
    category,
    amountMinor: totalOf(totals.get(category.id) ?? []),
  }));
}

/** The categories with expenses in these months or a limit, and the chosen one, largest first. */
export function spendingByCategory(
  months: (readonly Expense[])[],
  categories: Records['categories'],
  chosenId: string | null = null,
): CategorySpending[] {
  const rows = categoryTotals(months, categories)
    .filter(
      ({ category, amountMinor }) =>
        amountMinor > 0 || category.monthlyLimitMinor || category.id === chosenId,
    )
    .sort((a, b) => b.amountMinor - a.amountMinor);
  const shares = sharesOf(rows.map(({ amountMinor }) => amountMinor));
  return rows.map((row, i) => ({ ...row, percent: shares[i]! }));
}

/** Other also holds the expenses whose category is gone. */
export function expensesIn(
  { id }: Category,
  expenses: readonly Expense[],
  categories: Records['categories'],
): Expense[] {
  return expenses.filter(({ categoryId }) => categoryOf(categories, categoryId).id === id);
}

/** The latest day first, and within a day the latest entry. */
export function spendingByDay(expenses: readonly Expense[]): DaySpending[] {
  return [...groupBy(expenses, ({ date }) => date)]
    .map(([day, rows]) => ({ day, amountMinor: totalOf(rows), expenses: rows.reverse() }))
    .sort((a, b) => compareText(b.day, a.day));
}

export function trendMonths(last: Month): Month[] {
  return Array.from({ length: TREND_MONTHS }, (_, i) => addMonths(last, i + 1 - TREND_MONTHS));
}

/** For one category, or for all. */
export function spendingTrend(
  records: Records,
  months: Month[],
  categoryId?: string,
): MonthSpending[] {
  return months.map((month) => {
    const byCategory = categoryTotals([records.expenses.inMonth(month)], records.categories).filter(
      ({ category, amountMinor }) => amountMinor > 0 && (!categoryId || category.id === categoryId),
    );
    return { month, amountMinor: totalOf(byCategory), byCategory };
  });
}

/** Counts finished months from the first with spending, since the others would drag it down. */
export function monthlyAverage(trend: readonly MonthSpending[], thisMonth: Month): number | null {
  const finished = trend.filter(({ month }) => month < thisMonth);
  const first = finished.findIndex(({ amountMinor }) => amountMinor > 0);
  return first < 0 ? null : Math.round(totalOf(finished) / (finished.length - first));
}

export function describeShare({ amountMinor, percent }: CategorySpending): string {
  return percent === 0 && amountMinor > 0 ? '<1%' : `${percent}%`;
}
