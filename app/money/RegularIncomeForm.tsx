import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { CycleFields } from '@/app/bills/CycleFields';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { useFormat } from '@/components/common/format';
import { DateField, TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { type Form, useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { typedInterval } from '@/rules/bills/cycle';
import { comingPaydays, nextPayday, regularFrom } from '@/rules/money/income';
import type { RegularIncome } from '@/rules/money/schema';
import {
  toTransactionDraft,
  type TransactionDraft,
  transactionDraftSchema,
} from '@/rules/money/transactionDraft';
import { type Day, LAST_DAY } from '@/rules/time/days';
import { countOf } from '@/rules/words';
import { changeRegularIncome, deleteRegularIncome } from '@/stores/money';
import { currentRecords } from '@/stores/records';
import { AmountFields } from './AmountFields';

interface PaydayFieldsProps {
  form: Form<TransactionDraft, unknown>;
  loggedUntil?: Day;
}

/** The cycle of a regular income, and what it means before it is saved. */
export function PaydayFields({ form, loggedUntil }: PaydayFieldsProps): ReactNode {
  const format = useFormat();
  const { date, cycle, anchorDay } = form.values;
  const interval = v.parse(v.fallback(typedInterval, 1), form.values.interval);
  const details = { amountMinor: 0, note: '', date, repeat: { cycle, interval, anchorDay } };
  const regular = { ...regularFrom(details, ''), loggedUntil };
  const days = comingPaydays(regular, LAST_DAY, 3).map((day) => format.day(day, 'short'));
  const passed = comingPaydays(regular, format.today).length;
  return (
    <>
      <CycleFields form={form} day={date} onMove={form.field('date').onChange} />
      <Hint>
        Logged on {days.join(', ')} and so on.
        {passed > 0 && ` Saving logs ${countOf(passed, 'payday')} at once.`}
      </Hint>
    </>
  );
}

function OpenForm({ regular }: { regular: RegularIncome }): ReactNode {
  const format = useFormat();
  const form = useForm(transactionDraftSchema(format), () =>
    toTransactionDraft(
      { ...regular, kind: 'income', date: nextPayday(regular), repeat: regular },
      format,
    ),
  );
  return (
    <FormScreen
      eyebrow="Edit"
      title="Regular income"
      form={form}
      onSave={({ amountMinor, foreign, date, note, repeat }) =>
        changeRegularIncome({ amountMinor, foreign, date, note, repeat: repeat! }, regular)
      }
      onDelete={() => deleteRegularIncome(regular.id)}
    >
      <Hint>Changing or deleting it leaves what is already logged.</Hint>
      <AmountFields form={form} />
      <TitleField label="Note" placeholder="Salary" {...form.field('note')} />
      <DateField label="Next payday" {...form.field('date')} />
      <PaydayFields form={form} loggedUntil={regular.loggedUntil} />
    </FormScreen>
  );
}

export function RegularIncomeForm({ route }: RouteProps<'RegularIncomeForm'>): ReactNode {
  const [regular] = useState(() => currentRecords().regularIncomes.get(route.params.id));
  useLeaveWhenGone(regular);
  return regular && <OpenForm regular={regular} />;
}
