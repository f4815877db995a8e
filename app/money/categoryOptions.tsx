import type { Option } from '@/components/ui/OptionRow';
import { orderedCategories } from '@/rules/money/categories';
import type { Records } from '@/rules/records/records';
import { CategoryIcon } from './CategoryIcon';

export function categoryOptions(categories: Records['categories']): Option<string>[] {
  return orderedCategories(categories).map((category) => ({
    value: category.id,
    label: category.name,
    picture: <CategoryIcon category={category} />,
  }));
}
