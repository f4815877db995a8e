import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/components/common/theme';
import { drawingStyle } from './Icon';

/** An SVG path for a hexagon that stands on a point. */
export function hexagonPath(x: number, y: number, radius: number): string {
  const corners = [0, 1, 2, 3, 4, 5].map((corner) => {
    const angle = (corner * Math.PI) / 3;
    return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

interface HexagonProps {
  size?: number;
  /** Filled means done or chosen. */
  filled?: boolean;
  color?: string;
  children?: ReactNode;
}

export function Hexagon({ size = 18, filled, color, children }: HexagonProps): ReactNode {
  const { ink } = useTheme();
  const stroke = color ?? ink;
  const drawing = (
    <Svg aria-hidden width={size} height={size} style={drawingStyle}>
      <Path
        d={hexagonPath(size / 2, size / 2, size / 2 - 1)}
        fill={filled ? stroke : 'none'}
        stroke={stroke}
        strokeWidth={1.1}
        strokeLinejoin="round"
      />
    </Svg>
  );
  if (children === undefined) return drawing;
  return (
    <View>
      {drawing}
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
