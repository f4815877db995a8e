import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { swatchColor, themedStyles, useTheme } from '@/components/common/theme';
import { usePageWidth } from '@/components/common/useSize';
import { drawingStyle } from '@/components/icons/Icon';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import { groupBy } from '@/rules/groupBy';
import { totalOf } from '@/rules/money/ledger';
import { drawnOf, type MonthSpending, TREND_MONTHS } from '@/rules/money/spending';
import { formatMonth } from '@/rules/time/wording';

const HEIGHT = 150;
const WIDEST_BAR = 64;

/** The outline of each category's piece of each bar. A bar's top piece has round corners. */
function piecesOf(
  trend: MonthSpending[],
  highest: number,
  width: number,
): { color: string; path: string }[] {
  const column = width / trend.length;
  const across = Math.min(WIDEST_BAR, column - SPACE.small);
  return trend.flatMap(({ amountMinor: total, byCategory }, place) => {
    const drawn = total > 0 ? drawnOf(byCategory) : [];
    const scale = (HEIGHT * total) / highest / totalOf(drawn);
    const left = (place + 0.5) * column - across / 2;
    let top = HEIGHT;
    return drawn.map(({ category, amountMinor }, index) => {
      const foot = top;
      top -= amountMinor * scale;
      const r = index === drawn.length - 1 ? Math.min(RADIUS, foot - top) : 0;
      const corner = `a${r} ${r} 0 0 1 ${r}`;
      const path = `M${left} ${foot}V${top + r}${corner} ${-r}h${across - 2 * r}${corner} ${r}V${foot}Z`;
      return { color: category.color, path };
    });
  });
}

/** A bar for each month, stacked by category. It is as high as the month's total. */
export function TrendBars({ trend }: { trend: MonthSpending[] }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { money } = useFormat();
  const width = usePageWidth() - 2 * SPACE.tight;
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
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${width} ${HEIGHT}`}
          preserveAspectRatio="none"
          style={drawingStyle}
        >
          {[...groupBy(piecesOf(trend, highest, width), ({ color }) => color)].map(
            ([color, pieces]) => (
              <Path
                key={color}
                d={pieces.map(({ path }) => path).join('')}
                fill={swatchColor(theme, color)}
              />
            ),
          )}
        </Svg>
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
  plot: { borderTopWidth: BORDER, borderBottomWidth: BORDER, borderColor: theme.rule },
  axis: { flexDirection: 'row' },
  initial: { flex: 1 },
}));
