import { memoize } from '@/rules/memoize';
import { termsOf } from './fold';
import { exactMatches, foldRows, nearMatches, type RowIndex } from './matcher';

const indexerFor = memoize((textOf: (row: never) => string) =>
  memoize((rows: readonly never[]) => foldRows(rows, textOf)),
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
  const index: RowIndex<Row> = indexerFor(textOf)(rows as readonly never[]);
  const exact = exactMatches(index, terms).rows;
  return exact.length > 0 ? exact : nearMatches(index, terms).rows;
}
