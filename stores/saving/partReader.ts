import { inChunks } from '@/rules/chunks';
import type { AnyRow } from '@/rules/records/collections';
import { type ReadParts, StoredPart } from '@/rules/records/unread';
import type { PartAddress } from './layout';
import { type OpenedStorage, PARTS_AT_ONCE } from './readStored';

/** Reads the parts of one opened storage when they are asked for, each of them once. */
export class PartReader {
  private readonly unread = new Map<StoredPart<unknown>, PartAddress>();
  /** One read at a time. Once one has failed, so does every later one. */
  private reading = Promise.resolve();

  constructor(
    private readonly readRows: OpenedStorage['readRows'],
    private readonly onDamage?: (error: unknown) => void,
  ) {}

  get isDone(): boolean {
    return this.unread.size === 0;
  }

  partAt(address: PartAddress): StoredPart<AnyRow> {
    const part = new StoredPart<AnyRow>(address.place[2], this.read);
    this.unread.set(part, address);
    return part;
  }

  read: ReadParts = (parts) =>
    (this.reading = this.reading.then(async () => {
      const wanted = parts.filter((part) => this.unread.has(part));
      try {
        for (const slice of inChunks(wanted, PARTS_AT_ONCE)) await this.readSlice(slice);
      } catch (error) {
        this.onDamage?.(error);
        throw error;
      }
    }));

  readRest(limit = Infinity): Promise<void> {
    return this.read([...this.unread.keys()].slice(0, limit));
  }

  private async readSlice(parts: readonly StoredPart<unknown>[]): Promise<void> {
    const found = await this.readRows(parts.map((part) => this.unread.get(part)!));
    if (found.includes(undefined)) throw new Error('A stored part is damaged.');
    for (const [i, part] of parts.entries()) {
      part.rows = found[i];
      this.unread.delete(part);
    }
  }
}
