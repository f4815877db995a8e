import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { progressOf } from '@/rules/agenda/today';
import { allDayEntries } from '@/rules/planner/timeline';
import { dateOf, type Day, eachDay, type Period, weekdayOf } from '@/rules/time/days';
import { weekdayName } from '@/rules/time/wording';
import { showDay, showView } from '@/stores/viewState/planner';
import { entryColors, spokenDay } from './entryLook';
import { NothingPlanned } from './NothingPlanned';
import { gutterWidth } from './timeline/measures';
import type { Agenda } from './useAgenda';

const TITLES_IN_A_CELL = 2;

function AllDayCell({ day, entries }: { day: Day; entries: AgendaEntry[] }): ReactNode {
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
  const hasHabits = others.length < entries.length;
  const spoken = others
    .map(({ title }) => title)
    .concat(hasHabits ? `habits ${done} of ${total} done` : []);
  const allDone = total > 0 && done === total;
  return (
    <View style={styles.column}>
      <Tappable
        label={`All day on ${format.day(day, 'long')}: ${spoken.join(', ')}`}
        onPress={() =>
          entries.length === 1 ? open(first.occurrence) : navigation.navigate('DayList', { day })
        }
        style={styles.cell}
      >
        {shown.map((entry) => (
          <View
            key={occurrenceKey(entry.occurrence)}
            style={[styles.title, entryColors(theme, entry)]}
          >
            <Text size="small" numberOfLines={1} struck={entry.state === 'done'}>
              {entry.title}
            </Text>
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
    </View>
  );
}

interface WeekHeaderProps {
  period: Period;
  agenda: Agenda;
  chosenDay: Day;
}

export function WeekHeader({ period, agenda, chosenDay }: WeekHeaderProps): ReactNode {
  const format = useFormat();
  const styles = useStyles();
  const days = eachDay(period.from, period.to);

  function openDay(day: Day): void {
    showDay(day);
    showView('day');
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {days.map((day) => {
          const tone = day === chosenDay ? 'page' : 'text';
          return (
            <View key={day} style={styles.column}>
              <Tappable
                label={spokenDay(day, agenda.get(day), format)}
                onPress={() => openDay(day)}
                style={[
                  styles.date,
                  day === format.today && styles.today,
                  day === chosenDay && styles.chosen,
                ]}
              >
                <Text size="small" tone={tone}>
                  {weekdayName(weekdayOf(day), 1)}
                </Text>
                <Text tone={tone}>{dateOf(day)}</Text>
              </Tappable>
            </View>
          );
        })}
      </View>
      {agenda.size === 0 ? (
        <NothingPlanned day={chosenDay} />
      ) : (
        <View style={styles.row}>
          {days.map((day) => (
            <AllDayCell key={day} day={day} entries={allDayEntries(agenda.get(day))} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { gap: SPACE.hair },
  row: { flexDirection: 'row', paddingLeft: gutterWidth(theme, true) },
  column: { flex: 1, paddingRight: SPACE.hair },
  date: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET + 2,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: 'transparent',
  },
  today: { borderColor: theme.ink },
  chosen: { backgroundColor: theme.ink, borderColor: theme.ink },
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
    paddingLeft: SPACE.hair,
    borderLeftWidth: SPACE.hair,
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
