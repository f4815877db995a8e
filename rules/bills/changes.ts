import type { ChangeContext, Records } from '@/rules/records/records';
import { endSchedule, presentSince, scheduleAt } from '@/rules/recurrence/pastSchedules';
import { trustedNow } from '@/rules/time/clockLog';
import { addDays, compareText, earlier, LAST_DAY } from '@/rules/time/days';
import { atClock, type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { anchorDayOf, SHORTEST_MONTH } from './cycle';
import type { BillDetails } from './draft';
import { dueOn, isSettled, unpaidDueAfter } from './dueDates';
import { morningAfter, withLateAlert } from './notice';
import { chargesSinceDeadline, payAutomaticBills, removePayment } from './payments';
import type { Bill } from './schema';

/** The day of the month that a form's date stands for. A late one that it was moved off is kept in mind. */
export function withAnchorDay(details: BillDetails, old?: Bill): BillDetails {
  const { nextDue, cycle, anchorDay: wanted = old?.anchorDay ?? 0 } = details;
  const anchorDay = cycle === 'weekly' ? undefined : anchorDayOf(nextDue, wanted);
  const isMovedOff = anchorDay && anchorDay !== wanted && wanted > SHORTEST_MONTH;
  return { ...details, anchorDay, formerAnchorDay: isMovedOff ? wanted : undefined };
}

/** The bill that a form makes. A due date chosen by hand starts the schedule afresh. */
export function billFrom(details: BillDetails, old: Bill | undefined, newId: () => string): Bill {
  if (!old) return { id: newId(), active: true, ...details };
  const edited = { ...old, ...details };
  if (edited.amountMinor !== old.amountMinor)
    edited.takenBack = old.takenBack?.map((date) => ({ ...date, amountMinor: undefined }));
  if (details.nextDue === old.nextDue) return edited;
  const pausedAt = !old.active && old.pastSchedules && presentSince(old.pastSchedules);
  const pastSchedules = pausedAt
    ? [{ schedule: { nextDue: details.nextDue }, endedAt: pausedAt }]
    : undefined;
  return { ...edited, autoPayAfter: undefined, pastSchedules };
}

function store(records: Records, bill: Bill, context: ChangeContext): Records {
  const alerting = withLateAlert(bill, records.bills.get(bill.id), context.now);
  return payAutomaticBills({ ...records, bills: records.bills.put([alerting]) }, context);
}

/** `opened` is the bill as its form found it. Without it, adds a bill. */
export function saveBill(
  records: Records,
  details: BillDetails,
  opened: Bill | undefined,
  context: ChangeContext,
): Records {
  const old = opened && records.bills.get(opened.id);
  // An alert's Done or an automatic payment can move the bill on while the form is open.
  const nextDue = old && details.nextDue === opened.nextDue ? old.nextDue : details.nextDue;
  return store(
    records,
    billFrom({ ...withAnchorDay(details, old), nextDue }, old, context.newId),
    context,
  );
}

/** Dates that fell in a pause are not owed. One that was overdue before it still is. */
function owing(records: Records, bill: Bill): Bill {
  const { nextDue } = bill;
  return isSettled(records, bill, nextDue)
    ? dueOn(bill, unpaidDueAfter(records, bill, nextDue))
    : bill;
}

function switched(records: Records, old: Bill, active: boolean, at: LocalTime): Bill {
  const running = { nextDue: old.nextDue };
  // A payment taken back during the pause has changed the date that it interrupted.
  const past = old.pastSchedules?.map((period, i, all) =>
    !old.active && period.schedule && i === all.length - 1
      ? { ...period, schedule: running }
      : period,
  );
  const pastSchedules = endSchedule(past, old.active ? running : null, active ? running : null, at);
  return owing(records, {
    ...old,
    active,
    pastSchedules,
    cancelled: active ? undefined : old.cancelled,
  });
}

export function setBillActive(
  records: Records,
  id: string,
  active: boolean,
  context: ChangeContext,
): Records {
  const old = records.bills.get(id);
  if (!old || old.active === active) return records;
  const { local } = trustedNow(records.device.clock, context.now);
  return store(records, switched(records, old, active, local), context);
}

/** Cancelled `inTime`, it has cost nothing since its last day to cancel. */
export function cancelMembership(
  records: Records,
  id: string,
  inTime: boolean,
  now: Moment,
): Records {
  const asked = records.bills.get(id);
  if (!asked?.cancelBy) return records;
  const next = (inTime ? chargesSinceDeadline(records, asked) : []).reduce(
    (current, { due }) => removePayment(current, id, due, now.today),
    records,
  );
  const { local } = trustedNow(records.device.clock, now);
  const since = inTime ? earlier(local, atClock(asked.cancelBy.day, START_OF_DAY)) : local;
  const stopped = switched(next, next.bills.get(id)!, false, since);
  return { ...next, bills: next.bills.put([{ ...stopped, cancelBy: undefined, cancelled: true }]) };
}

export function keepMembership(records: Records, id: string): Records {
  const bill = records.bills.get(id);
  if (!bill?.cancelBy) return records;
  return { ...records, bills: records.bills.put([{ ...bill, cancelBy: undefined }]) };
}

function rewindBill(records: Records, old: Bill, now: Moment): Bill {
  let bill = old;
  const then = scheduleAt(old.pastSchedules, now.local);
  if (then) {
    const { pastSchedules, isPaused, schedule = old } = then;
    const before = dueOn(
      { ...old, active: !isPaused, pastSchedules },
      earlier(schedule.nextDue, old.nextDue),
    );
    bill = switched(records, before, old.active, now.local);
  }
  if (bill.autoPayAfter && bill.autoPayAfter > now.today)
    bill = { ...bill, autoPayAfter: now.today };
  if (bill.lateAlert && bill.lateAlert.on > addDays(now.today, 1))
    bill = withLateAlert(bill, undefined, now);
  const morning = morningAfter(now.local);
  if (bill.takenBack?.some(({ alertOn = morning }) => alertOn > morning)) {
    const takenBack = bill.takenBack.map((date) => ({
      ...date,
      alertOn: date.alertOn && earlier(date.alertOn, morning),
    }));
    bill = { ...bill, takenBack };
  }
  return bill;
}

/** After a clock that was ahead: dates that it paid automatically or passed over are due again. */
export function rewindBills(records: Records, now: Moment): Records {
  const unpaid = records.billPayments
    .batchesBetween(now.today, LAST_DAY)
    .flat()
    .filter(({ automatic, due }) => automatic && due > now.today)
    .sort((a, b) => compareText(b.due, a.due))
    .reduce((next, { billId, due }) => removePayment(next, billId, due, now.today), records);
  const rewound = unpaid.bills.all().flatMap((old) => {
    const bill = rewindBill(unpaid, old, now);
    return bill === old ? [] : bill;
  });
  return { ...unpaid, bills: unpaid.bills.put(rewound) };
}
