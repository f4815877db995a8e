import type { KeyValueStorage } from '@/ports/keyValueStorage';
import type { Readable } from '@/rules/backup/gaps';
import { recordsOfParts, type StoredParts } from '@/rules/backup/storedParts';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { type AnyRow, COLLECTION_NAMES, type CollectionName } from '@/rules/records/collections';
import { type Records } from '@/rules/records/records';
import { SUMMARIES, summaryFor } from '@/rules/records/summaries';
import { type StoredPart, whenRead } from '@/rules/records/unread';
import { isSameData } from '@/rules/sameData';
import { logError } from '@/stores/errors/report';
import type { PartPause } from '@/stores/yieldToUi';
import { seal } from './checksums';
import {
  addressesIn,
  amendmentOf,
  commitOfKey,
  differingParts,
  headKey,
  headKeysOf,
  type Layout,
  type PartAddress,
  pieceKeys,
  type Place,
  type Root,
  ROOT_KEY,
  splitIntoPieces,
} from './layout';
import { PartReader } from './partReader';
import { listOwnKeys, type OpenedStorage, openStorage, readWhole } from './readStored';

/** A large change goes out in batches of about this many characters, so the screen keeps moving. */
const BATCH_LENGTH = 1_000_000;

const EMPTY_LAYOUT: Layout = { root: {}, listings: {} };
const DAMAGED = 'Some of the storage is damaged.';

export type PartFilter = (name: CollectionName, part: string) => boolean;

/** A part's place, with the summary that it has in these records. */
function summarized(records: Records, { name, part, place }: PartAddress): Place {
  const summary = summaryFor(name)?.of(records, part);
  return isSameData(summary, place[3]) ? place : [place[0], place[1], place[2], summary];
}

function rememberSummaries(records: Records, { listings }: Layout): void {
  for (const summary of SUMMARIES)
    for (const { part, place } of addressesIn(summary.name, listings[summary.name]?.head))
      if (place[3] !== undefined) summary.remember(records, part, place[3]);
}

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

  /** Reads what `load` left in storage. */
  reader?: PartReader;

  /** `onDamage` hears of a damaged part before whoever asked for it does. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onDamage?: (error: unknown) => void,
  ) {}

  /**
   * Gives null only when nothing was ever saved. Throws if a key is missing, or anything that it
   * reads is damaged. An older format is read whole, since it has to be migrated.
   */
  async load(isWanted: PartFilter = () => true): Promise<Records | null> {
    const keys = await this.listKeys();
    if (this.rootState === 'absent') return null;
    const opened = await openStorage(this.storage, keys);
    const { stored, layout, gaps, addresses } = opened;
    const liveKeys = headKeysOf(layout).concat(addresses.flatMap(pieceKeys));
    if (gaps.length > 0 || !liveKeys.every((key) => this.leftovers.has(key)))
      throw new Error(DAMAGED);
    const isOlder = stored.version < SCHEMA_VERSION;
    const found = await (isOlder ? readWhole(opened) : this.readWanted(opened, isWanted));
    if (found.gaps.length > 0) throw new Error(DAMAGED);
    const records = layout.root.settings === undefined ? null : found.records;
    for (const key of liveKeys) this.leftovers.delete(key);
    this.layout = layout;
    if (isOlder) this.olderFormatKeys = liveKeys;
    else this.saved = records;
    this.rootState = 'known';
    return records;
  }

  /** Without a successful `load` first, this replaces whatever is stored. */
  async save(records: Records, pause?: PartPause): Promise<void> {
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
    const { layout, written, replaced } = await this.writeChanges(records, commit, pause);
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

  private async readWanted(opened: OpenedStorage, isWanted: PartFilter): Promise<Readable> {
    const reader = new PartReader(opened.readRows, this.onDamage);
    const tables: StoredParts<StoredPart<AnyRow>>['tables'] = {};
    const wanted: StoredPart<AnyRow>[] = [];
    for (const address of opened.addresses) {
      const part = reader.partAt(address);
      (tables[address.name] ??= new Map()).set(address.part, part);
      if (isWanted(address.name, address.part)) wanted.push(part);
    }
    await reader.read(wanted);
    this.reader = reader;
    const records = recordsOfParts({ ...opened.stored, tables });
    await whenRead(() => rememberSummaries(records, opened.layout));
    return { records, gaps: [] };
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
    pause?: PartPause,
  ): Promise<{ layout: Layout; written: string[]; replaced: string[] }> {
    const base = this.saved ? this.layout : EMPTY_LAYOUT;
    const root: Root = { ...base.root };
    const listings = { ...base.listings };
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
      root[name] = commit;
      add(headKey(name, commit), (await seal(value)).text);
    };

    const addPart = async (name: CollectionName, part: string): Promise<Place> => {
      const rows = await whenRead(() => records[name].rowsOf(part));
      await pause?.(rows.length);
      const { text, checksum } = await seal(rows);
      const pieces = splitIntoPieces(text);
      const place: Place = [commit, pieces.length, checksum];
      pieceKeys({ name, part, place }).forEach((key, i) => add(key, pieces[i]!));
      if (batchLength > BATCH_LENGTH) {
        await this.storage.multiSet(batch);
        [batch, batchLength] = [[], 0];
      }
      return whenRead(() => summarized(records, { name, part, place }));
    };
    const isChanged = (name?: CollectionName): boolean =>
      !!name && records[name].parts !== this.saved?.[name].parts;

    for (const name of COLLECTION_NAMES) {
      const hasNewBasis = isChanged(summaryFor(name)?.restsOn?.name);
      if (!isChanged(name) && !hasNewBasis) continue;
      const [{ parts }, savedParts] = [records[name], this.saved?.[name].parts];
      const old = listings[name] ?? { head: {} };
      const head = { ...old.head };
      for (const part of Object.keys(head)) {
        if (parts.get(part) === savedParts?.get(part)) continue;
        replaced.push(...pieceKeys({ name, part, place: head[part]! }));
        delete head[part];
      }
      for (const part of parts.keys()) head[part] ??= await addPart(name, part);
      if (hasNewBasis)
        await whenRead(() => {
          for (const address of addressesIn(name, head))
            head[address.part] = summarized(records, address);
        });
      if (differingParts(old.head, head).length === 0) continue;
      const amendment = amendmentOf({ head, base: old.base });
      listings[name] = { head, base: amendment ? old.base : { commit, head } };
      await addHead(name, amendment ?? head);
    }
    for (const name of ['settings', 'device'] as const)
      if (records[name] !== this.saved?.[name]) await addHead(name, records[name]);
    if (batch.length > 0) await this.storage.multiSet(batch);
    const layout = { root, listings };
    const kept = new Set(headKeysOf(layout));
    replaced.push(...headKeysOf(base).filter((key) => !kept.has(key)));
    return { layout, written, replaced };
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
