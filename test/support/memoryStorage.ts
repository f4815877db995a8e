import type { KeyValueStorage } from '@/ports/keyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();
  failWrites = false;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(pairs: [string, string][]) {
    if (this.failWrites) throw new Error('The disk is full.');
    for (const [key, value] of pairs) this.values.set(key, value);
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
