import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/sizes';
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
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles[anchor], contentContainerStyle]}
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
