import CheckMark from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { swatchColor, useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { SWATCHES } from '@/constants/palettes';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { FieldRow } from './FieldRow';
import type { FieldProps } from './useForm';

export function ColorField({ value, onChange }: FieldProps<string>): ReactNode {
  const theme = useTheme();
  return (
    <FieldRow label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {Object.values(SWATCHES).map(({ name, light }) => (
          <Tappable
            key={name}
            role="radio"
            label={name}
            aria-checked={light === value}
            onPress={() => onChange(light)}
            style={styles.swatch}
          >
            <Hexagon filled size={light === value ? 36 : 26} color={swatchColor(theme, light)}>
              {light === value && <Icon glyph={CheckMark} tone="page" size={18} />}
            </Hexagon>
          </Tappable>
        ))}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  swatches: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.tight },
  swatch: {
    width: '20%',
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
