import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { UndatedTaskRow } from '@/app/planner/UndatedTaskRow';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { useSteady } from '@/components/common/useSteady';
import { Fold } from '@/components/ui/Fold';
import { KeepsHeight } from '@/components/ui/KeepsHeight';
import { OrderedList } from '@/components/ui/lists/OrderedList';
import { SectionTitle, type SectionTitleProps } from '@/components/ui/SectionTitle';
import { ROW_HEIGHT, SPACE } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { moveDays } from '@/rules/agenda/move';
import { isEvening, progressOf, type TodayAgenda } from '@/rules/agenda/today';
import {
  beginVisit,
  leftOver,
  offersMoveAll,
  type TodaySections,
  todaySections,
  type Visit,
} from '@/rules/agenda/todaySections';
import { owedFor, SOON_DAYS } from '@/rules/bills/dueSoon';
import { groupBy } from '@/rules/groupBy';
import type { Records } from '@/rules/records/records';
import type { Moment } from '@/rules/time/moment';
import { countOf, joinDetails } from '@/rules/words';
import { moveOccurrences } from '@/stores/agenda';
import { useDayMoment } from '@/stores/clock';
import { currentRecords } from '@/stores/records';
import { entryRows, EXTRA_ROWS, type Place } from './rows';

/** About what the heading, the section titles, the dock and the tabs take of the window. */
const FRAME_HEIGHT = 360;

type FoldName = 'More overdue' | 'Tomorrow' | 'No date' | 'Done';

/** A visit begins when Today comes into view, from another screen or from another app. */
function useVisit(records: Records, agenda: TodayAgenda, now: Moment): Visit {
  const room = useWindowDimensions().height - FRAME_HEIGHT;
  const rowsOnScreen = room / (ROW_HEIGHT * useTheme().textScale + SPACE.tight);
  const [visit, setVisit] = useState<Visit>();
  useFocusEffect(
    useCallback(() => {
      setVisit(undefined);
      const listener = AppState.addEventListener('change', (state) => {
        if (state === 'active') setVisit(undefined);
      });
      return () => listener.remove();
    }, []),
  );
  if (visit) return visit;
  const begun = beginVisit(agenda, now, rowsOnScreen);
  // A screen that comes to the front may not yet have caught up with the records.
  if (records === currentRecords()) setVisit(begun);
  return begun;
}

function headingsOf(
  records: Records,
  agenda: TodayAgenda,
  sections: TodaySections,
  format: Format,
): Record<Exclude<Place, 'afterBills'>, SectionTitleProps> {
  const open = (entries: AgendaEntry[]): AgendaEntry[] =>
    entries.filter(({ state, overtaken }) => state === 'open' && !overtaken);
  function toPay(entries: AgendaEntry[]): string | undefined {
    const minor = owedFor(records, entries, format.today);
    return minor > 0 ? format.money(minor) : undefined;
  }
  const overdue = open([...sections.overdue, ...sections.moreOverdue]);
  const habits = progressOf(agenda.habits);
  return {
    overdue:
      overdue.length > 0
        ? { title: 'Overdue', note: joinDetails(`${overdue.length}`, toPay(overdue)), tone: 'bad' }
        : { title: sections.overdue.some(({ overtaken }) => overtaken) ? 'Earlier' : 'Caught up' },
    schedule: {
      title: 'Schedule',
      note: sections.schedule.length > 0 ? `${sections.schedule.length}` : undefined,
    },
    habits: {
      title: 'Habits',
      note: habits.total > 0 ? `${habits.done} of ${habits.total}` : undefined,
    },
    bills: {
      title: `Bills due in ${SOON_DAYS} days`,
      note:
        sections.bills.length > 0 && open(sections.bills).length === 0
          ? 'All paid'
          : toPay(sections.bills),
    },
  };
}

