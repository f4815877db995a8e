import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import {
  addDays,
  compareText,
  type Day,
  endOfMonth,
  FIRST_DAY,
  type Month,
  monthOf,
  startOfMonth,
} from '@/rules/time/days';
import { countOf } from '@/rules/words';
import { CYCLES } from './cycle';
import { owedBetween, unpaidDues } from './dueDates';
import type { Bill } from './schema';

export function describeNotice({ remindDaysBefore: days }: Pick<Bill, 'remindDaysBefore'>): string {
  return days === 0 ? 'on the day' : `${countOf(days, 'day')} before`;
}

/** Why a bill is not active. */
export function describeStop({ cancelled }: Bill): string {
  return cancelled ? 'Cancelled' : 'Paused';
}

/** "3 payments behind", once more than one due date has passed unpaid. */
export function describeArrears(records: Records, bill: Bill, today: Day): string | undefined {
  const { length } = unpaidDues(records, bill, bill.nextDue, addDays(today, -1));
  return length > 1 ? `${length} payments behind` : undefined;
}

/** Paused bills come last. */
export const billsByDueDate = memoize((bills: Records['bills']): Bill[] =>
  [...bills.all()].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) ||
      compareText(a.nextDue, b.nextDue) ||
      compareText(a.name, b.name),
  ),
);

/** What the bills that are not paused cost on average, rounded only at the end. */
export function runningCost(bills: readonly Bill[]): { monthMinor: number; yearMinor: number } {
  let year = 0;
  for (const { active, amountMinor, cycle, interval = 1 } of bills) {
    if (active) year += (amountMinor * CYCLES[cycle].timesAYear) / interval;
  }
  return { monthMinor: Math.round(year / 12), yearMinor: Math.round(year) };
}

/** What is overdue is paid out of this month, so a month that is over has nothing to pay. */
export function stillToPay(records: Records, today: Day, month: Month = monthOf(today)): number {
  if (month < monthOf(today)) return 0;
  const from = month === monthOf(today) ? FIRST_DAY : startOfMonth(month);
  return records.bills
    .all()
    .reduce((sum, bill) => sum + owedBetween(records, bill, from, endOfMonth(month)), 0);
}
