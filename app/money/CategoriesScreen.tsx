import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { BackButton } from '@/components/ui/Dock';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { orderedCategories } from '@/rules/money/categories';
import type { Category } from '@/rules/money/schema';
import { moveCategory } from '@/stores/money';
import { useRecords } from '@/stores/records';
import { CategoryIcon } from './CategoryIcon';

interface CategoryRowProps {
  category: Category;
  first: boolean;
  last: boolean;
}

function CategoryRow({ category, first, last }: CategoryRowProps): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, monthlyLimitMinor: limit } = category;
  return (
    <Row
      title={name}
      detail={limit ? `Limit ${format.money(limit)} a month` : 'No limit'}
      startIcon={<CategoryIcon category={category} />}
      onPress={() => navigation.navigate('CategoryForm', { id })}
      actions={
        <>
          <Button
            label={`Move ${name} up`}
            icon={ArrowUp}
            iconOnly
            small
            disabled={first}
            onPress={() => moveCategory(id, -1)}
          />
          <Button
            label={`Move ${name} down`}
            icon={ArrowDown}
            iconOnly
            small
            disabled={last}
            onPress={() => moveCategory(id, 1)}
          />
        </>
      }
    />
  );
}

export function CategoriesScreen(): ReactNode {
  const navigation = useNavigation();
  const categories = useRecords((records) => orderedCategories(records.categories));
  return (
    <Screen
      eyebrow="For expenses and bills"
      title="Categories"
      dock={
        <>
          <BackButton />
          <Button
            label="New"
            spokenLabel="New category"
            variant="solid"
            icon={Plus}
            grow
            onPress={() => navigation.navigate('CategoryForm')}
          />
        </>
      }
    >
      <List
        data={categories}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CategoryRow category={item} first={index === 0} last={index === categories.length - 1} />
        )}
      />
    </Screen>
  );
}
