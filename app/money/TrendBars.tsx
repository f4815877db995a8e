import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { swatchColor, themedStyles, useTheme } from '@/components/common/theme';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import type { MonthSpending } from '@/rules/money/spending';
import { formatMonth } from '@/rules/time/wording';

const HEIGHT = 150;

/** A bar for each month, stacked by category. At least one month must have spending. */
export function TrendBars({ trend }: { trend: MonthSpending[] }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { money } = useFormat();
  const highest = Math.max(...trend.map(({ amountMinor }) => amountMinor));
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
        {trend.map(({ month, byCategory }) => (
          <View key={month} style={styles.bar}>
            {byCategory.map(({ category, amountMinor }) => (
              <View
                key={category.id}
                style={{
                  height: (HEIGHT * amountMinor) / highest,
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
            {formatMonth(month, 'MMMMM')}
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
    borderTopWidth: BORDER,
    borderBottomWidth: BORDER,
    borderColor: theme.rule,
  },
  bar: {
    flex: 1,
    flexDirection: 'column-reverse',
    marginHorizontal: '1%',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    overflow: 'hidden',
  },
  axis: { flexDirection: 'row' },
  initial: { flex: 1 },
}));
