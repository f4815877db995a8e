import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, SPACE } from '@/constants/sizes';
import { useDrawnRows } from './lists/useDrawnRows';
import { RoomLeftByToast } from './Toasts';
import { useInputAboveKeyboard } from './useInputAboveKeyboard';

interface ScrollAreaProps extends ScrollViewProps {
  /** Where content sits while it is shorter than the screen. Forms and menus sit at the bottom. */
  anchor?: 'top' | 'middle' | 'bottom';
  /** Follows the children. It is drawn once the area is scrolled, or as soon as there is room for it. */
  further?: ReactNode;
  ref?: RefObject<ScrollView | null>;
}

export function ScrollArea({
  anchor = 'top',
  contentContainerStyle,
  children,
  further,
  ref,
  ...props
}: ScrollAreaProps): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  useInputAboveKeyboard(scroller);
  const { count, onScroller, onDrawnTo } = useDrawnRows(further ? 1 : 0, 0);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles[anchor], contentContainerStyle]}
      {...(further !== undefined && onScroller)}
      {...props}
    >
      {children}
      {further && count === 0 ? (
        <View
          onLayout={({ nativeEvent }) => onDrawnTo(nativeEvent.layout.y)}
          style={styles.further}
        />
      ) : (
        further
      )}
      {anchor === 'bottom' && <RoomLeftByToast />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.tight, paddingBottom: SPACE.small },
  // Room is kept, so that a first fling does not stop short.
  further: { height: 1, marginBottom: 4 * ROW_HEIGHT },
  top: { justifyContent: 'flex-start' },
  middle: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
