import type { AgendaEntry } from '@/rules/agenda/entry';
import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { addDays } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import type { BillPayment } from './schema';
import { byDueDate, paidEntries, unpaidEntry } from './source';

const SOON_DAYS = 7;

const paymentsByDayPaid = memoize((payments: readonly BillPayment[]) =>
  groupBy(payments, ({ paidOn }) => paidOn),
);

/** The bills that Today shows: those overdue or due within a week, and those paid today. */
export function billsDueSoon(records: Records, { today }: Moment): AgendaEntry[] {
  const horizon = addDays(today, SOON_DAYS);
  const paidToday = [...records.billPayments.parts.values()].flatMap(
    (part) => paymentsByDayPaid(part).get(today) ?? [],
  );
  return records.bills
    .all()
    .filter(({ active, nextDue }) => active && nextDue <= horizon)
    .map((bill) => unpaidEntry(bill, bill.nextDue))
    .concat(paidEntries(records, paidToday))
    .sort(byDueDate);
}
