import {
  type AgendaEntry,
  type AgendaSource,
  type AlertTime,
  MORNING_ALERT,
} from '@/rules/agenda/entry';
import type { DayOccurrence } from '@/rules/agenda/schema';
import { describeWhen } from '@/rules/alerts/wording';
import type { Records } from '@/rules/records/records';
import { addDays, compareText, type Day, LAST_DAY } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { joinDetails } from '@/rules/words';
import { amountDue, isUnpaid, paymentFor, unpaidDueAfter, unpaidDues } from './dueDates';
import { alertDayOf } from './notice';
import { payBill, unpayBill } from './payments';
import type { Bill, BillPayment } from './schema';

export function unpaidEntry(bill: Bill, due: Day): AgendaEntry {
  return {
    occurrence: { source: 'bill', id: bill.id, slot: due },
    kind: 'bill',
    title: bill.name,
    day: due,
    start: atClock(due, START_OF_DAY),
    end: null,
    allDay: true,
    repeats: true,
    state: 'open',
    amountMinor: amountDue(bill, due),
  };
}

/** A due date has one entry, whatever payments restored records hold for it. */
export function paidEntries(records: Records, payments: readonly BillPayment[]): AgendaEntry[] {
  return payments.flatMap((payment) => {
    const { billId, due, amountMinor } = payment;
    const bill = records.bills.get(billId);
    if (!bill || bill.nextDue === due || paymentFor(records, billId, due) !== payment) return [];
    return { ...unpaidEntry(bill, due), state: 'done', amountMinor };
  });
}

/** Takes no account of what is paid, so that a row stays in its place when it is ticked. */
export function byDueDate(a: AgendaEntry, b: AgendaEntry): number {
  return compareText(a.day, b.day) || compareText(a.title, b.title);
}

function alertTimesOf(
  records: Records,
  bill: Bill,
  now: Moment,
  limit: number,
  until: Day,
): AlertTime[] {
  const times: AlertTime[] = [];
  const lastDue = addDays(until, bill.remindDaysBefore);
  let due = bill.nextDue;
  while (times.length < limit && due < LAST_DAY && due <= lastDue) {
    const time = atClock(alertDayOf(bill, due), MORNING_ALERT);
    // The alert about cancelling rings at the same time, and names the amount.
    const isCovered = due === bill.cancelBy?.day && due !== bill.lateAlert?.due;
    if (time > now.local && !isCovered) {
      const occurrence = { source: 'bill' as const, id: bill.id, slot: due };
      times.push({ occurrence, fireAt: toInstant(time, now.zone) });
    }
    due = unpaidDueAfter(records, bill, due, now.calendarDay);
  }
  return times;
}

export const billSource: AgendaSource<DayOccurrence> = {
  entriesBetween(records, from, to) {
    const payments = records.billPayments
      .batchesBetween(from, to)
      .flat()
      .filter(({ due }) => due >= from && due <= to);
    return records.bills
      .all()
      .flatMap((bill) => unpaidDues(records, bill, from, to).map((due) => unpaidEntry(bill, due)))
      .concat(paidEntries(records, payments))
      .sort(byDueDate);
  },

  setState(records, { id, slot }, state, context) {
    if (state === 'done') return payBill(records, id, slot, context);
    return state === 'open' ? unpayBill(records, id, slot, context.now) : records;
  },

  alertTimes(records, now, limit, until) {
    return records.bills
      .all()
      .filter((bill) => bill.active)
      .map((bill) => alertTimesOf(records, bill, now, limit, until));
  },

  alertText(records, { id, slot }, wording) {
    const bill = records.bills.get(id);
    if (!bill || !isUnpaid(records, bill, slot)) return null;
    const verb =
      slot < wording.at.today ? 'Was due' : bill.kind === 'membership' ? 'Renews' : 'Due';
    const body = joinDetails(
      `${verb} ${describeWhen(slot, wording)}`,
      `${bill.amountVaries ? 'about ' : ''}${wording.money(amountDue(bill, slot))}`,
      bill.autoPay && 'pays automatically',
    );
    return { title: bill.name, body, when: slot };
  },
};
