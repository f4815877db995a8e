import { inChunks } from '@/rules/chunks';
import { memoize, memoizeForGood } from '@/rules/memoize';
import type { Category } from '@/rules/money/schema';
import type { PlannerItem } from '@/rules/planner/schema';
import {
  type AnyRow,
  COLLECTION_NAMES,
  collectionOf,
  COLLECTIONS,
  type CollectionWith,
  type RowOf,
} from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import type { Batch, Table } from '@/rules/records/table';
import { compareText, type Day } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { termsOf } from './fold';
import {
  exactMatches,
  indexRows,
  type IndexSegment,
  type Matches,
  nearMatches,
  vocabularyOf,
  wordsIn,
} from './matcher';

export type SearchKind = CollectionWith<{ search: object }>;

const SEARCH_KINDS = COLLECTION_NAMES.filter(
  (name): name is SearchKind => !!COLLECTIONS[name].search,
);

export interface SearchGroup<Kind extends SearchKind = SearchKind> extends Matches<RowOf<Kind>> {
  kind: Kind;
}

export interface SearchResult {
  groups: SearchGroup[];
  /** Nothing matched as typed, so these are the matches with one typo. */
  near: boolean;
}

interface Indexer {
  /** Newest first. */
  batchesOf(table: Table<AnyRow>): Batch<AnyRow>[];
  segmentOf(rows: Batch<AnyRow>): IndexSegment<AnyRow>;
  indexOf(table: Table<AnyRow>): IndexSegment<AnyRow>[];
}

const BATCH_ROWS = 100;

/** A collection held by month has a segment a month, so a change refolds only that one. */
function createIndexer(kind: SearchKind, categories: Table<Category>): Indexer {
  const { text, date } = collectionOf(kind).search!;
  const oldestFirst = (rows: Batch<AnyRow>): AnyRow[] =>
    [...rows].sort((a, b) => compareText(date(a), date(b)));
  const batchesOf = memoize((table: Table<AnyRow>) =>
    (table.months().length > 0
      ? table.batches()
      : inChunks(oldestFirst(table.all()), BATCH_ROWS)
    ).reverse(),
  );
  const segmentOf = memoize((rows: Batch<AnyRow>) => {
    // Most of a habit's days have no note, and so nothing to sort or fold.
    const texts = new Map<AnyRow, string>();
    for (const row of rows) {
      const words = text(row, categories);
      if (words) texts.set(row, words);
    }
    return indexRows(oldestFirst([...texts.keys()]).reverse(), (row) => texts.get(row)!);
  });
  return { batchesOf, segmentOf, indexOf: memoize((table) => batchesOf(table).map(segmentOf)) };
}

const indexers = memoize((categories: Table<Category>) =>
  memoizeForGood((kind: SearchKind) => createIndexer(kind, categories)),
);

/** Turns the items to come around, so that the next one leads and not the furthest. */
function soonestFirst(newestFirst: PlannerItem[], today: Day): PlannerItem[] {
  const ahead: PlannerItem[] = [];
  const past: PlannerItem[] = [];
  for (const item of newestFirst) {
    const isPast = !item.recurrence && dayOf(item.end ?? item.start ?? today) < today;
    (isPast ? past : ahead).push(item);
  }
  return ahead.sort((a, b) => compareText(a.start ?? today, b.start ?? today)).concat(past);
}

/** Null for a query with nothing to look for. */
export function searchRecords(records: Records, query: string, today: Day): SearchResult | null {
  const terms = termsOf(query);
  if (terms.length === 0) return null;
  function groupsBy(match: typeof exactMatches): SearchGroup[] {
    return SEARCH_KINDS.map((kind): SearchGroup => {
      const index = indexers(records.categories)(kind).indexOf(records[kind]);
      const group = { kind, ...match(index, terms) } as SearchGroup;
      return kind === 'plannerItems'
        ? { ...group, rows: soonestFirst(group.rows as PlannerItem[], today) }
        : group;
    }).filter(({ rows }) => rows.length > 0);
  }
  const groups = groupsBy(exactMatches);
  return groups.length > 0
    ? { groups, near: false }
    : { groups: groupsBy(nearMatches), near: true };
}

/** The work that the first keystroke would otherwise do, in steps small enough for idle moments. */
export function searchPreparations(records: Records): (() => unknown)[] {
  return SEARCH_KINDS.flatMap((kind) => {
    const { batchesOf, segmentOf, indexOf } = indexers(records.categories)(kind);
    return [
      ...batchesOf(records[kind]).map((rows) => () => wordsIn(segmentOf(rows))),
      () => vocabularyOf(indexOf(records[kind])),
    ];
  });
}
