import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Archive } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { DONE, lastDayWith } from '@/rules/habits/checks';
import { keepsItself } from '@/rules/habits/kinds';
import { archivedHabits } from '@/rules/habits/order';
import type { Habit } from '@/rules/habits/schema';
import { describeRhythm } from '@/rules/habits/wording';
import { countOf } from '@/rules/words';
import { unarchiveHabit } from '@/stores/habits';
import { useAllRecords } from '@/stores/records';
import { ColorMark } from './ColorMark';

function ArchivedRow({ habit }: { habit: Habit }): ReactNode {
  const { id, name, color, schedule } = habit;
  const navigation = useNavigation();
  const format = useFormat();
  const lastDone = lastDayWith(useAllRecords(), id, DONE);
  const history = lastDone ? `Last done ${format.day(lastDone, 'short')}` : 'Never done';
  return (
    <Row
      title={name}
      detail={keepsItself(schedule) ? describeRhythm(habit, format) : history}
      startIcon={<ColorMark color={color} />}
      onPress={() => navigation.navigate('HabitDetail', { id })}
      actions={
        <Button
          label="Unarchive"
          spokenLabel={`Unarchive ${name}`}
          small
          onPress={() => unarchiveHabit(id)}
        />
      }
    />
  );
}

export function HabitArchiveScreen(): ReactNode {
  const habits = archivedHabits(useAllRecords());
  return (
    <Screen
      eyebrow={habits.length > 0 ? countOf(habits.length, 'habit') : 'Habits'}
      title="Archive"
      dock={<BackButton />}
    >
      {habits.length === 0 ? (
        <EmptyState
          icon={Archive}
          title="Nothing archived"
          text="Archive a habit to take a break from it. It keeps its history and its streak."
        />
      ) : (
        <List
          data={habits}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ArchivedRow habit={item} />}
        />
      )}
    </Screen>
  );
}
