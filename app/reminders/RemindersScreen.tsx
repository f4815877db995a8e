import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { useFormat } from '@/components/common/format';
import { Toggle } from '@/components/common/Toggle';
import { Bell } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { countedSection, type Section, SectionedList } from '@/components/ui/lists/SectionedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchAndAdd } from '@/components/ui/SearchBox';
import { groupBy } from '@/rules/groupBy';
import { describeSchedule } from '@/rules/medicines/wording';
import { reminderOverview, type ReminderStatus } from '@/rules/reminders/overview';
import { filterByQuery } from '@/rules/search/filter';
import { capitalize, countOf, joinDetails } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { useAllRecords, useRecords } from '@/stores/records';
import { setReminderActive } from '@/stores/reminders';
import { describeNext } from './describeSchedule';

const STATUSES = ['overdue', 'snoozed', 'active', 'paused', 'finished'] as const;

function textOf({ reminder }: ReminderStatus): string {
  return `${reminder.title} ${reminder.note}`;
}

function sectionsOf(rows: readonly ReminderStatus[]): Section<ReminderStatus>[] {
  const byStatus = groupBy(rows, ({ status }) => status);
  return STATUSES.map((status) => countedSection(capitalize(status), byStatus.get(status) ?? []));
}

const ReminderRow = memo(function ReminderRow({
  reminder,
  status,
  next,
}: ReminderStatus): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const schedule = useRecords((records) => describeSchedule(records, reminder, format));
  const { id, title, active, recurrence } = reminder;
  return (
    <Row
      title={title}
      detail={joinDetails(
        schedule,
        next && (recurrence !== null || status === 'snoozed') && describeNext(next, format),
      )}
      onPress={() => navigation.navigate('ReminderEditor', { id })}
      actions={
        status !== 'finished' && (
          <Toggle
            label={`${title} is active`}
            value={active}
            onChange={(value) => setReminderActive(id, value)}
          />
        )
      }
    />
  );
});

export function RemindersScreen(): ReactNode {
  const navigation = useNavigation();
  const records = useAllRecords();
  const now = useNow();
  const [query, setQuery] = useState('');
  const all = useMemo(() => reminderOverview(records, now), [records, now]);
  const found = useMemo(() => filterByQuery(all, query, textOf), [all, query]);
  const sections = useMemo(() => sectionsOf(found), [found]);
  const add = (): void => navigation.navigate('ReminderEditor');

  return (
    <Screen
      eyebrow={all.length > 0 ? countOf(all.length, 'reminder') : 'Medicine, calls, anything timed'}
      title="Reminders"
      dock={
        <>
          <BackButton />
          <SearchAndAdd
            label="Search reminders"
            value={query}
            onChange={setQuery}
            count={all.length}
            add={{ label: 'New reminder', onPress: add }}
          />
        </>
      }
    >
      {all.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="No reminders yet"
          text="Set one for a single time, or to repeat as often as you need."
          action={{ label: 'Add a reminder', onPress: add }}
        />
      ) : found.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <SectionedList
          usuallyShort
          sections={sections}
          subject={query}
          ListHeaderComponent={<PermissionBanner always />}
          keyOf={({ reminder }) => reminder.id}
          renderItem={(row) => <ReminderRow {...row} />}
        />
      )}
    </Screen>
  );
}
