import { inChunks } from '@/rules/chunks';
import { memoize } from '@/rules/memoize';
import { bareAmount } from '@/rules/money/amount';
import { categoryOf } from '@/rules/money/categories';
import type { Category, Expense } from '@/rules/money/schema';
import { noteText } from '@/rules/notes/overview';
import type { PlannerItem } from '@/rules/planner/schema';
import type { RowOf } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import type { Table } from '@/rules/records/table';
import { compareText, type Day } from '@/rules/time/days';
import { termsOf } from './fold';
import {
  exactMatches,
  type Matches,
  nearMatches,
  type Shelf,
  shelve,
  vocabularyOf,
  wordsOn,
} from './matcher';

/** In the order in which their results are shown. */
const SEARCH_KINDS = [
  'plannerItems',
  'reminders',
  'habits',
  'bills',
  'notes',
  'documents',
  'labSummaries',
  'expenses',
] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

export interface SearchGroup<Kind extends SearchKind = SearchKind> extends Matches<RowOf<Kind>> {
  kind: Kind;
}

export interface SearchResult {
  groups: SearchGroup[];
  /** Nothing matched as typed, so these are the matches with one typo. */
  near: boolean;
}

interface Shelver<Row> {
  /** The rows in batches, each of which fills a shelf. */
  batchesOf(table: Table<Row>): (readonly Row[])[];
  shelfOf(rows: readonly Row[]): Shelf<Row>;
  shelvesOf(table: Table<Row>): Shelf<Row>[];
}

const BATCH_ROWS = 100;

/** Newest first. A collection held by month has a shelf a month, so a change refolds only that one. */
function shelver<Row>(textOf: (row: Row) => string, dateOf: (row: Row) => string): Shelver<Row> {
  const oldestFirst = (rows: readonly Row[]): Row[] =>
    [...rows].sort((a, b) => compareText(dateOf(a), dateOf(b)));
  const batchesOf = memoize((table: Table<Row>) =>
    (table.shape.partOfKey
      ? inChunks(oldestFirst(table.all()), BATCH_ROWS)
      : table.partNames().map((name) => table.part(name))
    ).reverse(),
  );
  const shelfOf = memoize((rows: readonly Row[]) => shelve(oldestFirst(rows).reverse(), textOf));
  return { batchesOf, shelfOf, shelvesOf: memoize((table) => batchesOf(table).map(shelfOf)) };
}

function figureOf(amountMinor: number): string {
  return `${bareAmount(amountMinor, '.')}`;
}

const expenseShelver = memoize((categories: Table<Category>) =>
  shelver<Expense>(
    ({ note, categoryId, amountMinor }) =>
      `${note} ${categoryOf(categories, categoryId).name} ${figureOf(amountMinor)}`,
    ({ date }) => date,
  ),
);

type Shelvers = { [Kind in SearchKind]: Shelver<RowOf<Kind>> };

const SHELVERS: Omit<Shelvers, 'expenses'> = {
  plannerItems: shelver(
    ({ title, notes }) => `${title} ${notes}`,
    ({ start, createdAt }) => start ?? createdAt,
  ),
  reminders: shelver(
    ({ title, note }) => `${title} ${note}`,
    ({ at }) => at,
  ),
  habits: shelver(
    ({ name }) => name,
    ({ createdAt }) => createdAt,
  ),
  bills: shelver(
    ({ name, amountMinor }) => `${name} ${figureOf(amountMinor)}`,
    ({ nextDue }) => nextDue,
  ),
  notes: shelver(noteText, ({ updatedAt }) => updatedAt),
  documents: shelver(
    ({ name }) => name,
    ({ addedAt }) => addedAt,
  ),
  labSummaries: shelver(
    ({ title, summary }) => `${title} ${summary}`,
    ({ date }) => date,
  ),
};

function shelverOf(records: Records, kind: SearchKind): Shelver<RowOf<SearchKind>> {
  return kind === 'expenses' ? expenseShelver(records.categories) : SHELVERS[kind];
}

/** Turns the items to come around, so that the next one leads and not the furthest. */
function soonestFirst(newestFirst: PlannerItem[], today: Day): PlannerItem[] {
  const ahead: PlannerItem[] = [];
  const past: PlannerItem[] = [];
  for (const item of newestFirst) {
    const isPast = !item.recurrence && (item.end ?? item.start ?? today) < today;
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
      const group = { kind, ...match(shelverOf(records, kind).shelvesOf(records[kind]), terms) };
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
    const { batchesOf, shelfOf, shelvesOf } = shelverOf(records, kind);
    return [
      ...batchesOf(records[kind]).map((rows) => () => wordsOn(shelfOf(rows))),
      () => vocabularyOf(shelvesOf(records[kind])),
    ];
  });
}
