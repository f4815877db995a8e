import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeNext } from '@/app/reminders/describeSchedule';
import { useFormat } from '@/components/common/format';
import { Bell, Cog, Files, HeartPulse, NotebookPen, Receipt } from '@/components/icons/glyphs';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { isOverdue } from '@/rules/bills/dueDates';
import { billsByDueDate } from '@/rules/bills/overview';
import type { Bill } from '@/rules/bills/schema';
import { describeDocuments } from '@/rules/documents/overview';
import { latestReading } from '@/rules/health/readings';
import { currentMedicines } from '@/rules/medicines/overview';
import { describeNotes } from '@/rules/notes/overview';
import type { Records } from '@/rules/records/records';
import { reminderOverview } from '@/rules/reminders/overview';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import type { Day } from '@/rules/time/days';
import { daysBetween } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { formatDay, formatDayDistance } from '@/rules/time/wording';
import { countOf, joinDetails } from '@/rules/words';
import { useCalendarDay, useDayMoment, useNow, useToday } from '@/stores/clock';
import { useAllRecords, useRecords } from '@/stores/records';

/** Beyond this, a date says more than a count of days. */
const RECENT_DAYS = 30;

function RemindersMenuRow(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const all = reminderOverview(useAllRecords(), useNow());
  const active = all.filter(({ status }) => status !== 'paused' && status !== 'finished');
  const next = active[0]?.next;
  const idle = all.length > 0 ? 'None active' : 'No reminders yet';
  const detail =
    active.length > 0
      ? joinDetails(`${active.length} active`, next && describeNext(next, format))
      : idle;
  return (
    <MenuRow
      icon={Bell}
      title="Reminders"
      detail={detail}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

function describeHealth({ vitals, labSummaries }: Records, today: Day): string {
  const latest = latestReading(vitals);
  if (!latest)
    return labSummaries.size > 0
      ? countOf(labSummaries.size, 'lab summary', 'lab summaries')
      : 'No readings yet';
  const day = dayOf(latest.at);
  const days = daysBetween(day, today);
  const recent = days >= 0 && days <= RECENT_DAYS;
  return `Last reading ${recent ? formatDayDistance(day, today) : formatDay(day, 'short', today)}`;
}

function HealthMenuRow(): ReactNode {
  const navigation = useNavigation();
  const records = useAllRecords();
  const today = useCalendarDay();
  const medicines = currentMedicines(records, useToday()).length;
  return (
    <MenuRow
      icon={HeartPulse}
      title="Health"
      detail={joinDetails(
        medicines > 0 && countOf(medicines, 'medicine'),
        describeHealth(records, today),
      )}
      onPress={() => navigation.navigate('Health')}
    />
  );
}

function describeSoonest(bill: Bill | undefined, today: Day): string {
  if (!bill) return 'No bills yet';
  return bill.active ? `Next due ${formatDayDistance(bill.nextDue, today)}` : 'All paused';
}

function BillsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const bills = useRecords((records) => billsByDueDate(records.bills));
  const overdue = bills.filter((bill) => isOverdue(bill, today)).length;
  return (
    <MenuRow
      icon={Receipt}
      title="Bills & Memberships"
      detail={overdue > 0 ? `${overdue} overdue` : describeSoonest(bills[0], today)}
      detailTone={overdue > 0 ? 'bad' : 'muted'}
      onPress={() => navigation.navigate('Bills')}
    />
  );
}

function NotesMenuRow(): ReactNode {
  const navigation = useNavigation();
  const counts = useRecords((records) => describeNotes(records.notes));
  return (
    <MenuRow
      icon={NotebookPen}
      title="Notes & Lists"
      detail={counts || 'No notes yet'}
      onPress={() => navigation.navigate('Notes')}
    />
  );
}

function DocumentsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const { decimalMark } = useFormat();
  const documents = useRecords((records) => records.documents);
  return (
    <MenuRow
      icon={Files}
      title="Documents"
      detail={documents.size > 0 ? describeDocuments(documents, decimalMark) : 'No documents yet'}
      onPress={() => navigation.navigate('Documents')}
    />
  );
}

function SettingsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const device = useRecords((records) => records.device);
  return (
    <MenuRow
      icon={Cog}
      title="Settings"
      detail={describeLastBackup(device, useDayMoment())}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

export function MoreScreen(): ReactNode {
  return (
    <Screen eyebrow="Everything stays on this phone" title="More">
      <ScrollArea anchor="bottom">
        <RemindersMenuRow />
        <HealthMenuRow />
        <BillsMenuRow />
        <NotesMenuRow />
        <DocumentsMenuRow />
        <SettingsMenuRow />
      </ScrollArea>
    </Screen>
  );
}
