import type { ReactNode } from 'react';
import { swatchColor, useTheme } from '@/components/common/theme';
import { CheckMark } from '@/components/icons/glyphs';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { SWATCHES } from '@/constants/palettes';
import { GridField } from './GridField';
import type { FieldProps } from './useForm';

export function ColorField({ value, onChange }: FieldProps<string>): ReactNode {
  const theme = useTheme();
  const options = Object.values(SWATCHES).map(({ name, light }) => ({
    value: light,
    label: name,
    picture: (
      <Hexagon filled size={light === value ? 36 : 26} color={swatchColor(theme, light)}>
        {light === value && <Icon glyph={CheckMark} tone="page" size={18} />}
      </Hexagon>
    ),
  }));
  return <GridField label="Colour" options={options} value={value} onChange={onChange} />;
}
