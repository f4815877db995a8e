import { type ReactNode, useState } from 'react';
import { AttachField } from '@/app/attachments/AttachField';
import { useAttachments } from '@/app/attachments/useAttachments';
import type { RouteProps, Routes } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Tags } from '@/components/icons/glyphs';
import { PressField } from '@/components/ui/form/FieldRow';
import { DateField, TitleField, ToggleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { Segmented } from '@/components/ui/Segmented';
import { describeCycle } from '@/rules/bills/cycle';
import { categoryOf } from '@/rules/money/categories';
import { refundedOf, refundFor, refundProblem, suggestCategory } from '@/rules/money/expenses';
import { COLLECTION_OF_KIND, findTransaction, type Transaction } from '@/rules/money/ledger';
import {
  toTransactionDraft,
  type TransactionDetails,
  type TransactionDraft,
  transactionDraftSchema,
} from '@/rules/money/transactionDraft';
import { capitalize } from '@/rules/words';
import {
  deleteExpense,
  deleteIncome,
  deleteRefund,
  saveExpense,
  saveIncome,
  saveRefund,
} from '@/stores/money';
import { currentRecords, useRecords } from '@/stores/records';
import { AmountFields, KIND_OPTIONS } from './AmountFields';
import { CategoryChips } from './CategoryChips';
import { PaydayFields } from './RegularIncomeForm';

const DELETE = { expense: deleteExpense, income: deleteIncome, refund: deleteRefund };

type Params = NonNullable<Routes['ExpenseForm']>;

function suggestionFor(note: string): string {
  return suggestCategory(currentRecords(), note) ?? '';
}

function firstDraft(
  saved: Transaction | undefined,
  { prefill = {}, refundOf }: Params,
  format: Format,
): TransactionDraft {
  const records = currentRecords();
  const from = saved ?? (refundOf && refundFor(records, refundOf, format.today));
  if (from) {
    const categoryId = from.categoryId && categoryOf(records.categories, from.categoryId).id;
    return toTransactionDraft({ kind: 'refund', ...from, categoryId }, format);
  }
  const { note = '', date = format.today, categoryId = suggestionFor(note) } = prefill;
  return toTransactionDraft({ ...prefill, date, categoryId }, format);
}

/** For an expense, income or a refund. */
export function ExpenseForm({ route, navigation }: RouteProps<'ExpenseForm'>): ReactNode {
  const format = useFormat();
  const { largeText } = useTheme();
  const params = route.params ?? {};
  const [saved] = useState(() =>
    params.id ? findTransaction(currentRecords(), params.id) : undefined,
  );
  const schema = transactionDraftSchema(format, (details) =>
    refundProblem(currentRecords(), details, params, format),
  );
  const form = useForm(schema, () => firstDraft(saved, params, format));
  const attachments = useAttachments(COLLECTION_OF_KIND[saved?.kind ?? 'expense'], saved?.id);
  // A suggestion never overrules the user's own choice.
  const [categoryChosen, setCategoryChosen] = useState(!!(saved?.categoryId ?? params.refundOf));
  const refunded = useRecords((records) => (saved ? refundedOf(records, saved.id) : 0));
  const regular = useRecords(({ regularIncomes }) =>
    saved?.kind === 'income' ? regularIncomes.get(saved.regularIncomeId ?? '') : undefined,
  );
  const { kind, date, repeats } = form.values;
  const isTied =
    params.refundOf || regular || refunded > 0 || (saved?.kind === 'expense' && saved.billId);

  function save({
    kind: as,
    categoryId,
    repeat,
    ...details
  }: TransactionDetails): Promise<boolean> {
    if (as === 'income') return saveIncome({ ...details, repeat }, saved?.id, attachments);
    return as === 'refund'
      ? saveRefund({ ...details, categoryId, expenseId: params.refundOf }, saved?.id, attachments)
      : saveExpense({ ...details, categoryId }, saved?.id, attachments);
  }

  return (
    <FormScreen
      eyebrow={saved ? 'Edit' : 'New'}
      title={capitalize(kind)}
      aside={
        kind !== 'income' && (
          <Button
            label="Categories"
            icon={Tags}
            iconOnly={largeText}
            small
            onPress={() => navigation.navigate('Categories')}
          />
        )
      }
      form={attachments.guard(form)}
      onSave={save}
      onDelete={saved && (() => DELETE[saved.kind](saved.id))}
    >
      {!isTied && <Segmented label="Kind" options={KIND_OPTIONS} {...form.field('kind')} />}
      <AmountFields
        form={form}
        autoFocus={!saved && !params.refundOf && !params.prefill?.amountMinor}
      />
      {kind !== 'income' && (
        <CategoryChips
          {...form.field('categoryId')}
          onChange={(categoryId) => {
            setCategoryChosen(true);
            form.set({ categoryId });
          }}
        />
      )}
      <TitleField
        label="Note"
        placeholder={kind === 'income' ? 'Salary' : 'Groceries'}
        value={form.values.note}
        onChange={(note) =>
          form.set(categoryChosen ? { note } : { note, categoryId: suggestionFor(note) })
        }
      />
      <DateField label="Date" text={format.nearDay(date)} {...form.field('date')} />
      {kind === 'income' && !regular && <ToggleField label="Repeats" {...form.field('repeats')} />}
      {kind === 'income' && repeats && <PaydayFields form={form} loggedUntil={saved && date} />}
      {regular && (
        <PressField
          label="Repeats"
          text={capitalize(describeCycle(regular))}
          onPress={() => navigation.navigate('RegularIncomeForm', { id: regular.id })}
        />
      )}
      {saved?.kind === 'expense' && kind === 'expense' && (
        <PressField
          label="Refunded"
          text={refunded > 0 ? format.money(refunded) : 'No'}
          accessory={
            refunded < saved.amountMinor && (
              <Button
                label="Refund"
                small
                onPress={() => navigation.replace('ExpenseForm', { refundOf: saved.id })}
              />
            )
          }
        />
      )}
      <AttachField label={kind === 'income' ? undefined : 'Receipt'} attachments={attachments} />
    </FormScreen>
  );
}
