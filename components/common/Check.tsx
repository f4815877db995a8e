import CheckMark from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/icons/Icon';
import { TICK_MS } from '@/constants/durations';
import { BORDER, RADIUS, TOUCH_TARGET } from '@/constants/sizes';
import { Tappable } from './Tappable';
import { themedStyles } from './theme';

const motions = css.create({
  tick: {
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ scale: 0.5 }] },
      '60%': { opacity: 1, transform: [{ scale: 1.15 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    }),
    animationDuration: TICK_MS,
  },
});

interface TickBoxProps {
  checked: boolean;
  /** Shows a dash: dealt with, but not done. */
  skipped?: boolean;
  /** For a chip or a half-hour block. */
  small?: boolean;
  /** Drawn in the box while it is open, such as how far a count has come. */
  children?: ReactNode;
}

/** The one shape of a tick. */
export function TickBox({ checked, skipped, small, children }: TickBoxProps): ReactNode {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  // A box that arrives ticked stays still.
  const [wasOpen, setWasOpen] = useState(!checked);
  if (!checked && !wasOpen) setWasOpen(true);
  const size = small ? 13 : 18;
  return (
    <View style={[styles.box, small && styles.small]}>
      {checked ? (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.fill, wasOpen && !reducedMotion && motions.tick]}
        >
          <Icon glyph={CheckMark} tone="page" size={size} />
        </Animated.View>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.fill, styles.open]}>
          {skipped ? <Icon glyph={Minus} size={size - 2} /> : children}
        </View>
      )}
    </View>
  );
}

/** The style of the target around a `TickBox`. */
export function useTickTarget(small?: boolean): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.target, !small && styles.inRow];
}

interface CheckProps extends TickBoxProps {
  label: string;
  /** Tells a screen reader which it is, where several share a name. */
  hint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(checked: boolean): void;
}

export function Check({ label, hint, disabled, style, onChange, ...box }: CheckProps): ReactNode {
  const target = useTickTarget(box.small);
  return (
    <Tappable
      role="checkbox"
      label={label}
      accessibilityHint={hint}
      aria-checked={box.checked}
      disabled={disabled}
      onPress={() => onChange(!box.checked)}
      style={[target, style]}
    >
      <TickBox {...box} />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inRow: { width: TOUCH_TARGET + 4, alignSelf: 'stretch' },
  box: { width: theme.largeText ? 32 : 26, aspectRatio: 1 },
  small: { width: 18 },
  fill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.ink,
  },
  open: {
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.well,
    overflow: 'hidden',
  },
}));
