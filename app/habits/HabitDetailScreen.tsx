import type { ReactNode } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Archive, ArchiveRestore, Pencil } from '@/components/icons/glyphs';
import { BackButton, DeleteButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { confirm } from '@/components/ui/sheets/confirm';
import type { Habit } from '@/rules/habits/schema';
import { describeRhythm } from '@/rules/habits/wording';
import { joinDetails } from '@/rules/words';
import { archiveHabit, deleteHabit, unarchiveHabit } from '@/stores/habits';
import { useRecords } from '@/stores/records';
import { HabitReport } from './HabitReport';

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
        describeRhythm(habit, format),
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
