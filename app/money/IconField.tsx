import type { ReactNode } from 'react';
import { useTheme } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { GridField } from '@/components/ui/form/GridField';
import type { FieldProps } from '@/components/ui/form/useForm';
import { capitalize } from '@/rules/words';
import { CATEGORY_ICONS } from './CategoryIcon';

export function IconField({ value, onChange }: FieldProps<string>): ReactNode {
  const { ink } = useTheme();
  const options = CATEGORY_ICONS.map(({ id, glyph }) => ({
    value: id,
    label: capitalize(id),
    picture: <Icon glyph={glyph} tone={id === value ? 'page' : 'text'} size={22} />,
  }));
  return (
    <GridField
      label="Icon"
      options={options}
      value={value}
      onChange={onChange}
      chosenStyle={{ backgroundColor: ink }}
    />
  );
}
