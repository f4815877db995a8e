import { groupBy } from '@/rules/groupBy';
import type { Steps } from '@/rules/steps';
import { addDays, type Day, earlier, isMonth, type Month, monthOf } from '@/rules/time/days';
import type { TableLayout } from './layouts';
import { StoredPart, Unread } from './unread';

/** Some of a table's rows. It stays the same array until one of them changes, so memoize on it. */
export type Batch<Row> = readonly Row[];

export type Part<Row> = Batch<Row> | StoredPart<Row>;

/** For more keys than this, one look at every row is quicker than a search for each. */
const FEW_KEYS = 50;

const NO_ROWS: readonly never[] = [];
const keyIndexes = new WeakMap<object, Map<string, unknown>>();

export function rowsIfRead<Row>(part: Part<Row> = NO_ROWS): Batch<Row> | undefined {
  return part instanceof StoredPart ? part.rows : part;
}

function setPart<Row>(parts: Map<string, Part<Row>>, name: string, rows: Batch<Row>): void {
  if (rows.length > 0) parts.set(name, rows);
  else parts.delete(name);
}

/**
 * An immutable collection, held in parts. A change copies only the parts it touches, so saving,
 * undoing and anything memoized on a batch cost the same after ten years as after one.
 * Whatever needs a part that is still in storage throws `Unread`.
 */
export class Table<Row> {
  private everyRow?: readonly Row[];
  private sortedNames?: string[];
  private sortedMonths?: Month[];

  constructor(
    private readonly layout: TableLayout<Row>,
    /** For saving and summaries, which go by a part's identity. */
    readonly parts: ReadonlyMap<string, Part<Row>> = new Map(),
  ) {}

  get size(): number {
    return this.batches().reduce((size, rows) => size + rows.length, 0);
  }

  get isEmpty(): boolean {
    return this.parts.size === 0;
  }

  get keyOf(): TableLayout<Row>['keyOf'] {
    return this.layout.keyOf;
  }

  /** Every row: month by month from the earliest, and then those of no one month. */
  batches(isWanted?: (part: string) => boolean): Batch<Row>[] {
    return this.rowsOfEach(isWanted ? this.partNames().filter(isWanted) : this.partNames());
  }

  /** The rows that the layout puts in no one month. */
  batchesOutsideMonths(): Batch<Row>[] {
    return this.rowsOfEach(this.partNames().slice(this.months().length));
  }

  /** At least the rows that can fall within an inclusive range of days. */
  batchesBetween(from: Day, to: Day): Batch<Row>[] {
    const [first, last] = [
      monthOf(earlier(from, addDays(from, -(this.layout.overhangDays ?? 0)))),
      monthOf(to),
    ];
    const months = this.months().filter((month) => month >= first && month <= last);
    return this.batchesOutsideMonths().concat(this.rowsOfEach(months));
  }

  /** The months that have rows, from the earliest. */
  months(): readonly Month[] {
    return (this.sortedMonths ??= this.partNames().filter(isMonth));
  }

  /** In the order in which they were added. */
  inMonth(month: Month): Batch<Row> {
    return this.rowsOf(month);
  }

  all(): readonly Row[] {
    return (this.everyRow ??= ([] as Row[]).concat(...this.batches()));
  }

  /** Looks at every row. */
  filter(matches: (row: Row) => boolean): Row[] {
    return this.batches().flatMap((rows) => rows.filter(matches));
  }

  /** Whether it holds this very version of a row. */
  includes(row: Row): boolean {
    return this.rowsOf(this.layout.partOf(row)).includes(row);
  }

  /** Looks from the latest part back, since a row that is asked for is seldom years old. */
  get(key: string): Row | undefined {
    const { partOfKey } = this.layout;
    if (partOfKey) return this.indexOf(this.rowsOf(partOfKey(key))).get(key);
    const names = this.partNames();
    let unread: string | undefined;
    for (let i = names.length - 1; i >= 0; i--) {
      const rows = rowsIfRead(this.parts.get(names[i]!));
      const row = rows && this.indexOf(rows).get(key);
      if (row) return row;
      if (!rows) unread ??= names[i];
    }
    if (unread) throw this.unread(this.readingAhead(unread));
    return undefined;
  }

  /** Adds rows whose keys are new, which spares `put`'s search for what they replace. */
  add(rows: readonly Row[]): Table<Row> {
    if (rows.length === 0) return this;
    const parts = new Map(this.parts);
    for (const [name, added] of groupBy(rows, this.layout.partOf)) {
      parts.set(name, this.rowsOf(name).concat(added));
    }
    return new Table(this.layout, parts);
  }

