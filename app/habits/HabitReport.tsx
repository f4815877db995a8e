import { type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '@/components/common/format';
import { Pencil } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { periodOf } from '@/rules/habits/kinds';
import { milestonesReached } from '@/rules/habits/milestones';
import {
  amountBars,
  firstDayOf,
  habitDays,
  HEATMAP_DAYS,
  progressOn,
} from '@/rules/habits/overview';
import type { Habit } from '@/rules/habits/schema';
import { habitStatistics } from '@/rules/habits/statistics';
import { describeLength, describeProgress } from '@/rules/habits/wording';
import { addDays, type Day, daysBetween } from '@/rules/time/days';
import { weekdayName } from '@/rules/time/wording';
import { useAllRecords } from '@/stores/records';
import { AmountChart } from './AmountChart';
import { Heatmap } from './Heatmap';
import { Milestones } from './Milestones';
import { StepButton } from './StepButton';
import { useDayActions } from './useDayActions';
import { WeekdayBars } from './WeekdayBars';
import { YearView } from './YearView';

/** A habit's figures and charts. Each chart waits until it has something to show. */
export function HabitReport({ habit }: { habit: Habit }): ReactNode {
  const records = useAllRecords();
  const format = useFormat();
  const { today } = format;
  const { id, schedule, archived } = habit;
  const { write, ask } = useDayActions(id);
  const { currentStreak, bestStreak, completion, missed, bestWeekday, weekdays } = useMemo(
    () => habitStatistics(records, habit, today),
    [records, habit, today],
  );
  const [earlierEnd, setEarlierEnd] = useState<Day>();
  const last = earlierEnd ?? today;
  const days = habitDays(records, habit, addDays(last, 1 - HEATMAP_DAYS), last, today);
  const noted = days.filter(({ note }) => note).reverse();
  const bars = amountBars(records, habit, last);
  const progress = progressOn(records, habit, today, today);
  const { goal } = progress.schedule;
  const period = !archived && !goal && progress.period;
  const age = daysBetween(firstDayOf(records, habit, today), today);

  return (
    <ScrollArea further={age >= HEATMAP_DAYS && <YearView habit={habit} />}>
      {goal && !archived && (
        <Row
          title={describeProgress(progress, format.decimalMark)}
          detail="Type today’s amount"
          check={<StepButton id={id} day={today} />}
          endIcon={<Icon glyph={Pencil} tone="muted" size={18} />}
          onPress={() => write(progress)}
        />
      )}
      <StatTiles>
        <StatTile
          label="Current streak"
          value={describeLength(currentStreak, schedule)}
          tone={currentStreak > 0 ? 'good' : 'text'}
        />
        <StatTile label="Best streak" value={describeLength(bestStreak, schedule)} />
        {period && (
          <StatTile
            label={`This ${periodOf(progress.schedule)}`}
            value={`${period.done} of ${period.needed}`}
          />
        )}
      </StatTiles>
      <StatTiles>
        <StatTile label="Completion" value={`${completion}%`} />
        <StatTile
          label="Best day"
          value={bestWeekday === null ? '–' : weekdayName(bestWeekday, 3)}
        />
        <StatTile label="Missed days" value={`${missed}`} />
      </StatTiles>
      <Heatmap
        days={days}
        onPress={ask}
        onEndOn={(day) => setEarlierEnd(day < today ? day : undefined)}
      />
      {bars.length > 1 && bars.some(({ amount }) => amount > 0) && (
        <AmountChart bars={bars} goal={days.at(-1)!.schedule.goal!} />
      )}
      {noted.length > 0 && <SectionTitle title="Notes" note={`${noted.length}`} />}
      {noted.map((day) => (
        <Row
          key={day.day}
          title={format.nearDay(day.day)}
          detail={day.note}
          detailTone="text"
          onPress={() => write(day)}
        />
      ))}
      <Milestones
        reached={milestonesReached(habit, bestStreak)}
        streak={currentStreak}
        schedule={schedule}
      />
      {age >= 7 && bestWeekday !== null && (
        <WeekdayBars weekdays={weekdays} bestWeekday={bestWeekday} />
      )}
    </ScrollArea>
  );
}
