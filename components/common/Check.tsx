import { type ReactNode, startTransition, useOptimistic, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { CheckMark, Minus } from '@/components/icons/glyphs';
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
export function TickBox({
  checked,
  skipped,
  small,
  pops,
  children,
}: TickBoxProps & { pops?: boolean }): ReactNode {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const size = small ? 13 : 18;
  const box = [styles.box, small && styles.small];
  if (!checked)
    return (
      <View style={[box, styles.open]}>
        {skipped ? <Icon glyph={Minus} size={size - 2} /> : children}
      </View>
    );
  const mark = <Icon glyph={CheckMark} tone="page" size={size} />;
  return pops && !reducedMotion ? (
    <Animated.View style={[box, motions.tick]}>{mark}</Animated.View>
  ) : (
    <View style={box}>{mark}</View>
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
  /** Until its promise settles, the box shows what was asked for. */
  onChange(checked: boolean): unknown;
}

export function Check({ label, hint, disabled, style, onChange, ...box }: CheckProps): ReactNode {
  const target = useTickTarget(box.small);
  // Not based on `box.checked`: React would let go as soon as an earlier tap's save agreed with it.
  const [asked, showChecked] = useOptimistic<boolean | null>(null);
  const checked = asked ?? box.checked;
  // Only a tick made here pops in, and not one that comes with another page.
  const [lastPressed, setLastPressed] = useState<string>();
  function toggle(): void {
    setLastPressed(label);
    const saving = onChange(!checked);
    startTransition(async () => {
      showChecked(!checked);
      await saving;
    });
  }
  return (
    <Tappable
      role="checkbox"
      label={label}
      accessibilityHint={hint}
      aria-checked={checked}
      aria-busy={asked !== null}
      disabled={disabled}
      onPress={toggle}
      style={[target, style]}
    >
      <TickBox {...box} checked={checked} pops={lastPressed === label} />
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
  box: {
    width: theme.largeText ? 32 : 26,
    height: theme.largeText ? 32 : 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.ink,
  },
  small: { width: 18, height: 18 },
  open: {
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.well,
    overflow: 'hidden',
  },
}));
