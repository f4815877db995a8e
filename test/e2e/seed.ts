import type { Page } from '@playwright/test';
import type { PhoneSettings } from '@/dev/phoneSettings';
import type { Ports } from '@/ports/ports';
import type { Records } from '@/rules/records/records';
import { connectPorts } from '@/stores/ports';
import { RecordKeeper } from '@/stores/saving/recordKeeper';
import { nodeCryptography } from '../support/memoryKeys';
import { MemoryStorage } from '../support/memoryStorage';

export type StoredValues = [key: string, value: string][];

export function keeperOf(storage: MemoryStorage): RecordKeeper {
  connectPorts({ cryptography: nodeCryptography, system: { whenIdle: async () => {} } } as Ports);
  return new RecordKeeper(storage);
}

export async function storedValues(records?: Records): Promise<StoredValues> {
  const storage = new MemoryStorage();
  if (records) await keeperOf(storage).save(records);
  return [...storage.values];
}

/** Puts records and the phone's settings where the preview will find them when it opens. */
export async function seed(
  page: Page,
  stored: StoredValues,
  phoneSettings: PhoneSettings,
): Promise<void> {
  await page.route(
    '/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    ([pairs, state]) =>
      new Promise((resolve) => {
        localStorage.setItem('phone-settings', JSON.stringify({ state, version: 0 }));
        const request = indexedDB.open('daykeep-records');
        request.onupgradeneeded = () => request.result.createObjectStore('values');
        request.onsuccess = () => {
          const store = request.result.transaction('values', 'readwrite').objectStore('values');
          store.clear();
          for (const [key, value] of pairs) store.put(value, key);
          store.transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    [stored, phoneSettings] as const,
  );
}
