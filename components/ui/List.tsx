import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ROW_HEIGHT, ROWS_ON_SCREEN, SPACE } from '@/constants/sizes';

/** How far beyond the screen rows are drawn. */
const DRAW_DISTANCE = 250;
/** Two rows at a time, the default, takes a dozen layout passes to fill a screen. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };
// Otherwise a row added at the top lands out of sight.
const FOLLOW_THE_TOP = { disabled: true };

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** FlashList throws when a row's measurement arrives after the row has gone, so those are dropped. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => listener.current?.(event)} />;
}

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  data: readonly Item[];
  /** Runs again with each change, so a costly row should be a `memo` of data that keeps its identity. */
  renderItem(row: { item: Item; index: number }): ReactElement;
  keyExtractor?(item: Item): string;
  ListHeaderComponent?: ReactElement;
  /**
   * About how many rows are in view at first. They are drawn at once, and FlashList, which takes several
   * passes to measure, gets the rest when they are needed. Give 0 where rows are found by index.
   */
  firstRows?: number;
  /** What is listed, such as a month or a search. Another subject starts at the top. */
  subject?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** For any list that grows with the records: past its first rows, it draws only those in view. */
export function List<Item>({
  data,
  renderItem,
  firstRows = ROWS_ON_SCREEN,
  ListHeaderComponent: header,
  ListEmptyComponent: empty,
  subject,
  ref,
  ...props
}: ListProps<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  const shownSubject = useRef(subject);
  useLayoutEffect(() => {
    if (shownSubject.current !== subject) list.current?.scrollToTop({ animated: false });
    shownSubject.current = subject;
  }, [list, subject]);

  const [isRestNeeded, setRestNeeded] = useState(firstRows === 0);
  const rest = useMemo(
    () => (isRestNeeded ? data.slice(firstRows) : []),
    [data, firstRows, isRestNeeded],
  );
  const first = data.slice(0, firstRows);
  const later = data.length - first.length;
  const heights = useRef({ list: 0, drawn: Infinity });
  function measured(found: Partial<typeof heights.current>): void {
    const { list, drawn } = Object.assign(heights.current, found);
    if (drawn < list) setRestNeeded(true);
  }
  const firstScreen = first.length > 0 && (
    <View
      onLayout={({ nativeEvent: { layout } }) => measured({ drawn: layout.y + layout.height })}
      // Room is kept for the rows to come, so that a first fling does not stop short.
      style={[
        styles.rows,
        later > 0 && { marginBottom: isRestNeeded ? SPACE.tight : later * ROW_HEIGHT },
      ]}
    >
      {first.map((item, index) => (
        <Fragment key={props.keyExtractor?.(item) ?? index}>{renderItem({ item, index })}</Fragment>
      ))}
    </View>
  );
  return (
    <FlashList
      ref={list}
      data={rest}
      renderItem={({ item, index }) => renderItem({ item, index: firstRows + index })}
      ListHeaderComponent={
        <>
          {header}
          {firstScreen}
        </>
      }
      ListEmptyComponent={data.length === 0 ? empty : null}
      onLayout={({ nativeEvent }) => measured({ list: nativeEvent.layout.height })}
      onScroll={() => setRestNeeded(true)}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.tight },
  gap: { height: SPACE.tight },
  content: { paddingBottom: SPACE.small },
});
