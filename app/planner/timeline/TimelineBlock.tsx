import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeItem, describeWhen } from '@/app/agenda/describeEntry';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { describeSpan, entryColors, spokenEntry, wrapWords } from '@/app/planner/entryLook';
import { EntryTick } from '@/app/planner/EntryTick';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text, typeStyle } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { canResize } from '@/rules/planner/drag';
import { countOf, joinDetails } from '@/rules/words';
import { type PlacedBlock, STRIPE } from './measures';
import { HOLD_MS } from './useDrag';

// A little sooner than the drag begins, so that letting go is never also a tap.
const LONG_PRESS = { delayLongPress: HOLD_MS - 60, onLongPress: (): void => {} };
/** The least widths at the usual text size. */
const WIDTH_FOR_TIMES = 96;
const WIDTH_FOR_TICK = 104;
const LETTER_WIDTH = 6.5;
const GRIP_WIDTH = 20;
const TICKED_KINDS = ['task', 'reminder', 'habit'];

/** One entry. Several that there is no room to draw apart show the first, and open as a list. */
export const TimelineBlock = memo(function TimelineBlock({
  block,
}: {
  block: PlacedBlock;
}): ReactNode {
  const navigation = useNavigation();
  const theme = useTheme();
  const format = useFormat();
  const open = useOpenOccurrence();
  const { entries, from, to, frame } = block;
  const [entry] = entries;
  const { title, kind, state, day } = entry;
  const others = entries.length - 1;
  const colors = entryColors(theme, entry);

  const roomy = frame.width >= WIDTH_FOR_TIMES * theme.textScale;
  const hasTick =
    !others &&
    TICKED_KINDS.includes(kind) &&
    frame.width - TOUCH_TARGET >= WIDTH_FOR_TICK * theme.textScale;
  const size = roomy ? 'label' : 'small';
  const { lineHeight } = typeStyle(theme, size);
  const room = block.room - SPACE.hair;
  const roomAboveNote = room - typeStyle(theme, 'small').lineHeight;
  const note = others
    ? `+${others}`
    : roomy &&
      roomAboveNote >= lineHeight &&
      joinDetails(describeWhen(entry, format), describeItem(entry.item));
  const lines = Math.floor((note ? roomAboveNote : room) / lineHeight);
  const words = roomy ? [title] : wrapWords(title, frame.width / (LETTER_WIDTH * theme.textScale));

  return (
    <>
      <Tappable
        label={
          others
            ? `${countOf(entries.length, 'item')}, ${describeSpan(block, format)}, ${format.day(day, 'long')}`
            : spokenEntry(entry, format)
        }
        accessibilityHint={
          others ? entries.map((each) => each.title).join(', ') : describeItem(entry.item)
        }
        onPress={() =>
          others
            ? navigation.navigate('DayList', { day, span: { from, to } })
            : open(entry.occurrence)
        }
        {...LONG_PRESS}
        android_ripple={null}
        style={[
          styles.face,
          roomy ? styles.roomy : styles.narrow,
          hasTick && styles.beforeTick,
          colors,
          frame,
        ]}
      >
        {words.slice(0, lines).map((line, index) => (
          <Text
            key={index}
            size={size}
            tone={state === 'open' ? 'text' : 'muted'}
            struck={state === 'done'}
            numberOfLines={roomy ? lines : 1}
          >
            {line}
          </Text>
        ))}
        {!!note && (
          <Text size="small" strong={others > 0} numberOfLines={1}>
            {note}
          </Text>
        )}
        {roomy && !others && canResize(entry, 'end') && (
          <View
            style={[
              styles.grip,
              { left: (frame.width - GRIP_WIDTH) / 2, backgroundColor: colors.borderColor },
            ]}
          />
        )}
      </Tappable>
      {hasTick && (
        <EntryTick
          entry={entry}
          style={[styles.tick, { top: frame.top, left: frame.left + frame.width - TOUCH_TARGET }]}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  face: { position: 'absolute', borderRadius: RADIUS, overflow: 'hidden' },
  roomy: {
    paddingTop: SPACE.hair,
    paddingLeft: SPACE.small,
    paddingRight: SPACE.hair,
    borderLeftWidth: STRIPE,
  },
  // Its stripe is on top, which leaves the whole width to the words.
  narrow: { paddingLeft: BORDER, borderTopWidth: SPACE.hair, borderRadius: STRIPE },
  beforeTick: { paddingRight: TOUCH_TARGET - SPACE.small },
  tick: { position: 'absolute' },
  grip: {
    position: 'absolute',
    bottom: SPACE.hair,
    width: GRIP_WIDTH,
    height: SPACE.hair,
    borderRadius: SPACE.hair,
    opacity: 0.5,
  },
});
