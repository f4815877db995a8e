import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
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
import { leftOfLimit, leftToSpend } from '@/rules/money/budget';
import { orderedCategories } from '@/rules/money/categories';
import { inCategory, loggedMonths, monthLedger } from '@/rules/money/ledger';
import { limitIn } from '@/rules/money/limits';
import { spendingByCategory } from '@/rules/money/spending';
import { earlier, endOfMonth, later, startOfMonth } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { useAllRecords } from '@/stores/records';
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

export function MoneyScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = useFormat();
  const month = useShownMonth();
  const categoryId = useMoneyView((view) => view.categoryId);
  const records = useAllRecords();
  const { expenses, refunds, incomes, categories } = records;
  const ledger = useMemo(
    () => monthLedger({ expenses, refunds, incomes }, month),
    [expenses, refunds, incomes, month],
  );
  const anyLogged = loggedMonths(records).length > 0;
  const spending = spendingByCategory(
    [ledger],
    categories,
    (category) => category.id === categoryId || limitIn(category, month) !== undefined,
  );
  const chosen = orderedCategories(categories).find(({ id }) => id === categoryId);
  const listed = useMemo(
    () => (chosen ? inCategory(ledger, chosen.id, categories) : ledger),
    [ledger, categories, chosen],
  );
  const left = leftToSpend(records, month, today);
  const nearestDay = earlier(later(today, startOfMonth(month)), endOfMonth(month));
  const add = (): void => navigation.navigate('ExpenseForm', { prefill: { date: nearestDay } });

  const summary = (
    <>
      <SpendingDonut spending={spending} chosenId={chosen?.id}>
        <Legend
          spending={spending}
          limitOf={(id) => leftOfLimit(records, id, month)}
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
