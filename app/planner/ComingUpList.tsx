import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { describeItem } from '@/app/agenda/describeEntry';
import { EntryRow } from '@/app/agenda/EntryRow';
import { entryRows } from '@/app/today/rows';
import { useFormat } from '@/components/common/format';
import { useSteady } from '@/components/common/useSteady';
import { CalendarCheck } from '@/components/icons/glyphs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fold } from '@/components/ui/Fold';
import { OrderedList } from '@/components/ui/lists/OrderedList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { comingUp } from '@/rules/planner/comingUp';
import type { PlannerDay } from '@/rules/planner/plannerDays';
import { habitsLast } from '@/rules/planner/timeline';
import { countOf, joinDetails } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { UndatedTaskRow } from './UndatedTaskRow';

/** The planner as one list: overdue, the coming days, and the rest in folds. */
export function ComingUpList({ tasksOnly }: { tasksOnly: boolean }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const now = useNow();
  const { overdue, days, later, undated, done } = useSteady(
    useMemo(() => comingUp(records, now, tasksOnly), [records, now, tasksOnly]),
  );
  const [folds, setFolds] = useState<Record<string, boolean>>({});
  const [opened, setOpened] = useState<string>();

  function daySection({ day, entries, notable }: PlannerDay): ReactElement[] {
    const title = format.nearDay(day, 'long');
    const routines = entries.length - notable.length;
    const shown = folds[day] ? habitsLast(entries) : notable;
    return [
      routines > 0 ? (
        <Fold
          key={day}
          title={title}
          // Without the plus, it would seem to count the rows under it.
          count={(notable.length > 0 ? '+' : '') + countOf(routines, 'routine')}
          open={!!folds[day]}
          onChange={(open) => setFolds({ ...folds, [day]: open })}
        />
      ) : (
        <SectionTitle key={day} title={title} />
      ),
      ...(day === now.today
        ? entryRows(shown, records)
        : shown.map((entry) => (
            <EntryRow key={day + occurrenceKey(entry.occurrence)} entry={entry} />
          ))),
    ];
  }

  function fold<Item>(
    title: string,
    items: Item[],
    draw: (item: Item) => ReactElement,
    opensAlone = true,
  ): ReactElement[] {
    if (items.length === 0) return [];
    const open = folds[title] ?? (opensAlone && days.length === 0);
    function change(next: boolean): void {
      setFolds({ ...folds, [title]: next });
      setOpened(next ? title : undefined);
    }
    return [
      <Fold key={title} title={title} count={items.length} open={open} onChange={change} />,
      ...(open ? items.map(draw) : []),
    ];
  }

  function laterRow(entry: AgendaEntry): ReactElement {
    const when = entry.allDay ? format.day(entry.day) : format.time(entry.start);
    return (
      <EntryRow
        key={occurrenceKey(entry.occurrence)}
        entry={entry}
        detail={joinDetails(when, describeItem(entry.item))}
      />
    );
  }

  const late = overdue.filter(({ state }) => state === 'open').length;
  const overdueTitle =
    late > 0 ? (
      <SectionTitle key="overdue" title="Overdue" tone="bad" note={`${late}`} />
    ) : (
      <SectionTitle key="overdue" title="Caught up" />
    );
  const rows = [
    ...(overdue.length > 0 ? [overdueTitle, ...entryRows(overdue, records)] : []),
    ...days.flatMap(daySection),
    ...fold('Later', later, laterRow),
    ...fold('No date', undated, (task) => <UndatedTaskRow key={task.id} task={task} />),
    ...fold(
      'Done',
      done,
      (task) => (
        <UndatedTaskRow
          key={`done${task.id}`}
          task={task}
          note={task.doneAt && format.time(task.doneAt)}
        />
      ),
      false,
    ),
  ];
  if (rows.length > 0) return <OrderedList rows={rows} scrollTo={opened} />;
  return (
    <EmptyState
      icon={CalendarCheck}
      title={tasksOnly ? 'No tasks to do' : 'Nothing coming up'}
      text="Whatever you plan is listed here, with or without a date."
      action={{ label: 'Add', onPress: () => navigation.navigate('QuickEntry') }}
    />
  );
}
