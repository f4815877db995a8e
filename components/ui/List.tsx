import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import { FlatList, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/sizes';
import { isSameData } from '@/rules/sameData';

/** How far beyond the screen rows are drawn. */
const DRAW_DISTANCE = 250;
/** Two rows at a time, the default, takes a dozen layout passes to fill a screen. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };
// Otherwise a row added at the top lands out of sight.
const FOLLOW_THE_TOP = { disabled: true };

const FIRST_SCREEN_ROWS = 16;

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

/** Screens derive their rows afresh after each change, but only those that differ are redrawn. */
const SteadyRow = memo(function SteadyRow({ children }: PropsWithChildren): ReactNode {
  return children;
}, isSameData);

/** For any list that grows with the records: it draws only the rows in view. */
export function List<Item>({
  renderItem,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const renderRow = useCallback<ListRenderItem<Item>>(
    (row) => <SteadyRow>{renderItem?.(row)}</SteadyRow>,
    [renderItem],
  );
  return (
    <FlashList
      renderItem={renderRow}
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

interface OrderedListProps {
  header: ReactElement;
  /** The header takes the room that the rows leave. */
  headerFills: boolean;
  /** Each has a key. */
  rows: ReactElement[];
  /** The key of a row on screen, which is brought to the top whenever this changes. */
  scrollTo?: string;
}

function renderSteady({ item }: { item: ReactElement }): ReactElement {
  return <SteadyRow>{item}</SteadyRow>;
}

/**
 * For a list whose rows come and go as it is used. A `List` reuses its views, so that after a change
 * a screen reader or a keyboard can meet them in another order than the eye does.
 */
export function OrderedList({ header, headerFills, rows, scrollTo }: OrderedListProps): ReactNode {
  const list = useRef<FlatList<ReactElement>>(null);
  const scrolledTo = useRef(scrollTo);
  // Only once the list has grown is there room to scroll into.
  function followGrowth(): void {
    if (scrolledTo.current === scrollTo) return;
    scrolledTo.current = scrollTo;
    const index = rows.findIndex(({ key }) => key === scrollTo);
    if (index >= 0) list.current?.scrollToIndex({ index, animated: false });
  }
  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderSteady}
      initialNumToRender={FIRST_SCREEN_ROWS}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[styles.header, headerFills && styles.fills]}
      ItemSeparatorComponent={Gap}
      onContentSizeChange={followGrowth}
      onScrollToIndexFailed={() => list.current?.scrollToEnd()}
      contentContainerStyle={[styles.content, styles.fills]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.tight, paddingBottom: SPACE.hair },
  fills: { flexGrow: 1 },
  gap: { height: SPACE.tight },
  content: { paddingBottom: SPACE.small },
});
