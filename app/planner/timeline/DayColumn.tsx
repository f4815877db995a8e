import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { useShieldedPress } from '@/components/common/TapShield';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { layOutDay, minuteOfDay, SLOT_MINUTES, slotAt } from '@/rules/planner/timeline';
import type { Day } from '@/rules/time/days';
import { minutesToClock } from '@/rules/time/localTime';
import { useNow } from '@/stores/clock';
import { CrowdBlock, EntryBlock } from './blocks';
import { minuteHeight } from './measures';
import type { Dragging } from './useDrag';

/** At the usual text size, the least width in which a title can be read. */
const READABLE_WIDTH = 76;

function NowLine(): ReactNode {
  const top = minuteOfDay(useNow().local) * minuteHeight(useTheme());
  return <View style={[useStyles().now, { top }]} />;
}

/** One control for the whole day, and not 48 for a screen reader to step through. */
function FreeTime({ day }: { day: Day }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const perMinute = minuteHeight(useTheme());
  // A quick tap ends before the state below has been drawn.
  const touched = useRef<number>(undefined);
  const [marked, setMarked] = useState<number>();

  function touch(y: number | undefined): void {
    touched.current = y === undefined ? undefined : slotAt(y / perMinute);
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
      {marked !== undefined && <View style={[styles.slot, { top: marked * perMinute }]} />}
    </Pressable>
  );
}

interface DayColumnProps {
  day: Day;
  entries?: AgendaEntry[];
  width: number;
  dragging: Dragging;
}

export const DayColumn = memo(function DayColumn({
  day,
  entries = [],
  width,
  dragging,
}: DayColumnProps): ReactNode {
  const theme = useTheme();
  const { today } = useFormat();
  const perMinute = minuteHeight(theme);
  const mostColumns = Math.max(2, Math.floor(width / (READABLE_WIDTH * theme.textScale)));
  return (
    <View style={{ width }}>
      <FreeTime day={day} />
      {layOutDay(entries, mostColumns).map((block) => {
        const [entry] = block.entries;
        const key = occurrenceKey(entry.occurrence);
        const frame = {
          top: block.from * perMinute,
          height: (block.to - block.from) * perMinute - SPACE.hair,
          left: block.left * width,
          width: block.width * width - SPACE.hair,
        };
        return block.entries.length > 1 ? (
          <CrowdBlock key={key} block={block} frame={frame} />
        ) : (
          <EntryBlock key={key} entry={entry} frame={frame} dragging={dragging} />
        );
      })}
      {day === today && <NowLine />}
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
    height: SLOT_MINUTES * minuteHeight(theme),
    borderRadius: RADIUS,
    backgroundColor: theme.well,
    pointerEvents: 'none',
  },
}));
