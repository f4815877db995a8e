import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { describeWhen } from '@/app/agenda/describeEntry';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { describeSpan, entryColors, spokenEntry, wash } from '@/app/planner/entryLook';
import { EntryTick } from '@/app/planner/EntryTick';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text, typeStyle } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { canDrag } from '@/rules/planner/drag';
import type { Block } from '@/rules/planner/timeline';
import { notify } from '@/stores/notices';
import { BlockTitle } from './BlockTitle';
import { STRIPE } from './measures';
import type { Dragging } from './useDrag';

const HOLD_MS = 400;
// A little sooner than the drag begins, so that letting go is never also a tap.
const LONG_PRESS_MS = HOLD_MS - 60;
/** The least widths at the usual text size. */
const WIDTH_FOR_TIMES = 96;
const WIDTH_FOR_TICK = 104;

interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** A short block can be tapped a little below where it is drawn. */
function touchArea(frame: Frame): ViewStyle {
  return { ...frame, position: 'absolute', height: Math.max(frame.height, TOUCH_TARGET) };
}

interface EntryBlockProps {
  entry: AgendaEntry;
  frame: Frame;
  dragging: Dragging;
}

function Draggable({
  entry,
  frame: { top },
  dragging,
  children,
}: EntryBlockProps & { children: ReactElement }): ReactNode {
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(HOLD_MS)
        .onStart(({ y }) => dragging.lift(entry, top + y))
        .onUpdate(({ translationX, translationY }) => dragging.move(translationX, translationY))
        .onEnd((_, dropped) => dragging.release(dropped)),
    [entry, top, dragging],
  );
  return <GestureDetector gesture={drag}>{children}</GestureDetector>;
}

export function EntryBlock(props: EntryBlockProps): ReactNode {
  const { entry, frame } = props;
  const theme = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenOccurrence();
  const { kind } = entry;
  const movable = canDrag(entry);
  const roomy = frame.width >= WIDTH_FOR_TIMES * theme.textScale;
  const hasTick =
    (kind === 'task' || kind === 'reminder') &&
    frame.width - TOUCH_TARGET >= WIDTH_FOR_TICK * theme.textScale;
  const room = frame.height - SPACE.tight;
  const roomAboveTimes = room - typeStyle(theme, 'small').lineHeight;
  const hasTimes = roomy && roomAboveTimes >= typeStyle(theme, 'label').lineHeight;

  const block = (
    <View collapsable={false} style={touchArea(frame)}>
      <Tappable
        label={spokenEntry(entry, format)}
        onPress={() => open(entry.occurrence)}
        onLongPress={() =>
          !movable && notify({ text: 'This cannot be dragged. Tap it to change its time.' })
        }
        delayLongPress={LONG_PRESS_MS}
        android_ripple={null}
        style={styles.fill}
      >
        <View
          style={[
            styles.face,
            roomy && styles.roomy,
            hasTick && styles.beforeTick,
            entryColors(theme, entry),
            { height: frame.height },
          ]}
        >
          <BlockTitle
            entry={entry}
            size={roomy ? 'label' : 'small'}
            width={frame.width - 2 * SPACE.hair}
            height={hasTimes ? roomAboveTimes : room}
          />
          {hasTimes && (
            <Text size="small" numberOfLines={1}>
              {describeWhen(entry, format)}
            </Text>
          )}
        </View>
      </Tappable>
      {hasTick && <EntryTick entry={entry} style={styles.tick} />}
    </View>
  );
  return movable ? <Draggable {...props}>{block}</Draggable> : block;
}

/** Stands for the entries that there is no room to draw, and opens them as a list. */
export function CrowdBlock({ block, frame }: { block: Block; frame: Frame }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const format = useFormat();
  const { entries, from, to } = block;
  const { day } = entries[0];
  return (
    <Tappable
      label={`${entries.length} more, ${describeSpan(block, format)}, ${format.day(day, 'long')}`}
      onPress={() => navigation.navigate('DayList', { day, span: { from, to } })}
      android_ripple={null}
      style={touchArea(frame)}
    >
      <View style={[styles.crowd, { height: frame.height }]}>
        <Text size="small" centered>{`+${entries.length}`}</Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  face: {
    paddingTop: SPACE.tight,
    paddingLeft: SPACE.hair,
    borderRadius: RADIUS,
    borderLeftWidth: SPACE.hair,
    overflow: 'hidden',
  },
  roomy: {
    paddingLeft: SPACE.small,
    paddingRight: SPACE.hair,
    borderLeftWidth: STRIPE,
  },
  beforeTick: { paddingRight: TOUCH_TARGET - SPACE.small },
  tick: { position: 'absolute', right: 0, justifyContent: 'flex-start', paddingTop: SPACE.tight },
  crowd: {
    paddingTop: SPACE.tight,
    borderRadius: RADIUS,
    backgroundColor: wash(theme, theme.ink, 0.13),
  },
}));
