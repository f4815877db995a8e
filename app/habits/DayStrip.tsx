import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useFormat } from '@/components/common/format';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import { usePageWidth } from '@/components/common/useSize';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { type DecimalMark, formatNumber } from '@/rules/decimals';
import { groupBy } from '@/rules/groupBy';
import { kindOf } from '@/rules/habits/kinds';
import type { HabitDay } from '@/rules/habits/overview';
import { describeDay } from '@/rules/habits/wording';
import { Level, Signs } from './DaySign';
import { isPartial, type Shade, SHADE_OF, signPath, tileColor } from './shades';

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
  if (goal.per !== 'day') return '';
  const choices = [
    `${brief(amount, mark)}/${brief(goal.amount, mark)}`,
    `${Math.floor((amount * 100) / goal.amount)}%`,
  ];
  return choices.find((text) => text.length <= MAX_CHARACTERS) ?? '';
}

/** Signs that stand side by side share one drawing, since a list has many strips. */
function SignRun({
  first,
  shades,
  columns,
  beside,
}: {
  first: number;
  shades: Shade[];
  columns: number;
  beside: number;
}): ReactNode {
  const column = (usePageWidth() - beside) / columns;
  const places = groupBy(shades.keys(), (place) => shades[place]!);
  return (
    <View
      aria-hidden
      style={[
        styles.drawing,
        { left: `${(first * 100) / columns}%`, width: `${(shades.length * 100) / columns}%` },
      ]}
    >
      <Svg
        width="100%"
        height={TOUCH_TARGET}
        viewBox={`0 0 ${column * shades.length} ${TOUCH_TARGET}`}
        preserveAspectRatio="none"
      >
        {[...places].map(([shade, shaded]) => (
          <Signs
            key={shade}
            shade={shade}
            path={shaded
              .map((place) =>
                signPath(shade, (place + 0.5) * column, TOUCH_TARGET / 2, SIGN_RADIUS),
              )
              .join('')}
          />
        ))}
      </Svg>
    </View>
  );
}

interface DayStripProps {
  /** The habit's. */
  name: string;
  days: HabitDay[];
  /** How much of a row's width is not the strip's. */
  beside?: number;
  /** Without it, the strip is only a picture. */
  onPress?(day: HabitDay): void;
  onLongPress?(day: HabitDay): void;
}

interface DayTileProps extends Pick<DayStripProps, 'name' | 'onPress' | 'onLongPress'> {
  day: HabitDay;
  shade: Shade;
  figure: string;
}

const DayTile = memoControl(function DayTile({
  name,
  day,
  shade,
  figure,
  onPress,
  onLongPress,
}: DayTileProps): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const label = `${name}, ${format.day(day.day, 'long')}, ${describeDay(day, format.decimalMark)}`;
  // On a light page, green on its own tint is too faint to read.
  const doneTone = theme.scheme === 'dark' ? 'good' : 'text';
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
  if (!onPress)
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        {tile}
      </View>
    );
  return (
    <Tappable
      label={label}
      {...(kindOf(day.schedule) === 'do' && { role: 'checkbox', 'aria-checked': shade === 'done' })}
      onPress={() => onPress(day)}
      onLongPress={onLongPress && (() => onLongPress(day))}
      style={styles.day}
    >
      {tile}
    </Tappable>
  );
});

/** A row of a habit's days. Each shows its amount or its sign. */
export function DayStrip({
  name,
  days,
  beside = 2 * STRIP_INSET,
  onPress,
  onLongPress,
}: DayStripProps): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const cells = days.map((day) => ({
    day,
    shade: SHADE_OF[day.state],
    figure: theme.largeText ? '' : figureOf(day, format.decimalMark),
  }));
  const runs: { first: number; shades: Shade[] }[] = [];
  cells.forEach(({ shade, figure }, index) => {
    if (figure) return;
    if (index === 0 || cells[index - 1]!.figure) runs.push({ first: index, shades: [] });
    runs.at(-1)!.shades.push(shade);
  });
  return (
    <View style={styles.strip}>
      {cells.map((cell) => (
        <DayTile
          key={cell.day.day}
          name={name}
          {...cell}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      ))}
      {runs.map((run) => (
        <SignRun key={run.first} {...run} columns={days.length} beside={beside} />
      ))}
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
  drawing: { position: 'absolute', top: 0, height: TOUCH_TARGET, pointerEvents: 'none' },
});
