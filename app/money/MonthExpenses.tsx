import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { SectionedList, type SectionedListRef } from '@/components/ui/SectionedList';
import { categoryOf } from '@/rules/money/categories';
import { type Ledger, transactionsByDay } from '@/rules/money/ledger';
import type { Expense } from '@/rules/money/schema';
import type { CategorySpending } from '@/rules/money/spending';
import type { Month } from '@/rules/time/days';
import { joinDetails } from '@/rules/words';
import { useRecords } from '@/stores/records';
import { showCategory } from '@/stores/viewState/money';
import { CategoryIcon } from './CategoryIcon';
import { Legend } from './Legend';
import { SpendingDonut } from './SpendingDonut';

function ExpenseRow({ id, amountMinor, categoryId, note, billId }: Expense): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const category = useRecords((records) => categoryOf(records.categories, categoryId));
  return (
    <Row
      title={note || category.name}
      detail={joinDetails(note && category.name, billId && 'bill payment')}
      figure={format.money(amountMinor)}
      startIcon={<CategoryIcon category={category} />}
      onPress={() => navigation.navigate('ExpenseForm', { id })}
    />
  );
}

interface MonthExpensesProps {
  month: Month;
  spending: CategorySpending[];
  /** The category that `expenses` has been narrowed to. */
  chosenId?: string;
  ledger: Ledger;
}

/** The donut and its legend, which scroll away above the days' expenses. */
export function MonthExpenses({
  month,
  spending,
  chosenId,
  ledger,
}: MonthExpensesProps): ReactNode {
  const format = useFormat();
  const sections = useMemo(
    () =>
      transactionsByDay(ledger).map((spent) => ({
        heading: { title: format.nearDay(spent.day), note: format.money(spent.spentMinor) },
        items: spent.transactions.filter((row) => row.kind === 'expense'),
      })),
    [ledger, format],
  );
  const list = useRef<SectionedListRef<Expense>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [month]);
  return (
    <SectionedList
      ref={list}
      sections={sections}
      ListHeaderComponent={
        <>
          <SpendingDonut spending={spending} chosenId={chosenId} />
          <Legend spending={spending} withLimits chosenId={chosenId} onChoose={showCategory} />
        </>
      }
      ListEmptyComponent={<Hint>Nothing spent here in this month. Tap + to add an expense.</Hint>}
      keyOf={({ id }) => id}
      renderItem={(expense) => <ExpenseRow {...expense} />}
    />
  );
}
