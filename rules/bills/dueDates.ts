import { slotKey } from '@/rules/agenda/schema';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { nextOccurrences, occurrencesBetween } from '@/rules/recurrence/expand';
import { type Day, LAST_DAY, later, monthOf } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { oneCycleAfter, ruleOf } from './cycle';
import type { Bill, BillPayment } from './schema';

const paymentsBySlot = memoize(
  (payments: readonly BillPayment[]) =>
    new Map(payments.map((payment) => [slotKey(payment.due, payment.billId), payment])),
);

export function paymentFor(records: Records, billId: string, due: Day): BillPayment | undefined {
  return paymentsBySlot(records.billPayments.inMonth(monthOf(due))).get(slotKey(due, billId));
}

/** Moves a bill to another of its due dates, and keeps its day of the month. */
export function dueOn(bill: Bill, nextDue: Day): Bill {
  const { kind, monthDay } = ruleOf(bill);
  return { ...bill, nextDue, anchorDay: kind === 'monthly' ? monthDay : undefined };
}

/** When the pause ends in which a day falls, if it falls in one. */
function endOfPause({ pastSchedules }: Bill, day: Day): Day | undefined {
  const period = pastSchedules?.find(({ endedAt }) => day < dayOf(endedAt));
  return period?.schedule === null ? dayOf(period.endedAt) : undefined;
}

/** A later due date can be paid ahead of its turn, or have fallen in a pause. */
export function isSettled(records: Records, bill: Bill, due: Day): boolean {
  return paymentFor(records, bill.id, due) !== undefined || endOfPause(bill, due) !== undefined;
}

/** Leaps to `from` and over pauses, however long. Gives `LAST_DAY` when the calendar runs out. */
export function unpaidDueAfter(records: Records, bill: Bill, due: Day, from = due): Day {
  let next = due;
  do {
    const resumed = later(from, endOfPause(bill, next) ?? from);
    next = nextOccurrences(ruleOf(bill), oneCycleAfter(bill, next), resumed, 1)[0] ?? LAST_DAY;
  } while (next < LAST_DAY && isSettled(records, bill, next));
  return next;
}

/** The next due date and the unpaid ones after it, whether or not the bill is paused. */
export function nextDues(records: Records, bill: Bill, count: number): Day[] {
  const dues = [bill.nextDue];
  while (dues.length < count) dues.push(unpaidDueAfter(records, bill, dues.at(-1)!));
  return dues;
}

/** The due dates still to pay in an inclusive range. A paused bill has none. */
export function unpaidDues(records: Records, bill: Bill, from: Day, to: Day): Day[] {
  const { active, nextDue } = bill;
  if (!active || nextDue > to) return [];
  const following = occurrencesBetween(ruleOf(bill), oneCycleAfter(bill, nextDue), from, to).filter(
    (due) => !isSettled(records, bill, due),
  );
  return nextDue >= from ? [nextDue, ...following] : following;
}

export function isUnpaid(records: Records, bill: Bill, due: Day): boolean {
  return unpaidDues(records, bill, due, due).length > 0;
}

export function isOverdue({ active, nextDue }: Bill, today: Day): boolean {
  return active && nextDue < today;
}

export function takenBackOn({ takenBack }: Bill, due: Day): NonNullable<Bill['takenBack']>[number] {
  return takenBack?.find((date) => date.due === due) ?? { due };
}

/** A date keeps the amount at which it was once paid. */
export function amountDue(bill: Bill, due: Day): number {
  return takenBackOn(bill, due).amountMinor ?? bill.amountMinor;
}

/** The one rule for what a bill still costs: every unpaid due date in an inclusive range. */
export function owedBetween(records: Records, bill: Bill, from: Day, to: Day): number {
  return unpaidDues(records, bill, from, to).reduce((sum, due) => sum + amountDue(bill, due), 0);
}
