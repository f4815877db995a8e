import type { ReactNode } from 'react';
import { View } from 'react-native';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';

const PADDING = SPACE.hair + 1;

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Takes the free width of a dock. */
  grow?: boolean;
}

export const Segmented = memoControl(function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  grow,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.frame, grow && styles.grow]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text size="label" tone={chosen ? 'page' : 'text'} centered style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    overflow: 'hidden',
  },
  grow: { flex: 1 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: PADDING,
    // Large labels fill their segments, and would read as one phrase.
    borderLeftWidth: theme.largeText ? BORDER : 0,
    borderColor: theme.rule,
  },
  label: { minWidth: TOUCH_TARGET - 2 * PADDING },
  chosen: { backgroundColor: theme.ink },
}));
