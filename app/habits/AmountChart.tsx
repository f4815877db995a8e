import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { tint, useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import type { AmountBar } from '@/rules/habits/overview';
import type { Goal } from '@/rules/habits/schema';
import { describeAmount } from '@/rules/habits/wording';
import { formatDayAs } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';

const HEIGHT = 110;
const MAX_BAR_WIDTH = 28;

/** Bars of the amounts against a dashed line, which steps where the target changed. */
export function AmountChart({ bars, goal }: { bars: AmountBar[]; goal: Goal }): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const [{ width }, onLayout] = useSize();
  const written = (amount: number, unit?: string): string =>
    describeAmount(amount, format.decimalMark, unit);
  const total = bars.reduce((sum, { amount }) => sum + amount, 0);
  const most = Math.max(...bars.map(({ amount }) => amount));
  const top = Math.max(most, ...bars.map(({ target }) => target));
  const slot = width / bars.length;
  const barWidth = Math.min(slot * 0.7, MAX_BAR_WIDTH);
  const toY = (amount: number): number => HEIGHT - 1 - (amount / top) * (HEIGHT - 2);
  const isMet = ({ amount, target }: AmountBar): boolean =>
    goal.atMost ? amount <= target : amount >= target;
  const barsPath = (met: boolean): string =>
    bars
      .map((bar, i) =>
        isMet(bar) === met
          ? `M${(i + 0.5) * slot - barWidth / 2} ${HEIGHT}V${toY(bar.amount)}h${barWidth}V${HEIGHT}Z`
          : '',
      )
      .join('') || 'M0 0';
  const line = bars
    .map(({ target }, i) => `${i ? 'L' : 'M'}${i * slot} ${toY(target)}h${slot}`)
    .join('');
  const average = Number((total / bars.length).toFixed(most < 100 ? 1 : 0));
  const key = joinDetails(
    `${goal.atMost ? 'Limit' : 'Target'} ${written(goal.amount)}`,
    `average ${written(average)}`,
    `most ${written(most)}`,
  );
  const ends = [bars[0]!, bars.at(-1)!].map(({ day }) =>
    goal.per === 'month' ? formatDayAs(day, 'MMM yyyy') : format.day(day, 'short'),
  );

  return (
    <>
      <SectionTitle title={`Amounts by ${goal.per}`} note={`${written(total, goal.unit)} in all`} />
      <View
        accessible
        role="img"
        aria-label={`Amounts from ${ends.join(' to ')}. ${key}`}
        style={styles.chart}
      >
        <Text size="small" tone="muted">
          {key}
        </Text>
        <View style={styles.plot} onLayout={onLayout}>
          {width > 0 && (
            <Canvas style={{ width, height: HEIGHT }}>
              <Path path={barsPath(true)} color={theme.good} />
              <Path
                path={barsPath(false)}
                color={goal.atMost ? theme.bad : tint(theme.ink, 0.45)}
              />
              <Path path={line} style="stroke" strokeWidth={1} color={theme.text}>
                <DashPathEffect intervals={[4, 4]} />
              </Path>
            </Canvas>
          )}
        </View>
        <View style={styles.axis}>
          {ends.map((end) => (
            <Text key={end} size="small" tone="muted">
              {end}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SPACE.tight, gap: SPACE.tight },
  plot: { height: HEIGHT, overflow: 'hidden' },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
