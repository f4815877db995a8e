import type { ChangeContext, Records } from '@/rules/records/records';
import { endSchedule, presentSince, scheduleAt } from '@/rules/recurrence/pastSchedules';
import { trustedNow } from '@/rules/time/clockLog';
import { addDays, compareText, earlier, LAST_DAY } from '@/rules/time/days';
import type { LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { BillDetails } from './draft';
import { dueOn, isSettled, unpaidDueAfter } from './dueDates';
import { withLateAlert } from './notice';
import { payAutomaticBills, unpayBill } from './payments';
import type { Bill } from './schema';

/** The bill that a form makes. A due date chosen by hand starts the schedule afresh. */
export function billFrom(details: BillDetails, old: Bill | undefined, newId: () => string): Bill {
  if (!old) return { id: newId(), active: true, ...details };
  const edited = { ...old, ...details };
  if (details.nextDue === old.nextDue) return edited;
  const pausedAt = !old.active && old.pastSchedules && presentSince(old.pastSchedules);
  const pastSchedules = pausedAt
    ? [{ schedule: { nextDue: details.nextDue }, endedAt: pausedAt }]
    : undefined;
  return { ...edited, anchorDay: undefined, autoPayAfter: undefined, pastSchedules };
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
  return store(records, billFrom({ ...details, nextDue }, old, context.newId), context);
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
  const pastSchedules = endSchedule(
    old.pastSchedules,
    old.active ? running : null,
    active ? running : null,
    at,
  );
  return owing(records, { ...old, active, pastSchedules });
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
  return bill;
}

/** After a clock that was ahead: dates that it paid automatically or passed over are due again. */
export function rewindBills(records: Records, now: Moment): Records {
  const unpaid = records.billPayments
    .batchesBetween(now.today, LAST_DAY)
    .flat()
    .filter(({ automatic, due }) => automatic && due > now.today)
    .sort((a, b) => compareText(b.due, a.due))
    .reduce((next, { billId, due }) => unpayBill(next, billId, due, now.today), records);
  const rewound = unpaid.bills.all().flatMap((old) => {
    const bill = rewindBill(unpaid, old, now);
    return bill === old ? [] : bill;
  });
  return { ...unpaid, bills: unpaid.bills.put(rewound) };
}
