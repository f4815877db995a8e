import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { themedStyles } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { FieldRow } from '@/components/ui/form/FieldRow';
import type { FieldProps } from '@/components/ui/form/useForm';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { capitalize } from '@/rules/words';
import { CATEGORY_ICONS } from './CategoryIcon';

export function IconField({ value, onChange }: FieldProps<string>): ReactNode {
  const styles = useStyles();
  return (
    <FieldRow label="Icon">
      <View role="radiogroup" aria-label="Icon" style={styles.icons}>
        {CATEGORY_ICONS.map(({ id, glyph }) => (
          <Tappable
            key={id}
            role="radio"
            label={capitalize(id)}
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={[styles.icon, id === value && styles.chosen]}
          >
            <Icon glyph={glyph} tone={id === value ? 'page' : 'text'} size={22} />
          </Tappable>
        ))}
      </View>
    </FieldRow>
  );
}

const useStyles = themedStyles((theme) => ({
  icons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.tight },
  icon: {
    width: '20%',
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: theme.ink },
}));
