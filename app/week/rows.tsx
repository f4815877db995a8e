import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { describeSteps } from '@/app/agenda/describeEntry';
import { EntryRow } from '@/app/agenda/EntryRow';
import { KINDS } from '@/app/agenda/kinds';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { describeDeadline } from '@/app/bills/CancelQuestion';
import { useFormat } from '@/components/common/format';
import { CalendarCheck, ChevronRight } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import type { Upcoming } from '@/rules/week/ahead';
import { isWeekOffered } from '@/rules/week/summary';
import { joinDetails } from '@/rules/words';
import { describeDate } from './wording';

function TaskRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const detail = joinDetails(
    describeDate(entry, useFormat()),
    entry.state === 'skipped' && 'skipped',
    describeSteps(entry.item),
  );
  return <EntryRow entry={entry} detail={detail} />;
}

export function taskRows(entries: AgendaEntry[]): ReactElement[] {
  return entries.map((entry) => <TaskRow key={occurrenceKey(entry.occurrence)} entry={entry} />);
}

export function UpcomingRow({ upcoming }: { upcoming: Upcoming }): ReactNode {
  const format = useFormat();
  const open = useOpenOccurrence();
  const slot = upcoming.day;
  if ('entry' in upcoming) {
    const { entry } = upcoming;
    const detail = joinDetails(describeDate(entry, format), entry.item?.place);
    return <EntryRow entry={entry} detail={detail} check={null} actions={null} />;
  }
  if ('medicine' in upcoming) {
    const { id, title } = upcoming.medicine;
    const isLow = slot === format.today;
    return (
      <Row
        title={`Refill ${title}`}
        detail={isLow ? 'Low now' : `Low from ${format.day(slot)}`}
        detailTone={isLow ? 'warning' : 'muted'}
        color={KINDS.reminder.color}
        onPress={() => open({ source: 'refill', id, slot })}
      />
    );
  }
  const { membership } = upcoming;
  return (
    <Row
      title={membership.name}
      detail={describeDeadline(membership, format)}
      detailTone="warning"
      color={KINDS.bill.color}
      onPress={() => open({ source: 'cancelBy', id: membership.id, slot })}
    />
  );
}

function WeekOffer({ day }: { day: Day }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title="Your week"
      detail="How it went, and what comes next"
      startIcon={<Icon glyph={CalendarCheck} tone="ink" size={22} />}
      endIcon={<Icon glyph={ChevronRight} tone="muted" />}
      onPress={() => navigation.navigate('Week', { day })}
    />
  );
}

/** Today's way to the week. */
export function weekOfferRows(records: Records, now: Moment): ReactElement[] {
  if (!isWeekOffered(records, now)) return [];
  return [
    <SectionTitle key="weekEnd" title="End of the week" />,
    <WeekOffer key="week" day={now.today} />,
  ];
}
