import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { swatchColor, themedStyles, useTheme } from '@/components/common/theme';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import { drawnOf, type MonthSpending, TREND_MONTHS } from '@/rules/money/spending';
import { formatMonth } from '@/rules/time/wording';

const HEIGHT = 150;
const WIDEST_BAR = 64;

/** A bar for each month, stacked by category. It is as high as the month's total. */
export function TrendBars({ trend }: { trend: MonthSpending[] }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { money } = useFormat();
  const highest = Math.max(...trend.map(({ amountMinor }) => amountMinor));
  if (highest <= 0) return null;
  const pattern = trend.length > TREND_MONTHS / 2 || theme.textScale > 1 ? 'MMMMM' : 'MMM';
  const inWords = trend.map(
    ({ month, amountMinor }) => `${formatMonth(month)} ${money(amountMinor)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Spending by month: ${inWords.join(', ')}`}
      style={styles.chart}
    >
      <Text size="small" tone="muted">
        {money(highest)}
      </Text>
      <View style={styles.plot}>
        {trend.map(({ month, amountMinor: total, byCategory }) => (
          <View
            key={month}
            style={[styles.bar, { height: (HEIGHT * Math.max(total, 0)) / highest }]}
          >
            {drawnOf(byCategory).map(({ category, amountMinor }) => (
              <View
                key={category.id}
                style={{
                  flex: amountMinor,
                  backgroundColor: swatchColor(theme, category.color),
                }}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {trend.map(({ month }) => (
          <Text key={month} size="small" tone="muted" centered style={styles.initial}>
            {formatMonth(month, pattern)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  chart: { gap: SPACE.tight, paddingHorizontal: SPACE.tight, paddingBottom: SPACE.tight },
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    borderTopWidth: BORDER,
    borderBottomWidth: BORDER,
    borderColor: theme.rule,
  },
  bar: {
    flex: 1,
    maxWidth: WIDEST_BAR,
    flexDirection: 'column-reverse',
    marginHorizontal: '1%',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    overflow: 'hidden',
  },
  axis: { flexDirection: 'row' },
  initial: { flex: 1 },
}));
