import { type Ledger, totalOf, totalSpent } from '@/rules/money/ledger';
import { type RowOf } from '@/rules/records/collections';
import type { SearchGroup, SearchKind } from '@/rules/search/search';

/** Few enough that the next kind is in sight. */
const FIRST_ROWS = 4;
export const PAGE_ROWS = 50;

export interface Hit<Kind extends SearchKind = SearchKind> {
  kind: Kind;
  row: RowOf<Kind>;
  terms: string[];
}

interface Total {
  totalMinor?: number;
  lessRefunds?: boolean;
}

export type SearchLine =
  | ({ type: 'title'; kind: SearchKind; count: number } & Total)
  | { type: 'hit'; hit: Hit }
  | { type: 'more'; kind: SearchKind; shown: number };

/** How many rows of a kind the user has asked to see. */
export type Shown = Partial<Record<SearchKind, number>>;

/** As on Money, what was spent is less the refunds that match. */
function totalsOf(groups: SearchGroup[]): Partial<Record<SearchKind, Total>> {
  const found: Partial<Ledger> = Object.fromEntries(groups.map(({ kind, rows }) => [kind, rows]));
  const { expenses = [], refunds = [], incomes = [] } = found;
  return {
    expenses: { totalMinor: totalSpent({ expenses, refunds }), lessRefunds: refunds.length > 0 },
    refunds: { totalMinor: totalOf(refunds) },
    incomes: { totalMinor: totalOf(incomes) },
  };
}

export function searchLines(groups: SearchGroup[], asked: Shown): SearchLine[] {
  const totals = totalsOf(groups);
  return groups.flatMap(({ kind, rows, terms }): SearchLine[] => {
    const limit = asked[kind] ?? (groups.length > 1 ? FIRST_ROWS : PAGE_ROWS);
    // A button would take the room of the one row that it hides.
    const shown = rows.length === limit + 1 ? rows.length : limit;
    return [
      { type: 'title', kind, count: rows.length, ...totals[kind] },
      ...rows
        .slice(0, shown)
        .map((row): SearchLine => ({ type: 'hit', hit: { kind, row, terms } })),
      ...(rows.length > shown ? [{ type: 'more', kind, shown } as const] : []),
    ];
  });
}