/** Says what it moves, since it can stand right under a dose. */
function MoveAllButton({
  entries,
  to,
}: {
  entries: AgendaEntry[];
  to: 'today' | 'tomorrow';
}): ReactNode {
  const { today } = useFormat();
  const { textScale } = useTheme();
  const what = [...groupBy(entries, ({ kind }) => kind)].map(([kind, { length }]) =>
    countOf(length, kind),
  );
  const occurrences = entries.map(({ occurrence }) => occurrence);
  return (
    <KeepsHeight through={entries.length} subject={textScale}>
      <Button
        label={entries.length > 0 ? `Move ${what.join(' and ')} to ${to}` : 'Nothing left to move'}
        small
        disabled={entries.length === 0}
        onPress={() => moveOccurrences(occurrences, moveDays(today)[to])}
      />
    </KeepsHeight>
  );
}

interface DayListProps {
  records: Records;
  agenda: TodayAgenda;
  now: Moment;
  banners: ReactElement;
  /** Stands in for a day with nothing on it. */
  empty: ReactElement;
}

/** One day's sections and folds. Give it the day as its key, so that a new day starts afresh. */
export function DayList({ records, agenda, now, banners, empty }: DayListProps): ReactNode {
  const format = useFormat();
  const day = useDayMoment();
  const visit = useVisit(records, agenda, now);
  const sections = useSteady(
    useMemo(() => todaySections(agenda, visit, day), [agenda, visit, day]),
  );
  const [folds, setFolds] = useState<Partial<Record<FoldName, boolean>>>({});
  const [opened, setOpened] = useState<FoldName>();
  const evening = isEvening(now);
  const headings = headingsOf(records, agenda, sections, format);

  const extras = (place: Place): ReactElement[] =>
    EXTRA_ROWS[place].flatMap((rowsOf) => rowsOf(records, day));
  const rowsOf = (entries: AgendaEntry[]): ReactElement[] => entryRows(entries, records);

  function section(name: keyof typeof headings): ReactElement[] {
    const rows = [...rowsOf(sections[name]), ...extras(name)];
    return rows.length > 0 ? [<SectionTitle key={name} {...headings[name]} />, ...rows] : [];
  }

  function fold<Item>(
    name: FoldName,
    items: Item[],
    draw: (items: Item[]) => ReactElement[],
  ): ReactElement[] {
    if (items.length === 0) return [];
    const open = folds[name] ?? (name === 'Tomorrow' && evening);
    const continues = name === 'More overdue';
    function change(next: boolean): void {
      setFolds({ ...folds, [name]: next });
      setOpened(next && !continues ? name : undefined);
    }
    return [
      <Fold
        key={name}
        title={name}
        count={items.length}
        open={open}
        continues={continues}
        onChange={change}
      />,
      ...(open ? draw(items) : []),
    ];
  }

  const left = leftOver(agenda, now);
  const moveAll = offersMoveAll(agenda, visit, now)
    ? [<MoveAllButton key="moveAll" entries={left} to={evening ? 'tomorrow' : 'today'} />]
    : [];
  const today = [
    ...section('overdue'),
    ...fold('More overdue', sections.moreOverdue, rowsOf),
    ...(evening ? [...section('schedule'), ...moveAll] : [...moveAll, ...section('schedule')]),
    ...section('habits'),
    ...section('bills'),
  ];
  const rest = [
    ...extras('afterBills'),
    ...fold('Tomorrow', sections.tomorrow, rowsOf),
    ...fold('No date', agenda.undated, (tasks) =>
      tasks.map((task) => <UndatedTaskRow key={task.id} task={task} />),
    ),
    ...fold('Done', sections.done, rowsOf),
  ];

  return (
    <OrderedList
      header={
        <>
          {banners}
          {today.length === 0 && empty}
        </>
      }
      headerFills={today.length === 0}
      rows={[...today, ...rest]}
      // These folds end the list, so what they open would otherwise lie out of sight.
      scrollTo={opened}
    />
  );
}
