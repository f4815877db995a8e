import { type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/sizes';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  data: readonly Item[];
  /** Runs again with each change, so a costly row should be a `memo` of data that keeps its identity. */
  renderItem(row: { item: Item; index: number }): ReactElement;
  /** Without it, other rows reuse the views. Rows that a tap removes need it, or a double tap removes two. */
  keyExtractor?(item: Item): string;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  /**
   * About how many rows are in view at first. They are drawn at once, and the rest when they are
   * needed. Give 0 to hand every row to FlashList, for its columns or its scrolling to an index.
   */
  firstRows?: number;
  /** A `PlainList` serves it for as long as it is, which has none of FlashList's own props. */
  usuallyShort?: boolean;
  /** What is listed, such as a month or a search. Another subject starts at the top. */
  subject?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

export function useOnChange(subject: string | undefined, act: () => void): void {
  const shown = useRef(subject);
  useLayoutEffect(() => {
    if (shown.current !== subject) act();
    shown.current = subject;
  });
}

export function firstRowsOf<Item>(
  { data, renderItem, keyExtractor }: Pick<ListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'>,
  count: number,
): ReactElement[] {
  return data
    .slice(0, count)
    .map((item, index) => (
      <Fragment key={keyExtractor?.(item) ?? index}>{renderItem({ item, index })}</Fragment>
    ));
}

interface ListStartProps {
  header?: ReactElement;
  rows: ReactElement[];
  /** Kept for the rows to come, so that a first fling does not stop short. */
  roomBelow: number;
  onDrawnTo(y: number): void;
}

/** The header is measured with the first rows, since one that shrinks leaves room for more. */
export function ListStart({ header, rows, roomBelow, onDrawnTo }: ListStartProps): ReactNode {
  const hasRows = rows.length > 0;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => hasRows && onDrawnTo(layout.y + layout.height)}
      style={{ marginBottom: roomBelow }}
    >
      {header}
      {hasRows && <View style={listStyles.rows}>{rows}</View>}
    </View>
  );
}

export const listStyles = StyleSheet.create({
  rows: { gap: SPACE.tight },
  gap: { height: SPACE.tight },
  content: { paddingBottom: SPACE.small },
});
