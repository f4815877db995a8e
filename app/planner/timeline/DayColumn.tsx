import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { useShieldedPress } from '@/components/common/TapShield';
import { themedStyles } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';
import { type HourScale, minuteAt, yAt } from '@/rules/planner/hourScale';
import { minuteOfDay, SLOT_MINUTES, slotAt } from '@/rules/planner/timeline';
import type { Day } from '@/rules/time/days';
import { minutesToClock } from '@/rules/time/localTime';
import { useCalendarDay, useNow } from '@/stores/clock';
import { type PlacedBlock, reachesInto, type Stretch } from './measures';
import { TimelineBlock } from './TimelineBlock';

function NowLine({ scale }: { scale: HourScale }): ReactNode {
  const top = yAt(scale, minuteOfDay(useNow().local));
  return <View style={[useStyles().now, { top }]} />;
}

/** One control for the whole day, and not 48 for a screen reader to step through. */
function FreeTime({ day, scale }: { day: Day; scale: HourScale }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  // A quick tap ends before the state below has been drawn.
  const touched = useRef<number>(undefined);
  const [marked, setMarked] = useState<number>();

  function touch(y: number | undefined): void {
    touched.current = y === undefined ? undefined : slotAt(minuteAt(scale, y));
    setMarked(touched.current);
  }

  function add(): void {
    const time = touched.current === undefined ? undefined : minutesToClock(touched.current);
    touch(undefined);
    navigation.navigate('QuickEntry', { day, time });
  }

  const label = `Add on ${useFormat().day(day, 'long')}`;
  const press = useShieldedPress(label, {
    onPress: add,
    onPressIn: ({ nativeEvent }) => touch(nativeEvent.locationY),
  });
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...press}
      onPressOut={() => setMarked(undefined)}
      style={StyleSheet.absoluteFill}
    >
      {marked !== undefined && (
        <View
          style={[
            styles.slot,
            {
              top: yAt(scale, marked),
              height: yAt(scale, marked + SLOT_MINUTES) - yAt(scale, marked),
            },
          ]}
        />
      )}
    </Pressable>
  );
}

interface DayColumnProps extends Stretch {
  day: Day;
  blocks: PlacedBlock[];
  scale: HourScale;
  width: number;
}

export const DayColumn = memo(function DayColumn({
  day,
  blocks,
  scale,
  width,
  top,
  bottom,
}: DayColumnProps): ReactNode {
  const today = useCalendarDay();
  // One more on each side, so that a screen reader scrolls on coming to it.
  const above = blocks.findLast(({ frame }) => frame.top + frame.height <= top);
  const below = blocks.find(({ frame }) => frame.top >= bottom);
  const isDrawn = (block: PlacedBlock): boolean =>
    block === above || block === below || reachesInto(block, top, bottom);
  return (
    <View style={{ width }}>
      <FreeTime day={day} scale={scale} />
      {blocks.map((block, place) => isDrawn(block) && <TimelineBlock key={place} block={block} />)}
      {day === today && <NowLine scale={scale} />}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  now: {
    position: 'absolute',
    left: -SPACE.hair,
    right: 0,
    height: SPACE.hair,
    backgroundColor: theme.bad,
    pointerEvents: 'none',
  },
  slot: {
    borderRadius: RADIUS,
    backgroundColor: theme.well,
    pointerEvents: 'none',
  },
}));
