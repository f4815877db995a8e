import { type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type RefObject, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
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

export const listStyles = StyleSheet.create({
  rows: { gap: SPACE.tight },
  gap: { height: SPACE.tight },
  content: { paddingBottom: SPACE.small },
});
