import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { SPACE } from '@/constants/sizes';

interface StatementProps {
  icon: Glyph;
  title: string;
  text: string;
}

/** A fact and its explanation, which unlike a row's is never cut short. */
export function Statement({ icon, title, text }: StatementProps): ReactNode {
  const { largeText } = useTheme();
  return (
    <View style={styles.statement}>
      {!largeText && (
        <Hexagon size={48}>
          <Icon glyph={icon} tone="ink" />
        </Hexagon>
      )}
      <View style={styles.texts}>
        <Text>{title}</Text>
        <Text size="secondary" tone="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.tight,
    paddingVertical: SPACE.small,
  },
  texts: { flex: 1, gap: SPACE.hair },
});
