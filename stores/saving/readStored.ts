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
import { inChunks } from '@/rules/chunks';
import type { AnyRow, CollectionName } from '@/rules/records/collections';
import type { Loose } from '@/rules/records/parse';
import { logError } from '@/stores/errors/report';
import { createPace, runSteps } from '@/stores/pace';
import { looksSealed, unseal, type Unsealed } from './checksums';
import {
  addressesIn,
  amended,
  type Amendment,
  type Head,
  headFromKeys,
  headKey,
  isPieceKey,
  KEY_PREFIX,
  type Layout,
  type Listing,
  type PartAddress,
  pieceKeys,
  type Root,
  ROOT_KEY,
  rootFromKeys,
} from './layout';

/** Few enough to be parsed within a frame or two. */
export const PARTS_AT_ONCE = 24;

/** The settings and the lists of parts, without any rows. */
export interface OpenedStorage {
  stored: StoredParts;
  gaps: Gap[];
  layout: Layout;
  addresses: PartAddress[];
  /** Gives nothing in the place of a damaged part. */
  readRows(addresses: readonly PartAddress[]): Promise<(AnyRow[] | undefined)[]>;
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

/** A lost list is made good from the keys' names. */
export async function openStorage(
  storage: KeyValueStorage,
  keys: string[],
): Promise<OpenedStorage> {
  const fetchValues = async (some: string[]): Promise<Map<string, string>> =>
    new Map(some.length > 0 ? await readValues(storage, some) : []);
  const values = await fetchValues(keys.filter((key) => !isPieceKey(key)));
  const root = await readRoot(values);
  const isSealed = root
    ? root.version > 1
    : [...(await fetchValues(keys)).values()].some(looksSealed);
  const stored: StoredParts = { version: root?.version ?? 1, settings: {}, device: {}, tables: {} };
  checkStoredVersion(stored.version);
  const layout: Layout = { root: root?.value ?? rootFromKeys(keys), listings: {} };

  async function open(text = '', checksum?: string): Promise<object | undefined> {
    if (!isSealed) return parseUnsealed(text);
    const found = await unseal(text);
    if (!found || (checksum && found.checksum !== checksum)) return undefined;
    stored.version = found.version;
    return found.value;
  }
  async function openHead(name: string, commit?: number): Promise<object | undefined> {
    return commit === undefined ? undefined : open(values.get(headKey(name, commit)));
  }
  function isWholeHead(name: CollectionName, head: unknown): head is Head {
    if (isSealed) return head !== undefined && !Array.isArray(head);
    const present = new Set(keys);
    return (
      v.is(headSchemaV1, head) &&
      addressesIn(name, head)
        .flatMap(pieceKeys)
        .every((key) => present.has(key))
    );
  }
  async function openListing(name: CollectionName): Promise<Listing | undefined> {
    const value = await openHead(name, layout.root[name]);
    const amendment = isSealed && Array.isArray(value) ? (value as Amendment) : undefined;
    const commit = amendment?.[0] ?? layout.root[name]!;
    const head = amendment ? await openHead(name, commit) : value;
    if (!isWholeHead(name, head)) return undefined;
    return { head: amendment ? amended(head, amendment) : head, base: { commit, head } };
  }

  async function read(name: StoredName): Promise<Gap[]> {
    if (root && layout.root[name] === undefined) return [];
    if (isSingle(name)) {
      const value = await openHead(name, layout.root[name]);
      if (value) stored[name] = value as Loose;
      return value ? [] : [{ name }];
    }
    const listing = await openListing(name);
    layout.listings[name] = listing ?? { head: headFromKeys(name, keys) };
    return listing ? [] : [{ name }];
  }

  async function readRows(addresses: readonly PartAddress[]): Promise<(AnyRow[] | undefined)[]> {
    const pieces = await fetchValues(addresses.flatMap(pieceKeys));
    return Promise.all(
      addresses.map(async (address) => {
        const text = pieceKeys(address)
          .map((key) => pieces.get(key))
          .join('');
        const rows = await open(text, address.place[2]);
        return Array.isArray(rows) ? (rows as AnyRow[]) : undefined;
      }),
    );
  }

  // An older version may hold a collection that only its migration knows.
  const names = new Set([...STORED_NAMES, ...(Object.keys(root?.value ?? {}) as StoredName[])]);
  let gaps = (await Promise.all([...names].map(read))).flat();
  if (!isSealed) {
    // Version 1 keeps the phone's own state among the settings.
    gaps = gaps.filter(({ name }) => name !== 'device');
    if (gaps.some(({ name }) => name === 'settings')) gaps.push({ name: 'device' });
  }
  const addresses = [...names].flatMap((name) =>
    isSingle(name) ? [] : addressesIn(name, layout.listings[name]?.head),
  );
  return { stored, gaps, layout, addresses, readRows };
}

/** Reads all that can be read, in the present format. */
export async function readWhole(opened: OpenedStorage): Promise<Readable> {
  const tables: StoredParts['tables'] = {};
  const gaps = [...opened.gaps];
  for (const slice of inChunks(opened.addresses, PARTS_AT_ONCE)) {
    const found = await opened.readRows(slice);
    for (const [i, { name, part, place }] of slice.entries()) {
      const rows = found[i];
      if (rows) (tables[name] ??= new Map()).set(part, rows);
      else gaps.push({ name, part, checksum: place[2] });
    }
  }
  return runSteps(assemble({ ...opened.stored, tables }, gaps), createPace());
}
