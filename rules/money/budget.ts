import { stillToPay } from '@/rules/bills/overview';
import type { Records } from '@/rules/records/records';
import {
  type Day,
  daysBetween,
  endOfMonth,
  later,
  type Month,
  startOfMonth,
} from '@/rules/time/days';
import { categoryOf } from './categories';
import { incomeToCome } from './income';
import { inCategory, monthLedger, totalOf, totalSpent } from './ledger';
import { limitIn } from './limits';
import type { Category } from './schema';

export interface LimitLeft {
  category: Category;
  month: Month;
  limitMinor: number;
  /** Below zero once the limit is passed. */
  leftMinor: number;
}

export interface LeftToSpend {
  /** Without a budget, the month goes by its income. */
  budgetMinor?: number;
  /** With the regular income that is still to come. */
  incomeMinor: number;
  incomeToComeMinor: number;
  spentMinor: number;
  billsMinor: number;
  /** Below zero when spending and bills come to more than there is. */
  leftMinor: number;
  /** For each day that remains, today included. Absent when no day or nothing is left. */
  perDayMinor?: number;
}

/** Undefined if the category had no limit in that month. */
export function leftOfLimit(
  records: Records,
  categoryId: string,
  month: Month,
): LimitLeft | undefined {
  const category = categoryOf(records.categories, categoryId);
  const limitMinor = limitIn(category, month);
  if (limitMinor === undefined) return undefined;
  const own = inCategory(monthLedger(records, month), category.id, records.categories);
  return { category, month, limitMinor, leftMinor: limitMinor - totalSpent(own) };
}

/** Undefined for a month with neither a budget nor income. */
export function leftToSpend(records: Records, month: Month, today: Day): LeftToSpend | undefined {
  const ledger = monthLedger(records, month);
  const budgetMinor = limitIn(records.settings.budget, month);
  const incomeToComeMinor = incomeToCome(records, month);
  const incomeMinor = totalOf(ledger.incomes) + incomeToComeMinor;
  if (!budgetMinor && !incomeMinor) return undefined;
  const spentMinor = totalSpent(ledger);
  const billsMinor = stillToPay(records, today, month);
  const leftMinor = (budgetMinor ?? incomeMinor) - spentMinor - billsMinor;
  const days = daysBetween(later(today, startOfMonth(month)), endOfMonth(month)) + 1;
  // Rounded down, so that spending it every day never passes what is left.
  const perDayMinor = days > 0 && leftMinor > 0 ? Math.floor(leftMinor / days) : undefined;
  return {
    budgetMinor,
    incomeMinor,
    incomeToComeMinor,
    spentMinor,
    billsMinor,
    leftMinor,
    perDayMinor,
  };
}
