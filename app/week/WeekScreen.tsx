import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { CalendarCheck } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyMessage } from '@/components/ui/EmptyState';
import { OrderedList } from '@/components/ui/lists/OrderedList';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { canMove, moveDays } from '@/rules/agenda/move';
import { addDays, earlier } from '@/rules/time/days';
import { weekAhead } from '@/rules/week/ahead';
import { hasFigures, tasksLeftOver, weekSummary } from '@/rules/week/summary';
import { moveOccurrences } from '@/stores/agenda';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { taskRows, UpcomingRow } from './rows';
import { WeekFigures } from './WeekFigures';
import { describeWeek } from './wording';

function section(title: string, note: string | undefined, rows: ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<SectionTitle key={title} title={title} note={note} />, ...rows] : [];
}

export function WeekScreen({ route }: RouteProps<'Week'>): ReactNode {
  const format = useFormat();
  const [records, now] = [useAllRecords(), useNow()];
  const [day, setDay] = useState(earlier(route.params.day, now.today));
  const [openedAt] = useState(now.local);
  const week = useMemo(() => weekSummary(records, day, now), [records, day, now]);
  const { period } = week;
  const ahead = useMemo(() => weekAhead(records, period, now), [records, period, now]);
  const isOver = period.to < now.today;
  const left = tasksLeftOver(week, now, openedAt);
  const toMove = left.filter(canMove).map(({ occurrence }) => occurrence);
  const turn = (weeks: number): void => setDay(addDays(period.from, 7 * weeks));

  return (
    <Screen
      eyebrow={describeWeek(period, format)}
      title="Your week"
      aside={
        <>
          <PreviousButton label="Previous week" small onPress={() => turn(-1)} />
          <NextButton label="Next week" small disabled={!isOver} onPress={() => turn(1)} />
        </>
      }
      dock={
        <>
          <BackButton />
          {toMove.length > 0 && (
            <Button
              label={`Move ${toMove.length} to ${isOver ? 'today' : 'next week'}`}
              variant="solid"
              grow
              onPress={() =>
                moveOccurrences(toMove, isOver ? now.today : moveDays(period.to).nextWeek)
              }
            />
          )}
        </>
      }
    >
      <OrderedList
        key={period.from}
        header={
          hasFigures(week) ? (
            <WeekFigures week={week} />
          ) : (
            <EmptyMessage
              icon={CalendarCheck}
              title={isOver ? 'Nothing recorded that week' : 'Nothing recorded yet'}
              text="Tasks, habits, doses, spending and readings gather here as you add them."
            />
          )
        }
        headerFills={!hasFigures(week)}
        firstRows={4}
        rows={[
          ...section(
            'Left over',
            toMove.length > 0 ? `${toMove.length}` : 'All done',
            taskRows(left),
          ),
          ...section(
            isOver ? 'Rest of this week' : 'Next week',
            ahead.owedMinor > 0 ? `${format.money(ahead.owedMinor)} in bills` : undefined,
            ahead.upcoming.map((upcoming, index) => (
              <UpcomingRow key={index} upcoming={upcoming} />
            )),
          ),
        ]}
      />
    </Screen>
  );
}
