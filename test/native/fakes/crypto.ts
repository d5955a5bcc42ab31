import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomFillSync,
  randomUUID,
} from 'node:crypto';
import { installExpoModule } from './native-modules';

const CIPHER = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

class EncryptionKey {
  key: Buffer;

  constructor(key: Buffer) {
    this.key = key;
  }
  static async import(text: string, encoding: 'base64' | 'hex') {
    return new EncryptionKey(Buffer.from(text, encoding));
  }
}

class SealedData {
  bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }
  static fromCombined(bytes: Uint8Array) {
    if (!ArrayBuffer.isView(bytes)) throw new TypeError('On Android, fromCombined accepts only bytes.');
    return new SealedData(bytes);
  }
  async combined() {
    return new Uint8Array(this.bytes);
  }
}

async function encryptAsync(plaintext: Uint8Array, { key }: EncryptionKey) {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(CIPHER, key, iv);
  return new SealedData(Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
}

async function decryptAsync({ bytes }: SealedData, { key }: EncryptionKey) {
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTE_COUNT));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
  return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}

/** Real cryptography, from Node. */
export const fakeCrypto = {
  install() {
    installExpoModule('ExpoCrypto', {
      randomUUID: () => randomUUID(),
      getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes),
      digest(algorithm: string, output: Uint8Array, bytes: Uint8Array) {
        output.set(createHash(algorithm).update(bytes).digest());
      },
    });
    installExpoModule('ExpoCryptoAES', { EncryptionKey, SealedData, encryptAsync, decryptAsync });
  },
};
