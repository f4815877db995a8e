import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { occurrenceKey } from '@/rules/agenda/schema';
import { progressOf } from '@/rules/agenda/today';
import type { PlannerDay } from '@/rules/planner/plannerDays';
import { allDayEntries } from '@/rules/planner/timeline';
import { dateOf, type Day, weekdayOf } from '@/rules/time/days';
import { weekdayName } from '@/rules/time/wording';
import { useCalendarDay } from '@/stores/clock';
import { showDay, showView } from '@/stores/viewState/planner';
import { entryColors, spokenDay, wrapWords } from './entryLook';
import { NothingPlanned } from './NothingPlanned';
import { gutterWidth } from './timeline/measures';

const TITLES_IN_A_CELL = 2;
const LETTERS_IN_A_CELL = 7;

const AllDayCell = memo(function AllDayCell({ planned }: { planned: PlannerDay }): ReactNode {
  const { day } = planned;
  const entries = allDayEntries(planned.entries);
  const navigation = useNavigation();
  const open = useOpenOccurrence();
  const format = useFormat();
  const theme = useTheme();
  const styles = useStyles();
  const [first] = entries;
  if (!first) return <View style={styles.column} />;
  const others = entries.filter(({ kind }) => kind !== 'habit');
  const shown = others.length > TITLES_IN_A_CELL ? others.slice(0, TITLES_IN_A_CELL - 1) : others;
  const { done, total } = progressOf(entries.filter(({ kind }) => kind === 'habit'));
  const hasHabits = total > 0;
  const spoken = others
    .map(({ title }) => title)
    .concat(hasHabits ? `habits ${done} of ${total} done` : []);
  const allDone = total > 0 && done === total;
  return (
    <Tappable
      label={`All day on ${format.day(day, 'long')}: ${spoken.join(', ')}`}
      onPress={() =>
        entries.length === 1 ? open(first.occurrence) : navigation.navigate('DayList', { day })
      }
      style={[styles.column, styles.cell]}
    >
      {shown.map((entry) => (
        <View
          key={occurrenceKey(entry.occurrence)}
          style={[styles.title, entryColors(theme, entry)]}
        >
          {wrapWords(entry.title, LETTERS_IN_A_CELL)
            .slice(0, others.length > 1 ? 1 : TITLES_IN_A_CELL)
            .map((line, index) => (
              <Text key={index} size="small" numberOfLines={1} struck={entry.state === 'done'}>
                {line}
              </Text>
            ))}
        </View>
      ))}
      {shown.length < others.length && (
        <Text size="small" centered>{`+${others.length - shown.length}`}</Text>
      )}
      {hasHabits && (
        <View style={styles.habits}>
          <Hexagon size={11} filled={allDone} color={allDone ? theme.good : theme.muted} />
          <Text size="small">{`${done}/${total}`}</Text>
        </View>
      )}
    </Tappable>
  );
});

interface WeekHeaderProps {
  days: PlannerDay[];
  chosenDay: Day;
}

export function WeekHeader({ days, chosenDay }: WeekHeaderProps): ReactNode {
  const format = useFormat();
  const styles = useStyles();
  const today = useCalendarDay();

  function openDay(day: Day): void {
    showDay(day);
    showView('day');
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {days.map(({ day, entries }, column) => {
          const tone = day === today ? 'page' : 'text';
          return (
            <Tappable
              key={column}
              label={spokenDay(day, entries.length, day === today, format)}
              onPress={() => openDay(day)}
              style={[
                styles.column,
                styles.date,
                day === today && styles.today,
                day === chosenDay && styles.chosen,
              ]}
            >
              <Text size="small" tone={tone}>
                {weekdayName(weekdayOf(day), 1)}
              </Text>
              <Text tone={tone}>{dateOf(day)}</Text>
            </Tappable>
          );
        })}
      </View>
      {days.every(({ entries }) => entries.length === 0) ? (
        <NothingPlanned day={chosenDay} />
      ) : (
        <View style={styles.row}>
          {days.map((planned, column) => (
            <AllDayCell key={column} planned={planned} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { gap: SPACE.hair },
  row: { flexDirection: 'row', paddingLeft: gutterWidth(theme, true) },
  column: { flex: 1, marginRight: SPACE.hair },
  date: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET + 2,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: 'transparent',
  },
  today: { backgroundColor: theme.ink },
  chosen: { borderColor: theme.ink },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: BORDER,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  title: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: BORDER,
  },
  habits: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.hair,
  },
}));
