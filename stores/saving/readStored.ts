import * as v from 'valibot';
import type { KeyValueStorage } from '@/ports/keyValueStorage';
import {
  type Gap,
  isSingle,
  type Readable,
  STORED_NAMES,
  type StoredName,
} from '@/rules/backup/gaps';
import { assemble, checkStoredVersion, type StoredParts } from '@/rules/backup/storedParts';
import type { AnyRow } from '@/rules/records/collections';
import type { Loose } from '@/rules/records/parse';
import { logError } from '@/stores/errors/report';
import { looksSealed, unseal, type Unsealed } from './checksums';
import {
  type Head,
  headFromKeys,
  headKey,
  KEY_PREFIX,
  type Layout,
  pieceKeys,
  type Root,
  ROOT_KEY,
  rootFromKeys,
} from './layout';

export interface Stored extends Readable {
  version: number;
  layout: Layout;
  /** Every key that the root leads to. */
  liveKeys: Set<string>;
}

const rootSchemaV1 = v.object({
  version: v.literal(1),
  heads: v.record(v.string(), v.number()),
});
const headSchemaV1 = v.record(v.string(), v.tuple([v.number(), v.pipe(v.number(), v.minValue(1))]));

export async function listOwnKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** On Android one unreadable value fails the whole read, so the others are then read singly. */
async function readValues(storage: KeyValueStorage, keys: string[]): Promise<[string, string][]> {
  try {
    return (await storage.multiGet(keys)).map(([key, value]) => [key, value ?? '']);
  } catch (error) {
    logError('loading', error);
    if (keys.length === 1) return [[keys[0]!, '']];
    return (await Promise.all(keys.map((key) => readValues(storage, [key])))).flat();
  }
}

/** Version 1 has no checksums, so only its shape can be checked. */
function parseUnsealed(text: string): Loose | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && value ? (value as Loose) : undefined;
  } catch (error) {
    return logError('loading', error);
  }
}

async function readRoot(
  values: Map<string, string>,
): Promise<Omit<Unsealed<Root>, 'checksum'> | undefined> {
  const text = values.get(ROOT_KEY) ?? '';
  if (looksSealed(text)) return unseal<Root>(text);
  const root = parseUnsealed(text);
  checkStoredVersion(Number(root?.version));
  const isWhole =
    v.is(rootSchemaV1, root) &&
    Object.entries(root.heads).every(([name, commit]) => values.has(headKey(name, commit)));
  return isWhole ? { version: 1, value: root.heads } : undefined;
}

/** Reads all that can be read, in the present format. A lost list is made good from the keys' names. */
export async function readStored(storage: KeyValueStorage, keys: string[]): Promise<Stored> {
  const values = new Map(keys.length > 0 ? await readValues(storage, keys) : []);
  const root = await readRoot(values);
  const isSealed = root ? root.version > 1 : [...values.values()].some(looksSealed);
  const stored: StoredParts = { version: root?.version ?? 1, settings: {}, device: {}, tables: {} };
  checkStoredVersion(stored.version);
  const layout: Layout = { root: root?.value ?? rootFromKeys(keys), heads: {} };
  const liveKeys = new Set([ROOT_KEY]);

  async function open(pieces: string[], checksum?: string): Promise<object | undefined> {
    for (const key of pieces) liveKeys.add(key);
    const text = pieces.map((key) => values.get(key)).join('');
    if (!isSealed) return parseUnsealed(text);
    const found = await unseal(text);
    if (!found || (checksum && found.checksum !== checksum)) return undefined;
    stored.version = found.version;
    return found.value;
  }
  function isWholeHead(name: string, head: unknown): head is Head {
    if (isSealed) return head !== undefined;
    return (
      v.is(headSchemaV1, head) &&
      Object.entries(head).every((part) => pieceKeys(name, ...part).every((key) => values.has(key)))
    );
  }

  async function read(name: StoredName): Promise<Gap[]> {
    const commit = layout.root[name];
    if (commit === undefined && root) return [];
    const value = commit === undefined ? undefined : await open([headKey(name, commit)]);
    if (isSingle(name)) {
      if (value) stored[name] = value as Loose;
      return value ? [] : [{ name }];
    }
    const head = (layout.heads[name] = isWholeHead(name, value) ? value : headFromKeys(name, keys));
    const places = Object.entries(head);
    const found = await Promise.all(
      places.map(([part, place]) => open(pieceKeys(name, part, place), place[2])),
    );
    const parts = (stored.tables[name] = new Map<string, AnyRow[]>());
    const gaps: Gap[] = head === value ? [] : [{ name }];
    for (const [i, [part, place]] of places.entries()) {
      const rows = found[i];
      if (Array.isArray(rows)) parts.set(part, rows as AnyRow[]);
      else gaps.push({ name, part, checksum: place[2] });
    }
    return gaps;
  }

  // An older version may hold a collection that only its migration knows.
  const names = new Set([...STORED_NAMES, ...(Object.keys(root?.value ?? {}) as StoredName[])]);
  let gaps = (await Promise.all([...names].map(read))).flat();
  if (!isSealed) {
    // Version 1 keeps the phone's own state among the settings.
    gaps = gaps.filter(({ name }) => name !== 'device');
    if (gaps.some(({ name }) => name === 'settings')) gaps.push({ name: 'device' });
  }
  return { ...assemble(stored, gaps), version: stored.version, layout, liveKeys };
}
