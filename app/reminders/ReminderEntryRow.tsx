import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DueRow } from '@/app/agenda/DueRow';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { useRecords } from '@/stores/records';

/** A reminder's row on Today. A repeat opens on its history, which answers "did I take it?". */
export function ReminderEntryRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const navigation = useNavigation();
  const { occurrence, start, state, repeats } = entry;
  const note = useRecords(({ reminders }) => reminders.get(occurrence.id)?.note.split('\n')[0]);
  const openHistory = (): void =>
    navigation.navigate('ReminderHistory', { id: occurrence.id, slot: start });
  return (
    <DueRow
      entry={entry}
      note={state === 'open' && note}
      {...(repeats && { onPress: openHistory })}
    />
  );
}
