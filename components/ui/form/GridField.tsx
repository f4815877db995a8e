import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { FieldRow } from './FieldRow';
import type { FieldProps } from './useForm';

interface GridOption {
  value: string;
  /** For a screen reader. */
  label: string;
  picture: ReactNode;
}

interface GridFieldProps extends FieldProps<string> {
  label: string;
  options: GridOption[];
  chosenStyle?: ViewStyle;
}

/** A choice among small pictures, five to a row. */
export function GridField({
  label,
  options,
  value,
  onChange,
  chosenStyle,
}: GridFieldProps): ReactNode {
  return (
    <FieldRow label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.cell, option.value === value && chosenStyle]}
          >
            {option.picture}
          </Tappable>
        ))}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.tight },
  cell: {
    width: '20%',
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
