import type { ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { thisWeek } from '@/rules/habits/overview';
import { currentStreak } from '@/rules/habits/streak';
import { describeStreak, describeWeek } from '@/rules/habits/wording';
import { joinDetails } from '@/rules/words';
import { useAllRecords } from '@/stores/records';

/** A habit's row on Today. */
export function HabitEntryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const records = useAllRecords();
  const habit = records.habits.get(entry.occurrence.id);
  if (!habit) return null;
  const week = thisWeek(records, habit, entry.day);
  return (
    <EntryRow
      entry={entry}
      detail={joinDetails(
        describeStreak(currentStreak(records, habit, entry.day)),
        week && describeWeek(week),
        entry.state === 'skipped' && 'skipped',
      )}
    />
  );
}
