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
import { exactMatches, indexRows, type Matches, nearMatches, type RowIndex } from './matcher';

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

/** Turns the items to come around, so that the next one leads and not the furthest. */
function* soonestFirst(newestFirst: PlannerItem[], today: Day): Steps<PlannerItem[]> {
  const ahead: PlannerItem[] = [];
  const past: PlannerItem[] = [];
  yield* eachInSteps(newestFirst, (item) => (isOver(item, today) ? past : ahead).push(item));
  return ahead.sort((a, b) => compareText(a.start ?? today, b.start ?? today)).concat(past);
}

function* inResultOrder(kind: SearchKind, table: Table<AnyRow>, today: Day): Steps<AnyRow[]> {
  const { date } = collectionOf(kind).search!;
  const sorted: AnyRow[][] = [];
  for (const batch of table.months().length > 0 ? table.batches() : [table.all()]) {
    yield;
    sorted.push([...batch].sort((a, b) => compareText(date(a), date(b))));
  }
  const newestFirst = ([] as AnyRow[]).concat(...sorted).reverse();
  return kind === 'plannerItems'
    ? yield* soonestFirst(newestFirst as PlannerItem[], today)
    : newestFirst;
}

const indexes = new WeakMap<Table<AnyRow>, KindIndex>();

/** After a change, only the collections that it touched are indexed again. */
export function* indexRecords(records: Records, today: Day): Steps<SearchIndex> {
  const { categories } = records;
  const index: SearchIndex = [];
  for (const kind of SEARCH_KINDS) {
    let known = indexes.get(records[kind]);
    if (known?.categories !== categories || known.today !== today) {
      const { text } = collectionOf(kind).search!;
      const rows = yield* inResultOrder(kind, records[kind], today);
      known = {
        kind,
        categories,
        today,
        ...(yield* indexRows(rows, (row) => text(row, categories))),
      };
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
    return index
      .map((each) => ({ kind: each.kind, ...match(each, terms) }) as SearchGroup)
      .filter(({ rows }) => rows.length > 0);
  }
  const groups = groupsBy(exactMatches);
  return groups.length > 0
    ? { groups, near: false }
    : { groups: groupsBy(nearMatches), near: true };
}
