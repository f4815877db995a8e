import { MORNING_ALERT } from '@/rules/agenda/entry';
import type { Occurrence } from '@/rules/agenda/schema';
import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { categoryOf } from '@/rules/money/categories';
import type { Expense } from '@/rules/money/schema';
import { hashOf } from '@/rules/records/layouts';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { latestDay, Summary } from '@/rules/records/summary';
import { addDays, compareText, type Day, later } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { oldestToLog } from './cycle';
import type { PaymentDetails } from './draft';
import {
  amountDue,
  dueOn,
  isUnpaid,
  paymentFor,
  takenBackOn,
  unpaidDueAfter,
  unpaidDues,
} from './dueDates';
import { alertDayOf, morningAfter } from './notice';
import type { Bill, BillPayment } from './schema';

function recordPayments(
  records: Records,
  bill: Bill,
  paid: (PaymentDetails & Pick<BillPayment, 'due' | 'automatic'>)[],
  { newId, now }: ChangeContext,
): Records {
  if (paid.length === 0) return records;
  const { id: billId, name: note, nextDue } = bill;
  const categoryId = categoryOf(records.categories, bill.categoryId).id;
  const expenses: Expense[] = [];
  const payments: BillPayment[] = [];
  for (const { logExpense, ...payment } of paid) {
    const { amountMinor, paidOn } = payment;
    // A restored bill can be free, or dearer than any expense may be.
    const expenseId =
      logExpense && amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR ? newId() : null;
    if (expenseId)
      expenses.push({ id: expenseId, amountMinor, categoryId, date: paidOn, note, billId });
    payments.push({ id: newId(), billId, ...payment, recordedAt: now.local, expenseId });
  }
  const next = {
    ...records,
    expenses: records.expenses.add(expenses),
    billPayments: records.billPayments.add(payments),
  };
  const movesOn = paid.some(({ due }) => due === nextDue);
  const moved = dueOn(bill, movesOn ? unpaidDueAfter(next, bill, nextDue) : nextDue);
  const takenBack = bill.takenBack?.filter(({ due }) => due >= nextDue);
  return { ...next, bills: next.bills.put([{ ...moved, takenBack }]) };
}

/** Pays one due date, once. Unless told otherwise: in full, today, and with an expense. */
export function payBill(
  records: Records,
  id: string,
  due: Day,
  context: ChangeContext,
  details?: Partial<PaymentDetails>,
): Records {
  const bill = records.bills.get(id);
  if (!bill || !isUnpaid(records, bill, due)) return records;
  const { today } = context.now;
  // Done on the advance notice of an automatic bill must not pull its expense into an earlier month.
  const paidOn = bill.autoPay ? later(due, today) : today;
  const usual = { amountMinor: amountDue(bill, due), paidOn, logExpense: true };
  return recordPayments(records, bill, [{ ...usual, ...details, due }], context);
}

/** Removes a payment and its expense. The date falls due again, unless the bill has been rescheduled. */
export function removePayment(records: Records, id: string, due: Day, today: Day): Records {
  const bill = records.bills.get(id);
  const payment = paymentFor(records, id, due);
  if (!bill || !payment) return records;
  const onSchedule = unpaidDueAfter(records, bill, due) === bill.nextDue;
  const reopened = dueOn(bill, onSchedule ? due : bill.nextDue);
  if (bill.autoPay && due <= today) reopened.autoPayAfter = later(due, bill.autoPayAfter ?? due);
  const unpaid = {
    ...records,
    bills: records.bills.put([reopened]),
    billPayments: records.billPayments.remove([payment.id]),
  };
  return deleteRecords(unpaid, 'expenses', payment.expenseId ? [payment.expenseId] : []);
}

/** The user takes a payment back. Its date keeps the amount, and makes up an alert that it missed. */
export function unpayBill(records: Records, id: string, due: Day, now: Moment): Records {
  const payment = paymentFor(records, id, due);
  const next = removePayment(records, id, due, now.today);
  const bill = next.bills.get(id);
  if (!bill || !payment) return records;
  const { amountMinor, paidOn, recordedAt = atClock(paidOn, START_OF_DAY) } = payment;
  const alertAt = atClock(alertDayOf(bill, due), MORNING_ALERT);
  const wasSilenced = recordedAt < alertAt && alertAt <= now.local;
  const noted = {
    due,
    amountMinor: amountMinor === bill.amountMinor ? undefined : amountMinor,
    alertOn: wasSilenced ? morningAfter(now.local) : takenBackOn(bill, due).alertOn,
  };
  const takenBack = [...(bill.takenBack ?? []).filter((date) => date.due !== due), noted];
  return { ...next, bills: next.bills.put([{ ...bill, takenBack }]) };
}

/** Whether a tick should ask for the amount: it is said to vary, or was last paid at another. */
export function asksForAmount(records: Records, { source, id, slot }: Occurrence): boolean {
  const bill = source === 'bill' && records.bills.get(id);
  if (!bill || !isUnpaid(records, bill, slot)) return false;
  if (amountDue(bill, slot) !== bill.amountMinor) return true;
  const latest = latestPayment(records, id) ?? bill;
  return !bill.autoPay && (!!bill.amountVaries || latest.amountMinor !== bill.amountMinor);
}

/** What the app has logged by itself since a membership could last be cancelled. The latest first. */
export function chargesSinceDeadline(records: Records, { id, cancelBy }: Bill): BillPayment[] {
  return paymentHistory(records.billPayments, id).filter(
    ({ automatic, due }) => automatic && cancelBy && due >= cancelBy.day,
  );
}

/** The due dates that a bill is about to pay by itself. */
export function automaticDues(records: Records, bill: Bill, today: Day): Day[] {
  const { autoPay, autoPayAfter, nextDue } = bill;
  if (!autoPay) return [];
  const from = autoPayAfter ? addDays(autoPayAfter, 1) : nextDue;
  return unpaidDues(records, bill, later(from, oldestToLog(today)), today);
}

/** Each expense is dated on its due date, however much later the app is opened. */
export function payAutomaticBills(records: Records, context: ChangeContext): Records {
  return records.bills.all().reduce((current, bill) => {
    const paid = automaticDues(current, bill, context.now.today).map((due) => ({
      due,
      paidOn: due,
      amountMinor: bill.amountMinor,
      logExpense: true,
      automatic: true as const,
    }));
    return recordPayments(current, bill, paid, context);
  }, records);
}

const paymentsByBill = memoize((payments: readonly BillPayment[]) =>
  groupBy(payments, ({ billId }) => billId),
);

/** When a month's dues were last paid, and which bills may be among them. */
export const paymentsSummary = new Summary('billPayments', (payments) => ({
  lastPaidOn: latestDay(payments, ({ paidOn }) => paidOn),
  bills: [...paymentsByBill(payments).keys()].map(hashOf),
}));

function latestFirst(batches: (readonly BillPayment[])[], billId: string): BillPayment[] {
  return batches
    .flatMap((batch) => paymentsByBill(batch).get(billId) ?? [])
    .sort((a, b) => compareText(a.due, b.due))
    .reverse();
}

/** The latest payment first. */
export function paymentHistory(payments: Records['billPayments'], billId: string): BillPayment[] {
  return latestFirst(payments.batches(), billId);
}

function latestPayment(records: Records, billId: string): BillPayment | undefined {
  const [payments, bill] = [records.billPayments, hashOf(billId)];
  for (const month of payments.months().toReversed()) {
    if (!paymentsSummary.of(records, month).bills.includes(bill)) continue;
    const [latest] = latestFirst([payments.inMonth(month)], billId);
    if (latest) return latest;
  }
  return undefined;
}
