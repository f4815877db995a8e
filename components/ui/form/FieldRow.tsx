import type { ReactNode } from 'react';
import { View } from 'react-native';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { ChevronDown } from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { BORDER, CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/sizes';
import { FieldError } from './FieldError';
import { useOnUnfold } from './FoldedFields';

/** The width of "automatically" at the usual text size. */
const LONGEST_LABEL_WORD = 91;

export interface FieldRowProps {
  label: string;
  error?: string;
  /** A toggle, a unit or a small button at the end of the value. */
  accessory?: ReactNode;
}

/** Label a third and value two thirds; stacked when text is large. */
export function FieldRow({
  label,
  error,
  accessory,
  children,
}: FieldRowProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.label}>
          <Text size="label" tone={error ? 'bad' : 'muted'}>
            {label}
          </Text>
        </View>
        <View style={[styles.value, !!error && styles.invalid]}>
          {children}
          {!!accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
      </View>
      <FieldError error={error} />
    </View>
  );
}

interface PressFieldProps extends FieldRowProps {
  text: string;
  icon?: Glyph;
  /** Without it the field only shows its text. */
  onPress?(): void;
}

/** A field whose value opens a picker. */
export const PressField = memoControl(function PressField({
  text,
  icon = ChevronDown,
  onPress,
  ...row
}: PressFieldProps): ReactNode {
  const styles = useStyles();
  useOnUnfold(onPress);
  const value = <Text style={styles.text}>{text}</Text>;
  return (
    <FieldRow {...row}>
      {onPress ? (
        <Tappable label={`${row.label}: ${text}`} onPress={onPress} style={styles.press}>
          {value}
          {!row.accessory && <Icon glyph={icon} size={18} />}
        </Tappable>
      ) : (
        <View style={styles.press}>{value}</View>
      )}
    </FieldRow>
  );
});

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: theme.largeText ? 'column' : 'row',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  label: {
    width: theme.largeText ? '100%' : '32%',
    minWidth: LONGEST_LABEL_WORD * theme.textScale + SPACE.medium + SPACE.tight,
    justifyContent: 'center',
    paddingLeft: SPACE.medium,
    paddingRight: SPACE.tight,
    paddingVertical: SPACE.tight,
    backgroundColor: theme.surface,
  },
  value: {
    flex: theme.largeText ? undefined : 1,
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
    borderLeftWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.well,
  },
  invalid: { borderColor: theme.bad },
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingRight: SPACE.small,
  },
  press: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tight,
  },
  text: { flex: 1 },
}));
