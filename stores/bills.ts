import * as changes from '@/rules/bills/changes';
import type { BillDetails, PaymentDetails } from '@/rules/bills/draft';
import * as payments from '@/rules/bills/payments';
import type { Bill, BillPayment } from '@/rules/bills/schema';
import { type Attached, commitAttaching } from './attachments';
import { deleteRecord } from './deleted';
import { ports } from './ports';
import { commit, currentRecords } from './records';

export function saveBill(
  details: BillDetails,
  opened?: Bill,
  attached?: Attached,
): Promise<boolean> {
  return commitAttaching({ kind: 'bills', id: opened?.id }, attached, (records, context) =>
    changes.saveBill(records, details, opened, context),
  );
}

/** Pays the due date that the user saw, so a second tap cannot pay the one after it. */
export function payBill(
  { id, name, nextDue }: Bill,
  details?: Partial<PaymentDetails>,
  due = nextDue,
): Promise<boolean> {
  ports().system.tap();
  return commit(
    (records, context) => payments.payBill(records, id, due, context, details),
    `${name} marked paid`,
  );
}

export function unpayBill({ billId, due }: BillPayment): Promise<boolean> {
  return commit(
    (records, { now }) => payments.unpayBill(records, billId, due, now),
    `Payment of ${currentRecords().bills.get(billId)?.name} removed`,
  );
}

export function setBillActive(id: string, active: boolean): Promise<boolean> {
  return commit((records, context) => changes.setBillActive(records, id, active, context));
}

export function cancelMembership({ id, name }: Bill, inTime: boolean): Promise<boolean> {
  return commit(
    (records, { now }) => changes.cancelMembership(records, id, inTime, now),
    `${name} marked cancelled`,
  );
}

export function keepMembership({ id, name }: Bill): Promise<boolean> {
  return commit((records) => changes.keepMembership(records, id), `Keeping ${name}`);
}

export function deleteBill({ id }: Bill): Promise<boolean> {
  return deleteRecord('bills', id, ({ name }) => name);
}

/** Writes nothing unless a due date has come. */
export async function payAutomaticBills(): Promise<void> {
  await commit(payments.payAutomaticBills);
}
