import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { type DayState, recordedAs } from '@/rules/habits/dayStates';
import type { HabitSummary } from '@/rules/habits/overview';
import type { Habit } from '@/rules/habits/schema';
import { DAY_WORDS, describeRhythm, describeStreak, describeWeek } from '@/rules/habits/wording';
import type { Day } from '@/rules/time/days';
import { joinDetails } from '@/rules/words';
import { setHabitDay } from '@/stores/habits';
import { changeDay } from './changeDay';
import { ColorMark } from './ColorMark';
import { DaySign } from './DaySign';
import { SHADE_OF, tileColor } from './shades';

/** How far a card's strip stands in from its edges. */
export const STRIP_INSET = SPACE.page;

interface StripDayProps {
  habit: Habit;
  day: Day;
  state: DayState;
}

const StripDay = memo(function StripDay({ habit, day, state }: StripDayProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const title = `${habit.name}, ${useFormat().day(day, 'long')}`;
  const done = recordedAs(state) === 'done';
  return (
    <Tappable
      role="checkbox"
      label={`${title}, ${DAY_WORDS[state]}`}
      aria-checked={done}
      onPress={() => setHabitDay(habit.id, day, done ? 'open' : 'done')}
      onLongPress={() => changeDay(title, habit.id, day, state)}
      style={styles.day}
    >
      <View style={[styles.tile, { backgroundColor: tileColor(theme, SHADE_OF[state]) }]}>
        <DaySign shade={SHADE_OF[state]} />
      </View>
    </Tappable>
  );
});

export function HabitCard({
  habit,
  streak,
  week,
  strip,
  days,
}: HabitSummary & { days: Day[] }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { today, weekStart } = useFormat();
  const { id, name } = habit;
  const recorded = recordedAs(strip.at(-1)!);
  const detail = joinDetails(
    describeStreak(streak),
    week ? describeWeek(week) : describeRhythm(habit, today, weekStart),
  );
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Tappable
          label={`${name}, ${detail}`}
          onPress={() => navigation.navigate('HabitDetail', { id })}
          style={styles.heading}
        >
          <ColorMark color={habit.color} />
          <View style={styles.texts}>
            <Text size="large" numberOfLines={3}>
              {name}
            </Text>
            <Text size="secondary" tone="muted">
              {detail}
            </Text>
          </View>
        </Tappable>
        <Check
          label={name}
          checked={recorded === 'done'}
          skipped={recorded === 'skipped'}
          onChange={(checked) => setHabitDay(id, today, checked ? 'done' : 'open')}
        />
      </View>
      <View style={styles.strip}>
        {days.map((day, index) => (
          <StripDay key={day} habit={habit} day={day} state={strip[index]!} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { borderRadius: RADIUS, backgroundColor: theme.surface, overflow: 'hidden' },
  top: { flexDirection: 'row' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.page,
    paddingLeft: SPACE.medium,
    paddingTop: SPACE.page,
    paddingBottom: SPACE.tight,
  },
  texts: { flex: 1, gap: SPACE.hair },
  strip: { flexDirection: 'row', paddingHorizontal: STRIP_INSET, paddingBottom: SPACE.tight },
  day: {
    flex: 1,
    height: TOUCH_TARGET,
    paddingHorizontal: SPACE.hair,
    paddingVertical: SPACE.tight,
  },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
}));
