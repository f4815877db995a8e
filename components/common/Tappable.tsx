import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useShieldedPress } from './TapShield';
import { useTheme } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls it. */
  label: string;
  /** Nothing can take its place, so a double tap on it needs no shield. */
  stays?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role and a name, and shows that it was pressed. */
export function Tappable({
  label,
  role = 'button',
  stays,
  style,
  disabled,
  onPress,
  onPressIn,
  ...props
}: TappableProps): ReactNode {
  const theme = useTheme();
  const press = useShieldedPress(label, { onPress: disabled ? null : onPress, onPressIn });
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      android_ripple={{ color: theme.rule, foreground: true }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(stays ? { onPress, onPressIn } : press)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
