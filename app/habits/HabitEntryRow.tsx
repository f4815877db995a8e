import type { ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import type { AgendaEntry } from '@/rules/agenda/entry';

/** A habit's row on Today. */
export function HabitEntryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  return <EntryRow entry={entry} />;
}
