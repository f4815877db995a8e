import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { AmountField } from '@/components/ui/form/AmountField';
import { DateField, ToggleField } from '@/components/ui/form/fields';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import type { Occurrence } from '@/rules/agenda/schema';
import { paymentDraftSchema } from '@/rules/bills/draft';
import { amountDue, unpaidDueAfter } from '@/rules/bills/dueDates';
import { asksForAmount } from '@/rules/bills/payments';
import type { Bill } from '@/rules/bills/schema';
import { categoryOf } from '@/rules/money/categories';
import { amountText } from '@/rules/money/drafts';
import type { Day } from '@/rules/time/days';
import { setOccurrenceState } from '@/stores/agenda';
import { payBill } from '@/stores/bills';
import { currentRecords, readRecords, useAllRecords } from '@/stores/records';

function PaymentSheet({ bill, due, close }: { bill: Bill; due: Day; close(): void }): ReactNode {
  const format = useFormat();
  const records = useAllRecords();
  const form = useForm(paymentDraftSchema(format), {
    amountMinor: amountText(amountDue(bill, due), format),
    paidOn: format.today,
    logExpense: true,
  });
  const { paidOn, logExpense } = form.values;
  const following = unpaidDueAfter(records, bill, due);

  async function pay(): Promise<void> {
    const details = form.submit();
    if (details && (await payBill(bill, details, due))) close();
  }

  return (
    <Sheet
      title={bill.name}
      dock={<CancelOrDone doneLabel="Mark paid" onCancel={close} onDone={pay} />}
    >
      <AmountField autoFocus={bill.amountVaries} selectTextOnFocus {...form.field('amountMinor')} />
      <DateField label="Paid on" text={format.nearDay(paidOn)} {...form.field('paidOn')} />
      <ToggleField
        label="Log an expense"
        text={logExpense ? `In ${categoryOf(records.categories, bill.categoryId).name}` : 'Off'}
        {...form.field('logExpense')}
      />
      <Hint>
        Due {format.day(due)}. The next is due {format.day(following)}.
      </Hint>
    </Sheet>
  );
}

export function askToMarkPaid(bill: Bill, due = bill.nextDue): Promise<void> {
  return openSheet<void>((close) => <PaymentSheet bill={bill} due={due} close={close} />);
}

/** What a row's tick does. A bill whose amount is in doubt asks for it first. */
export async function tickOrAsk(occurrence: Occurrence, checked: boolean): Promise<unknown> {
  const { source, id, slot } = occurrence;
  const bill = checked && source === 'bill' && currentRecords().bills.get(id);
  return bill && (await readRecords((records) => asksForAmount(records, occurrence)))
    ? askToMarkPaid(bill, slot)
    : setOccurrenceState(occurrence, checked ? 'done' : 'open');
}
