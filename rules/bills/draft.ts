import * as v from 'valibot';
import type { MoneyStyle } from '@/rules/money/amount';
import { amountText, typedAmount } from '@/rules/money/drafts';
import { OTHER_CATEGORY_ID } from '@/rules/money/schema';
import { dayField, typedCount } from '@/rules/records/fields';
import type { Day } from '@/rules/time/days';
import { typedInterval } from './cycle';
import { type Bill, billSchema, MAX_NOTICE_DAYS } from './schema';

const USUAL_NOTICE_DAYS = 3;
const CHOSEN = ['kind', 'name', 'cycle', 'nextDue', 'categoryId', 'autoPay'] as const;

type Chosen = (typeof CHOSEN)[number];
type Typed = 'amountMinor' | 'interval' | 'remindDaysBefore';

export type BillDetails = Pick<Bill, Chosen | Typed>;
/** A bill as its form holds it, with numbers as they are typed. */
export type BillDraft = Required<Pick<Bill, Chosen>> & Record<Typed, string>;

export interface PaymentDetails {
  amountMinor: number;
  paidOn: Day;
  logExpense: boolean;
}

export function billDraftSchema(
  style: MoneyStyle,
  isPaid: (due: Day) => boolean,
): v.GenericSchema<unknown, BillDetails> {
  return v.object({
    ...v.pick(billSchema, CHOSEN).entries,
    nextDue: v.pipe(
      dayField,
      v.check(
        (due) => !isPaid(due),
        'This date is already paid. Undo that payment, or choose another.',
      ),
    ),
    amountMinor: typedAmount(style),
    interval: typedInterval,
    remindDaysBefore: typedCount(0, MAX_NOTICE_DAYS),
  });
}

/** A draft with stand-ins for all that does not decide its due dates, so that they can be previewed. */
export function timingOf(draft: BillDraft): BillDetails | undefined {
  const interval = v.safeParse(typedInterval, draft.interval);
  if (!interval.success) return undefined;
  return { ...draft, interval: interval.output, amountMinor: 0, remindDaysBefore: 0 };
}

export function toBillDraft(bill: Bill | undefined, today: Day, style: MoneyStyle): BillDraft {
  return {
    kind: bill?.kind ?? 'bill',
    name: bill?.name ?? '',
    amountMinor: amountText(bill?.amountMinor, style),
    cycle: bill?.cycle ?? 'monthly',
    interval: String(bill?.interval ?? 1),
    nextDue: bill?.nextDue ?? today,
    remindDaysBefore: String(bill?.remindDaysBefore ?? USUAL_NOTICE_DAYS),
    categoryId: bill?.categoryId ?? OTHER_CATEGORY_ID,
    autoPay: bill?.autoPay ?? false,
  };
}

export function paymentDraftSchema(style: MoneyStyle): v.GenericSchema<unknown, PaymentDetails> {
  return v.object({ amountMinor: typedAmount(style), paidOn: dayField, logExpense: v.boolean() });
}
