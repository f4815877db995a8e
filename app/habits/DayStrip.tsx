import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import { PAGE_MAX_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { type DecimalMark, formatNumber } from '@/rules/decimals';
import { groupBy } from '@/rules/groupBy';
import { kindOf } from '@/rules/habits/kinds';
import type { HabitDay } from '@/rules/habits/overview';
import { describeDay } from '@/rules/habits/wording';
import { Level, Signs } from './DaySign';
import { isPartial, SHADE_OF, signPath, tileColor } from './shades';

/** How far a strip stands in from the edges of its card. */
export const STRIP_INSET = SPACE.page;
const SIGN_RADIUS = 8;
const MAX_CHARACTERS = 4;

/** "7.5", "12k". */
function brief(amount: number, mark: DecimalMark): string {
  const [size, suffix] = amount >= 1e6 ? [1e6, 'M'] : amount >= 1e4 ? [1e3, 'k'] : [1, ''];
  const value = amount / size;
  const room = MAX_CHARACTERS - `${Math.floor(value)}.${suffix}`.length;
  return formatNumber(value, mark, Math.max(0, room)) + suffix;
}

/** What a counted day shows in place of its sign. One that is off its target says so: "5/8", "85%". */
function figureOf({ amount, state, schedule: { goal } }: HabitDay, mark: DecimalMark): string {
  if (!goal || state === 'skipped') return '';
  if (amount === 0) return goal.atMost && state === 'done' ? '0' : '';
  if (state !== 'missed' && state !== 'open') return brief(amount, mark);
  if (goal.per === 'week') return '';
  const choices = [
    `${brief(amount, mark)}/${brief(goal.amount, mark)}`,
    `${Math.floor((amount * 100) / goal.amount)}%`,
  ];
  return choices.find((text) => text.length <= MAX_CHARACTERS) ?? '';
}

interface DayStripProps {
  /** The habit's. */
  name: string;
  days: HabitDay[];
  /** Without it, the strip is only a picture. */
  onPress?(day: HabitDay): void;
  onLongPress?(day: HabitDay): void;
}

/** A row of a habit's days. One drawing holds all of their signs, since a list has many strips. */
export function DayStrip({ name, days, onPress, onLongPress }: DayStripProps): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  // The drawing stretches to the strip, so a card's usual width spares measuring and drawing twice.
  const width =
    Math.min(useWindowDimensions().width, PAGE_MAX_WIDTH) - 2 * (SPACE.page + STRIP_INSET);
  const cells = days.map((day, index) => ({
    day,
    shade: SHADE_OF[day.state],
    figure: theme.largeText ? '' : figureOf(day, format.decimalMark),
    x: ((index + 0.5) * width) / days.length,
  }));
  // On a light page, green on its own tint is too faint to read.
  const doneTone = theme.scheme === 'dark' ? 'good' : 'text';
  const signs = groupBy(
    cells.filter(({ figure }) => !figure),
    ({ shade }) => shade,
  );
  return (
    <View style={styles.strip}>
      {cells.map(({ day, shade, figure }) => {
        const label = `${name}, ${format.day(day.day, 'long')}, ${describeDay(day, format.decimalMark)}`;
        const tile = (
          <View style={[styles.tile, { backgroundColor: tileColor(theme, shade) }]}>
            {figure ? (
              <Text
                size="secondary"
                tone={shade === 'missed' ? 'bad' : shade === 'done' ? doneTone : 'text'}
              >
                {figure}
              </Text>
            ) : (
              isPartial(day) && <Level day={day} />
            )}
          </View>
        );
        return onPress ? (
          <Tappable
            key={day.day}
            label={label}
            {...(kindOf(day.schedule) === 'do' && {
              role: 'checkbox',
              'aria-checked': shade === 'done',
            })}
            onPress={() => onPress(day)}
            onLongPress={onLongPress && (() => onLongPress(day))}
            style={styles.day}
          >
            {tile}
          </Tappable>
        ) : (
          <View key={day.day} accessible role="img" aria-label={label} style={styles.day}>
            {tile}
          </View>
        );
      })}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg
          width="100%"
          height={TOUCH_TARGET}
          viewBox={`0 0 ${width} ${TOUCH_TARGET}`}
          preserveAspectRatio="none"
        >
          {[...signs].map(([shade, shaded]) => (
            <Signs
              key={shade}
              shade={shade}
              path={shaded
                .map(({ x }) => signPath(shade, x, TOUCH_TARGET / 2, SIGN_RADIUS))
                .join('')}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    height: TOUCH_TARGET,
    paddingHorizontal: SPACE.hair,
    paddingVertical: SPACE.tight,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  drawing: { pointerEvents: 'none' },
});
