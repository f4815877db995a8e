import type { Bill, BillPayment } from '@/rules/bills/schema';
import { addDays, dateOf, type Day, dayInMonth, eachMonth } from '@/rules/time/days';
import type { Maker } from './maker';
import { BILLS } from './words';

function paymentsOf(bill: Bill, first: Day, { now, newId }: Maker): BillPayment[] {
  const { id: billId, amountMinor, cycle, nextDue } = bill;
  return eachMonth(first, nextDue)
    .reverse()
    .filter((_, monthsBack) => cycle === 'monthly' || monthsBack % 12 === 0)
    .map((month) => dayInMonth(month, dateOf(nextDue)))
    .filter((due) => due >= first && due < now.today)
    .map((due) => ({ id: newId(), billId, due, paidOn: due, amountMinor, expenseId: null }));
}

export function billsPaidSince(
  first: Day,
  count: number,
  make: Maker,
): { bills: Bill[]; billPayments: BillPayment[] } {
  const bills = Array.from({ length: count }, (_, i): Bill => {
    const [name, kind, categoryId, amountMinor, cycle, dueIn] = BILLS[i % BILLS.length]!;
    return {
      id: make.newId(),
      kind,
      name,
      categoryId,
      amountMinor,
      cycle,
      nextDue: addDays(make.now.today, dueIn + Math.floor(i / BILLS.length)),
      remindDaysBefore: 2,
      active: true,
    };
  });
  return { bills, billPayments: bills.flatMap((bill) => paymentsOf(bill, first, make)) };
}
