import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';
import { themedStyles } from './theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export const Toggle = memoControl(function Toggle({
  label,
  value,
  onChange,
}: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.knob, value && styles.on]} />
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((theme) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    width: 54,
    padding: SPACE.hair,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
  },
  knob: { width: 23, height: 23, borderRadius: RADIUS - 2, backgroundColor: theme.rule },
  on: { alignSelf: 'flex-end', backgroundColor: theme.ink },
}));
