import { groupBy } from '@/rules/groupBy';

export interface TableShape<Row> {
  keyOf(row: Row): string;
  /** Names the part that a row lives in: usually its month. */
  partOf(row: Row): string;
  /** Given where a key alone tells the part, which spares a look through the others. */
  partOfKey?(key: string): string;
}

export type Parts<Row> = ReadonlyMap<string, readonly Row[]>;

/** For more keys than this, one look at every row is quicker than a search for each. */
const FEW_KEYS = 50;

const NO_ROWS: readonly never[] = [];
const keyIndexes = new WeakMap<object, Map<string, unknown>>();

/**
 * An immutable collection, held in parts. A change copies only the parts it touches, so saving,
 * undoing and anything memoized on a part cost the same after ten years as after one.
 */
export class Table<Row> {
  private everyRow?: readonly Row[];
  private latestFirst?: string[];

  constructor(
    readonly shape: TableShape<Row>,
    readonly parts: Parts<Row> = new Map(),
  ) {}

  get size(): number {
    let size = 0;
    for (const rows of this.parts.values()) size += rows.length;
    return size;
  }

  /** In order, so months run from the earliest. */
  partNames(): string[] {
    return [...this.parts.keys()].sort();
  }

  /** Rows keep the order in which they were added. */
  part(name: string): readonly Row[] {
    return this.parts.get(name) ?? NO_ROWS;
  }

  all(): readonly Row[] {
    return (this.everyRow ??= ([] as Row[]).concat(
      ...this.partNames().map((name) => this.part(name)),
    ));
  }

  get(key: string): Row | undefined {
    const name = this.shape.partOfKey?.(key) ?? this.partHolding(key);
    return name === undefined ? undefined : this.indexOf(this.part(name)).get(key);
  }

  /** Adds rows whose keys are new, which spares `put`'s search for what they replace. */
  add(rows: readonly Row[]): Table<Row> {
    if (rows.length === 0) return this;
    const parts = new Map(this.parts);
    for (const [name, added] of groupBy(rows, this.shape.partOf)) {
      parts.set(name, this.part(name).concat(added));
    }
    return new Table(this.shape, parts);
  }

  /** Adds rows, or replaces those with the same key. */
  put(rows: readonly Row[]): Table<Row> {
    const { keyOf, partOf } = this.shape;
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
      unwanted.has(this.shape.keyOf(row)) ? undefined : row,
    );
  }

  /** Looks at every row. */
  removeWhere(isUnwanted: (row: Row) => boolean): Table<Row> {
    return this.rewrite(this.partsWhere(isUnwanted), (row) => (isUnwanted(row) ? undefined : row));
  }

  /** The rows that `other` lacks or holds in another version. */
  rowsNotIn(other: Table<Row>): Row[] {
    if (this === other) return [];
    return [...this.parts].flatMap(([name, rows]): readonly Row[] => {
      if (rows === other.part(name)) return NO_ROWS;
      const shared = new Set(other.part(name));
      return rows.filter((row) => !shared.has(row));
    });
  }

  private indexOf(rows: readonly Row[]): Map<string, Row> {
    let index = keyIndexes.get(rows);
    if (!index) {
      index = new Map();
      for (const row of rows) index.set(this.shape.keyOf(row), row);
      keyIndexes.set(rows, index);
    }
    return index as Map<string, Row>;
  }

  /** Looks from the latest part back, since a row that is asked for is seldom years old. */
  private partHolding(key: string): string | undefined {
    this.latestFirst ??= this.partNames().reverse();
    return this.latestFirst.find((name) => this.indexOf(this.part(name)).has(key));
  }

  private partsHolding(keys: readonly string[]): string[] {
    const { keyOf, partOf, partOfKey } = this.shape;
    if (partOfKey || keys.length <= FEW_KEYS)
      return [...new Set(keys.flatMap((key) => this.get(key) ?? []).map(partOf))];
    const wanted = new Set(keys);
    return this.partsWhere((row) => wanted.has(keyOf(row)));
  }

  private partsWhere(matches: (row: Row) => boolean): string[] {
    return [...this.parts.keys()].filter((name) => this.part(name).some(matches));
  }

  private rewrite(
    names: string[],
    revise: (row: Row, part: string) => Row | undefined,
  ): Table<Row> {
    if (names.length === 0) return this;
    const parts = new Map(this.parts);
    for (const name of names) {
      const rows = this.part(name)
        .map((row) => revise(row, name))
        .filter((row) => row !== undefined);
      if (rows.length > 0) parts.set(name, rows);
      else parts.delete(name);
    }
    return new Table(this.shape, parts);
  }
}
