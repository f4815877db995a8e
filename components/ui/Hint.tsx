import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { SPACE } from '@/constants/sizes';

/** A quiet line of explanation between rows. */
export function Hint({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text size="secondary" tone="muted" style={styles.line}>
      {children}
    </Text>
  );
}

/** Something to know before saving, which does not prevent it. */
export function WarningLine({ warning }: { warning?: string }): ReactNode {
  useAnnouncement(warning);
  return (
    !!warning && (
      <Text size="secondary" tone="warning" style={styles.line}>
        {warning}
      </Text>
    )
  );
}

/** A problem, beside what caused it. */
export function ErrorLine({ error }: { error?: string | null }): ReactNode {
  useAnnouncement(error);
  return (
    !!error && (
      <Text role="alert" size="secondary" tone="bad" style={styles.line}>
        {error}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.tight, paddingVertical: SPACE.hair + 1 },
});
