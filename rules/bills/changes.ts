import { withoutSnoozes } from '@/rules/agenda/marks';
import type { ChangeContext, Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import type { BillDetails } from './draft';
import { dueOn, unpaidDueAfter } from './dueDates';
import { withLateAlert } from './notice';
import { payAutomatically } from './payments';
import type { Bill } from './schema';

/** The bill that a form makes. A due date chosen by hand starts the schedule afresh. */
export function billFrom(details: BillDetails, old: Bill | undefined, newId: () => string): Bill {
  if (!old) return { id: newId(), active: true, ...details };
  const edited = { ...old, ...details };
  if (details.nextDue === old.nextDue) return edited;
  return { ...edited, anchorDay: undefined, autoPayAfter: undefined, pauses: undefined };
}

function store(records: Records, bill: Bill, context: ChangeContext): Records {
  const alerting = withLateAlert(bill, records.bills.get(bill.id), context.now);
  return payAutomatically({ ...records, bills: records.bills.put([alerting]) }, context);
}

/** `opened` is the bill as its form found it. Without it, adds a bill. */
export function putBill(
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

/** Dates that fell in the pause are not owed. One that was overdue before it still is. */
function resumed(records: Records, paused: Bill, today: Day): Bill {
  const { nextDue, pausedOn: from = nextDue, pauses = [] } = paused;
  const bill = { ...paused, active: true, pausedOn: undefined };
  if (from >= today || nextDue >= today) return bill;
  bill.pauses = [...pauses, { from, resumedOn: today }];
  return nextDue < from ? bill : dueOn(bill, unpaidDueAfter(records, bill, nextDue));
}

export function setBillActive(
  records: Records,
  id: string,
  active: boolean,
  context: ChangeContext,
): Records {
  const old = records.bills.get(id);
  if (!old || old.active === active) return records;
  const { today } = context.now;
  const bill = active ? resumed(records, old, today) : { ...old, active, pausedOn: today };
  return store(records, bill, context);
}

/** Its expenses stay, since that money was spent. */
export function deleteBill(records: Records, id: string): Records {
  return {
    ...withoutSnoozes(records, id),
    bills: records.bills.remove([id]),
    billPayments: records.billPayments.removeWhere(({ billId }) => billId === id),
  };
}
