import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';
import { ROW_HEIGHT, ROWS_ON_SCREEN } from '@/constants/sizes';
import { firstRowsOf, type ListProps, ListStart, listStyles, useOnChange } from './listParts';
import { useDrawnRows } from './useDrawnRows';

type PlainListProps<Item> = Pick<
  ListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'firstRows'
  | 'subject'
  | 'tabIndex'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
>;

/** For a list that is short, or grows only when asked. It spares FlashList's passes of measuring. */
export function PlainList<Item>(props: PlainListProps<Item>): ReactNode {
  const { data, firstRows = ROWS_ON_SCREEN, subject, tabIndex } = props;
  const scroller = useRef<ScrollView>(null);
  useOnChange(subject, () => scroller.current?.scrollTo({ y: 0, animated: false }));
  const { count, onScroller, onDrawnTo } = useDrawnRows(data.length, firstRows, subject);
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
        rows={firstRowsOf(props, count)}
        roomBelow={(data.length - count) * ROW_HEIGHT}
        onDrawnTo={onDrawnTo}
      />
      {data.length === 0 && props.ListEmptyComponent}
    </ScrollView>
  );
}
