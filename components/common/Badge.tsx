import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import { Text, type Tone } from './Text';
import { useTheme } from './theme';

export function Badge({ text, tone = 'muted' }: { text: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { borderColor: useTheme()[tone] }]}>
      <Text size="small" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.tight, borderRadius: RADIUS, borderWidth: BORDER },
});
