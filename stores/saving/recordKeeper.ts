import type { KeyValueStorage } from '@/ports/keyValueStorage';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { COLLECTION_NAMES } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import { logError } from '@/stores/errors/report';
import {
  commitOfKey,
  type Head,
  headKey,
  KEY_PREFIX,
  type Layout,
  pieceKeys,
  type Root,
  ROOT_KEY,
  splitIntoPieces,
} from './layout';
import { readStored } from './readStored';

/** A large change goes out in batches of about this many characters, so the screen keeps moving. */
const BATCH_LENGTH = 1_000_000;

const EMPTY_LAYOUT: Layout = { root: { version: SCHEMA_VERSION, heads: {} }, heads: {} };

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

  /** Gives null only when nothing was ever saved. */
  async load(): Promise<Records | null> {
    await this.listKeys();
    if (this.rootState === 'absent') return null;
    const { layout, records, liveKeys } = await readStored(this.storage);
    for (const key of liveKeys) this.leftovers.delete(key);
    this.layout = layout;
    if (layout.root.version === SCHEMA_VERSION) this.saved = records;
    else this.olderFormatKeys = [...liveKeys].filter((key) => key !== ROOT_KEY);
    this.rootState = 'known';
    return records;
  }

  /** Without a successful `load` first, this replaces whatever is stored. */
  async save(records: Records): Promise<void> {
    // A number is never used twice: after a failed switch, the disk may still name its keys.
    const commit = (this.lastCommit ?? (await this.listKeys())) + 1;
    this.lastCommit = commit;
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

  private async listKeys(): Promise<number> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    if (keys.length === 0) this.rootState = 'absent';
    this.leftovers = new Set(keys.filter((key) => key !== ROOT_KEY));
    return (this.lastCommit = keys.reduce((last, key) => Math.max(last, commitOfKey(key)), 0));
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

  private writeRoot(root: Root): Promise<void> {
    return this.storage.multiSet([[ROOT_KEY, JSON.stringify(root)]]);
  }

  private async writeChanges(
    records: Records,
    commit: number,
  ): Promise<{ layout: Layout; written: string[]; replaced: string[] }> {
    const base = this.saved ? this.layout : EMPTY_LAYOUT;
    const root: Root = { version: SCHEMA_VERSION, heads: { ...base.root.heads } };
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
    const addHead = (name: keyof Root['heads'], value: unknown): void => {
      const old = root.heads[name];
      if (old !== undefined) replaced.push(headKey(name, old));
      root.heads[name] = commit;
      add(headKey(name, commit), JSON.stringify(value));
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
        const pieces = splitIntoPieces(JSON.stringify(rows));
        head[part] = [commit, pieces.length];
        pieceKeys(name, part, head[part]).forEach((key, i) => add(key, pieces[i]!));
        if (batchLength > BATCH_LENGTH) {
          await this.storage.multiSet(batch);
          [batch, batchLength] = [[], 0];
        }
      }
      heads[name] = head;
      addHead(name, head);
    }
    for (const name of ['settings', 'device'] as const)
      if (records[name] !== this.saved?.[name]) addHead(name, records[name]);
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
