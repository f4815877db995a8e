import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import { FONT_SIZE, SPACE } from '@/constants/sizes';
import { countOf } from '@/rules/words';
import { PaperclipGlyph } from './glyphs';
import { Icon } from './Icon';

/** What a screen reader says for the paperclip. */
export function spokenAttachments(count = 0): string | false {
  return count > 0 && countOf(count, 'attachment');
}

interface PaperclipProps {
  count?: number;
  /** A line of detail, which the paperclip follows. It must be able to shrink. */
  children?: ReactNode;
}

/** Shows that a record has attachments, and how many if there are several. */
export function Paperclip({ count = 0, children }: PaperclipProps): ReactNode {
  const { textScale } = useTheme();
  if (count === 0) return children;
  return (
    <View style={styles.line}>
      {children}
      <Icon glyph={PaperclipGlyph} tone="muted" size={FONT_SIZE.secondary * textScale} />
      {count > 1 && (
        <Text size="secondary" tone="muted">
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
