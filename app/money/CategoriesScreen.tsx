import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Plus } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { List } from '@/components/ui/lists/List';
import { MoveButtons } from '@/components/ui/MoveButtons';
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
        <MoveButtons
          name={name}
          first={first}
          last={last}
          onMove={(step) => moveCategory(id, step)}
        />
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
            label="Add"
            spokenLabel="Add a category"
            variant="solid"
            icon={Plus}
            grow
            onPress={() => navigation.navigate('CategoryForm')}
          />
        </>
      }
    >
      <List
        usuallyShort
        data={categories}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CategoryRow category={item} first={index === 0} last={index === categories.length - 1} />
        )}
      />
    </Screen>
  );
}
