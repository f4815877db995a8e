import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { categoryOf } from '@/rules/money/categories';
import { monthlyAverage, spendingTrend, totalOf } from '@/rules/money/spending';
import { type Month, monthOf } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { useAllRecords } from '@/stores/records';
import { showCategory, showMonth } from '@/stores/viewState/moneyView';
import { categoryOptions } from './categoryOptions';
import { TrendBars } from './TrendBars';

const ALL = { value: null, label: 'All categories' };

export function TrendScreen({ route, navigation }: RouteProps<'SpendingTrend'>): ReactNode {
  const { money, today } = useFormat();
  const records = useAllRecords();
  const [categoryId, setCategoryId] = useState(route.params.categoryId ?? null);
  const trend = spendingTrend(records, route.params.lastMonth, categoryId);
  const total = totalOf(trend);
  const average = monthlyAverage(trend, monthOf(today));

  async function chooseCategory(): Promise<void> {
    const options = [ALL, ...categoryOptions(records.categories)];
    const chosen = await chooseOption<string | null>('Category', options, categoryId);
    if (chosen !== undefined) setCategoryId(chosen);
  }

  function open(month: Month): void {
    showMonth(month);
    showCategory(categoryId);
    navigation.goBack();
  }

  return (
    <Screen
      eyebrow={joinDetails(
        '12 months',
        categoryId ? categoryOf(records.categories, categoryId).name : ALL.label,
      )}
      title="Trend"
      dock={
        <>
          <BackButton />
          <Button label="Category" icon={ListFilter} grow onPress={chooseCategory} />
        </>
      }
    >
      {total === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title="Nothing to compare yet"
          text="Log expenses, and their months line up here."
        />
      ) : (
        <ScrollArea>
          <TrendBars trend={trend} />
          <StatTiles>
            <StatTile label="In 12 months" value={money(total)} />
            {average !== null && <StatTile label="Average month" value={money(average)} />}
          </StatTiles>
          <SectionTitle title="By month" />
          {[...trend].reverse().map(({ month, amountMinor }) => (
            <Row
              key={month}
              title={formatMonth(month)}
              detail={month === monthOf(today) ? 'So far' : undefined}
              figure={money(amountMinor)}
              onPress={() => open(month)}
            />
          ))}
        </ScrollArea>
      )}
    </Screen>
  );
}
