import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { KeyStore } from '@/ports/cryptography';

const ITEM = 'recovery-key';

export const keyStore: KeyStore = {
  read: () => getItemAsync(ITEM),
  // `requireAuthentication` would lose the key whenever a fingerprint is added.
  write: (key) => setItemAsync(ITEM, key, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  remove: () => deleteItemAsync(ITEM),
};
