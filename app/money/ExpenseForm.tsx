import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { AmountField } from '@/components/ui/form/AmountField';
import { DateField, TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { categoryOf } from '@/rules/money/categories';
import { amountText, expenseDraftSchema } from '@/rules/money/drafts';
import { suggestCategory } from '@/rules/money/expenses';
import { deleteExpense, saveExpense } from '@/stores/money';
import { currentRecords } from '@/stores/records';
import { CategoryChips } from './CategoryChips';

/** More characters than this would not fit a small phone in large figures. */
const LONG_AMOUNT = 9;

function suggestionFor(note: string): string {
  return suggestCategory(currentRecords(), note) ?? '';
}

export function ExpenseForm({ route, navigation }: RouteProps<'ExpenseForm'>): ReactNode {
  const format = useFormat();
  const { largeText } = useTheme();
  const { id, prefill } = route.params ?? {};
  const [expense] = useState(() => (id ? currentRecords().expenses.get(id) : undefined));
  const form = useForm(expenseDraftSchema(format), () => {
    const { amountMinor, note = '', date = format.today } = expense ?? prefill ?? {};
    const categoryId = expense
      ? categoryOf(currentRecords().categories, expense.categoryId).id
      : suggestionFor(note);
    return { amountMinor: amountText(amountMinor, format), categoryId, date, note };
  });
  // A suggestion never overrules the user's own choice.
  const [categoryChosen, setCategoryChosen] = useState(expense !== undefined);

  return (
    <FormScreen
      eyebrow={expense ? 'Edit' : 'New'}
      title="Expense"
      aside={
        <Button
          label="Categories"
          icon={Tags}
          iconOnly={largeText}
          small
          onPress={() => navigation.navigate('Categories')}
        />
      }
      form={form}
      onSave={(details) => saveExpense(details, expense?.id)}
      onDelete={expense && (() => deleteExpense(expense.id))}
    >
      <AmountField
        size={form.values.amountMinor.length > LONG_AMOUNT ? 'body' : 'figure'}
        autoFocus={!expense && !prefill?.amountMinor}
        {...form.field('amountMinor')}
      />
      <CategoryChips
        {...form.field('categoryId')}
        onChange={(categoryId) => {
          setCategoryChosen(true);
          form.set({ categoryId });
        }}
      />
      <TitleField
        label="Note"
        placeholder="Optional"
        value={form.values.note}
        onChange={(note) =>
          form.set(categoryChosen ? { note } : { note, categoryId: suggestionFor(note) })
        }
      />
      <DateField label="Date" text={format.nearDay(form.values.date)} {...form.field('date')} />
    </FormScreen>
  );
}
