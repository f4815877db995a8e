import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import { SPACE } from '@/constants/sizes';
import type { Progress } from '@/rules/agenda/today';

export function DayProgress({ done, total }: Progress): ReactNode {
  const { largeText } = useTheme();
  if (total === 0) return null;
  return (
    <View style={[styles.progress, !largeText && styles.wide]}>
      <Text size="secondary" tone={done === total ? 'good' : 'muted'}>
        {largeText ? `${done}/${total}` : `${done} of ${total} done`}
      </Text>
      <ProgressBar label="Day progress" fraction={done / total} />
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { minWidth: 124 },
  progress: { alignItems: 'flex-end', gap: SPACE.tight, paddingBottom: SPACE.small },
});
