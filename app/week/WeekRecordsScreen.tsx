import { type ReactElement, type ReactNode, useMemo } from 'react';
import { KINDS } from '@/app/agenda/kinds';
import { ReadingRow } from '@/app/health/VitalsTab';
import { describeSpent } from '@/app/money/Legend';
import { TransactionList } from '@/app/money/TransactionList';
import type { RouteProps } from '@/app/navigation/routes';
import { UndatedTaskRow } from '@/app/planner/UndatedTaskRow';
import { useFormat } from '@/components/common/format';
import { BackButton } from '@/components/ui/Dock';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { VITAL_NAMES, type VitalType } from '@/rules/health/units';
import { formatReading } from '@/rules/health/wording';
import { totalSpent } from '@/rules/money/ledger';
import { sumProgress, weekSummary } from '@/rules/week/summary';
import { joinDetails } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { taskRows } from './rows';
import { describeProgress, describeWeek } from './wording';

export type WeekFigure = 'tasks' | 'doses' | 'spending' | VitalType;

const NOTHING = <Hint>Nothing in this week.</Hint>;

function listOf(rows: ReactElement[] = []): ReactNode {
  return (
    <List
      data={rows}
      keyExtractor={({ key }) => key!}
      renderItem={({ item }) => item}
      ListEmptyComponent={NOTHING}
    />
  );
}

/** The records behind one of a week's figures. */
export function WeekRecordsScreen({ route, navigation }: RouteProps<'WeekRecords'>): ReactNode {
  const { day, figure, of } = route.params;
  const format = useFormat();
  const [records, now] = [useAllRecords(), useNow()];
  const { period, tasks, doses, spending, vitals } = useMemo(
    () => weekSummary(records, day, now),
    [records, day, now],
  );
  const page = (title: string, total: string | null | undefined, list: ReactNode): ReactNode => (
    <Screen
      eyebrow={joinDetails(describeWeek(period, format), total)}
      title={title}
      dock={<BackButton />}
    >
      {list}
    </Screen>
  );

  if (figure === 'tasks') {
    const undated = tasks.undated.map((task) => (
      <UndatedTaskRow key={task.id} task={task} note="No date" />
    ));
    const rows = [...taskRows(tasks.dated), ...undated];
    return page('Tasks', `${describeProgress(tasks)} done`, listOf(rows));
  }
  if (figure === 'doses') {
    const rows = doses.map(({ medicine: { id, title }, ...progress }) => (
      <Row
        key={id}
        title={title}
        figure={describeProgress(progress)}
        color={KINDS.reminder.color}
        onPress={() => navigation.navigate('ReminderHistory', { id })}
      />
    ));
    return page('Doses', `${describeProgress(sumProgress(doses))} taken`, listOf(rows));
  }
  if (figure === 'spending')
    return page(
      'Spending',
      spending && describeSpent(totalSpent(spending.week), format),
      spending ? <TransactionList ledger={spending.week} ListEmptyComponent={NOTHING} /> : NOTHING,
    );
  const vital = vitals.find((each) => each.average.type === figure && each.of === of);
  const rows = vital?.readings.map((each) => <ReadingRow key={each.id} vital={each} />);
  const average = vital && `average ${formatReading(vital.average, format.decimalMark)}`;
  return page(VITAL_NAMES[figure], joinDetails(of, average), listOf(rows));
}
