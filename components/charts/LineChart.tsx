import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path as SvgPath } from 'react-native-svg';
import { useFormat } from '@/components/common/format';
import { Text, typeStyle } from '@/components/common/Text';
import { swatchColor, useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { SPACE } from '@/constants/sizes';
import { type Line, type Marker, markerPath, plotLines } from '@/rules/charts/linePlot';
import { formatNumber } from '@/rules/decimals';

export const PLOT_HEIGHT = 170;
const LEVEL_LABEL_WIDTH = 34;
const KEY_SIZE = 10;
/** The default half second would ignore a slow press. */
const SLOWEST_TAP_MS = 10_000;

interface LineChartProps {
  /** The chart in words, for a screen reader. */
  label: string;
  /** Each has at least one point. Colours are in their stored form. */
  lines: (Line & { color: string })[];
  /** Spread evenly under the chart, from edge to edge. */
  axisLabels: string[];
  /** The `x` of the points to pick out. */
  touched?: number;
  onTouch(x: number | undefined): void;
}

export function LineChart({
  label,
  lines,
  axisLabels,
  touched,
  onTouch,
}: LineChartProps): ReactNode {
  const theme = useTheme();
  const { decimalMark } = useFormat();
  const [{ width }, onLayout] = useSize();
  const plot = useMemo(() => plotLines(lines, width, PLOT_HEIGHT), [lines, width]);
  const halfLine = typeStyle(theme, 'small').lineHeight / 2;
  const gutter = LEVEL_LABEL_WIDTH * theme.textScale;

  function nearestTo(touchX: number): number {
    const distance = (x: number): number => Math.abs(plot.toX(x) - touchX);
    return lines
      .flatMap(({ points }) => points.map(({ x }) => x))
      .reduce((best, x) => (distance(x) < distance(best) ? x : best));
  }
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACE.small)
    .maxDuration(SLOWEST_TAP_MS)
    .onStart(({ x }) => onTouch(nearestTo(x) === touched ? undefined : nearestTo(x)));
  // Only a sideways drag is taken, so that the list around the chart still scrolls.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACE.small, SPACE.small])
    .failOffsetY([-SPACE.medium, SPACE.medium])
    .onUpdate(({ x }) => onTouch(nearestTo(x)));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, { gap: halfLine - SPACE.tight, paddingTop: halfLine - SPACE.tight }]}
    >
      <View style={styles.body}>
        <View style={{ width: gutter }}>
          {plot.levels.map(({ value, y }) => (
            <Text
              key={value}
              size="small"
              tone="muted"
              style={[styles.level, { top: y - halfLine }]}
            >
              {formatNumber(value, decimalMark)}
            </Text>
          ))}
        </View>
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
          <View collapsable={false} style={styles.plot} onLayout={onLayout}>
            {width > 0 && (
              <Canvas style={{ width, height: PLOT_HEIGHT }}>
                <Path path={plot.grid} style="stroke" strokeWidth={1} color={theme.well} />
                {touched !== undefined && (
                  <Path
                    path={`M${plot.toX(touched)} 0V${PLOT_HEIGHT}`}
                    style="stroke"
                    strokeWidth={1}
                    color={theme.muted}
                  />
                )}
                {plot.lines.map(({ color, points, band, stroke, markers }) => {
                  const picked = points.find(({ x }) => x === touched || points.length === 1);
                  return (
                    <Group key={color} color={swatchColor(theme, color)}>
                      <Path path={band} opacity={0.18} />
                      <Path path={stroke} style="stroke" strokeWidth={2} strokeJoin="round" />
                      <Path path={markers} />
                      {picked && (
                        <Circle cx={plot.toX(picked.x)} cy={plot.toY(picked.average)} r={6} />
                      )}
                    </Group>
                  );
                })}
              </Canvas>
            )}
          </View>
        </GestureDetector>
      </View>
      <View style={[styles.axis, { marginLeft: theme.largeText ? 0 : gutter }]}>
        {axisLabels.map((text, index) => (
          <Text key={index} size="small" tone="muted">
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A line's marker, for a legend. */
export function LineKey({ marker, color }: { marker: Marker; color: string }): ReactNode {
  const theme = useTheme();
  const size = KEY_SIZE * theme.textScale;
  return (
    <Svg width={size} height={size} viewBox="-4 -4 8 8">
      <SvgPath d={markerPath(marker, '0 0')} fill={swatchColor(theme, color)} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SPACE.tight },
  body: { flexDirection: 'row' },
  level: { position: 'absolute' },
  plot: { flex: 1, height: PLOT_HEIGHT, overflow: 'hidden' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
