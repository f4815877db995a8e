import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Hexagon } from '@/components/icons/Hexagon';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SPACE } from '@/constants/sizes';

interface ProgressScreenProps {
  title: string;
  activity: string;
  fraction: number;
  onCancel(): void;
}

export function ProgressScreen({
  title,
  activity,
  fraction,
  onCancel,
}: ProgressScreenProps): ReactNode {
  useAnnouncement(activity);
  return (
    <Screen
      eyebrow="Keep Daykeep open"
      title={title}
      dock={<Button label="Cancel" grow onPress={onCancel} />}
    >
      <ScrollArea anchor="middle" contentContainerStyle={styles.content}>
        <Hexagon size={120}>
          <Text size="figure">{Math.min(Math.floor(fraction * 100), 99)}%</Text>
        </Hexagon>
        <Text size="large" centered>
          {activity}
        </Text>
        <ProgressBar label={activity} fraction={fraction} />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACE.large, padding: SPACE.wide },
});
