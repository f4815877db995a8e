import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';
import { recordedAs } from '@/rules/habits/dayStates';
import { kindOf } from '@/rules/habits/kinds';
import type { HabitDay, HabitOverview } from '@/rules/habits/overview';
import { describeRhythm, describeSummary } from '@/rules/habits/wording';
import { joinDetails } from '@/rules/words';
import { setHabitDay } from '@/stores/habits';
import { ColorMark } from './ColorMark';
import { DayStrip, STRIP_INSET } from './DayStrip';
import { StepButton } from './StepButton';
import { useDayActions } from './useDayActions';

export const HabitCard = memo(function HabitCard({
  habit,
  summary,
  strip,
}: HabitOverview): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const format = useFormat();
  const { id, name } = habit;
  const { write, ask } = useDayActions(id, name);
  const { day: today, state, period, slipped } = summary;
  const [kind, recorded] = [kindOf(summary.schedule), recordedAs(state)];
  const stacked = useTheme().largeText && kind === 'avoid';
  const progress = describeSummary(summary, format.decimalMark);
  const detail = joinDetails(
    progress,
    (!progress || (kind === 'do' && !period)) && describeRhythm(habit, format),
  );

  function change(day: HabitDay): unknown {
    if (day.schedule.goal) return write(day);
    if (day.schedule.avoid) return ask(day);
    return setHabitDay(id, day.day, recordedAs(day.state) === 'done' ? 'open' : 'done');
  }

  return (
    <View style={styles.card}>
      <View style={!stacked && styles.top}>
        <Tappable
          label={`${name}, ${detail}`}
          onPress={() => navigation.navigate('HabitDetail', { id })}
          style={[styles.heading, !stacked && styles.beside]}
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
        {kind === 'do' && (
          <Check
            label={name}
            checked={recorded === 'done'}
            skipped={recorded === 'skipped'}
            onChange={(checked) => setHabitDay(id, today, checked ? 'done' : 'open')}
          />
        )}
        {kind === 'count' && <StepButton id={id} day={today} />}
        {kind === 'avoid' && !slipped && state !== 'unscheduled' && (
          <View style={styles.slip}>
            <Button
              label="I slipped"
              spokenLabel={`I slipped: ${name}`}
              small
              onPress={() => setHabitDay(id, today, 'slipped')}
            />
          </View>
        )}
      </View>
      <View style={styles.strip}>
        <DayStrip name={name} days={strip} onPress={change} onLongPress={ask} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  card: { borderRadius: RADIUS, backgroundColor: theme.surface, overflow: 'hidden' },
  top: { flexDirection: 'row' },
  beside: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.page,
    paddingLeft: SPACE.medium,
    paddingTop: SPACE.page,
    paddingBottom: SPACE.tight,
  },
  texts: { flex: 1, gap: SPACE.hair },
  slip: { justifyContent: 'center', paddingHorizontal: STRIP_INSET + SPACE.hair },
  strip: { paddingHorizontal: STRIP_INSET, paddingBottom: SPACE.tight },
}));
