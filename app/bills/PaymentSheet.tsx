import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { AmountField } from '@/components/ui/form/AmountField';
import { DateField, ToggleField } from '@/components/ui/form/fields';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { paymentDraftSchema } from '@/rules/bills/draft';
import { unpaidDueAfter } from '@/rules/bills/dueDates';
import type { Bill } from '@/rules/bills/schema';
import { categoryOf } from '@/rules/money/categories';
import { amountText } from '@/rules/money/drafts';
import { payBill } from '@/stores/bills';
import { useAllRecords } from '@/stores/records';

function PaymentSheet({ bill, close }: { bill: Bill; close(): void }): ReactNode {
  const format = useFormat();
  const records = useAllRecords();
  const form = useForm(paymentDraftSchema(format), {
    amountMinor: amountText(bill.amountMinor, format),
    paidOn: format.today,
    logExpense: true,
  });
  const { paidOn, logExpense } = form.values;
  const following = unpaidDueAfter(records, bill, bill.nextDue);

  async function pay(): Promise<void> {
    const details = form.submit();
    if (details && (await payBill(bill, details))) close();
  }

  return (
    <Sheet
      title={bill.name}
      dock={<CancelOrDone doneLabel="Mark paid" onCancel={close} onDone={pay} />}
    >
      <AmountField {...form.field('amountMinor')} />
      <DateField label="Paid on" text={format.nearDay(paidOn)} {...form.field('paidOn')} />
      <ToggleField
        label="Log an expense"
        text={logExpense ? `In ${categoryOf(records.categories, bill.categoryId).name}` : 'Off'}
        {...form.field('logExpense')}
      />
      <Hint>
        Due {format.day(bill.nextDue)}. The next is due {format.day(following)}.
      </Hint>
    </Sheet>
  );
}

export function askToMarkPaid(bill: Bill): Promise<void> {
  return openSheet<void>((close) => <PaymentSheet bill={bill} close={close} />);
}
