import { memoize } from '@/rules/memoize';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { Refusal } from '@/rules/refusal';
import { changeLimit } from './limits';
import { type Category, OTHER_CATEGORY, OTHER_CATEGORY_ID } from './schema';

type Categories = Records['categories'];

export type CategoryDetails = Omit<Category, 'id' | 'order' | 'pastLimits'>;

/** Restored records may lack Other, which everything without a category relies on. */
function withOther(categories: Categories): Categories {
  return categories.get(OTHER_CATEGORY_ID) ? categories : categories.add([OTHER_CATEGORY]);
}

export const orderedCategories = memoize((categories: Categories): Category[] =>
  [...withOther(categories).all()].sort((a, b) => a.order - b.order),
);

/** Other stands in for a category that is not given or is gone. */
export function categoryOf(categories: Categories, id = OTHER_CATEGORY_ID): Category {
  return categories.get(id) ?? categories.get(OTHER_CATEGORY_ID) ?? OTHER_CATEGORY;
}

/** Without an id, adds a category at the end. */
export function saveCategory(
  records: Records,
  details: CategoryDetails,
  id: string | undefined,
  { newId, now }: ChangeContext,
): Records {
  const all = orderedCategories(records.categories);
  const old = all.find((category) => category.id === id);
  const limit = changeLimit(records, old, details.monthlyLimitMinor, now);
  const category = { id: newId(), order: all.at(-1)!.order + 1, ...old, ...details, ...limit };
  return { ...records, categories: records.categories.put([category]) };
}

export function moveCategory(records: Records, id: string, step: -1 | 1): Records {
  const all = [...orderedCategories(records.categories)];
  const from = all.findIndex((category) => category.id === id);
  if (from < 0 || !all[from + step]) return records;
  all.splice(from + step, 0, ...all.splice(from, 1));
  const renumbered = all.map((category, order) => ({ ...category, order }));
  return { ...records, categories: records.categories.put(renumbered) };
}

export function deleteCategory(records: Records, id: string): Records {
  const { categories } = records;
  if (id === OTHER_CATEGORY_ID)
    throw new Refusal(`${categoryOf(categories).name} cannot be deleted.`);
  return deleteRecords({ ...records, categories: withOther(categories) }, 'categories', [id]);
}
