import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  digestStringAsync,
} from 'expo-crypto';
import type { Cryptography } from '@/ports/cryptography';

export const cryptography: Cryptography = {
  async sha256(data) {
    if (typeof data === 'string') return digestStringAsync(CryptoDigestAlgorithm.SHA256, data);
    const hash = await digest(CryptoDigestAlgorithm.SHA256, data as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  // `getRandomBytes` can fall back on `Math.random` in a debug build.
  newKey: async () => (await AESEncryptionKey.generate(AESKeySize.AES128)).encoded('hex'),
  async encrypt(key, plain, additionalData) {
    const imported = await AESEncryptionKey.import(key, 'hex');
    return (await aesEncryptAsync(plain, imported, { additionalData })).combined();
  },
  async decrypt(key, encrypted, additionalData) {
    const imported = await AESEncryptionKey.import(key, 'hex');
    const sealed = AESSealedData.fromCombined(encrypted);
    const plain = await aesDecryptAsync(sealed, imported, { additionalData });
    // Android hands back its whole buffer, which Java allows to be longer than the text.
    return plain.subarray(0, encrypted.length - sealed.ivSize - sealed.tagSize);
  },
};
