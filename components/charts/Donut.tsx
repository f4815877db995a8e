import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/components/common/theme';

const THICKNESS = 14;
/** Between two slices, as a fraction of the ring. */
const GAP = 0.006;
const DIMMED = 0.25;

/** Runs clockwise from the top, so that a slice is a trimmed stretch of it. */
function ringOf(size: number): string {
  const radius = (size - THICKNESS) / 2;
  const half = `a${radius} ${radius} 0 1 1 0`;
  return `M${size / 2} ${THICKNESS / 2} ${half} ${2 * radius} ${half} ${-2 * radius}Z`;
}

export function holeOf(size: number): number {
  return size - 2 * THICKNESS;
}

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
  size: number;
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

export function Donut({ label, slices, size, children }: DonutProps): ReactNode {
  const { well } = useTheme();
  const arcs = arcsOf(slices.length > 0 ? slices : [{ value: 1, color: well }]);
  const square = { width: size, height: size };
  return (
    <View style={square}>
      <View accessible role="img" aria-label={label}>
        <Canvas style={square}>
          {arcs.map(({ start, end, color, dimmed }, index) => (
            <Path
              key={index}
              path={ringOf(size)}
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
  hole: { alignItems: 'center', justifyContent: 'center' },
});
