import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Sun from 'lucide-react-native/icons/sun';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { ZoneChangeBanner } from '@/app/alerts/ZoneChangeBanner';
import { BackupNudge } from '@/app/backup/BackupNudge';
import { BillEntryRow } from '@/app/bills/BillEntryRow';
import { HabitEntryRow } from '@/app/habits/HabitEntryRow';
import { UndatedTaskRow } from '@/app/planner/UndatedTaskRow';
import { useFormat } from '@/components/common/format';
import { AddButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchLink } from '@/components/ui/SearchBox';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import { todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { monthOf } from '@/rules/time/days';
import { formatDayAs, formatMonth } from '@/rules/time/wording';
import { useDayMoment, useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { DateDoubtBanner } from './DateDoubtBanner';
import { DayProgress } from './DayProgress';
import { type TodayLine, todayLines } from './lines';
import { MoveAllButton, OverdueRow, ScheduleRow, UndatedFold } from './rows';

const ENTRY_ROWS = {
  overdue: OverdueRow,
  schedule: ScheduleRow,
  habits: HabitEntryRow,
  bills: BillEntryRow,
};

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const day = useDayMoment();
  const { local } = useNow();
  const [showUndated, setShowUndated] = useState(false);
  const wholeDay = useMemo(() => todayAgenda(records, day), [records, day]);
  const agenda = useMemo(() => withoutOvertaken(wholeDay, local), [wholeDay, local]);
  const lines = useMemo(
    () => todayLines(agenda, showUndated, format),
    [agenda, showUndated, format],
  );
  const add = (): void => navigation.navigate('QuickEntry');

  // The fold ends the list, so what it opens would otherwise lie out of sight.
  const list = useRef<FlashListRef<TodayLine>>(null);
  const scrollToFold = useEffectEvent(() =>
    list.current?.scrollToIndex({ index: lines.findIndex(({ type }) => type === 'fold') }),
  );
  useEffect(() => {
    if (showUndated) void scrollToFold();
  }, [showUndated]);

  const renderLine = useCallback(({ item: line }: { item: TodayLine }) => {
    if (line.type === 'title') return <SectionTitle {...line.heading} />;
    if (line.type === 'undated') return <UndatedTaskRow task={line.task} />;
    if (line.type === 'moveAll') return <MoveAllButton occurrences={line.occurrences} />;
    if (line.type === 'fold')
      return (
        <UndatedFold
          count={line.count}
          open={line.open}
          onPress={() => setShowUndated(!line.open)}
        />
      );
    const SectionRow = ENTRY_ROWS[line.type];
    return <SectionRow entry={line.entry} />;
  }, []);

  const top = (
    <View style={[styles.top, lines.length === 0 && styles.alone]}>
      <PermissionBanner always={agenda.schedule.some(({ kind }) => kind === 'reminder')} />
      <DateDoubtBanner />
      <ZoneChangeBanner />
      <BackupNudge />
      {lines[0]?.type !== 'title' && (
        <EmptyState
          icon={Sun}
          title="Nothing planned today"
          text={'Add a task, reminder or habit.\nEverything stays on this phone.'}
          action={{ label: 'Add', onPress: add }}
        />
      )}
    </View>
  );

  return (
    <Screen
      eyebrow={formatMonth(monthOf(day.today))}
      title={formatDayAs(day.today, 'EEEE d')}
      aside={<DayProgress agenda={agenda} />}
      dock={
        <>
          <SearchLink label="Search everything" onPress={() => navigation.navigate('Search')} />
          <AddButton label="Quick Entry" onPress={add} />
        </>
      }
    >
      {lines.length === 0 ? (
        top
      ) : (
        <List
          ref={list}
          data={lines}
          ListHeaderComponent={top}
          keyExtractor={(line) => line.key}
          getItemType={(line) => line.type}
          renderItem={renderLine}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.tight, paddingBottom: SPACE.hair },
  alone: { flex: 1 },
});
