import type { StoredName } from '@/rules/backup/gaps';
import type { CollectionName } from '@/rules/records/collections';

export const KEY_PREFIX = 'daykeep/';
/** The only key that is ever overwritten. It stays small enough for iOS to write atomically. */
export const ROOT_KEY = `${KEY_PREFIX}root`;

/** Android cannot read back values over about 2 MB, and a character can take three bytes. */
const PIECE_LENGTH = 200_000;

/** Names the commit that last wrote each collection's key. */
export type Root = Partial<Record<StoredName, number>>;

/** A collection's key: for each part, the commit that wrote it and how many keys it fills. */
export type Head = Record<string, [commit: number, pieces: number, checksum?: string]>;

export interface Layout {
  root: Root;
  heads: Partial<Record<CollectionName, Head>>;
}

export function headKey(name: string, commit: number): string {
  return `${KEY_PREFIX}${commit}/${name}`;
}

export function pieceKeys(name: string, part: string, [commit, pieces]: Head[string]): string[] {
  return Array.from({ length: pieces }, (_, piece) => `${headKey(name, commit)}/${part}/${piece}`);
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
