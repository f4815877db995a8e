import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/sizes';

interface ScrollAreaProps extends ScrollViewProps {
  /** Where content sits while it is shorter than the screen. Forms and menus sit at the bottom. */
  anchor?: 'top' | 'middle' | 'bottom';
  ref?: Ref<ScrollView>;
}

export function ScrollArea({
  anchor = 'top',
  contentContainerStyle,
  ...props
}: ScrollAreaProps): ReactNode {
  return (
    <ScrollView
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
