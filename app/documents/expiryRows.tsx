import type { ReactElement, ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import { useFormat } from '@/components/common/format';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { expiringSoon } from '@/rules/documents/expiry';
import type { Records } from '@/rules/records/records';
import type { Moment } from '@/rules/time/moment';
import { formatDayDistance } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';

export function ExpiryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const format = useFormat();
  const { day, state } = entry;
  return (
    <EntryRow
      entry={entry}
      detail={joinDetails(format.day(day), formatDayDistance(day, format.today))}
      detailTone={state === 'open' && day <= format.today ? 'bad' : 'muted'}
    />
  );
}

/** Today's section of documents that are about to expire, or have. */
export function expiryRows(records: Records, day: Moment): ReactElement[] {
  const entries = expiringSoon(records, day);
  if (entries.length === 0) return [];
  return [
    <SectionTitle key="expiring" title="Documents to renew" note={`${entries.length}`} />,
    ...entries.map((entry) => <ExpiryRow key={occurrenceKey(entry.occurrence)} entry={entry} />),
  ];
}
