import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/components/common/theme';

const SIZE = 160;
const THICKNESS = 15;
const RADIUS = (SIZE - THICKNESS) / 2;
/** Between two slices, as a fraction of the ring. */
const GAP = 0.006;
const DIMMED = 0.25;
/** Runs clockwise from the top, so that a slice is a trimmed stretch of it. */
const RING = `M${SIZE / 2} ${THICKNESS / 2} a${RADIUS} ${RADIUS} 0 1 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 1 1 0 ${-2 * RADIUS}Z`;

export const DONUT_HOLE = SIZE - 2 * THICKNESS;

interface Slice {
  /** More than 0. */
  value: number;
  color: string;
  dimmed?: boolean;
}

interface DonutProps {
  /** The chart in words. */
  label: string;
  slices: Slice[];
  /** Drawn in the hole. */
  children?: ReactNode;
}

function arcsOf(slices: Slice[]): (Slice & { start: number; end: number })[] {
  const total = slices.reduce((sum, { value }) => sum + value, 0);
  const gap = slices.length > 1 ? Math.min(GAP, 0.1 / slices.length) : 0;
  // Each slice gets a gap's width for free, so that the smallest can still be seen.
  const shared = 1 - 2 * gap * slices.length;
  let start = gap / 2;
  return slices.map((slice) => {
    const arc = { ...slice, start, end: start + gap + (shared * slice.value) / total };
    start = arc.end + gap;
    return arc;
  });
}

export function Donut({ label, slices, children }: DonutProps): ReactNode {
  const { well } = useTheme();
  const arcs = arcsOf(slices.length > 0 ? slices : [{ value: 1, color: well }]);
  return (
    <View style={styles.square}>
      <View accessible role="img" aria-label={label}>
        <Canvas style={styles.square}>
          {arcs.map(({ start, end, color, dimmed }, index) => (
            <Path
              key={index}
              path={RING}
              start={start}
              end={end}
              color={color}
              opacity={dimmed ? DIMMED : 1}
              style="stroke"
              strokeWidth={THICKNESS}
            />
          ))}
        </Canvas>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.hole]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: SIZE, height: SIZE },
  hole: { alignItems: 'center', justifyContent: 'center' },
});
