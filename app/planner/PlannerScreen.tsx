import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { usePageWidth } from '@/components/common/useSize';
import { AddButton } from '@/components/ui/Dock';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { type CalendarView, headingOf, PLANNER_VIEWS } from '@/rules/planner/periods';
import { capitalize } from '@/rules/words';
import { useCalendarDay } from '@/stores/clock';
import {
  showDay,
  showTasksOnly,
  showToday,
  showView,
  turnPage,
  usePlannerPage,
  usePlannerView,
} from '@/stores/viewState/planner';
import { Calendar, type Room } from './Calendar';
import { ComingUpList } from './ComingUpList';
import { SwipeToPage } from './SwipeToPage';

const VIEWS = PLANNER_VIEWS.map((value) => ({ value, label: capitalize(value) }));

/** The least widths at the usual text size. */
const WIDTH_FOR_FULL_TITLE = { day: 368, week: 368, month: 325 };
/** About what the heading, the dock and the tabs take of the window. */
const FRAME_HEIGHT = 220;

/** The room for a view, reckoned from the window so that it is drawn once. Layout only corrects it. */
function useRoom(): [Room, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const pageWidth = usePageWidth();
  const { textScale } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [corrected, correct] = useState<Room>();
  const room = corrected ?? {
    width: pageWidth - left - right,
    height: window.height - top - bottom - FRAME_HEIGHT,
  };
  // A toast or the keyboard takes some height for a moment, which must not rearrange the hours.
  const checkedFor = useRef('');
  function check({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const conditions = [width, window.height, textScale].join();
    if (width === 0 || conditions === checkedFor.current) return;
    checkedFor.current = conditions;
    if (Math.abs(width - room.width) >= 1 || Math.abs(height - room.height) > TOUCH_TARGET / 2)
      correct({ width, height });
  }
  return [room, check];
}

const PagingButtons = memo(function PagingButtons({ view }: { view: CalendarView }): ReactNode {
  return (
    <View style={styles.paging}>
      <PreviousButton label={`Previous ${view}`} small onPress={() => turnPage(view, -1)} />
      <Button label="Today" small onPress={showToday} />
      <NextButton label={`Next ${view}`} small onPress={() => turnPage(view, 1)} />
    </View>
  );
});

const ViewPicker = memo(function ViewPicker(): ReactNode {
  return (
    <Segmented label="View" options={VIEWS} value={usePlannerView()} onChange={showView} grow />
  );
});

export function PlannerScreen(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useCalendarDay();
  const { textScale } = useTheme();
  const pickDate = usePickDate();
  const view = usePlannerView();
  const { day: chosenDay, returns, tasksOnly } = usePlannerPage();
  const [room, onLayout] = useRoom();
  const day = chosenDay ?? today;

  async function jump(): Promise<void> {
    const picked = await pickDate('date', 'Go to date', day);
    if (picked) showDay(picked);
  }

  function pageHeading(paged: CalendarView): ScreenProps {
    const brief = room.width < WIDTH_FOR_FULL_TITLE[paged] * textScale;
    return {
      ...headingOf(paged, day, format.weekStart, brief),
      headingAction: { label: 'Go to date', onPress: jump },
      aside: <PagingButtons view={paged} />,
    };
  }

  const listHeading: ScreenProps = {
    eyebrow: `From ${format.day(format.today, 'long')}`,
    title: 'Coming up',
    aside: (
      <Button label="Tasks only" small on={tasksOnly} onPress={() => showTasksOnly(!tasksOnly)} />
    ),
  };

  return (
    <Screen
      {...(view === 'list' ? listHeading : pageHeading(view))}
      dock={
        <>
          <ViewPicker />
          <AddButton
            label="Quick Entry"
            onPress={() =>
              navigation.navigate('QuickEntry', {
                day: (view !== 'list' && chosenDay) || undefined,
              })
            }
          />
        </>
      }
    >
      <View style={styles.content} onLayout={onLayout}>
        {view === 'list' ? (
          <ComingUpList key={`${tasksOnly}`} tasksOnly={tasksOnly} />
        ) : (
          <SwipeToPage view={view}>
            <Calendar key={`${view}${returns}`} view={view} day={day} {...room} />
          </SwipeToPage>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  paging: { flexDirection: 'row', gap: SPACE.tight },
});