  /** Adds rows, or replaces those with the same key. */
  put(rows: readonly Row[]): Table<Row> {
    const { keyOf, partOf } = this.layout;
    const pending = new Map(rows.map((row) => [keyOf(row), row]));
    const replaced = this.rewrite(this.partsHolding([...pending.keys()]), (row, name) => {
      const replacement = pending.get(keyOf(row));
      if (!replacement) return row;
      if (partOf(replacement) !== name) return undefined;
      pending.delete(keyOf(row));
      return replacement;
    });
    return replaced.add([...pending.values()]);
  }

  remove(keys: readonly string[]): Table<Row> {
    const unwanted = new Set(keys);
    return this.rewrite(this.partsHolding(keys), (row) =>
      unwanted.has(this.layout.keyOf(row)) ? undefined : row,
    );
  }

  /** For very many keys: looks at every row, a part at a time. */
  *removeInSteps(keys: ReadonlySet<string>): Steps<Table<Row>> {
    const { keyOf } = this.layout;
    const parts = new Map(this.parts);
    let isChanged = false;
    for (const name of this.partNames()) {
      yield;
      const rows = this.rowsOf(name);
      const kept = rows.filter((row) => !keys.has(keyOf(row)));
      if (kept.length === rows.length) continue;
      setPart(parts, name, kept);
      isChanged = true;
    }
    return isChanged ? new Table(this.layout, parts) : this;
  }

  removeRows(rows: readonly Row[]): Table<Row> {
    return this.remove(rows.map(this.keyOf));
  }

  /** Looks at every row. */
  removeWhere(isUnwanted: (row: Row) => boolean): Table<Row> {
    return this.rewrite(this.partsWhere(isUnwanted), (row) => (isUnwanted(row) ? undefined : row));
  }

  /** The rows that `other` lacks or holds in another version. */
  rowsNotIn(other: Table<Row>): Row[] {
    return this === other ? [] : [...this.batchesNotIn(other)].flat();
  }

  /** The same rows, found a batch at a time. */
  *batchesNotIn(other: Table<Row>): Generator<Row[]> {
    for (const [name, part] of this.parts) {
      if (part === other.parts.get(name)) continue;
      const shared = new Set(other.rowsOf(name));
      yield this.rowsOf(name).filter((row) => !shared.has(row));
    }
  }

  /** Every part's rows, by its name. */
  toParts(): ReadonlyMap<string, Batch<Row>> {
    return new Map(this.batches().map((rows, i) => [this.partNames()[i]!, rows]));
  }

  rowsOf(name: string): Batch<Row> {
    const rows = rowsIfRead(this.parts.get(name));
    if (!rows) throw this.unread(this.readingAhead(name));
    return rows;
  }

  private partNames(): string[] {
    return (this.sortedNames ??= [...this.parts.keys()].sort());
  }

  private isUnread(name: string): boolean {
    return !rowsIfRead(this.parts.get(name));
  }

  private unread(names: string[]): Unread {
    const parts = names.map((name) => this.parts.get(name));
    return new Unread(parts.filter((part) => part instanceof StoredPart));
  }

  private rowsOfEach(names: string[]): Batch<Row>[] {
    if (names.some((name) => this.isUnread(name))) throw this.unread(names);
    return names.map((name) => this.rowsOf(name));
  }

  /** A walk through the months gets as many again as lie behind it, so that it seldom starts over. */
  private readingAhead(name: string): string[] {
    const names = this.partNames();
    const at = names.indexOf(name);
    const readInARow = (step: number): number => {
      let next = at + step;
      while (next in names && !this.isUnread(names[next]!)) next += step;
      return Math.abs(next - at) - 1;
    };
    return names.slice(Math.max(0, at - readInARow(1)), at + 1 + readInARow(-1));
  }

  private indexOf(rows: readonly Row[]): Map<string, Row> {
    let index = keyIndexes.get(rows);
    if (!index) {
      index = new Map();
      for (const row of rows) index.set(this.layout.keyOf(row), row);
      keyIndexes.set(rows, index);
    }
    return index as Map<string, Row>;
  }

  private partsHolding(keys: readonly string[]): string[] {
    const { keyOf, partOf, partOfKey } = this.layout;
    if (partOfKey || keys.length <= FEW_KEYS)
      return [...new Set(keys.flatMap((key) => this.get(key) ?? []).map(partOf))];
    const wanted = new Set(keys);
    return this.partsWhere((row) => wanted.has(keyOf(row)));
  }

  private partsWhere(matches: (row: Row) => boolean): string[] {
    const batches = this.batches();
    return this.partNames().filter((_, i) => batches[i]!.some(matches));
  }

  private rewrite(
    names: string[],
    revise: (row: Row, part: string) => Row | undefined,
  ): Table<Row> {
    if (names.length === 0) return this;
    const parts = new Map(this.parts);
    for (const name of names) {
      const rows = this.rowsOf(name)
        .map((row) => revise(row, name))
        .filter((row) => row !== undefined);
      setPart(parts, name, rows);
    }
    return new Table(this.layout, parts);
  }
}
