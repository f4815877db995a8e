import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/components/common/theme';
import { type Shade, SIGN_STROKE, signColor, signPath } from './shades';

export function DaySign({ shade, size = 18 }: { shade: Shade; size?: number }): ReactNode {
  const color = signColor(useTheme(), shade);
  return (
    <Svg aria-hidden width={size} height={size}>
      <Path
        d={signPath(shade, size / 2, size / 2, size / 2 - 1)}
        fill={shade === 'done' ? color : 'none'}
        stroke={color}
        strokeWidth={SIGN_STROKE}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
