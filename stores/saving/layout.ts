import type { StoredName } from '@/rules/backup/gaps';
import type { CollectionName } from '@/rules/records/collections';

export const KEY_PREFIX = 'daykeep/';
/** The only key that is ever overwritten. It stays small enough for iOS to write atomically. */
export const ROOT_KEY = `${KEY_PREFIX}root`;

/** Android cannot read back values over about 2 MB, and a character can take three bytes. */
const PIECE_LENGTH = 200_000;

/** A list of parts is written whole again once more of them than this have changed. */
const MOST_AMENDED = 6;

/** Names the commit that last wrote each collection's key. */
export type Root = Partial<Record<StoredName, number>>;

/** The commit that wrote a part, and how many keys it fills. */
export type Place = [commit: number, pieces: number, checksum?: string, summary?: unknown];

/** A collection's list of parts. */
export type Head = Record<string, Place>;

/** Stands for a long list: an earlier commit's whole one, and how this differs. Null drops a part. */
export type Amendment = [base: number, differences: Record<string, Place | null>];

export interface PartAddress {
  name: CollectionName;
  part: string;
  place: Place;
}

/** A collection's list of parts, and the last one that was written whole. */
export interface Listing {
  head: Head;
  base?: { commit: number; head: Head };
}

export interface Layout {
  root: Root;
  listings: Partial<Record<CollectionName, Listing>>;
}

export function headKey(name: string, commit: number): string {
  return `${KEY_PREFIX}${commit}/${name}`;
}

/** The keys that the root leads to, other than those of the parts. */
export function headKeysOf({ root, listings }: Layout): string[] {
  const bases = Object.entries(listings).flatMap(([name, { base }]) =>
    base ? headKey(name, base.commit) : [],
  );
  const heads = Object.entries(root).map(([name, commit]) => headKey(name, commit));
  return [...new Set([...heads, ...bases])];
}

export function pieceKeys({ name, part, place }: PartAddress): string[] {
  const keys: string[] = [];
  while (keys.length < place[1]) keys.push(`${headKey(name, place[0])}/${part}/${keys.length}`);
  return keys;
}

export function isPieceKey(key: string): boolean {
  return /\/\d+$/.test(key);
}

export function addressesIn(name: CollectionName, head: Head = {}): PartAddress[] {
  return Object.keys(head).map((part) => ({ name, part, place: head[part]! }));
}

/** A place that has not changed is the same array in both. */
export function differingParts(a: Head, b: Head): string[] {
  return Object.keys(b)
    .filter((part) => a[part] !== b[part])
    .concat(Object.keys(a).filter((part) => !b[part]));
}

/** Gives nothing when the list is better written whole. */
export function amendmentOf({ head, base }: Listing): Amendment | undefined {
  if (!base) return undefined;
  const differing = differingParts(base.head, head);
  if (differing.length > Math.min(MOST_AMENDED, Object.keys(head).length / 2)) return undefined;
  return [base.commit, Object.fromEntries(differing.map((part) => [part, head[part] ?? null]))];
}

export function amended(base: Head, [, differences]: Amendment): Head {
  const head = { ...base };
  for (const [part, place] of Object.entries(differences)) {
    if (place) head[part] = place;
    else delete head[part];
  }
  return head;
}

export function commitOfKey(key: string): number {
  return parseInt(key.slice(KEY_PREFIX.length), 10) || 0;
}

/** Oldest first, so that the latest of several versions wins. */
function placesOf(
  keys: string[],
): { commit: number; name: string; part?: string; piece: number }[] {
  return keys
    .map((key) => {
      const [, , name = '', part, piece] = key.split('/');
      return { commit: commitOfKey(key), name, part, piece: Number(piece) || 0 };
    })
    .sort((a, b) => a.commit - b.commit || a.piece - b.piece);
}

/** Stands in for a damaged root. */
export function rootFromKeys(keys: string[]): Root {
  const heads = placesOf(keys).filter(({ part }) => part === undefined);
  return Object.fromEntries(heads.map(({ name, commit }) => [name, commit]));
}

/** Stands in for a damaged head. */
export function headFromKeys(collection: string, keys: string[]): Head {
  const head: Head = {};
  for (const { name, part, commit, piece } of placesOf(keys))
    if (name === collection && part !== undefined) head[part] = [commit, piece + 1];
  return head;
}

export function splitIntoPieces(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    // Half an emoji would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}
