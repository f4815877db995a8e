import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/sizes';
import { DISCLAIMER } from '@/rules/health/wording';

/** The footer of every health screen. */
export function Disclaimer(): ReactNode {
  return (
    <Text size="small" tone="muted" centered style={styles.line}>
      {DISCLAIMER}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: SPACE.tight } });
