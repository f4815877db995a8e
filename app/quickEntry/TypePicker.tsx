import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Camera, HeartPulse, NotebookPen, Wallet } from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { SelectField } from '@/components/ui/form/fields';
import type { FieldProps } from '@/components/ui/form/useForm';
import { Segmented } from '@/components/ui/Segmented';
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { ENTRY_TYPES } from '@/rules/quickEntry/draft';
import type { AnyType } from '@/rules/quickEntry/entry';
import { LOG_TYPES } from '@/rules/quickEntry/log';
import { capitalize } from '@/rules/words';

const OPTIONS = [...ENTRY_TYPES, ...LOG_TYPES].map((value) => ({
  value,
  label: capitalize(value),
}));
const PLANS = OPTIONS.slice(0, ENTRY_TYPES.length);
const ICONS = { expense: Wallet, reading: HeartPulse, note: NotebookPen };
/** On a narrower phone the icons would wrap the row. */
const WIDTH_FOR_ICONS = 375;

interface ChipProps {
  label: string;
  icon: Glyph;
  /** Left out for an action. */
  chosen?: boolean;
  onPress(): void;
}

function Chip({ label, icon, chosen, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const tone = chosen ? 'page' : 'text';
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {width >= WIDTH_FOR_ICONS && <Icon glyph={icon} tone={tone} size={18} />}
      <Text size="label" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

/** What to plan, and under it what to record. */
export const TypePicker = memoControl(function TypePicker({
  onPhoto,
  ...field
}: FieldProps<AnyType> & { onPhoto(): void }): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  // Nine large choices would push the line behind the keyboard.
  if (largeText)
    return (
      <SelectField
        label="Type"
        options={OPTIONS}
        accessory={<Button label="Photo" icon={Camera} iconOnly small onPress={onPhoto} />}
        {...field}
      />
    );
  return (
    <>
      <Segmented label="Type" options={PLANS} {...field} />
      <View role="radiogroup" aria-label="Or record" style={styles.chips}>
        {LOG_TYPES.map((type) => (
          <Chip
            key={type}
            label={capitalize(type)}
            icon={ICONS[type]}
            chosen={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
        <Chip label="Photo" icon={Camera} onPress={onPhoto} />
      </View>
    </>
  );
});

const useStyles = themedStyles((theme) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.hair,
    borderRadius: RADIUS,
    borderLeftWidth: BORDER,
    borderRightWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: theme.ink },
}));
