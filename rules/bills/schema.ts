import * as v from 'valibot';
import { amountField } from '@/rules/money/schema';
import {
  dayField,
  idField,
  MAX_TITLE_LENGTH,
  requiredText,
  wholeNumber,
} from '@/rules/records/fields';

export const billSchema = v.object({
  id: idField,
  kind: v.picklist(['bill', 'membership']),
  name: requiredText('name', MAX_TITLE_LENGTH),
  amountMinor: amountField,
  cycle: v.picklist(['weekly', 'monthly', 'yearly']),
  nextDue: dayField,
  remindDaysBefore: wholeNumber(0, 30),
  active: v.boolean(),
});

export const billPaymentSchema = v.object({
  id: idField,
  billId: idField,
  due: dayField,
  paidOn: dayField,
  amountMinor: amountField,
  expenseId: v.nullable(v.string()),
});

export type Bill = v.InferOutput<typeof billSchema>;
export type BillPayment = v.InferOutput<typeof billPaymentSchema>;
