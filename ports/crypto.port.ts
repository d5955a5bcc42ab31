export interface Cryptography {
  createUuid(): string;
  /** Resolves to `byteCount` random bytes as base64. */
  createKey(byteCount: number): Promise<string>;
  /** Resolves to the SHA-256 digest as hex. */
  computeDigest(bytes: Uint8Array): Promise<string>;
  /** AES-GCM. `key` is 32 bytes as base64. */
  encrypt(plaintext: Uint8Array, key: string): Promise<Uint8Array>;
  /** Rejects when `ciphertext` is corrupt or `key` is wrong. */
  decrypt(ciphertext: Uint8Array, key: string): Promise<Uint8Array>;
}
