import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import type { Routes } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Wallet } from '@/components/icons/glyphs';
import { AddButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { leftOfLimit, type LeftToSpend, leftToSpend, type LimitLeft } from '@/rules/money/budget';
import { orderedCategories } from '@/rules/money/categories';
import { inCategory, type Ledger, loggedMonths, monthLedger } from '@/rules/money/ledger';
import { limitIn } from '@/rules/money/limits';
import type { Category } from '@/rules/money/schema';
import { type CategorySpending, spendingByCategory } from '@/rules/money/spending';
import type { Records } from '@/rules/records/records';
import { type Day, earlier, endOfMonth, later, type Month, startOfMonth } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { useDerived } from '@/stores/useDerived';
import { showCategory, showMonth, useMoneyView, useShownMonth } from '@/stores/viewState/money';
import { LeftToSpendTile } from './LeftToSpendTile';
import { Legend } from './Legend';
import { MonthSelector } from './MonthSelector';
import { SpendingDonut } from './SpendingDonut';
import { TransactionList } from './TransactionList';

/** The buttons beside Money's title. Large text folds them into a menu, where their names fit. */
function MoneyLinks({ trend }: { trend: Routes['SpendingTrend'] }): ReactNode {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const links = [
    { label: 'Trend', onPress: () => navigation.navigate('SpendingTrend', trend) },
    { label: 'Budget', onPress: () => navigation.navigate('Budget') },
    { label: 'Bills', onPress: () => navigation.navigate('Bills') },
  ];

  async function openMenu(): Promise<void> {
    const options = links.map((link) => ({ value: link, label: link.label }));
    (await chooseOption('Money', options))?.onPress();
  }

  if (largeText) return <Button label="Menu" small onPress={openMenu} />;
  return links.map((link) => <Button key={link.label} small {...link} />);
}

interface MonthOverview {
  /** The chosen category's part of the month, or all of it. */
  listed: Ledger;
  chosen?: Category;
  spending: CategorySpending[];
  limits: LimitLeft[];
  left?: LeftToSpend;
  anyLogged: boolean;
}

function monthOverview(
  records: Records,
  month: Month,
  today: Day,
  categoryId: string | null,
): MonthOverview {
  const { categories } = records;
  const ledger = monthLedger(records, month);
  const chosen = orderedCategories(categories).find(({ id }) => id === categoryId);
  const spending = spendingByCategory(
    [ledger],
    categories,
    (category) => category.id === categoryId || limitIn(category, month) !== undefined,
  );
  return {
    listed: chosen ? inCategory(ledger, chosen.id, categories) : ledger,
    chosen,
    spending,
    limits: spending.flatMap(({ category }) => leftOfLimit(records, category.id, month) ?? []),
    left: leftToSpend(records, month, today),
    anyLogged: loggedMonths(records).length > 0,
  };
}

export function MoneyScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = useFormat();
  const month = useShownMonth();
  const categoryId = useMoneyView((view) => view.categoryId);
  const { listed, spending, limits, left, chosen, anyLogged } = useDerived(
    useCallback(
      (records) => monthOverview(records, month, today, categoryId),
      [month, today, categoryId],
    ),
  );
  const nearestDay = earlier(later(today, startOfMonth(month)), endOfMonth(month));
  const add = (): void => navigation.navigate('ExpenseForm', { prefill: { date: nearestDay } });

  const summary = (
    <>
      <SpendingDonut spending={spending} chosenId={chosen?.id}>
        <Legend
          spending={spending}
          limitOf={(id) => limits.find(({ category }) => category.id === id)}
          folding
          chosenId={chosen?.id}
          onChoose={showCategory}
        />
      </SpendingDonut>
      {left && !chosen && <LeftToSpendTile left={left} />}
    </>
  );

  return (
    <Screen
      eyebrow={listed.expenses.length > 0 ? countOf(listed.expenses.length, 'expense') : 'Spending'}
      title="Money"
      aside={<MoneyLinks trend={{ lastMonth: month, categoryId: chosen?.id }} />}
      dock={
        <>
          <MonthSelector month={month} onChange={showMonth} />
          <AddButton label="New expense" onPress={add} />
        </>
      }
    >
      {spending.length > 0 || left ? (
        <TransactionList
          ledger={listed}
          subject={month}
          firstRows={9}
          ListHeaderComponent={summary}
          ListEmptyComponent={
            <Hint>Nothing spent here in this month. Tap + to add an expense.</Hint>
          }
        />
      ) : (
        <EmptyState
          icon={Wallet}
          title={anyLogged ? `No expenses in ${formatMonth(month)}` : 'No expenses yet'}
          text="Log what you spend, and see where it goes."
          action={{ label: 'Add an expense', onPress: add }}
        />
      )}
    </Screen>
  );
}
