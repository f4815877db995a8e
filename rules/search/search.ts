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
import type { Table } from '@/rules/records/table';
import { lastDayNumberOf } from '@/rules/recurrence/expand';
import { eachInSteps, type Steps } from '@/rules/steps';
import { compareText, type Day, toDayNumber } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { termsOf } from './fold';
import {
  exactMatches,
  indexRows,
  type Matches,
  nearMatches,
  type RowIndex,
  ROWS_PER_STEP,
  type Searchable,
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

interface KindIndex extends RowIndex<AnyRow> {
  kind: SearchKind;
  /** An expense is found by its category's name, and the day decides the order of items. */
  categories: Table<Category>;
  today: Day;
}

export type SearchIndex = KindIndex[];

function isOver({ start, end, recurrence }: PlannerItem, today: Day): boolean {
  if (!start) return false;
  return recurrence
    ? lastDayNumberOf(recurrence, dayOf(start)) < toDayNumber(today)
    : dayOf(end ?? start) < today;
}

type Dated = Searchable<AnyRow> & { date: string };

/** Turns the items to come around, so that the next one leads and not the furthest. */
function* soonestFirst(newestFirst: Dated[], today: Day): Steps<Dated[]> {
  const ahead: Dated[] = [];
  const past: Dated[] = [];
  yield* eachInSteps(
    newestFirst,
    (each) => (isOver(each.row as PlannerItem, today) ? past : ahead).push(each),
    ROWS_PER_STEP,
  );
  const startOf = ({ row }: Dated): string => (row as PlannerItem).start ?? today;
  return ahead.sort((a, b) => compareText(startOf(a), startOf(b))).concat(past);
}

/** Rows without any text are left out. */
function* inResultOrder(kind: SearchKind, records: Records, today: Day): Steps<Dated[]> {
  const table: Table<AnyRow> = records[kind];
  const search = collectionOf(kind).search!;
  const sorted: Dated[][] = [];
  for (const batch of table.months().length > 0 ? table.batches() : [table.all()]) {
    const found: Dated[] = [];
    const gather = (row: AnyRow): void => {
      const texts = search.texts(row, records.categories);
      if (texts.length > 0) found.push({ row, texts, date: search.date(row) });
    };
    yield* eachInSteps(batch, gather, ROWS_PER_STEP);
    sorted.push(found.sort((a, b) => compareText(a.date, b.date)));
  }
  const newestFirst = ([] as Dated[]).concat(...sorted).reverse();
  return kind === 'plannerItems' ? yield* soonestFirst(newestFirst, today) : newestFirst;
}

const indexes = new WeakMap<Table<AnyRow>, KindIndex>();

/** After a change, only the collections that it touched are indexed again. */
export function* indexRecords(records: Records, today: Day): Steps<SearchIndex> {
  const { categories } = records;
  const index: SearchIndex = [];
  for (const kind of SEARCH_KINDS) {
    let known = indexes.get(records[kind]);
    if (known?.categories !== categories || known.today !== today) {
      const rows = yield* inResultOrder(kind, records, today);
      known = { kind, categories, today, ...(yield* indexRows(rows)) };
      indexes.set(records[kind], known);
    }
    if (known.rows.length > 0) index.push(known);
  }
  return index;
}

/** Null for a query with nothing to look for. */
export function searchRecords(index: SearchIndex, query: string): SearchResult | null {
  const terms = termsOf(query);
  if (terms.length === 0) return null;
  function groupsBy(match: typeof exactMatches): SearchGroup[] {
    const groups: SearchGroup[] = [];
    for (const each of index) {
      const found = match(each, terms);
      if (found.rows.length > 0) groups.push({ kind: each.kind, ...found } as SearchGroup);
    }
    return groups;
  }
  const groups = groupsBy(exactMatches);
  return groups.length > 0
    ? { groups, near: false }
    : { groups: groupsBy(nearMatches), near: true };
}
