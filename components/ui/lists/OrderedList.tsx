import { type ReactElement, type ReactNode, type RefObject, useDeferredValue, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, ROWS_ON_SCREEN, SPACE } from '@/constants/sizes';
import { useDrawnRows } from './useDrawnRows';

/** Room is kept for this many rows to come, so that a fling does not stop short. */
const ROWS_AHEAD = 5 * ROWS_ON_SCREEN;

/** Takes no room, and brings its place to the top once. */
function ScrollHere({ scroller }: { scroller: RefObject<ScrollView | null> }): ReactNode {
  const done = useRef(false);
  function scroll({ nativeEvent }: LayoutChangeEvent): void {
    if (!done.current) scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    done.current = true;
  }
  return <View onLayout={scroll} style={styles.mark} />;
}

interface OrderedListProps {
  header?: ReactElement;
  /** The header takes the room that the rows leave. */
  headerFills?: boolean;
  /** Each has a key. */
  rows: ReactElement[];
  /** About how many are in view at first. The next follow once those are on the screen. */
  firstRows?: number;
  /** The key of a row on screen, which is brought to the top whenever this changes. */
  scrollTo?: string;
}

/**
 * For a list whose rows come and go as it is used. A `List` reuses its views, so that after a change
 * a screen reader or a keyboard can meet them in another order than the eye does. This one only adds
 * rows, as its end comes near.
 */
export function OrderedList({
  header,
  headerFills,
  rows,
  firstRows = ROWS_ON_SCREEN,
  scrollTo,
}: OrderedListProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const top = rows.findIndex(({ key }) => key === scrollTo);
  const atFirst = useDeferredValue(firstRows + ROWS_ON_SCREEN, firstRows);
  // A row can only come to the top with a screenful drawn below it.
  const least = Math.max(atFirst, top < 0 ? 0 : top + ROWS_ON_SCREEN);
  const { count, onScroller, onDrawnTo } = useDrawnRows(rows.length, least);
  const roomBelow = Math.min(rows.length - count, ROWS_AHEAD) * ROW_HEIGHT;
  const drawn = rows
    .slice(0, count)
    .flatMap((row) =>
      row.key === scrollTo ? [<ScrollHere key={`to ${scrollTo}`} scroller={scroller} />, row] : row,
    );
  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={(_, height) => onDrawnTo(height - roomBelow)}
      {...onScroller}
      contentContainerStyle={[styles.content, { paddingBottom: SPACE.small + roomBelow }]}
    >
      {header && <View style={[styles.header, headerFills && styles.fills]}>{header}</View>}
      {drawn}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.tight },
  header: { gap: SPACE.tight, marginBottom: SPACE.hair - SPACE.tight },
  fills: { flexGrow: 1 },
  mark: { height: 1, marginBottom: -1 - SPACE.tight },
});
