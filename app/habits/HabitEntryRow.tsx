import { memo, type ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import { useFormat } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { habitSummary } from '@/rules/habits/overview';
import { describeRhythm, describeSummary } from '@/rules/habits/wording';
import { useRecords } from '@/stores/records';

/** A habit's row on Today. */
export const HabitEntryRow = memo(function HabitEntryRow({
  entry,
}: {
  entry: AgendaEntry;
}): ReactNode {
  const format = useFormat();
  const detail = useRecords((records) => {
    const habit = records.habits.get(entry.occurrence.id);
    if (!habit) return null;
    return (
      describeSummary(habitSummary(records, habit, entry.day), format.decimalMark) ||
      describeRhythm(habit, format)
    );
  });
  return detail !== null && <EntryRow entry={entry} detail={detail} />;
});
