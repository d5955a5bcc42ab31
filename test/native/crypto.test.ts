import './fakes';
import { cryptography } from '@/native/crypto';

const BYTES = Uint8Array.from(Buffer.from('abc'));

test('creates a key of the requested length', async () => {
  expect(Buffer.from(await cryptography.createKey(12), 'base64')).toHaveLength(12);
});

test('does not derive keys from Math.random', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const keys = [await cryptography.createKey(32), await cryptography.createKey(32)];
  random.mockRestore();

  expect(keys[0]).not.toBe(keys[1]);
});

test('computes the SHA-256 digest as hex', async () => {
  expect(await cryptography.computeDigest(BYTES)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('decrypts what it encrypted', async () => {
  const key = await cryptography.createKey(32);
  const ciphertext = await cryptography.encrypt(BYTES, key);

  expect(await cryptography.decrypt(ciphertext, key)).toEqual(BYTES);
});

test('rejects a wrong key', async () => {
  const ciphertext = await cryptography.encrypt(BYTES, await cryptography.createKey(32));

  await expect(cryptography.decrypt(ciphertext, await cryptography.createKey(32))).rejects.toThrow(
    'authenticate',
  );
});
