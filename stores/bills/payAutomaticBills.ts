import { payAutomatically } from '@/rules/bills/payments';
import { commit } from '@/stores/records';

/** Writes nothing unless a due date has come. */
export async function payAutomaticBills(): Promise<void> {
  await commit(payAutomatically);
}
