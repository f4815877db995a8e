import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { ChartColumn } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { SPACE } from '@/constants/sizes';
import { monthLedger, totalOf } from '@/rules/money/ledger';
import {
  firstSpendingMonth,
  monthlyAverage,
  spendingByCategory,
  spendingTrend,
  TREND_MONTHS,
  trendMonths,
} from '@/rules/money/spending';
import { addMonths, earlier, type Month, monthOf } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { useAllRecords } from '@/stores/records';
import { showCategory, showMonth } from '@/stores/viewState/money';
import { describeSpent, Legend } from './Legend';
import { TrendBars } from './TrendBars';

export function TrendScreen({ route, navigation }: RouteProps<'SpendingTrend'>): ReactNode {
  const format = useFormat();
  const { money, today } = format;
  const records = useAllRecords();
  const [lastMonth, setLastMonth] = useState(route.params.lastMonth);
  const [categoryId, setCategoryId] = useState(route.params.categoryId ?? null);
  const thisMonth = monthOf(today);
  const months = trendMonths(records, lastMonth);
  const [firstMonth = lastMonth] = months;
  const spending = spendingByCategory(
    months.map((month) => monthLedger(records, month)),
    records.categories,
    ({ id }) => id === categoryId,
  );
  const chosenId = spending.find(({ category }) => category.id === categoryId)?.category.id;
  const trend = spendingTrend(records, months, chosenId);
  const total = totalOf(trend);
  const average = monthlyAverage(trend, thisMonth);

  function open(month: Month): void {
    showMonth(month);
    showCategory(chosenId ?? null);
    navigation.goBack();
  }

  return (
    <Screen
      eyebrow={[...new Set([firstMonth, lastMonth])]
        .map((month) => formatMonth(month, 'MMM yyyy'))
        .join(' – ')}
      title="Trend"
      dock={
        <>
          <BackButton />
          <Button
            label="Earlier"
            grow
            disabled={firstMonth <= (firstSpendingMonth(records) ?? firstMonth)}
            onPress={() => setLastMonth(addMonths(lastMonth, -TREND_MONTHS))}
          />
          <Button
            label="Later"
            grow
            disabled={lastMonth >= thisMonth}
            onPress={() => setLastMonth(earlier(addMonths(lastMonth, TREND_MONTHS), thisMonth))}
          />
        </>
      }
    >
      {[...spending, ...trend].every(({ amountMinor }) => amountMinor === 0) ? (
        <EmptyState
          icon={ChartColumn}
          title="Nothing spent in these months"
          text="Log expenses, and their months line up here."
        />
      ) : (
        <List
          usuallyShort
          data={[...trend].reverse()}
          firstRows={4}
          keyExtractor={({ month }) => month}
          ListHeaderComponent={
            <View style={styles.summary}>
              <TrendBars trend={trend} />
              <StatTiles>
                <StatTile label={`In ${countOf(months.length, 'month')}`} value={money(total)} />
                {average !== null && <StatTile label="Average month" value={money(average)} />}
              </StatTiles>
              <Legend spending={spending} chosenId={chosenId} onChoose={setCategoryId} />
              <SectionTitle title="By month" />
            </View>
          }
          renderItem={({ item: { month, amountMinor } }) => (
            <Row
              title={formatMonth(month)}
              detail={month === thisMonth ? 'So far' : undefined}
              figure={describeSpent(amountMinor, format)}
              onPress={() => open(month)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.tight, paddingBottom: SPACE.tight } });
