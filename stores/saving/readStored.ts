import type { KeyValueStorage } from '@/ports/keyValueStorage';
import { COLLECTION_NAMES, COLLECTIONS } from '@/rules/records/collections';
import { buildRecords, type Records } from '@/rules/records/records';
import { Table } from '@/rules/records/table';
import { Refusal } from '@/rules/refusal';
import { SCHEMA_VERSION, type Settings } from '@/rules/settings/schema';
import { type Head, headKey, type Layout, pieceKeys, type Root, ROOT_KEY } from './layout';

export interface Stored {
  layout: Layout;
  /** Null until the first change is saved. */
  records: Records | null;
  /** Every key that the root leads to. */
  liveKeys: Set<string>;
}

/** Reads all that the root names, and throws if any of it is missing or damaged. */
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
  const layout: Layout = { root, heads: {} };
  if (root.heads.settings === undefined)
    return { layout, records: null, liveKeys: new Set([ROOT_KEY]) };

  await load(Object.entries(root.heads).map(([name, commit]) => headKey(name, commit)));
  for (const name of COLLECTION_NAMES) {
    const commit = root.heads[name];
    if (commit !== undefined) layout.heads[name] = parse<Head>([headKey(name, commit)]);
  }
  await load(
    Object.entries(layout.heads).flatMap(([name, head]) =>
      Object.entries(head).flatMap(([part, place]) => pieceKeys(name, part, place)),
    ),
  );
  const records = buildRecords(
    parse<Settings>([headKey('settings', root.heads.settings)]),
    (name) => {
      const parts = Object.entries(layout.heads[name] ?? {}).map(
        ([part, place]) => [part, parse<unknown[]>(pieceKeys(name, part, place))] as const,
      );
      return new Table<unknown>(COLLECTIONS[name], new Map(parts));
    },
  );
  return { layout, records, liveKeys: new Set(values.keys()) };
}
