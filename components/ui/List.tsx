import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  memo,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/sizes';
import { isSameData } from '@/rules/sameData';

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

const styles = StyleSheet.create({
  gap: { height: SPACE.tight },
  content: { paddingBottom: SPACE.small },
});
