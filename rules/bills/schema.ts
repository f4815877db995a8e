import * as v from 'valibot';
import {
  dayField,
  idField,
  MAX_TITLE_LENGTH,
  requiredText,
  wholeNumber,
} from '@/rules/records/fields';
import { pastSchedulesField } from '@/rules/recurrence/pastSchedules';

export const MAX_BILL_INTERVAL = 99;
export const MAX_NOTICE_DAYS = 30;

/** Wider than the form allows, since a restored bill may be a free membership. */
const billAmountField = wholeNumber(0, Number.MAX_SAFE_INTEGER);

export const billSchema = v.object({
  id: idField,
  kind: v.picklist(['bill', 'membership']),
  name: requiredText('name', MAX_TITLE_LENGTH),
  amountMinor: billAmountField,
  cycle: v.picklist(['weekly', 'monthly', 'yearly']),
  nextDue: dayField,
  remindDaysBefore: wholeNumber(0, MAX_NOTICE_DAYS),
  active: v.boolean(),
  /** How many cycles lie between due dates: quarterly is 3 monthly ones. */
  interval: v.optional(wholeNumber(1, MAX_BILL_INTERVAL)),
  /** The day of the month to return to after a shorter month. */
  anchorDay: v.optional(wholeNumber(1, 31)),
  categoryId: v.optional(idField),
  autoPay: v.optional(v.boolean()),
  /** Due dates up to this one are left to the user, who took a payment back. */
  autoPayAfter: v.optional(dayField),
  /** The day on which a due date alerts, when it was set too late for its notice. */
  lateAlert: v.optional(v.object({ due: dayField, on: dayField, rangBefore: v.boolean() })),
  /** Nothing falls due in a pause. Each schedule holds the date that was next when it ended. */
  pastSchedules: pastSchedulesField(v.object({ nextDue: dayField })),
});

export const billPaymentSchema = v.object({
  id: idField,
  billId: idField,
  due: dayField,
  paidOn: dayField,
  amountMinor: billAmountField,
  expenseId: v.nullable(v.string()),
  /** Logged by the app when its day came, and so taken back if the clock was wrong. */
  automatic: v.optional(v.literal(true)),
});

export type Bill = v.InferOutput<typeof billSchema>;
export type BillPayment = v.InferOutput<typeof billPaymentSchema>;
