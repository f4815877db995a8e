import { unusedColor } from '@/rules/colors';
import { memoizeForGood } from '@/rules/memoize';
import { orderedCategories } from '@/rules/money/categories';
import { type Category, OTHER_CATEGORY_ID } from '@/rules/money/schema';
import { MAX_TITLE_LENGTH } from '@/rules/records/fields';
import { importedId } from '@/rules/records/importedIds';
import type { Records } from '@/rules/records/records';
import type { SheetReader } from '@/rules/transfer/csv/reader';
import { comparable } from '@/rules/transfer/recognise';
import { quote, shorten } from '@/rules/transfer/wording';

const MAX_NEW_CATEGORIES = 100;
const NO_CATEGORY = /^(|null|-|uncategori[sz]ed|no category)$/;

/** `idFor` adds to `categories` if none has the name. */
export function createCategoryFinder(
  records: Records,
  { warnings }: SheetReader,
): { idFor(name: string): string; categories: Category[] } {
  const existing = orderedCategories(records.categories);
  const ids = new Map(existing.map(({ id, name }) => [comparable(name), id]));
  const categories: Category[] = [];
  const idFor = memoizeForGood((text: string) => {
    const name = shorten(text, MAX_TITLE_LENGTH);
    const key = comparable(name);
    // An id from the name finds the category even after it has been renamed.
    const id = ids.get(key) ?? importedId(key);
    if (ids.has(key) || records.categories.get(id)) return id;
    if (NO_CATEGORY.test(key)) return OTHER_CATEGORY_ID;
    if (categories.length === MAX_NEW_CATEGORIES) {
      const reason = `Its expenses go to Other: a file can add ${MAX_NEW_CATEGORIES} categories.`;
      warnings.push({ about: `Category ${quote(name)}`, reason });
      return OTHER_CATEGORY_ID;
    }
    const all = [...existing, ...categories];
    categories.push({ id, name, color: unusedColor(all), order: all.at(-1)!.order + 1 });
    ids.set(key, id);
    return id;
  });
  return { idFor, categories };
}
