import * as v from 'valibot';
import type { MoneyStyle } from '@/rules/money/amount';
import { amountText, typedAmount } from '@/rules/money/drafts';
import { OTHER_CATEGORY_ID } from '@/rules/money/schema';
import { dayField, typedCount } from '@/rules/records/fields';
import { addDays, type Day } from '@/rules/time/days';
import { anchorDayOf, toCycleDraft, typedInterval } from './cycle';
import { type Bill, billSchema, MAX_NOTICE_DAYS } from './schema';

const USUAL_NOTICE_DAYS = 3;
const USUAL_TRIAL_DAYS = 7;
const CHOSEN = [
  'kind',
  'name',
  'cycle',
  'anchorDay',
  'nextDue',
  'categoryId',
  'autoPay',
  'amountVaries',
] as const;

type Chosen = (typeof CHOSEN)[number];
type Typed = 'amountMinor' | 'interval' | 'remindDaysBefore';

const deadlineSchema = v.object({
  deadline: v.picklist(['none', 'freeTrial', 'cancelBy']),
  deadlineDay: dayField,
});

export type BillDetails = Pick<Bill, Chosen | Typed | 'cancelBy' | 'formerAnchorDay'>;
/** A bill as its form holds it, with numbers as they are typed. */
export type BillDraft = Required<Pick<Bill, Chosen>> &
  Record<Typed, string> &
  v.InferOutput<typeof deadlineSchema>;

export interface PaymentDetails {
  amountMinor: number;
  paidOn: Day;
  logExpense: boolean;
}

export function billDraftSchema(
  style: MoneyStyle,
  isPaid: (due: Day) => boolean,
): v.GenericSchema<unknown, BillDetails> {
  const fields = v.object({
    ...v.pick(billSchema, CHOSEN).entries,
    ...deadlineSchema.entries,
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
  return v.pipe(
    fields,
    v.transform(({ deadline, deadlineDay: day, ...details }) => {
      const applies = details.kind === 'membership' && deadline !== 'none';
      return {
        ...details,
        cancelBy: applies ? { day, freeTrial: deadline === 'freeTrial' } : undefined,
      };
    }),
    v.forward(
      v.check(
        ({ cancelBy, nextDue }) => !cancelBy?.freeTrial || nextDue >= cancelBy.day,
        'Nothing is due before the free trial ends.',
      ),
      ['nextDue'],
    ),
  );
}

/** A draft with stand-ins for all that does not decide its due dates, so that they can be previewed. */
export function timingOf(draft: BillDraft): BillDetails | undefined {
  const interval = v.safeParse(typedInterval, draft.interval);
  if (!interval.success) return undefined;
  return { ...draft, interval: interval.output, amountMinor: 0, remindDaysBefore: 0 };
}

export function toBillDraft(bill: Bill | undefined, today: Day, style: MoneyStyle): BillDraft {
  const { nextDue = today, formerAnchorDay, cancelBy } = bill ?? {};
  const isOffItsDay = formerAnchorDay && anchorDayOf(nextDue, formerAnchorDay) !== formerAnchorDay;
  return {
    kind: bill?.kind ?? 'bill',
    name: bill?.name ?? '',
    amountMinor: amountText(bill?.amountMinor, style),
    amountVaries: bill?.amountVaries ?? false,
    ...toCycleDraft(bill, nextDue),
    ...(isOffItsDay && { anchorDay: formerAnchorDay }),
    nextDue,
    deadline: !cancelBy ? 'none' : cancelBy.freeTrial ? 'freeTrial' : 'cancelBy',
    deadlineDay: cancelBy?.day ?? addDays(today, USUAL_TRIAL_DAYS),
    remindDaysBefore: String(bill?.remindDaysBefore ?? USUAL_NOTICE_DAYS),
    categoryId: bill?.categoryId ?? OTHER_CATEGORY_ID,
    autoPay: bill?.autoPay ?? false,
  };
}

export function paymentDraftSchema(style: MoneyStyle): v.GenericSchema<unknown, PaymentDetails> {
  return v.object({ amountMinor: typedAmount(style), paidOn: dayField, logExpense: v.boolean() });
}
