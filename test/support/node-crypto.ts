import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Cryptography } from '@/ports/crypto.port';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Uses expo-crypto's combined layout: nonce, ciphertext, tag. */
export const nodeCrypto: Cryptography = {
  createUuid: randomUUID,
  createKey: async (byteCount) => randomBytes(byteCount).toString('base64'),
  computeDigest: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt(sealed, key) {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plaintext = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    return new Uint8Array(Buffer.concat([plaintext, decipher.final()]));
  },
};
