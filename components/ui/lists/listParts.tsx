import { type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useLayoutEffect,
  useRef,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/sizes';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  data: readonly Item[];
  /** Runs again with each change, so a costly row should be a `memo` of data that keeps its identity. */
  renderItem(row: { item: Item; index: number }): ReactElement;
  keyExtractor?(item: Item): string;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  /**
   * About how many rows are in view at first. They are drawn at once, and the rest when they are
   * needed. Give 0 to hand every row to FlashList, for its columns or its scrolling to an index.
   */
  firstRows?: number;
  /** A plain scroll view serves it for as long as it is. */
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

export function rowsOf<Item>(
  { data, renderItem, keyExtractor }: ListProps<Item>,
  from: number,
  to?: number,
): ReactElement[] {
  return data
    .slice(from, to)
    .map((item, i) => (
      <Fragment key={keyExtractor?.(item) ?? from + i}>
        {renderItem({ item, index: from + i })}
      </Fragment>
    ));
}

interface ListStartProps {
  header?: ReactElement;
  rows: ReactElement[];
  /** Kept for the rows to come, so that a first fling does not stop short. */
  roomBelow: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The header is measured with the first rows, since one that shrinks leaves room for more. */
export function ListStart({ header, rows, roomBelow, onLayout }: ListStartProps): ReactNode {
  const hasRows = rows.length > 0;
  return (
    <View onLayout={(event) => hasRows && onLayout(event)} style={{ marginBottom: roomBelow }}>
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
