import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { Sun } from '@/components/icons/glyphs';
import { AddButton } from '@/components/ui/Dock';
import { EmptyMessage } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchLink } from '@/components/ui/SearchBox';
import { progressOf, todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { isBlank } from '@/rules/backup/status';
import { monthOf } from '@/rules/time/days';
import { formatDayAs, formatMonth } from '@/rules/time/wording';
import { useDayMoment, useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { DayList } from './DayList';
import { DayProgress } from './DayProgress';
import { FirstSteps } from './FirstSteps';
import { BANNERS } from './rows';

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const records = useAllRecords();
  const day = useDayMoment();
  const now = useNow();
  const wholeDay = useMemo(() => todayAgenda(records, day), [records, day]);
  const agenda = useMemo(() => withoutOvertaken(wholeDay, now.local), [wholeDay, now.local]);
  const { overdue, schedule, habits } = agenda;
  const planned = [...overdue, ...schedule, ...habits];
  const add = (): void => navigation.navigate('QuickEntry');

  return (
    <Screen
      eyebrow={formatMonth(monthOf(day.today))}
      title={formatDayAs(day.today, 'EEEE d')}
      aside={<DayProgress {...progressOf(planned, now.local)} />}
      dock={
        <>
          <SearchLink label="Search everything" onPress={() => navigation.navigate('Search')} />
          <AddButton label="Quick Entry" onPress={add} />
        </>
      }
    >
      <DayList
        key={day.today}
        records={records}
        agenda={agenda}
        now={now}
        banners={
          <>
            <PermissionBanner always={schedule.some(({ kind }) => kind === 'reminder')} />
            {BANNERS.map((Banner, index) => (
              <Banner key={index} />
            ))}
          </>
        }
        empty={
          <>
            <EmptyMessage
              icon={Sun}
              title={planned.length > 0 ? 'All done for today' : 'Nothing planned today'}
              text={
                planned.length > 0 ? 'Nothing is left to tick.' : 'Everything stays on this phone.'
              }
              action={{ label: 'Add', onPress: add }}
            />
            {isBlank(records) && <FirstSteps />}
          </>
        }
      />
    </Screen>
  );
}
