import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from '@/components/icons/Icon';
import {
  BORDER,
  CONTROL_HEIGHT,
  DOCK_BUTTON_WIDTH,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '@/constants/sizes';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';
import { Text, type Tone, typeStyle } from './Text';
import { themedStyles, tint, useTheme } from './theme';

type Variant = 'solid' | 'bracket' | 'danger';

const TONES: Record<Variant, Tone> = { solid: 'page', bracket: 'text', danger: 'bad' };

export interface ButtonProps {
  label: string;
  /** A fuller name for a screen reader, such as "Move Return library books". */
  spokenLabel?: string;
  onPress(): void;
  /** Solid is for a screen's one main action. */
  variant?: Variant;
  icon?: Glyph;
  iconOnly?: boolean;
  /** For headers and rows; the full size is for docks and sheets. */
  small?: boolean;
  /** Takes a share of the free width in its row. */
  grow?: boolean;
  disabled?: boolean;
  /** Makes it a switch, which is solid while it is on. */
  on?: boolean;
  /** False keeps a press from being taken over by a swipe of its parent's. */
  cancelable?: boolean;
}

export const Button = memoControl(function Button({
  label,
  spokenLabel,
  onPress,
  on,
  variant = on ? 'solid' : 'bracket',
  icon,
  iconOnly,
  small,
  grow,
  disabled,
  cancelable,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = TONES[variant];
  const { largeText } = useTheme();
  const iconSize = (iconOnly && !small ? 22 : 18) + (largeText ? 6 : 0);
  // A large label needs the whole of a dock's button.
  const hasRoomForIcon = iconOnly || small || !largeText;
  const face = [styles.face, styles[variant]];
  const content = (
    <>
      {icon && hasRoomForIcon && <Icon glyph={icon} tone={tone} size={iconSize} />}
      {!iconOnly && (
        <Text size={small ? 'label' : 'body'} tone={tone} centered style={styles.label}>
          {label}
        </Text>
      )}
    </>
  );
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      cancelable={cancelable}
      style={[styles.target, !small && face, grow && styles.grow]}
    >
      {small ? <View style={[face, styles.small]}>{content}</View> : content}
    </Tappable>
  );
});

const useStyles = themedStyles((theme) => ({
  target: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    minHeight: CONTROL_HEIGHT,
    minWidth: DOCK_BUTTON_WIDTH,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS,
    borderLeftWidth: BORDER,
    borderRightWidth: BORDER,
  },
  solid: { backgroundColor: theme.ink, borderColor: theme.ink },
  bracket: { backgroundColor: theme.surface, borderColor: theme.ink },
  danger: { backgroundColor: tint(theme.bad, 0.08), borderColor: theme.bad },
  // Drawn lower than its target, so that it does not crowd the row it sits in.
  small: {
    minHeight: Math.max(
      TOUCH_TARGET - SPACE.small,
      typeStyle(theme, 'label').lineHeight + 2 * SPACE.tight,
    ),
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACE.page,
  },
  // Yoga and CSS share out the free width differently where a least width applies.
  grow: { flexGrow: 1, minWidth: 0 },
  label: { flexShrink: 1 },
}));
