import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { FieldError } from '@/components/ui/form/FieldError';
import type { FieldProps } from '@/components/ui/form/useForm';
import { BORDER, CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/sizes';
import { orderedCategories } from '@/rules/money/categories';
import { useRecords } from '@/stores/records';
import { CategoryIcon, iconOf } from './CategoryIcon';

/** Every category on show, so that choosing one takes a single tap. */
export function CategoryChips({ value, error, onChange }: FieldProps<string>): ReactNode {
  const styles = useStyles();
  const categories = useRecords((records) => orderedCategories(records.categories));
  return (
    <View>
      <View role="radiogroup" aria-label="Category" style={styles.chips}>
        {categories.map((category) => {
          const chosen = category.id === value;
          return (
            <Tappable
              key={category.id}
              role="radio"
              label={category.name}
              aria-checked={chosen}
              onPress={() => onChange(category.id)}
              style={[styles.chip, chosen && styles.chosen, !!error && styles.invalid]}
            >
              {chosen ? (
                <Icon glyph={iconOf(category).glyph} tone="page" />
              ) : (
                <CategoryIcon category={category} />
              )}
              <Text
                size="label"
                tone={chosen ? 'page' : 'text'}
                numberOfLines={2}
                style={styles.name}
              >
                {category.name}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <FieldError error={error} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minWidth: '32%',
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.page,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: theme.ink },
  invalid: { borderColor: theme.bad },
  name: { flexShrink: 1 },
}));
