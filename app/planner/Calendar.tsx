import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { CalendarCheck } from '@/components/icons/glyphs';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { type CalendarView, periodOf } from '@/rules/planner/periods';
import { routinesLast } from '@/rules/planner/plannerDays';
import type { Day } from '@/rules/time/days';
import { DaySections } from './DaySections';
import { MonthGrid } from './MonthGrid';
import { NothingPlanned } from './NothingPlanned';
import { Timeline } from './timeline/Timeline';
import { stackUntimed, UntimedStack } from './UntimedStack';
import { usePlannerDays } from './usePlannerDays';
import { WeekHeader } from './WeekHeader';

/** At the usual text size. */
const WIDTH_FOR_SEVEN_COLUMNS = 270;
const WEEK_HEADER_HEIGHT = 96;

export interface Room {
  width: number;
  height: number;
}

/** The page of Day, Week or Month that holds `day`. */
export function Calendar({
  view,
  day,
  width,
  height,
}: Room & { view: CalendarView; day: Day }): ReactNode {
  const navigation = useNavigation();
  const theme = useTheme();
  const period = periodOf(view, day, useFormat().weekStart);
  const days = usePlannerDays(view === 'month' ? { from: day, to: day } : period, view === 'day');
  const chosen = days.find((each) => each.day === day)!;

  if (view === 'month') {
    const grid = <MonthGrid {...period} chosenDay={day} width={width} />;
    return <DaySections days={[chosen]} header={grid} order={routinesLast} />;
  }
  if (view === 'week')
    return (
      <>
        {width < WIDTH_FOR_SEVEN_COLUMNS * theme.textScale ? (
          <View style={styles.weekRows}>
            <DaySections key={day} days={days} opensOn={day} />
          </View>
        ) : (
          <>
            <WeekHeader days={days} chosenDay={day} />
            <Timeline
              days={days}
              width={width}
              height={height - WEEK_HEADER_HEIGHT - TOUCH_TARGET}
            />
          </>
        )}
        <Button
          label="Your week"
          icon={CalendarCheck}
          small
          onPress={() => navigation.navigate('Week', { day })}
        />
      </>
    );
  const stack = stackUntimed(chosen.entries, height, theme);
  return (
    <>
      {chosen.entries.length > 0 ? (
        <UntimedStack day={day} {...stack} />
      ) : (
        <NothingPlanned day={day} />
      )}
      <Timeline days={days} width={width} height={height - stack.height} />
    </>
  );
}

const styles = StyleSheet.create({ weekRows: { flex: 1, marginBottom: SPACE.tight } });
