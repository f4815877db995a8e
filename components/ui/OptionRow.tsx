import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { BORDER, CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/sizes';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** An icon or a swatch before the label. */
  picture?: ReactNode;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  /** Left out for an action, which is never the current one. */
  chosen?: boolean;
  /** A checkbox is one of several that can be chosen together. */
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function OptionRow({
  label,
  detail,
  picture,
  chosen,
  role = 'radio',
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={chosen === undefined ? 'button' : role}
      label={label}
      accessibilityHint={detail}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}
    >
      {picture}
      <View style={styles.texts}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text size="secondary" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {chosen && <Hexagon filled />}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
  },
  chosen: { backgroundColor: theme.well },
  // Not `flex`, with which Yoga would give the row no width of its own to wrap by.
  texts: { flexShrink: 1, marginRight: 'auto' },
}));
