import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useDeferredValue,
  useRef,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { ROWS_ON_SCREEN, SPACE } from '@/constants/sizes';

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
  const window = useWindowDimensions();
  const [wanted, setWanted] = useState(firstRows + ROWS_ON_SCREEN);
  const top = rows.findIndex(({ key }) => key === scrollTo);
  // A row can only come to the top with a screenful drawn below it.
  const count = Math.max(useDeferredValue(wanted, firstRows), top < 0 ? 0 : top + ROWS_ON_SCREEN);
  function growIfNear(roomBelowTop: number): void {
    if (count < rows.length && roomBelowTop < 2 * window.height) setWanted(count + ROWS_ON_SCREEN);
  }
  const drawn = rows
    .slice(0, count)
    .flatMap((row) =>
      row.key === scrollTo ? [<ScrollHere key={`to ${scrollTo}`} scroller={scroller} />, row] : row,
    );
  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={(_, height) =>
        growIfNear(height - (scroller.current?.getNativeScrollRef()?.scrollTop ?? 0))
      }
      onScroll={({ nativeEvent: { contentSize, contentOffset } }) =>
        growIfNear(contentSize.height - contentOffset.y)
      }
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
    >
      {header && <View style={[styles.header, headerFills && styles.fills]}>{header}</View>}
      {drawn}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.tight, paddingBottom: SPACE.small },
  header: { gap: SPACE.tight, marginBottom: SPACE.hair - SPACE.tight },
  fills: { flexGrow: 1 },
  mark: { height: 1, marginBottom: -1 - SPACE.tight },
});
