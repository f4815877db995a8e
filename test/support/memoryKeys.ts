import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { Cryptography, KeyStore } from '@/ports/cryptography';

export const nodeCryptography: Cryptography = {
  sha256: async (data) => createHash('sha256').update(data).digest('hex'),
  newKey: async () => randomBytes(16).toString('hex'),
  async encrypt(key, plain, additionalData) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-128-gcm', Buffer.from(key, 'hex'), nonce);
    cipher.setAAD(additionalData);
    return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt(key, encrypted, additionalData) {
    const nonce = encrypted.subarray(0, 12);
    const cipher = createDecipheriv('aes-128-gcm', Buffer.from(key, 'hex'), nonce);
    cipher.setAAD(additionalData).setAuthTag(encrypted.subarray(-16));
    const { buffer, byteOffset, length } = cipher.update(encrypted.subarray(12, -16));
    cipher.final();
    return new Uint8Array(buffer, byteOffset, length);
  },
};

export class MemoryKeyStore implements KeyStore {
  key: string | null = null;

  async read() {
    return this.key;
  }

  async write(key: string) {
    this.key = key;
  }

  async remove() {
    this.key = null;
  }
}
