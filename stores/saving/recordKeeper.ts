import type { KeyValueStorage } from '@/ports/keyValueStorage';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { COLLECTION_NAMES } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import { logError } from '@/stores/errors/report';
import { seal } from './checksums';
import {
  commitOfKey,
  type Head,
  headKey,
  type Layout,
  pieceKeys,
  type Root,
  ROOT_KEY,
  splitIntoPieces,
} from './layout';
import { listOwnKeys, readStored } from './readStored';

/** A large change goes out in batches of about this many characters, so the screen keeps moving. */
const BATCH_LENGTH = 1_000_000;

const EMPTY_LAYOUT: Layout = { root: {}, heads: {} };

/**
 * Saves all or nothing: it writes what changed under fresh keys, switches the root, and only then
 * deletes the old keys.
 */
export class RecordKeeper {
  private layout = EMPTY_LAYOUT;
  private saved: Records | null = null;
  /** Undefined until the stored keys have been listed. */
  private lastCommit?: number;
  /** `unsure` follows a failed switch that could not be taken back: the disk may hold either root. */
  private rootState: 'absent' | 'known' | 'unsure' | 'unread' = 'unread';
  /** Keys that the next successful switch leaves unused. */
  private leftovers = new Set<string>();

  /** Stay untouched until a save has written the migrated records whole, and switched to them. */
  private olderFormatKeys: string[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  /** Gives null only when nothing was ever saved. Throws if anything is missing or damaged. */
  async load(): Promise<Records | null> {
    const keys = await this.listKeys();
    if (this.rootState === 'absent') return null;
    const { version, layout, gaps, liveKeys, ...stored } = await readStored(this.storage, keys);
    if (gaps.length > 0) throw new Error('Some of the storage is damaged.');
    const records = layout.root.settings === undefined ? null : stored.records;
    for (const key of liveKeys) this.leftovers.delete(key);
    this.layout = layout;
    if (version === SCHEMA_VERSION) this.saved = records;
    else this.olderFormatKeys = [...liveKeys].filter((key) => key !== ROOT_KEY);
    this.rootState = 'known';
    return records;
  }

  /** Without a successful `load` first, this replaces whatever is stored. */
  async save(records: Records): Promise<void> {
    // A number is never used twice: after a failed switch, the disk may still name its keys.
    if (this.lastCommit === undefined) await this.listKeys();
    const commit = ++this.lastCommit!;
    if (this.rootState === 'absent') {
      // With the root written first, keys without a root always mean damage.
      await this.writeRoot(this.layout.root);
      this.rootState = 'known';
    }
    if (this.rootState === 'unsure') await this.takeBackSwitch();
    // What a failed or interrupted save left could otherwise keep a full storage full for good.
    if (this.rootState === 'known') await this.removeLeftovers();
    const { layout, written, replaced } = await this.writeChanges(records, commit);
    try {
      await this.writeRoot(layout.root);
    } catch (error) {
      if (this.rootState !== 'unread') await this.takeBackSwitch();
      throw error;
    }
    this.layout = layout;
    this.saved = records;
    this.rootState = 'known';
    for (const key of written) this.leftovers.delete(key);
    for (const key of replaced) this.leftovers.add(key);
    await this.removeLeftovers();
  }

  private async listKeys(): Promise<string[]> {
    const keys = await listOwnKeys(this.storage);
    if (keys.length === 0) this.rootState = 'absent';
    this.leftovers = new Set(keys.filter((key) => key !== ROOT_KEY));
    this.lastCommit = keys.reduce((last, key) => Math.max(last, commitOfKey(key)), 0);
    return keys;
  }

  /** iOS keeps a failed write in its cache, and would save it along with the next one. */
  private async takeBackSwitch(): Promise<void> {
    try {
      await this.writeRoot(this.layout.root);
      this.rootState = 'known';
    } catch (error) {
      logError('saving', error);
      this.rootState = 'unsure';
    }
  }

  private async writeRoot(root: Root): Promise<void> {
    await this.storage.multiSet([[ROOT_KEY, (await seal(root)).text]]);
  }

  private async writeChanges(
    records: Records,
    commit: number,
  ): Promise<{ layout: Layout; written: string[]; replaced: string[] }> {
    const base = this.saved ? this.layout : EMPTY_LAYOUT;
    const root: Root = { ...base.root };
    const heads = { ...base.heads };
    const written: string[] = [];
    const replaced = this.saved ? [] : [...this.olderFormatKeys];
    let batch: [string, string][] = [];
    let batchLength = 0;
    const add = (key: string, value: string): void => {
      batch.push([key, value]);
      batchLength += value.length;
      written.push(key);
      this.leftovers.add(key);
    };
    const addHead = async (name: keyof Root, value: object): Promise<void> => {
      const old = root[name];
      if (old !== undefined) replaced.push(headKey(name, old));
      root[name] = commit;
      add(headKey(name, commit), (await seal(value)).text);
    };

    for (const name of COLLECTION_NAMES) {
      const parts = tableOf(records, name).toParts();
      const savedParts = this.saved && tableOf(this.saved, name).toParts();
      if (parts === savedParts || parts.size + (savedParts?.size ?? 0) === 0) continue;
      const head: Head = {};
      for (const [part, place] of Object.entries(heads[name] ?? {})) {
        if (parts.get(part) === savedParts?.get(part)) head[part] = place;
        else replaced.push(...pieceKeys(name, part, place));
      }
      for (const [part, rows] of parts) {
        if (head[part]) continue;
        const { text, checksum } = await seal(rows);
        const pieces = splitIntoPieces(text);
        head[part] = [commit, pieces.length, checksum];
        pieceKeys(name, part, head[part]).forEach((key, i) => add(key, pieces[i]!));
        if (batchLength > BATCH_LENGTH) {
          await this.storage.multiSet(batch);
          [batch, batchLength] = [[], 0];
        }
      }
      heads[name] = head;
      await addHead(name, head);
    }
    for (const name of ['settings', 'device'] as const)
      if (records[name] !== this.saved?.[name]) await addHead(name, records[name]);
    if (batch.length > 0) await this.storage.multiSet(batch);
    return { layout: { root, heads }, written, replaced };
  }

  private async removeLeftovers(): Promise<void> {
    if (this.leftovers.size === 0) return;
    try {
      await this.storage.multiRemove([...this.leftovers]);
      this.leftovers.clear();
    } catch (error) {
      // The change is saved. The next one tries these keys again.
      logError('tidying up', error);
    }
  }
}
