import CheckMark from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import { BORDER, RADIUS, TOUCH_TARGET } from '@/constants/sizes';
import { Tappable } from './Tappable';
import { themedStyles } from './theme';

interface CheckProps {
  label: string;
  /** Tells a screen reader which it is, where several share a name. */
  hint?: string;
  checked: boolean;
  /** Shows a dash: dealt with, but not done. */
  skipped?: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

export function Check({
  label,
  hint,
  checked,
  skipped,
  disabled,
  onChange,
}: CheckProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      label={label}
      accessibilityHint={hint}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked ? (
          <Icon glyph={CheckMark} tone="page" size={18} />
        ) : (
          skipped && <Icon glyph={Minus} size={16} />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    width: TOUCH_TARGET + 4,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: theme.largeText ? 32 : 26,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.well,
  },
  checked: { backgroundColor: theme.ink },
}));
