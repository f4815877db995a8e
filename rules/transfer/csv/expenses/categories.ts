import { unusedColor } from '@/rules/colors';
import { memoizeForGood } from '@/rules/memoize';
import { orderedCategories } from '@/rules/money/categories';
import { type Category, OTHER_CATEGORY_ID } from '@/rules/money/schema';
import { MAX_TITLE_LENGTH } from '@/rules/records/fields';
import type { Records } from '@/rules/records/records';
import type { Steps } from '@/rules/steps';
import type { SheetReader } from '@/rules/transfer/csv/reader';
import { comparable, recogniserOf } from '@/rules/transfer/recognise';
import { quote, shorten } from '@/rules/transfer/wording';

const MAX_NEW_CATEGORIES = 100;
const NO_CATEGORY = /^(|null|-|uncategori[sz]ed|no category)$/;

/** `idFor` adds to `categories` if none has the name. */
export function* createCategoryFinder(
  records: Records,
  { warnings }: SheetReader,
): Steps<{ idFor(name: string): string; categories: Category[] }> {
  const existing = orderedCategories(records.categories);
  const recognise = yield* recogniserOf(existing, ({ name }) => name);
  const ids = new Map<string, string>();
  const added: Category[] = [];

  function findOrAdd(name: string): string {
    const { id, known } = recognise(name);
    if (known) return id;
    if (NO_CATEGORY.test(comparable(name))) return OTHER_CATEGORY_ID;
    if (added.length === MAX_NEW_CATEGORIES) {
      const reason = `Its expenses go to Other: a file can add ${MAX_NEW_CATEGORIES} categories.`;
      warnings.push({ about: `Category ${quote(name)}`, reason });
      return OTHER_CATEGORY_ID;
    }
    const all = [...existing, ...added];
    added.push({ id, name, color: unusedColor(all), order: all.at(-1)!.order + 1 });
    return id;
  }

  const idFor = memoizeForGood((text: string) => {
    const name = shorten(text, MAX_TITLE_LENGTH);
    const key = comparable(name);
    if (!ids.has(key)) ids.set(key, findOrAdd(name));
    return ids.get(key)!;
  });
  return { idFor, categories: added };
}
