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
import { drawnOf, type MonthSpending } from '@/rules/money/spending';
import { formatMonth } from '@/rules/time/wording';

const HEIGHT = 150;
const WIDEST_BAR = 64;
/** What a month's short name needs, at the usual text size. */
const NAME_WIDTH = 34;

/** The part of a bar between two heights. Its round corners may run through several thin pieces. */
function sliceOf(
  { left, right, peak }: { left: number; right: number; peak: number },
  top: number,
  foot: number,
): string {
  const straightFrom = peak + RADIUS;
  const inset = (y: number): number =>
    y >= straightFrom ? 0 : RADIUS - Math.sqrt(Math.max(RADIUS ** 2 - (straightFrom - y) ** 2, 0));
  const knee = Math.min(Math.max(straightFrom, top), foot);
  const arc = knee > top ? `A${RADIUS} ${RADIUS} 0 0 1` : 'L';
  const up = `M${left + inset(foot)} ${foot}V${knee}${arc} ${left + inset(top)} ${top}`;
  return `${up}H${right - inset(top)}${arc} ${right - inset(foot)} ${knee}V${foot}Z`;
}

/** The outline of each category's piece of each bar. */
function piecesOf(
  trend: MonthSpending[],
  highest: number,
  width: number,
): { color: string; path: string }[] {
  const column = width / trend.length;
  const across = Math.min(WIDEST_BAR, column - SPACE.small);
  return trend.flatMap(({ amountMinor: total, byCategory }, place) => {
    const drawn = total > 0 ? drawnOf(byCategory) : [];
    const height = (HEIGHT * total) / highest;
    const scale = height / totalOf(drawn);
    const left = (place + 0.5) * column - across / 2;
    const bar = { left, right: left + across, peak: HEIGHT - height };
    let top = HEIGHT;
    return drawn.map(({ category, amountMinor }) => {
      const foot = top;
      top -= amountMinor * scale;
      return { color: category.color, path: sliceOf(bar, top, foot) };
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
  const pattern = width / trend.length < NAME_WIDTH * theme.textScale ? 'MMMMM' : 'MMM';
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
