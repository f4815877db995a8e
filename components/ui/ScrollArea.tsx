import { type ReactNode, type RefObject, useContext, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/sizes';
import { RoomLeftByToast } from './Toasts';
import { useInputAboveKeyboard } from './useInputAboveKeyboard';

interface ScrollAreaProps extends ScrollViewProps {
  /** Where content sits while it is shorter than the screen. Forms and menus sit at the bottom. */
  anchor?: 'top' | 'middle' | 'bottom';
  ref?: RefObject<ScrollView | null>;
}

export function ScrollArea({
  anchor = 'top',
  contentContainerStyle,
  ref,
  ...props
}: ScrollAreaProps): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  useInputAboveKeyboard(scroller);
  // Rows that sit at the bottom would otherwise drop from under a finger when a toast goes.
  const paddingBottom = SPACE.small + useContext(RoomLeftByToast);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        styles[anchor],
        anchor === 'bottom' && { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.tight, paddingBottom: SPACE.small },
  top: { justifyContent: 'flex-start' },
  middle: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
