import type { AgendaEntry } from '@/rules/agenda/entry';
import type { Records } from '@/rules/records/records';
import { reaches } from '@/rules/records/summary';
import { addDays, type Day, later } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import { isOverdue, owedBetween, unpaidDues } from './dueDates';
import { paymentsSummary } from './payments';
import type { Bill } from './schema';
import { byDueDate, paidEntries, unpaidEntry } from './source';

export const SOON_DAYS = 7;

/** However far behind a bill is, its oldest unpaid date stands for the rest and never hides its next. */
function duesToShow(records: Records, bill: Bill, today: Day): Day[] {
  const coming = unpaidDues(records, bill, today, addDays(today, SOON_DAYS)).slice(0, 1);
  return isOverdue(bill, today) ? [bill.nextDue, ...coming] : coming;
}

/** While a membership can still be cancelled, the question whether it was stands for its charge. */
export function awaitsAnswer({ bills }: Records, entry: AgendaEntry, from: Day): boolean {
  const deadline = entry.kind === 'bill' && bills.get(entry.occurrence.id)?.cancelBy?.day;
  return !!deadline && from <= deadline && deadline <= entry.day;
}

/** The bills that Today shows: those overdue or due within a week, and those just ticked or paid for today. */
export function billsDueSoon(records: Records, { today }: Moment): AgendaEntry[] {
  const paidToday = paymentsSummary
    .batchesWhere(records, ({ lastPaidOn }) => reaches(today)(lastPaidOn))
    .flat()
    .filter(({ paidOn }) => paidOn === today);
  const horizon = addDays(today, SOON_DAYS);
  const tickedAhead = records.billPayments
    .batchesBetween(today, horizon)
    .flat()
    .filter(
      ({ due, paidOn }) => (due === today && paidOn < today) || (due <= horizon && paidOn > today),
    );
  return records.bills
    .all()
    .flatMap((bill) => duesToShow(records, bill, today).map((due) => unpaidEntry(bill, due)))
    .concat(paidEntries(records, [...paidToday, ...tickedAhead]))
    .filter((entry) => !awaitsAnswer(records, entry, today))
    .sort(byDueDate);
}

/** What the bills among Today's entries still cost. An overdue row stands for all that is behind. */
export function owedFor(records: Records, entries: readonly AgendaEntry[], today: Day): number {
  return entries.reduce((sum, { kind, state, day, occurrence }) => {
    const bill = kind === 'bill' && state === 'open' && records.bills.get(occurrence.id);
    return bill ? sum + owedBetween(records, bill, day, later(day, addDays(today, -1))) : sum;
  }, 0);
}
