import { clear, createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyStore } from '@/ports/cryptography';
import type { KeyValueStorage } from '@/ports/keyValueStorage';

// The browser's AsyncStorage is localStorage, which is too small for years of records.
const store = createStore('daykeep-records', 'values');

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async multiGet(names) {
    const values = await getMany<string | undefined>(names, store);
    return names.map((name, i) => [name, values[i] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (names) => delMany(names, store),
};

export function clearStorage(): Promise<void> {
  return clear(store);
}

export const keyStore: KeyStore = {
  read: async () => localStorage.getItem('recovery-key'),
  write: async (key) => localStorage.setItem('recovery-key', key),
  remove: async () => localStorage.removeItem('recovery-key'),
};
