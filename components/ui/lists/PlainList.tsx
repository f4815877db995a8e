import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';
import { ROW_HEIGHT, ROWS_ON_SCREEN } from '@/constants/sizes';
import { type ListProps, ListStart, listStyles, rowsOf, useOnChange } from './listParts';
import { useRestOfList } from './useRestOfList';

/** Spares FlashList's passes of measuring. */
export function PlainList<Item>(props: ListProps<Item>): ReactNode {
  const { data, firstRows = ROWS_ON_SCREEN, subject, tabIndex } = props;
  const scroller = useRef<ScrollView>(null);
  useOnChange(subject, () => scroller.current?.scrollTo({ y: 0, animated: false }));
  const { isNeeded, onScroller, onEndOfFirst } = useRestOfList(data.length > firstRows);
  const rows = rowsOf(props, 0, isNeeded ? undefined : firstRows);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={tabIndex}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
      {...onScroller}
    >
      <ListStart
        header={props.ListHeaderComponent}
        rows={rows}
        roomBelow={(data.length - rows.length) * ROW_HEIGHT}
        onLayout={onEndOfFirst}
      />
      {data.length === 0 && props.ListEmptyComponent}
    </ScrollView>
  );
}
