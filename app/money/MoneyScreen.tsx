import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useMemo } from 'react';
import { AddButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { expensesIn, spendingByCategory } from '@/rules/money/spending';
import { formatMonth } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { useRecords } from '@/stores/records';
import { showMonth, useMoneyView, useShownMonth } from '@/stores/viewState/money';
import { MoneyLinks } from './MoneyLinks';
import { MonthExpenses } from './MonthExpenses';
import { MonthSelector } from './MonthSelector';

export function MoneyScreen(): ReactNode {
  const navigation = useNavigation();
  const month = useShownMonth();
  const categoryId = useMoneyView((view) => view.categoryId);
  const expenses = useRecords((records) => records.expenses.inMonth(month));
  const categories = useRecords((records) => records.categories);
  const anyLogged = useRecords((records) => records.expenses.months().length > 0);
  const spending = useMemo(
    () => spendingByCategory([expenses], categories, categoryId),
    [expenses, categories, categoryId],
  );
  const chosen = spending.find(({ category }) => category.id === categoryId)?.category;
  const listed = useMemo(
    () => (chosen ? expensesIn(chosen, expenses, categories) : expenses),
    [expenses, categories, chosen],
  );
  const add = (): void => navigation.navigate('ExpenseForm');

  return (
    <Screen
      eyebrow={anyLogged ? countOf(listed.length, 'expense') : 'Spending'}
      title="Money"
      aside={<MoneyLinks trend={{ lastMonth: month, categoryId: chosen?.id }} />}
      dock={
        <>
          <MonthSelector month={month} onChange={showMonth} />
          <AddButton label="New expense" onPress={add} />
        </>
      }
    >
      {spending.length > 0 ? (
        <MonthExpenses month={month} spending={spending} chosenId={chosen?.id} expenses={listed} />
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
