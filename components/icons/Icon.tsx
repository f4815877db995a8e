import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';

/** One of the SVG paths in `glyphs.ts`. */
export type Glyph = `M${string}`;

/** A phone's defaults, which a browser gives to views but not to drawings. */
export const { drawingStyle } = StyleSheet.create({
  drawingStyle: { position: 'relative', flexShrink: 0 },
});

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** For a record's own colour; overrides `tone`. */
  color?: string;
}

export const Icon = memo(function Icon({
  glyph,
  size = 20,
  tone = 'text',
  color,
}: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={drawingStyle}>
      <Path
        d={glyph}
        fill="none"
        stroke={color ?? theme[tone]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
