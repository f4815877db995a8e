import { type ReactNode, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { AmountField } from '@/components/ui/form/AmountField';
import { ColorField } from '@/components/ui/form/ColorField';
import { TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { GridField } from '@/components/ui/form/GridField';
import type { FieldProps } from '@/components/ui/form/useForm';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { confirm } from '@/components/ui/sheets/confirm';
import { unusedColor } from '@/rules/colors';
import { categoryOf, orderedCategories } from '@/rules/money/categories';
import { amountText, categoryDraftSchema } from '@/rules/money/drafts';
import { type Category, OTHER_CATEGORY_ID } from '@/rules/money/schema';
import { capitalize } from '@/rules/words';
import { deleteCategory, saveCategory } from '@/stores/money';
import { currentRecords } from '@/stores/records';
import { CATEGORY_ICONS, iconOf, PLAIN_ICON } from './CategoryIcon';

function IconField({ value, onChange }: FieldProps<string>): ReactNode {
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

async function askToDelete({ id, name }: Category): Promise<boolean> {
  const agreed = await confirm({
    title: `Delete “${name}”?`,
    text: `Its expenses, refunds and bills move to ${categoryOf(currentRecords().categories).name}.`,
    confirmLabel: 'Delete category',
    destructive: true,
  });
  return agreed && deleteCategory(id);
}

export function CategoryForm({ route }: RouteProps<'CategoryForm'>): ReactNode {
  const format = useFormat();
  const [all] = useState(() => orderedCategories(currentRecords().categories));
  const category = all.find(({ id }) => id === route.params?.id);
  const others = all.filter((other) => other !== category);
  const permanent = category?.id === OTHER_CATEGORY_ID;
  const form = useForm(categoryDraftSchema(others, format), {
    name: category?.name ?? '',
    color: category?.color ?? unusedColor(all),
    icon: (category ? iconOf(category) : PLAIN_ICON).id,
    monthlyLimitMinor: amountText(category?.monthlyLimitMinor, format),
  });
  return (
    <FormScreen
      eyebrow={category ? 'Edit' : 'New'}
      title="Category"
      form={form}
      onSave={(details) => saveCategory(details, category?.id)}
      onDelete={category && !permanent ? () => askToDelete(category) : undefined}
    >
      <TitleField label="Name" placeholder="Travel" autoFocus={!category} {...form.field('name')} />
      <AmountField
        label="Monthly limit"
        placeholder="Optional"
        {...form.field('monthlyLimitMinor')}
      />
      <ColorField {...form.field('color')} />
      <IconField {...form.field('icon')} />
      {permanent && (
        <Hint>This category cannot be deleted: it takes in the expenses of those that are.</Hint>
      )}
    </FormScreen>
  );
}
