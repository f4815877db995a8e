import type { ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { thisWeek } from '@/rules/habits/overview';
import { currentStreak } from '@/rules/habits/streak';
import { describeStreak, describeWeek } from '@/rules/habits/wording';
import type { Records } from '@/rules/records/records';
import { joinDetails } from '@/rules/words';
import { useRecords } from '@/stores/records';

function describeHabit(records: Records, { occurrence, day, state }: AgendaEntry): string | null {
  const habit = records.habits.get(occurrence.id);
  if (!habit) return null;
  const week = thisWeek(records, habit, day);
  return joinDetails(
    describeStreak(currentStreak(records, habit, day)),
    week && describeWeek(week),
    state === 'skipped' && 'skipped',
  );
}

/** A habit's row on Today. */
export function HabitEntryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const detail = useRecords((records) => describeHabit(records, entry));
  return detail !== null && <EntryRow entry={entry} detail={detail} />;
}
