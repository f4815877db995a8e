import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Banknote, ChevronRight, Plus, Tags, Wallet } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { BackButton } from '@/components/ui/Dock';
import { AmountField } from '@/components/ui/form/AmountField';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { describeCycle } from '@/rules/bills/cycle';
import { leftOfLimit } from '@/rules/money/budget';
import { orderedCategories } from '@/rules/money/categories';
import { amountText, typedLimit } from '@/rules/money/drafts';
import { nextPayday } from '@/rules/money/income';
import { monthOf } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { capitalize, joinDetails } from '@/rules/words';
import { saveCategory, setBudget } from '@/stores/money';
import { useAllRecords } from '@/stores/records';
import { CategoryIcon } from './CategoryIcon';
import { describeLimitLeft } from './Legend';

interface LimitProps {
  title: string;
  amountMinor?: number;
  onSave(amountMinor: number | undefined): Promise<boolean>;
}

function LimitSheet({
  title,
  amountMinor,
  onSave,
  close,
}: LimitProps & { close(): void }): ReactNode {
  const format = useFormat();
  const form = useForm(v.object({ limit: typedLimit(format) }), {
    limit: amountText(amountMinor, format),
  });
  async function save(): Promise<void> {
    const checked = form.submit();
    if (checked && (await onSave(checked.limit))) close();
  }
  return (
    <Sheet title={title} dock={<CancelOrDone doneLabel="Save" onCancel={close} onDone={save} />}>
      <AmountField label="A month" placeholder="None" autoFocus {...form.field('limit')} />
      <Hint>
        It holds from {formatMonth(monthOf(format.today), 'MMMM')} on, and earlier months stay as
        they were.{!!amountMinor && ' Empty it to have none.'}
      </Hint>
    </Sheet>
  );
}

function LimitRow({ amountMinor, onSave, ...row }: LimitProps & RowProps): ReactNode {
  const { money } = useFormat();
  return (
    <Row
      {...row}
      figure={amountMinor ? money(amountMinor) : undefined}
      endIcon={<Icon glyph={ChevronRight} tone="muted" />}
      onPress={() =>
        openSheet<void>((close) => (
          <LimitSheet title={row.title} amountMinor={amountMinor} onSave={onSave} close={close} />
        ))
      }
    />
  );
}

/** What there is to spend each month: the budget, the limits and the regular income. */
export function BudgetScreen(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const month = monthOf(format.today);
  const budget = records.settings.budget?.monthlyLimitMinor;
  return (
    <Screen
      eyebrow={`From ${formatMonth(month)}`}
      title="Budget"
      dock={
        <>
          <BackButton />
          <Button
            label="Categories"
            icon={Tags}
            grow
            onPress={() => navigation.navigate('Categories')}
          />
        </>
      }
    >
      <ScrollArea>
        <LimitRow
          title="Monthly budget"
          detail={budget ? 'All spending, with bills' : 'None, so Money goes by your income'}
          startIcon={<Icon glyph={Wallet} />}
          amountMinor={budget}
          onSave={setBudget}
        />
        <SectionTitle title="Category limits" />
        {orderedCategories(records.categories).map((category) => {
          const { id, name, color } = category;
          const left = leftOfLimit(records, id, month);
          return (
            <LimitRow
              key={id}
              title={name}
              detail={left ? describeLimitLeft(left, format) : 'No limit'}
              detailTone={left && left.leftMinor < 0 ? 'bad' : 'muted'}
              startIcon={<CategoryIcon category={category} />}
              amountMinor={category.monthlyLimitMinor}
              onSave={(monthlyLimitMinor) => saveCategory({ name, color, monthlyLimitMinor }, id)}
            />
          );
        })}
        <SectionTitle title="Regular income" />
        {records.regularIncomes.all().map((regular) => (
          <Row
            key={regular.id}
            title={regular.note || 'Income'}
            detail={joinDetails(
              capitalize(describeCycle(regular)),
              `next ${format.day(nextPayday(regular), 'short')}`,
            )}
            figure={`+${format.money(regular.amountMinor)}`}
            figureTone="good"
            startIcon={<Icon glyph={Banknote} tone="good" />}
            endIcon={<Icon glyph={ChevronRight} tone="muted" />}
            onPress={() => navigation.navigate('RegularIncomeForm', { id: regular.id })}
          />
        ))}
        <Row
          title="Add a salary or other income"
          startIcon={<Icon glyph={Plus} />}
          onPress={() =>
            navigation.navigate('ExpenseForm', {
              prefill: { kind: 'income', repeat: { cycle: 'monthly' } },
            })
          }
        />
      </ScrollArea>
    </Screen>
  );
}
