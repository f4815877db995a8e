import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Donut, DONUT_HOLE } from '@/components/charts/Donut';
import { useFormat } from '@/components/common/format';
import { Text, typeStyle } from '@/components/common/Text';
import { swatchColor, useTheme } from '@/components/common/theme';
import { SPACE } from '@/constants/sizes';
import { totalOf } from '@/rules/money/ledger';
import { type CategorySpending, describeShare, drawnOf } from '@/rules/money/spending';

/** The width of a digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.58;
const TOTAL_SIZES = ['figure', 'large'] as const;

interface SpendingDonutProps {
  spending: CategorySpending[];
  chosenId?: string;
}

export function SpendingDonut({ spending, chosenId }: SpendingDonutProps): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const spent = drawnOf(spending);
  const amount = format.money(totalOf(spending));
  const sizeInHole = TOTAL_SIZES.find(
    (size) =>
      !theme.largeText &&
      amount.length * typeStyle(theme, size).fontSize * DIGIT_WIDTH < DONUT_HOLE - SPACE.tight,
  );
  const total = (
    <View accessible role="group" aria-label={`Total spent: ${amount}`}>
      <Text size="secondary" tone="muted" centered>
        Total spent
      </Text>
      <Text size={sizeInHole ?? 'figure'} strong={sizeInHole === 'large'} centered>
        {amount}
      </Text>
    </View>
  );
  const shares = spent.map((row) => `${row.category.name} ${describeShare(row)}`);
  return (
    <View style={styles.chart}>
      {!sizeInHole && total}
      <Donut
        label={`Spending by category: ${shares.join(', ') || 'none'}`}
        slices={spent.map(({ category, amountMinor }) => ({
          value: amountMinor,
          color: swatchColor(theme, category.color),
          dimmed: chosenId !== undefined && category.id !== chosenId,
        }))}
      >
        {sizeInHole && total}
      </Donut>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignItems: 'center',
    gap: SPACE.small,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.small,
  },
});
