import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { BackButton, DeleteButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { confirm } from '@/components/ui/sheets/confirm';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { milestonesReached } from '@/rules/habits/milestones';
import { thisWeek } from '@/rules/habits/overview';
import type { Habit } from '@/rules/habits/schema';
import { habitStatistics } from '@/rules/habits/statistics';
import { describeRhythm } from '@/rules/habits/wording';
import { weekdayName } from '@/rules/time/wording';
import { countOf, joinDetails } from '@/rules/words';
import { useToday } from '@/stores/clock';
import { archiveHabit, deleteHabit, unarchiveHabit } from '@/stores/habits';
import { useAllRecords, useRecords } from '@/stores/records';
import { Heatmap } from './Heatmap';
import { Milestones } from './Milestones';
import { WeekdayBars } from './WeekdayBars';
import { YearView } from './YearView';

function HabitReport({ habit }: { habit: Habit }): ReactNode {
  const records = useAllRecords();
  const today = useToday();
  const { currentStreak, bestStreak, completion, missed, bestWeekday, weekdays } = useMemo(
    () => habitStatistics(records, habit, today),
    [records, habit, today],
  );
  const week = !habit.archived && thisWeek(records, habit, today);
  return (
    <ScrollArea>
      <StatTiles>
        <StatTile
          label="Current streak"
          value={countOf(currentStreak, 'day')}
          tone={currentStreak > 0 ? 'good' : 'text'}
        />
        <StatTile label="Best streak" value={countOf(bestStreak, 'day')} />
        {week && <StatTile label="This week" value={`${week.done} of ${week.needed}`} />}
      </StatTiles>
      <StatTiles>
        <StatTile label="Completion" value={`${completion}%`} />
        <StatTile
          label="Best day"
          value={bestWeekday === null ? '–' : weekdayName(bestWeekday, 3)}
        />
        <StatTile label="Missed days" value={`${missed}`} />
      </StatTiles>
      <Heatmap habit={habit} />
      <Milestones reached={milestonesReached(habit, bestStreak)} streak={currentStreak} />
      <WeekdayBars weekdays={weekdays} bestWeekday={bestWeekday} />
      <YearView habit={habit} />
    </ScrollArea>
  );
}

async function askToDelete({ id, name }: Habit): Promise<void> {
  const sure = await confirm({
    title: `Delete “${name}”?`,
    text: 'Its whole history goes with it. An archived habit keeps its history.',
    confirmLabel: 'Delete habit',
    destructive: true,
  });
  if (sure) await deleteHabit(id);
}

export function HabitDetailScreen({ route, navigation }: RouteProps<'HabitDetail'>): ReactNode {
  const { id } = route.params;
  const format = useFormat();
  const { largeText } = useTheme();
  const habit = useRecords((records) => records.habits.get(id));
  useLeaveWhenGone(habit);
  if (!habit) return null;
  const { archived, reminderTime } = habit;

  async function archive(): Promise<void> {
    if ((await archiveHabit(id)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      eyebrow={joinDetails(
        archived && 'Archived',
        describeRhythm(habit, format.today, format.weekStart),
        !archived && reminderTime && `reminder at ${format.clock(reminderTime)}`,
      )}
      title={habit.name}
      dock={
        <>
          <BackButton />
          <Button
            label="Edit"
            icon={largeText ? Pencil : undefined}
            iconOnly={largeText}
            grow
            onPress={() => navigation.navigate('HabitEditor', { id })}
          />
          <Button
            label={archived ? 'Unarchive' : 'Archive'}
            icon={largeText ? (archived ? ArchiveRestore : Archive) : undefined}
            iconOnly={largeText}
            grow
            onPress={archived ? () => unarchiveHabit(id) : archive}
          />
          <DeleteButton onPress={() => askToDelete(habit)} />
        </>
      }
    >
      <HabitReport habit={habit} />
    </Screen>
  );
}
