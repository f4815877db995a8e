import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useRef } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import { useFormat } from '@/components/common/format';
import { List } from '@/components/ui/lists/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { AgendaEntry } from '@/rules/agenda/entry';
import type { PlannerDay } from '@/rules/planner/plannerDays';
import { habitsLast } from '@/rules/planner/timeline';
import { type Day, monthOf } from '@/rules/time/days';
import { NothingPlanned } from './NothingPlanned';

type Line = { day: Day } & (
  { type: 'title'; count: number } | { type: 'empty' } | { type: 'entry'; entry: AgendaEntry }
);

function linesOf(day: Day, entries: AgendaEntry[]): Line[] {
  const rows = entries.map((entry): Line => ({ day, type: 'entry', entry }));
  const title: Line = { day, type: 'title', count: rows.length };
  return rows.length > 0 ? [title, ...rows] : [title, { day, type: 'empty' }];
}

function DayLine({ line }: { line: Line }): ReactNode {
  const format = useFormat();
  if (line.type === 'entry') return <EntryRow entry={line.entry} />;
  if (line.type === 'empty') return <NothingPlanned day={line.day} />;
  return (
    <SectionTitle
      title={format.day(line.day, 'long')}
      note={line.count > 0 ? `${line.count}` : undefined}
    />
  );
}

interface DaySectionsProps {
  days: PlannerDay[];
  /** Scrolls with the list, so that a small screen has room for both. */
  header?: ReactElement;
  opensOn?: Day;
  order?(day: PlannerDay): AgendaEntry[];
}

const byTime = ({ entries }: PlannerDay): AgendaEntry[] => habitsLast(entries);

/** Each day as rows with check-offs. They have no keys, so that another day reuses their views. */
export function DaySections({
  days,
  header,
  opensOn,
  order = byTime,
}: DaySectionsProps): ReactNode {
  // A header that fills most of the screen is painted first.
  const hasRows = useDeferredValue(true, !header);
  const lines = hasRows ? days.flatMap((planned) => linesOf(planned.day, order(planned))) : [];
  const list = useRef<FlashListRef<Line>>(null);
  // FlashList's `initialScrollIndex` can leave a gap below that row.
  function showOpeningDay(): void {
    const index = lines.findIndex(({ day }) => day === opensOn);
    if (index > 0) void list.current?.scrollToIndex({ index, animated: false });
  }
  return (
    <List
      ref={list}
      usuallyShort
      firstRows={opensOn ? 0 : 5}
      data={lines}
      subject={monthOf(days[0]!.day)}
      onLoad={showOpeningDay}
      ListHeaderComponent={header}
      getItemType={(line) => line.type}
      renderItem={({ item }) => <DayLine line={item} />}
    />
  );
}
