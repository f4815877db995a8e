import { Canvas, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { RADIUS } from '@/constants/sizes';
import { groupBy } from '@/rules/groupBy';
import type { DayState } from '@/rules/habits/kinds';
import { LEVEL_OPACITY, SHADE_OF, SIGN_STROKE, signColor, signPath, tileColor } from './shades';

const MAX_SIGN_RADIUS = 8.5;
const UNSCHEDULED_OPACITY = 0.55;

interface ShadedDaysProps {
  rows: DayState[][];
  columns: number;
  rowHeight: number;
  /** Puts each sign on a tile, with this much room between tiles. */
  tileGap?: number;
  /** How far each tile is filled from the bottom, from 0 to 1, row after row. */
  levels?: number[];
  /** Room left above each sign, for a date. */
  headroom?: number;
}

/** Draws a grid of days on one canvas that fills its parent, which supplies the words. */
export function ShadedDays({
  rows,
  columns,
  rowHeight,
  tileGap,
  levels = [],
  headroom = 0,
}: ShadedDaysProps): ReactNode {
  const theme = useTheme();
  const [{ width }, onLayout] = useSize();
  const columnWidth = width / columns;
  const radius = Math.min(MAX_SIGN_RADIUS, Math.min(columnWidth, rowHeight) * 0.44);
  const cells = rows.flatMap((states, row) =>
    states.map((state, column) => ({
      shade: SHADE_OF[state],
      x: (column + 0.5) * columnWidth,
      y: (row + 0.5) * rowHeight,
    })),
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]} onLayout={onLayout}>
      {width > 0 && (
        <Canvas style={{ width, height: rows.length * rowHeight }}>
          {tileGap !== undefined &&
            cells.flatMap(({ shade, x, y }, index) => {
              const tile = (share: number, color: string): ReactNode => (
                <RoundedRect
                  key={`${index} ${color}`}
                  x={x - (columnWidth - tileGap) / 2}
                  y={y + (rowHeight - tileGap) * (0.5 - share)}
                  width={columnWidth - tileGap}
                  height={(rowHeight - tileGap) * share}
                  r={RADIUS}
                  color={color}
                />
              );
              const level = levels[index];
              return level
                ? [
                    tile(1, tileColor(theme, 'future')),
                    tile(level, tint(theme.good, LEVEL_OPACITY)),
                  ]
                : tile(1, tileColor(theme, shade));
            })}
          {[...groupBy(cells, (cell) => cell.shade)].map(([shade, shaded]) => (
            <Path
              key={shade}
              path={shaded.map(({ x, y }) => signPath(shade, x, y + headroom / 2, radius)).join('')}
              color={signColor(theme, shade)}
              opacity={shade === 'unscheduled' ? UNSCHEDULED_OPACITY : 1}
              style={shade === 'done' ? 'fill' : 'stroke'}
              strokeWidth={SIGN_STROKE}
              strokeCap="round"
              strokeJoin="round"
            />
          ))}
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
