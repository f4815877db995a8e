import { putBill, setBillActive } from '@/rules/bills/changes';
import type { BillDetails, PaymentDetails } from '@/rules/bills/draft';
import { payAutomatically, payBill, unpayBill } from '@/rules/bills/payments';
import type { Bill, BillPayment } from '@/rules/bills/schema';
import { deleteRecords } from '@/rules/records/references';
import { ports } from './ports';
import { commit } from './records';

export function saveBill(details: BillDetails, opened?: Bill): Promise<boolean> {
  return commit((records, context) => putBill(records, details, opened, context));
}

/** Pays the due date that the user saw, so a second tap cannot pay the one after it. */
export function markBillPaid(
  { id, name, nextDue }: Bill,
  details?: Partial<PaymentDetails>,
): Promise<boolean> {
  ports().system.tap();
  return commit(
    (records, context) => payBill(records, id, nextDue, context, details),
    `${name} marked paid`,
  );
}

export function undoPayment({ billId, due }: BillPayment): Promise<boolean> {
  return commit(
    (records, { now }) => unpayBill(records, billId, due, now.today),
    'Payment removed',
  );
}

export function switchBill(id: string, active: boolean): Promise<boolean> {
  return commit((records, context) => setBillActive(records, id, active, context));
}

export function removeBill({ id, name }: Bill): Promise<boolean> {
  return commit((records) => deleteRecords(records, 'bills', [id]), `${name} deleted`);
}

/** Writes nothing unless a due date has come. */
export async function payAutomaticBills(): Promise<void> {
  await commit(payAutomatically);
}
