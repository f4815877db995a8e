/** The system's own, since JavaScript is too slow for it. Keys and hashes are lower-case hex. */
export interface Cryptography {
  /** Text is hashed as UTF-8. */
  sha256(data: string | Uint8Array): Promise<string>;
  /** 128 random bits. */
  newKey(): Promise<string>;
  /** AES-GCM: gives a fresh 12-byte nonce, the ciphertext and the 16-byte tag. */
  encrypt(key: string, plain: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless the key, the bytes and the additional data are all as they were. */
  decrypt(key: string, encrypted: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** Holds the recovery key, in a place that never leaves the phone. */
export interface KeyStore {
  read(): Promise<string | null>;
  write(key: string): Promise<void>;
  remove(): Promise<void>;
}
