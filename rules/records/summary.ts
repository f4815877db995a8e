import { type Day, FIRST_DAY, later } from '@/rules/time/days';
import type { CollectionName, RowOf } from './collections';
import type { Records } from './records';
import type { Batch, Table } from './table';

/** Another collection that a summary looks at, and a value that changes whenever what it sees does. */
interface RestsOn<Other extends CollectionName> {
  name: Other;
  basis(records: Pick<Records, Other>, part: string): unknown;
}

/**
 * A small fact about each part of a collection. It is saved in the list of parts, so a rule can pass
 * over an old month without reading it. Changing what one holds changes the stored format.
 */
export class Summary<Name extends CollectionName, Value, Other extends CollectionName = never> {
  private readonly known = new WeakMap<object, { basis: unknown; value: Value }>();

  constructor(
    readonly name: Name,
    private readonly derive: (
      rows: Batch<RowOf<Name>>,
      records: Pick<Records, Other>,
      part: string,
    ) => Value,
    readonly restsOn?: RestsOn<Other>,
  ) {}

  of(records: Pick<Records, Name | Other>, part: string): Value {
    const table = this.tableIn(records);
    const known = this.known.get(table.parts.get(part)!);
    if (known && known.basis === this.restsOn?.basis(records, part)) return known.value;
    return this.remember(records, part, this.derive(table.rowsOf(part), records, part));
  }

  remember(records: Pick<Records, Name | Other>, part: string, value: Value): Value {
    const basis = this.restsOn?.basis(records, part);
    this.known.set(this.tableIn(records).parts.get(part)!, { basis, value });
    return value;
  }

  batchesWhere(
    records: Pick<Records, Name | Other>,
    matters: (value: Value, part: string) => boolean,
  ): Batch<RowOf<Name>>[] {
    return this.tableIn(records).batches((part) => matters(this.of(records, part), part));
  }

  private tableIn(records: Pick<Records, Name>): Table<RowOf<Name>> {
    return records[this.name] as Table<RowOf<Name>>;
  }
}

/** The latest day that any row gives, or null if none gives one. */
export function latestDay<Row>(
  rows: Batch<Row>,
  dayOf: (row: Row) => Day | undefined | false,
): Day | null {
  const latest = rows.reduce((day, row) => later(day, dayOf(row) || FIRST_DAY), FIRST_DAY);
  return latest === FIRST_DAY ? null : latest;
}

export function reaches(day: Day): (latest: Day | null) => boolean {
  return (latest) => latest !== null && latest >= day;
}
