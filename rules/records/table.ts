import { groupBy } from '@/rules/groupBy';

export interface TableShape<Row> {
  keyOf(row: Row): string;
  /** Names the part that a row lives in: usually its month. */
  partOf(row: Row): string;
  /** Given where a key alone tells the part, which spares a look through the others. */
  partOfKey?(key: string): string;
}

export type Parts<Row> = ReadonlyMap<string, readonly Row[]>;

const NO_ROWS: readonly never[] = [];
const keyIndexes = new WeakMap<object, Map<string, unknown>>();

/**
 * An immutable collection, held in parts. A change copies only the parts it touches, so saving,
 * undoing and anything memoized on a part cost the same after ten years as after one.
 */
export class Table<Row> {
  private everyRow?: readonly Row[];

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
    if (this.shape.partOfKey) return this.indexOf(this.part(this.shape.partOfKey(key))).get(key);
    for (const rows of this.parts.values()) {
      const row = this.indexOf(rows).get(key);
      if (row) return row;
    }
    return undefined;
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
    const names = [...this.parts.keys()].filter((name) => this.part(name).some(isUnwanted));
    return this.rewrite(names, (row) => (isUnwanted(row) ? undefined : row));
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

  private partsHolding(keys: readonly string[]): string[] {
    const { keyOf, partOfKey } = this.shape;
    const wanted = new Set(keys);
    return [...(partOfKey ? new Set(keys.map(partOfKey)) : this.parts.keys())].filter((name) => {
      const rows = this.part(name);
      if (keys.length > rows.length) return rows.some((row) => wanted.has(keyOf(row)));
      const index = this.indexOf(rows);
      return keys.some((key) => index.has(key));
    });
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
