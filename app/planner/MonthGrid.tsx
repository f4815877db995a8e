import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text, typeStyle } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { BORDER, LARGE_TEXT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { weeksOf } from '@/rules/planner/periods';
import { dateOf, type Day, monthOf, type Period, weekdaysFrom } from '@/rules/time/days';
import { weekdayName } from '@/rules/time/wording';
import { showDay } from '@/stores/viewState/planner';
import { spokenDay } from './entryLook';
import type { Agenda } from './useAgenda';

interface DateCellProps {
  day: Day;
  entries?: AgendaEntry[];
  chosen: boolean;
  inMonth: boolean;
}

const DateCell = memo(function DateCell({
  day,
  entries,
  chosen,
  inMonth,
}: DateCellProps): ReactNode {
  const format = useFormat();
  const { largeText } = useTheme();
  const styles = useStyles();
  const tone = inMonth ? 'text' : 'muted';
  return (
    <Tappable
      role="radio"
      label={spokenDay(day, entries, format)}
      aria-checked={chosen}
      onPress={() => showDay(day)}
      style={[
        styles.cell,
        inMonth && styles.inMonth,
        day === format.today && styles.today,
        chosen && styles.chosen,
      ]}
    >
      <Text size={largeText ? 'secondary' : 'body'} tone={chosen ? 'page' : tone}>
        {dateOf(day)}
      </Text>
      <View style={[styles.count, entries && (chosen ? styles.chosenDot : styles.dot)]}>
        {entries && (
          <Text tone={tone} numberOfLines={1} style={styles.countType}>
            {entries.length}
          </Text>
        )}
      </View>
    </Tappable>
  );
});

interface MonthGridProps {
  period: Period;
  agenda: Agenda;
  chosenDay: Day;
}

export function MonthGrid({ period, agenda, chosenDay }: MonthGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Days of the month" style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdaysFrom(useFormat().weekStart).map((weekday) => (
          <Text key={weekday} size="small" tone="muted" centered style={styles.weekday}>
            {weekdayName(weekday, 1)}
          </Text>
        ))}
      </View>
      {weeksOf(period).map((days) => (
        <View key={days[0]} style={styles.week}>
          {days.map((day) => (
            <DateCell
              key={day}
              day={day}
              entries={agenda.get(day)}
              chosen={day === chosenDay}
              inMonth={monthOf(day) === monthOf(chosenDay)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => {
  const gap = theme.largeText ? SPACE.hair : SPACE.tight - 1;
  // Any larger, and a count could be taken for a date.
  const countType = typeStyle(
    { ...theme, textScale: Math.min(theme.textScale, LARGE_TEXT_SCALE) },
    'small',
  );
  const dotSize = countType.lineHeight + SPACE.tight;
  return {
    grid: { gap, paddingBottom: SPACE.tight },
    week: { flexDirection: 'row', gap },
    weekday: { flex: 1 },
    cell: {
      flex: 1,
      alignItems: 'center',
      gap: SPACE.hair,
      paddingVertical: gap,
      borderRadius: RADIUS,
      borderWidth: BORDER,
      borderColor: 'transparent',
    },
    inMonth: { backgroundColor: theme.surface },
    today: { borderColor: theme.ink },
    chosen: { backgroundColor: theme.ink, borderColor: theme.ink },
    count: {
      minWidth: dotSize,
      height: dotSize,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: gap,
      borderRadius: dotSize / 2,
    },
    countType,
    dot: { backgroundColor: theme.well },
    chosenDot: { backgroundColor: theme.page },
  };
});
