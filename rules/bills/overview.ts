import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { addDays, compareText, type Day, endOfMonth } from '@/rules/time/days';
import { countOf } from '@/rules/words';
import { unpaidDues } from './dueDates';
import type { Bill } from './schema';

export const CYCLES = {
  weekly: { unit: 'week', timesAYear: 52 },
  monthly: { unit: 'month', timesAYear: 12 },
  yearly: { unit: 'year', timesAYear: 1 },
} as const;

/** "monthly", "quarterly", "every 2 years". */
export function describeCycle({ cycle, interval = 1 }: Pick<Bill, 'cycle' | 'interval'>): string {
  if (interval === 1) return cycle;
  if (cycle === 'monthly' && interval === 3) return 'quarterly';
  return `every ${countOf(interval, CYCLES[cycle].unit)}`;
}

export function describeNotice({ remindDaysBefore: days }: Pick<Bill, 'remindDaysBefore'>): string {
  return days === 0 ? 'on the day' : `${countOf(days, 'day')} before`;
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

/** Every unpaid due date up to the end of this month, overdue ones included. */
export function stillToPay(records: Records, today: Day): number {
  const monthEnd = endOfMonth(today);
  let total = 0;
  for (const bill of records.bills.all()) {
    total += bill.amountMinor * unpaidDues(records, bill, bill.nextDue, monthEnd).length;
  }
  return total;
}
