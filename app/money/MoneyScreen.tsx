import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Receipt from 'lucide-react-native/icons/receipt';
import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useMemo } from 'react';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { Banner } from '@/components/ui/Banner';
import { AddButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { categoryOf } from '@/rules/money/categories';
import { spendingByCategory } from '@/rules/money/spending';
import { formatMonth } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { useRecords } from '@/stores/records';
import { showCategory, showMonth, useMoneyView, useShownMonth } from '@/stores/viewState/moneyView';
import { MonthExpenses } from './MonthExpenses';
import { MonthSelector } from './MonthSelector';

export function MoneyScreen(): ReactNode {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const month = useShownMonth();
  const categoryId = useMoneyView((view) => view.categoryId);
  const expenses = useRecords((records) => records.expenses.part(month));
  const categories = useRecords((records) => records.categories);
  const anyLogged = useRecords((records) => records.expenses.parts.size > 0);
  const spending = useMemo(() => spendingByCategory(expenses, categories), [expenses, categories]);
  const chosen = spending.find(({ category }) => category.id === categoryId)?.category;
  const listed = useMemo(
    () =>
      expenses.filter(
        (expense) => !chosen || categoryOf(categories, expense.categoryId) === chosen,
      ),
    [expenses, categories, chosen],
  );
  const add = (): void => navigation.navigate('ExpenseForm');

  return (
    <Screen
      eyebrow={anyLogged ? countOf(listed.length, 'expense') : 'See where it goes'}
      title="Money"
      aside={
        <>
          <Button
            label="Trend"
            icon={ChartColumn}
            iconOnly
            small
            onPress={() =>
              navigation.navigate('SpendingTrend', { lastMonth: month, categoryId: chosen?.id })
            }
          />
          <Button
            label="Categories and limits"
            icon={Tags}
            iconOnly
            small
            onPress={() => navigation.navigate('Categories')}
          />
          <Button
            label="Bills"
            icon={Receipt}
            iconOnly={largeText}
            small
            onPress={() => navigation.navigate('Bills')}
          />
        </>
      }
      footer={
        chosen && (
          <Banner icon={ListFilter} tone="muted" text={`Only ${chosen.name}`}>
            <Button label="Show all" small onPress={() => showCategory(null)} />
          </Banner>
        )
      }
      dock={
        <>
          <MonthSelector month={month} onChange={showMonth} />
          <AddButton label="New expense" onPress={add} />
        </>
      }
    >
      {spending.length > 0 ? (
        <MonthExpenses key={month} spending={spending} chosen={chosen} expenses={listed} />
      ) : (
        <EmptyState
          icon={Wallet}
          title={anyLogged ? `No expenses in ${formatMonth(month)}` : 'No expenses yet'}
          text="Log what you spend, and see each month by category."
          action={{ label: 'Add an expense', onPress: add }}
        />
      )}
    </Screen>
  );
}
