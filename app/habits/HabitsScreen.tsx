import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { Archive, ArrowUpDown, HexagonOutline } from '@/components/icons/glyphs';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/lists/List';
import { Screen } from '@/components/ui/Screen';
import { SearchAndAdd } from '@/components/ui/SearchBox';
import { SPACE } from '@/constants/sizes';
import { progressOf } from '@/rules/agenda/today';
import { daysEnding, habitOverview, type HabitOverview, STRIP_DAYS } from '@/rules/habits/overview';
import { habitSource } from '@/rules/habits/source';
import type { Records } from '@/rules/records/records';
import { filterByQuery } from '@/rules/search/filter';
import type { Moment } from '@/rules/time/moment';
import { useDayMoment } from '@/stores/clock';
import { useDerived } from '@/stores/useDerived';
import { STRIP_INSET } from './DayStrip';
import { HabitCard } from './HabitCard';
import { WeekdayLetters } from './WeekdayLetters';

function textOf({ habit }: HabitOverview): string {
  return habit.name;
}

function describeProgress(records: Records, now: Moment): string {
  const { done, total } = progressOf(
    habitSource.entriesBetween(records, now.today, now.today, now),
  );
  return total > 0 ? `${done} of ${total} done today` : 'None due today';
}

export function HabitsScreen(): ReactNode {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const now = useDayMoment();
  const { today } = now;
  const [query, setQuery] = useState('');
  const days = useMemo(() => daysEnding(today, STRIP_DAYS), [today]);
  const { all, progress, hasAny } = useDerived(
    useCallback(
      (records) => ({
        all: habitOverview(records, now.today),
        progress: describeProgress(records, now),
        hasAny: records.habits.size > 0,
      }),
      [now],
    ),
  );
  const found = filterByQuery(all, query, textOf);
  const add = (): void => navigation.navigate('HabitEditor');

  return (
    <Screen
      eyebrow={all.length > 0 ? progress : 'A little, often'}
      title="Habits"
      aside={
        all.length > 1 && (
          <Button
            label="Reorder"
            icon={ArrowUpDown}
            iconOnly={largeText}
            small
            onPress={() => navigation.navigate('HabitOrder')}
          />
        )
      }
      dock={
        <>
          <Button
            label="Archived habits"
            icon={Archive}
            iconOnly
            onPress={() => navigation.navigate('HabitArchive')}
          />
          <SearchAndAdd
            label="Search habits"
            value={query}
            onChange={setQuery}
            count={all.length}
            add={{ label: 'New habit', onPress: add }}
          />
        </>
      }
    >
      {all.length === 0 ? (
        <EmptyState
          icon={HexagonOutline}
          title={hasAny ? 'Every habit is archived' : 'No habits yet'}
          text="Choose something small, tick it off, and watch the streak grow."
          action={{ label: 'Add a habit', onPress: add }}
        />
      ) : found.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <>
          <View style={styles.letters}>
            <WeekdayLetters days={days} />
          </View>
          <List
            usuallyShort
            firstRows={6}
            data={found}
            subject={query}
            keyExtractor={({ habit }) => habit.id}
            renderItem={({ item }) => <HabitCard {...item} />}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  letters: { paddingHorizontal: STRIP_INSET, paddingBottom: SPACE.tight },
});
