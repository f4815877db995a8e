import type { KeyValueStorage } from '@/ports/keyValueStorage';
import { isKnownVersion, migrate, SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { type AnyRow, collectionOf } from '@/rules/records/collections';
import { buildRecords, emptyTable, type Records } from '@/rules/records/records';
import { Table } from '@/rules/records/table';
import { Refusal } from '@/rules/refusal';
import type { DeviceState, Settings } from '@/rules/settings/schema';
import { type Head, headKey, type Layout, pieceKeys, type Root, ROOT_KEY } from './layout';

export interface Stored {
  layout: Layout;
  /** Null until the first change is saved. */
  records: Records | null;
  /** Every key that the root leads to. */
  liveKeys: Set<string>;
}

/** Reads all that the root names, in the present format. Throws if any of it is missing or damaged. */
export async function readStored(storage: KeyValueStorage): Promise<Stored> {
  const values = new Map<string, string | null>();
  async function load(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const [key, value] of await storage.multiGet(keys)) values.set(key, value);
  }
  function parse<Value>(keys: string[]): Value {
    const pieces = keys.map((key) => values.get(key));
    if (pieces.some((piece) => !piece)) throw new Error(`Part of ${keys[0]} is missing.`);
    return JSON.parse(pieces.join('')) as Value;
  }

  await load([ROOT_KEY]);
  const root = parse<Root>([ROOT_KEY]);
  if (root.version > SCHEMA_VERSION) {
    throw new Refusal('These records were saved by a newer Daykeep. Update the app to open them.');
  }
  if (!isKnownVersion(root.version)) throw new Error('The root names no version.');
  const layout: Layout = { root, heads: {} };
  if (root.heads.settings === undefined)
    return { layout, records: null, liveKeys: new Set([ROOT_KEY]) };

  await load(Object.entries(root.heads).map(([name, commit]) => headKey(name, commit)));
  const { settings, device, ...collections } = root.heads;
  const heads = Object.entries(collections).map(
    ([name, commit]) => [name, parse<Head>([headKey(name, commit)])] as const,
  );
  layout.heads = Object.fromEntries(heads);
  await load(
    heads.flatMap(([name, head]) =>
      Object.entries(head).flatMap(([part, place]) => pieceKeys(name, part, place)),
    ),
  );
  function partsOf(name: string, head: Head = {}): [string, AnyRow[]][] {
    return Object.entries(head).map(([part, place]) => [part, parse(pieceKeys(name, part, place))]);
  }
  const singles = {
    settings: parse<Settings>([headKey('settings', settings)]),
    device: device === undefined ? {} : parse<DeviceState>([headKey('device', device)]),
  };
  const liveKeys = new Set(values.keys());
  if (root.version === SCHEMA_VERSION) {
    const records = buildRecords(
      singles,
      (name) => new Table(collectionOf(name).layout, new Map(partsOf(name, layout.heads[name]))),
    );
    return { layout, records, liveKeys };
  }
  const lists = heads.map(([name, head]) => [
    name,
    partsOf(name, head).flatMap(([, rows]) => rows),
  ]);
  const data = migrate({ ...Object.fromEntries(lists), ...singles }, root.version);
  const records = buildRecords(data as typeof singles, (name) =>
    emptyTable(name).add((data[name] ?? []) as AnyRow[]),
  );
  return { layout, records, liveKeys };
}
