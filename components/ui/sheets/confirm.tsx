import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/sizes';
import { openSheet } from './openSheet';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export async function confirm({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
}: Question): Promise<boolean> {
  const answer = await openSheet<boolean>((close) => (
    <Sheet
      title={title}
      dock={
        <>
          <Button label={cancelLabel} grow onPress={close} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'solid'}
            grow
            onPress={() => close(true)}
          />
        </>
      }
    >
      <Text tone="muted" style={styles.text}>
        {text}
      </Text>
    </Sheet>
  ));
  return answer === true;
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.tight, paddingBottom: SPACE.small },
});
