import type { ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import { useFormat } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { formatDayDistance } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';

/** A bill's row on Today. */
export function BillEntryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const format = useFormat();
  return (
    <EntryRow
      entry={entry}
      detail={joinDetails(format.day(entry.day), formatDayDistance(entry.day, format.today))}
    />
  );
}
