import * as v from 'valibot';
import {
  dayField,
  idField,
  localTimeField,
  MAX_TITLE_LENGTH,
  requiredText,
  wholeNumber,
} from '@/rules/records/fields';
import { pastSchedulesField } from '@/rules/recurrence/pastSchedules';
import { cycleSchema } from './cycle';

export const MAX_NOTICE_DAYS = 30;

/** Wider than the form allows, since a restored bill may be a free membership. */
const billAmountField = wholeNumber(0, Number.MAX_SAFE_INTEGER);

export const billSchema = v.object({
  id: idField,
  kind: v.picklist(['bill', 'membership']),
  name: requiredText('name', MAX_TITLE_LENGTH),
  amountMinor: billAmountField,
  ...cycleSchema.entries,
  nextDue: dayField,
  remindDaysBefore: wholeNumber(0, MAX_NOTICE_DAYS),
  active: v.boolean(),
  /** The late day of the month that it was moved off, which it takes again if moved back. */
  formerAnchorDay: cycleSchema.entries.anchorDay,
  categoryId: v.optional(idField),
  autoPay: v.optional(v.boolean()),
  /** Due dates up to this one are left to the user, who took a payment back. */
  autoPayAfter: v.optional(dayField),
  /** The day on which a due date alerts, when it was set too late for its notice. */
  lateAlert: v.optional(v.object({ due: dayField, on: dayField, rangBefore: v.boolean() })),
  amountVaries: v.optional(v.boolean()),
  /** Dates whose payment was taken back: its amount if unusual, and when to make up an alert that it silenced. */
  takenBack: v.optional(
    v.array(
      v.object({
        due: dayField,
        amountMinor: v.optional(billAmountField),
        alertOn: v.optional(dayField),
      }),
    ),
  ),
  /** The last day to cancel a membership, until the user says whether they did. */
  cancelBy: v.optional(v.object({ day: dayField, freeTrial: v.boolean() })),
  /** Why it is not active. */
  cancelled: v.optional(v.literal(true)),
  /** Nothing falls due in a pause. Each schedule holds the date that was next when it ended. */
  pastSchedules: pastSchedulesField(v.object({ nextDue: dayField })),
});

export const billPaymentSchema = v.object({
  id: idField,
  billId: idField,
  due: dayField,
  paidOn: dayField,
  amountMinor: billAmountField,
  /** When it was entered, and so from when its date stopped alerting. */
  recordedAt: v.optional(localTimeField),
  expenseId: v.nullable(v.string()),
  /** Logged by the app when its day came, and so taken back if the clock was wrong. */
  automatic: v.optional(v.literal(true)),
});

export type Bill = v.InferOutput<typeof billSchema>;
export type BillPayment = v.InferOutput<typeof billPaymentSchema>;
