import type { ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Plus } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { List } from '@/components/ui/lists/List';
import { Screen } from '@/components/ui/Screen';
import { occurrenceKey } from '@/rules/agenda/schema';
import { allDayEntries, entriesDuring } from '@/rules/planner/timeline';
import { minutesToClock } from '@/rules/time/localTime';
import { countOf, joinDetails } from '@/rules/words';
import { describeSpan } from './entryLook';
import { NothingPlanned } from './NothingPlanned';
import { usePlannerDays } from './usePlannerDays';

/** What a timeline has no room to draw, as a list. */
export function DayListScreen({ route, navigation }: RouteProps<'DayList'>): ReactNode {
  const { day, span } = route.params;
  const format = useFormat();
  const wholeDay = usePlannerDays({ from: day, to: day }, !!span)[0]!.entries;
  const time = span && minutesToClock(span.from);
  const entries = span ? entriesDuring(wholeDay, span) : allDayEntries(wholeDay);
  return (
    <Screen
      eyebrow={joinDetails(
        span ? describeSpan(span, format) : 'All day',
        countOf(entries.length, 'item'),
      )}
      title={format.day(day)}
      dock={
        <>
          <BackButton />
          <Button
            label="Add"
            icon={Plus}
            variant="solid"
            grow
            onPress={() => navigation.navigate('QuickEntry', { day, time })}
          />
        </>
      }
    >
      <List
        usuallyShort
        data={entries}
        ListEmptyComponent={<NothingPlanned day={day} />}
        keyExtractor={(entry) => occurrenceKey(entry.occurrence)}
        renderItem={({ item }) => <EntryRow entry={item} />}
      />
    </Screen>
  );
}
