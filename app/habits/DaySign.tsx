import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { tint, useTheme } from '@/components/common/theme';
import { type HabitDay, shareOfGoal } from '@/rules/habits/overview';
import { LEVEL_OPACITY, type Shade, SIGN_STROKE, signColor, signPath } from './shades';

/** Draws a path of one shade's signs, inside an `Svg`. */
export function Signs({ shade, path }: { shade: Shade; path: string }): ReactNode {
  const color = signColor(useTheme(), shade);
  return (
    <Path
      d={path}
      fill={shade === 'done' ? color : 'none'}
      stroke={color}
      strokeWidth={SIGN_STROKE}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function DaySign({ shade, size = 18 }: { shade: Shade; size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size}>
      <Signs shade={shade} path={signPath(shade, size / 2, size / 2, size / 2 - 1)} />
    </Svg>
  );
}

/** Fills its parent from the bottom, as far as a count has come towards its target or its limit. */
export function Level({
  day,
  opacity = LEVEL_OPACITY,
}: {
  day: HabitDay;
  opacity?: number;
}): ReactNode {
  const { good, warning, bad } = useTheme();
  const color = !day.schedule.goal?.atMost ? good : day.state === 'missed' ? bad : warning;
  return (
    <View
      style={[
        styles.level,
        { height: `${shareOfGoal(day) * 100}%`, backgroundColor: tint(color, opacity) },
      ]}
    />
  );
}

const styles = StyleSheet.create({ level: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
