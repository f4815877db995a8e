import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Donut, holeOf } from '@/components/charts/Donut';
import { useFormat } from '@/components/common/format';
import { Text, typeStyle } from '@/components/common/Text';
import { swatchColor, useTheme } from '@/components/common/theme';
import { SPACE } from '@/constants/sizes';
import { totalOf } from '@/rules/money/ledger';
import { type CategorySpending, describeShare, drawnOf } from '@/rules/money/spending';

/** The width of a digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.58;
const BESIDE_FROM_WIDTH = 360;
const RING_SIZE = 160;
/** With the page's margins. On a narrow phone the ring gives way to it. */
const ROOM_FOR_LEGEND = 222;
const TOTAL_SIZES = ['figure', 'large'] as const;

interface SpendingDonutProps {
  spending: CategorySpending[];
  chosenId?: string;
  /** The legend, which stands beside the ring where there is room. */
  children: ReactNode;
}

export function SpendingDonut({ spending, chosenId, children }: SpendingDonutProps): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const spent = drawnOf(spending);
  const amount = format.money(totalOf(spending));
  const { width } = useWindowDimensions();
  const beside = spending.length > 0 && width >= BESIDE_FROM_WIDTH * theme.textScale;
  const ring = beside ? Math.min(RING_SIZE, width - ROOM_FOR_LEGEND) : RING_SIZE;
  const sizeInHole = TOTAL_SIZES.find(
    (size) =>
      !theme.largeText &&
      amount.length * typeStyle(theme, size).fontSize * DIGIT_WIDTH < holeOf(ring) - SPACE.medium,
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
    <View style={styles.summary}>
      {!sizeInHole && total}
      <View style={beside ? styles.beside : styles.stacked}>
        <View style={!beside && styles.centered}>
          <Donut
            size={ring}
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
        <View style={beside && styles.legend}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.small, paddingBottom: SPACE.small },
  stacked: { gap: SPACE.small },
  centered: { alignItems: 'center' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  legend: { flex: 1 },
});
