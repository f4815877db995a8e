import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DueRow } from '@/app/agenda/DueRow';
import { ZoneChangeBanner } from '@/app/alerts/ZoneChangeBanner';
import { BackupNudge } from '@/app/backup/BackupNudge';
import { BillEntryRow } from '@/app/bills/BillEntryRow';
import { cancelQuestionRows } from '@/app/bills/CancelQuestion';
import { ExpiryRow, expiryRows } from '@/app/documents/expiryRows';
import { HabitEntryRow } from '@/app/habits/HabitEntryRow';
import { DOSE_GROUPS, refillRows } from '@/app/medicines/todayRows';
import { checklistRows } from '@/app/notes/checklistRows';
import { ReminderEntryRow } from '@/app/reminders/ReminderEntryRow';
import { weekOfferRows } from '@/app/week/rows';
import type { AgendaEntry, EntryKind } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { groupBy } from '@/rules/groupBy';
import type { Records } from '@/rules/records/records';
import type { Moment } from '@/rules/time/moment';
import { DateDoubtBanner } from './DateDoubtBanner';

// What each feature puts on Today.

/** Above the day. Each draws nothing until it has something to say. */
export const BANNERS: ComponentType[] = [DateDoubtBanner, ZoneChangeBanner, BackupNudge];

interface KindRows {
  Row: ComponentType<{ entry: AgendaEntry }>;
  /** Two or more entries of a section that share a key are drawn as one `Group`. */
  group?: {
    keyOf(entry: AgendaEntry, records: Records): string | undefined;
    Group: ComponentType<{ entries: AgendaEntry[] }>;
  };
}

const ROWS: Record<EntryKind, KindRows> = {
  task: { Row: DueRow },
  event: { Row: DueRow },
  appointment: { Row: DueRow },
  reminder: { Row: ReminderEntryRow, group: DOSE_GROUPS },
  habit: { Row: HabitEntryRow },
  expiry: { Row: ExpiryRow },
  bill: { Row: BillEntryRow },
};

/** The end of a section, or `afterBills` for rows that bring their own title. */
export type Place = 'overdue' | 'schedule' | 'habits' | 'bills' | 'afterBills';

/** Rows that are not entries, and so have no part in the day's progress. Each has a key. */
export const EXTRA_ROWS: Record<Place, ((records: Records, day: Moment) => ReactElement[])[]> = {
  overdue: [],
  schedule: [refillRows],
  habits: [],
  bills: [],
  afterBills: [expiryRows, checklistRows, cancelQuestionRows, weekOfferRows],
};

export function entryRows(entries: AgendaEntry[], records: Records): ReactElement[] {
  // An item of several days is on both today and tomorrow.
  const keyOf = (entry: AgendaEntry): string => entry.day + occurrenceKey(entry.occurrence);
  const groups = groupBy(
    entries,
    (entry) => ROWS[entry.kind].group?.keyOf(entry, records) ?? keyOf(entry),
  );
  return [...groups.values()].map((members) => {
    const first = members[0]!;
    const { Row, group } = ROWS[first.kind];
    const row =
      group && members.length > 1 ? (
        <group.Group key={keyOf(first)} entries={members} />
      ) : (
        <Row key={keyOf(first)} entry={first} />
      );
    if (!members.every(({ overtaken }) => overtaken)) return row;
    return (
      <View key={keyOf(first)} aria-hidden style={styles.overtaken}>
        {row}
      </View>
    );
  });
}

// A tick on it would be meant for today's.
const styles = StyleSheet.create({ overtaken: { opacity: 0.4, pointerEvents: 'none' } });
