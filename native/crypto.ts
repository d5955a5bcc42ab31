import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '@/ports/crypto.port';

export const cryptography: Cryptography = {
  createUuid: randomUUID,

  async createKey(byteCount) {
    // The synchronous getRandomBytes uses Math.random in development builds.
    const bytes = await getRandomBytesAsync(byteCount);
    return btoa(String.fromCharCode(...bytes));
  },

  async computeDigest(bytes) {
    // The cast excludes SharedArrayBuffer, which Hermes does not implement.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'base64'));
    return sealedData.combined();
  },

  async decrypt(ciphertext, key) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64'));
  },
};
