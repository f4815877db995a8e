import { memoize } from '@/rules/memoize';
import { termsOf } from './fold';
import { exactMatches, nearMatches, type Shelf, shelve } from './matcher';

const shelverFor = memoize((textOf: (row: never) => string) =>
  memoize((rows: readonly never[]) => [shelve(rows, textOf)]),
);

/**
 * The rows whose text holds every word of the query, in their given order, or else those that do
 * with one typo. The texts are folded once for as long as `rows` and `textOf` stay the same.
 */
export function filterByQuery<Row extends object>(
  rows: readonly Row[],
  query: string,
  textOf: (row: Row) => string,
): readonly Row[] {
  const terms = termsOf(query);
  if (terms.length === 0) return rows;
  const shelves: Shelf<Row>[] = shelverFor(textOf)(rows as readonly never[]);
  const exact = exactMatches(shelves, terms).rows;
  return exact.length > 0 ? exact : nearMatches(shelves, terms).rows;
}
