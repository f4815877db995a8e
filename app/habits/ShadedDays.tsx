import { Canvas, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { RADIUS } from '@/constants/sizes';
import { groupBy } from '@/rules/groupBy';
import type { DayState } from '@/rules/habits/dayStates';
import { SHADE_OF, SIGN_STROKE, signColor, signPath, tileColor } from './shades';

const MAX_SIGN_RADIUS = 8.5;
const UNSCHEDULED_OPACITY = 0.55;

interface ShadedDaysProps {
  rows: DayState[][];
  columns: number;
  rowHeight: number;
  /** Puts each sign on a tile, with this much room between tiles. */
  tileGap?: number;
}

/** Draws a grid of days on one canvas that fills its parent, which supplies the words. */
export function ShadedDays({ rows, columns, rowHeight, tileGap }: ShadedDaysProps): ReactNode {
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
            cells.map(({ shade, x, y }, index) => (
              <RoundedRect
                key={index}
                x={x - (columnWidth - tileGap) / 2}
                y={y - (rowHeight - tileGap) / 2}
                width={columnWidth - tileGap}
                height={rowHeight - tileGap}
                r={RADIUS}
                color={tileColor(theme, shade)}
              />
            ))}
          {[...groupBy(cells, (cell) => cell.shade)].map(([shade, shaded]) => (
            <Path
              key={shade}
              path={shaded.map(({ x, y }) => signPath(shade, x, y, radius)).join('')}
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
