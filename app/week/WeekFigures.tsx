import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayStrip } from '@/app/habits/DayStrip';
import { WeekdayLetters } from '@/app/habits/WeekdayLetters';
import { describeSpent } from '@/app/money/Legend';
import type { Routes } from '@/app/navigation/routes';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { SPACE } from '@/constants/sizes';
import { formatReading } from '@/rules/health/wording';
import { totalSpent } from '@/rules/money/ledger';
import { addDays, eachDay } from '@/rules/time/days';
import { sumProgress, type WeekSummary } from '@/rules/week/summary';
import type { WeekFigure } from './WeekRecordsScreen';
import { describeHabitWeek, describeProgress, nameAverage } from './wording';

const NAME_WIDTH = 104;

function Habits({ habits, period }: Pick<WeekSummary, 'habits' | 'period'>): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const beside = useTheme().largeText ? 0 : NAME_WIDTH;
  const all = sumProgress(habits);
  return (
    <View>
      <SectionTitle title="Habits" note={all.total > 0 ? describeProgress(all) : undefined} />
      <View style={{ paddingLeft: beside }}>
        <WeekdayLetters days={eachDay(period.from, period.to)} />
      </View>
      {habits.map(({ habit: { id, name }, days, ...progress }) => (
        <Tappable
          key={id}
          label={`${name}, ${describeHabitWeek(days, progress)}`}
          onPress={() => navigation.navigate('HabitDetail', { id })}
          style={styles.habit}
        >
          <Text size="label" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <View aria-hidden style={styles.strip}>
            <DayStrip name={name} days={days} beside={beside} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

/** The week in figures. Each leads to its records. */
export function WeekFigures({ week }: { week: WeekSummary }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { period, tasks, habits, doses, spending, vitals } = week;
  const tile = (
    figure: WeekFigure,
    label: string,
    value: string,
    which?: Partial<Routes['WeekRecords']>,
  ): ReactNode => (
    <StatTile
      key={label}
      label={label}
      value={value}
      minWidth="49%"
      onPress={() => navigation.navigate('WeekRecords', { day: period.from, figure, ...which })}
    />
  );
  return (
    <>
      {tasks.total + doses.length > 0 && (
        <StatTiles>
          {tasks.total > 0 && tile('tasks', 'Tasks done', describeProgress(tasks))}
          {doses.length > 0 && tile('doses', 'Doses taken', describeProgress(sumProgress(doses)))}
        </StatTiles>
      )}
      {spending && (
        <StatTiles>
          {tile(
            'spending',
            period.to > format.today ? 'Spent so far' : 'Spent',
            describeSpent(totalSpent(spending.week), format),
          )}
          {tile(
            'spending',
            'The week before',
            describeSpent(totalSpent(spending.weekBefore), format),
            { day: addDays(period.from, -7) },
          )}
        </StatTiles>
      )}
      {habits.length > 0 && <Habits habits={habits} period={period} />}
      {vitals.length > 0 && (
        <>
          <SectionTitle title="Readings" note="Averages" />
          <StatTiles>
            {vitals.map((vital) =>
              tile(
                vital.average.type,
                nameAverage(vital),
                formatReading(vital.average, format.decimalMark),
                { of: vital.of },
              ),
            )}
          </StatTiles>
        </>
      )}
    </>
  );
}

const useStyles = themedStyles(({ largeText }) => ({
  habit: largeText ? {} : { flexDirection: 'row', alignItems: 'center' },
  name: { width: largeText ? undefined : NAME_WIDTH, paddingHorizontal: SPACE.tight },
  strip: { flex: largeText ? undefined : 1 },
}));
