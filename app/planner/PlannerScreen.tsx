import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { AddButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { SPACE } from '@/constants/sizes';
import { headingOf, periodOf } from '@/rules/planner/periods';
import { showDay, showToday, showView, turnPage, usePlannerPage } from '@/stores/viewState/planner';
import { AllDayStrip } from './AllDayStrip';
import { DaySections } from './DaySections';
import { MonthGrid } from './MonthGrid';
import { SwipeToPage } from './SwipeToPage';
import { Timeline } from './timeline/Timeline';
import { useAgenda } from './useAgenda';
import { WeekHeader } from './WeekHeader';

const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

/** The least widths at the usual text size. */
const WIDTH_FOR_FULL_TITLE = { day: 368, week: 368, month: 325 };
const WIDTH_FOR_SEVEN_COLUMNS = 270;

export function PlannerScreen(): ReactNode {
  const navigation = useNavigation();
  const { today, weekStart } = useFormat();
  const { textScale } = useTheme();
  const pickDate = usePickDate();
  const { view, day: chosenDay, returns } = usePlannerPage();
  const [{ width }, onLayout] = useSize();
  const day = chosenDay ?? today;
  const period = useMemo(() => periodOf(view, day, weekStart), [view, day, weekStart]);
  const agenda = useAgenda(period);
  const isNarrowerThan = (least: number): boolean => width > 0 && width < least * textScale;

  async function jump(): Promise<void> {
    const picked = await pickDate('date', 'Go to date', day);
    if (picked) showDay(picked);
  }

  function content(): ReactNode {
    if (view === 'month') {
      const grid = (
        <SwipeToPage>
          <MonthGrid key={period.from} period={period} agenda={agenda} chosenDay={day} />
        </SwipeToPage>
      );
      return <DaySections period={{ from: day, to: day }} agenda={agenda} header={grid} />;
    }
    if (view === 'week' && isNarrowerThan(WIDTH_FOR_SEVEN_COLUMNS))
      return (
        <SwipeToPage fill>
          <DaySections key={`${day}${returns}`} period={period} agenda={agenda} opensOn={day} />
        </SwipeToPage>
      );
    return (
      <>
        {view === 'day' && <AllDayStrip key={day} day={day} entries={agenda.get(day)} />}
        <SwipeToPage fill>
          {view === 'week' && <WeekHeader period={period} agenda={agenda} chosenDay={day} />}
          <Timeline key={`${view}${returns}`} period={period} agenda={agenda} />
        </SwipeToPage>
      </>
    );
  }

  return (
    <Screen
      {...headingOf(view, day, weekStart, isNarrowerThan(WIDTH_FOR_FULL_TITLE[view]))}
      headingAction={{ label: 'Go to date', onPress: jump }}
      aside={
        <View style={styles.paging}>
          <PreviousButton label={`Previous ${view}`} small onPress={() => turnPage(-1)} />
          <Button label="Today" small onPress={showToday} />
          <NextButton label={`Next ${view}`} small onPress={() => turnPage(1)} />
        </View>
      }
      dock={
        <>
          <Segmented label="View" options={VIEWS} value={view} onChange={showView} grow />
          <AddButton
            label="Quick Entry"
            onPress={() => navigation.navigate('QuickEntry', { day: chosenDay ?? undefined })}
          />
        </>
      }
    >
      <View style={styles.content} onLayout={onLayout}>
        {content()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  paging: { flexDirection: 'row', gap: SPACE.tight },
});
