import { type DecimalMark, groupThousands } from '@/rules/decimals';
import type { CollectionName } from '@/rules/records/collections';
import type { ImportPlan } from './importPlan';

const NOUNS: [CollectionName, one: string, many: string][] = [
  ['plannerItems', 'planner item', 'planner items'],
  ['habits', 'habit', 'habits'],
  ['habitChecks', 'day of history', 'days of history'],
  ['expenses', 'expense', 'expenses'],
  ['categories', 'new category', 'new categories'],
  ['vitals', 'reading', 'readings'],
];

/** "1,204" and "expenses", for each kind of record that an import adds. */
export function countAdded(
  rows: ImportPlan['rows'],
  mark: DecimalMark,
): { count: string; noun: string }[] {
  return NOUNS.flatMap(([name, one, many]) => {
    const size = rows[name]?.length;
    return size ? { count: groupThousands(size, mark), noun: size === 1 ? one : many } : [];
  });
}

/** "12 expenses and 1 new category". */
export function describeAdded(rows: ImportPlan['rows'], mark: DecimalMark): string {
  return countAdded(rows, mark)
    .map(({ count, noun }) => `${count} ${noun}`)
    .join(' and ');
}
