import { migrateInSteps, SCHEMA_VERSION, type StoredData } from '@/rules/migrations/migrate';
import {
  type AnyRow,
  COLLECTION_NAMES,
  type CollectionName,
  collectionOf,
} from '@/rules/records/collections';
import type { Loose } from '@/rules/records/parse';
import { buildRecords, emptyTable, type Records } from '@/rules/records/records';
import { type Part, Table } from '@/rules/records/table';
import { Refusal } from '@/rules/refusal';
import { eachChunk, finish, type Steps } from '@/rules/steps';
import type { Gap, Readable } from './gaps';

const ROWS_PER_STEP = 2000;

type Singles = Pick<Records, 'settings' | 'device'>;

/** Records as storage and snapshots hold them, in the format of `version`. */
export interface StoredParts<Rows = AnyRow[]> {
  version: number;
  settings: Loose;
  device: Loose;
  tables: Partial<Record<CollectionName, Map<string, Rows>>>;
}

export function checkStoredVersion(version: number): void {
  if (version > SCHEMA_VERSION)
    throw new Refusal('These records were saved by a newer Daykeep. Update the app to open them.');
}

function* migrated(older: StoredData, version: number): Steps<Records> {
  const data = yield* migrateInSteps(older, version);
  const tables = new Map(COLLECTION_NAMES.map((name) => [name, emptyTable(name)]));
  for (const name of COLLECTION_NAMES)
    yield* eachChunk((data[name] ?? []) as AnyRow[], ROWS_PER_STEP, (rows) =>
      tables.set(name, tables.get(name)!.add(rows)),
    );
  return buildRecords(data as Singles, (name) => tables.get(name)!);
}

/** For parts that are in the present format. */
export function recordsOfParts({ tables, settings, device }: StoredParts<Part<AnyRow>>): Records {
  return buildRecords(
    { settings, device } as Singles,
    (name) => new Table(collectionOf(name).layout, tables[name]),
  );
}

/** Gives records in the present format. A row that cannot be migrated leaves a gap in its part. */
export function* assemble(
  { version, tables, ...singles }: StoredParts,
  found: Gap[],
): Steps<Readable> {
  checkStoredVersion(version);
  const gaps = [...found];
  if (version === SCHEMA_VERSION)
    return { records: recordsOfParts({ version, tables, ...singles }), gaps };
  function* migrateWith(keep: (gap: Gap, rows: AnyRow[]) => AnyRow[]): Steps<Readable> {
    const lists = Object.entries(tables).map(([name, parts]) => [
      name,
      ([] as AnyRow[]).concat(
        ...[...parts].map(([part, rows]) => keep({ name: name as CollectionName, part }, rows)),
      ),
    ]);
    yield;
    return {
      records: yield* migrated({ ...Object.fromEntries(lists), ...singles }, version),
      gaps,
    };
  }
  function canMigrate(name: string, rows: AnyRow[]): boolean {
    try {
      return Boolean(finish(migrated({ settings: {}, [name]: rows }, version)));
    } catch {
      return false;
    }
  }
  try {
    return yield* migrateWith((_, rows) => rows);
  } catch {
    // The gaps report the rows at fault. Any other fault is thrown again from here.
    return yield* migrateWith((gap, rows) => {
      if (canMigrate(gap.name, rows)) return rows;
      gaps.push(gap);
      return rows.filter((row) => canMigrate(gap.name, [row]));
    });
  }
}
