import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { ROW_HEIGHT, ROWS_ON_SCREEN, SPACE } from '@/constants/sizes';
import { firstRowsOf, type ListProps, ListStart, listStyles, useOnChange } from './listParts';
import { useDrawnRows } from './useDrawnRows';

/** How far beyond the screen rows are drawn. */
const DRAW_DISTANCE = 250;
/** Two rows at a time, the default, takes a dozen layout passes to fill a screen. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };
// Otherwise a row added at the top lands out of sight.
const FOLLOW_THE_TOP = { disabled: true };

function Gap(): ReactNode {
  return <View style={listStyles.gap} />;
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

/** Past its first rows, it draws only those in view. */
export function RecyclingList<Item>({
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
  useOnChange(subject, () => list.current?.scrollToTop({ animated: false }));

  // Once one more row is wanted, FlashList decides about them all.
  const { count, onScroller, onDrawnTo } = useDrawnRows(
    Math.min(data.length, firstRows + 1),
    firstRows,
  );
  const isRestNeeded = count > firstRows || firstRows === 0;
  const rest = useMemo(
    () => (isRestNeeded ? data.slice(firstRows) : []),
    [data, firstRows, isRestNeeded],
  );
  const first = firstRowsOf({ ...props, data, renderItem }, firstRows);
  const later = data.length - first.length;
  const roomForRest = isRestNeeded ? SPACE.tight : later * ROW_HEIGHT;
  return (
    <FlashList
      ref={list}
      data={rest}
      renderItem={({ item, index }) => renderItem({ item, index: firstRows + index })}
      ListHeaderComponent={
        <ListStart
          header={header}
          rows={first}
          roomBelow={first.length > 0 && later > 0 ? roomForRest : 0}
          onDrawnTo={onDrawnTo}
        />
      }
      ListEmptyComponent={data.length === 0 ? empty : null}
      {...onScroller}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      contentContainerStyle={listStyles.content}
      {...props}
    />
  );
}
