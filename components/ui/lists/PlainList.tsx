import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { ROW_HEIGHT, ROWS_ON_SCREEN } from '@/constants/sizes';
import { type ListProps, listStyles, rowsOf, useOnChange } from './listParts';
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
      {props.ListHeaderComponent}
      {data.length === 0 ? (
        props.ListEmptyComponent
      ) : (
        <View
          onLayout={onEndOfFirst}
          style={[listStyles.rows, { marginBottom: (data.length - rows.length) * ROW_HEIGHT }]}
        >
          {rows}
        </View>
      )}
    </ScrollView>
  );
}
