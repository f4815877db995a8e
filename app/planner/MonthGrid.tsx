import { memo, type ReactNode, useCallback } from 'react';
import { type TextStyle, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text, typeStyle } from '@/components/common/Text';
import { type Theme, themedStyles, useTheme } from '@/components/common/theme';
import { BORDER, LARGE_TEXT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { type Bar, LANES, type MonthCell, monthGrid } from '@/rules/planner/month';
import { dateOf, type Day, monthOf, type Period, weekdaysFrom } from '@/rules/time/days';
import { weekdayName } from '@/rules/time/wording';
import { useCalendarDay, useDayMoment } from '@/stores/clock';
import { useDerived } from '@/stores/useDerived';
import { showDay } from '@/stores/viewState/planner';
import { entryColors, spokenDay } from './entryLook';

const GAP = SPACE.hair;
/** With large text there is no room for titles, and a bar is a stroke of its colour. */
const STROKE = 3;
const LANE_STYLES = ['firstLane', 'secondLane', 'lastLane'] as const;

function measuresOf(theme: Theme): {
  count: TextStyle;
  dot: number;
  head: number;
  lane: number;
  stacked: boolean;
} {
  // Any larger, and a count could be taken for a date.
  const count = typeStyle(
    { ...theme, textScale: Math.min(theme.textScale, LARGE_TEXT_SCALE) },
    'small',
  );
  const dot = count.lineHeight + BORDER;
  const date = typeStyle(theme, 'label').lineHeight;
  const stacked = theme.largeText || theme.textScale > 1.15;
  return {
    count,
    dot,
    stacked,
    head: date + (stacked ? dot : 0) + SPACE.tight,
    lane: (theme.largeText ? STROKE : count.lineHeight) + BORDER,
  };
}

function Title({ bar: { entry, lane }, place }: { bar: Bar; place: TextStyle }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const colors = entryColors(theme, entry);
  return (
    <Text
      aria-hidden
      size="small"
      numberOfLines={1}
      tone={entry.state === 'open' ? 'text' : 'muted'}
      style={[
        styles.bar,
        place,
        styles[LANE_STYLES[lane]!],
        theme.largeText ? { backgroundColor: colors.borderColor } : colors,
      ]}
    >
      {!theme.largeText && entry.title}
    </Text>
  );
}

interface DateCellProps {
  cell: MonthCell;
  chosen: boolean;
  isToday: boolean;
  inMonth: boolean;
}

const DateCell = memo(function DateCell({
  cell,
  chosen,
  isToday,
  inMonth,
}: DateCellProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const { day, count, titles, bars, hidden } = cell;
  return (
    <Tappable
      role="radio"
      label={spokenDay(day, count, isToday, useFormat())}
      accessibilityHint={titles.join(', ')}
      aria-checked={chosen}
      onPress={() => showDay(day)}
      style={[styles.cell, inMonth && styles.inMonth]}
    >
      {chosen && <View style={styles.chosen} />}
      <Text
        size="label"
        strong={isToday}
        tone={isToday ? 'page' : inMonth ? 'text' : 'muted'}
        style={[styles.date, isToday && styles.today]}
      >
        {dateOf(day)}
      </Text>
      {count > 0 && (
        <Text tone="muted" numberOfLines={1} centered style={styles.count}>
          {count}
        </Text>
      )}
      {bars.map((bar) => (
        <Title key={bar.lane} bar={bar} place={styles.inCell} />
      ))}
      {hidden > 0 && !largeText && (
        <Text
          size="small"
          tone="muted"
          style={[styles.hidden, styles.lastLane]}
        >{`+${hidden}`}</Text>
      )}
    </Tappable>
  );
});

interface MonthGridProps extends Period {
  chosenDay: Day;
  width: number;
}

const Weekdays = memo(function Weekdays(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.week}>
      {weekdaysFrom(useFormat().weekStart).map((weekday) => (
        <Text key={weekday} size="small" tone="muted" centered style={styles.weekday}>
          {weekdayName(weekday, 1)}
        </Text>
      ))}
    </View>
  );
});

export function MonthGrid({ from, to, chosenDay, width }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const today = useCalendarDay();
  const moment = useDayMoment();
  const weeks = useDerived(
    useCallback((records) => monthGrid(records, { from, to }, moment), [from, to, moment]),
  );
  const columnWidth = (width + GAP) / 7;
  const across = ({ column, length }: Bar): TextStyle => ({
    left: column * columnWidth + BORDER,
    width: length * columnWidth - GAP - 2 * BORDER,
  });
  return (
    <View role="radiogroup" aria-label="Days of the month" style={styles.grid}>
      <Weekdays />
      {weeks.map(({ cells, bars }, row) => (
        <View key={row} style={styles.week}>
          {cells.map((cell, column) => (
            <DateCell
              key={column}
              cell={cell}
              chosen={cell.day === chosenDay}
              isToday={cell.day === today}
              inMonth={monthOf(cell.day) === monthOf(chosenDay)}
            />
          ))}
          {bars.map((bar) => (
            <Title key={`${bar.lane}${bar.column}`} bar={bar} place={across(bar)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => {
  const { count, dot, head, lane, stacked } = measuresOf(theme);
  return {
    grid: { gap: GAP, paddingBottom: SPACE.tight },
    week: { flexDirection: 'row', gap: GAP },
    weekday: { flex: 1 },
    cell: {
      flex: 1,
      flexDirection: stacked ? 'column' : 'row',
      alignItems: stacked ? 'center' : 'flex-start',
      justifyContent: stacked ? 'flex-start' : 'space-between',
      height: head + LANES * lane + GAP,
      padding: stacked ? 0 : GAP,
      paddingTop: GAP + BORDER,
      borderRadius: RADIUS,
    },
    inMonth: { backgroundColor: theme.surface },
    chosen: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      zIndex: 1,
      borderRadius: RADIUS,
      borderWidth: 1.5,
      borderColor: theme.ink,
    },
    date: { paddingHorizontal: GAP, flexShrink: 0 },
    today: {
      minWidth: dot + GAP,
      marginLeft: stacked ? 0 : BORDER,
      textAlign: 'center',
      borderRadius: STROKE,
      backgroundColor: theme.ink,
      overflow: 'hidden',
    },
    count: {
      ...count,
      lineHeight: dot,
      minWidth: dot,
      flexShrink: stacked ? 0 : 1,
      marginTop: BORDER,
      paddingHorizontal: BORDER,
      borderRadius: dot / 2,
      backgroundColor: theme.well,
      overflow: 'hidden',
    },
    bar: {
      position: 'absolute',
      height: lane - BORDER,
      paddingLeft: GAP,
      borderRadius: STROKE,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    firstLane: { top: head },
    secondLane: { top: head + lane },
    lastLane: { top: head + 2 * lane },
    inCell: { left: BORDER, right: BORDER },
    hidden: { position: 'absolute', left: GAP + BORDER },
  };
});
